import { t } from '@lingui/core/macro';

import type { PriceMeaning } from '@/domain/log/priceMeanings';
import { ratioOf } from '@/domain/numbers/ratio';
import type { VolumeUnit } from '@/domain/numbers/units';
import { textFor } from '@/services/forms/priceRows';
import type { Logbook } from '@/services/store/derive';

/** "142.9p a litre", "£57.16 in total". `unit` is the one that the form is in. */
export function meaningText(meaning: PriceMeaning, unit: VolumeUnit, logbook: Logbook): string {
  const { currency, formats } = logbook;
  if (meaning.row === 'total') return t`${{ amount: formats.money(meaning.amount) }} in total`;
  const price =
    meaning.isInHundredths && currency.hundredthsSign
      ? textFor(meaning, logbook)
      : formats.priceValue(ratioOf(meaning.amount));
  return unit === 'L' ? t`${price} a litre` : t`${price} a gallon`;
}
