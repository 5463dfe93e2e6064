import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';

import { PreviewLine } from '@/components/form/PreviewLine';
import { useLogbook } from '@/contexts/LogbookContext';
import { byId, type Reminder } from '@/domain/log/records';
import { countdownOf, type CountdownContext } from '@/domain/service-book/reminders';
import { withService } from '@/domain/service-book/serviceReadings';
import { ignoreErrors } from '@/services/forms/formReader';
import type { ServiceForm, ServiceValues } from '@/services/forms/serviceForm';
import { dotted, shortName } from '@/utils/text';
import { nextDueText } from '@/wording/countdowns';

interface Props {
  rules: ServiceForm;
  reminders: readonly Reminder[];
  context: CountdownContext;
}

/** Says when a service's reminder will next be due, as the driver types. */
export function RestartLine({ rules, reminders, context }: Props) {
  const { formats } = useLogbook();
  const values = useWatch<ServiceValues>() as ServiceValues;
  const service = rules.read({ ...values, cost: '', note: '' }, ignoreErrors);
  const reminder = byId(reminders, service?.reminderId);
  const former = byId(reminders, rules.defaults.chosenId);
  if (service && !reminder && former)
    return <PreviewLine testID="next-due" text={t`It no longer restarts “${{ title: shortName(former.title) }}”`} />;
  if (!service || !reminder) return null;
  // A reading that came from the log goes when the date moves back past a fill-up.
  const losesReading = values.odometer !== '' && service.odometer === null && !service.borrowsOdometer;
  const text = dotted(
    losesReading && formats.reading(null),
    nextDueText(countdownOf(reminder, withService(context, service)), formats),
  );
  return <PreviewLine testID="next-due" isResult text={text} />;
}
