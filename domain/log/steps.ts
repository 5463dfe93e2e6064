import { subtract } from '@/domain/numbers/decimal';
import type { FuelUse } from '@/domain/numbers/units';

import { totalFuel, type Fuel } from './fuel';
import type { History } from './history';
import { hasReading, type Stop, type StopWithReading } from './stops';

/** From one reading to the next. It holds the fuel of every stop after `start`, up to and including `end`. */
export interface Step extends FuelUse, Fuel {
  readonly start: StopWithReading;
  readonly end: StopWithReading;
  /** More than one if there are fill-ups with no reading on the way. */
  readonly stopCount: number;
  /** A fill-up on the way was not logged. */
  readonly isMissed: boolean;
}

/** The step that ends at a stop. Null if it has no reading, or has the first. */
export function stepTo({ stops }: History, end: Stop): Step | null {
  let from = end.position - 1;
  while (from >= 0 && stops[from]!.odometer === null) from--;
  const start = stops[from] as StopWithReading | undefined;
  if (!start || !hasReading(end)) return null;
  const stopCount = end.position - from;
  const own = stopCount > 1 && stops.slice(from + 1, end.position + 1);
  const { volume, cost, unpriced } = own ? totalFuel(own) : end;
  const isMissed = own ? own.some(({ missedBefore }) => missedBefore) : end.missedBefore;
  return { start, end, distance: subtract(end.odometer, start.odometer), volume, cost, unpriced, stopCount, isMissed };
}

export function stepsTo(history: History, ends: readonly Stop[]): Step[] {
  return ends.map((end) => stepTo(history, end)).filter((step) => step !== null);
}
