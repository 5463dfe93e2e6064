// Released, and so never edited.

export const TO_VERSION_3 = [
  'ALTER TABLE vehicles ADD COLUMN isRetired INTEGER NOT NULL DEFAULT 0',
  `CREATE TABLE newFillUps (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    odometer TEXT,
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
  'INSERT INTO newFillUps SELECT * FROM fillUps ORDER BY rowid',
  'DROP TABLE fillUps',
  'ALTER TABLE newFillUps RENAME TO fillUps',
  'ALTER TABLE reminders ADD COLUMN isFixedDate INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE reminders ADD COLUMN firstDueDate TEXT',
  'ALTER TABLE reminders ADD COLUMN firstDueOdometer TEXT',
  `CREATE TABLE newServices (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    reminderId TEXT REFERENCES reminders (id) ON DELETE SET NULL,
    title TEXT NOT NULL,
    date TEXT NOT NULL,
    odometer TEXT,
    borrowsOdometer INTEGER NOT NULL,
    cost TEXT,
    renewedUntil TEXT,
    isConfirmed INTEGER NOT NULL,
    note TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  `INSERT INTO newServices
   SELECT s.id, coalesce(r.vehicleId, ''), r.id, coalesce(r.title, 'Service'), s.date, s.odometer, s.borrowsOdometer,
     NULL, NULL, s.isConfirmed, s.note, s.createdAt
   FROM services s LEFT JOIN reminders r ON r.id = s.reminderId ORDER BY s.rowid`,
  'DROP TABLE services',
  'ALTER TABLE newServices RENAME TO services',
  'ALTER TABLE settings ADD COLUMN backedUpUntil TEXT',
  'ALTER TABLE settings ADD COLUMN backedUpBeyond INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE settings ADD COLUMN backupReminderFrom INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE settings ADD COLUMN newestLostAt TEXT',
  "UPDATE settings SET backedUpUntil = lastBackupDate || 'T00:00:00.000Z'",
];
