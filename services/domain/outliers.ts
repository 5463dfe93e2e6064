import { compare, dividedBy, FLOAT_MARGIN, approximate, median, type Ratio } from './ratio';

export interface OutlierRule {
  /** A value is an outlier at or beyond these multiples of the median of its neighbours. */
  readonly low: Ratio;
  readonly high: Ratio;
  readonly fewestOthers: number;
}

export interface Outlier {
  readonly index: number;
  readonly isHigh: boolean;
  readonly usual: Ratio;
  readonly otherCount: number;
}

/** Five on each side, or more from one side at an end. */
const NEIGHBOURS = 10;

/** `rough` holds the values as floats, which clear most of them. `exactAt` gives those that need judging. */
export function findOutliers(
  rough: readonly number[],
  exactAt: (index: number) => Ratio,
  rule: OutlierRule,
): Outlier[] {
  const count = rough.length;
  const otherCount = Math.min(count - 1, NEIGHBOURS);
  if (otherCount < rule.fewestOthers) return [];
  const low = approximate(rule.low) * FLOAT_MARGIN;
  const high = approximate(rule.high) / FLOAT_MARGIN;
  const lastStart = count - 1 - otherCount;
  const outliers: Outlier[] = [];

  for (let index = 0; index < count; index++) {
    const centred = index - NEIGHBOURS / 2;
    const from = centred < 0 ? 0 : centred > lastStart ? lastStart : centred;
    const to = from + otherCount;
    // If more than half of the others are near a value, so is their median. The value itself is counted too.
    const floor = rough[index]! / high;
    const ceiling = rough[index]! / low;
    let wanted = (otherCount >> 1) + 2;
    for (let i = from; i <= to && wanted > 0; i++) {
      const other = rough[i]!;
      if (other > floor && other < ceiling) wanted--;
    }
    if (wanted === 0) continue;

    const others: Ratio[] = [];
    for (let i = from; i <= to; i++) if (i !== index) others.push(exactAt(i));
    const usual = median(others);
    const factor = dividedBy(exactAt(index), usual);
    const isHigh = compare(factor, rule.high) >= 0;
    if (isHigh || compare(factor, rule.low) <= 0) outliers.push({ index, isHigh, usual, otherCount });
  }
  return outliers;
}
