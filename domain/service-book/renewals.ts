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

const DAYS_IN_MONTH = 30;

/** Whether two days are within a quarter of an interval, and so belong to one renewal. */
export function areOfOneRenewal(a: Day, b: Day, { intervalMonths }: Reminder): boolean {
  return Math.abs(daysBetween(a, b)) <= ((intervalMonths ?? 0) * DAYS_IN_MONTH) / 4;
}

/**
 * The date that a service moves it on to: by whole intervals, until it is after the service. Null for one that belongs to
 * the renewal before, by being nearer that. Mark done counts however early it is, unless that renewal has only just been made.
 */
export function renewalBy(
  service: Service,
  reminder: Reminder,
  services: readonly Service[],
  { isMarkDone = false } = {},
): Day | null {
  if (!reminder.isFixedDate) return null;
  const [first, months] = [reminder.firstDueDate!, reminder.intervalMonths!];
  const others = servicesOf(services, reminder).filter(({ id }) => id !== service.id);
  const due = nextRenewal(reminder, others);
  // Counted from the first date, so that the 31st comes back after February.
  const monthsToDue = wholeMonthsBetween(firstOf(monthOf(first)), due);
  const after = (intervals: number) => addMonths(first, monthsToDue + intervals * months);

  const { date } = service;
  const renewals = others.filter(({ renewedUntil }) => renewedUntil !== null);
  const isNearerLast = daysBetween(after(-1), date) < daysBetween(date, due);
  const isJustRenewed = renewals.some((other) => areOfOneRenewal(other.date, date, reminder));
  if (renewals.some((other) => other.date === date) || (isNearerLast && (isJustRenewed || !isMarkDone))) return null;
  let intervals = 1;
  while (after(intervals) <= date && after(intervals) < after(intervals + 1)) intervals++;
  return after(intervals);
}
