import { APPS } from '@/services/transfer/import/apps/allApps';
import { withoutExtension } from '@/services/transfer/import/bytes/fileName';
import type { FileText } from '@/services/transfer/import/bytes/readTexts';
import type { LogFile } from '@/services/transfer/import/logFile';
import { sliceOf, type Progress } from '@/services/transfer/import/progress';
import { FileRefusedError } from '@/services/transfer/refusal';

import { MAX_ROWS, parseHead, parseRows, tooManyRows, withLinesUnwrapped, withUnixLineEnds } from './csv';
import { findTables } from './findTables';
import type { Table } from './table';

const MAX_PARTS = 50;

/** An app's export, which needs no explaining, or one of a driver's own tables. */
export type Part = { readonly name: string } & (
  { readonly source: string; readonly logFile: LogFile } | { readonly source: null; readonly table: Table }
);

const rowsIn = (part: Part) => (part.source === null ? part.table : part.logFile).rows.length;

async function partsIn({ name, text: anyText }: FileText, progress: Progress): Promise<Part[]> {
  const text = withLinesUnwrapped(withUnixLineEnds(anyText));
  const head = parseHead(text);
  const source = APPS.find(({ recognise }) => recognise(head.rows));
  const rows = await parseRows(source?.prepare?.(text) ?? text, head.separator, progress);
  if (source) return [{ name, source: source.name, logFile: source.describe(rows) }];
  const tables = findTables(rows);
  return tables.map((table, i) => ({
    name: tables.length === 1 ? name : table.title || `${withoutExtension(name)} ${i + 1}`,
    source: null,
    table,
  }));
}

/** Parses a file into the logs that it may hold. Throws a `FileRefusedError` if it cannot be imported at all. */
export async function readParts(name: string, texts: readonly FileText[], progress: Progress): Promise<Part[]> {
  const parts: Part[] = [];
  for (const [i, text] of texts.entries()) {
    const found = await partsIn(text, sliceOf(progress, i / texts.length, (i + 1) / texts.length));
    parts.push(...found.filter((part) => rowsIn(part) > 0));
    if (parts.reduce((total, part) => total + rowsIn(part), 0) > MAX_ROWS) throw tooManyRows();
    if (parts.length > MAX_PARTS) throw new FileRefusedError({ code: 'tooManyTables', most: MAX_PARTS });
  }
  // A lone sheet is seldom named, whereas its workbook is.
  if (parts.length > 0) return parts.length === 1 ? [{ ...parts[0]!, name }] : parts;
  throw new FileRefusedError({ code: 'noFillUps' });
}
