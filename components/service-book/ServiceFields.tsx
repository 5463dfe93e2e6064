import { t } from '@lingui/core/macro';
import { useFormContext, useWatch } from 'react-hook-form';

import { Heading } from '@/components/base/AppText';
import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { DateField } from '@/components/form/DateField';
import { SwitchRow } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import { isSameText, type Reminder } from '@/domain/log/records';
import { setValues } from '@/hooks/editors/setValues';
import type { ServiceForm, ServiceValues } from '@/services/forms/serviceForm';
import { shortName } from '@/utils/text';
import { intervalText } from '@/wording/countdowns';

interface Props {
  rules: ServiceForm;
  reminders: readonly Reminder[];
  isNew: boolean;
}

const WATCHED = ['title', 'chosenId', 'date', 'restartsReminder'] as const;

function TitleFields({ rules, reminders, isNew }: Props) {
  const form = useFormContext<ServiceValues>();
  const [title, chosenId, date, restartsReminder] = useWatch<ServiceValues, typeof WATCHED>({ name: WATCHED });
  const reminder = rules.reminderNamedBy({ title, chosenId });
  const titles = [
    t({ message: 'Repair', context: 'title of a service' }),
    t`Insurance`,
    t`Parking`,
    t`Tolls`,
    t`Oil change`,
    t`Tires`,
  ];
  const others = titles.filter((other) => !reminders.some((one) => isSameText(one.title, other)));
  const suggestions = [...reminders, ...others.map((other) => ({ id: '', title: other }))];
  return (
    <Panel>
      <TextField name="title" label={t`Title`} next="odometer" />
      {isNew && (
        <ChoiceChips
          choices={suggestions.map((one) => ({
            label: shortName(one.title),
            isChosen: one.id ? one.id === reminder?.id : one.title === title,
            onPress: () => setValues(form, { title: one.title, chosenId: one.id, restartsReminder: null }),
          }))}
        />
      )}
      {reminder && (
        <SwitchRow
          label={t`Restarts its reminder`}
          helper={shortName(reminder.title)}
          isOn={rules.restarts(reminder, { restartsReminder, title, date })}
          onChange={(isOn) => setValues(form, { restartsReminder: isOn })}
        />
      )}
    </Panel>
  );
}

function AlsoDone({ rules, reminders }: Props) {
  const form = useFormContext<ServiceValues>();
  const { formats } = useLogbook();
  const [title, chosenId] = useWatch<ServiceValues, typeof WATCHED>({ name: WATCHED });
  const alsoDone = useWatch<ServiceValues, 'alsoDone'>({ name: 'alsoDone' });
  const named = rules.reminderNamedBy({ title, chosenId });
  const others = reminders.filter((one) => one !== named);
  if (others.length === 0) return null;
  return (
    <>
      <Heading>{t`Also done at this visit`}</Heading>
      <Panel>
        {others.map((one) => (
          <SwitchRow
            key={one.id}
            label={t`Restart “${{ title: shortName(one.title) }}”`}
            helper={intervalText(one, formats)}
            isOn={alsoDone.includes(one.id)}
            onChange={(isOn) =>
              setValues(form, { alsoDone: isOn ? [...alsoDone, one.id] : alsoDone.filter((id) => id !== one.id) })
            }
          />
        ))}
      </Panel>
    </>
  );
}

export function ServiceFields(props: Props) {
  const { formats } = useLogbook();
  return (
    <>
      <TitleFields {...props} />
      <Panel>
        <DateField name="date" label={t`Date`} />
        <TextField
          name="odometer"
          label={t`Odometer`}
          placeholder={t`Optional`}
          isInline
          inputMode="decimal"
          unit={formats.distanceUnit}
          next="cost"
        />
        <TextField
          name="cost"
          label={t`Cost`}
          placeholder={t`Optional`}
          isInline
          inputMode="decimal"
          unit={formats.currency}
          next="note"
        />
        <TextField name="note" label={t`Note`} placeholder={t`Optional`} multiline />
      </Panel>
      <AlsoDone {...props} />
    </>
  );
}
