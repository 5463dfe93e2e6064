import type { Day } from './days';
import {
  add,
  bigMillionths,
  exactOfStored,
  QUICK_LIMIT,
  quickMillionths,
  subtract,
  type Decimal,
  type Exact,
} from './decimal';
import { ascending, countLeading, sorted } from './order';
import { byAge, type FillUp } from './records';

/** Fuel that was bought at one or more fill-ups. */
export interface Fuel {
  readonly volume: Exact;
  /** Of those that have a price. */
  readonly cost: Exact;
  /** How many have none. */
  readonly unpriced: number;
}

export function totalFuel(parts: readonly Fuel[]): Fuel {
  const plus = (a: Fuel, b: Fuel) => ({
    volume: add(a.volume, b.volume),
    cost: add(a.cost, b.cost),
    unpriced: a.unpriced + b.unpriced,
  });
  return parts.reduce(plus, { volume: 0, cost: 0, unpriced: 0 });
}

/**
 * Millionths in a ledger. They are all Numbers or, if any is too large for one, all BigInts. So `+`, `-` and `<`
 * work on them exactly, with no call. Pass one through `add` or `subtract` to compare it with any other amount.
 */
export type Tallied = number;

/**
 * One vehicle's fill-ups by rising odometer, with running totals, so that the fuel of any stretch is one subtraction.
 * It is lists rather than an object for each row, because making those costs the phone's engine more than the sums do.
 */
export interface Ledger {
  /** Payments at one odometer are oldest first. */
  readonly fillUps: readonly FillUp[];
  readonly odometers: readonly Tallied[];
  /** At each index, the total of the fill-ups before it. The last entry is the total of all. */
  readonly volumeBefore: readonly Tallied[];
  readonly costBefore: readonly Tallied[];
  /** The indexes of the fill-ups with no price. */
  readonly unpriced: readonly number[];
  /** The earliest and the latest date, which a restored log need not have at its ends. Empty with no fill-ups. */
  readonly firstDay: Day;
  readonly lastDay: Day;
}

const byPayment = (a: FillUp, b: FillUp) => ascending(a.date, b.date) || byAge(a, b);

/** One pass over the rows. Null if it meets one out of order, unless they are known to be sorted. */
function tally(fillUps: readonly FillUp[], read: (text: Decimal) => Tallied, isSorted: boolean): Ledger | null {
  let volume = read('0' as Decimal);
  let cost = volume;
  let previous = -1;
  let firstDay = fillUps[0]?.date ?? ('' as Day);
  let lastDay = firstDay;
  const count = fillUps.length;
  const odometers = new Array<Tallied>(count);
  const volumeBefore = new Array<Tallied>(count + 1);
  const costBefore = new Array<Tallied>(count + 1);
  volumeBefore[0] = costBefore[0] = cost;
  const unpriced: number[] = [];
  for (let i = 0; i < count; i++) {
    const fillUp = fillUps[i]!;
    const { date, totalCost } = fillUp;
    const odometer = read(fillUp.odometer);
    if (odometer <= previous && !isSorted && (odometer < previous || byPayment(fillUps[i - 1]!, fillUp) > 0))
      return null;
    previous = odometer;
    volume += read(fillUp.volume);
    if (totalCost === null) unpriced.push(i);
    else cost += read(totalCost);
    if (date >= lastDay) lastDay = date;
    else if (date < firstDay) firstDay = date;
    odometers[i] = odometer;
    volumeBefore[i + 1] = volume;
    costBefore[i + 1] = cost;
  }
  return { fillUps, odometers, volumeBefore, costBefore, unpriced, firstDay, lastDay };
}

/** In Numbers if the largest amounts show that all were small enough, and otherwise again in BigInts. */
function tallyExactly(fillUps: readonly FillUp[], isSorted: boolean): Ledger | null {
  const quick = tally(fillUps, quickMillionths, isSorted);
  const lists = quick ? [quick.odometers, quick.volumeBefore, quick.costBefore] : [];
  const isTooLarge = lists.some((list) => list[list.length - 1]! >= QUICK_LIMIT);
  return isTooLarge ? tally(fillUps, bigMillionths as unknown as typeof quickMillionths, isSorted) : quick;
}

function inOdometerOrder(fillUps: readonly FillUp[]): FillUp[] {
  const odometers = fillUps.map(({ odometer }) => exactOfStored(odometer));
  const order = sorted(
    fillUps.map((_, i) => i),
    (a, b) =>
      odometers[a]! < odometers[b]! ? -1 : odometers[a]! > odometers[b]! ? 1 : byPayment(fillUps[a]!, fillUps[b]!),
  );
  return order.map((i) => fillUps[i]!);
}

export function buildLedger(inAnyOrder: readonly FillUp[]): Ledger {
  return tallyExactly(inAnyOrder, false) ?? tallyExactly(inOdometerOrder(inAnyOrder), true)!;
}

export function odometerAtIndex({ odometers }: Ledger, index: number): Exact {
  return add(odometers[index]!, 0);
}

/** Of the fill-ups from one index up to, but not including, another. */
export function fuelBetween({ volumeBefore, costBefore, unpriced }: Ledger, from: number, to: number): Fuel {
  const unpricedBefore = (end: number) => countLeading(unpriced, (index) => index < end);
  return {
    volume: subtract(volumeBefore[to]!, volumeBefore[from]!),
    cost: subtract(costBefore[to]!, costBefore[from]!),
    unpriced: unpriced.length === 0 ? 0 : unpricedBefore(to) - unpricedBefore(from),
  };
}

/** How many fill-ups lie below a reading: also the index of the first one at or above it. */
export function countBelow({ odometers }: Ledger, odometer: Exact): number {
  return countLeading(odometers, (other) => other < odometer);
}

export function countUpTo({ odometers }: Ledger, odometer: Exact): number {
  return countLeading(odometers, (other) => other <= odometer);
}
