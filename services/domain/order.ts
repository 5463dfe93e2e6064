export function ascending<Value extends bigint | string | number>(a: Value, b: Value): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** How many of a list's leading items pass a test that holds up to some point and fails after it. */
export function countLeading<Item>(items: readonly Item[], passes: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

type Comparison<Item> = (a: Item, b: Item) => number;

function merge<Item>(left: Item[], right: Item[], compare: Comparison<Item>): Item[] {
  // The start of the left stretch is usually in its place already, and so is the end of the right one.
  let i = countLeading(left, (item) => compare(item, right[0]!) <= 0);
  let j = 0;
  const merged = left.slice(0, i);
  while (i < left.length && j < right.length) merged.push(compare(left[i]!, right[j]!) <= 0 ? left[i++]! : right[j++]!);
  return merged.concat(left.slice(i), right.slice(j));
}

/**
 * A stable sort that merges the stretches that are in order already. A log is nearly in order,
 * and the built-in sort on the phone's engine gains nothing from that.
 */
export function sorted<Item>(items: readonly Item[], compare: Comparison<Item>): Item[] {
  const starts = [0];
  for (let i = 1; i < items.length; i++) if (compare(items[i - 1]!, items[i]!) > 0) starts.push(i);
  const mergeStretches = (from: number, to: number): Item[] => {
    if (to - from === 1) return items.slice(starts[from], starts[to]);
    const middle = (from + to) >> 1;
    return merge(mergeStretches(from, middle), mergeStretches(middle, to), compare);
  };
  return mergeStretches(0, starts.length);
}
