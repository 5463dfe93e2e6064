import { addMonths, daysBetween, type Day } from './days';
import { add, subtract, whole, type Exact } from './decimal';
import { distanceTracked } from './figures';
import { DAYS_TO_PROJECT } from './projection';
import { approximate, compare, dividedBy, ratio, ratioOf, type Ratio } from './ratio';
import { byAge, servicesOf, type Reminder, type Service } from './records';
import { currentOdometer, jumpTo, newestFirst, odometerAt, type Readings } from './serviceReadings';
import { convert, type DistanceUnit } from './units';

/** Most urgent first. */
const STATUSES = ['overdue', 'dueSoon', 'ok'] as const;
export type ReminderStatus = (typeof STATUSES)[number];

const SOON_DAYS = 14;
const SOON_SHARE = ratio(1, 10);
const ASSUMED_DAILY_KM = whole(40);
const NEVER = ratio(10 ** 9, 1);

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
  /** Undefined only if damage took the reminder's services. */
  readonly lastService: Service | undefined;
  /**
   * `left` is negative once it is past, and `dueAt` is null until the first fill-up gives a reading to count from.
   * The whole is null without such an interval, or if the last service's reading was never entered.
   */
  readonly distance: (Dimension & { readonly left: Exact; readonly dueAt: Exact | null }) | null;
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

function dailyDistance({ history, distanceUnit }: CountdownContext): Ratio {
  const tracked = distanceTracked(history);
  const days = tracked ? daysBetween(tracked.from.date, tracked.to.date) : 0;
  return tracked && days >= DAYS_TO_PROJECT
    ? ratio(tracked.distance, whole(days))
    : convert(ASSUMED_DAILY_KM, 'km', distanceUnit);
}

function byDistance(interval: Exact, service: Service, context: CountdownContext): Countdown['distance'] {
  const from = odometerAt(service, context);
  if (from === null && !service.borrowsOdometer) return null;
  const dueAt = from === null ? null : add(from, interval);
  const left = dueAt === null ? interval : subtract(dueAt, currentOdometer(context)!);
  const share = ratio(left, interval);
  return {
    left,
    dueAt,
    status: statusOf(left < 0, compare(share, SOON_SHARE) <= 0),
    inDays: dividedBy(ratioOf(left), dailyDistance(context)),
    shareLeft: approximate(share),
  };
}

function byTime(months: number, { date }: Service, today: Day): Countdown['time'] {
  const dueOn = addMonths(date, months);
  const left = daysBetween(today, dueOn);
  return {
    left,
    dueOn,
    status: statusOf(left < 0, left <= SOON_DAYS),
    inDays: ratio(left, 1),
    shareLeft: left / Math.max(daysBetween(date, dueOn), 1),
  };
}

export function countdownOf(reminder: Reminder, context: CountdownContext): Countdown {
  const { intervalDistance, intervalMonths } = reminder;
  const services = newestFirst(servicesOf(context.services, [reminder]));
  const lastService = services[0];
  const distance = lastService && intervalDistance ? byDistance(whole(intervalDistance), lastService, context) : null;
  const time = lastService && intervalMonths ? byTime(intervalMonths, lastService, context.today) : null;
  const dimensions = [distance, time].filter((dimension) => dimension !== null);
  const [doubt = null] = services.flatMap((service) => {
    const jump = service.isConfirmed ? null : jumpTo(service, context.history, context.distanceUnit);
    return jump === null ? [] : [{ service, distance: jump }];
  });
  return {
    reminder,
    lastService,
    distance,
    time,
    status: mostUrgent(dimensions.map(({ status }) => status)),
    dueInDays: dimensions.map(({ inDays }) => inDays).sort(compare)[0] ?? NEVER,
    used: 1 - Math.max(0, Math.min(1, ...dimensions.map(({ shareLeft }) => shareLeft))),
    doubt,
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
