import type { Months, Period } from '@/domain/figures/periods';
import type { Service } from '@/domain/log/records';
import type { PricedPart } from '@/domain/log/tanks';
import { yearOf } from '@/domain/numbers/days';
import { add, exact, subtract, sum, type Exact } from '@/domain/numbers/decimal';
import { groupBy } from '@/domain/numbers/order';
import { plus, ratio, type Ratio } from '@/domain/numbers/ratio';

import type { Readings } from './serviceReadings';

/** Null if none of them has a cost. */
export function costOf(services: readonly Service[]): Exact | null {
  const costs = services.flatMap(({ cost }) => (cost === null ? [] : [exact(cost)]));
  return costs.length > 0 ? sum(costs) : null;
}

/** The years keep the order of the services. */
export function servicesByYear(services: readonly Service[]): Map<string, Service[]> {
  return groupBy(services, ({ date }) => yearOf(date));
}

/** The years that have a fill-up or a service with a cost, oldest first. */
export function yearsWithCosts(months: Months, { services }: Readings): string[] {
  const paid = services.flatMap(({ date, cost }) => (cost === null ? [] : yearOf(date)));
  return [...new Set([...[...months.keys()].map(yearOf), ...paid])].sort();
}

/** A period's fuel and services together. */
export interface RunningCosts {
  /** Null if nothing in it has a cost. */
  readonly total: Exact | null;
  readonly fuel: Exact;
  readonly services: Exact;
  readonly serviceCount: number;
  /** Null until fuel has a cost per distance. */
  readonly perDistance: {
    readonly total: Ratio;
    /** From the period's tanks or, if it has none, from its estimate. */
    readonly fuel: PricedPart;
    readonly isEstimate: boolean;
    /** What its services since the log's first reading cost, and how far the vehicle went. */
    readonly services: Exact;
    readonly distance: Exact;
    /** A service’s reading, where the distance runs on past the last fill-up to it. */
    readonly upTo: Exact | null;
  } | null;
}

function perDistanceOf(
  period: Period,
  services: readonly Service[],
  { history: { readings }, entered }: Readings,
): RunningCosts['perDistance'] {
  const fuel = (period.average ?? period.estimate)?.priced;
  if (!fuel) return null;
  const [first, last] = [readings[0]!, readings[readings.length - 1]!];
  const highest = entered.find(({ date }) => date.startsWith(period.name))?.odometer ?? 0;
  const upTo = highest > last.odometer ? highest : null;
  const distance = add(period.driven!.distance, subtract(upTo ?? last.odometer, last.odometer));
  const cost = costOf(services.filter(({ date }) => date >= first.date)) ?? 0;
  const total = cost > 0 ? plus(fuel.costPerDistance, ratio(cost, distance)) : fuel.costPerDistance;
  return { total, fuel, isEstimate: !period.average, services: cost, distance, upTo };
}

export function runningCosts(period: Period, readings: Readings): RunningCosts {
  const paid = readings.services.filter(({ date, cost }) => cost !== null && date.startsWith(period.name));
  const [fuel, services] = [period.spend ?? 0, costOf(paid) ?? 0];
  return {
    total: add(fuel, services) || null,
    fuel,
    services,
    serviceCount: paid.length,
    perDistance: perDistanceOf(period, paid, readings),
  };
}
