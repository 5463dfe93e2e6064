import { subtract, type Exact } from '@/domain/numbers/decimal';

import { totalFuel } from './fuel';
import type { History } from './history';
import { fillUpsOf } from './stops';

/** The fill-ups since the last full one, which count in the tank that the next will close. */
export interface OpenTank {
  /** Up to the last reading. */
  readonly distance: Exact;
  readonly volume: Exact;
  readonly fillUpCount: number;
  readonly areAllPartial: boolean;
}

/** Null if there are none, or if the next full fill-up will only be a starting point. */
export function openTankOf({ stops, readings, baseline }: History): OpenTank | null {
  const waiting = baseline ? stops.slice(baseline.position + 1) : [];
  if (!baseline || waiting.length === 0) return null;
  return {
    distance: subtract(readings[readings.length - 1]!.odometer, baseline.odometer),
    volume: totalFuel(waiting).volume,
    fillUpCount: fillUpsOf(waiting).length,
    areAllPartial: waiting.every(({ isFull }) => !isFull),
  };
}
