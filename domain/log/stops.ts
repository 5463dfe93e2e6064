import type { Day } from '@/domain/numbers/days';
import { exactOfStored, type Exact } from '@/domain/numbers/decimal';
import { ascending } from '@/domain/numbers/order';
import type { FuelUse } from '@/domain/numbers/units';

import { totalFuel, type Fuel } from './fuel';
import { byAge, type FillUp } from './records';

/** All the fill-ups at one odometer reading, or one fill-up that has no reading. */
export interface Stop extends Fuel {
  /** The last payment, whose row and date stand for the stop. */
  readonly newest: FillUp;
  /** Any payments before it, oldest first. */
  readonly earlier: readonly FillUp[];
  readonly date: Day;
  readonly odometer: Exact | null;
  readonly isFull: boolean;
  readonly missedBefore: boolean;
  // The rest is filled in as the stops are divided into tanks.
  /** How many stops come before it. */
  position: number;
  role: Role;
  /** The closed tank that its fuel counts in. */
  tank: Tank | null;
}

export interface StopWithReading extends Stop {
  readonly odometer: Exact;
}

/** What a stop's fuel does. Each stop has exactly one role. */
export type Role =
  | 'closesTank'
  | 'baseline'
  | 'baselineAfterMissed'
  | 'beforeBaseline'
  | 'inDroppedTank'
  | 'inClosedTank'
  | 'inOpenTank';

/** From one full stop to the next. It holds the fuel of every stop after `start`, up to and including `end`. */
export interface Tank extends FuelUse, Fuel {
  readonly start: StopWithReading;
  readonly end: StopWithReading;
}

export function hasReading(stop: Stop): stop is StopWithReading {
  return stop.odometer !== null;
}

/** Oldest first. */
export function fillUpsAt({ earlier, newest }: Stop): FillUp[] {
  return [...earlier, newest];
}

export function fillUpsOf(stops: readonly Stop[]): FillUp[] {
  const fillUps: FillUp[] = [];
  for (let i = 0; i < stops.length; i++) {
    const { earlier, newest } = stops[i]!;
    if (earlier.length > 0) fillUps.push(...earlier);
    fillUps.push(newest);
  }
  return fillUps;
}

export function odometerOf({ odometer }: Pick<FillUp, 'odometer'>): Exact | null {
  return odometer === null ? null : exactOfStored(odometer);
}

/** The earlier date first, and within a day the one that was entered first. */
export function byDateAndEntry(a: FillUp, b: FillUp): number {
  return ascending(a.date, b.date) || byAge(a, b);
}

const NONE: readonly FillUp[] = [];

function stopFor(fillUp: FillUp): Stop {
  const { odometer, totalCost } = fillUp;
  return {
    newest: fillUp,
    earlier: NONE,
    date: fillUp.date,
    odometer: odometer === null ? null : exactOfStored(odometer),
    volume: exactOfStored(fillUp.volume),
    cost: totalCost === null ? 0 : exactOfStored(totalCost),
    unpriced: totalCost === null ? 1 : 0,
    isFull: !fillUp.isPartial,
    missedBefore: fillUp.missedBefore,
    position: 0,
    role: 'beforeBaseline',
    tank: null,
  };
}

/** Payments at one reading are one stop, which is full, or missed, if any of them is. */
function joined(payments: readonly Stop[]): StopWithReading {
  const fillUps = fillUpsOf(payments).sort(byDateAndEntry);
  return {
    ...(stopFor(fillUps.pop()!) as StopWithReading),
    ...totalFuel(payments),
    earlier: fillUps,
    isFull: payments.some(({ isFull }) => isFull),
    missedBefore: payments.some(({ missedBefore }) => missedBefore),
  };
}

/** Merges sorted items into a sorted list. Each goes just after the last in the list that comes before it. */
function insertAll<Item>(list: Item[], items: Item[], isBefore: (other: Item, item: Item) => boolean): Item[] {
  const lastFirst: Item[] = [];
  for (let i = list.length - 1, j = items.length - 1; i >= 0 || j >= 0;) {
    lastFirst.push(j < 0 || (i >= 0 && !isBefore(list[i]!, items[j]!)) ? list[i--]! : items[j--]!);
  }
  return lastFirst.reverse();
}

/** Merges in the fill-ups that were entered out of order, and joins those at one reading into one stop. */
function withLate(rising: StopWithReading[], late: StopWithReading[]): StopWithReading[] {
  late.sort((a, b) => ascending(a.odometer, b.odometer));
  const payments = insertAll(rising, late, (other, stop) => other.odometer <= stop.odometer);
  const stops: StopWithReading[] = [];
  for (let from = 0, to = 1; from < payments.length; from = to++) {
    while (payments[to]?.odometer === payments[from]!.odometer) to++;
    stops.push(to - from > 1 ? joined(payments.slice(from, to)) : payments[from]!);
  }
  return stops;
}

/** A fill-up with no reading lies after every stop of an earlier date, and after those of its own that were entered first. */
export function comesBefore({ date, earlier, newest }: Stop, noReading: FillUp): boolean {
  return date === noReading.date ? byAge(earlier[0] ?? newest, noReading) < 0 : date < noReading.date;
}

/** Fill-ups in any order as stops in the order of driving, and the same again as those with a reading and without. */
export function makeStops(fillUps: readonly FillUp[]) {
  const rising: StopWithReading[] = [];
  const late: StopWithReading[] = [];
  const noReadings: Stop[] = [];
  let highest: Exact = -1;
  for (let i = 0; i < fillUps.length; i++) {
    const stop = stopFor(fillUps[i]!);
    if (stop.odometer === null) noReadings.push(stop);
    else if (stop.odometer <= highest) late.push(stop as StopWithReading);
    else {
      rising.push(stop as StopWithReading);
      highest = stop.odometer;
    }
  }
  const readings = late.length > 0 ? withLate(rising, late) : rising;
  noReadings.sort((a, b) => byDateAndEntry(a.newest, b.newest));
  const stops =
    noReadings.length > 0
      ? insertAll(readings, noReadings, (other, stop) => comesBefore(other, stop.newest))
      : readings;
  return { stops, readings, noReadings };
}
