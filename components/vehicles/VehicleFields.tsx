import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';

import { Panel } from '@/components/base/Panel';
import { useUnitSegmentSize } from '@/components/economy/UnitSwitch';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { VEHICLE_TYPES, type Vehicle } from '@/domain/log/records';
import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '@/domain/numbers/units';
import type { VehicleValues } from '@/services/forms/vehicleForm';
import { UNIT_LABELS, UNIT_WORDS } from '@/utils/unitLabels';
import { TYPE_LABELS } from '@/wording/labels';

/** The number keeps the unit that it was typed or stored in, until it is typed again. */
function CapacityField({ stored }: { stored: Vehicle | undefined }) {
  const [volumeUnit, text] = useWatch<VehicleValues, ['volumeUnit', 'tankCapacity']>({
    name: ['volumeUnit', 'tankCapacity'],
  });
  const { field: typedIn } = useController<VehicleValues, 'capacityTypedIn'>({ name: 'capacityTypedIn' });
  const unit = text === '' ? volumeUnit : (typedIn.value ?? stored?.volumeUnit ?? volumeUnit);
  return (
    <TextField
      name="tankCapacity"
      label={t`Tank capacity`}
      inputMode="decimal"
      unit={unit && UNIT_LABELS[unit]}
      onType={() => typedIn.onChange(volumeUnit ?? null)}
      helper={
        unit === volumeUnit || !volumeUnit
          ? t`Optional. Warns you when a fill-up is too large.`
          : typedIn.value
            ? t`This is converted when you save. Or retype it in ${{ unit: UNIT_LABELS[volumeUnit] }}.`
            : t`You can convert this when you save. Or retype it in ${{ unit: UNIT_LABELS[volumeUnit] }}.`
      }
    />
  );
}

export function VehicleFields({ stored }: { stored: Vehicle | undefined }) {
  const size = useUnitSegmentSize();
  return (
    <>
      <Panel>
        <TextField name="name" label={t`Name`} autoFocus={!stored} />
        <ChoiceField name="type" label={t`Type`} options={VEHICLE_TYPES} labels={TYPE_LABELS} />
      </Panel>
      <Panel>
        <ChoiceField name="distanceUnit" label={t`Distance unit`} options={DISTANCE_UNITS} labels={UNIT_LABELS} />
        <ChoiceField name="volumeUnit" label={t`Volume unit`} options={VOLUME_UNITS} labels={UNIT_LABELS} />
        <ChoiceField
          name="economyUnit"
          label={t`Economy unit`}
          options={ECONOMY_UNITS}
          labels={UNIT_LABELS}
          hints={UNIT_WORDS}
          size={size}
        />
      </Panel>
      <Panel>
        <TextField name="currency" label={t`Currency symbol`} autoCapitalize="none" next="tankCapacity" />
        <CapacityField stored={stored} />
      </Panel>
      {stored && (
        <Panel>
          <SwitchField
            name="isRetired"
            label={t`Retired`}
            helper={t`Sold or off the road. Its log is kept, and its reminders are paused.`}
          />
        </Panel>
      )}
    </>
  );
}
