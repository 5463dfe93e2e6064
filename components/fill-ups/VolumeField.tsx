import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Segments } from '@/components/base/Segments';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import { exact } from '@/domain/numbers/decimal';
import { ratioOf } from '@/domain/numbers/ratio';
import { VOLUME_UNITS, type VolumeUnit } from '@/domain/numbers/units';
import { usePurchaseValues } from '@/hooks/editors/usePurchaseValues';
import { ignoreErrors } from '@/services/forms/formReader';
import type { PurchaseRules } from '@/services/forms/purchaseRules';
import { UNIT_LABELS } from '@/utils/unitLabels';

/** The volume, whose unit can be changed for this fill-up. For a purchase by money it shows what that comes to. */
export function VolumeField({ rules }: { rules: PurchaseRules }) {
  const { vehicle, locale, formats } = useLogbook();
  const [values, change] = usePurchaseValues();
  const [isChoosing, setChoosing] = useState(false);
  const unit = rules.unitOf(values);
  const byMoney = rules.isByMoney(values) && rules.readAsTyped(values, ignoreErrors);
  const derived = byMoney ? locale.typed(ratioOf(exact(byMoney.volume)), 3) : undefined;
  const converted = unit !== vehicle.volumeUnit && rules.readUnpriced(values);
  function choose(chosen: VolumeUnit) {
    setChoosing(false);
    change({ volumeUnit: chosen === vehicle.volumeUnit ? null : chosen });
  }

  return (
    <>
      <TextField
        name="volume"
        label={t`Volume`}
        isInline
        isLarge
        inputMode="decimal"
        placeholder={derived}
        value={values.volume && (derived ?? values.volume)}
        button={{
          label: t`Volume unit`,
          text: UNIT_LABELS[unit],
          accessibilityHint: UNIT_LABELS[unit],
          'aria-expanded': isChoosing,
          onPress: () => setChoosing(!isChoosing),
        }}
        helper={converted ? t`Saved as ${{ volume: formats.volume(exact(converted.volume)) }}` : undefined}
        next="price"
      />
      {isChoosing && (
        <Segments label={t`Bought in`} options={VOLUME_UNITS} labels={UNIT_LABELS} value={unit} onChange={choose} />
      )}
    </>
  );
}
