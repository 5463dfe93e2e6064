import type { Figures } from '@/domain/figures/figures';
import type { Service } from '@/domain/log/records';
import { yearOf, type Day } from '@/domain/numbers/days';
import { add, exact, subtract, sum, type Exact } from '@/domain/numbers/decimal';
import { groupBy } from '@/domain/numbers/order';
import { plus, ratio, type Ratio } from '@/domain/numbers/ratio';

import { currentOdometer, type Readings } from './serviceReadings';

/** Null if none of them has a cost. */
export function costOf(services: readonly Service[]): Exact | null {
  const costs = services.flatMap(({ cost }) => (cost === null ? [] : [exact(cost)]));
  return costs.length > 0 ? sum(costs) : null;
}

/** The years keep the order of the services. */
export function servicesByYear(services: readonly Service[]): Map<string, Service[]> {
  return groupBy(services, ({ date }) => yearOf(date));
}

/** Fuel and services together. */
export interface RunningCosts {
  readonly total: Exact;
  readonly fuel: Exact;
  readonly services: Exact;
  readonly serviceCount: number;
  /** Null until fuel has a cost per distance. */
  readonly perDistance: {
    readonly total: Ratio;
    /** What the services since the log's first reading cost, and how far the vehicle has gone since. */
    readonly services: Exact;
    readonly distance: Exact;
    readonly since: Day;
  } | null;
}

function perDistanceOf({ lifetime, tracked }: Figures, readings: Readings): RunningCosts['perDistance'] {
  if (!lifetime?.priced || !tracked) return null;
  const since = tracked.from.date;
  const services = costOf(readings.services.filter(({ date }) => date >= since)) ?? 0;
  const distance = subtract(currentOdometer(readings)!, tracked.from.odometer);
  return { total: plus(lifetime.priced.costPerDistance, ratio(services, distance)), services, distance, since };
}

/** Null until a service has a cost. */
export function runningCosts(figures: Figures, readings: Readings): RunningCosts | null {
  const services = costOf(readings.services);
  if (!services) return null;
  const fuel = figures.totals.spend ?? 0;
  return {
    total: add(fuel, services),
    fuel,
    services,
    serviceCount: readings.services.filter(({ cost }) => cost !== null).length,
    perDistance: perDistanceOf(figures, readings),
  };
}
