import { servicesOf, type Reminder, type Service } from '@/domain/log/records';
import { addMonths, daysBetween, firstOf, monthOf, wholeMonthsBetween, type Day } from '@/domain/numbers/days';

// A reminder that renews on a fixed date.

/** The furthest date that a service has moved it on to. */
export function nextRenewal(reminder: Reminder, services: readonly Service[]): Day {
  return servicesOf(services, reminder).reduce(
    (due, { renewedUntil }) => (renewedUntil && renewedUntil > due ? renewedUntil : due),
    reminder.firstDueDate!,
  );
}

const NEAR_DAYS = 45;
const DAYS_IN_HALF_A_MONTH = 15;

/** What a service on some day could do to a fixed date. */
export interface Renewal {
  readonly dueOn: Day;
  /** On by whole intervals, until it is after the service. */
  readonly movesTo: Day;
  /** From 45 days before the date, or half the interval if that is less. Only then does it move unasked. */
  readonly isNear: boolean;
}

/** Null for a reminder with no fixed date. `others` are the services besides this one. */
export function renewalOn(day: Day, reminder: Reminder, others: readonly Service[]): Renewal | null {
  if (!reminder.isFixedDate) return null;
  const [first, months] = [reminder.firstDueDate!, reminder.intervalMonths!];
  const dueOn = nextRenewal(reminder, others);
  // Counted from the first date, so that the 31st comes back after February.
  const monthsToDue = wholeMonthsBetween(firstOf(monthOf(first)), dueOn);
  const after = (intervals: number) => addMonths(first, monthsToDue + intervals * months);
  let intervals = 1;
  while (after(intervals) <= day && after(intervals) < after(intervals + 1)) intervals++;
  const isNear = daysBetween(day, dueOn) <= Math.min(NEAR_DAYS, months * DAYS_IN_HALF_A_MONTH);
  return { dueOn, movesTo: after(intervals), isNear };
}
