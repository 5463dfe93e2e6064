import { groupBy } from './order';

// What looks odd is judged in floats, since it decides no digit.

/** A value this close to a limit is at it, whichever way the floats were rounded. */
const SLACK = 1 + 1e-12;

export function exceeds(value: number, limit: number): boolean {
  return value > limit * SLACK;
}

export interface OutlierRule {
  /** A value is an outlier at or beyond these multiples of the usual one. */
  readonly low: number;
  readonly high: number;
  readonly fewestOthers: number;
}

/** Which way a value lies out, if it does. */
export function sideOf(value: number, usual: number, { low, high }: OutlierRule): 'high' | 'low' | null {
  return !exceeds(usual * high, value) ? 'high' : !exceeds(value, usual * low) ? 'low' : null;
}

export interface Outlier<Item> {
  readonly item: Item;
  readonly side: 'high' | 'low';
  /** The two middle ones of its neighbours, whose mean is the median. Of an odd number, the middle one twice. */
  readonly middle: readonly [Item, Item];
  readonly otherCount: number;
}

/** Five on each side, or more from one side at an end. */
const NEIGHBOURS = 10;

/** The items whose values lie out from both middle ones of their neighbours'. Among few, one of those two can be the slip. */
export function findOutliers<Item>(
  items: readonly Item[],
  values: readonly number[],
  rule: OutlierRule,
): Outlier<Item>[] {
  const otherCount = Math.min(items.length - 1, NEIGHBOURS);
  if (otherCount < rule.fewestOthers) return [];
  const lastStart = items.length - 1 - otherCount;
  const byValue = (a: number, b: number) => values[a]! - values[b]!;
  const outliers: Outlier<Item>[] = [];

  // Values that are all this close together have no outlier among them, which saves finding most medians.
  const narrow = Math.min(rule.high, 1 / rule.low) / SLACK ** 2;
  let [least, most, closeSince] = [Infinity, 0, 0];
  for (let index = 0, end = 0; index < items.length; index++) {
    const centred = index - NEIGHBOURS / 2;
    const from = centred < 0 ? 0 : centred > lastStart ? lastStart : centred;
    for (; end <= from + otherCount; end++) {
      const value = values[end]!;
      if (value < least) least = value;
      if (value > most) most = value;
      if (most >= least * narrow) [least, most, closeSince] = [value, value, end];
    }
    if (closeSince <= from) continue;

    const others: number[] = [];
    for (let i = from; i < end; i++) if (i !== index) others.push(i);
    others.sort(byValue);
    const [low, high] = [others[(otherCount - 1) >> 1]!, others[otherCount >> 1]!];
    const side = sideOf(values[index]!, values[low]!, rule);
    if (side && side === sideOf(values[index]!, values[high]!, rule))
      outliers.push({ item: items[index]!, side, middle: [items[low]!, items[high]!], otherCount });
  }
  return outliers;
}

const FEWEST_IN_A_GROUP = 3;

/** As `findOutliers`, but an item is judged within its group, once that holds three. Null is no group. */
export function findOutliersInGroups<Item>(
  items: readonly Item[],
  values: readonly number[],
  rule: OutlierRule,
  groupOf: ((item: Item) => string | null) | null,
): Outlier<Item>[] {
  const amongAll = findOutliers(items, values, rule);
  if (!groupOf) return amongAll;
  const keys = items.map(groupOf);
  if (keys.every((key) => key === keys[0])) return amongAll;
  const groups = [...groupBy([...keys.keys()], (i) => keys[i])].filter(
    ([key, group]) => key !== null && group.length >= FEWEST_IN_A_GROUP,
  );
  const grouped = new Set(groups.map(([key]) => key));
  return [
    ...amongAll.filter(({ item }) => !grouped.has(groupOf(item))),
    ...groups.flatMap(([, group]) =>
      findOutliers(
        group.map((i) => items[i]!),
        group.map((i) => values[i]!),
        rule,
      ),
    ),
  ];
}
