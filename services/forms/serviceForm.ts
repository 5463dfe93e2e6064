import type { Currency } from '@/domain/log/currencies';
import { blankService, byId, isSameText, type Identity, type Reminder, type Service } from '@/domain/log/records';
import { isDay, type Day } from '@/domain/numbers/days';
import { exact, toMoney, type Money } from '@/domain/numbers/decimal';
import { ratioOf, round } from '@/domain/numbers/ratio';
import { renewalAmong } from '@/services/store/edits/reminders';
import type { Formats } from '@/utils/formats';
import { readText } from '@/utils/typedFields';
import { readTypedPrice } from '@/utils/typedNumber';

import type { FormReader, ReportError } from './formReader';
import { borrowingIfBlank, whenDoneFields, type WhenDoneOptions, type WhenDoneValues } from './whenDone';

export interface ServiceValues extends WhenDoneValues {
  title: string;
  cost: string;
  note: string;
  /** The reminder that was last chosen among the suggestions. */
  chosenId: string;
  /** Null until the driver has used its switch. */
  restartsReminder: boolean | null;
  /** The ids of other reminders. */
  alsoDone: string[];
}

interface Options extends WhenDoneOptions {
  /** The vehicle's. */
  reminders: readonly Reminder[];
  formats: Formats;
  currency: Currency;
}

/** The Service editor's rules: what its fields start as, and how they are read. */
export function createServiceForm({ reminders, formats, currency, ...options }: Options) {
  const { service, readings, locale, today } = options;
  const stored = byId(readings.services, service.id);
  const alongWith = readings.services.filter(({ visitId }) => visitId === service.id);
  const whenDone = whenDoneFields(options);
  const defaults: ServiceValues = {
    ...whenDone.defaults,
    title: service.title,
    cost: service.cost === null ? '' : formats.typedPrice(ratioOf(exact(service.cost))),
    note: service.note ?? '',
    chosenId: service.reminderId ?? '',
    restartsReminder: null,
    alsoDone: alongWith.flatMap(({ reminderId }) => reminderId ?? []),
  };

  /** The one that was chosen, while the title still names it or what it was; or else one with this title. */
  function reminderNamedBy({ title, chosenId }: Pick<ServiceValues, 'title' | 'chosenId'>): Reminder | undefined {
    const chosen = byId(reminders, chosenId);
    const names = (name: string | undefined) => !!name && title.toLowerCase().includes(name.toLowerCase());
    if (chosen && (names(chosen.title) || names(stored?.title))) return chosen;
    return reminders.find((other) => isSameText(other.title, title.trim()));
  }

  /** As the driver chose, now or when it was stored. Otherwise it does, unless the reminder has a fixed date that is not near. */
  function restarts(
    reminder: Reminder,
    { restartsReminder, title, date }: Pick<ServiceValues, 'restartsReminder' | 'title' | 'date'>,
  ): boolean {
    if (restartsReminder !== null) return restartsReminder;
    const byRule = (day: Day) => renewalAmong(readings.services, reminder, day, service.id)?.isNear ?? true;
    const wasNamed =
      stored && (stored.reminderId === null ? title === stored.title : stored.reminderId === reminder.id);
    const didRestart = !!stored?.reminderId && (!reminder.isFixedDate || stored.renewedUntil !== null);
    return wasNamed && didRestart !== byRule(stored.date) ? didRestart : byRule(isDay(date) ? date : today());
  }

  /** A renewal that is stored stays as it is. */
  function restarting(reminder: Reminder, edited: Service, before: Service | undefined): Service {
    const kept = before?.reminderId === reminder.id ? before.renewedUntil : null;
    const renewedUntil = kept ?? renewalAmong(readings.services, reminder, edited.date, edited.id)?.movesTo ?? null;
    return { ...edited, reminderId: reminder.id, renewedUntil };
  }

  /** A service for each other reminder that was done at this visit. The cost stays with the first. */
  function servicesAlongWith(main: Service, { alsoDone }: ServiceValues, newIdentity: () => Identity): Service[] {
    const { id: visitId, vehicleId, date, odometer, borrowsOdometer, isConfirmed } = main;
    const isAsStored = stored?.date === date && stored.odometer === odometer;
    const done = reminders
      .filter(({ id }) => alsoDone.includes(id) && id !== main.reminderId)
      .map((reminder) => {
        const before = alongWith.find(({ reminderId }) => reminderId === reminder.id);
        if (before && isAsStored) return before;
        const row = before ?? { ...blankService(newIdentity(), vehicleId, date), title: reminder.title, visitId };
        const dated = restarting(reminder, { ...row, date, odometer, borrowsOdometer, isConfirmed }, before);
        return reminder.intervalDistance ? borrowingIfBlank(dated, readings, today()) : dated;
      });
    // One whose reminder has been deleted has no switch, and stays.
    return [
      ...done,
      ...alongWith
        .filter(({ reminderId }) => reminderId === null)
        .map((row) => (isAsStored ? row : { ...row, date, odometer })),
    ];
  }

  function readCost(text: string, report: ReportError): Money | null | undefined {
    if (text === defaults.cost) return service.cost;
    if (text.trim() === '') return null;
    const typed = readTypedPrice(text, { symbols: currency.symbols, isPerUnit: false, kind: 'cost' }, locale);
    if ('error' in typed) {
      return report(
        typed.error === 'hundredths in a total'
          ? { code: 'costInHundredths' }
          : { code: 'badNumber', kind: 'cost', ...typed },
      );
    }
    const places = Math.max(formats.moneyPlaces, 2);
    if (typed.otherValue !== null && (typed.isSeparatorUnclear || typed.otherValue > typed.value) && places < 3) {
      return report({ code: 'unclearCost', asThousands: typed.otherValue });
    }
    const isTooFine = round(ratioOf(typed.value), places) !== typed.value;
    return isTooFine ? report({ code: 'costTooFine', places }) : toMoney(typed.value);
  }

  const read: FormReader<ServiceValues, Service> = (values, errorOn) => {
    const title = readText(values.title, 'title', errorOn('title'), stored?.title);
    const named = reminderNamedBy(values);
    const reminder = named && restarts(named, values) ? named : undefined;
    const needsReading = !!reminder?.intervalDistance;
    const dated = whenDone.reader(needsReading)(values, errorOn);
    const cost = readCost(values.cost, errorOn('cost'));
    const note = readText(values.note, 'note', errorOn('note'), service.note);
    if (title === undefined || !dated || cost === undefined || note === undefined) return undefined;

    const edited = { ...dated, title, cost, note: note || null };
    // Mark done can restart a distance and leave a fixed date where it is.
    const staysLinked = values.restartsReminder === null && named?.id === stored?.reminderId;
    if (!reminder) return { ...edited, reminderId: staysLinked ? edited.reminderId : null, renewedUntil: null };
    const isSameOccasion =
      stored?.date === edited.date && stored.reminderId === reminder.id && values.odometer === defaults.odometer;
    return restarting(
      reminder,
      needsReading && !isSameOccasion ? borrowingIfBlank(edited, readings, today()) : edited,
      stored,
    );
  };

  return { defaults, read, reminderNamedBy, restarts, servicesAlongWith };
}

export type ServiceForm = ReturnType<typeof createServiceForm>;
