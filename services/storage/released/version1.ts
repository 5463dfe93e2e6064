// Released, and so never edited.

export const TO_VERSION_1 = [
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
];
