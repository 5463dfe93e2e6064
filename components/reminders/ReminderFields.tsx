import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';

import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { DateField, DueDateField } from '@/components/form/DateField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import { asksWhenLastDone, type ReminderValues } from '@/services/forms/reminderForm';

function TitleSuggestions() {
  const { vehicle } = useLogbook();
  const { field } = useController<ReminderValues>({ name: 'title' });
  const titles = [
    t`Oil change`,
    t`Tires`,
    t`Brakes`,
    t({ message: 'Inspection', comment: 'The periodic test that the law requires, by the name that drivers use.' }),
    ...(vehicle.type === 'motorcycle' ? [t({ message: 'Chain', comment: 'A motorcycle’s drive chain.' })] : []),
  ];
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

const WATCHED = ['isFixedDate', 'isUnknown', 'intervalDistance'] as const;

function LastDoneFields({ isNew }: { isNew: boolean }) {
  const { history, formats } = useLogbook();
  const [isFixedDate, isUnknown, intervalDistance] = useWatch<ReminderValues, typeof WATCHED>({ name: WATCHED });
  if (!asksWhenLastDone({ isFixedDate, intervalDistance })) return null;
  const reading = { inputMode: 'decimal', unit: formats.distanceUnit } as const;
  const helper =
    isNew && history.readings.length === 0
      ? t`A reminder by distance needs an odometer reading to count from.`
      : undefined;
  return (
    <Panel>
      <SwitchField name="isUnknown" label={t`Last done is not known`} helper={t`For example, on a used car`} />
      {!isUnknown && <DateField name="date" label={t`Last done date`} />}
      {!isUnknown && <TextField name="odometer" label={t`Last done odometer`} helper={helper} {...reading} />}
      {isUnknown && !isFixedDate && <DueDateField name="firstDueDate" label={t`Next due date`} isOptional />}
      {isUnknown && intervalDistance.trim() !== '' && (
        <TextField name="firstDueOdometer" label={t`Next due odometer`} placeholder={t`Optional`} {...reading} />
      )}
    </Panel>
  );
}

export function ReminderFields({ isNew }: { isNew: boolean }) {
  const { formats } = useLogbook();
  const isFixedDate = useWatch<ReminderValues>({ name: 'isFixedDate' });
  return (
    <>
      <Panel>
        <TextField
          name="title"
          label={t({ message: 'Title', comment: 'The name of a reminder or a service.' })}
          next="intervalDistance"
        />
        {isNew && <TitleSuggestions />}
      </Panel>
      <Panel>
        <TextField
          name="intervalDistance"
          label={t`Interval distance`}
          caption={t({ message: 'Every', comment: 'Before a field for a distance: "Every 10,000 km".' })}
          isInline
          inputMode="numeric"
          unit={formats.distanceUnit}
          next="intervalMonths"
        />
        <TextField
          name="intervalMonths"
          label={t`Interval months`}
          caption={t`or every`}
          isInline
          inputMode="numeric"
          unit={t`months`}
        />
        <SwitchField
          name="isFixedDate"
          label={t`Renews on a fixed date`}
          helper={t`For example, insurance or road tax`}
        />
        {isFixedDate && <DueDateField name="renewalDate" label={t`Next due date`} />}
      </Panel>
      <LastDoneFields isNew={isNew} />
    </>
  );
}
