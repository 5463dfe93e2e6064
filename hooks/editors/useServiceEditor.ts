import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { blankService, byId, ofVehicle, oldestFirst, type Service } from '@/domain/log/records';
import { nextRenewal } from '@/domain/service-book/renewals';
import { doubtAboutService } from '@/domain/service-book/serviceDoubts';
import { createServiceForm, type ServiceValues } from '@/services/forms/serviceForm';
import { countdownContextOf } from '@/services/store/derive';
import { preview } from '@/services/store/edit';
import { deleteService, saveVisit } from '@/services/store/edits/reminders';
import { identityOf } from '@/services/store/identity';
import { today } from '@/utils/clock';
import { dotted, sentences, shortName } from '@/utils/text';
import { renewalText } from '@/wording/countdowns';

import { useEditor, type Plan } from './useEditor';
import { useServiceCheck } from './useServiceCheck';

export function useServiceEditor(id: string | undefined) {
  const store = useStore();
  const { vehicle, locale, formats, currency } = useLogbook();
  const { confirm } = useOverlay();
  const check = useServiceCheck();

  const [{ stored, reminders, context, rules }] = useState(() => {
    const { records } = store;
    const opened = byId(records.services, id);
    const stored = byId(records.services, opened?.visitId) ?? opened;
    const service = stored ?? blankService(identityOf(), vehicle.id, today());
    const reminders = oldestFirst(ofVehicle(records.reminders, vehicle.id));
    const context = countdownContextOf(records, vehicle, today());
    const rules = createServiceForm({ service, reminders, readings: context, formats, currency, locale, today });
    return { stored, reminders, context, rules };
  });

  async function planSave(edited: Service, form: { getValues(): ServiceValues }): Promise<Plan | null> {
    const checked = await check(edited, doubtAboutService(edited, reminders, context));
    if (!checked) return null;
    const alongWith = rules.servicesAlongWith(checked, form.getValues(), identityOf);
    const edit = saveVisit(checked, alongWith);
    const after = preview(store.records, edit).services;
    const named = [
      rules.reminderNamedBy(form.getValues()),
      ...alongWith.map(({ reminderId }) => byId(reminders, reminderId)),
    ];
    const dates = named.map(
      (one) =>
        one?.isFixedDate && renewalText(one, nextRenewal(one, context.services), nextRenewal(one, after), formats),
    );
    return { edit, notice: dotted(stored ? t`Service changed` : t`Saved in the service history`, ...dates) };
  }

  async function planDelete(service: Service): Promise<Plan | null> {
    const effect = service.reminderId !== null && t`Its reminder no longer counts from it.`;
    const text = sentences(
      t`“${{ title: shortName(service.title) }}”, ${{ date: formats.date(service.date) }}.`,
      effect,
      rules.defaults.alsoDone.length > 0 && t`Everything else done at this visit is deleted too.`,
    );
    const isSure = await confirm(t`Delete this service?`, text, t`Delete`);
    return isSure ? { edit: deleteService(service.id), notice: t`Service deleted` } : null;
  }

  const editor = useEditor({ rules, formats, planSave, planDelete: stored && (() => planDelete(stored)) });
  return { editor, rules, reminders, context };
}
