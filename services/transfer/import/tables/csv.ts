import Papa from 'papaparse';

import { parseAmount } from '@/services/transfer/import/cells/cells';
import { parseDate } from '@/services/transfer/import/cells/dates';
import { ROWS_BETWEEN_REPORTS, type Progress } from '@/services/transfer/import/progress';
import { FileRefusedError } from '@/services/transfer/refusal';

import type { Row } from './table';

export const MAX_ROWS = 100_000;
/** Titles, headers and totals do not count toward the limit. */
const OTHER_ROWS = 100;
const SEPARATORS = [',', ';', '\t', '|'];
/** Rows and characters. */
const MOST_LINED_UP = 1000;
const HEAD = { rows: 80, characters: 100_000 };

export function tooManyRows(): FileRefusedError {
  return new FileRefusedError({ code: 'tooManyRows', most: MAX_ROWS });
}

export function withUnixLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

const isFilled = (cells: readonly string[]) => cells.some((cell) => cell !== '');
const trimmed = (cells: string[]) => cells.map((cell) => cell.trim());

/**
 * The first rows, split at the separator that gives a known header, or else that leaves the most of them with a date in a
 * cell of its own.
 * Counting cells alone would take a title or a column of decimal commas for the table.
 */
export function parseHead(
  text: string,
  isKnown = (_rows: Row[]) => false,
): { separator: string; rows: Row[]; dated: number } {
  const tries = SEPARATORS.map((separator) => {
    const options = { delimiter: separator, newline: '\n', preview: HEAD.rows, skipEmptyLines: true } as const;
    const table = Papa.parse<string[]>(text.slice(0, HEAD.characters), options).data.map(trimmed).filter(isFilled);
    const dated = table.filter((cells) => cells.length > 1 && cells.some(parseDate)).length;
    const width = table.reduce((total, cells) => total + cells.length, 0);
    return { separator, rows: table.map((cells, i) => ({ line: i + 1, cells })), dated, width };
  });
  tries.sort((a, b) => b.dated - a.dated || b.width - a.width);
  return tries.find(({ rows }) => isKnown(rows)) ?? tries[0]!;
}

/** A spreadsheet that expects another separator saves each whole line back as one quoted cell. */
export function withLinesUnwrapped(text: string): string {
  const wrapped = /^"((?:[^"\n]|"")*)"[;,\t]*$/gm;
  const head = text.slice(0, HEAD.characters).split('\n', HEAD.rows).filter(Boolean);
  const isWrapped =
    head.filter((line) => /^"(?:[^"]|"")*[,;](?:[^"]|"")*"[;,\t]*$/.test(line)).length > head.length / 2;
  return isWrapped ? text.replace(wrapped, (_, line: string) => line.replace(/""/g, '"')) : text;
}

/** Reads one line by itself. A quote that it does not close is only a character. */
function cellsOfLine(line: string, separator: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter: separator, newline: '\n' });
  return trimmed(errors.length > 0 ? line.split(separator) : (data[0] ?? []));
}

/** Whether a line within a cell is itself a row, so that the quote before it was a stray one. */
function holdsRows(cell: string, separator: string): boolean {
  const lines = cell
    .split('\n')
    .slice(1)
    .map((line) => trimmed(line.split(separator)));
  return lines.some((cells) => cells.some(parseDate) && cells.filter(parseAmount).length >= 2);
}

/** With no line end after it, the last row is cut off if it stops before a column that the rows above all fill. */
function stopsShort(rows: readonly Row[]): boolean {
  const { length } = rows[rows.length - 1]!.cells;
  const above = rows.slice(-20, -1).filter(({ cells }) => cells.some(parseDate));
  return above.length > 0 && above.every(({ cells }) => cells.slice(length).some(parseAmount));
}

/** A spreadsheet can save a million empty rows under its table. */
export function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t\n '.includes(text[end - 1]!)) end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd + 1);
}

/** Columns that are lined up with spaces are cut where every row has a space, so that a blank cell keeps its place. */
export function withSpacesAsTabs(text: string): string {
  const lines = text.split('\n');
  const gap = parseHead(text.replace(/ {2,}/g, '\t')).dated > 0 ? /\s{2,}|\t/ : /\s+/;
  const split = lines.map((line) => line.trim().split(gap));
  const rows = lines.filter((_, i) => split[i]!.length > 2).slice(0, MOST_LINED_UP);
  const filled = Array.from(
    { length: Math.min(Math.max(0, ...rows.map(({ length }) => length)), MOST_LINED_UP) },
    (_, at) => (rows.some((line) => (line[at] ?? ' ') !== ' ') ? 'x' : ' '),
  );
  const starts = [...filled.join('').matchAll(/x+( x+)*/g)].map(({ index }) => index);
  const isLinedUp =
    split.every(({ length }) => length <= starts.length) && split.some(({ length }) => length === starts.length);
  const cells = isLinedUp
    ? lines.map((line) => starts.map((start, i) => line.slice(i && start, starts[i + 1])))
    : split;
  return cells.map((row) => row.join('\t')).join('\n');
}

/** The rows that hold anything, with their cells trimmed. In a file that a person has typed, a quote may be a stray one. */
export function parseRows(text: string, separator: string, isTyped: boolean, progress: Progress): Promise<Row[]> {
  const rows: Row[] = [];
  let [line, offset, reported] = [1, 0, 0];
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: separator,
      newline: '\n',
      step({ data, errors }, parser) {
        const stop = (error: unknown) => (reject(error), parser.abort());
        const [start, from] = [line++, offset];
        for (const cell of data) if (cell.includes('\n')) line += cell.split('\n').length - 1;
        for (let i = start; i < line; i++) offset = text.indexOf('\n', offset) + 1 || text.length;
        const found: Row[] =
          isTyped && line > start + 1 && data.some((cell) => holdsRows(cell, separator))
            ? text
                .slice(from, offset)
                .split('\n')
                .map((one, i) => ({ line: start + i, cells: cellsOfLine(one, separator) }))
            : [
                {
                  line: start,
                  cells: trimmed(data),
                  isCutOff: !text.endsWith('\n') && errors.some(({ code }) => code === 'MissingQuotes'),
                },
              ];
        for (const row of found) if (isFilled(row.cells)) rows.push(row);
        if (rows.length > MAX_ROWS + OTHER_ROWS) return stop(tooManyRows());
        if (rows.length < reported + ROWS_BETWEEN_REPORTS) return;
        reported = rows.length;
        parser.pause();
        progress(offset / text.length).then(() => parser.resume(), stop);
      },
      complete() {
        if (rows.length > 2 && !text.endsWith('\n') && stopsShort(rows)) rows.push({ ...rows.pop()!, isCutOff: true });
        resolve(rows);
      },
    });
  });
}
