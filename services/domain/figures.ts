import { daysBetween, type Day } from './days';
import { subtract, sum, type Exact } from './decimal';
import type { History } from './history';
import { fuelBetween, totalFuel, type Fuel } from './ledger';
import { FLOAT_MARGIN, ratio, ratioOf, times, type Ratio } from './ratio';
import type { Stop, Tank } from './stops';
import type { UncountedRole } from './tanks';
import { usesMoreFuel, type FuelUse } from './units';

export const DAYS_TO_PROJECT = 14;
export const DAYS_IN_YEAR = 365;

/** Some tanks taken together. As a `FuelUse`, this is their weighted average. */
export interface TankSum extends FuelUse {
  readonly tankCount: number;
  /** The tanks whose every fill-up has a price. Null if there are none. */
  readonly priced: {
    readonly tankCount: number;
    readonly cost: Exact;
    readonly distance: Exact;
    readonly costPerDistance: Ratio;
  } | null;
}

export interface Lifetime extends TankSum {
  readonly latest: Tank;
  readonly best: Tank;
  readonly worst: Tank;
}

/** Every logged fill-up taken together, whatever its role. */
export interface Totals {
  readonly fillUpCount: number;
  /** Null if no fill-up has a price. */
  readonly spend: Exact | null;
  readonly unpriced: number;
  readonly costOfTanks: Exact;
  readonly leftOut: Record<'baseline' | 'missed' | 'open', Fuel>;
  readonly firstStop: Stop;
  readonly lastStop: Stop;
  /** Zero while there is only one stop. */
  readonly distance: Exact;
  readonly firstDay: Day;
  readonly lastDay: Day;
  readonly days: number;
  readonly firstStopCost: Exact;
  readonly spendAfterFirst: Exact;
  readonly yearly: Ratio | null;
}

/** For a driver who does not fill to the top: the partials after `from`, over the distance since it. */
export interface Estimate extends FuelUse, Fuel {
  readonly from: Stop;
  readonly stopCount: number;
  readonly costPerDistance: Ratio | null;
}

/** Each figure, unrounded, with the amounts that it was worked out from. */
export interface Figures {
  readonly lifetime: Lifetime | null;
  readonly totals: Totals | null;
  readonly estimate: Estimate | null;
}

function tankSum(
  tankCount: number,
  { distance, volume, cost }: FuelUse & Pick<Fuel, 'cost'>,
  unpriced: readonly Tank[],
): TankSum {
  const priced = {
    tankCount: tankCount - unpriced.length,
    cost: subtract(cost, totalFuel(unpriced).cost),
    distance: subtract(distance, sum(unpriced.map((tank) => tank.distance))),
  };
  const costPerDistance = ratio(priced.cost, priced.distance);
  return { tankCount, distance, volume, priced: priced.tankCount > 0 ? { ...priced, costPerDistance } : null };
}

export function sumOfTanks(tanks: readonly Tank[]): TankSum | null {
  if (tanks.length === 0) return null;
  const together = { ...totalFuel(tanks), distance: sum(tanks.map(({ distance }) => distance)) };
  return tankSum(
    tanks.length,
    together,
    tanks.filter(({ unpriced }) => unpriced > 0),
  );
}

/**
 * The least and the most fuel per distance among some tanks, of which there must be one. Of equals, the last.
 * Floats pass over the tanks that are clearly in between, and exact arithmetic decides among the rest.
 */
export function bestAndWorst(roughThirsts: readonly number[], tankAt: (index: number) => Tank) {
  // Each list holds all that came near the least or the most so far, and so all that are near the final ones.
  const [lows, highs]: [number[], number[]] = [[], []];
  let low = Infinity;
  let high = 0;
  for (let i = roughThirsts.length - 1; i >= 0; i--) {
    const thirst = roughThirsts[i]!;
    if (thirst <= low) {
      lows.push(i);
      low = Math.min(low, thirst * FLOAT_MARGIN);
    }
    if (thirst >= high) {
      highs.push(i);
      high = Math.max(high, thirst / FLOAT_MARGIN);
    }
  }
  const finalists = (indexes: number[], isNear: (thirst: number) => boolean) =>
    indexes.filter((i) => isNear(roughThirsts[i]!)).map(tankAt);
  return {
    best: finalists(lows, (thirst) => thirst <= low).reduce((best, tank) => (usesMoreFuel(best, tank) ? tank : best)),
    worst: finalists(highs, (thirst) => thirst >= high).reduce((worst, tank) =>
      usesMoreFuel(tank, worst) ? tank : worst,
    ),
  };
}

function leftOutOf({ ledger, division }: History): Totals['leftOut'] {
  const fuelOf = (...roles: UncountedRole[]) =>
    totalFuel(
      division.uncounted
        .filter(({ role }) => roles.includes(role))
        .map(({ from, to }) => fuelBetween(ledger, from, to)),
    );
  return {
    baseline: fuelOf('beforeBaseline', 'baseline'),
    missed: fuelOf('inDroppedTank', 'baselineAfterMissed'),
    open: fuelOf('inOpenTank'),
  };
}

function totalsOf(history: History): Totals | null {
  const { ledger, fillUpCount, lastStop } = history;
  const firstStop = history.stopAt(0);
  if (!firstStop || !lastStop) return null;
  const { cost, unpriced } = fuelBetween(ledger, 0, fillUpCount);
  const leftOut = leftOutOf(history);
  const { firstDay, lastDay } = ledger;
  const days = daysBetween(firstDay, lastDay);
  const firstStopCost = fuelBetween(ledger, 0, firstStop.to).cost;
  const spendAfterFirst = subtract(cost, firstStopCost);
  const canProject = spendAfterFirst > 0 && days >= DAYS_TO_PROJECT;
  return {
    fillUpCount,
    spend: unpriced < fillUpCount ? cost : null,
    unpriced,
    costOfTanks: subtract(cost, totalFuel(Object.values(leftOut)).cost),
    leftOut,
    firstStop,
    lastStop,
    distance: history.distanceOver(0, fillUpCount),
    firstDay,
    lastDay,
    days,
    firstStopCost,
    spendAfterFirst,
    yearly: canProject ? times(ratioOf(spendAfterFirst), ratio(DAYS_IN_YEAR, days)) : null,
  };
}

/** The tanks together are the whole log less what is in none of them, so there is no need to add them up. */
function lifetimeOf(history: History, totals: Totals): Lifetime {
  const { ledger, division, fillUpCount, tankCount } = history;
  const undriven = sum(division.uncounted.map(({ from, to }) => history.distanceOver(from, to)));
  const together = {
    distance: subtract(totals.distance, undriven),
    volume: subtract(ledger.volumeBefore[fillUpCount]!, totalFuel(Object.values(totals.leftOut)).volume),
    cost: totals.costOfTanks,
  };
  const unpriced = new Set(ledger.unpriced.flatMap((index) => history.tankOf(history.stopAt(index)!) ?? []));
  return {
    ...tankSum(tankCount, together, [...unpriced]),
    ...bestAndWorst(division.roughThirsts, (number) => history.tankAt(number)),
    latest: history.tankAt(tankCount - 1),
  };
}

const STOPS_TO_ESTIMATE = 5;

function estimateOf(history: History): Estimate | null {
  const { ledger, division, fillUpCount } = history;
  // The last full stop or, if there is none, the first stop. A missed fill-up since then is among the partials.
  const from = history.stopAt(Math.max(division.firstWaiting - 1, 0));
  if (!from || (division.firstWaiting > 0 && !division.hasBaseline)) return null;
  const stopCount = new Set(ledger.odometers.slice(from.to)).size;
  if (stopCount < STOPS_TO_ESTIMATE || ledger.fillUps.slice(from.to).some(({ missedBefore }) => missedBefore))
    return null;
  const distance = history.distanceOver(from.to, fillUpCount);
  const fuel = fuelBetween(ledger, from.to, fillUpCount);
  return {
    ...fuel,
    from,
    distance,
    stopCount,
    costPerDistance: fuel.unpriced === 0 ? ratio(fuel.cost, distance) : null,
  };
}

export function computeFigures(history: History): Figures {
  const totals = totalsOf(history);
  const lifetime = totals && history.tankCount > 0 ? lifetimeOf(history, totals) : null;
  return { lifetime, totals, estimate: estimateOf(history) };
}
