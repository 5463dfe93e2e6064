import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import { useLogbook } from '@/contexts/LogbookContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRecords } from '@/contexts/StoreContext';
import { useToday } from '@/contexts/TodayContext';
import {
  blankService,
  byId,
  isSameText,
  ofVehicle,
  servicesOf,
  type Reminder,
  type Service,
} from '@/domain/log/records';
import { toDecimal } from '@/domain/numbers/decimal';
import { lastServiceOf, startOf } from '@/domain/service-book/reminders';
import { renewalOn } from '@/domain/service-book/renewals';
import { doubtAboutFirstDue, doubtAboutService } from '@/domain/service-book/serviceDoubts';
import { currentOdometer, odometerAt } from '@/domain/service-book/serviceReadings';
import { createReminderForm, type ReminderDraft, type ReminderValues } from '@/services/forms/reminderForm';
import { borrowingIfBlank } from '@/services/forms/whenDone';
import { countdownContextOf } from '@/services/store/derive';
import {
  atCurrentOdometer,
  deleteReminder,
  saveReminder,
  saveWithoutServices,
  saveWithServices,
} from '@/services/store/edits/reminders';
import { identityOf } from '@/services/store/identity';
import { today } from '@/utils/clock';
import { shortName } from '@/utils/text';
import {
  countFromQuestion,
  forgetServicesQuestion,
  newOrCorrectionQuestion,
  serviceDoubtQuestion,
} from '@/wording/questions/services';

import { useEditor, type Plan } from './useEditor';
import { useServiceCheck } from './useServiceCheck';

export function useReminderEditor(id: string | undefined) {
  const records = useRecords();
  const { vehicle, locale, formats } = useLogbook();
  const { ask, confirm } = useOverlay();
  const check = useServiceCheck();
  const context = countdownContextOf(records, vehicle, useToday());

  const [{ stored, identity, blank }] = useState(() => {
    const stored = byId(records.reminders, id);
    const identity = { ...identityOf(stored), vehicleId: vehicle.id };
    return { stored, identity, blank: blankService(identityOf(), vehicle.id, today()) };
  });
  const services = servicesOf(context.services, identity);
  const last = stored && lastServiceOf(stored, context);
  const start = stored && startOf(stored, context);
  const service = last ?? (start ? { ...start, id: blank.id, title: '' } : atCurrentOdometer(blank, context));
  const rules = createReminderForm({ identity, stored, service, readings: context, locale, today });

  async function planForgetting(draft: ReminderDraft): Promise<Plan | null> {
    const doubt =
      draft.reminder.firstDueOdometer !== stored?.firstDueOdometer && doubtAboutFirstDue(draft.reminder, context);
    if (doubt && !(await ask(serviceDoubtQuestion(doubt, formats)))) return null;
    if (services.length === 0) return { edit: saveReminder(draft) };
    const answer = await ask(forgetServicesQuestion(services.length, formats));
    return answer && { edit: saveWithoutServices(draft.reminder, answer), notice: t`Last done set to not known` };
  }

  /** A new service from what was typed over the last one. A field that was left alone takes today’s value instead. */
  function asNewService(edited: Service, { reminder, keepsRenewals }: ReminderDraft): Service {
    const date = edited.date === service.date ? today() : edited.date;
    const odometer = edited.odometer === service.odometer ? null : edited.odometer;
    const added = { ...blank, reminderId: reminder.id, title: reminder.title, date, odometer };
    const renewal = keepsRenewals && renewalOn(date, reminder, services);
    const renewedUntil = renewal && renewal.isNear ? renewal.movesTo : null;
    return { ...(reminder.intervalDistance ? borrowingIfBlank(added, context, today()) : added), renewedUntil };
  }

  /** The last service as corrected, or a new one if that is what moving it forward meant. Null if the driver goes back. */
  async function serviceMeantBy(edited: Service, draft: ReminderDraft): Promise<Service | null> {
    const [was, now] = [odometerAt(service, context), odometerAt(edited, context)];
    const isFurther = edited.date === service.date && was !== null && now !== null && now > was;
    if (!last || !(edited.date > service.date || isFurther)) return edited;
    const added = asNewService(edited, draft);
    const answer = await ask(newOrCorrectionQuestion(last, added, formats));
    return answer && (answer === 'add' ? added : edited);
  }

  function noticeFor(saved: Service): string | undefined {
    if (!last) return undefined;
    if (saved.id !== last.id) return t`Service added`;
    return saved.date !== last.date || saved.odometer !== last.odometer ? t`Last service corrected` : undefined;
  }

  /** A start takes the log's reading as of when its reminder was made. One that is given later keeps the reading itself. */
  function startingAt(when: Service, reminder: Reminder): Reminder {
    const reading = stored && !start ? odometerAt(when, context) : null;
    return { ...reminder, startDate: when.date, startOdometer: reading === null ? when.odometer : toDecimal(reading) };
  }

  async function planSave(draft: ReminderDraft): Promise<Plan | null> {
    const { reminder, lastDone } = draft;
    if (lastDone === null) return { edit: saveReminder(draft) };
    if (lastDone === 'unknown') return planForgetting(draft);
    const earlier = context.services.filter((row) => row.reminderId === null && isSameText(row.title, reminder.title));
    // With no reading in the log the driver has to type one, which says nothing of a service.
    const isAsItStarted = lastDone.odometer === service.odometer || (!stored && currentOdometer(context) === null);
    if (!last && lastDone.date === service.date && isAsItStarted) {
      if (start || !earlier[0]) return { edit: saveReminder({ ...draft, reminder: startingAt(lastDone, reminder) }) };
      const answer = await ask(countFromQuestion(earlier[0], formats));
      if (answer !== 'today') return answer && { edit: saveWithServices(reminder, earlier) };
    }
    const meant = await serviceMeantBy(lastDone, draft);
    if (!meant) return null;
    const reminders = [reminder, ...ofVehicle(records.reminders, vehicle.id).filter(({ id }) => id !== reminder.id)];
    const isUndated = meant.date === today() && service.date === today() && services.every(({ id }) => id === meant.id);
    const doubt = doubtAboutService(meant, reminders, context, { isUndated });
    const checked = await check(meant, doubt);
    return checked && { edit: saveReminder(draft, checked), notice: noticeFor(checked) };
  }

  async function planDelete(reminder: Reminder): Promise<Plan | null> {
    const title = shortName(reminder.title);
    const text = services.length > 0 ? t`Its services stay in the service history.` : t`It has no services.`;
    const isSure = await confirm(t`Delete “${{ name: title }}”?`, text, t`Delete`);
    return isSure ? { edit: deleteReminder(reminder.id), notice: t`“${{ name: title }}” deleted` } : null;
  }

  const editor = useEditor({ rules, formats, planSave, planDelete: stored && (() => planDelete(stored)) });

  // The last service can be corrected or deleted in its own editor, on top of this one.
  const { resetField, register } = editor.form;
  const { date, odometer, isUnknown, renewalDate } = rules.defaults;
  useEffect(() => {
    for (const [name, defaultValue] of Object.entries({ date, odometer, isUnknown, renewalDate })) {
      // Only a field that is registered is reset, and some are out of sight.
      register(name as keyof ReminderValues);
      resetField(name as keyof ReminderValues, { defaultValue });
    }
  }, [register, resetField, date, odometer, isUnknown, renewalDate]);

  return { editor, rules, context, services };
}
