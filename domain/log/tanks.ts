import type { Day } from '@/domain/numbers/days';
import { add, subtract, type Exact } from '@/domain/numbers/decimal';
import { ratio, type Ratio } from '@/domain/numbers/ratio';
import { approximateFuelPerDistance, isMoreFuel, type FuelUse } from '@/domain/numbers/units';

import { totalFuel, type Fuel } from './fuel';
import type { Role, Stop, StopWithReading, Tank } from './stops';

export function dateOf(tank: Tank): Day {
  return tank.end.date;
}

/** Only a full stop with a reading can start or close a tank. */
export function boundsTank(stop: Stop): stop is StopWithReading {
  return stop.isFull && stop.odometer !== null;
}

function closeTank(start: StopWithReading, partials: readonly Stop[], end: StopWithReading): Tank {
  const tank = {
    start,
    end,
    distance: subtract(end.odometer, start.odometer),
    volume: end.volume,
    cost: end.cost,
    unpriced: end.unpriced,
  };
  for (let i = 0; i < partials.length; i++) {
    const partial = partials[i]!;
    tank.volume = add(tank.volume, partial.volume);
    tank.cost = add(tank.cost, partial.cost);
    tank.unpriced += partial.unpriced;
    partial.role = 'inClosedTank';
    partial.tank = tank;
  }
  end.role = 'closesTank';
  end.tank = tank;
  return tank;
}

/** The full-to-full rule. It gives each stop its position, its role and its tank. */
export function divideIntoTanks(stops: readonly Stop[]) {
  const tanks: Tank[] = [];
  const uncounted: Stop[] = [];
  let start: StopWithReading | null = null;
  let partials: Stop[] = [];
  let isMissed = false;

  function leaveOut(some: readonly Stop[], role: Role): void {
    for (const stop of some) {
      stop.role = role;
      uncounted.push(stop);
    }
  }

  for (let position = 0; position < stops.length; position++) {
    const stop = stops[position]!;
    stop.position = position;
    if (stop.missedBefore) isMissed = true;
    if (!boundsTank(stop)) {
      partials.push(stop);
      continue;
    }
    if (start && !isMissed) {
      tanks.push(closeTank(start, partials, stop));
    } else {
      leaveOut(partials, start ? 'inDroppedTank' : 'beforeBaseline');
      leaveOut([stop], start ? 'baselineAfterMissed' : 'baseline');
    }
    start = stop;
    isMissed = false;
    if (partials.length > 0) partials = [];
  }

  leaveOut(partials, !start ? 'beforeBaseline' : isMissed ? 'inDroppedTank' : 'inOpenTank');
  return { tanks, uncounted, baseline: isMissed ? null : start };
}

/** Of the tanks, or the steps, whose every fill-up has a price. */
export interface PricedPart {
  readonly count: number;
  readonly cost: Exact;
  readonly distance: Exact;
  readonly costPerDistance: Ratio;
}

/** Some tanks taken together. As a `FuelUse`, this is their weighted average. */
export interface TankSum extends FuelUse, Fuel {
  readonly tankCount: number;
  readonly priced: PricedPart | null;
}

export function totalDistance(parts: readonly FuelUse[]): Exact {
  let distance: Exact = 0;
  for (let i = 0; i < parts.length; i++) distance = add(distance, parts[i]!.distance);
  return distance;
}

/** Of one or more tanks, or steps. */
export function sumOf(parts: readonly (FuelUse & Fuel)[]): Omit<TankSum, 'tankCount'> {
  const { volume, cost, unpriced } = totalFuel(parts);
  const distance = totalDistance(parts);
  if (unpriced === 0) {
    return {
      volume,
      cost,
      unpriced,
      distance,
      priced: { count: parts.length, cost, distance, costPerDistance: ratio(cost, distance) },
    };
  }
  const priced = parts.filter((part) => part.unpriced === 0);
  return { volume, cost, unpriced, distance, priced: priced.length > 0 ? sumOf(priced).priced : null };
}

export function sumOfTanks(tanks: readonly Tank[]): TankSum | null {
  return tanks.length > 0 ? { ...sumOf(tanks), tankCount: tanks.length } : null;
}

/** The least and the most fuel per distance among some tanks, of which there must be one. Of equals, the last. */
export function bestAndWorst(tanks: readonly Tank[]): { best: Tank; worst: Tank } {
  let best = tanks[0]!;
  let worst = best;
  let least = approximateFuelPerDistance(best);
  let most = least;
  for (let i = 1; i < tanks.length; i++) {
    const tank = tanks[i]!;
    const used = approximateFuelPerDistance(tank);
    if (!isMoreFuel(used, least)) [best, least] = [tank, used];
    if (!isMoreFuel(most, used)) [worst, most] = [tank, used];
  }
  return { best, worst };
}
