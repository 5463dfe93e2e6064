import { utf8toString } from '@exodus/bytes/utf8.js';

import type { Day } from '@/services/domain/days';
import { NO_RECORDS, type Records, type TableName } from '@/services/domain/records';
import { wellFormed } from '@/services/domain/validation';
import { DAY, ID } from '@/services/storage/fields';
import {
  areSound,
  faultIn,
  fieldNamesOf,
  looseTable,
  TABLE_NAMES,
  TABLES,
  type LooseRow,
} from '@/services/storage/tables';
import { upgradeRows, type LooseTables } from '@/services/storage/upgrades';
import { clip } from '@/utils/text';

import { FileRefusedError, KIND_NAMES, kindOf, refuseIfLarger, type ChosenFile } from '../chosenFile';

import { APP, FORMAT_VERSION, MAX_BACKUP_MB } from './write';

const NOT_A_BACKUP = 'This file is not a Fuel Log backup.';

const quoted = (value: unknown) => clip(JSON.stringify(value), 50);
const isRecord = (value: unknown): value is LooseRow => typeof value === 'object' && !!value && !Array.isArray(value);

function nameRecord(table: TableName, index: number, row: unknown): string {
  const id = isRecord(row) && ID.isValid(row.id) ? ` (id ${quoted(row.id)})` : '';
  return `${TABLES[table].noun} ${index + 1}${id}`;
}

function wrongValue(subject: string, rule: string, value: unknown): FileRefusedError {
  if (value === undefined) return new FileRefusedError(`${subject} is missing.`);
  const isShort = value === null || typeof value !== 'object';
  return new FileRefusedError(`${subject} must be ${rule}.${isShort ? ` It is ${quoted(value)}.` : ''}`);
}

/** A table in any encoding has separators, digits and line ends near its start, and JSON opens with a bracket. */
function refuseIfTable(bytes: Uint8Array): void {
  const start = String.fromCharCode(...bytes.subarray(0, 2000)).replace(/^[\x80-\xff]+|\0/g, '');
  if (/^\s*[[{]/.test(start) || !/[\r\n].*\d.*[,;\t]|[\r\n].*[,;\t].*\d/.test(start)) return;
  throw new FileRefusedError(
    'This looks like a spreadsheet, not a Fuel Log backup. Use “Import a file” to add its fill-ups.',
  );
}

function decode(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes).replace(/^\uFEFF/, '');
  } catch (cause) {
    const message = 'This file isn’t UTF-8 text, so it is not a Fuel Log backup, or it was damaged or cut short.';
    throw new FileRefusedError(message, { cause });
  }
}

function parse(text: string): unknown {
  // Only an escape can spell half of a surrogate pair.
  const hasEscapes = text.includes('\\ud') || text.includes('\\uD');
  const mend = (_key: string, value: unknown) => (typeof value === 'string' ? wellFormed(value) : value);
  try {
    return JSON.parse(text, hasEscapes ? mend : undefined);
  } catch (cause) {
    if (!(cause instanceof SyntaxError)) throw cause;
    const message = text.includes(`"${APP}"`)
      ? 'This backup is cut short or damaged: it is not complete JSON. Copy the file again from where it was saved.'
      : NOT_A_BACKUP;
    throw new FileRefusedError(message, { cause });
  }
}

function versionOf({ formatVersion: version }: LooseRow): number {
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new FileRefusedError(
      `This backup is from a newer Fuel Log (format ${version}). Update the app, then restore it.`,
    );
  }
  if (Number.isInteger(version) && (version as number) >= 1) return version as number;
  throw wrongValue('formatVersion', `a number from 1 to ${FORMAT_VERSION}`, version);
}

/** The tables that the file has, as lists of records. */
function tablesIn(file: LooseRow): LooseTables {
  const tables: Record<string, LooseRow[]> = {};
  for (const table of TABLE_NAMES.filter((name) => name in file)) {
    const rows: unknown = file[table];
    if (!Array.isArray(rows)) throw wrongValue(table, 'a list', rows);
    const index = rows.findIndex((row) => !isRecord(row));
    if (index >= 0) throw wrongValue(nameRecord(table, index, null), 'a record', rows[index]);
    tables[table] = rows as LooseRow[];
  }
  return tables;
}

function missingOwner(subject: string, table: TableName, id: unknown): FileRefusedError {
  const owner = TABLES[table].noun.toLowerCase();
  return new FileRefusedError(`${subject} points at ${owner} ${quoted(id)}, which is missing from the file.`);
}

function checkRecords(tables: LooseTables, activeVehicleId: unknown): Records {
  const records: Record<string, unknown> = { ...NO_RECORDS, activeVehicleId };
  const ids: Partial<Record<TableName, Set<unknown>>> = {};
  for (const table of TABLE_NAMES) {
    const rows = tables[table];
    if (!rows) throw wrongValue(table, 'a list', rows);
    const { parent, link } = looseTable(table);
    const [isSound, names] = [areSound(table, rows), fieldNamesOf(table)];
    const seen = (ids[table] = new Set());
    records[table] = rows.map((row, index) => {
      if (link && ID.isValid(row[link.field]) && !ids[link.table]!.has(row[link.field])) {
        throw missingOwner(nameRecord(table, index, row), link.table, row[link.field]);
      }
      const fault = !isSound && faultIn(table, row);
      if (fault) throw wrongValue(`${nameRecord(table, index, row)}: ${fault.field}`, fault.rule, row[fault.field]);
      if (seen.add(row.id).size <= index) {
        throw new FileRefusedError(`${nameRecord(table, index, row)} repeats an earlier record’s id.`);
      }
      if (parent && !ids[parent.table]!.has(row[parent.field])) {
        throw missingOwner(nameRecord(table, index, row), parent.table, row[parent.field]);
      }
      const hasOthers = Object.keys(row).length > names.length;
      return hasOthers ? Object.fromEntries(names.map((name) => [name, row[name]])) : row;
    });
  }
  if (activeVehicleId === null) return records as unknown as Records;
  if (!ID.isValid(activeVehicleId)) throw wrongValue('activeVehicleId', ID.rule, activeVehicleId);
  if (!ids.vehicles!.has(activeVehicleId)) throw missingOwner('activeVehicleId', 'vehicles', activeVehicleId);
  return records as unknown as Records;
}

export interface Backup {
  readonly records: Records;
  /** Null for a file that does not say, as none did before version 3. */
  readonly savedOn: Day | null;
}

/** Checks the whole file, of any released format, and throws a `FileRefusedError` for the first thing wrong with it. */
export async function readBackup(chosen: ChosenFile): Promise<Backup> {
  refuseIfLarger(chosen, MAX_BACKUP_MB, 'a backup');
  const bytes = await chosen.bytes();
  const kind = kindOf(bytes);
  const advice = kind === 'zip' ? ' Unpack a backup first, or use “Import a file” for a spreadsheet.' : '';
  if (kind) throw new FileRefusedError(`This is ${KIND_NAMES[kind]}, not a Fuel Log backup.${advice}`);
  refuseIfTable(bytes);
  const file = parse(decode(bytes));
  if (!isRecord(file) || file.app !== APP) throw new FileRefusedError(NOT_A_BACKUP);
  const version = versionOf(file);
  const records = checkRecords(upgradeRows(tablesIn(file), version), file.activeVehicleId);
  return { records, savedOn: DAY.isValid(file.savedOn) ? (file.savedOn as Day) : null };
}
