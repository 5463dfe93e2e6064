import type { Change, Rows, TableName } from './changes';
import { inTransaction, type Connection } from './connection';
import { migrate, MIGRATIONS, rebuild, type Migrations } from './migrations';
import { createRepository, type Repository, type Settings } from './repository';

// Rows cross to and from SQLite as one JSON text per statement. Handing over each value
// by itself is what takes the time in a long log.

const COLUMNS: { [Name in TableName]: readonly (keyof Rows[Name] & string)[] } = {
  vehicles: [
    'id',
    'name',
    'type',
    'distanceUnit',
    'volumeUnit',
    'economyUnit',
    'currency',
    'tankCapacity',
    'createdAt',
  ],
  fillUps: [
    'id',
    'vehicleId',
    'date',
    'odometer',
    'volume',
    'pricePerUnit',
    'totalCost',
    'priceEntry',
    'isPartial',
    'missedBefore',
    'note',
    'createdAt',
  ],
  reminders: [
    'id',
    'vehicleId',
    'title',
    'intervalDistance',
    'intervalMonths',
    'lastDoneDate',
    'lastDoneOdometer',
    'createdAt',
  ],
};

const BOOLEANS = ['isPartial', 'missedBefore'];

async function select<Name extends TableName>(db: Connection, table: Name, id?: string): Promise<Rows[Name][]> {
  const columns = COLUMNS[table];
  const result = await db.getFirstAsync<{ json: string }>(
    `SELECT json_group_array(json_array(${columns.join()})) AS json
     FROM (SELECT * FROM ${table} ${id === undefined ? '' : 'WHERE id = ?'} ORDER BY rowid)`,
    id === undefined ? [] : [id],
  );
  const isBoolean = columns.map((column) => BOOLEANS.includes(column));
  return (JSON.parse(result!.json) as unknown[][]).map((values) => {
    const row: Partial<Record<keyof Rows[Name], unknown>> = {};
    for (let i = 0; i < columns.length; i++) row[columns[i]!] = isBoolean[i] ? values[i] === 1 : values[i];
    return row as Rows[Name];
  });
}

function upsert(table: TableName): string {
  const columns = COLUMNS[table];
  // Not INSERT OR REPLACE: replacing a vehicle would delete its fill-ups through the cascade.
  return `INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns
      .slice(1)
      .map((column) => `${column} = excluded.${column}`)
      .join()}`;
}

function execute(db: Connection, change: Change, migrations: Migrations): Promise<unknown> {
  switch (change.kind) {
    case 'put':
      return db.runAsync(upsert(change.table), [JSON.stringify(change.rows)]);
    case 'delete':
      return db.runAsync(`DELETE FROM ${change.table} WHERE id = ?`, [change.id]);
    case 'activate':
      return db.runAsync('UPDATE settings SET activeVehicleId = ?', [change.vehicleId]);
    case 'erase':
      return rebuild(db, migrations);
  }
}

/** Takes over the connection: it is closed if opening fails, and otherwise when the repository is. */
export async function openSqliteRepository(db: Connection, migrations = MIGRATIONS): Promise<Repository> {
  try {
    // Both last for this connection only and write nothing, so a newer release's file stays untouched.
    await db.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrate(db, migrations);
  } catch (error) {
    // Why it would not open matters more than whether it closes.
    await db.closeAsync().catch(() => undefined);
    throw error;
  }
  return createRepository({
    select: (table, id) => select(db, table, id),
    settings: async () =>
      (await db.getFirstAsync<Settings>('SELECT activeVehicleId, schemaVersion FROM settings', []))!,
    apply: (changes) =>
      inTransaction(db, async () => {
        for (const change of changes) await execute(db, change, migrations);
      }),
    close: () => db.closeAsync(),
  });
}
