import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/base/Panel';
import { DateField } from '@/components/form/DateField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import type { FillUpForm } from '@/services/forms/fillUpForm';
import { space } from '@/theme';

import { FuelOrStationField, MoreDetails } from './NameFields';
import { OdometerField } from './OdometerField';
import { PriceFields } from './PriceFields';
import { VolumeField } from './VolumeField';

/** The first card holds all that a usual fill-up needs, and fits above a keypad. */
export function FillUpFields({ rules, onChangeVehicle }: { rules: FillUpForm; onChangeVehicle(id: string): void }) {
  // Changing the vehicle leaves the switch alone, and so its reason too.
  const [startsPartial] = useState(rules.startsPartial);
  const partialHelper = startsPartial ? t`On because your recent fill-ups were partial` : t`Not filled to the top`;
  return (
    <>
      <Panel style={styles.numbers}>
        <OdometerField rules={rules} onChangeVehicle={onChangeVehicle} />
        <VolumeField context={rules.purchase} />
        <PriceFields context={rules.purchase} />
        <SwitchField name="isPartial" label={t`Partial`} helper={partialHelper} />
      </Panel>
      <Panel>
        {rules.defaults.fuel !== '' && <FuelOrStationField field="fuel" />}
        <SwitchField
          name="missedBefore"
          label={t({
            message: 'Missed a fill-up',
            comment: 'A switch and a chip. An EARLIER fill-up was not logged; this one was.',
          })}
          helper={t`I forgot to log the previous fill-up`}
        />
        <DateField name="date" label={t`Date`} />
        <TextField name="note" label={t`Note`} placeholder={t`Optional`} multiline />
        <MoreDetails defaults={rules.defaults} />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ numbers: { gap: space.sm, paddingVertical: space.md } });
