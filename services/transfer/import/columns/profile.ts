import { ascending } from '@/services/domain/order';

import { isBlank, labelIn, parseAmount, parseMoney, wordsOf } from '../cells';
import { SUGGESTS, withoutCounting } from '../headerWords';
import type { Table } from '../logFile';

// Floats serve here, since all that they decide is a proposal that the driver sees and can change.

const SAMPLE_ROWS = 300;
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
  /** Whether its header has a word for any of these. */
  suggests(...meanings: (keyof typeof SUGGESTS)[]): boolean;
}

export function sampleOf({ rows }: Table, index: number): string[] {
  return rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[index] ?? '');
}

/** A column's header with the units that its cells carry, since a driver may write them in either place. */
export function headingOf(table: Table, index = -1): string {
  const labels = new Set(sampleOf(table, index).map(labelIn));
  return [table.header[index] ?? '', ...labels].join(' ').trim();
}

function profileOf(table: Table, index: number): Profile {
  const cells = sampleOf(table, index);
  const words = withoutCounting(wordsOf(headingOf(table, index)));
  const suggests: Profile['suggests'] = (...meanings) => meanings.some((meaning) => SUGGESTS[meaning].test(words));
  const filled = cells.filter((cell) => !isBlank(cell));
  const digits = cells.map(suggests('money', 'total', 'amount') ? parseMoney : parseAmount);
  const amounts = digits.map((cell) => (cell && Number(`${cell.integer}.${cell.fraction}`)) || NaN);
  return {
    index,
    cells,
    filled,
    distinct: new Set(filled).size,
    amounts,
    readings: amounts.map((amount, i) => (digits[i]?.mayBeThousands ? amount * 1000 : amount)),
    isNumeric: amounts.some(Boolean) && digits.filter(Boolean).length >= 0.5 * filled.length,
    suggests,
  };
}

/** Of the columns that hold anything. */
export function profilesOf(table: Table): Profile[] {
  const all = table.header.slice(0, MOST_COLUMNS).map((_, index) => profileOf(table, index));
  return all.filter(({ filled }) => filled.length > 0);
}

export const known = (values: readonly number[]) => values.filter(Number.isFinite);

/** The median of those that are numbers. NaN if none is. */
export function typical(values: readonly number[]): number {
  const sorted = known(values).sort(ascending);
  return sorted[sorted.length >> 1] ?? NaN;
}

export function quotients(a: readonly number[], b: readonly number[]): number[] {
  return a.map((value, i) => value / b[i]!);
}

/** How much a value typically changes from one row to the next, as a share of it. */
export function jitter(values: readonly number[]): number {
  const some = known(values);
  return typical(some.slice(1).map((value, i) => Math.abs(Math.log(value / some[i]!))));
}

/** Whether two lists agree, to within 3%, in most of the rows that have both. */
export function agree(a: readonly number[], b: readonly number[]): boolean {
  const factors = known(quotients(a, b));
  return factors.length > 0 && factors.filter((factor) => Math.abs(factor - 1) < 0.03).length >= 0.7 * factors.length;
}
