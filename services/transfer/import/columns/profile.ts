import { isBlank, labelIn, parseAmount, parseMoney, wordsOf } from '@/services/transfer/import/cells/cells';
import { SUGGESTS, withoutCounting } from '@/services/transfer/import/cells/headerWords';
import type { Table } from '@/services/transfer/import/tables/table';

const SAMPLE_ROWS = 300;
const MOST_COLUMNS = 60;

/** A column's header and its first cells. */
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
    asThousands: amounts.map((amount, i) => (digits[i]?.mayBeThousands ? amount * 1000 : amount)),
    isNumeric: amounts.some(Boolean) && digits.filter(Boolean).length >= 0.5 * filled.length,
    suggests,
  };
}

/** Of the columns that hold anything. */
export function profilesOf(table: Table): Profile[] {
  const all = table.header.slice(0, MOST_COLUMNS).map((_, index) => profileOf(table, index));
  return all.filter(({ filled }) => filled.length > 0);
}
