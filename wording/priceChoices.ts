import { t } from '@lingui/core/macro';

import { ratioOf } from '@/domain/numbers/ratio';
import type { VolumeUnit } from '@/domain/numbers/units';
import type { ChoiceLabel } from '@/services/forms/priceRules';
import type { Formats } from '@/utils/formats';

/** `unit` is the one that the form is in. */
export function priceChoiceText(label: ChoiceLabel, unit: VolumeUnit, formats: Formats): string {
  const each = (price: string) => (unit === 'L' ? t`${price} a litre` : t`${price} a gallon`);
  switch (label.code) {
    case 'number':
      return label.text;
    case 'hundredths':
      return each(label.text);
    case 'unit':
      return each(formats.priceValue(ratioOf(label.amount)));
    case 'total':
      return t`${{ amount: formats.money(label.amount) }} in total`;
    case 'otherUnit':
      return formats.inUnit(label.unit).unitPrice(ratioOf(label.amount));
  }
}
