import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Segments } from '@/components/base/Segments';
import { TextField } from '@/components/form/TextField';
import { exact } from '@/domain/numbers/decimal';
import { ratioOf } from '@/domain/numbers/ratio';
import { VOLUME_UNITS, type VolumeUnit } from '@/domain/numbers/units';
import { usePurchaseValues } from '@/hooks/editors/usePurchaseValues';
import { isByMoney, unitOf, type PurchaseContext } from '@/services/forms/priceRows';
import { purchaseAsTyped, readVolume } from '@/services/forms/purchase';
import { dotted } from '@/utils/text';
import { UNIT_LABELS } from '@/utils/unitLabels';

/** The volume, whose unit can be changed for this fill-up. For a purchase by money it shows what that comes to. */
export function VolumeField({ context }: { context: PurchaseContext }) {
  const { vehicle, locale, formats } = context.logbook;
  const [values, change] = usePurchaseValues();
  const [isChoosing, setChoosing] = useState(false);
  const unit = unitOf(values, context);
  const byMoney = isByMoney(values) && purchaseAsTyped(values, context);
  const derived = byMoney ? locale.typed(ratioOf(exact(byMoney.volume)), 3) : undefined;
  const converted = unit !== vehicle.volumeUnit && readVolume(values, context);
  function choose(chosen: VolumeUnit) {
    setChoosing(false);
    change({ volumeUnit: chosen });
  }

  return (
    <>
      <TextField
        name="volume"
        label={t({ message: 'Volume', comment: 'The amount of fuel bought.' })}
        isInline
        isLarge
        inputMode="decimal"
        placeholder={derived}
        button={{
          label: t`Volume unit`,
          text: UNIT_LABELS[unit],
          accessibilityHint: UNIT_LABELS[unit],
          'aria-expanded': isChoosing,
          onPress: () => setChoosing(!isChoosing),
        }}
        helper={dotted(
          derived &&
            (values.unit === null && !context.stored
              ? t`Calculated from the last price`
              : t`Calculated from the two prices`),
          converted && t`Saved as ${{ volume: formats.volume(exact(converted.volume)) }}`,
        )}
        next="price"
      />
      {isChoosing && (
        <Segments
          label={t({ message: 'Bought in', comment: 'Before a choice of litres or gallons.' })}
          options={VOLUME_UNITS}
          labels={UNIT_LABELS}
          value={unit}
          onChange={choose}
        />
      )}
    </>
  );
}
