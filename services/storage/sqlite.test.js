import { readFileSync } from 'node:fs';

import { NO_RECORDS } from '@/services/domain/records';
import { GARAGE } from '@/testing/garage';
import { madeUpLog } from '@/testing/madeUpLog';
import { sqlJsDatabase } from '@/testing/sqlJs';

import { ERASE, put } from './changes';
import { MIGRATIONS, NewerDatabaseError } from './migrations';
import { readRecords } from './repository';
import { openSqliteRepository } from './sqlite';

const VERSION_1 = readFileSync(require.resolve('./fixtures/version-1.db'));
const versionOne = () => sqlJsDatabase(new Uint8Array(VERSION_1));
const WITH_A_NEXT = [
  ...MIGRATIONS,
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
  ['creating the database', sqlJsDatabase, MIGRATIONS, NO_RECORDS],
  ['a later migration', versionOne, WITH_A_NEXT, GARAGE],
])('%s fails at each statement in turn and leaves the file as it was', async (_name, create, migrations, contents) => {
  const database = await create();
  const before = database.bytes();
  let failures = 0;
  for (;;) {
    const didFail = database.failAt(failures + 1);
    const repository = await openSqliteRepository(database.connection, migrations).catch(() => null);
    if (didFail()) {
      expect(repository).toBeNull();
      expect(database.bytes().equals(before)).toBe(true);
      failures++;
      continue;
    }
    expect(await readRecords(repository)).toEqual(contents);
    expect((await repository.settings.get()).schemaVersion).toBe(migrations.length);
    break;
  }
  expect(failures).toBeGreaterThan(migrations.at(-1).length + 3);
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
