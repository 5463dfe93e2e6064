import type { Day } from '@/services/domain/days';
import { exact, ONE, toDecimal, whole, type Exact } from '@/services/domain/decimal';
import type { Reminder, Stamp } from '@/services/domain/records';
import type { Locale } from '@/utils/locale';

import { readDay, readNumber, readOptionalNumber, readText, shownAs, type FormReader } from './fields';

export type ReminderValues = Record<Exclude<keyof Reminder, keyof Stamp | 'vehicleId'>, string>;

interface Setting {
  identity: Stamp & Pick<Reminder, 'vehicleId'>;
  stored: Reminder | undefined;
  /** Unknown until there is a fill-up. */
  currentOdometer: Exact | undefined;
  locale: Locale;
  today: () => Day;
}

/** The Reminder editor's rules: what its fields start as, and how they are read. */
export function createReminderForm({ identity, stored, currentOdometer, locale, today }: Setting) {
  const shownWhole = (count?: number | null) => (count ? shownAs(whole(count), 'interval', locale) : undefined);
  const startingOdometer = stored ? exact(stored.lastDoneOdometer) : currentOdometer;
  const shown = {
    distance: shownWhole(stored?.intervalDistance),
    months: shownWhole(stored?.intervalMonths),
    odometer: startingOdometer === undefined ? undefined : shownAs(startingOdometer, 'odometer', locale),
  };
  const defaults: ReminderValues = {
    title: stored?.title ?? '',
    intervalDistance: shown.distance?.text ?? '',
    intervalMonths: shown.months?.text ?? '',
    lastDoneDate: stored?.lastDoneDate ?? today(),
    lastDoneOdometer: shown.odometer?.text ?? '',
  };

  const read: FormReader<ReminderValues, Reminder> = (values, refuser) => {
    const title = readText(
      values.title,
      { max: 40, whenBlank: 'Enter a title', stored: stored?.title },
      refuser('title'),
    );
    const refuseDistance = refuser('intervalDistance');
    const distance = readOptionalNumber(values.intervalDistance, 'interval', locale, refuseDistance, shown.distance);
    const months = readOptionalNumber(values.intervalMonths, 'months', locale, refuser('intervalMonths'), shown.months);
    const date = readDay(values.lastDoneDate, today(), refuser('lastDoneDate'), stored?.lastDoneDate);
    // A reminder by time alone has no use for a reading. By distance, one taken as 0 would be overdue at once.
    const reading = values.lastDoneOdometer.trim() === '' && distance === null ? '0' : values.lastDoneOdometer;
    const odometer = readNumber(reading, 'odometer', locale, refuser('lastDoneOdometer'), shown.odometer);
    if (distance === null && months === null) return refuseDistance('Enter a distance, a number of months, or both');
    if (title === undefined || distance === undefined || months === undefined || !date || odometer === undefined) {
      return undefined;
    }
    return {
      ...identity,
      title,
      intervalDistance: distance === null ? null : Number(distance / ONE),
      intervalMonths: months === null ? null : Number(months / ONE),
      lastDoneDate: date,
      lastDoneOdometer: toDecimal(odometer),
    };
  };

  return { defaults, read };
}
