import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';

import { PreviewLine } from '@/components/form/PreviewLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { countdownOf, type CountdownContext } from '@/domain/service-book/reminders';
import { withService } from '@/domain/service-book/serviceReadings';
import { ignoreErrors } from '@/services/forms/formReader';
import type { ReminderForm, ReminderValues } from '@/services/forms/reminderForm';
import { nextDueText } from '@/wording/countdowns';

/** Says when the reminder will be due, as the driver types. */
export function NextDueLine({ rules, context }: { rules: ReminderForm; context: CountdownContext }) {
  const { formats } = useLogbook();
  const values = useWatch<ReminderValues>() as ReminderValues;
  // The title plays no part, so the line need not wait for it.
  const draft = rules.read({ ...values, title: '-' }, ignoreErrors);
  if (!draft) {
    const isTyped = values.intervalDistance || values.intervalMonths;
    const check =
      values.isFixedDate || values.isUnknown
        ? t`Check the interval, and when it is next due`
        : t`Check the interval, and when it was last done`;
    const text = isTyped
      ? check
      : values.isFixedDate
        ? t`Enter the number of months between renewals`
        : t`Enter a distance, a number of months, or both`;
    return <PreviewLine testID="next-due" text={text} />;
  }
  const { reminder, lastDone, keepsRenewals } = draft;
  const edited = lastDone && lastDone !== 'unknown' ? withService(context, lastDone) : context;
  const counted = edited.services.filter(({ reminderId }) => lastDone !== 'unknown' || reminderId !== reminder.id);
  const services = keepsRenewals
    ? counted
    : counted.map((row) => (row.renewedUntil ? { ...row, renewedUntil: null } : row));
  return (
    <PreviewLine
      testID="next-due"
      isResult
      text={nextDueText(countdownOf(reminder, { ...edited, services }), formats)}
    />
  );
}
