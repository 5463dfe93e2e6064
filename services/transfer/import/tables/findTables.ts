import { parseAmount, plain, wordsOf } from '@/services/transfer/import/cells/cells';
import { parseDate } from '@/services/transfer/import/cells/dates';
import { SUGGESTS } from '@/services/transfer/import/cells/headerWords';

import type { Row, Table } from './table';

/** A number with little else, unlike a header such as "L/100km" or "Fuel 95". */
const isNumber = (cell: string) => /^\D{0,4}\d[\d.,' E+]*\D{0,4}$/.test(cell) && parseAmount(cell) !== null;
const count = ({ cells }: Row, test: (cell: string) => unknown) => cells.filter(test).length;
const isFillUp = (row: Row) => count(row, isNumber) >= 2 && count(row, parseDate) > 0;
const isCost = (row: Row) => count(row, isNumber) > 0 && count(row, parseDate) > 0 && count(row, Boolean) > 2;
const isWords = (row: Row) =>
  count(row, Boolean) >= 2 && count(row, Boolean) > 3 * count(row, isNumber) && count(row, parseDate) === 0;
const namesDate = (cell: string) => cell.length < 30 && SUGGESTS.date.test(wordsOf(cell));

/** A table with the line that stands alone above it, if there is one. */
export interface TitledTable extends Table {
  readonly title: string;
}

/** Finds the table under any titles and summaries. Its header is the last row of words before the numbers, if there is one. */
function tableIn(rows: readonly Row[]): TitledTable | null {
  const first = [isFillUp, (row: Row) => count(row, isNumber) >= 3, isCost]
    .map((test) => rows.findIndex(test))
    .find((at) => at >= 0);
  if (first === undefined) return null;
  // Of a header and a line of units or a subtitle under it, the header is the fuller.
  const header = rows
    .slice(0, first)
    .filter(isWords)
    .slice(-2)
    .sort((a, b) => count(b, Boolean) - count(a, Boolean))[0];
  const at = header ? rows.indexOf(header) : -1;
  const body = rows.slice(at + 1);
  const width = Math.max(header?.cells.length ?? 0, ...rows.slice(first, first + 50).map(({ cells }) => cells.length));
  const units = header && isWords(body[0]!) && count(body[0]!, isNumber) === 0 && body[0];
  const titleAt = (i: number) => `${header?.cells[i] ?? ''} ${(units && units.cells[i]) || ''}`.trim();
  const above = rows[at - 1];
  return {
    title: above && count(above, Boolean) === 1 ? above.cells.find(Boolean)! : '',
    header: Array.from({ length: width }, (_, i) => titleAt(i)),
    rows: units ? body.slice(1) : body,
  };
}

/** Cuts the rows before each header that follows some fill-ups, and before its title. */
function stacked(rows: readonly Row[]): (readonly Row[])[] {
  const starts = [0];
  const hasNoDigits = ({ cells }: Row) => !cells.some((cell) => /^\d/.test(cell));
  rows.forEach((row, i) => {
    if (!hasNoDigits(row) || count(row, Boolean) < 3 || !row.cells.some(namesDate) || !isWords(row)) return;
    if (rows.slice(starts[starts.length - 1], i).some(isFillUp))
      starts.push(count(rows[i - 1]!, Boolean) === 1 ? i - 1 : i);
  });
  return starts.map((start, i) => rows.slice(start, starts[i + 1]));
}

/** Tables under one header are one, with a column for their titles, which may name vehicles. */
function joinedIfAlike(tables: readonly TitledTable[]): TitledTable[] {
  const keyOf = ({ header }: Table) => plain(header.join()).replace(/,+$/, '');
  return [...new Set(tables.map(keyOf))].map((key) => {
    const alike = tables.filter((table) => keyOf(table) === key);
    if (alike.length === 1) return alike[0]!;
    const rows = alike.flatMap(({ title, rows }, i) =>
      rows.map((row) => ({ ...row, cells: [title || `Table ${i + 1}`, ...row.cells] })),
    );
    return { title: '', header: ['Table', ...alike[0]!.header], rows };
  });
}

/** A header that starts over, with its first titles again, is that of another table. */
function sideBySide(table: TitledTable): TitledTable[] {
  const { header } = table;
  const first = header.findIndex(Boolean);
  const starts = [...header.keys()].filter(
    (i) => i === first || (header[i] && header[i] === header[first] && header[i + 1] === header[first + 1]),
  );
  if (starts.length < 2 || !header.slice(starts[1]).some(namesDate)) return [table];
  return starts.map((start, i) => ({
    title: '',
    header: header.slice(start, starts[i + 1]),
    rows: table.rows
      .map((row) => ({ ...row, cells: row.cells.slice(start, starts[i + 1]) }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
}

const DATE_PARTS = [
  /^(y|yr|year|jahr|annee|anno|ano|jaar)$/,
  /^(m|mo|month|monat|mois|mes|mese|maand)$/,
  /^(d|day|tag|jour|dia|giorno|dag)$/,
];

/** Where no column holds dates, three that hold a day, a month and a year become one. */
function withDatePartsJoined(table: TitledTable): TitledTable {
  const sample = table.rows.slice(0, 100);
  const isMost = (test: (row: Row) => unknown) => sample.filter(test).length > 0.8 * sample.length;
  if (sample.some(isFillUp)) return table;
  const named = DATE_PARTS.map((part) => table.header.findIndex((cell) => part.test(plain(cell))));
  const adjacent = table.header.slice(2).map((_, i) => [i, i + 1, i + 2]);
  const dateOf = ({ cells }: Row, parts: number[]) => {
    const texts = parts.map((i) => cells[i] ?? '');
    return (parts === named ? [texts[0]!.replace(/^\d\d$/, '20$&'), ...texts.slice(1)] : texts).join('/');
  };
  const parts = [named, ...adjacent].find((some) => isMost((row) => parseDate(dateOf(row, some))));
  if (!parts) return table;
  const others = (cells: readonly string[]) => cells.filter((_, i) => !parts.includes(i));
  const rows = table.rows.map((row) => ({
    ...row,
    cells: [dateOf(row, parts).replace(/^\/+|\/+$/g, ''), ...others(row.cells)],
  }));
  return { ...table, header: ['Date', ...others(table.header)], rows };
}

/** The tables among a driver's own rows, whether above or beside one another. */
export function findTables(rows: readonly Row[]): TitledTable[] {
  const tables = stacked(rows).flatMap((block) => tableIn(block) ?? []);
  return joinedIfAlike(tables).flatMap(sideBySide).map(withDatePartsJoined);
}
