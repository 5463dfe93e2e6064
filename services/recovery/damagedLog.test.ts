import { readFileSync } from 'node:fs';

import { NO_RECORDS } from '@/domain/log/records';
import { changeSettings, put, remove } from '@/services/storage/changes';
import { openSqliteRepository } from '@/services/storage/sqlite';
import { preview } from '@/services/store/edit';
import { storeAdditions } from '@/services/store/edits/everything';
import { meetBackup } from '@/services/transfer/backup/meetBackup';
import { GARAGE, GARAGE_2, GARAGE_3, GARAGE_4 } from '@/testing/garage';
import { madeUpLog } from '@/testing/madeUpLog';
import { inIdOrder, records } from '@/testing/records';
import { sqlJsDatabase } from '@/testing/sqlJs';

import { logsToRecover, readDamagedLog } from './damagedLog';

const PAGE = 4096;
const LOG = records({ fillUps: madeUpLog(400, 1) });

async function fileOf(...changes) {
  const database = await sqlJsDatabase();
  await (
    await openSqliteRepository(database.connection)
  ).apply([put('vehicles', LOG.vehicles), put('fillUps', LOG.fillUps), ...changes]);
  return database.bytes();
}

function withoutPageOf(bytes, text) {
  const start = bytes.indexOf(text) - (bytes.indexOf(text) % PAGE);
  return bytes.fill(0, start, start + PAGE);
}

async function recovered(bytes, copied = NO_RECORDS) {
  const { copy, file } = logsToRecover(
    await readDamagedLog((await sqlJsDatabase(new Uint8Array(bytes))).connection),
    copied,
  );
  return preview(copy, storeAdditions(meetBackup(file, copy, undefined, 'theirs').additions));
}

const rowText = (index) => LOG.fillUps[index].id + LOG.fillUps[index].vehicleId;

test.each([
  [1, GARAGE],
  [2, GARAGE_2],
  [3, GARAGE_3],
  [4, GARAGE_4],
])('a file of version %d is read whole', async (version, { vehicles, fillUps, reminders, services, deletedIds }) => {
  const log = await recovered(readFileSync(`services/storage/fixtures/version-${version}.db`));
  expect(inIdOrder(log)).toEqual(inIdOrder({ ...NO_RECORDS, vehicles, fillUps, reminders, services, deletedIds }));
});

test('with no copy, the rows on both sides of two bad pages are read', async () => {
  const { fillUps } = await recovered(withoutPageOf(withoutPageOf(await fileOf(), rowText(100)), rowText(300)));
  expect(fillUps).toEqual(expect.arrayContaining([0, 200, 399].map((i) => LOG.fillUps[i])));
  expect([fillUps.length > 280, fillUps.length < 400]).toEqual([true, true]);
});

test('a file that is cut short gives its start, and one that is no database gives nothing', async () => {
  const bytes = await fileOf();
  expect((await recovered(bytes.subarray(0, bytes.length - 3 * PAGE))).fillUps[0]).toEqual(LOG.fillUps[0]);
  expect(await recovered(bytes.fill(7))).toEqual(NO_RECORDS);
});

test('the copy fills in what is lost, and the file leads with what was added, changed or deleted since', async () => {
  const [changed, deleted] = [{ ...LOG.fillUps[5], volume: '33.3' }, LOG.fillUps[6]];
  const bytes = await fileOf(
    put('fillUps', [changed]),
    remove('fillUps', deleted.id),
    changeSettings({ deletedIds: [deleted.id] }),
  );
  const copy = { ...LOG, fillUps: LOG.fillUps.slice(0, -1) };
  const log = await recovered(withoutPageOf(withoutPageOf(bytes, rowText(200)), 'Blue hatch'), copy);
  const fillUps = LOG.fillUps.filter((row) => row !== deleted).map((row) => (row.id === changed.id ? changed : row));
  expect(log).toEqual({ ...LOG, fillUps, deletedIds: [deleted.id] });
});
