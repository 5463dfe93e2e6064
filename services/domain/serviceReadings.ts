import { exact, type Exact } from './decimal';
import { jumpBetween } from './doubts';
import type { History } from './history';
import { ascending, lastOf } from './order';
import { byAge, type Service } from './records';
import { fillUpsAt } from './stops';
import type { DistanceUnit } from './units';
import type { Reading } from './validation';

/** Where a vehicle's odometer readings come from: its fill-ups, and the services of all its reminders. */
export interface Readings {
  readonly history: History;
  readonly services: readonly Service[];
}

export function newestFirst(services: readonly Service[]): Service[] {
  return [...services].sort((a, b) => ascending(b.date, a.date) || byAge(b, a));
}

function enteredIn(services: readonly Service[]): Reading[] {
  return services.flatMap(({ date, odometer }) => (odometer === null ? [] : [{ date, odometer: exact(odometer) }]));
}

function highestOf(readings: readonly Reading[]): Reading | undefined {
  return [...readings].sort((a, b) => ascending(b.odometer, a.odometer))[0];
}

/** The highest reading logged for the vehicle, in a fill-up or a service. */
export function currentOdometer({ history, services }: Readings): Exact | null {
  return highestOf([...history.readings.slice(-1), ...enteredIn(services)])?.odometer ?? null;
}

/**
 * A service's reading: the one entered, or else the vehicle's highest at the time, as the log now has it. Before
 * any fill-up nothing says how far the vehicle has gone, so the first one stands in. Null while there is none.
 */
export function odometerAt(service: Service, { history, services }: Readings): Exact | null {
  if (service.odometer !== null) return exact(service.odometer);
  if (!service.borrowsOdometer) return null;
  const cameBefore = (other: Pick<Service, 'date' | 'createdAt'>) =>
    other.date < service.date || Date.parse(other.createdAt) <= Date.parse(service.createdAt);
  const newest = lastOf(history.readings, (stop) => fillUpsAt(stop).some(cameBefore));
  if (!newest) return history.readings[0]?.odometer ?? null;
  return highestOf([newest, ...enteredIn(services.filter(cameBefore))])!.odometer;
}

/** How far a service's entered reading lies past the last fill-up's, if that is an odometer jump. */
export function jumpTo(service: Service, { stops, readings }: History, unit: DistanceUnit): Exact | null {
  const [reading] = enteredIn([service]);
  const last = readings[readings.length - 1];
  return (reading && last && jumpBetween(last, reading, unit, stops.length - last.position)?.distance) ?? null;
}

/**
 * What a service's entered reading contradicts: a later fill-up that is no higher, or its reminder's earlier service that is
 * higher. One below an earlier fill-up passes, since drivers give last spring's reading and leave the date at today.
 */
export function clashWith(service: Service, { history, services }: Readings): Reading | undefined {
  const [reading] = enteredIn([service]);
  if (!reading) return undefined;
  const later = lastOf(history.readings, ({ date, odometer }) => date > reading.date && odometer <= reading.odometer);
  if (later) return later;
  const earlier = services.filter(({ id, reminderId }) => reminderId === service.reminderId && id !== service.id);
  return enteredIn(earlier).find(({ date, odometer }) => date < reading.date && odometer > reading.odometer);
}
