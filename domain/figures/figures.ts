import { totalFuel, type Fuel } from '@/domain/log/fuel';
import type { History } from '@/domain/log/history';
import type { Role, StopWithReading, Tank } from '@/domain/log/stops';
import { bestAndWorst, boundsTank, sumOfTanks, type TankSum } from '@/domain/log/tanks';
import { subtract, type Exact } from '@/domain/numbers/decimal';

import { estimateFrom, stepsSinceLastTank, stepsToEstimate, type Estimate } from './estimate';
import { project, type Projection } from './projection';

export interface Lifetime extends TankSum {
  readonly latest: Tank;
  readonly best: Tank;
  readonly worst: Tank;
}

/** Every logged fill-up taken together: those in the tanks, and those left out of them. */
export interface Totals {
  /** Null if no fill-up has a price. */
  readonly spend: Exact | null;
  readonly unpriced: number;
  readonly leftOut: Record<'baseline' | 'missed' | 'open', Fuel>;
}

/** From the lowest reading to the highest. */
export interface Tracked {
  readonly from: StopWithReading;
  readonly to: StopWithReading;
  readonly distance: Exact;
}

/** Each figure, unrounded, with the amounts that it was worked out from. Null where it cannot be shown yet. */
export interface Figures {
  readonly lifetime: Lifetime | null;
  readonly totals: Totals;
  readonly tracked: Tracked | null;
  readonly projection: Projection | null;
  readonly estimate: Estimate | null;
  /** The estimate covers more distance than all closed tanks together. */
  readonly estimateLeads: boolean;
  /** How many more fill-ups would give an estimate. Null unless that is one, or the driver has never filled up. */
  readonly fillUpsToEstimate: number | null;
}

function lifetimeOf({ tanks }: History): Lifetime | null {
  const sum = sumOfTanks(tanks);
  return sum && { ...sum, ...bestAndWorst(tanks), latest: tanks[tanks.length - 1]! };
}

function totalsOf({ uncounted }: History, inTanks: Fuel | null): Totals {
  const fuelIn = (...roles: Role[]) => totalFuel(uncounted.filter(({ role }) => roles.includes(role)));
  const leftOut = {
    baseline: fuelIn('beforeBaseline', 'baseline'),
    missed: fuelIn('inDroppedTank', 'baselineAfterMissed'),
    open: fuelIn('inOpenTank'),
  };
  const { cost, unpriced } = totalFuel([...Object.values(leftOut), ...(inTanks ? [inTanks] : [])]);
  return { spend: cost || null, unpriced, leftOut };
}

export function distanceTracked({ readings }: History): Tracked | null {
  if (readings.length < 2) return null;
  const [from, to] = [readings[0]!, readings[readings.length - 1]!];
  return { from, to, distance: subtract(to.odometer, from.odometer) };
}

export function computeFigures(history: History): Figures {
  const lifetime = lifetimeOf(history);
  const steps = stepsSinceLastTank(history);
  const [estimate, stepsToGo] = [estimateFrom(steps), stepsToEstimate(steps)];
  const isOnItsWay =
    stepsToGo === 1 || (stepsToGo > 1 && history.readings.length > 0 && !history.readings.some(boundsTank));
  const totals = totalsOf(history, lifetime);
  return {
    lifetime,
    totals,
    tracked: distanceTracked(history),
    projection: history.stops.length > 0 ? project(history.stops, totals.spend ?? 0) : null,
    estimate,
    estimateLeads: !!estimate && estimate.distance > (lifetime?.distance ?? 0),
    fillUpsToEstimate: isOnItsWay ? stepsToGo : null,
  };
}
