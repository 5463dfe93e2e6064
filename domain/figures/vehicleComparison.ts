import type { Vehicle } from '@/domain/log/records';
import { add, type Exact } from '@/domain/numbers/decimal';
import { dividedBy, plus, ratioOf, type Ratio } from '@/domain/numbers/ratio';
import { convert, type DistanceUnit } from '@/domain/numbers/units';

import type { Period } from './periods';

/** One vehicle's period, in its own units. */
export interface VehiclePeriod {
  readonly vehicle: Pick<Vehicle, 'distanceUnit' | 'currency'>;
  readonly period: Period;
}

/** The figures of a period that rest on the distance unit, in any such unit and unrounded. */
export function inDistanceUnit({ vehicle: { distanceUnit }, period }: VehiclePeriod, unit: DistanceUnit) {
  const { driven, notLogged, average } = period;
  const converted = (distance: Exact) => convert(distance, distanceUnit, unit);
  const priced = average?.priced;
  return {
    distance: driven && converted(driven.distance),
    notLogged: notLogged && converted(notLogged.distance),
    costPerDistance: priced ? dividedBy(ratioOf(priced.cost), converted(priced.distance)) : null,
  };
}

export interface VehiclesTogether {
  /** Null if none has a reading. */
  readonly distance: Ratio | null;
  /** What the distance and the spend leave out. */
  readonly notLogged: Ratio | null;
  readonly unpriced: number;
  /** By currency symbol, since money adds up only within one. */
  readonly spend: ReadonlyMap<string, Exact>;
}

export function vehiclesTogether(all: readonly VehiclePeriod[], unit: DistanceUnit): VehiclesTogether {
  function total(kind: 'distance' | 'notLogged'): Ratio | null {
    const distances = all.flatMap((one) => inDistanceUnit(one, unit)[kind] ?? []);
    return distances.length > 0 ? distances.reduce(plus) : null;
  }
  const spend = new Map<string, Exact>();
  for (const { vehicle, period } of all) {
    if (period.spend !== null) spend.set(vehicle.currency, add(spend.get(vehicle.currency) ?? 0, period.spend));
  }
  const unpriced = all.reduce((count, { period }) => count + period.unpriced, 0);
  return { distance: total('distance'), notLogged: total('notLogged'), unpriced, spend };
}
