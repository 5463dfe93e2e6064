import type { Day } from '@/services/domain/days';
import { PLACES, type Exact } from '@/services/domain/decimal';
import { fromHundredths } from '@/services/domain/price';
import { asDecimal, asThousands, type Digits } from '@/utils/digits';

import { isInHundredths, parseAmount, parseMoney } from './cells';
import { fittingOrders, parseKnownDate, type DateCell, type DateOrder } from './dates';
import type { RowFinding } from './findings';
import type { Entry, LogFile } from './logFile';
import { eachWithProgress, partOf, type Progress } from './progress';
import { totalsFinder } from './totalsRows';

export type DecimalMark = '.' | ',';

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
  readonly original?: string;
}

const NO_MENDS: readonly Mend[] = [];

/** An entry with its date and amounts read. Each is null where its cell holds none. */
export interface ReadEntry extends Record<AmountName, Exact | null> {
  readonly line: number;
  readonly isCutOff: boolean;
  readonly entry: Entry;
  readonly date: Day | null;
  /** Where it is not taken as the file has it. */
  readonly mends: readonly Mend[];
}

/** What the values leave open, with a cell to show the driver and its readings. */
export interface OpenReadings {
  readonly date: { readonly cell: string; readonly days: readonly { order: DateOrder; day: Day }[] } | null;
  readonly decimalMark: {
    readonly cell: string;
    readonly amounts: readonly { mark: DecimalMark; amount: Exact }[];
  } | null;
}

async function parseEntries({ rows, entriesOf }: LogFile, progress: Progress): Promise<Parsed[]> {
  const parsed: Parsed[] = [];
  const isTotals = totalsFinder();
  await eachWithProgress(rows, progress, ({ line, cells, isCutOff = false }) => {
    for (const entry of entriesOf(cells)) {
      const row = {
        line,
        isCutOff,
        entry,
        date: parseKnownDate(entry.date),
        odometer: parseAmount(entry.odometer ?? ''),
        trip: parseAmount(entry.trip ?? ''),
        volume: parseAmount(entry.volume),
        total: parseMoney(entry.total ?? ''),
        unitPrice: parseAmount(entry.unitPrice ?? ''),
      };
      // A repeated header, a remark or a row of empty formulas was never a fill-up.
      const isEmpty = !row.date && AMOUNTS.every((name) => !row[name] || !/[1-9]/.test(entry[name]!));
      if (!isEmpty && !isTotals(row, cells)) parsed.push(row);
    }
  });
  return parsed;
}

/** The decimal mark that most of these amounts show. No volume reaches a thousand, so its mark always is one. */
function markShownBy(rows: readonly Parsed[], names: readonly AmountName[]): DecimalMark | undefined {
  const votes = { '.': 0, ',': 0 };
  for (const name of names) {
    for (const row of rows) {
      const digits = row[name];
      if (digits?.mark && (name === 'volume' || !digits.mayBeThousands)) votes[digits.mark]++;
    }
  }
  return votes['.'] === votes[','] ? undefined : votes['.'] > votes[','] ? '.' : ',';
}

function openDate(rows: readonly Parsed[], orders: readonly DateOrder[]): OpenReadings['date'] {
  const readingsOf = ({ date }: Parsed) => new Set(orders.map((order) => date?.[order]));
  const telling = (row: Parsed) => readingsOf(row).size === orders.length && !readingsOf(row).has(undefined);
  const example = orders.length > 1 && (rows.find(telling) ?? rows.find((row) => readingsOf(row).size > 1));
  if (!example) return null;
  const days = orders.flatMap((order) => (example.date?.[order] ? [{ order, day: example.date[order] }] : []));
  return { cell: example.entry.date, days };
}

/**
 * Money such as "80.000" in a column that shows no decimal mark of its own. A price per unit often has three decimals, so it
 * follows the rest of the file, unless every one ends in 0.
 */
function openMark(rows: readonly Parsed[], fileMark: DecimalMark | undefined): OpenReadings['decimalMark'] {
  for (const name of ['total', 'unitPrice'] as const) {
    const endsOtherwise = (row: Parsed) => !!row[name] && !row[name].fraction.endsWith('0');
    if (
      markShownBy(rows, [name]) ||
      (name === 'unitPrice' && fileMark && rows.some((row) => row.total || endsOtherwise(row)))
    )
      continue;
    const row = rows.find((candidate) => candidate[name]?.mayBeThousands);
    const digits = row?.[name];
    if (!digits || (fileMark && fileMark !== digits.mark)) continue;
    const amounts = [
      { mark: digits.mark!, amount: asDecimal(digits, PLACES) },
      { mark: digits.mark === '.' ? ',' : '.', amount: asThousands(digits) },
    ] as const;
    return { cell: row.entry[name]!, amounts };
  }
  return null;
}

interface Options {
  dateOrder: DateOrder | undefined;
  decimalMark: DecimalMark | undefined;
  /** The decimals to which a total is rounded. */
  totalPlaces: number;
  today: Day;
}

/**
 * Reads a sheet's dates and amounts, settling their order and decimal mark over whole columns.
 * `entries` is null until the driver has answered what the values leave open.
 */
export async function readEntries(
  logFile: LogFile,
  options: Options,
  progress: Progress,
): Promise<{ open: OpenReadings; entries: ReadEntry[] | null; order?: DateOrder }> {
  const rows = await parseEntries(logFile, partOf(progress, 0, 0.7));
  const fitting = fittingOrders(
    rows.map(({ date }) => date),
    options.today,
  );
  const orders = logFile.dateOrder && fitting.includes(logFile.dateOrder) ? [logFile.dateOrder] : fitting;
  const fileMark = markShownBy(rows, AMOUNTS);
  const open = { date: openDate(rows, orders), decimalMark: openMark(rows, fileMark) };
  const order = open.date ? orders.find((one) => one === options.dateOrder) : orders[0];
  if (!order || (open.decimalMark && !options.decimalMark)) return { open, entries: null };

  const answered = open.decimalMark ? options.decimalMark : undefined;
  const marks: Record<AmountName, DecimalMark | 'either' | undefined> = {
    odometer: markShownBy(rows, ['odometer']),
    trip: markShownBy(rows, ['trip']) ?? fileMark,
    volume: 'either',
    total: markShownBy(rows, ['total']) ?? answered ?? fileMark,
    unitPrice: markShownBy(rows, ['unitPrice']) ?? answered ?? fileMark,
  };
  function amount(row: Parsed, name: AmountName, places = PLACES): Exact | null {
    const digits = row[name];
    if (!digits) return null;
    const isDecimal = !digits.mayBeThousands || marks[name] === 'either' || marks[name] === digits.mark;
    return isDecimal ? asDecimal(digits, places) : asThousands(digits);
  }

  const entries: ReadEntry[] = [];
  await eachWithProgress(rows, partOf(progress, 0.7, 1), (row) => {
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
      total: amount(row, 'total', entry.exported ? PLACES : options.totalPlaces),
      unitPrice:
        price && (logFile.pricesInHundredths || isInHundredths(entry.unitPrice!)) ? fromHundredths(price) : price,
    });
  });
  return { open, entries, order };
}
