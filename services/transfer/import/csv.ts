import Papa from 'papaparse';

import { FileRefusedError } from '../chosenFile';

import { parseDate } from './dates';
import { ROWS_BETWEEN_REPORTS, type Progress } from './progress';

export interface Row {
  /** Where it starts in the file, counting from 1. */
  readonly line: number;
  readonly cells: readonly string[];
  /** The file stops in the middle of it. */
  readonly isCutOff?: boolean;
}

export const MAX_ROWS = 100_000;
/** Titles, headers and totals do not count toward the limit. */
const OTHER_ROWS = 100;
const SEPARATORS = [',', ';', '\t', '|'];
const HEAD = { rows: 80, characters: 100_000 };

export function tooManyRows(): FileRefusedError {
  return new FileRefusedError(
    'This file has over 100,000 rows, the limit for an import. Split it, and import each part.',
  );
}

export function withUnixLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

const isFilled = (cells: readonly string[]) => cells.some((cell) => cell !== '');
const trimmed = (cells: string[]) => cells.map((cell) => cell.trim());

/**
 * The first rows, split at the separator that leaves the most of them with a date in a cell of its own.
 * Counting cells alone would take a title or a column of decimal commas for the table.
 */
export function parseHead(text: string): { separator: string; rows: Row[] } {
  const tries = SEPARATORS.map((separator) => {
    const options = { delimiter: separator, newline: '\n', preview: HEAD.rows, skipEmptyLines: true } as const;
    const table = Papa.parse<string[]>(text.slice(0, HEAD.characters), options).data.map(trimmed).filter(isFilled);
    const dated = table.filter((cells) => cells.length > 1 && cells.some(parseDate)).length;
    const width = table.reduce((total, cells) => total + cells.length, 0);
    return { separator, rows: table.map((cells, i) => ({ line: i + 1, cells })), dated, width };
  });
  return tries.sort((a, b) => b.dated - a.dated || b.width - a.width)[0]!;
}

/** The rows that hold anything, with their cells trimmed. */
export function parseRows(text: string, separator: string, progress: Progress): Promise<Row[]> {
  const rows: Row[] = [];
  let line = 1;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: separator,
      newline: '\n',
      step({ data, errors, meta }, parser) {
        const stop = (error: unknown) => (reject(error), parser.abort());
        const start = line++;
        for (const cell of data) if (cell.includes('\n')) line += cell.split('\n').length - 1;
        const cells = trimmed(data);
        // A quote that is never closed swallows the rows after it, which must not vanish into one note.
        const swallowsRows = errors.length > 0 && data.some((cell) => /\n.*\d/.test(cell) && cell.includes(separator));
        if (swallowsRows) return stop(new FileRefusedError(`Line ${start} opens a quote (") that is never closed.`));
        if (!isFilled(cells)) return;
        rows.push({ line: start, cells, isCutOff: errors.some(({ code }) => code === 'MissingQuotes') });
        if (rows.length > MAX_ROWS + OTHER_ROWS) return stop(tooManyRows());
        if (rows.length % ROWS_BETWEEN_REPORTS > 0) return;
        parser.pause();
        progress(Math.min(meta.cursor / text.length, 1)).then(() => parser.resume(), stop);
      },
      complete() {
        const [before, last] = rows.slice(-2);
        const stopsShort = before && last && !text.endsWith('\n') && last.cells.length < before.cells.length;
        const isRagged = rows
          .slice(-20, -1)
          .some(({ cells }) => cells.length < (before?.cells.length ?? 0) && cells.some(parseDate));
        if (stopsShort && !isRagged && rows.length > 2) rows[rows.length - 1] = { ...last, isCutOff: true };
        resolve(rows);
      },
    });
  });
}
