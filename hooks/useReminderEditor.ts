import { useEffect, useState } from 'react';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRecords } from '@/contexts/StoreContext';
import { byId, servicesOf, type Reminder } from '@/services/domain/records';
import { newestFirst } from '@/services/domain/serviceReadings';
import { countdownContextOf } from '@/services/store/derive';
import { deleteReminder, saveReminder, firstService } from '@/services/store/edits/reminders';
import { today } from '@/utils/clock';
import { createReminderForm, type ReminderDraft } from '@/utils/forms/reminderForm';
import { shortName } from '@/utils/text';

import { checkedService } from './questions/serviceReading';
import { identityOf, useEditor, type Plan } from './useEditor';

export function useReminderEditor(id: string | undefined) {
  const records = useRecords();
  const logbook = useLogbook();
  const { ask, confirm } = useOverlay();
  const context = countdownContextOf(records, logbook.vehicle, today());

  const [{ stored, identity, first }] = useState(() => {
    const stored = byId(records.reminders, id);
    const identity = { ...identityOf(stored), vehicleId: logbook.vehicle.id };
    return { stored, identity, first: firstService(identityOf(), identity.id, context) };
  });
  const services = stored ? newestFirst(servicesOf(records.services, [stored])) : [];
  const service = services[0] ?? first;
  const rules = createReminderForm({ identity, stored, service, readings: context, locale: logbook.locale, today });

  async function planSave(draft: ReminderDraft): Promise<Plan | null> {
    const checked = await checkedService(draft.service, context, logbook.formats, ask);
    return checked && { edit: saveReminder(draft.reminder, checked) };
  }

  async function planDelete(reminder: Reminder): Promise<Plan | null> {
    const title = `“${shortName(reminder.title)}”`;
    const isSure = await confirm(`Delete ${title}?`, 'This reminder and its services will be removed.', 'Delete');
    return isSure ? { edit: deleteReminder(reminder.id), notice: `${title} deleted` } : null;
  }

  const editor = useEditor({ rules, planSave, planDelete: stored && (() => planDelete(stored)) });

  // The last service can be corrected or deleted in its own editor, on top of this one.
  const { resetField, setValue } = editor.form;
  const { date, odometer, note } = rules.defaults;
  useEffect(() => {
    resetField('date', { defaultValue: date });
    resetField('odometer', { defaultValue: odometer });
    setValue('note', note);
  }, [resetField, setValue, date, odometer, note]);

  return { editor, rules, context, services };
}
