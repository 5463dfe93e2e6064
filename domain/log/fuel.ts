import { add, exactOfStored, type Exact } from '@/domain/numbers/decimal';

import type { FillUp } from './records';

/** Fuel that was bought at one or more fill-ups. */
export interface Fuel {
  readonly volume: Exact;
  /** Of those that have a price. */
  readonly cost: Exact;
  /** How many have none. */
  readonly unpriced: number;
}

export function fuelOf({ volume, totalCost }: FillUp): Fuel {
  return {
    volume: exactOfStored(volume),
    cost: totalCost === null ? 0 : exactOfStored(totalCost),
    unpriced: totalCost === null ? 1 : 0,
  };
}

export function totalFuel(parts: readonly Fuel[]): Fuel {
  let volume: Exact = 0;
  let cost: Exact = 0;
  let unpriced = 0;
  for (let i = 0; i < parts.length; i++) {
    const part = parts[i]!;
    volume = add(volume, part.volume);
    cost = add(cost, part.cost);
    unpriced += part.unpriced;
  }
  return { volume, cost, unpriced };
}

/** What some fill-ups cost. Null if none of them has a price. */
export function spendOn(fillUps: readonly FillUp[]): Exact | null {
  return totalFuel(fillUps.map(fuelOf)).cost || null;
}
