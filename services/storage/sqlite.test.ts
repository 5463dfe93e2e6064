import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { NO_RECORDS } from '@/domain/log/records';
import { GARAGE, GARAGE_2, GARAGE_3, GARAGE_4 } from '@/testing/garage';
import { madeUpLog } from '@/testing/madeUpLog';
import { fillUp } from '@/testing/records';
import { sqlJsDatabase } from '@/testing/sqlJs';

import { ERASE, put, remove } from './changes';
import { causeOf, NewerDatabaseError } from './failures';
import { readRecords } from './repository';
import { SCHEMA_STEPS } from './schemaSteps';
import { openSqliteRepository } from './sqlite';
import { fieldNamesOf, schemaOf, TABLE_NAMES } from './tables';

const VERSION_1 = readFileSync(require.resolve('./fixtures/version-1.db'));
const versionOne = () => sqlJsDatabase(new Uint8Array(VERSION_1));
const WITH_A_NEXT = [
  ...SCHEMA_STEPS,
  ['ALTER TABLE vehicles ADD COLUMN plate TEXT', "UPDATE vehicles SET plate = 'none'"],
];

test('a version 1 database opens whole', async () => {
  expect(await readRecords(await openSqliteRepository((await versionOne()).connection))).toEqual(GARAGE);
});

test('a database from a newer release is refused untouched', async () => {
  const database = await versionOne();
  await openSqliteRepository(database.connection, WITH_A_NEXT);
  const before = database.bytes();
  await expect(openSqliteRepository(database.connection)).rejects.toThrow(NewerDatabaseError);
  expect(database.bytes().equals(before)).toBe(true);
});

test('a file that is no database is refused, not taken for an empty log', async () => {
  const { connection } = await sqlJsDatabase(new Uint8Array(4096).fill(7));
  await expect(openSqliteRepository(connection)).rejects.toThrow('not a database');
});

test.each([
  ['creating the database', sqlJsDatabase, SCHEMA_STEPS, NO_RECORDS],
  ['upgrading from version 1', versionOne, SCHEMA_STEPS, GARAGE],
  ['a later migration', versionOne, WITH_A_NEXT, GARAGE],
])('%s fails at each statement in turn and leaves the file as it was', async (_name, create, migrations, contents) => {
  let failures = 0;
  let upgraded = 0;
  for (;;) {
    const database = await create();
    const before = database.bytes();
    const didFail = database.failAt(failures + 1);
    const repository = await openSqliteRepository(database.connection, migrations).catch(() => null);
    if (didFail()) {
      expect(repository).toBeNull();
      if (!database.bytes().equals(before)) upgraded++;
      expect(await readRecords(await openSqliteRepository(database.connection, migrations))).toEqual(contents);
      failures++;
      continue;
    }
    expect(await readRecords(repository)).toEqual(contents);
    expect((await repository.settings.get()).schemaVersion).toBe(migrations.length);
    break;
  }
  expect(failures).toBeGreaterThan(migrations.at(-1).length + 3);
  // The one statement after the commit, which turns foreign keys on.
  expect(upgraded).toBe(1);
});

test('erasing leaves no readable name, title or note in the file, not even of earlier edits', async () => {
  const database = await versionOne();
  const write = async (...changes) => (await openSqliteRepository(database.connection)).apply(changes);
  const noted = (note) => madeUpLog(600, 1).map((row, i) => ({ ...row, note: note.repeat(1 + (i % 9)) }));
  await write(put('fillUps', noted('first secret ')));
  await write(put('fillUps', noted('second secret ').slice(200)));
  const words = ['secret', 'Blue hatch', 'Roter Blitz', 'Oil change'];
  const readable = () => words.filter((word) => database.bytes().includes(word));
  expect(readable()).toEqual(words);
  await write(ERASE);
  expect(readable()).toEqual([]);
});

test('a version 2 database opens whole', async () => {
  const { connection } = await sqlJsDatabase(new Uint8Array(readFileSync(require.resolve('./fixtures/version-2.db'))));
  expect(await readRecords(await openSqliteRepository(connection))).toEqual({
    ...GARAGE_2,
    lastBackupDate: '2026-04-21',
    backedUpUntil: '2026-04-21T00:00:00.000Z',
  });
});

test('a version 3 database opens whole', async () => {
  const { connection } = await sqlJsDatabase(new Uint8Array(readFileSync(require.resolve('./fixtures/version-3.db'))));
  expect(await readRecords(await openSqliteRepository(connection))).toEqual(GARAGE_3);
});

test('a version 4 database opens whole', async () => {
  const { connection } = await sqlJsDatabase(new Uint8Array(readFileSync(require.resolve('./fixtures/version-4.db'))));
  expect(await readRecords(await openSqliteRepository(connection))).toEqual({
    ...GARAGE_4,
    lastBackupDate: '2026-05-02',
    backedUpUntil: '2026-05-02T12:00:01.740Z',
    backedUpBeyond: 0,
    backupReminderFrom: 0,
  });
});

describe('a later migration', () => {
  const upgrade = async (steps, database) =>
    openSqliteRepository((database ?? (await versionOne())).connection, [...SCHEMA_STEPS, steps]);
  const REBUILD = [
    `CREATE TABLE newVehicles (id TEXT PRIMARY KEY NOT NULL, name TEXT, type TEXT, distanceUnit TEXT, volumeUnit TEXT,
      economyUnit TEXT, currency TEXT, tankCapacity TEXT, createdAt TEXT, isRetired INTEGER) STRICT`,
    'INSERT INTO newVehicles SELECT * FROM vehicles',
    'DROP TABLE vehicles',
    'ALTER TABLE newVehicles RENAME TO vehicles',
  ];

  test('that rebuilds vehicles loses nothing, and deleting one still cascades', async () => {
    const repository = await upgrade(REBUILD);
    expect(await readRecords(repository)).toEqual(GARAGE);
    await repository.apply([remove('vehicles', 'car')]);
    expect((await repository.fillUps.list()).map(({ id }) => id)).toEqual(['f5']);
  });

  test('that would leave a fill-up without its vehicle is rolled back', async () => {
    const database = await versionOne();
    await expect(upgrade(["DELETE FROM vehicles WHERE id = 'car'"], database)).rejects.toThrow('without their owner');
    expect(database.bytes().equals(VERSION_1)).toBe(true);
  });

  test('that adds a table needs no more for erasing to work', async () => {
    const database = await versionOne();
    const repository = await upgrade(
      [...REBUILD, 'CREATE TABLE tyres (vehicleId TEXT REFERENCES vehicles (id))'],
      database,
    );
    await database.connection.execAsync("INSERT INTO tyres VALUES ('car')");
    await repository.apply([ERASE, put('vehicles', GARAGE.vehicles)]);
    expect(await database.connection.getAllAsync('SELECT * FROM tyres', [])).toEqual([]);
    expect(await readRecords(repository)).toEqual({ ...NO_RECORDS, vehicles: GARAGE.vehicles });
  });
});

test('the database has exactly the tables, columns and cascades that are declared', async () => {
  const { connection: db } = await sqlJsDatabase();
  await openSqliteRepository(db);
  const names = async (sql) => (await db.getAllAsync(sql, [])).map(({ name }) => name).sort();
  expect(await names("SELECT name FROM sqlite_master WHERE type = 'table'")).toEqual(
    [...TABLE_NAMES, 'settings'].sort(),
  );
  for (const table of TABLE_NAMES) {
    const { parent, link } = schemaOf(table);
    expect(await names(`PRAGMA table_info(${table})`)).toEqual(fieldNamesOf(table).sort());
    expect(await db.getAllAsync(`PRAGMA foreign_key_list(${table})`, [])).toMatchObject(
      [
        link && { from: link.field, table: link.table, on_delete: 'SET NULL' },
        parent && { from: parent.field, table: parent.table, on_delete: 'CASCADE' },
      ].filter(Boolean),
    );
  }
});

test('ids that version 1 stored with half a surrogate pair can be edited after the upgrade', async () => {
  const { connection } = await versionOne();
  const broken = `'"car\\ud800"' ->> '$'`;
  await connection.execAsync(`UPDATE vehicles SET id = ${broken} WHERE id = 'car';
    UPDATE fillUps SET vehicleId = ${broken} WHERE vehicleId = 'car'; UPDATE reminders SET vehicleId = ${broken} WHERE id = 'r1';
    UPDATE fillUps SET id = ${broken} WHERE id = 'f1'`);
  const repository = await openSqliteRepository(connection);
  const before = await readRecords(repository);
  await repository.apply(TABLE_NAMES.map((table) => put(table, before[table])));
  expect(await readRecords(repository)).toEqual(before);
  expect(before.fillUps.filter(({ vehicleId }) => vehicleId === before.vehicles[0].id)).toHaveLength(4);
});

test('a damaged version 1 file is told apart, and not upgraded', async () => {
  const bytes = new Uint8Array(VERSION_1).fill(0, -4096);
  const database = await sqlJsDatabase(bytes.slice());
  expect(causeOf(await openSqliteRepository(database.connection).catch((error) => error))).toBe('damaged');
  expect(database.bytes().equals(bytes)).toBe(true);
});

test('a database from version 2 takes a fill-up with no reading', async () => {
  const { connection } = await sqlJsDatabase(new Uint8Array(readFileSync(require.resolve('./fixtures/version-2.db'))));
  const row = fillUp('2026-04-20', null, 30);
  await (await openSqliteRepository(connection)).fillUps.put(row);
  expect(await (await openSqliteRepository(connection)).fillUps.list()).toEqual([...GARAGE_2.fillUps, row]);
});

test.each([
  ['version1', '551432f439ced97b'],
  ['version2', '1d2e737fdb9a825b'],
  ['version3', '2d6e6ab5b59b9226'],
  ['version4', '1ce80c4e4e8a583e'],
])('the released steps of %s are as they were, and import no code', (name, digest) => {
  const source = readFileSync(require.resolve(`./released/${name}`), 'utf8');
  expect(source).not.toMatch(/^import (?!type )/m);
  expect(createHash('sha256').update(source.replace(/\s/g, '')).digest('hex').slice(0, 16)).toBe(digest);
});

test('an emptied file is damage where a log is expected, and stays empty', async () => {
  const database = await sqlJsDatabase();
  expect(
    causeOf(await openSqliteRepository(database.connection, SCHEMA_STEPS, async () => false).catch((error) => error)),
  ).toBe('damaged');
  expect(await database.connection.getAllAsync('SELECT * FROM sqlite_master', [])).toEqual([]);
});

test('a damaged column name is named as damage', async () => {
  const database = await versionOne();
  await openSqliteRepository(database.connection);
  const { connection } = await sqlJsDatabase(
    Buffer.from(database.bytes().toString('latin1').replace('totalCost', 'tot4lCost'), 'latin1'),
  );
  expect(causeOf(await readRecords(await openSqliteRepository(connection)).catch((error) => error))).toBe('damaged');
});
