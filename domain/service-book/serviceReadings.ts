import type { History } from '@/domain/log/history';
import { byAge, type Service } from '@/domain/log/records';
import { fillUpsAt } from '@/domain/log/stops';
import type { Reading } from '@/domain/log/validation';
import { dayFromNumber, dayNumber, daysBetween } from '@/domain/numbers/days';
import { exact, type Exact } from '@/domain/numbers/decimal';
import { ascending, lastOf } from '@/domain/numbers/order';

export interface ServiceReading extends Reading {
  readonly service: Service;
}

/** Where a vehicle's odometer readings come from: its fill-ups and its services. */
export interface Readings {
  readonly history: History;
  /** Newest first. */
  readonly services: readonly Service[];
  /** The readings that the driver entered for services, highest first. */
  readonly entered: readonly ServiceReading[];
}

export function enteredFor(service: Service): ServiceReading | null {
  return service.odometer === null ? null : { service, date: service.date, odometer: exact(service.odometer) };
}

export function readingsOf(history: History, all: readonly Service[]): Readings {
  const services = [...all].sort((a, b) => ascending(b.date, a.date) || byAge(b, a));
  const entered = services.flatMap((service) => enteredFor(service) ?? []);
  return { history, services, entered: entered.sort((a, b) => ascending(b.odometer, a.odometer)) };
}

/** As they would be with this service saved. */
export function withService<Known extends Readings>(readings: Known, service: Service): Known {
  const others = readings.services.filter(({ id }) => id !== service.id);
  return { ...readings, ...readingsOf(readings.history, [service, ...others]) };
}

const RECENT_DAYS = 31;

function higher(a: Reading | undefined, b: Reading | undefined): Exact | null {
  return (a && b && b.odometer > a.odometer ? b : (a ?? b))?.odometer ?? null;
}

/** The highest reading logged for the vehicle, in a fill-up or a service. */
export function currentOdometer({ history: { readings }, entered }: Readings): Exact | null {
  return higher(readings[readings.length - 1], entered[0]);
}

/**
 * A service’s reading. If none was entered, it is the highest one logged by then. Before any fill-up, it is that of a
 * service within a month, or else the next reading after it. Null if there is none.
 */
export function odometerAt(service: Service, { history, entered }: Readings): Exact | null {
  if (service.odometer !== null) return exact(service.odometer);
  if (!service.borrowsOdometer) return null;
  // What was already logged can be dated a day later, after travelling west.
  const dayAfter = dayFromNumber(dayNumber(service.date) + 1);
  const cameBefore = ({ date, createdAt }: Pick<Service, 'date' | 'createdAt'>) =>
    date < service.date || (date <= dayAfter && Date.parse(createdAt) <= Date.parse(service.createdAt));
  const newest = lastOf(history.readings, (stop) => stop.date <= dayAfter && fillUpsAt(stop).some(cameBefore));
  const earlier = entered.find((other) => cameBefore(other.service));
  if (newest || (earlier && daysBetween(earlier.date, service.date) <= RECENT_DAYS)) return higher(newest, earlier);
  const [fillUp, later] = [history.readings[0], lastOf(entered, (other) => !cameBefore(other.service))];
  return (fillUp && later && later.odometer < fillUp.odometer ? later : (fillUp ?? later))?.odometer ?? null;
}
