import type { Identity, Reminder, Service } from '@/domain/log/records';
import { exact, ONE, toDecimal, whole, type Exact } from '@/domain/numbers/decimal';
import { countdownOf, type CountdownContext } from '@/domain/service-book/reminders';
import { readDueDay, readOptionalNumber, readText, shownAs } from '@/utils/typedFields';

import type { FormReader } from './formReader';
import { whenDoneFields, type WhenDoneOptions, type WhenDoneValues } from './whenDone';

/** With the date and odometer of its last service. */
export interface ReminderValues extends WhenDoneValues {
  title: string;
  intervalDistance: string;
  intervalMonths: string;
  isFixedDate: boolean;
  renewalDate: string;
  isUnknown: boolean;
  firstDueDate: string;
  firstDueOdometer: string;
}

export interface ReminderDraft {
  readonly reminder: Reminder;
  /** Its last service as the fields give it. Null where they are not shown. */
  readonly lastDone: Service | 'unknown' | null;
  /** Whether the services that have moved its fixed date on still do. Otherwise the date was given afresh. */
  readonly keepsRenewals: boolean;
}

interface Options extends WhenDoneOptions {
  identity: Identity & Pick<Reminder, 'vehicleId'>;
  stored: Reminder | undefined;
  readings: CountdownContext;
}

const countOf = (amount: Exact | null) => (amount === null ? null : Number(BigInt(amount) / BigInt(ONE)));

function linked(lastDone: ReminderDraft['lastDone'], { id, title }: Reminder): ReminderDraft['lastDone'] {
  return lastDone && lastDone !== 'unknown'
    ? { ...lastDone, reminderId: id, title: lastDone.title || title }
    : lastDone;
}

/** A fixed date needs no last service, unless the reminder has a distance too. */
export function asksWhenLastDone(values: Pick<ReminderValues, 'isFixedDate' | 'intervalDistance'>): boolean {
  return !values.isFixedDate || values.intervalDistance.trim() !== '';
}

/** The Reminder editor's rules: what its fields start as, and how they are read. */
export function createReminderForm({ identity, stored, ...options }: Options) {
  const { locale, readings, today } = options;
  const whenDone = whenDoneFields(options);
  const countdown = stored && countdownOf(stored, readings);
  const shownWhole = (count?: number | null) => (count ? shownAs(whole(count), 'interval', locale) : undefined);
  const shown = {
    distance: shownWhole(stored?.intervalDistance),
    months: shownWhole(stored?.intervalMonths),
    dueOdometer: stored?.firstDueOdometer ? shownAs(exact(stored.firstDueOdometer), 'odometer', locale) : undefined,
  };
  const isUnknown = !!countdown && !countdown.lastService;
  const defaults: ReminderValues = {
    title: stored?.title ?? '',
    intervalDistance: shown.distance?.text ?? '',
    intervalMonths: shown.months?.text ?? '',
    isFixedDate: stored?.isFixedDate ?? false,
    renewalDate: countdown?.time?.dueOn ?? '',
    isUnknown,
    firstDueDate: (isUnknown && stored!.firstDueDate) || '',
    firstDueOdometer: shown.dueOdometer?.text ?? '',
    ...whenDone.defaults,
  };

  const keepsRenewals = (values: ReminderValues) =>
    defaults.isFixedDate &&
    values.isFixedDate &&
    values.renewalDate === defaults.renewalDate &&
    !(asksWhenLastDone(values) && values.isUnknown);

  const readFirstDueDate: FormReader<ReminderValues, Reminder['firstDueDate']> = (values, errorOn) => {
    if (keepsRenewals(values)) return stored!.firstDueDate;
    if (!values.isFixedDate && !values.isUnknown) return null;
    const field = values.isFixedDate ? 'renewalDate' : 'firstDueDate';
    const day = readDueDay(values[field], today(), errorOn(field), defaults[field]);
    return day === null && values.isFixedDate ? errorOn(field)({ code: 'noDueDate' }) : day;
  };

  const readLastDone: FormReader<ReminderValues, ReminderDraft['lastDone']> = (values, errorOn) => {
    if (!asksWhenLastDone(values)) return null;
    if (values.isUnknown) return 'unknown';
    const needsReading = values.intervalDistance.trim() !== '';
    const service = whenDone.reader(needsReading)(values, errorOn);
    const lacksReading = needsReading && service?.odometer === null && !service.borrowsOdometer;
    return lacksReading ? errorOn('odometer')({ code: 'noServiceReading' }) : service;
  };

  const read: FormReader<ReminderValues, ReminderDraft> = (values, errorOn) => {
    const { isFixedDate } = values;
    const title = readText(values.title, 'title', errorOn('title'), stored?.title);
    const [onDistance, onMonths] = [errorOn('intervalDistance'), errorOn('intervalMonths')];
    const distance = readOptionalNumber(values.intervalDistance, 'interval', locale, onDistance, shown.distance);
    const months = readOptionalNumber(values.intervalMonths, 'months', locale, onMonths, shown.months);
    const firstDueDate = readFirstDueDate(values, errorOn);
    const lastDone = readLastDone(values, errorOn);
    const dueText = values.isUnknown && distance !== null ? values.firstDueOdometer : '';
    const dueAt = readOptionalNumber(dueText, 'odometer', locale, errorOn('firstDueOdometer'), shown.dueOdometer);
    if (isFixedDate && months === null) return onMonths({ code: 'noRenewalMonths' });
    if (distance === null && months === null) return onDistance({ code: 'noInterval' });
    if (title === undefined || distance === undefined || months === undefined) return undefined;
    if (firstDueDate === undefined || dueAt === undefined || lastDone === undefined) return undefined;

    const reminder = {
      ...identity,
      title,
      intervalDistance: countOf(distance),
      intervalMonths: countOf(months),
      isFixedDate,
      firstDueDate,
      firstDueOdometer: dueAt === null ? null : toDecimal(dueAt),
      startDate: null,
      startOdometer: null,
    };
    return { reminder, lastDone: linked(lastDone, reminder), keepsRenewals: keepsRenewals(values) };
  };

  return { defaults, read };
}

export type ReminderForm = ReturnType<typeof createReminderForm>;
