import type { Day } from './days';
import { exact, type Exact } from './decimal';
import { ascending } from './ratio';
import type { FillUp } from './records';
import type { Run } from './units';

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
  fillUps: FillUp[];
  odometer: Exact;
  volume: Exact;
  cost: Exact;
  isFull: boolean;
  missedBefore: boolean;
  role: Role;
  /** The closed tank that this stop's fuel counts in. */
  tank: Tank | null;
}

/** From one full stop to the next. It holds the fuel of every stop after `start`, up to and including `end`. */
export interface Tank extends Run {
  readonly start: Stop;
  readonly end: Stop;
  readonly cost: Exact;
}

export function newestOf(stop: Stop): FillUp {
  return stop.fillUps[stop.fillUps.length - 1]!;
}

export function fillUpsOf(stops: readonly Stop[]): FillUp[] {
  return stops.flatMap((stop) => stop.fillUps);
}

export function dateOf(tank: Tank): Day {
  return newestOf(tank.end).date;
}

function stopOf(fillUp: FillUp): Stop {
  return {
    fillUps: [fillUp],
    odometer: exact(fillUp.odometer),
    volume: exact(fillUp.volume),
    cost: exact(fillUp.totalCost),
    isFull: !fillUp.isPartial,
    missedBefore: fillUp.missedBefore,
    role: 'beforeBaseline',
    tank: null,
  };
}

function inOrder(a: Stop, b: Stop): number {
  if (a.odometer !== b.odometer) return a.odometer < b.odometer ? -1 : 1;
  const [x, y] = [newestOf(a), newestOf(b)];
  return ascending(x.date, y.date) || Date.parse(x.createdAt) - Date.parse(y.createdAt) || ascending(x.id, y.id);
}

/** Groups fill-ups, given in any order, into stops by rising odometer. Their roles are not yet assigned. */
export function groupStops(fillUps: readonly FillUp[]): Stop[] {
  const stops: Stop[] = [];
  let last: Stop | undefined;
  for (const stop of fillUps.map(stopOf).sort(inOrder)) {
    if (last?.odometer === stop.odometer) {
      last.fillUps.push(newestOf(stop));
      last.volume += stop.volume;
      last.cost += stop.cost;
      last.isFull ||= stop.isFull;
      last.missedBefore ||= stop.missedBefore;
    } else {
      stops.push(stop);
      last = stop;
    }
  }
  return stops;
}

/** How many of these stops lie below a reading: also the index of the first one at or above it. */
export function countBelow(stops: readonly Stop[], odometer: Exact): number {
  let low = 0;
  let high = stops.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (stops[middle]!.odometer < odometer) low = middle + 1;
    else high = middle;
  }
  return low;
}
