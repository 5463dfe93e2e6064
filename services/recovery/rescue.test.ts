import { readFileSync } from 'node:fs';

import { NO_SETTINGS } from '@/domain/log/records';
import { writeBackup } from '@/services/storage/backupFormat';
import { openSqliteRepository } from '@/services/storage/sqlite';
import { historyOf } from '@/services/store/derive';
import { replaceEverything } from '@/services/store/edits/everything';
import { deleteFillUp } from '@/services/store/edits/fillUps';
import { saveVehicle } from '@/services/store/edits/vehicles';
import { Store } from '@/services/store/store';
import { readBackup } from '@/services/transfer/backup/read';
import { GARAGE, GARAGE_2, GARAGE_3 } from '@/testing/garage';
import { chosen } from '@/testing/imports';
import { madeUpLog } from '@/testing/madeUpLog';
import { AWKWARD_TEXTS, fillUp, inIdOrder, records, reminder, vehicle } from '@/testing/records';
import { sqlJsDatabase } from '@/testing/sqlJs';

import { lostVehicles, rescueLog } from './rescue';
import { salvage } from './salvage';

const PAGE = 4096;

async function fileOf(stored, ...edits) {
  const database = await sqlJsDatabase();
  const store = await Store.open(() => openSqliteRepository(database.connection));
  for (const edit of [replaceEverything(stored), ...edits]) await store.commit(edit);
  return database.bytes();
}

/** The driver gives each lost vehicle's units rightly. */
function rescue(bytes, copy = null) {
  const found = salvage(bytes);
  return rescueLog(
    found,
    copy,
    lostVehicles(found, copy).map(({ readable }) => vehicle(readable)),
  );
}

const withoutPage = (bytes, page) => Buffer.from(bytes).fill(0, page * PAGE, (page + 1) * PAGE);
const pagesOf = (bytes) => Array.from({ length: bytes.length / PAGE }, (_, page) => page);
const tanksOf = (log) =>
  log.vehicles.flatMap(({ id }) =>
    historyOf(log, id).tanks.map(({ start, end, volume }) => `${id} ${start.odometer} ${end.odometer} ${volume}`),
  );
function falseTanks(rescued, sound) {
  const real = new Set(tanksOf(sound));
  return tanksOf(rescued).filter((tank) => !real.has(tank));
}

const [CAR, VAN] = [madeUpLog(200, 4), madeUpLog(200, 5, undefined, 'van')];
const IN_TURN = CAR.flatMap((row, i) => [row, VAN[i]]);
const garageOf = (fillUps) =>
  records({ vehicles: [vehicle(), vehicle({ id: 'van', name: 'Van' })], fillUps, reminders: [reminder()] });

test('with a copy at hand, no page costs anything older than the copy or makes a false tank', async () => {
  const stored = garageOf(IN_TURN);
  const copy = { ...stored, fillUps: IN_TURN.slice(0, 300) };
  const copied = new Set(copy.fillUps.map(({ id }) => id));
  const sound = await fileOf(stored);
  for (const page of pagesOf(sound)) {
    const { records: rescued } = rescue(withoutPage(sound, page), copy);
    const fromCopy = rescued.fillUps.filter(({ id }) => copied.has(id));
    expect(inIdOrder({ ...rescued, fillUps: fromCopy })).toMatchObject(inIdOrder(copy));
    expect(rescued.fillUps.length).toBeGreaterThan(360);
    expect(falseTanks(rescued, stored)).toEqual([]);
  }
});

test.each([
  ['in turn', IN_TURN],
  ['newest first', IN_TURN.toReversed()],
  ['one vehicle after the other', [...CAR, ...VAN]],
  ['in no order', IN_TURN.map((_, i) => IN_TURN[(i * 157) % 400])],
])(
  'with no copy and the rows stored %s, a page costs only its own rows, and no tank spans them',
  async (_how, fillUps) => {
    const stored = garageOf(fillUps);
    const sound = await fileOf(stored);
    let lossy = 0;
    for (const page of pagesOf(sound)) {
      const { records: rescued, mayBeMissing } = rescue(withoutPage(sound, page));
      expect((await readBackup(chosen(writeBackup(rescued)))).records).toEqual(rescued);
      expect(rescued.fillUps.length).toBeGreaterThan(360);
      expect(falseTanks(rescued, stored)).toEqual([]);
      if (rescued.services.length === 0) expect(mayBeMissing).toContain('services');
      if (rescued.fillUps.length === 400) continue;
      expect(mayBeMissing).toContain('fillUps');
      lossy++;
    }
    expect(lossy).toBeGreaterThan(10);
  },
);

test('a file that is cut short gives all its whole pages, and says that the newest may be lost', async () => {
  const sound = await fileOf(garageOf(CAR));
  const lastRow = sound.lastIndexOf(CAR[199].id + CAR[199].vehicleId);
  const { records: rescued, isNewestLost, gaps } = rescue(sound.subarray(0, lastRow - (lastRow % PAGE)));
  expect(rescued.fillUps.length).toBeGreaterThan(165);
  expect([isNewestLost, gaps]).toEqual([true, [{ after: CAR[rescued.fillUps.length - 1].date, before: null }]]);
});

test('reading goes on after a hole of 128 KB', async () => {
  const sound = await fileOf(garageOf(madeUpLog(5000, 6)));
  const { records: rescued, isNewestLost } = rescue(Buffer.from(sound).fill(0, 20 * PAGE, 52 * PAGE));
  expect([rescued.fillUps.length > 4000, isNewestLost]).toEqual([true, false]);
});

test('a vehicle that is lost is asked about, unless the copy has it', async () => {
  const stored = garageOf(IN_TURN);
  const found = salvage(withoutPage(await fileOf(stored), 1));
  expect(lostVehicles(found, null).map(({ readable, fillUps }) => [readable, fillUps.length])).toEqual([
    [{ id: 'car' }, 200],
    [{ id: 'van' }, 200],
  ]);
  expect(lostVehicles(found, stored)).toEqual([]);
});

test('what was deleted since the copy stays deleted, if its table is whole', async () => {
  const stored = garageOf(CAR);
  const sound = await fileOf(stored, deleteFillUp(CAR[7].id));
  expect(rescue(withoutPage(sound, 1), stored).records.fillUps).toHaveLength(199);
});

test('a row with a damaged value comes from the copy, or else leaves its gap marked', async () => {
  const stored = garageOf(IN_TURN);
  const bytes = await fileOf(stored);
  bytes.write('?', bytes.indexOf(`${VAN[50].id}van`) + 37);
  expect(inIdOrder(rescue(bytes, stored).records)).toEqual(inIdOrder(stored));
  const { records: alone } = rescue(bytes);
  expect([alone.fillUps.length, falseTanks(alone, stored)]).toEqual([399, []]);
});

test('text of any length is read as it was stored', async () => {
  const notes = [...AWKWARD_TEXTS, ...[3900, 3990, 4100, 9000].map((length) => 'é'.repeat(length / 2))];
  const stored = garageOf(notes.map((note, i) => fillUp('2026-03-01', i, 5, { note })));
  expect(rescue(await fileOf(stored))).toMatchObject({ records: stored, mayBeMissing: [] });
});

test.each([
  ['version-1', GARAGE],
  ['version-2', GARAGE_2],
  ['version-3', { ...GARAGE_3, ...NO_SETTINGS }],
])('a %s file is read even without its schema', (name, expected) => {
  const bytes = withoutPage(readFileSync(require.resolve(`../storage/fixtures/${name}.db`)), 0);
  expect(inIdOrder(rescue(bytes).records)).toEqual(inIdOrder({ ...expected, activeVehicleId: 'car' }));
});

test('pages of noise give no records and no error', async () => {
  let state = 7;
  const noise = Uint8Array.from({ length: 200 * PAGE }, (_, i) =>
    i % PAGE < 4 ? [13, 0, 0, 0][i % PAGE] : (state = (state * 48271) % 2147483647) % 256,
  );
  expect(rescue(noise).records.fillUps).toEqual([]);
});

test('a vehicle that was converted after the copy was made has its units asked for', async () => {
  const copy = records({ fillUps: madeUpLog(30, 5) });
  const inMiles = { ...copy.vehicles[0], distanceUnit: 'mi' };
  const found = salvage(withoutPage(await fileOf(copy, saveVehicle(inMiles, 'convert')), 1));
  expect(lostVehicles(found, copy)).toMatchObject([{ readable: { name: 'Blue hatch', distanceUnit: undefined } }]);
  expect(rescueLog(found, copy, [inMiles]).records.vehicles).toEqual([inMiles]);
});
