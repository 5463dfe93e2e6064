import { fromHundredths } from '@/domain/log/price';
import type { Day } from '@/domain/numbers/days';
import { PLACES, type Exact } from '@/domain/numbers/decimal';
import type { DecimalSeparator } from '@/services/transfer/import/answers';
import {
  hasMinus,
  isBlank,
  isInHundredths,
  parseAmount,
  parseMoney,
  threeDecimalsMark,
} from '@/services/transfer/import/cells/cells';
import { dateReaderFor, fittingOrders, type DateCell, type DateOrder } from '@/services/transfer/import/cells/dates';
import type { RowFinding } from '@/services/transfer/import/findings';
import type { Entry, LogFile } from '@/services/transfer/import/logFile';
import { eachWithProgress, sliceOf, type Progress } from '@/services/transfer/import/progress';
import type { Original } from '@/services/transfer/import/words';
import { asDecimal, asThousands, type Digits } from '@/utils/digits';

import { totalsFinder } from './totalsRows';

const AMOUNTS = ['odometer', 'trip', 'volume', 'total', 'unitPrice'] as const;
type AmountName = (typeof AMOUNTS)[number];

interface Parsed extends Record<AmountName, Digits | null> {
  readonly line: number;
  readonly isCutOff: boolean;
  readonly entry: Entry;
  readonly date: DateCell | null;
}

export interface Mend {
  readonly findings: readonly RowFinding[];
  /** The file's own value, for the fill-up's note. */
  readonly original?: Original;
  /** The file has a reading, and it is not the one that arrives. */
  readonly changesReading?: boolean;
}

const NO_MENDS: readonly Mend[] = [];

/** An entry with its date and amounts read. Each is null where its cell holds none. */
export interface ValueRow extends Record<AmountName, Exact | null> {
  readonly line: number;
  readonly isCutOff: boolean;
  readonly entry: Entry;
  readonly date: Day | null;
  /** Where it is not taken as the file has it. */
  readonly mends: readonly Mend[];
}

/** What the values leave unclear, with a cell to show the driver and what it could mean. */
export interface Ambiguities {
  readonly date: { readonly cell: string; readonly days: readonly { order: DateOrder; day: Day }[] } | null;
  readonly decimalSeparator: {
    readonly cell: string;
    readonly amounts: readonly { separator: DecimalSeparator; amount: Exact }[];
  } | null;
}

function parseEntry(entry: Entry, date: DateCell | null, line: number, isCutOff = false): Parsed {
  return {
    line,
    isCutOff,
    entry,
    date,
    odometer: parseAmount(entry.odometer ?? ''),
    trip: parseAmount(entry.trip ?? ''),
    volume: parseAmount(entry.volume),
    total: parseMoney(entry.total ?? ''),
    unitPrice: parseAmount(entry.unitPrice ?? ''),
  };
}

async function parseEntries({ table, entriesOf, services = [] }: LogFile, progress: Progress): Promise<Parsed[]> {
  const parsed: Parsed[] = [];
  const isTotals = totalsFinder();
  const readDate = dateReaderFor(table);
  await eachWithProgress(table.rows, progress, ({ line, cells, isCutOff }) => {
    for (const entry of entriesOf(cells)) {
      const row = parseEntry(entry, readDate(entry.date), line, isCutOff);
      // A repeated header, a remark or a row of empty formulas was never a fill-up.
      const isEmpty = !row.date && AMOUNTS.every((name) => !row[name] || !/[1-9]/.test(entry[name]!));
      if (!isEmpty && (entry.exported || !isTotals(row, cells))) parsed.push(row);
    }
  });
  return parsed.concat(services.map(({ entry, line }) => parseEntry(entry, readDate(entry.date), line)));
}

/** The decimal separator that most of these amounts show. No volume reaches a thousand, so its separator always is one. */
function separatorShownBy(rows: readonly Parsed[], names: readonly AmountName[]): DecimalSeparator | undefined {
  const votes = { '.': 0, ',': 0 };
  for (const name of names) {
    for (const row of rows) {
      const digits = row[name];
      if (digits?.separator && (name === 'volume' || !digits.mayBeThousands)) votes[digits.separator]++;
    }
  }
  return votes['.'] === votes[','] ? undefined : votes['.'] > votes[','] ? '.' : ',';
}

function openDate(rows: readonly Parsed[], orders: readonly DateOrder[]): Ambiguities['date'] {
  const daysOf = ({ date }: Parsed) => new Set(orders.map((order) => date?.[order]));
  const telling = (row: Parsed) => daysOf(row).size === orders.length && !daysOf(row).has(undefined);
  const example = orders.length > 1 && (rows.find(telling) ?? rows.find((row) => daysOf(row).size > 1));
  if (!example) return null;
  const days = orders.flatMap((order) => (example.date?.[order] ? [{ order, day: example.date[order] }] : []));
  return { cell: example.entry.date, days };
}

/** Money such as "80.000" in a column that shows no decimal separator of its own. It follows the rest of the file, unless all are round. */
function unclearSeparator(
  rows: readonly Parsed[],
  fileSeparator: DecimalSeparator | undefined,
): Ambiguities['decimalSeparator'] {
  for (const name of ['total', 'unitPrice'] as const) {
    const isUneven = (row: Parsed) => !!row[name] && !row[name].fraction.endsWith(name === 'total' ? '00' : '0');
    const followsFile = fileSeparator && rows.some((row) => isUneven(row) || (name === 'unitPrice' && row.total));
    if (followsFile || separatorShownBy(rows, [name])) continue;
    const row = rows.find((candidate) => candidate[name]?.mayBeThousands);
    const digits = row?.[name];
    if (!digits || (fileSeparator && fileSeparator !== digits.separator)) continue;
    const amounts = [
      { separator: digits.separator!, amount: asDecimal(digits, PLACES) },
      { separator: digits.separator === '.' ? ',' : '.', amount: asThousands(digits) },
    ] as const;
    return { cell: row.entry[name]!, amounts };
  }
  return null;
}

interface Options {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** The decimals to which a total is rounded. */
  totalPlaces: number;
  today: Day;
}

/**
 * Reads a sheet's dates and amounts, settling their order and decimal separator over whole columns.
 * `entries` is null until the driver has answered what the values leave unclear.
 */
export async function readValues(
  logFile: LogFile,
  options: Options,
  progress: Progress,
): Promise<{ unclear: Ambiguities; entries: ValueRow[] | null }> {
  const rows = await parseEntries(logFile, sliceOf(progress, 0, 0.7));
  const fitting = fittingOrders(
    rows.map(({ date }) => date),
    options.today,
  );
  const orders = logFile.dateOrder && fitting.includes(logFile.dateOrder) ? [logFile.dateOrder] : fitting;
  const fileSeparator = separatorShownBy(rows, AMOUNTS);
  const unclear = { date: openDate(rows, orders), decimalSeparator: unclearSeparator(rows, fileSeparator) };
  const order = unclear.date ? orders.find((one) => one === options.dateOrder) : orders[0];
  if (!order || (unclear.decimalSeparator && !options.decimalSeparator)) return { unclear, entries: null };

  const answered = unclear.decimalSeparator ? options.decimalSeparator : undefined;
  const separators: Record<AmountName, DecimalSeparator | 'either' | undefined> = {
    odometer: separatorShownBy(rows, ['odometer']) ?? threeDecimalsMark(rows.map(({ volume }) => volume)) ?? undefined,
    trip: separatorShownBy(rows, ['trip']) ?? fileSeparator,
    volume: 'either',
    total: separatorShownBy(rows, ['total']) ?? answered ?? fileSeparator,
    unitPrice: separatorShownBy(rows, ['unitPrice']) ?? answered ?? fileSeparator,
  };
  function amount(row: Parsed, name: AmountName, places = PLACES): Exact | null {
    const digits = row[name];
    if (!digits) return null;
    const isDecimal = !digits.mayBeThousands || separators[name] === 'either' || separators[name] === digits.separator;
    return isDecimal ? asDecimal(digits, places) : asThousands(digits);
  }

  // A minus is a ledger's way of writing what was spent, or else a refund, which is no cost.
  const totals = rows.filter(({ total }) => total);
  const negative = totals.filter(({ entry }) => hasMinus(entry.total!));
  const refunds = new Set(negative.length >= totals.length / 2 ? [] : negative);

  const entries: ValueRow[] = [];
  await eachWithProgress(rows, sliceOf(progress, 0.7, 1), (row) => {
    const { line, isCutOff, entry } = row;
    const price = amount(row, 'unitPrice');
    entries.push({
      line,
      isCutOff,
      entry,
      mends: NO_MENDS,
      // A sheet can mix two orders, as when a program has turned some dates round.
      date: row.date && (row.date[order] ?? row.date.dayFirst ?? row.date.monthFirst ?? null),
      odometer: amount(row, 'odometer'),
      trip: amount(row, 'trip'),
      volume: amount(row, 'volume'),
      total: refunds.has(row) ? null : amount(row, 'total', entry.exported ? PLACES : options.totalPlaces),
      unitPrice:
        price && (logFile.pricesInHundredths || isInHundredths(entry.unitPrice!)) ? fromHundredths(price) : price,
    });
  });
  return { unclear, entries };
}

/** Whether a row that cannot be stored was a purchase of fuel all the same. */
export function wasPurchase({ entry, volume, total, unitPrice }: ValueRow): boolean {
  return (
    !entry.isFooter && (!!volume || !!total || !!unitPrice || !(isBlank(entry.volume) || /^[0.,]+$/.test(entry.volume)))
  );
}
