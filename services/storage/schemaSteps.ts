import type { Connection } from './connection';
import type { LooseRow } from './tables';
import { servicesOfVersion1 } from './upgrades';

/** The steps that make each version of the database from the one before. Never edit a released version's. */
export type SchemaSteps = readonly (readonly (string | ((db: Connection) => Promise<unknown>))[])[];

async function moveServicesOutOfReminders(db: Connection): Promise<void> {
  const reminders = await db.getAllAsync<LooseRow>('SELECT * FROM reminders ORDER BY rowid', []);
  if (reminders.length === 0) return;
  const fillUps = await db.getAllAsync<LooseRow>('SELECT vehicleId, odometer, createdAt FROM fillUps', []);
  await db.runAsync(
    `INSERT INTO services (id, reminderId, date, odometer, createdAt)
     SELECT value ->> 'id', value ->> 'reminderId', value ->> 'date', value ->> 'odometer', value ->> 'createdAt'
     FROM json_each(?)`,
    [JSON.stringify(servicesOfVersion1(reminders, fillUps))],
  );
}

/** A restored id could hold half a surrogate pair, which reads back as another id. Its bytes in hex are as unique. */
function respellBrokenIds(table: string, column: string): string {
  return `UPDATE ${table} SET ${column} = hex(${column}) WHERE hex(${column}) GLOB '*ED[AB]*'`;
}

export const SCHEMA_STEPS: SchemaSteps = [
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
  [
    respellBrokenIds('vehicles', 'id'),
    respellBrokenIds('fillUps', 'id'),
    respellBrokenIds('fillUps', 'vehicleId'),
    respellBrokenIds('reminders', 'id'),
    respellBrokenIds('reminders', 'vehicleId'),
    respellBrokenIds('settings', 'activeVehicleId'),
    `CREATE TABLE newFillUps (
      id TEXT PRIMARY KEY NOT NULL,
      vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
      date TEXT NOT NULL,
      odometer TEXT NOT NULL,
      volume TEXT NOT NULL,
      pricePerUnit TEXT,
      totalCost TEXT,
      priceEntry TEXT NOT NULL,
      isPartial INTEGER NOT NULL,
      missedBefore INTEGER NOT NULL,
      note TEXT,
      createdAt TEXT NOT NULL,
      isConfirmed INTEGER NOT NULL
    ) STRICT`,
    'INSERT INTO newFillUps SELECT *, 0 FROM fillUps ORDER BY rowid',
    'DROP TABLE fillUps',
    'ALTER TABLE newFillUps RENAME TO fillUps',
    `CREATE TABLE services (
      id TEXT PRIMARY KEY NOT NULL,
      reminderId TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
      date TEXT NOT NULL,
      odometer TEXT,
      borrowsOdometer INTEGER NOT NULL DEFAULT 0,
      isConfirmed INTEGER NOT NULL DEFAULT 0,
      note TEXT,
      createdAt TEXT NOT NULL
    ) STRICT`,
    moveServicesOutOfReminders,
    'ALTER TABLE reminders DROP COLUMN lastDoneDate',
    'ALTER TABLE reminders DROP COLUMN lastDoneOdometer',
    'ALTER TABLE settings ADD COLUMN lastBackupDate TEXT',
  ],
];
