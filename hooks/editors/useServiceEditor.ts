import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { byId, ofVehicle, oldestFirst, type Service } from '@/domain/log/records';
import { doubtAboutService } from '@/domain/service-book/serviceDoubts';
import { createServiceForm } from '@/services/forms/serviceForm';
import { countdownContextOf } from '@/services/store/derive';
import { blankService, deleteService, saveService } from '@/services/store/edits/reminders';
import { identityOf } from '@/services/store/identity';
import { today } from '@/utils/clock';
import { sentences, shortName } from '@/utils/text';

import { useEditor, type Plan } from './useEditor';
import { useServiceCheck } from './useServiceCheck';

export function useServiceEditor(id: string | undefined) {
  const store = useStore();
  const { vehicle, locale, formats, currency } = useLogbook();
  const { confirm } = useOverlay();
  const check = useServiceCheck();

  const [{ stored, reminders, context, rules }] = useState(() => {
    const { records } = store;
    const stored = byId(records.services, id);
    const service = stored ?? blankService(identityOf(), vehicle.id, today());
    const reminders = oldestFirst(ofVehicle(records.reminders, vehicle.id));
    const context = countdownContextOf(records, vehicle, today());
    const rules = createServiceForm({ service, reminders, readings: context, formats, currency, locale, today });
    return { stored, reminders, context, rules };
  });

  async function planSave(edited: Service): Promise<Plan | null> {
    const checked = await check(edited, doubtAboutService(edited, reminders, context));
    return checked && { edit: saveService(checked), notice: stored ? t`Service changed` : t`Service added` };
  }

  async function planDelete(service: Service): Promise<Plan | null> {
    const effect = service.reminderId !== null && t`Its reminder no longer counts from it.`;
    const text = sentences(
      t`“${{ title: shortName(service.title) }}”, ${{ date: formats.date(service.date) }}.`,
      effect,
    );
    const isSure = await confirm(t`Delete this service?`, text, t`Delete`);
    return isSure ? { edit: deleteService(service.id), notice: t`Service deleted` } : null;
  }

  const editor = useEditor({ rules, formats, planSave, planDelete: stored && (() => planDelete(stored)) });
  return { editor, rules, reminders, context };
}
