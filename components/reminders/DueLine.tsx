import { useNavigation } from '@react-navigation/native';

import { AlertLine } from '@/components/base/AlertLine';
import { useCountdowns } from '@/hooks/useCountdowns';
import { STATUS_LABELS } from '@/utils/labels';
import { shortName } from '@/utils/text';

import { STATUS_LOOKS } from './statusLooks';

/** On the Log: the most urgent reminder, if any is due. */
export function DueLine() {
  const navigation = useNavigation();
  const [first, ...others] = useCountdowns().filter(({ status }) => status !== 'ok');
  if (!first) return null;
  const more = others.length > 0 ? `, and ${others.length} more due` : '';
  return (
    <AlertLine
      testID="due-reminders"
      {...STATUS_LOOKS[first.status]}
      label={`${STATUS_LABELS[first.status]}: ${shortName(first.reminder.title)}${more}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Reminders' })}
    />
  );
}
