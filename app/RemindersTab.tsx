import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';

import { Button, FLOATING_CLEARANCE, FloatingAddButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { layout } from '@/components/base/layout';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { useCountdowns } from '@/hooks/useCountdowns';
import { useMarkDone } from '@/hooks/useMarkDone';
import { useToday } from '@/hooks/useToday';

export function RemindersTab() {
  const navigation = useNavigation();
  const today = useToday();
  const { rows, onDone, justDoneId } = useMarkDone(useCountdowns());
  const add = { label: 'Add reminder', onPress: () => navigation.navigate('Reminder', {}) };

  const history = <Button label="Service history" size="sm" onPress={() => navigation.navigate('Services')} />;

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="build-outline"
        title="No reminders yet"
        text="Count down to an oil change, an inspection or anything else, by distance or by time."
        action={add}
      >
        {history}
      </EmptyState>
    );
  }
  return (
    <>
      <FlatList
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
