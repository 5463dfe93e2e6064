import { byId, type Reminder, type Service } from '@/domain/log/records';
import type { Reading } from '@/domain/log/validation';
import { addMonths, daysBetween } from '@/domain/numbers/days';
import { subtract, whole, type Exact } from '@/domain/numbers/decimal';
import { lastOf } from '@/domain/numbers/order';
import { compare, ratioOf } from '@/domain/numbers/ratio';
import { convert } from '@/domain/numbers/units';

import { countdownOf, jumpTo, type Countdown, type CountdownContext } from './reminders';
import { enteredFor, withService, type ServiceReading } from './serviceReadings';

// What is asked about a service as it is saved.

/** A fill-up's, or another service's. */
type OtherReading = Reading & { readonly service?: Service };

export type ServiceDoubt =
  | { readonly kind: 'jump'; readonly distance: Exact; readonly from?: ServiceReading }
  | { readonly kind: 'clash'; readonly other: OtherReading }
  | { readonly kind: 'farOff'; readonly distance: Exact }
  | { readonly kind: 'longOverdue'; readonly countdown: Countdown };

/** With no fill-up to go by, a service may lie this far past the others. */
const LEEWAY_KM = 3000;
const KM_A_DAY = 150;

function jumpPastServices(reading: Reading, { entered: [from], distanceUnit }: CountdownContext): ServiceDoubt | null {
  if (!from) return null;
  const distance = subtract(reading.odometer, from.odometer);
  const most = whole(LEEWAY_KM + KM_A_DAY * Math.abs(daysBetween(from.date, reading.date)));
  return compare(ratioOf(distance), convert(most, 'km', distanceUnit)) > 0 ? { kind: 'jump', distance, from } : null;
}

/** The nearest reading of an earlier day that is higher, or of a later day that is lower. A later fill-up must be higher. */
function clashWith({ service, date, odometer }: ServiceReading, { history, entered }: CountdownContext) {
  const isOutOfOrder = (other: Reading) =>
    other.date < date ? other.odometer > odometer : other.date > date && other.odometer < odometer;
  // A service that itself contradicts the fill-ups was probably left at today’s date, so only its own reminder is
  // checked against it.
  const isTelling = (other: ServiceReading) =>
    (service.reminderId !== null && other.service.reminderId === service.reminderId) ||
    !history.readings.some((stop) => stop.date < other.date && stop.odometer > other.odometer);
  return (
    lastOf(history.readings, (stop) => isOutOfOrder(stop) || (stop.date > date && stop.odometer === odometer)) ??
    entered.find((other) => other.service.id !== service.id && isOutOfOrder(other) && isTelling(other))
  );
}

/** By more than a whole interval. */
function isLongOverdue({ reminder, distance, time }: Countdown, { today }: CountdownContext): boolean {
  const months = reminder.isFixedDate ? null : reminder.intervalMonths;
  return (
    (!!distance && -distance.left > whole(reminder.intervalDistance!)) ||
    (!!time && !!months && addMonths(time.dueOn, months) < today)
  );
}

/** A reminder that saving this service would leave overdue by more than a whole interval. */
function madeLongOverdue(service: Service, reminders: readonly Reminder[], before: CountdownContext) {
  const after = withService(before, service);
  return reminders
    .map((reminder) => countdownOf(reminder, after))
    .filter((countdown) => isLongOverdue(countdown, after))
    .find(
      ({ reminder, lastService }) => lastService === service || !isLongOverdue(countdownOf(reminder, before), before),
    );
}

/** A first due reading that is more than a whole interval from the current one, either way. */
export function doubtAboutFirstDue(reminder: Reminder, context: CountdownContext): ServiceDoubt | null {
  const countdown = countdownOf(reminder, { ...context, services: [] });
  const { distance } = countdown;
  if (!distance) return null;
  if (distance.left > whole(reminder.intervalDistance!)) return { kind: 'farOff', distance: distance.left };
  return isLongOverdue(countdown, context) ? { kind: 'longOverdue', countdown } : null;
}

/**
 * `context` is the log before the save. `isUndated` skips the check of dates, for a driver who gives an old reading and
 * leaves the date at today.
 */
export function doubtAboutService(
  service: Service,
  reminders: readonly Reminder[],
  context: CountdownContext,
  { isUndated = false } = {},
): ServiceDoubt | null {
  if (service.isConfirmed) return null;
  const reading = enteredFor(service);
  const distance = reading && jumpTo(reading, context);
  if (distance !== null) return { kind: 'jump', distance };

  const stored = byId(context.services, service.id);
  if (stored?.date === service.date && stored.odometer === service.odometer) return null;
  const jump = reading && context.history.readings.length === 0 && jumpPastServices(reading, context);
  if (jump) return jump;
  const other = reading && !isUndated && clashWith(reading, context);
  if (other) return { kind: 'clash', other };
  const countdown = madeLongOverdue(service, reminders, context);
  return countdown ? { kind: 'longOverdue', countdown } : null;
}
