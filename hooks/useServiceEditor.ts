import { useState } from 'react';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { byId, servicesOf, type Service } from '@/services/domain/records';
import { countdownContextOf } from '@/services/store/derive';
import { deleteService, saveService } from '@/services/store/edits/reminders';
import { today } from '@/utils/clock';
import { createServiceForm } from '@/utils/forms/serviceForm';

import { checkedService } from './questions/serviceReading';
import { useEditor, type Plan } from './useEditor';

export function useServiceEditor(id: string) {
  const store = useStore();
  const logbook = useLogbook();
  const { ask, confirm } = useOverlay();

  const [{ service, reminder, readings, rules, isOnly }] = useState(() => {
    const { records } = store;
    const service = byId(records.services, id)!;
    const reminder = byId(records.reminders, service.reminderId)!;
    const readings = countdownContextOf(records, logbook.vehicle, today());
    const { defaults, reader } = createServiceForm({ service, readings, locale: logbook.locale, today });
    const rules = { defaults, read: reader(reminder.intervalDistance !== null) };
    return { service, reminder, readings, rules, isOnly: servicesOf(records.services, [reminder]).length === 1 };
  });

  async function planSave(edited: Service): Promise<Plan | null> {
    const checked = await checkedService(edited, readings, logbook.formats, ask);
    return checked && { edit: saveService(checked) };
  }

  async function planDelete(): Promise<Plan | null> {
    const text = `${logbook.formats.date(service.date)}. The reminder counts from the newest that remains.`;
    const isSure = await confirm('Delete this service?', text, 'Delete');
    return isSure ? { edit: deleteService(service), notice: 'Service deleted' } : null;
  }

  const editor = useEditor({ rules, planSave, planDelete: isOnly ? undefined : planDelete });
  return { editor, reminder };
}
