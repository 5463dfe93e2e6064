import { t } from '@lingui/core/macro';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChoiceChips } from '@/components/base/ChoiceChips';
import { Panel } from '@/components/base/Panel';
import { DateField } from '@/components/form/DateField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/contexts/LogbookContext';
import { isSameText, type Reminder } from '@/domain/log/records';
import { setValues } from '@/hooks/editors/setValues';
import type { ServiceForm, ServiceValues } from '@/services/forms/serviceForm';
import { shortName } from '@/utils/text';

interface Props {
  rules: ServiceForm;
  reminders: readonly Reminder[];
  isNew: boolean;
}

function TitleFields({ rules, reminders, isNew }: Props) {
  const form = useFormContext<ServiceValues>();
  const [title, chosenId] = useWatch<ServiceValues, ['title', 'chosenId']>({ name: ['title', 'chosenId'] });
  const reminder = rules.reminderNamedBy({ title, chosenId });
  const titles = [t({ message: 'Repair', context: 'title of a service' }), t`Insurance`, t`Oil change`, t`Tires`];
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
            onPress: () => setValues(form, { title: one.title, chosenId: one.id, restartsReminder: true }),
          }))}
        />
      )}
      {reminder && (
        <SwitchField name="restartsReminder" label={t`Restarts its reminder`} helper={shortName(reminder.title)} />
      )}
    </Panel>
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
    </>
  );
}
