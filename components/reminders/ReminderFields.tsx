import { useController } from 'react-hook-form';

import { Panel } from '@/components/base/Panel';
import { DateField } from '@/components/form/DateField';
import { Suggestions } from '@/components/form/Suggestions';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import type { ReminderValues } from '@/utils/forms/reminderForm';

const TITLES = ['Oil change', 'Tires', 'Brakes', 'Inspection'];

export function ReminderFields() {
  const { figures, formats } = useLogbook();
  const { field: title } = useController<ReminderValues>({ name: 'title' });
  return (
    <>
      <Panel>
        <TextField name="title" label="Title" next="intervalDistance" />
        <Suggestions options={TITLES} value={title.value} onPick={title.onChange} />
      </Panel>
      <Panel>
        <TextField
          name="intervalDistance"
          label="Interval distance"
          inputMode="numeric"
          unit={formats.distanceUnit}
          next="intervalMonths"
        />
        <TextField
          name="intervalMonths"
          label="Interval months"
          inputMode="numeric"
          helper="Give one or both. Whichever comes first counts."
        />
      </Panel>
      <Panel>
        <DateField name="lastDoneDate" label="Last done date" />
        <TextField
          name="lastDoneOdometer"
          label="Last done odometer"
          inputMode="decimal"
          unit={formats.distanceUnit}
          helper={figures.totals ? undefined : 'No fill-ups yet, so a reminder by distance needs this reading.'}
        />
      </Panel>
    </>
  );
}
