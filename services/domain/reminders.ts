import { daysBetween, daysInMonthsAfter, type Day } from './days';
import { exact, toDecimal, whole, type Exact } from './decimal';
import { DAYS_TO_PROJECT, type Totals } from './figures';
import { approximate, compare, dividedBy, ratio, ratioOf, type Ratio } from './ratio';
import type { Reminder } from './records';
import { convert, type DistanceUnit } from './units';

/** Most urgent first. */
const STATUSES = ['overdue', 'dueSoon', 'ok'] as const;
export type ReminderStatus = (typeof STATUSES)[number];

const SOON_DAYS = 14;
const ASSUMED_DAILY_KM = whole(40);

export interface Countdown {
  readonly reminder: Reminder;
  /** Negative once it is past. Null where the reminder has no such interval. */
  readonly distanceLeft: Exact | null;
  readonly daysLeft: number | null;
  readonly status: ReminderStatus;
  /** The nearer of the two, with distance counted as days of usual driving. */
  readonly dueInDays: Ratio;
  /** How much of the interval has gone, from 0 to 1, for the progress bar. */
  readonly used: number;
}

function currentOdometer(reminder: Reminder, totals: Totals | null): Exact {
  const lastDone = exact(reminder.lastDoneOdometer);
  return totals && totals.lastStop.odometer > lastDone ? totals.lastStop.odometer : lastDone;
}

function dailyDistance(totals: Totals | null, unit: DistanceUnit): Ratio {
  return totals && totals.days >= DAYS_TO_PROJECT && totals.distance > 0n
    ? ratio(totals.distance, whole(totals.days))
    : convert(ASSUMED_DAILY_KM, 'km', unit);
}

function countdown(reminder: Reminder, totals: Totals | null, unit: DistanceUnit, today: Day): Countdown {
  let distanceLeft: Exact | null = null;
  let daysLeft: number | null = null;
  const limits: { inDays: Ratio; isSoon: boolean; share: number }[] = [];

  if (reminder.intervalDistance !== null) {
    const interval = whole(reminder.intervalDistance);
    distanceLeft = exact(reminder.lastDoneOdometer) + interval - currentOdometer(reminder, totals);
    limits.push({
      inDays: dividedBy(ratioOf(distanceLeft), dailyDistance(totals, unit)),
      isSoon: distanceLeft * 10n <= interval,
      share: approximate(ratio(distanceLeft, interval)),
    });
  }
  if (reminder.intervalMonths !== null) {
    const interval = daysInMonthsAfter(reminder.lastDoneDate, reminder.intervalMonths);
    daysLeft = interval - daysBetween(reminder.lastDoneDate, today);
    limits.push({ inDays: ratioOf(whole(daysLeft)), isSoon: daysLeft <= SOON_DAYS, share: daysLeft / interval });
  }

  const dueInDays = limits.map(({ inDays }) => inDays).sort(compare)[0]!;
  const status = dueInDays.over < 0n ? 'overdue' : limits.some(({ isSoon }) => isSoon) ? 'dueSoon' : 'ok';
  const used = 1 - Math.max(0, Math.min(1, ...limits.map(({ share }) => share)));
  return { reminder, distanceLeft, daysLeft, status, dueInDays, used };
}

/** One vehicle's reminders, by status and then by nearest due. */
export function countdowns(
  reminders: readonly Reminder[],
  totals: Totals | null,
  unit: DistanceUnit,
  today: Day,
): Countdown[] {
  return reminders
    .map((reminder) => countdown(reminder, totals, unit, today))
    .sort((a, b) => STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) || compare(a.dueInDays, b.dueInDays));
}

export function markedDone(reminder: Reminder, totals: Totals | null, today: Day): Reminder {
  return { ...reminder, lastDoneDate: today, lastDoneOdometer: toDecimal(currentOdometer(reminder, totals)) };
}
