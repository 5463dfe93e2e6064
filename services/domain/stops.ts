import type { Day } from './days';
import type { Exact } from './decimal';
import type { Fuel } from './ledger';
import type { FillUp } from './records';
import type { FuelUse } from './units';

/** What a stop's fuel does. Each stop has exactly one role. */
export type Role =
  | 'closesTank'
  | 'baseline'
  | 'baselineAfterMissed'
  | 'beforeBaseline'
  | 'inDroppedTank'
  | 'inClosedTank'
  | 'inOpenTank';

/** All the fill-ups at one odometer reading. */
export interface Stop {
  /** Oldest first, and never empty. */
  readonly fillUps: readonly FillUp[];
  /** The last payment, whose row stands for the stop. */
  readonly newest: FillUp;
  /** Where its fill-ups lie in the ledger: from the first up to, but not including, the second. */
  readonly from: number;
  readonly to: number;
  readonly odometer: Exact;
  readonly isFull: boolean;
  readonly missedBefore: boolean;
  readonly role: Role;
}

/** From one full stop to the next. It holds the fuel of every stop after `start`, up to and including `end`. */
export interface Tank extends FuelUse, Fuel {
  readonly start: Stop;
  readonly end: Stop;
  /** Volume over distance, as a float. */
  readonly roughThirst: number;
}

export function dateOf(tank: Tank): Day {
  return tank.end.newest.date;
}
