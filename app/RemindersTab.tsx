import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';

import { FLOATING_CLEARANCE, FloatingAddButton } from '@/components/base/Button';
import { layout } from '@/components/base/layout';
import { Prompt } from '@/components/base/Prompt';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { saveReminder } from '@/contexts/edits';
import { useLogbook } from '@/contexts/LogbookContext';
import { useRecords } from '@/contexts/StoreContext';
import { today, useToday } from '@/hooks/useToday';
import { useWrites } from '@/hooks/useWrites';
import { ofVehicle } from '@/services/domain/records';
import { countdowns, markedDone } from '@/services/domain/reminders';

export function RemindersTab() {
  const navigation = useNavigation();
  const { commit } = useWrites();
  const { vehicle, figures, formats } = useLogbook();
  const reminders = useRecords((records) => records.reminders);
  const rows = countdowns(ofVehicle(reminders, vehicle.id), figures.totals, vehicle.distanceUnit, useToday());
  const add = { label: 'Add reminder', onPress: () => navigation.navigate('Reminder', {}) };

  if (rows.length === 0) {
    return (
      <Prompt
        icon="build-outline"
        title="No reminders yet"
        text="Count down to an oil change, an inspection or anything else, by distance or by time."
        action={add}
      />
    );
  }
  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={({ reminder }) => reminder.id}
        contentContainerStyle={[layout.body, { paddingBottom: FLOATING_CLEARANCE }]}
        renderItem={({ item }) => (
          <ReminderRow
            countdown={item}
            formats={formats}
            onOpen={() => navigation.navigate('Reminder', { id: item.reminder.id })}
            onDone={() => commit(saveReminder(markedDone(item.reminder, figures.totals, today())))}
          />
        )}
      />
      <FloatingAddButton {...add} />
    </>
  );
}
