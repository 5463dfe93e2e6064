import type { Period } from '@/domain/figures/periods';
import type { Vehicle } from '@/domain/log/records';
import { ONE, sum, type Exact } from '@/domain/numbers/decimal';
import { groupBy } from '@/domain/numbers/order';
import { dividedBy, plus, type Ratio } from '@/domain/numbers/ratio';
import { convert, type DistanceUnit } from '@/domain/numbers/units';

import type { RunningCosts } from './runningCosts';

/** One vehicle's period, in its own units. */
export interface VehiclePeriod {
  readonly vehicle: Pick<Vehicle, 'distanceUnit' | 'currency'>;
  readonly period: Period;
  readonly costs: RunningCosts;
}

/** The figures of a period that rest on the distance unit, in any such unit and unrounded. */
export function inDistanceUnit({ vehicle: { distanceUnit }, period, costs }: VehiclePeriod, unit: DistanceUnit) {
  const { driven, notLogged, missedDistance } = period;
  const converted = (distance: Exact) => convert(distance, distanceUnit, unit);
  return {
    distance: driven && converted(driven.distance),
    notLogged: notLogged && converted(notLogged.distance),
    missedDistance: missedDistance > 0 ? converted(missedDistance) : null,
    costPerDistance: costs.perDistance && dividedBy(costs.perDistance.total, converted(ONE)),
  };
}

export interface VehiclesTogether {
  /** Null if none has a reading. */
  readonly distance: Ratio | null;
  /** What the distance and the spend leave out. */
  readonly notLogged: Ratio | null;
  readonly unpriced: number;
  /** By currency symbol, since money adds up only within one. */
  readonly spend: ReadonlyMap<string, Pick<RunningCosts, 'fuel' | 'services'>>;
}

export function vehiclesTogether(all: readonly VehiclePeriod[], unit: DistanceUnit): VehiclesTogether {
  function total(kind: 'distance' | 'notLogged'): Ratio | null {
    const distances = all.flatMap((one) => inDistanceUnit(one, unit)[kind] ?? []);
    return distances.length > 0 ? distances.reduce(plus) : null;
  }
  const paid = groupBy(
    all.filter(({ costs }) => costs.total !== null),
    ({ vehicle }) => vehicle.currency,
  );
  const costsOf = (some: readonly VehiclePeriod[]) => ({
    fuel: sum(some.map(({ costs }) => costs.fuel)),
    services: sum(some.map(({ costs }) => costs.services)),
  });
  const spend = new Map([...paid].map(([currency, some]) => [currency, costsOf(some)]));
  const unpriced = all.reduce((count, { period }) => count + period.unpriced, 0);
  return { distance: total('distance'), notLogged: total('notLogged'), unpriced, spend };
}
