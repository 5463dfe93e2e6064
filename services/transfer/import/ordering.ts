import { subtract, sum, type Exact } from '@/services/domain/decimal';
import { ascending, countLeading } from '@/services/domain/order';
import { byDate, contradicts, type Reading } from '@/services/domain/validation';

import type { ReadEntry } from './readEntries';

/** A file's rows as it has them, turned round if it runs newest first. */
export function oldestRowFirst(entries: readonly ReadEntry[]): ReadEntry[] {
  function trend(key: 'date' | 'odometer'): number {
    const values = entries.flatMap((entry) => (entry.date && entry[key] !== null ? [entry[key]] : []));
    return values.slice(1).reduce<number>((total, value, i) => total + ascending(value, values[i]!), 0);
  }
  return (trend('date') || trend('odometer')) < 0 ? [...entries].reverse() : [...entries];
}

/**
 * Gives each row the odometer reading that its trips lead to, counting back from the last. A row with no trip
 * gets none, unless it is the first. `least` is the lowest last reading that keeps the first from going below zero.
 */
export function countBack(entries: readonly ReadEntry[], last: Exact): { entries: ReadEntry[]; least: Exact } {
  const keyOf = ({ date, trip, volume }: ReadEntry) => `${date} ${trip} ${volume}`;
  // A row without a date keeps its place after the row before it.
  let day = '';
  const dated = entries.filter(({ entry }) => !entry.notFuel).map((row) => ({ row, day: (day = row.date ?? day) }));
  const inOrder = dated.sort((a, b) => ascending(a.day, b.day)).map(({ row }) => row);
  const distinct = [...new Map(inOrder.map((row) => [keyOf(row), row]))];

  const readings = new Map<string, Exact>();
  let odometer = last;
  for (let i = distinct.length - 1; i >= 0; i--) {
    const [key, { trip }] = distinct[i]!;
    if (trip || i === 0) readings.set(key, odometer);
    odometer = subtract(odometer, trip ?? 0);
  }
  return {
    entries: entries.map((row) => ({ ...row, odometer: readings.get(keyOf(row)) ?? null })),
    least: sum(distinct.slice(1).map(([, { trip }]) => trip ?? 0)),
  };
}

/** The most of these readings that rise with the date: their longest rising subsequence. */
export function longestRise<Item extends Reading>(readings: readonly Item[]): Set<Item> {
  interface Link {
    readonly item: Item;
    readonly before: Link | undefined;
  }
  /** For each length, the chain of that length which ends lowest. */
  const chains: Link[] = [];
  for (const item of [...readings].sort(byDate)) {
    const leadsTo = (link: Link) => link.item.odometer <= item.odometer && !contradicts(link.item, item);
    const longest = chains[chains.length - 1];
    const length = !longest || leadsTo(longest) ? chains.length : countLeading(chains, leadsTo);
    chains[length] = { item, before: chains[length - 1] };
  }
  const kept = new Set<Item>();
  for (let link = chains[chains.length - 1]; link; link = link.before) kept.add(link.item);
  return kept;
}
