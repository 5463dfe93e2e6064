import type { Exact } from '@/domain/numbers/decimal';
import { countLeading } from '@/domain/numbers/order';

import type { FillUp } from './records';
import { byDateAndEntry, makeStops, odometerOf, type Stop, type StopWithReading, type Tank } from './stops';
import { divideIntoTanks } from './tanks';

/** One vehicle's fill-ups as stops and tanks, each in the order of driving. */
export interface History {
  /** In no order. */
  readonly fillUps: readonly FillUp[];
  readonly stops: readonly Stop[];
  /** The stops that have a reading, and the others. */
  readonly readings: readonly StopWithReading[];
  readonly noReadings: readonly Stop[];
  readonly tanks: readonly Tank[];
  /** The stops whose fuel is in none of them. */
  readonly uncounted: readonly Stop[];
  /** The stop that the next tank will be measured from. Null if the next full fill-up will only be a starting point. */
  readonly baseline: StopWithReading | null;
}

export function buildHistory(fillUps: readonly FillUp[]): History {
  const { stops, readings, noReadings } = makeStops(fillUps);
  return { fillUps, stops, readings, noReadings, ...divideIntoTanks(stops) };
}

/** From one stop up to and including another. */
export function stopsFrom({ stops }: History, first: Stop, last: Stop): Stop[] {
  return stops.slice(first.position, last.position + 1);
}

/** The readings around an odometer: the highest below it, the one at it, and the lowest above it. */
export function readingsAround({ readings }: History, odometer: Exact) {
  const count = countLeading(readings, (stop) => stop.odometer < odometer);
  const at = readings[count]?.odometer === odometer ? readings[count] : undefined;
  return { below: readings[count - 1], at, above: readings[at ? count + 1 : count] };
}

/** The stop at a fill-up's reading, if there is one. A fill-up with no reading has a stop to itself. */
export function stopOf(history: History, fillUp: FillUp): Stop | undefined {
  const odometer = odometerOf(fillUp);
  if (odometer !== null) return readingsAround(history, odometer).at;
  const { noReadings } = history;
  const stop = noReadings[countLeading(noReadings, ({ newest }) => byDateAndEntry(newest, fillUp) < 0)];
  return stop?.newest.id === fillUp.id ? stop : undefined;
}

export function stopAfter({ stops }: History, { position }: Stop): Stop | undefined {
  return stops[position + 1];
}

/** The closed tank that a fill-up's fuel counts in. */
export function tankHolding(history: History, fillUp: FillUp): Tank | null {
  return stopOf(history, fillUp)?.tank ?? null;
}

/** The tank that a fill-up's row shows: the one that its stop closes, if it is that stop's newest. */
export function tankClosedBy(history: History, fillUp: FillUp): Tank | null {
  const tank = tankHolding(history, fillUp);
  return tank?.end.newest === fillUp ? tank : null;
}

/** How many more full fill-ups it takes to have this many tanks. */
export function fullsNeededFor({ tanks, baseline }: History, tankCount: number): number {
  return tankCount - tanks.length + (baseline ? 0 : 1);
}

/** Whether a missed fill-up has cost it a tank. */
export function hasDroppedTank({ stops }: History): boolean {
  return stops.some(({ role }) => role === 'inDroppedTank' || role === 'baselineAfterMissed');
}
