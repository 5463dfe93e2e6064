import { useState } from 'react';

import { deleteReminder, saveReminder } from '@/contexts/edits';
import { useLocale } from '@/contexts/LocaleContext';
import { useLogbook } from '@/contexts/LogbookContext';
import { useStore } from '@/contexts/StoreContext';
import { createReminderForm } from '@/utils/forms/reminderForm';

import { stampOf, useEditor } from './useEditor';
import { today } from './useToday';

export function useReminderEditor(id: string | undefined) {
  const store = useStore();
  const locale = useLocale();
  const { vehicle, figures } = useLogbook();

  const [{ stored, rules }] = useState(() => {
    const stored = store.records.reminders.find((reminder) => reminder.id === id);
    const identity = { ...stampOf(stored), vehicleId: vehicle.id };
    const currentOdometer = figures.totals?.lastStop.odometer;
    return { stored, rules: createReminderForm({ identity, stored, currentOdometer, locale, today }) };
  });

  const deletion = stored && {
    title: `Delete “${stored.title}”?`,
    text: 'This reminder will be removed.',
    edit: deleteReminder(stored.id),
  };
  return useEditor({ rules, planSave: async (reminder) => saveReminder(reminder), deletion });
}
