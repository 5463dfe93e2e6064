import * as fc from 'fast-check';

import { computeFigures } from '@/domain/figures/figures';
import { NO_RECORDS } from '@/domain/log/records';
import { writeBackup } from '@/services/storage/backupFormat';
import { readRecords } from '@/services/storage/repository';
import { openSqliteRepository } from '@/services/storage/sqlite';
import { GARAGE } from '@/testing/garage';
import { histories } from '@/testing/histories';
import { adding, NOTHING } from '@/testing/imports';
import { MemoryDatabase } from '@/testing/memoryDatabase';
import { fillUp, inIdOrder, records, vehicle, weekly } from '@/testing/records';
import { sqlJsDatabase } from '@/testing/sqlJs';

import { historyOf } from './derive';
import * as everything from './edits/everything';
import * as fillUpEdits from './edits/fillUps';
import * as reminderEdits from './edits/reminders';
import * as vehicleEdits from './edits/vehicles';
import { Store } from './store';

const edits = { ...everything, ...fillUpEdits, ...reminderEdits, ...vehicleEdits };

async function storeWith(stored) {
  const database = new MemoryDatabase(stored);
  return { database, store: await Store.open(database.open) };
}

describe('switching the economy unit', () => {
  const onCar = { ...GARAGE, activeVehicleId: 'car' };
  const stored = (database) => database.records.vehicles.map((row) => row.economyUnit);

  test('shows at once, is stored afterwards, and leaves other vehicles alone', async () => {
    const { store, database } = await storeWith(onCar);
    const saving = store.switchEconomyUnit('car', 'kmL');
    expect([store.economyUnit(), stored(database)]).toEqual(['kmL', ['l100km', 'mpgUK']]);
    await saving;
    expect(stored(database)).toEqual(['kmL', 'mpgUK']);
  });

  test('after rapid taps the last wins, and no earlier one flickers back', async () => {
    const { store, database } = await storeWith(onCar);
    const taps = [store.switchEconomyUnit('car', 'kmL')];
    await Promise.resolve();
    taps.push(store.switchEconomyUnit('car', 'mpgUK'), store.switchEconomyUnit('car', 'mpgUS'));
    const seen = new Set();
    store.subscribe(() => seen.add(store.economyUnit()));
    await Promise.all(taps);
    expect([[...seen], stored(database)[0]]).toEqual([['mpgUS'], 'mpgUS']);
  });

  test('returns to the stored unit if the write fails', async () => {
    const { store, database } = await storeWith(onCar);
    database.failNextWrite = true;
    await expect(store.switchEconomyUnit('car', 'kmL')).rejects.toThrow();
    expect([store.economyUnit(), stored(database)[0]]).toEqual(['l100km', 'l100km']);
  });
});

test.each([
  ['a', 'a', 'b'],
  ['c', 'c', 'a'],
  ['a', 'b', 'a'],
])('with %s active, deleting %s leaves %s active', async (activeVehicleId, deleted, next) => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => vehicle({ id }));
  const { store } = await storeWith(records({ vehicles: [b, a, c], activeVehicleId }));
  await store.commit(edits.deleteVehicle(deleted));
  expect(store.records.activeVehicleId).toBe(next);
});

test('a backup with no active vehicle starts on its oldest', async () => {
  const { store } = await storeWith(NO_RECORDS);
  await store.commit(edits.replaceEverything({ ...GARAGE, activeVehicleId: null }));
  expect(store.records.activeVehicleId).toBe('car');
});

test('deleting a marked fill-up keeps the gap out of the figures', async () => {
  const fillUps = weekly(40, 30, 30, 35).map((row, i) => ({ ...row, missedBefore: i === 1 }));
  const { store } = await storeWith(records({ fillUps }));
  await store.commit(edits.deleteFillUp(fillUps[1].id));
  expect(historyOf(store.records, 'car').tanks.map(({ volume }) => volume)).toEqual([35_000_000]);
});

test('adding then deleting an unmarked fill-up restores every figure', async () => {
  await fc.assert(
    fc.asyncProperty(histories, fc.nat(40), fc.boolean(), async (fillUps, hundreds, isPartial) => {
      const { store } = await storeWith(records({ fillUps }));
      const before = computeFigures(historyOf(store.records, 'car'));
      const extra = fillUp('2026-03-01', hundreds * 100, 17, { isPartial });
      await store.commit(edits.saveFillUp(extra));
      expect(historyOf(store.records, 'car').fillUps).toHaveLength(fillUps.length + 1);
      await store.commit(edits.deleteFillUp(extra.id));
      expect(computeFigures(historyOf(store.records, 'car'))).toEqual(before);
    }),
    { seed: 7, numRuns: 200 },
  );
});

const [car, bike] = GARAGE.vehicles;
const inMiles = { ...car, distanceUnit: 'mi' };
const another = records({ vehicles: [vehicle({ id: 'car', name: 'Other' })], fillUps: weekly(40, 30) });
const withGap = { ...GARAGE.fillUps[2], missedBefore: true };

test.each([
  [
    'deleting a vehicle',
    edits.deleteVehicle('bike'),
    { vehicles: [car], fillUps: GARAGE.fillUps.slice(0, 4), activeVehicleId: 'car' },
  ],
  [
    'converting units',
    edits.saveVehicle(inMiles, 'convert'),
    {
      vehicles: [inMiles, bike],
      fillUps: ['6213.711922', '6338.296846', '6524.397518', '7207.90583', '6213.711922'].map((odometer) => ({
        odometer,
      })),
      reminders: [{ intervalDistance: 6214 }, GARAGE.reminders[1]],
    },
  ],
  [
    'adding a vehicle',
    edits.saveVehicle(vehicle({ id: 'van' }), 'reinterpret'),
    { vehicles: [car, bike, { id: 'van' }], activeVehicleId: 'van' },
  ],
  ['passing on a mark', edits.deleteFillUp('f2', { leavesGap: true }), { fillUps: [{ id: 'f1' }, withGap, {}, {}] }],
  [
    'importing',
    edits.joinLog({
      ...NOTHING,
      vehicles: [vehicle({ id: 'van' })],
      fillUps: [fillUp('2026-03-01', 1, 1, { vehicleId: 'van' })],
    }),
    { activeVehicleId: 'van' },
  ],
  ['restoring', edits.replaceEverything(another), another],
  ['deleting all data', edits.deleteEverything, NO_RECORDS],
])('%s is wholly before or wholly after, whichever statement fails', async (_name, edit, after) => {
  const database = await sqlJsDatabase();
  const repository = await openSqliteRepository(database.connection);
  const store = await Store.open(async () => repository);
  await store.commit(edits.replaceEverything(GARAGE));

  let failures = 0;
  for (;;) {
    const didFail = database.failAt(failures + 1);
    const [{ status }] = await Promise.allSettled([store.commit(edit)]);
    if (!didFail()) break;
    failures++;
    expect([status, store.records, await readRecords(repository)]).toEqual(['rejected', GARAGE, GARAGE]);
  }
  expect(failures).toBeGreaterThanOrEqual(4);
  expect(store.records).toMatchObject(after);
  await repository.close();
  expect(await readRecords(await openSqliteRepository(database.connection))).toEqual(store.records);
});

test('the ids of what is deleted are remembered and backed up, until that is undone', async () => {
  const { store } = await storeWith(GARAGE);
  await store.commit(edits.deleteFillUp('f1'));
  const undo = await store.commit(edits.deleteVehicle('bike'));
  expect(JSON.parse(writeBackup(store.records)).deletedIds).toEqual(['f1', 'bike']);
  await store.commit(undo);
  expect(store.records.deletedIds).toEqual(['f1']);
  await store.commit(await store.commit(adding([fillUp('2026-05-01', 12000, 30)])));
  expect(store.records.deletedIds).toEqual(['f1']);
});

describe('undo', () => {
  test('refuses once anything else has been stored, and so does a second undo', async () => {
    const { store } = await storeWith(GARAGE);
    const undoDeletion = await store.commit(edits.deleteFillUp('f1'));
    const undoConversion = await store.commit(edits.saveVehicle(inMiles, 'convert'));
    const converted = store.records;
    await expect(store.commit(undoDeletion)).rejects.toMatchObject({ refusal: { code: 'undoLapsed' } });
    expect(store.records).toBe(converted);
    await store.commit(undoConversion);
    await expect(store.commit(undoConversion)).rejects.toMatchObject({ refusal: { code: 'undoLapsed' } });
  });

  test('outlasts a change of vehicle or economy unit and a backup, which it leaves as they are', async () => {
    const { store } = await storeWith({ ...GARAGE, activeVehicleId: 'car' });
    const undo = await store.commit(edits.saveVehicle(inMiles, 'convert'));
    await store.switchEconomyUnit('car', 'kmL');
    await store.commit(edits.chooseVehicle('bike'));
    await store.commit(edits.noteBackup('2026-05-01'));
    await store.commit(undo);
    const { fillUps, reminders } = GARAGE;
    expect(store.records).toMatchObject({
      vehicles: [{ ...car, economyUnit: 'kmL' }, bike],
      fillUps,
      reminders,
      activeVehicleId: 'bike',
      lastBackupDate: '2026-05-01',
    });
  });

  test('of an import leaves an active vehicle, even if the driver has moved to one that it brought', async () => {
    const { store } = await storeWith(GARAGE);
    const undo = await store.commit(
      edits.joinLog({
        ...NOTHING,
        vehicles: ['van', 'bus'].map((id) => vehicle({ id })),
        fillUps: [fillUp('2026-03-01', 1, 1, { vehicleId: 'van' })],
      }),
    );
    await store.commit(edits.chooseVehicle('bus'));
    await store.commit(undo);
    expect(store.records).toEqual(GARAGE);
  });

  test('is kept for replacing everything, and not for deleting it', async () => {
    const { store } = await storeWith(GARAGE);
    await store.commit(await store.commit(edits.replaceEverything(another, { isSaved: true })));
    expect(inIdOrder(store.records)).toEqual(inIdOrder(GARAGE));
    expect(await store.commit(edits.deleteEverything)).toBeNull();
  });
});

describe('what could not be restored is not stored', () => {
  test('such as an amount that a conversion takes past 40 digits', async () => {
    const stored = records({ vehicles: [inMiles], fillUps: [fillUp('2026-03-01', '9'.repeat(40), 1)] });
    const { store, database } = await storeWith(stored);
    await expect(store.commit(edits.saveVehicle(car, 'convert'))).rejects.toMatchObject({
      refusal: { code: 'invalid', field: 'odometer', rule: { code: 'notNegative' } },
    });
    expect(database.records).toBe(stored);
  });

  test('such as a field that has no column', async () => {
    const { store } = await storeWith(GARAGE);
    await expect(store.commit(edits.saveVehicle({ ...car, plate: 'AB 12' }, 'convert'))).rejects.toThrow(
      'no column plate',
    );
  });

  test('such as more than a backup can hold, though what is there can still be deleted', async () => {
    const noted = (count) => weekly(...Array(count).fill(30)).map((row) => ({ ...row, note: '⛽'.repeat(10_000_000) }));
    const { store } = await storeWith(records());
    await expect(store.commit(adding(noted(4)))).rejects.toMatchObject({
      refusal: { code: 'logTooLarge', megabytes: 100 },
    });
    const full = (await storeWith(records({ fillUps: noted(5) }))).store;
    await full.commit(edits.deleteFillUp(full.records.fillUps[0].id));
    expect(full.records.fillUps).toHaveLength(4);
  });
});
