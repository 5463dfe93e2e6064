import { plural } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { AlertLine } from '@/components/base/AlertLine';
import { useLocale } from '@/contexts/LocaleContext';
import { useCountdowns } from '@/hooks/log/useCountdowns';
import { shortName } from '@/utils/text';
import { labelled, STATUS_LABELS } from '@/wording/labels';

import { STATUS_LOOKS } from './statusLooks';

/** On the Log: the most urgent reminder, if any is due. */
export function DueLine() {
  const navigation = useNavigation();
  const locale = useLocale();
  const [first, ...others] = useCountdowns().filter(({ status }) => status !== 'ok');
  if (!first) return null;
  const [count, n] = [others.length, locale.integer(others.length)];
  const reminder = labelled(STATUS_LABELS[first.status], shortName(first.reminder.title));
  return (
    <AlertLine
      testID="due-reminders"
      {...STATUS_LOOKS[first.status]}
      label={
        count > 0
          ? plural(count, { one: `${reminder}, and ${n} more due`, other: `${reminder}, and ${n} more due` })
          : reminder
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Reminders' })}
    />
  );
}
