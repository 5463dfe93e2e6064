import { ONE, PLACES, type Exact } from './decimal';

/** An unrounded result. `under` is always positive. */
export interface Ratio {
  readonly over: bigint;
  readonly under: bigint;
}

export function ratio(over: bigint, under: bigint): Ratio {
  return { over, under };
}

export function ratioOf(amount: Exact): Ratio {
  return ratio(amount, ONE);
}

export function times(a: Ratio, b: Ratio): Ratio {
  return ratio(a.over * b.over, a.under * b.under);
}

export function dividedBy(a: Ratio, b: Ratio): Ratio {
  return ratio(a.over * b.under, a.under * b.over);
}

export function ascending<T extends bigint | string | number>(a: T, b: T): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function compare(a: Ratio, b: Ratio): number {
  return ascending(a.over * b.under, b.over * a.under);
}

/** Rounds a non-negative result half up. This is the only rounding in the app. */
export function round({ over, under }: Ratio, places: number): Exact {
  const step = 10n ** BigInt(PLACES - places);
  return ((2n * over * ONE + under * step) / (2n * under * step)) * step;
}

/** The middle of a non-empty list, or the mean of its two middle values. */
export function median(values: readonly Ratio[]): Ratio {
  const sorted = [...values].sort(compare);
  const low = sorted[(sorted.length - 1) >> 1]!;
  const high = sorted[sorted.length >> 1]!;
  return ratio(low.over * high.under + high.over * low.under, 2n * low.under * high.under);
}

/** For placing things on a chart. It must never decide a digit. */
export function approximate({ over, under }: Ratio): number {
  return Number(over) / Number(under);
}
