import { useController } from 'react-hook-form';

import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import type { ReminderValues } from '@/utils/forms/reminderForm';

const TITLES = ['Oil change', 'Tires', 'Brakes', 'Inspection'];

function TitleSuggestions() {
  const { vehicle } = useLogbook();
  const { field } = useController<ReminderValues>({ name: 'title' });
  const titles = vehicle.type === 'motorcycle' ? [...TITLES, 'Chain'] : TITLES;
  return (
    <ChoiceChips
      choices={titles.map((label) => ({
        label,
        isChosen: label === field.value,
        onPress: () => field.onChange(label),
      }))}
    />
  );
}

export function ReminderFields({ isNew }: { isNew: boolean }) {
  const { history, formats } = useLogbook();
  return (
    <>
      <Panel>
        <TextField name="title" label="Title" next="intervalDistance" />
        {isNew && <TitleSuggestions />}
      </Panel>
      <Panel>
        <TextField
          name="intervalDistance"
          label="Interval distance"
          caption="Every"
          isInline
          inputMode="numeric"
          unit={formats.distanceUnit}
          next="intervalMonths"
        />
        <TextField
          name="intervalMonths"
          label="Interval months"
          caption="or every"
          isInline
          inputMode="numeric"
          unit="months"
        />
      </Panel>
      <Panel>
        <DateField name="date" label="Last done date" />
        <TextField
          name="odometer"
          label="Last done odometer"
          inputMode="decimal"
          unit={formats.distanceUnit}
          helper={
            isNew && history.readings.length === 0
              ? 'No reading is logged yet, so a reminder by distance needs this one.'
              : undefined
          }
        />
      </Panel>
    </>
  );
}
