import { DAYS_TO_PROJECT } from '@/domain/figures/projection';
import { jumpBetween } from '@/domain/log/jumps';
import { blankService, byAge, servicesOf, type Reminder, type Service } from '@/domain/log/records';
import type { Reading } from '@/domain/log/validation';
import { addMonths, dayFromNumber, dayNumber, daysBetween, type Day } from '@/domain/numbers/days';
import { add, exact, subtract, whole, type Exact } from '@/domain/numbers/decimal';
import { countLeading } from '@/domain/numbers/order';
import { approximate, compare, dividedBy, ratio, ratioOf, type Ratio } from '@/domain/numbers/ratio';
import { convert, type DistanceUnit } from '@/domain/numbers/units';

import { nextRenewal } from './renewals';
import { currentOdometer, odometerAt, type Readings } from './serviceReadings';

/** Most urgent first. */
const STATUSES = ['overdue', 'dueSoon', 'ok'] as const;
export type ReminderStatus = (typeof STATUSES)[number];

const SOON_DAYS = 14;
const SOON_SHARE = ratio(1, 10);
const FURTHEST_DAYS = 3650;
const ASSUMED_DAILY_KM = whole(40);
/** What the bar spans for a first due date with no interval in months. */
const ASSUMED_MONTHS = 12;

/** A reminder's distance or its time. */
interface Dimension {
  readonly status: ReminderStatus;
  /** With distance counted as days of usual driving. */
  readonly inDays: Ratio;
  /** How much of the interval is left, as a share of it. */
  readonly shareLeft: number;
}

export interface Countdown {
  readonly reminder: Reminder;
  /** The one that it counts from, or its start. */
  readonly lastService: Service | undefined;
  /** Why it cannot count down: it has no service, its last service has no reading, or the vehicle has no reading. */
  readonly lacks: 'service' | 'lastReading' | 'currentReading' | null;
  /** `left` is negative once it is past, and `dueAt` is null until the first fill-up gives a reading to count from. */
  readonly distance:
    (Dimension & { readonly left: Exact; readonly dueAt: Exact | null; readonly likelyOn: Day | null }) | null;
  readonly time: (Dimension & { readonly left: number; readonly dueOn: Day }) | null;
  readonly status: ReminderStatus;
  readonly dueInDays: Ratio;
  /** How much of the interval has gone, from 0 to 1, for the progress bar. */
  readonly used: number;
  /** A service whose reading makes an odometer jump that the driver has not confirmed. */
  readonly doubt: { readonly service: Service; readonly distance: Exact } | null;
}

/** All that a vehicle's countdowns depend on. */
export interface CountdownContext extends Readings {
  readonly distanceUnit: DistanceUnit;
  readonly today: Day;
}

export function mostUrgent(statuses: readonly ReminderStatus[]): ReminderStatus {
  return STATUSES.find((status) => statuses.includes(status)) ?? 'ok';
}

function statusOf(isOverdue: boolean, isSoon: boolean): ReminderStatus {
  return isOverdue ? 'overdue' : isSoon ? 'dueSoon' : 'ok';
}

/** Over the log's last year. Null until that has enough days. */
function measuredDailyDistance({ history: { readings } }: Readings): Ratio | null {
  const last = readings[readings.length - 1];
  if (!last) return null;
  const yearBefore = addMonths(last.date, -12);
  const first = readings[countLeading(readings, ({ date }) => date < yearBefore)] ?? last;
  const [distance, days] = [subtract(last.odometer, first.odometer), daysBetween(first.date, last.date)];
  return days >= DAYS_TO_PROJECT && distance > 0 ? ratio(distance, whole(days)) : null;
}

/** Counted from the day of the highest reading. Null if that is guesswork, far off, or already past. */
function likelyDay(left: Exact, context: CountdownContext): Day | null {
  const daily = measuredDailyDistance(context);
  if (!daily || left <= 0) return null;
  const [stop, service] = [context.history.readings.at(-1)!, context.entered[0]];
  const { date } = service && service.odometer > stop.odometer ? service : stop;
  const days = approximate(dividedBy(ratioOf(left), daily));
  const day = days <= FURTHEST_DAYS ? dayFromNumber(dayNumber(date) + Math.round(days)) : null;
  return day && day >= context.today ? day : null;
}

/** Where a reminder that has no service began, in the shape of one. It is in no history. */
export function startOf(reminder: Reminder, { history: { readings } }: Readings): Service | undefined {
  const { id, createdAt, vehicleId, title, startDate: date, startOdometer: odometer } = reminder;
  if (date === null) return undefined;
  const borrowsOdometer = odometer === null && !!readings[0] && readings[0].date <= date;
  return { ...blankService({ id, createdAt }, vehicleId, date), reminderId: id, title, odometer, borrowsOdometer };
}

/** The newest, unless the reminder goes by distance and another has a higher reading, since an odometer only goes up. */
export function lastServiceOf(reminder: Reminder, readings: Readings): Service | undefined {
  const [newest] = servicesOf(readings.services, reminder);
  const reading = newest && reminder.intervalDistance ? odometerAt(newest, readings) : null;
  const highest = readings.entered.find(({ service }) => service.reminderId === reminder.id);
  return highest && reading !== null && highest.odometer > reading ? highest.service : newest;
}

/** How far a reading lies past the last fill-up's, if that is an odometer jump. */
export function jumpTo(reading: Reading, { history: { stops, readings }, distanceUnit }: CountdownContext) {
  const last = readings[readings.length - 1];
  return (last && jumpBetween(last, reading, distanceUnit, stops.length - last.position)?.distance) ?? null;
}

function byDistance(reminder: Reminder, last: Service | undefined, context: CountdownContext): Countdown['distance'] {
  if (!reminder.intervalDistance) return null;
  const interval = whole(reminder.intervalDistance);
  const from = last ? odometerAt(last, context) : null;
  const now = currentOdometer(context) ?? from;
  const firstDue = !last && reminder.firstDueOdometer !== null ? exact(reminder.firstDueOdometer) : null;
  const dueAt = from === null ? firstDue : add(from, interval);
  if (dueAt === null ? !last?.borrowsOdometer : now === null) return null;
  const left = dueAt === null ? interval : subtract(dueAt, now!);
  const share = ratio(left, interval);
  return {
    left,
    dueAt,
    status: statusOf(left < 0, compare(share, SOON_SHARE) <= 0),
    likelyOn: likelyDay(left, context),
    inDays: dividedBy(
      ratioOf(left),
      measuredDailyDistance(context) ?? convert(ASSUMED_DAILY_KM, 'km', context.distanceUnit),
    ),
    shareLeft: approximate(share),
  };
}

function dueDateOf(reminder: Reminder, last: Service | undefined, { services }: Readings): Day | null {
  if (reminder.isFixedDate) return nextRenewal(reminder, services);
  if (!last) return reminder.firstDueDate;
  return reminder.intervalMonths ? addMonths(last.date, reminder.intervalMonths) : null;
}

function byTime(reminder: Reminder, last: Service | undefined, context: CountdownContext): Countdown['time'] {
  const dueOn = dueDateOf(reminder, last, context);
  if (!dueOn) return null;
  const left = daysBetween(context.today, dueOn);
  const start = addMonths(dueOn, -(reminder.intervalMonths ?? ASSUMED_MONTHS));
  return {
    left,
    dueOn,
    status: statusOf(left < 0, left <= SOON_DAYS),
    inDays: ratio(left, 1),
    shareLeft: left / (daysBetween(start, dueOn) || 1),
  };
}

function lackOf(
  reminder: Reminder,
  { lastService, distance, time }: Pick<Countdown, 'lastService' | 'distance' | 'time'>,
) {
  if (reminder.intervalDistance && !distance) {
    if (lastService) return 'lastReading';
    if (reminder.firstDueOdometer !== null) return 'currentReading';
  }
  return (reminder.intervalDistance && !distance) || (reminder.intervalMonths && !time) ? 'service' : null;
}

function doubtAbout(reminder: Reminder, context: CountdownContext): Countdown['doubt'] {
  const highest = context.entered.find(({ service }) => service.reminderId === reminder.id && !service.isConfirmed);
  const distance = highest ? jumpTo(highest, context) : null;
  return distance === null ? null : { service: highest!.service, distance };
}

export function countdownOf(reminder: Reminder, context: CountdownContext): Countdown {
  const lastService = lastServiceOf(reminder, context) ?? startOf(reminder, context);
  const distance = byDistance(reminder, lastService, context);
  const time = byTime(reminder, lastService, context);
  const lacks = lackOf(reminder, { lastService, distance, time });
  const dimensions = [distance, time].filter((dimension) => dimension !== null);
  return {
    reminder,
    lastService,
    lacks,
    distance,
    time,
    status: mostUrgent([...dimensions.map(({ status }) => status), lacks ? 'dueSoon' : 'ok']),
    dueInDays: dimensions.map(({ inDays }) => inDays).sort(compare)[0] ?? ratio(SOON_DAYS, 1),
    used: 1 - Math.max(0, Math.min(1, ...dimensions.map(({ shareLeft }) => shareLeft))),
    doubt: doubtAbout(reminder, context),
  };
}

/** One vehicle's reminders, by status and then by nearest due. */
export function countdowns(reminders: readonly Reminder[], context: CountdownContext): Countdown[] {
  return reminders
    .map((reminder) => countdownOf(reminder, context))
    .sort(
      (a, b) =>
        STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
        compare(a.dueInDays, b.dueInDays) ||
        byAge(a.reminder, b.reminder),
    );
}
