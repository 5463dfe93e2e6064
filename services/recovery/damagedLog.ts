import { byId, NO_RECORDS, type Records, type TableName, type Tables } from '@/domain/log/records';
import { applyChanges, remove } from '@/services/storage/changes';
import type { Connection } from '@/services/storage/connection';
import { flagFrom, selectSettings } from '@/services/storage/sqlite';
import { fieldNamesOf, schemaOf, TABLE_NAMES, type LooseRow } from '@/services/storage/tables';
import { upgradeRows } from '@/services/storage/upgrades';
import { checkStored } from '@/services/store/checkStored';

// What SQLite itself can still read of a database that will not open.

const MOST_ROWS_AT_A_TIME = 512;
/** A page holds a few dozen rows, so this steps over many bad pages in a row. */
const MOST_ROWS_TO_SKIP = 500;

/** In smaller steps as it nears a bad page, and then past it one row at a time. */
async function readableRows(db: Connection, table: TableName): Promise<LooseRow[]> {
  const found: LooseRow[] = [];
  for (let after = 0, count = MOST_ROWS_AT_A_TIME, skipped = 0; skipped < MOST_ROWS_TO_SKIP;) {
    const rows = await db
      .getAllAsync<{ position: number }>(
        `SELECT rowid AS position, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
        [after, count],
      )
      .catch(() => null);
    if (rows?.length === 0) break;
    if (rows) {
      found.push(...rows);
      [after, count, skipped] = [
        Math.max(after + 1, rows[rows.length - 1]!.position),
        Math.min(2 * count, MOST_ROWS_AT_A_TIME),
        0,
      ];
    } else if (count > 1) {
      count /= 2;
    } else {
      [after, skipped] = [after + 1, skipped + 1];
    }
  }
  const { fields } = schemaOf(table);
  return found.map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([name, value]) => [name, fields[name]?.isFlag ? flagFrom(value) : value]),
    ),
  );
}

/** By its tables, since the row that holds the version may be what was lost. Upgrading from 3 leaves later rows as they are. */
function versionOf(definitions: ReadonlyMap<string, string>): number {
  const services = definitions.get('services');
  return !services ? 1 : services.includes('title') ? 3 : 2;
}

async function readTables(db: Connection): Promise<Records> {
  // With this, SQLite reads on in a file that has been cut short. Nothing is written.
  await db.execAsync('PRAGMA writable_schema = ON');
  const schema = await db.getAllAsync<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_master WHERE type = 'table'",
    [],
  );
  const definitions = new Map(schema.map(({ name, sql }) => [name, sql]));
  const found: Record<string, LooseRow[]> = {};
  for (const table of TABLE_NAMES) found[table] = definitions.has(table) ? await readableRows(db, table) : [];
  const upgraded = upgradeRows(found, versionOf(definitions));
  const tables = TABLE_NAMES.map((table) => [
    table,
    upgraded[table]!.map((row) => Object.fromEntries(fieldNamesOf(table).map((name) => [name, row[name]]))),
  ]);
  const { deletedIds } = await selectSettings(db).catch(() => NO_RECORDS);
  return { ...NO_RECORDS, ...(Object.fromEntries(tables) as Tables), deletedIds };
}

/** Unchecked, and empty if SQLite can make nothing of the file. It closes the connection. */
export function readDamagedLog(db: Connection): Promise<Records> {
  return readTables(db)
    .catch(() => NO_RECORDS)
    .finally(() => db.closeAsync().catch(() => undefined));
}

/** The two logs that meet in a recovery: the copy without what has been deleted since, and the file's sound records. */
export function logsToRecover(file: Records, copy: Records): { copy: Records; file: Records } {
  const deletedIds = [...new Set([...copy.deletedIds, ...file.deletedIds])];
  const held = new Set(TABLE_NAMES.flatMap((table) => file[table].map(({ id }) => id)));
  const gone = file.deletedIds.filter((id) => !held.has(id) && !copy.deletedIds.includes(id));
  const kept = applyChanges(
    copy,
    TABLE_NAMES.map((table) => remove(table, ...gone)),
  );
  // Where a vehicle's own row is lost, the copy's stands in for it.
  const readable = checkStored({ ...NO_RECORDS, vehicles: file.vehicles }).records.vehicles;
  const vehicles = [...readable, ...kept.vehicles.filter(({ id }) => !byId(readable, id))];
  return {
    copy: { ...kept, deletedIds: deletedIds.filter((id) => !held.has(id)) },
    file: checkStored({ ...file, vehicles }).records,
  };
}
