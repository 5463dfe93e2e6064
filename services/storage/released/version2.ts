// Released, and so never edited. It imports no code, which a later edit could change.
import type { Connection } from '../connection';
import type { LooseRow } from '../tables';

// Version 1 kept a reminder's last service in the reminder. Databases and backups are upgraded alike.
// The rows have not been checked yet, so whatever is wrong with them is carried over to be found afterwards.

interface LogStart {
  odometer: bigint;
  createdAt: number;
}

function millionths(decimal: string): bigint {
  const [integer, fraction = ''] = decimal.split('.');
  return BigInt(integer + fraction.padEnd(6, '0'));
}

function startsOfLogs(fillUps: readonly LooseRow[]): Map<unknown, LogStart> {
  const starts = new Map<unknown, LogStart>();
  for (const row of fillUps) {
    if (typeof row.odometer !== 'string' || !/^\d+(?:\.\d{1,6})?$/.test(row.odometer)) continue;
    const [odometer, createdAt] = [millionths(row.odometer), Date.parse(String(row.createdAt))];
    const start = starts.get(row.vehicleId) ?? { odometer, createdAt };
    if (odometer < start.odometer) start.odometer = odometer;
    if (createdAt < start.createdAt) start.createdAt = createdAt;
    starts.set(row.vehicleId, start);
  }
  return starts;
}

/**
 * Version 1 stored 0 where a reminder by time was given no reading, and kept it if a distance was added later.
 * That shows as a reminder that is older than its vehicle's log and was past its distance before the log began.
 */
function isUnenteredZero({ intervalDistance, createdAt }: LooseRow, start: LogStart | undefined): boolean {
  if (!Number.isInteger(intervalDistance)) return true;
  return (
    !!start &&
    Date.parse(String(createdAt)) <= start.createdAt &&
    start.odometer > BigInt(Number(intervalDistance)) * 1_000_000n
  );
}

/** Each reminder's one service, under the reminder's own id. */
export function servicesOfVersion1(reminders: readonly LooseRow[], fillUps: readonly LooseRow[]): LooseRow[] {
  const isZero = ({ lastDoneOdometer }: LooseRow) =>
    typeof lastDoneOdometer === 'string' && /^[0.]+$/.test(lastDoneOdometer);
  const starts = startsOfLogs(reminders.some(isZero) ? fillUps : []);
  return reminders.map((reminder) => ({
    id: reminder.id,
    reminderId: reminder.id,
    date: reminder.lastDoneDate,
    odometer:
      isZero(reminder) && isUnenteredZero(reminder, starts.get(reminder.vehicleId)) ? null : reminder.lastDoneOdometer,
    borrowsOdometer: false,
    isConfirmed: false,
    note: null,
    createdAt: reminder.createdAt,
  }));
}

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

export const TO_VERSION_2 = [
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
];
