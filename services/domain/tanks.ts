import type { Ledger } from './ledger';
import type { Role } from './stops';

export type UncountedRole = Exclude<Role, 'closesTank' | 'inClosedTank'>;

/** Fill-ups whose fuel is in no closed tank: from one ledger index up to, but not including, another. */
export interface Uncounted {
  readonly from: number;
  readonly to: number;
  readonly role: UncountedRole;
}

/** How a ledger falls into tanks. */
export interface Division {
  /** For each tank, the ledger index just past its last fill-up. It begins where the tank or the uncounted before it end. */
  readonly ends: readonly number[];
  /** Each tank's volume over its distance, as a float. */
  readonly roughThirsts: readonly number[];
  /** In the ledger's order. */
  readonly uncounted: readonly Uncounted[];
  /** Where the partials after the last full stop, or after a missed fill-up since, begin. */
  readonly firstWaiting: number;
  /** Whether the next full fill-up closes a tank. If not, it starts the count. */
  readonly hasBaseline: boolean;
}

/** The full-to-full rule. */
export function divideIntoTanks({ fillUps, odometers, volumeBefore }: Ledger): Division {
  const ends: number[] = [];
  const roughThirsts: number[] = [];
  const uncounted: Uncounted[] = [];
  let hasStarted = false;
  let hasBaseline = false;
  let firstWaiting = 0;
  let isFull = false;
  let isMissed = false;
  const count = fillUps.length;

  for (let from = 0, to = 1; to <= count; to++) {
    // One odometer, one stop: it is full, or missed, if any of its fill-ups is.
    const fillUp = fillUps[to - 1]!;
    const odometer = odometers[to - 1]!;
    if (!fillUp.isPartial) isFull = true;
    if (fillUp.missedBefore) isMissed = true;
    if (odometers[to] === odometer) continue;

    if (isMissed && hasBaseline) {
      if (firstWaiting < from) uncounted.push({ from: firstWaiting, to: from, role: 'inDroppedTank' });
      firstWaiting = from;
      hasBaseline = false;
    }
    if (isFull && hasBaseline) {
      ends.push(to);
      const volume = volumeBefore[to]! - volumeBefore[firstWaiting]!;
      const distance = odometer - odometers[firstWaiting - 1]!;
      roughThirsts.push(typeof volume === 'number' ? volume / distance : Number(volume) / Number(distance));
    } else if (isFull) {
      const role = hasStarted ? 'inDroppedTank' : 'beforeBaseline';
      if (firstWaiting < from) uncounted.push({ from: firstWaiting, to: from, role });
      uncounted.push({ from, to, role: hasStarted ? 'baselineAfterMissed' : 'baseline' });
      hasStarted = hasBaseline = true;
    }
    if (isFull) firstWaiting = to;
    from = to;
    isFull = isMissed = false;
  }

  const role = hasBaseline ? 'inOpenTank' : hasStarted ? 'inDroppedTank' : 'beforeBaseline';
  if (firstWaiting < count) uncounted.push({ from: firstWaiting, to: count, role });
  return { ends, roughThirsts, uncounted, firstWaiting, hasBaseline };
}
