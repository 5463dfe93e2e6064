import { StyleSheet } from 'react-native';

import { Panel } from '@/components/base/Panel';
import { DateField } from '@/components/form/DateField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import { space } from '@/theme';
import type { FillUpForm } from '@/utils/forms/fillUpForm';

import { OdometerField } from './OdometerField';
import { PriceField } from './PriceField';

/** The first card holds all that a usual fill-up needs, and fits above a keypad. */
export function FillUpFields({ rules }: { rules: FillUpForm }) {
  const { formats } = useLogbook();
  const partialHelper = rules.startsPartial ? 'Starts on, like your last three' : 'Not filled to the top';
  return (
    <>
      <Panel style={styles.numbers}>
        <OdometerField rules={rules} />
        <TextField
          name="volume"
          label="Volume"
          isInline
          isLarge
          inputMode="decimal"
          unit={formats.volumeUnit}
          next="price"
        />
        <PriceField rules={rules} />
        <SwitchField name="isPartial" label="Partial" helper={partialHelper} />
      </Panel>
      <Panel>
        <SwitchField name="missedBefore" label="Missed a fill-up" helper="One before this was not logged" />
        <DateField name="date" label="Date" />
        <TextField name="note" label="Note" placeholder="Optional" multiline />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ numbers: { gap: space.sm, paddingVertical: space.md } });
