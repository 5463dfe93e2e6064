import { ascending } from '@/domain/numbers/order';
import {
  isBlank,
  isFlag,
  labelIn,
  parseAmount,
  parseMoney,
  threeDecimalsMark,
  wordsOf,
} from '@/services/transfer/import/cells/cells';
import { parseDate } from '@/services/transfer/import/cells/dates';
import { SUGGESTS, withoutCounting } from '@/services/transfer/import/cells/headerWords';
import type { Row, Table } from '@/services/transfer/import/tables/table';
import { memoize } from '@/utils/memoize';

const RUN = 100;
const MOST_COLUMNS = 60;

/** A column's header and some of its cells. */
export interface Profile {
  readonly index: number;
  readonly cells: readonly string[];
  readonly filled: readonly string[];
  readonly distinct: number;
  /** NaN where a cell holds no amount above zero. "1,234" is a little over one here, and a thousand in `asThousands`. */
  readonly amounts: readonly number[];
  readonly asThousands: readonly number[];
  readonly isNumeric: boolean;
  /** Whether its header has a word for any of these. */
  suggests(...meanings: (keyof typeof SUGGESTS)[]): boolean;
}

/** Runs of rows from the start, the middle and the end, and from wherever a column that they leave blank begins. */
const sampledRows = memoize(({ header, rows }: Table): readonly Row[] => {
  if (rows.length <= 3 * RUN) return rows;
  const chosen = new Set<number>();
  const take = (start: number) => rows.slice(start, start + RUN).forEach((_, i) => chosen.add(start + i));
  [0, (rows.length - RUN) >> 1, rows.length - RUN].forEach(take);
  for (let index = 0; index < Math.min(header.length, MOST_COLUMNS); index++) {
    const start = [...chosen].some((row) => rows[row]!.cells[index]) ? -1 : rows.findIndex(({ cells }) => cells[index]);
    if (start >= 0) take(start);
  }
  return [...chosen].sort(ascending).map((row) => rows[row]!);
});

export function sampleOf(table: Table, index: number): string[] {
  return sampledRows(table).map(({ cells }) => cells[index] ?? '');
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
    asThousands: amounts.map((amount, i) => (digits[i]?.mayBeThousands ? amount * 1000 : amount)),
    isNumeric: amounts.some(Boolean) && digits.filter(Boolean).length >= 0.5 * filled.length,
    suggests,
  };
}

/** Of the columns that hold anything. */
export const profilesOf = memoize((table: Table): readonly Profile[] => {
  const all = table.header.slice(0, MOST_COLUMNS).map((_, index) => profileOf(table, index));
  const profiles = all.filter(({ filled }) => filled.length > 0);
  // A file has one decimal mark. Volumes such as 10.400 show what it is in 310.000.
  const volumes = profiles.find(
    (column) => column.isNumeric && column.suggests('onlyVolume') && !column.suggests('money'),
  );
  const mark = volumes && threeDecimalsMark(volumes.filled.map(parseAmount));
  const usesMark = ({ filled }: Profile) => !!mark && filled.some((cell) => parseAmount(cell)?.separator === mark);
  return profiles.map((column) => (usesMark(column) ? { ...column, asThousands: column.amounts } : column));
});

export const isMostly = ({ filled }: Profile, test: (cell: string) => unknown) =>
  filled.filter(test).length >= 0.6 * filled.length;

export function holdsWords(column: Profile): boolean {
  return !column.isNumeric && isMostly(column, (cell) => /\p{L}/u.test(cell) && !isFlag(cell) && !parseDate(cell));
}
