import { inTransaction, type Connection } from './connection';

/** Each migration is a list of statements, and its version is its position from 1. Never edit a released one. */
export type Migrations = readonly (readonly string[])[];

export const MIGRATIONS: Migrations = [
  [
    `CREATE TABLE vehicles (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      type TEXT NOT NULL,
      distanceUnit TEXT NOT NULL,
      volumeUnit TEXT NOT NULL,
      economyUnit TEXT NOT NULL,
      currency TEXT NOT NULL,
      tankCapacity TEXT,
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE fillUps (
      id TEXT PRIMARY KEY NOT NULL,
      vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
      date TEXT NOT NULL,
      odometer TEXT NOT NULL,
      volume TEXT NOT NULL,
      pricePerUnit TEXT NOT NULL,
      totalCost TEXT NOT NULL,
      priceEntry TEXT NOT NULL,
      isPartial INTEGER NOT NULL,
      missedBefore INTEGER NOT NULL DEFAULT 0,
      note TEXT,
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE reminders (
      id TEXT PRIMARY KEY NOT NULL,
      vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
      title TEXT NOT NULL,
      intervalDistance INTEGER,
      intervalMonths INTEGER,
      lastDoneDate TEXT NOT NULL,
      lastDoneOdometer TEXT NOT NULL,
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      activeVehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
      schemaVersion INTEGER NOT NULL
    ) STRICT`,
    'INSERT INTO settings (id, schemaVersion) VALUES (1, 0)',
  ],
];

export class NewerDatabaseError extends Error {}

async function storedVersion(db: Connection): Promise<number> {
  if (!(await db.getFirstAsync("SELECT 1 FROM sqlite_master WHERE name = 'settings'", []))) return 0;
  const settings = await db.getFirstAsync<{ schemaVersion: number }>('SELECT schemaVersion FROM settings', []);
  if (!settings) throw new Error('The settings row is missing');
  return settings.schemaVersion;
}

async function runMigration(db: Connection, migrations: Migrations, version: number): Promise<void> {
  for (const statement of migrations[version - 1]!) await db.execAsync(statement);
  await db.runAsync('UPDATE settings SET schemaVersion = ?', [version]);
}

export async function migrate(db: Connection, migrations: Migrations): Promise<void> {
  const stored = await storedVersion(db);
  if (stored > migrations.length) throw new NewerDatabaseError(`The database has version ${stored}`);
  for (let version = stored + 1; version <= migrations.length; version++) {
    await inTransaction(db, () => runMigration(db, migrations, version));
  }
}

/**
 * Empties the database, inside the caller's transaction. Deleted rows can leave old text in the unused
 * part of a table's pages, whereas dropping the table frees them whole and `secure_delete` zeroes them.
 */
export async function rebuild(db: Connection, migrations: Migrations): Promise<void> {
  for (const table of ['settings', 'reminders', 'fillUps', 'vehicles']) await db.execAsync(`DROP TABLE ${table}`);
  for (let version = 1; version <= migrations.length; version++) await runMigration(db, migrations, version);
}
