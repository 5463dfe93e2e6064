import { readFileSync } from 'node:fs';

import { rescueRecords } from '@/services/storage/rescue';
import { openSqliteRepository } from '@/services/storage/sqlite';
import { readBackup } from '@/services/transfer/backup/read';
import { writeBackup } from '@/services/transfer/backup/write';
import { GARAGE } from '@/testing/garage';
import { chosen } from '@/testing/imports';
import { madeUpLog } from '@/testing/madeUpLog';
import { records, reminder, weekly } from '@/testing/records';
import { sqlJsDatabase } from '@/testing/sqlJs';

import { historyOf } from './derive';
import { replaceEverything } from './edits/everything';
import { saveFillUp } from './edits/fillUps';
import { saveVehicle } from './edits/vehicles';
import { Store } from './store';
import { checkRescued, settleUnreadable } from './unreadable';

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
    expect(await readBackup(chosen(writeBackup(store.records)))).toEqual(store.records);
  });

  test('can be entered again, which closes its gap', async () => {
    const store = await open();
    await store.commit(saveFillUp(LOG.fillUps[2]));
    expect([store.unreadable, store.records]).toEqual([[], LOG]);
  });

  test('can be deleted, which leaves its gap marked', async () => {
    const store = await open();
    expect(await store.commit(settleUnreadable(store.unreadable[0]))).toBeNull();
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

describe('a rescue', () => {
  const PAGE = 4096;
  async function rescue(bytes) {
    const database = await sqlJsDatabase(new Uint8Array(bytes));
    const rescued = checkRescued(await rescueRecords(database.connection));
    expect(database.bytes().equals(bytes)).toBe(true);
    return rescued;
  }

  test('keeps all but the rows of whichever page is lost, and can be restored', async () => {
    const stored = records({ fillUps: madeUpLog(300, 4), reminders: [reminder()] });
    const sound = (await databaseWith(stored)).database.bytes();
    const kept = [];
    for (let page = 1; page < sound.length / PAGE; page++) {
      const rescued = await rescue(Buffer.from(sound).fill(0, page * PAGE, (page + 1) * PAGE));
      expect(await readBackup(chosen(writeBackup(rescued)))).toEqual(rescued);
      kept.push(rescued.fillUps.length);
      // No tank reaches across a hole.
      const trueStarts = new Map(
        historyOf(stored, 'car').tanks.map((tank) => [tank.end.odometer, tank.start.odometer]),
      );
      for (const tank of historyOf(rescued, 'car').tanks)
        expect(tank.start.odometer).toBe(trueStarts.get(tank.end.odometer));
    }
    // Only the pages that hold the vehicle, and the root of the fill-ups, lose more than their own rows.
    expect(kept.filter((count) => count < 260)).toEqual([0, 0]);
    expect(kept.filter((count) => count < 300).length).toBeGreaterThan(8);
  });

  test('reads a version 1 file too', async () => {
    const bytes = readFileSync(require.resolve('../storage/fixtures/version-1.db'));
    expect(await rescue(bytes.fill(0, bytes.length - PAGE))).toEqual({ ...GARAGE, activeVehicleId: 'car' });
  });
});
