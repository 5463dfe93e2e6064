import { purchaseByMoney } from '@/domain/log/price';
import { amountProblem, dayProblem } from '@/domain/log/validation';
import type { Day } from '@/domain/numbers/days';
import { add, exact, ONE, subtract, sum, type Exact } from '@/domain/numbers/decimal';
import { ascending } from '@/domain/numbers/order';
import { isBlank, isSet } from '@/services/transfer/import/cells/cells';
import { typical } from '@/services/transfer/import/cells/statistics';
import { badDate, unusable, type RowFinding } from '@/services/transfer/import/findings';
import type { Original } from '@/services/transfer/import/words';

import type { Mend, ValueRow } from './readValues';

// What one vehicle's rows lack, made good from the rows around them.

export function mended(row: ValueRow, change: Partial<ValueRow>, mend: Mend): ValueRow {
  return { ...row, ...change, mends: [...row.mends, mend] };
}

const originalOf = (of: Original['of'], cell = '') => (isBlank(cell) ? undefined : { of, cell });

/** A file's rows as it has them, turned round if it runs newest first. */
function oldestRowFirst(entries: readonly ValueRow[]): ValueRow[] {
  function trend(key: 'date' | 'odometer'): number {
    const values = entries.flatMap((entry) => (entry.date && entry[key] !== null ? [entry[key]] : []));
    return values.slice(1).reduce<number>((total, value, i) => total + ascending(value, values[i]!), 0);
  }
  return (trend('date') || trend('odometer')) < 0 ? [...entries].reverse() : [...entries];
}

/** Our own export repeats a row only where the driver paid the same twice. */
function withoutRepeats(rows: readonly ValueRow[]): ValueRow[] {
  const seen = new Set<string>();
  return rows.filter(({ date, odometer, trip, volume, total, unitPrice, entry }) => {
    const key = [date, odometer ?? trip, volume, total ?? unitPrice, entry.isPartial, entry.fuel, entry.note].join();
    return !volume || !date || entry.exported || (!seen.has(key) && seen.add(key));
  });
}

/**
 * Whether only this row’s date is out of order: its neighbours agree with each other, and its reading fits between
 * theirs.
 */
function isAloneOutOfOrder(row: ValueRow, before: ValueRow, after: ValueRow | undefined): boolean {
  const isEarly = row.date! < before.date!;
  if (after ? after.date! < before.date! || !(isEarly || row.date! > after.date!) : !isEarly || !row.odometer)
    return false;
  return !row.odometer || (row.odometer >= (before.odometer ?? 0) && row.odometer <= (after?.odometer || row.odometer));
}

/** A date that is missing, impossible or alone out of order becomes that of the row before. */
function withDates(rows: readonly ValueRow[], today: Day): ValueRow[] {
  const dated = rows.filter(({ date }) => date && !dayProblem(date, today));
  const descents = dated.filter((row, i) => i > 0 && row.date! < dated[i - 1]!.date!).length;
  const isSorted = descents <= Math.max(2, dated.length / 10) && !rows[0]?.entry.exported;
  let [before, next]: [ValueRow | undefined, number] = [undefined, 0];
  return rows.map((row) => {
    const isDated = row === dated[next] && ++next > 0;
    if (isDated && !(isSorted && before && isAloneOutOfOrder(row, before, dated[next]))) return (before = row);
    const isFooter =
      before && next === dated.length && !row.odometer && /^\D{2,}$/.test(row.entry.date) && !isBlank(row.entry.date);
    if (isFooter) return { ...row, entry: { ...row.entry, isFooter: true } };
    const date = (before ?? dated[0])?.date;
    if (!date) return row;
    const problem = row.date && dayProblem(row.date, today);
    const why: RowFinding = isDated
      ? { code: 'dateOutOfOrder' }
      : problem
        ? badDate(problem)
        : unusable('date', row.entry.date);
    return mended(
      row,
      { date },
      {
        findings: [why, { code: before ? 'dateFromBefore' : 'dateFromAfter' }],
        original: originalOf('date', row.entry.date),
      },
    );
  });
}

function withPurchase(row: ValueRow): ValueRow {
  const { entry, volume, total, unitPrice } = row;
  if (volume && !amountProblem(volume, 'volume')) {
    const cell =
      total === null && !isBlank(entry.total)
        ? entry.total
        : !total && unitPrice === null && !isBlank(entry.unitPrice) && entry.unitPrice;
    return cell ? mended(row, {}, { findings: [unusable('price', cell)], original: { of: 'price', cell } }) : row;
  }
  const derived = total && unitPrice && !entry.isFooter ? exact(purchaseByMoney(total, unitPrice).volume) : 0;
  if (amountProblem(derived, 'volume')) return { ...row, volume: null };
  const findings: RowFinding[] = [unusable('volume', entry.volume), { code: 'volumeFromPrices' }];
  return isBlank(entry.volume)
    ? { ...row, volume: derived }
    : mended(row, { volume: derived }, { findings, original: { of: 'volume', cell: entry.volume } });
}

/** Lists a row whose total is over a tenth off its volume times its price, by the measure of the file's other rows. */
function withTotalsChecked(rows: readonly ValueRow[]): ValueRow[] {
  const shares = rows.map(({ volume, total, unitPrice, entry }) =>
    entry.exported ? NaN : Number(total || NaN) / (Number(volume || NaN) * Number(unitPrice || NaN)),
  );
  const usual = typical(shares);
  const mend = (row: ValueRow): Mend => ({
    findings: [{ code: 'totalDisagrees' }],
    original: originalOf('price', row.entry.unitPrice),
  });
  return rows.map((row, i) => (Math.abs(shares[i]! / usual - 1) > 0.1 ? mended(row, {}, mend(row)) : row));
}

/** In the order of their dates, each with a date and a volume if any can be had. */
export function mendRows(rows: readonly ValueRow[], today: Day): { rows: ValueRow[]; repeats: number } {
  const distinct = withoutRepeats(oldestRowFirst(rows));
  const inOrder = withTotalsChecked(withDates(distinct, today))
    .map(withPurchase)
    .sort((a, b) => ascending(a.date ?? '', b.date ?? ''));
  return { rows: inOrder, repeats: rows.length - distinct.length };
}

/** Works each missing reading out from a neighbour's and the trip between them. */
function fromTrips(rows: readonly ValueRow[]): (Exact | null)[] {
  const readings = rows.map(({ odometer }) => odometer);
  for (let i = 1; i < rows.length; i++) {
    const [before, { trip }] = [readings[i - 1]!, rows[i]!];
    if (readings[i] === null && before !== null && trip) readings[i] = add(before, trip);
  }
  for (let i = rows.length - 2; i >= 0; i--) {
    const [after, { trip }] = [readings[i + 1]!, rows[i + 1]!];
    if (readings[i] === null && after !== null && trip && after >= trip) readings[i] = subtract(after, trip);
  }
  return readings;
}

/** The most that a log's second reading can be, if a first one of 0 is real and not a blank. */
const AFTER_ZERO = 3000 * ONE;

/** For a file with an odometer. A blank or unusable reading comes from the trip, and is otherwise left out. */
export function withReadings(all: readonly ValueRow[]): ValueRow[] {
  const rows = all.map((row, i) => {
    const isRealZero =
      row.entry.exported || (i === 0 && (all[1]?.odometer ?? 0) <= AFTER_ZERO && all[1]?.odometer !== 0);
    const isUsable =
      row.odometer !== null && !amountProblem(row.odometer, 'odometer') && (row.odometer > 0 || isRealZero);
    return isUsable ? row : { ...row, odometer: null };
  });
  const readings = fromTrips(rows);
  return rows.map((row, i) => {
    const { odometer: cell, exported } = row.entry;
    if (row.odometer !== null || cell === undefined || exported) return row;
    const findings: RowFinding[] = [
      unusable('odometer', cell),
      { code: readings[i] === null ? 'noReading' : 'readingFromTrip' },
    ];
    return mended(
      row,
      { odometer: readings[i] },
      { findings, original: originalOf('odometer', cell), changesReading: !isBlank(cell) && isSet(cell) },
    );
  });
}

/** Stands for a distance that nobody knows. It only keeps two readings apart, in a tank that is dropped. */
const UNKNOWN_TRIP = ONE / 10;

/** For a file with only trips. A blank one drops its tank. `least` is the lowest last reading that keeps the first from going below 0. */
export function withTrips(all: readonly ValueRow[]): { rows: ValueRow[]; least: Exact } {
  const rows = all.map((row, i) => {
    if (i === 0 || (row.trip && !amountProblem(row.trip, 'odometer'))) return row;
    const change = { trip: UNKNOWN_TRIP, entry: { ...row.entry, missedBefore: true } };
    return mended(row, change, {
      findings: [unusable('trip', row.entry.trip), { code: 'tankDropped' }],
      original: originalOf('trip', row.entry.trip),
    });
  });
  return { rows, least: sum(rows.slice(1).map(({ trip }) => trip!)) };
}

/** Counts a trips-only file's readings on and back from those that are known. */
export function countedFrom(rows: readonly ValueRow[], known: ReadonlyMap<ValueRow, Exact>): ValueRow[] {
  const readings = fromTrips(rows.map((row) => ({ ...row, odometer: known.get(row) ?? null })));
  return rows.map((row, i) => ({ ...row, odometer: readings[i]! }));
}
