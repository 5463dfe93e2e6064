import { SETTING_NAMES, type Rows, type TableName } from '@/domain/log/records';

import { isEmpty, type Change } from './changes';
import { inTransaction, type Connection } from './connection';
import type { Field } from './fields';
import { migrate, rebuild } from './migrate';
import { createRepository, type MayBeNew, type Repository, type StoredSettings } from './repository';
import { SCHEMA_STEPS, type SchemaSteps } from './schemaSteps';
import { fieldNamesOf, TABLES } from './tables';

// Rows cross to and from SQLite as one JSON text per statement. Handing over each value
// by itself is what takes the time in a long log.

/** Anything but 0 and 1 is passed on as it is, to be reported. */
export function flagFrom(value: unknown): unknown {
  return value === 1 ? true : value === 0 ? false : value;
}

async function select<Name extends TableName>(db: Connection, table: Name, id?: string): Promise<Rows[Name][]> {
  const columns = fieldNamesOf(table);
  const result = await db.getFirstAsync<{ json: string }>(
    `SELECT json_group_array(json_array(${columns.join()})) AS json
     FROM (SELECT * FROM ${table} ${id === undefined ? '' : 'WHERE id = ?'} ORDER BY rowid)`,
    id === undefined ? [] : [id],
  );
  const isFlag = Object.values<Field>(TABLES[table].fields).map((field) => field.isFlag);
  return (JSON.parse(result!.json) as unknown[][]).map((values) => {
    const row: Record<string, unknown> = {};
    for (let i = 0; i < columns.length; i++) row[columns[i]!] = isFlag[i] ? flagFrom(values[i]) : values[i];
    return row as unknown as Rows[Name];
  });
}

/** A list that damage has made unreadable is empty. */
export async function selectSettings(db: Connection): Promise<StoredSettings> {
  const columns = SETTING_NAMES.filter((name) => name !== 'deletedIds');
  const stored = await db.getFirstAsync<StoredSettings & { list: string }>(
    `SELECT ${columns.join()}, schemaVersion, iif(json_valid(deletedIds), deletedIds, '[]') AS list FROM settings`,
    [],
  );
  const { list, ...settings } = stored!;
  return { ...settings, deletedIds: JSON.parse(list) as string[] };
}

function upsert(table: TableName): string {
  const columns = fieldNamesOf(table);
  const updates = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
  // Not INSERT OR REPLACE: replacing a vehicle would delete its fill-ups through the cascade.
  return `INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join()}`;
}

function execute(db: Connection, change: Change, versions: SchemaSteps): Promise<unknown> {
  switch (change.kind) {
    case 'put':
      return db.runAsync(upsert(change.table), [JSON.stringify(change.rows)]);
    case 'delete':
      return db.runAsync(`DELETE FROM ${change.table} WHERE id IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(change.ids),
      ]);
    case 'settings': {
      const updates = Object.keys(change.settings).map((column) => `${column} = ?`);
      const values = Object.values(change.settings).map((value) =>
        typeof value === 'object' && value ? JSON.stringify(value) : value,
      );
      return db.runAsync(`UPDATE settings SET ${updates.join()}`, values);
    }
    case 'patch': {
      const updates = Object.keys(change.fields).map((column) => `${column} = ?`);
      const values = Object.values(change.fields) as (string | null)[];
      return db.runAsync(`UPDATE ${change.table} SET ${updates.join()} WHERE id = ?`, [...values, change.id]);
    }
    case 'erase':
      return rebuild(db, versions);
  }
}

/** Takes over the connection: it is closed if opening fails, and otherwise when the repository is. */
export async function openSqliteRepository(
  db: Connection,
  versions = SCHEMA_STEPS,
  mayBeNew?: MayBeNew,
): Promise<Repository> {
  try {
    // It lasts for this connection only and writes nothing, so a newer release's file stays untouched.
    await db.execAsync('PRAGMA secure_delete = ON');
    await migrate(db, versions, mayBeNew);
  } catch (error) {
    // Why it would not open matters more than whether it closes.
    await db.closeAsync().catch(() => undefined);
    throw error;
  }
  return createRepository({
    select: (table, id) => select(db, table, id),
    settings: () => selectSettings(db),
    apply: (changes) =>
      inTransaction(db, async () => {
        for (const change of changes) if (!isEmpty(change)) await execute(db, change, versions);
      }),
    close: () => db.closeAsync(),
  });
}
