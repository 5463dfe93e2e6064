import { countNotBackedUp } from '@/domain/log/backupNeed';
import { writeBackup } from '@/services/storage/backupFormat';
import { openSqliteRepository } from '@/services/storage/sqlite';
import { historyOf } from '@/services/store/derive';
import { noteBackup, replaceEverything } from '@/services/store/edits/everything';
import { saveFillUp } from '@/services/store/edits/fillUps';
import { saveVehicle } from '@/services/store/edits/vehicles';
import { Store } from '@/services/store/store';
import { readBackup } from '@/services/transfer/backup/read';
import { chosen } from '@/testing/imports';
import { records, reminder, weekly } from '@/testing/records';
import { sqlJsDatabase } from '@/testing/sqlJs';

import { settleUnreadable } from './unreadable';

const LOG = records({ fillUps: weekly(40, 30, 30, 30, 30, 30), reminders: [reminder()] });
const tanksIn = (store) =>
  historyOf(store.records, 'car').tanks.map(({ distance, volume }) => [distance / 1e6, volume / 1e6]);

async function databaseWith(stored) {
  const database = await sqlJsDatabase();
  const open = () => Store.open(() => openSqliteRepository(database.connection));
  await (await open()).commit(replaceEverything(stored));
  return { database, open };
}

async function damagedBy(sql) {
  const { database, open } = await databaseWith(LOG);
  await database.connection.execAsync(`PRAGMA foreign_keys = OFF; ${sql}`);
  return open();
}

describe.each([
  ['odometer', '51z00'],
  ['date', '2026-92-15'],
  ['volume', '0'],
  ['totalCost', '5,4'],
  ['isPartial', 7],
])('a fill-up whose %s is %s', (field, value) => {
  const open = () => damagedBy(`UPDATE fillUps SET ${field} = '${value}' WHERE odometer = '11000'`);

  test('is reported, enters no figure, and leaves a log that can be backed up', async () => {
    const store = await open();
    expect(store.unreadable).toMatchObject([{ table: 'fillUps', field, value, isShown: false }]);
    expect(tanksIn(store)).toEqual(Array(3).fill([500, 30]));
    expect((await readBackup(chosen(writeBackup(store.records)))).records).toEqual(store.records);
  });

  test('can be entered again, which closes its gap', async () => {
    const store = await open();
    await store.commit(saveFillUp(LOG.fillUps[2]));
    expect([store.unreadable, store.records]).toEqual([[], LOG]);
  });

  test('can be deleted, which leaves its gap marked', async () => {
    const store = await open();
    await store.commit(settleUnreadable(store.unreadable[0]));
    expect([store.unreadable, tanksIn(store)]).toEqual([[], Array(3).fill([500, 30])]);
  });
});

test('a value that enters no figure gets a stand-in, and hides nothing', async () => {
  const store = await damagedBy("UPDATE vehicles SET type = 'c@r', tankCapacity = '4x'");
  expect([store.unreadable, store.records.fillUps]).toMatchObject([[{ field: 'type', isShown: true }], LOG.fillUps]);
  await store.commit(settleUnreadable(store.unreadable[0]));
  expect([store.unreadable, store.records.vehicles]).toMatchObject([[], [{ type: 'other', tankCapacity: null }]]);
});

test('a vehicle whose unit cannot be read comes back with all its records once it is mended', async () => {
  const store = await damagedBy("UPDATE vehicles SET distanceUnit = 'k#'");
  expect([store.unreadable.length, store.records.fillUps, store.records.activeVehicleId]).toEqual([1, [], null]);
  await store.commit(saveVehicle(LOG.vehicles[0], 'reinterpret'));
  expect(store.records).toEqual(LOG);
});

test('a fill-up whose vehicle is gone is reported', async () => {
  const store = await damagedBy("UPDATE fillUps SET vehicleId = 'cat' WHERE odometer = '10000'");
  expect(store.unreadable).toMatchObject([{ field: 'vehicleId', value: 'cat' }]);
});

test('a fill-up whose vehicle cannot be read leaves no tank across it', async () => {
  const store = await damagedBy("UPDATE fillUps SET vehicleId = 'cat' WHERE odometer = '11000'");
  expect(tanksIn(store)).toEqual(Array(3).fill([500, 30]));
});

test('what an unreadable vehicle hides is counted', async () => {
  const store = await damagedBy("UPDATE vehicles SET distanceUnit = 'k#'");
  expect(store.leftOut).toEqual({ vehicles: 1, fillUps: 6, reminders: 1, services: 1 });
});

test('what can be read of a fill-up is converted with its vehicle, and comes back with Undo', async () => {
  const store = await damagedBy("UPDATE fillUps SET odometer = '51z00' WHERE odometer = '10000'");
  const undo = await store.commit(saveVehicle({ ...LOG.vehicles[0], volumeUnit: 'galUS' }, 'convert'));
  expect(store.unreadable[0]).toMatchObject({
    value: '51z00',
    readable: { volume: '10.566882', pricePerUnit: '6.813741' },
  });
  await store.commit(undo);
  expect(store.unreadable[0].readable).toMatchObject({ volume: '40', pricePerUnit: '1.80' });
});

test('Undo of a replace brings back a damaged vehicle with the records that it hides', async () => {
  const store = await damagedBy("UPDATE vehicles SET distanceUnit = 'kn'");
  await store.commit(await store.commit(replaceEverything(records())));
  expect(store.unreadable).toMatchObject([{ table: 'vehicles', value: 'kn' }]);
  expect(store.leftOut).toEqual({ vehicles: 1, fillUps: 6, reminders: 1, services: 1 });
});

test('a damaged reminder leaves its services in the history', async () => {
  const store = await damagedBy('UPDATE reminders SET intervalDistance = 0');
  expect(store.records).toMatchObject({ reminders: [], services: [{ title: 'Oil change', reminderId: null }] });
});

test('Undo outlasts a save that changes nothing, and a backup that lacks what it brings back', async () => {
  const store = await (await databaseWith(LOG)).open();
  const undo = await store.commit(replaceEverything({ ...LOG, fillUps: LOG.fillUps.slice(0, 2) }));
  await store.commit(saveFillUp({ ...LOG.fillUps[1] }));
  await store.commit(noteBackup('2026-05-01'));
  await store.commit(undo);
  expect([store.records.fillUps.length, countNotBackedUp(store.records)]).toEqual([6, 4]);
});
