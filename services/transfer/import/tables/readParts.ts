import { APPS } from '@/services/transfer/import/apps/allApps';
import { withoutExtension } from '@/services/transfer/import/bytes/fileName';
import type { FileText } from '@/services/transfer/import/bytes/readTexts';
import type { LogFile } from '@/services/transfer/import/logFile';
import { sliceOf, type Progress } from '@/services/transfer/import/progress';
import { FileRefusedError } from '@/services/transfer/refusal';

import {
  MAX_ROWS,
  parseHead,
  parseRows,
  tooManyRows,
  withLinesUnwrapped,
  withoutEmptyTail,
  withSpacesAsTabs,
  withUnixLineEnds,
} from './csv';
import { findTables } from './findTables';
import type { Row, Table } from './table';

const MAX_PARTS = 50;

/** An app's export, which needs no explaining, or one of a driver's own tables. */
export type Part = { readonly name: string; readonly fileName: string } & (
  { readonly source: string; readonly logFile: LogFile } | { readonly source: null; readonly table: Table }
);

export const rowsIn = (part: Part) => (part.source === null ? part.table : part.logFile.table).rows.length;

async function partsIn({ name, text: anyText }: FileText, fileName: string, progress: Progress): Promise<Part[]> {
  const separated = withLinesUnwrapped(withoutEmptyTail(withUnixLineEnds(anyText)));
  const spaced = parseHead(separated).dated === 0 && withSpacesAsTabs(separated);
  const text = spaced && parseHead(spaced).dated > 0 ? spaced : separated;
  const appOf = (rows: Row[]) => APPS.find(({ recognise }) => recognise(rows));
  const head = parseHead(text, (rows) => !!appOf(rows));
  const source = appOf(head.rows);
  const rows = await parseRows(source?.prepare?.(text) ?? text, head.separator, !source, progress);
  if (source) return [{ name, fileName, source: source.name, logFile: source.describe(rows) }];
  const tables = findTables(rows);
  return tables.map((table, i) => ({
    name: tables.length === 1 ? name : table.title || `${withoutExtension(name)} ${i + 1}`,
    fileName,
    source: null,
    table,
  }));
}

/** Parses a file into the logs that it may hold. Throws a `FileRefusedError` if it cannot be imported at all. */
export async function readParts(name: string, texts: readonly FileText[], progress: Progress): Promise<Part[]> {
  const parts: Part[] = [];
  for (const [i, text] of texts.entries()) {
    const found = await partsIn(text, name, sliceOf(progress, i / texts.length, (i + 1) / texts.length));
    parts.push(...found.filter((part) => rowsIn(part) > 0));
    if (parts.reduce((total, part) => total + rowsIn(part), 0) > MAX_ROWS) throw tooManyRows();
    if (parts.length > MAX_PARTS) throw new FileRefusedError({ code: 'tooManyTables', most: MAX_PARTS });
  }
  // A lone sheet is seldom named, whereas its workbook is.
  if (parts.length > 0) return parts.length === 1 ? [{ ...parts[0]!, name }] : parts;
  throw new FileRefusedError({ code: 'noFillUps' });
}
