import { useWatch } from 'react-hook-form';

import { PreviewLine } from '@/components/form/PreviewLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { countdownOf, type CountdownContext } from '@/services/domain/reminders';
import { ignoreErrors } from '@/utils/forms/fields';
import type { ReminderForm, ReminderValues } from '@/utils/forms/reminderForm';

import { nextDueText } from './countdownText';

/** Says when the reminder will be due, as the driver types. */
export function NextDueLine({ rules, context }: { rules: ReminderForm; context: CountdownContext }) {
  const { formats } = useLogbook();
  const values = useWatch<ReminderValues>() as ReminderValues;
  // The title plays no part, so the line need not wait for it.
  const draft = rules.read({ ...values, title: '-' }, ignoreErrors);
  if (!draft) {
    const isTyped = values.intervalDistance || values.intervalMonths;
    const text = isTyped ? 'Check the interval, and when it was last done' : 'Give a distance, months or both';
    return <PreviewLine testID="next-due" text={text} />;
  }
  const services = [...context.services.filter(({ id }) => id !== draft.service.id), draft.service];
  return (
    <PreviewLine
      testID="next-due"
      isResult
      text={nextDueText(countdownOf(draft.reminder, { ...context, services }), formats)}
    />
  );
}
