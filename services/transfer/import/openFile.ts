import { FileRefusedError } from '../chosenFile';

import { MAX_ROWS, parseHead, parseRows, tooManyRows, withUnixLineEnds } from './csv';
import { findTable } from './findTable';
import type { LogFile, Table } from './logFile';
import type { Progress } from './progress';
import { drivvo } from './sources/drivvo';
import { fuelio } from './sources/fuelio';
import { fuelLog } from './sources/fuelLog';
import { fuelly } from './sources/fuelly';
import { lubeLogger } from './sources/lubeLogger';
import { roadTrip } from './sources/roadTrip';
import { spritmonitor } from './sources/spritmonitor';

const SOURCES = [fuelLog, drivvo, fuelio, fuelly, spritmonitor, roadTrip, lubeLogger];

/** An app's export, which needs no explaining, or a driver's own table. */
export type OpenedFile = { readonly name: string } & (
  { readonly source: string; readonly logFile: LogFile } | { readonly source: null; readonly table: Table }
);

/** Parses a file and tells what it is. Throws a `FileRefusedError` if it cannot be imported at all. */
export async function openFile(name: string, anyText: string, progress: Progress): Promise<OpenedFile> {
  const text = withUnixLineEnds(anyText);
  const head = parseHead(text);
  const source = SOURCES.find(({ recognise }) => recognise(head.rows));
  const rows = await parseRows(source?.prepare?.(text) ?? text, head.separator, progress);
  const file: OpenedFile = source
    ? { name, source: source.name, logFile: source.describe(rows) }
    : { name, source: null, table: findTable(rows) };
  const { length } = (file.source === null ? file.table : file.logFile).rows;
  if (length > MAX_ROWS) throw tooManyRows();
  if (length > 0) return file;
  throw new FileRefusedError(
    'No fill-ups were found. A table needs a row for each, with a date, an odometer reading or a trip, and a volume.',
  );
}
