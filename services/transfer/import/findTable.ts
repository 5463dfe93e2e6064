import { parseAmount } from './cells';
import type { Row } from './csv';
import { parseDate } from './dates';
import type { Table } from './logFile';

/** A number with little else, unlike a header such as "L/100km" or "Fuel 95". */
const isNumber = (cell: string) => /^\D{0,3}\d[\d.,' ]*\D{0,3}$/.test(cell) && parseAmount(cell) !== null;

/** Finds the table under any titles. Its header is the last row of words before the numbers, if there is one. */
export function findTable(rows: readonly Row[]): Table {
  const count = ({ cells }: Row, test: (cell: string) => unknown) => cells.filter(test).length;
  const isFillUp = (row: Row) => count(row, isNumber) >= 2 && count(row, parseDate) > 0;
  const dated = rows.findIndex(isFillUp);
  const first = dated >= 0 ? dated : rows.findIndex((row) => count(row, isNumber) >= 3);
  if (first < 0) return { header: [], rows: [] };
  const above = rows.slice(0, first).filter((row) => count(row, Boolean) >= 2 && count(row, isNumber) <= 1);
  // Of a header and a line of units or a subtitle under it, the header is the fuller.
  const header = above.slice(-2).sort((a, b) => count(b, Boolean) - count(a, Boolean))[0];
  const body = rows.slice(header ? rows.indexOf(header) + 1 : first);
  const width = Math.max(header?.cells.length ?? 0, rows[first]!.cells.length);
  const isUnitsLine = (row: Row) => count(row, Boolean) > 1 && count(row, isNumber) + count(row, parseDate) === 0;
  const units = isUnitsLine(body[0]!) && body[0];
  const titleAt = (i: number) => `${header?.cells[i] ?? ''} ${(units && units.cells[i]) || ''}`.trim();
  return { header: Array.from({ length: width }, (_, i) => titleAt(i)), rows: units ? body.slice(1) : body };
}
