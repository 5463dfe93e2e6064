import { utf8toString } from '@exodus/bytes/utf8.js';

import { NO_RECORDS, type Records, type TableName } from '@/domain/log/records';
import { wellFormed } from '@/domain/log/validation';
import type { Day } from '@/domain/numbers/days';
import { APP, FORMAT_VERSION, MAX_BACKUP_MB } from '@/services/storage/backupFormat';
import { DAY, ID, type Rule } from '@/services/storage/fields';
import { areSound, faultIn, fieldNamesOf, schemaOf, TABLE_NAMES, type LooseRow } from '@/services/storage/tables';
import { upgradeRows, type LooseTables } from '@/services/storage/upgrades';
import { kindOf, refuseIfLarger, type ChosenFile } from '@/services/transfer/chosenFile';
import { FileRefusedError, type Place } from '@/services/transfer/refusal';

const isRecord = (value: unknown): value is LooseRow => typeof value === 'object' && !!value && !Array.isArray(value);

function placeOf(table: TableName, index: number, row: LooseRow | null, field?: string): Place {
  return { record: { table, number: index + 1, id: ID.isValid(row?.id) ? row!.id : undefined }, field };
}

const wrongValue = (place: Place, rule: Rule, value: unknown) =>
  new FileRefusedError({ code: 'wrongValue', place, rule, value });
const missingOwner = (place: Place, table: TableName, id: unknown) =>
  new FileRefusedError({ code: 'missingOwner', place, table, id });

/** A table in any encoding has separators, digits and line ends near its start, and JSON opens with a bracket. */
function refuseIfTable(bytes: Uint8Array): void {
  const start = String.fromCharCode(...bytes.subarray(0, 2000)).replace(/^[\x80-\xff]+|\0/g, '');
  if (/^\s*[[{]/.test(start) || !/[\r\n].*\d.*[,;\t]|[\r\n].*[,;\t].*\d/.test(start)) return;
  throw new FileRefusedError({ code: 'isTable' });
}

function decode(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes).replace(/^\uFEFF/, '');
  } catch (cause) {
    throw new FileRefusedError({ code: 'notUtf8' }, { cause });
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
    throw new FileRefusedError({ code: text.includes(`"${APP}"`) ? 'cutShort' : 'notBackup' }, { cause });
  }
}

function versionOf({ formatVersion: version }: LooseRow): number {
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new FileRefusedError({ code: 'newerBackup', version });
  }
  if (Number.isInteger(version) && (version as number) >= 1) return version as number;
  throw wrongValue({ field: 'formatVersion' }, { code: 'count', most: FORMAT_VERSION }, version);
}

/** The tables that the file has, as lists of records. */
function tablesIn(file: LooseRow): LooseTables {
  const tables: Record<string, LooseRow[]> = {};
  for (const table of TABLE_NAMES.filter((name) => name in file)) {
    const rows: unknown = file[table];
    if (!Array.isArray(rows)) throw wrongValue({ field: table }, { code: 'list' }, rows);
    const index = rows.findIndex((row) => !isRecord(row));
    if (index >= 0) throw wrongValue(placeOf(table, index, null), { code: 'record' }, rows[index]);
    tables[table] = rows as LooseRow[];
  }
  return tables;
}

function checkRecords(tables: LooseTables, activeVehicleId: unknown): Records {
  const records: Record<string, unknown> = { ...NO_RECORDS, activeVehicleId };
  const ids: Partial<Record<TableName, Set<unknown>>> = {};
  for (const table of TABLE_NAMES) {
    const rows = tables[table];
    if (!rows) throw wrongValue({ field: table }, { code: 'list' }, rows);
    const { parent, link } = schemaOf(table);
    const [isSound, names] = [areSound(table, rows), fieldNamesOf(table)];
    const seen = (ids[table] = new Set());
    records[table] = rows.map((row, index) => {
      if (link && ID.isValid(row[link.field]) && !ids[link.table]!.has(row[link.field])) {
        throw missingOwner(placeOf(table, index, row), link.table, row[link.field]);
      }
      const fault = !isSound && faultIn(table, row);
      if (fault) throw wrongValue(placeOf(table, index, row, fault.field), fault.rule, row[fault.field]);
      if (seen.add(row.id).size <= index) {
        throw new FileRefusedError({ code: 'repeatedId', place: placeOf(table, index, row) });
      }
      if (parent && !ids[parent.table]!.has(row[parent.field])) {
        throw missingOwner(placeOf(table, index, row), parent.table, row[parent.field]);
      }
      const hasOthers = Object.keys(row).length > names.length;
      return hasOthers ? Object.fromEntries(names.map((name) => [name, row[name]])) : row;
    });
  }
  if (activeVehicleId === null) return records as unknown as Records;
  if (!ID.isValid(activeVehicleId)) throw wrongValue({ field: 'activeVehicleId' }, ID.rule, activeVehicleId);
  if (!ids.vehicles!.has(activeVehicleId))
    throw missingOwner({ field: 'activeVehicleId' }, 'vehicles', activeVehicleId);
  return records as unknown as Records;
}

export interface Backup {
  readonly records: Records;
  /** Null for a file that does not say, as none did before version 3. */
  readonly savedOn: Day | null;
}

/** Checks the whole file, of any released format, and throws a `FileRefusedError` for the first thing wrong with it. */
export async function readBackup(chosen: ChosenFile): Promise<Backup> {
  refuseIfLarger(chosen, MAX_BACKUP_MB, 'backupTooLarge');
  const bytes = await chosen.bytes();
  const kind = kindOf(bytes);
  if (kind) throw new FileRefusedError({ code: 'notBackup', kind });
  refuseIfTable(bytes);
  const file = parse(decode(bytes));
  if (!isRecord(file) || file.app !== APP) throw new FileRefusedError({ code: 'notBackup' });
  const version = versionOf(file);
  const records = checkRecords(upgradeRows(tablesIn(file), version), file.activeVehicleId);
  const { deletedIds = [] } = file;
  if (!Array.isArray(deletedIds) || !deletedIds.every(ID.isValid))
    throw wrongValue({ field: 'deletedIds' }, { code: 'list' }, deletedIds);
  return { records: { ...records, deletedIds }, savedOn: DAY.isValid(file.savedOn) ? (file.savedOn as Day) : null };
}
