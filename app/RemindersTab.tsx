import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';

import { Button, FLOATING_CLEARANCE, FloatingAddButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { layout } from '@/components/base/layout';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { useLogbook } from '@/contexts/LogbookContext';
import { useToday } from '@/contexts/TodayContext';
import { useBringBack } from '@/hooks/log/useBringBack';
import { useCountdowns } from '@/hooks/log/useCountdowns';
import { useMarkDone } from '@/hooks/log/useMarkDone';

export function RemindersTab() {
  const navigation = useNavigation();
  const { vehicle } = useLogbook();
  const bringBack = useBringBack();
  const today = useToday();
  const { rows, onDone, justDoneId } = useMarkDone(useCountdowns());
  const add = { label: t`Add reminder`, onPress: () => navigation.navigate('Reminder', {}) };

  const history = <Button label={t`Service history`} size="sm" onPress={() => navigation.navigate('Services')} />;

  if (vehicle.isRetired) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t`This vehicle is retired`}
        text={t`Its reminders are paused until you bring it back.`}
      >
        {history}
        <Button {...bringBack} look="plain" size="sm" />
      </EmptyState>
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="build-outline"
        title={t`No reminders yet`}
        text={t`Count down to an oil change, an inspection or anything else, by distance or by time.`}
        action={add}
      >
        {history}
      </EmptyState>
    );
  }
  return (
    <>
      <FlatList
        // Another vehicle's list starts at its top, with what is most due.
        key={vehicle.id}
        data={rows}
        ListHeaderComponent={history}
        keyExtractor={({ reminder }) => reminder.id}
        contentContainerStyle={[layout.body, { paddingBottom: FLOATING_CLEARANCE }]}
        renderItem={({ item }) => (
          <ReminderRow
            countdown={item}
            today={today}
            isJustDone={item.reminder.id === justDoneId}
            onDone={() => onDone(item.reminder)}
          />
        )}
      />
      <FloatingAddButton {...add} />
    </>
  );
}
