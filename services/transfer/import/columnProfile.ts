import type { Day } from '@/services/domain/days';
import { ascending } from '@/services/domain/order';

import { labelIn, parseAmount, parseMoney, wordsOf } from './cells';
import { fittingOrders, type DateCell } from './dates';
import { SUGGESTS, withoutCounting } from './headerWords';
import type { Table } from './logFile';

// Floats serve here, since all that they decide is a proposal that the driver sees and can change.

const SAMPLE_ROWS = 400;
const MOST_COLUMNS = 60;

/** A column's header and its first cells. */
export interface Profile {
  readonly index: number;
  readonly cells: readonly string[];
  readonly filled: readonly string[];
  readonly distinct: number;
  /** NaN where a cell holds no amount above zero. "1,234" is a little over one here, and a thousand in `readings`. */
  readonly amounts: readonly number[];
  readonly readings: readonly number[];
  readonly isNumeric: boolean;
  suggests(meaning: keyof typeof SUGGESTS): boolean;
}

export function sampleOf({ rows }: Table, index: number): string[] {
  return rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[index] ?? '');
}

/** A column's header with the units that its cells carry, since a driver may write them in either place. */
export function headingOf(table: Table, index = -1): string {
  const labels = new Set(sampleOf(table, index).map(labelIn));
  return [table.header[index] ?? '', ...labels].join(' ').trim();
}

export function profilesOf(table: Table): Profile[] {
  return table.header.slice(0, MOST_COLUMNS).map((_, index) => {
    const cells = sampleOf(table, index);
    const words = withoutCounting(wordsOf(headingOf(table, index)));
    const suggests: Profile['suggests'] = (meaning) => SUGGESTS[meaning].test(words);
    const filled = cells.filter((cell) => cell !== '' && !/^(#|null$|n\/?a$|-$)/i.test(cell));
    const digits = cells.map(suggests('money') || suggests('total') ? parseMoney : parseAmount);
    const amounts = digits.map((cell) => (cell && Number(`${cell.integer}.${cell.fraction}`)) || NaN);
    // "E10" and "Pump 4" are labels.
    const numbers = digits.filter((cell, i) => cell && !/^[a-z]+\d+$/i.test(cells[i]!));
    return {
      index,
      cells,
      filled,
      distinct: new Set(filled).size,
      amounts,
      readings: amounts.map((amount, i) => (digits[i]?.mayBeThousands ? amount * 1000 : amount)),
      isNumeric: amounts.some(Boolean) && numbers.length >= 0.6 * filled.length,
      suggests,
    };
  });
}

/** The median of those that are numbers. NaN if none is. */
export function typical(values: readonly number[]): number {
  const known = values.filter(Number.isFinite).sort(ascending);
  return known[known.length >> 1] ?? NaN;
}

/** How much a value typically changes from one row to the next, as a share of it. */
export function jitter(values: readonly number[]): number {
  const known = values.filter(Number.isFinite);
  return typical(known.slice(1).map((value, i) => Math.abs(Math.log(value / known[i]!))));
}

/** The share of the rows that pass, among those where the test can be made. NaN if there are none. */
export function shareOf(results: readonly (boolean | null)[]): number {
  const made = results.filter((result) => result !== null);
  return made.filter(Boolean).length / made.length;
}

/** Pairs of rows that follow one another in time, on different days and for one vehicle. One list for each date order. */
export function successionsOf(dates: readonly (DateCell | null)[], vehicles: readonly string[], today: Day) {
  return fittingOrders(dates, today).map((order) => {
    const rows = dates
      .map((cell, row) => ({ row, day: cell?.[order] ?? '', vehicle: vehicles[row] ?? '' }))
      .filter(({ day }) => day)
      .sort((a, b) => ascending(a.vehicle, b.vehicle) || ascending(a.day, b.day));
    return rows.slice(1).flatMap((to, i) => {
      const from = rows[i]!;
      return from.vehicle === to.vehicle && from.day !== to.day ? [{ from: from.row, to: to.row }] : [];
    });
  });
}

export type Successions = ReturnType<typeof successionsOf>;

/** How often a column rises from one fill-up to the next, and by how much, in the date order that suits it best. */
export function riseOf(
  { readings }: Profile,
  successions: Successions,
): { share: number; step: number; steps: number } {
  const rises = successions.map((pairs) => {
    const steps = pairs.map(({ from, to }) => readings[to]! - readings[from]!).filter(Number.isFinite);
    return { share: shareOf(steps.map((step) => step > 0)), step: typical(steps), steps: steps.length };
  });
  return rises.sort((a, b) => b.share - a.share)[0]!;
}

/** The item with the highest score above zero. Of equals, the first. */
export function bestOf<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  const scored = items.map((item) => ({ item, points: score(item) })).filter(({ points }) => points > 0);
  return scored.sort((a, b) => b.points - a.points)[0]?.item;
}
