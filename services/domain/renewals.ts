import { addMonths, daysBetween, firstOf, monthOf, wholeMonthsBetween, type Day } from './days';
import { servicesOf, type Reminder, type Service } from './records';

// A reminder that renews on a fixed date.

/** The furthest date that a service has moved it on to. */
export function nextRenewal(reminder: Reminder, services: readonly Service[]): Day {
  return servicesOf(services, reminder).reduce(
    (due, { renewedUntil }) => (renewedUntil && renewedUntil > due ? renewedUntil : due),
    reminder.firstDueDate!,
  );
}

/**
 * The date that a service moves it on to: by whole intervals, until it is after the service. Null for a service that
 * belongs to the renewal before, being of the same day as that one's service, or back-dated to nearer that renewal.
 */
export function renewalBy(service: Service, reminder: Reminder, services: readonly Service[], today: Day): Day | null {
  if (!reminder.isFixedDate) return null;
  const [first, months] = [reminder.firstDueDate!, reminder.intervalMonths!];
  const others = servicesOf(services, reminder).filter(({ id }) => id !== service.id);
  const due = nextRenewal(reminder, others);
  // Counted from the first date, so that the 31st comes back after February.
  const monthsToDue = wholeMonthsBetween(firstOf(monthOf(first)), due);
  const after = (intervals: number) => addMonths(first, monthsToDue + intervals * months);

  const { date } = service;
  if (others.some((other) => other.renewedUntil !== null && other.date === date)) return null;
  if (date < today && daysBetween(after(-1), date) < daysBetween(date, due)) return null;
  let intervals = 1;
  while (after(intervals) <= date && after(intervals) < after(intervals + 1)) intervals++;
  return after(intervals);
}
