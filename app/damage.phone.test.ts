import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';

import { writeBackup } from '@/services/storage/backupFormat';
import { NewerDatabaseError } from '@/services/storage/failures';
import { beforeStep, disk } from '@/testing/fakeFileSystem';
import { GARAGE } from '@/testing/garage';
import { MemoryDatabase } from '@/testing/memoryDatabase';
import { addFillUp, launch, press, rows, settle, share, shows, stat, type, willPick } from '@/testing/phone';
import { records, weekly } from '@/testing/records';

const FILE = 'file:///documents/SQLite/fuel-log.db';
const MALFORMED = new Error('Error code 11: database disk image is malformed');
const setAside = () => [...disk].filter(([uri]) => uri.includes('/damaged/')).map(([, contents]) => contents);

/** The database cannot be opened for as long as the damaged file is in its place. */
async function launchDamaged() {
  disk.set(FILE, 'damaged bytes').set(`${FILE}-journal`, 'its journal');
  openDatabaseAsync.mockRejectedValue(MALFORMED);
  const database = new MemoryDatabase();
  await launch(database, { openRepository: () => (disk.has(FILE) ? Promise.reject(MALFORMED) : database.open()) });
  return database;
}

test('a damaged file is named as the cause, can be saved, and is set aside by a restore until all data is deleted', async () => {
  const database = await launchDamaged();
  await press('Retry');
  expect([shows("Couldn't open your log"), shows(/file is damaged/), shows(/space|tab/)]).toEqual([true, true, false]);
  await share('Save a copy of the file');
  expect(Buffer.from(disk.get(shareAsync.mock.lastCall[0])).toString()).toBe('damaged bytes');

  willPick(writeBackup(GARAGE));
  await press('Restore backup', 'Restore');
  expect([database.records, rows().length, setAside()]).toEqual([GARAGE, 1, ['its journal', 'damaged bytes']]);
  await press('Settings', 'Earlier copies');
  await share('Save the damaged file');
  expect(Buffer.from(disk.get(shareAsync.mock.lastCall[0])).toString()).toBe('damaged bytes');
  await press('Back', 'Delete all data', 'Delete', 'Delete everything');
  expect(setAside()).toEqual([]);
});

test('starting afresh asks first, and so keeps the file when nothing can be rescued', async () => {
  await launchDamaged();
  await press('Recover my log', 'OK', 'Start over', 'Cancel');
  expect(disk.has(FILE)).toBe(true);
  await press('Start over', 'Start over');
  expect([shows('Start with your vehicle'), setAside().length]).toEqual([true, 2]);
});

test.each([
  [new NewerDatabaseError(), /newer version/],
  [new Error('database or disk is full'), /out of space/],
  [new Error('unable to open database file'), /Cause: unable to open/],
])('%s is named, and offers only Retry', async (error, cause) => {
  await launch(GARAGE, { openRepository: () => Promise.reject(error) });
  expect([shows(cause), screen.getAllByRole('button').length]).toEqual([true, 1]);
});

test('damage that only a write meets leads to the same ways out', async () => {
  const database = await launch(GARAGE);
  database.failNextWrite = MALFORMED;
  await press('Reminders', 'Mark done', 'Repair');
  expect(shows('Recover my log')).toBe(true);
});

test('an unreadable odometer is reported, gives no false tank, and can be entered again', async () => {
  const sound = weekly(40, 30, 30, 30, 30);
  const database = await launch(
    records({ fillUps: sound.map((row, i) => (i === 2 ? { ...row, odometer: '11z00' } : row)) }),
  );
  await press('Stats');
  expect(stat('best')).toHaveTextContent('6.0');
  await press('Log', '1 record can’t be read');
  expect(['Fill-up · Mar 15, 2026', 'Odometer is stored as “11z00”.'].map(shows)).toEqual([true, true]);
  await press('Enter it again');
  await type({ Odometer: '11000' });
  await press('Save');
  expect([database.records.fillUps, screen.queryByTestId('unreadable')]).toEqual([sound, null]);
});

async function leaveCopyOf(stored) {
  await launch(stored);
  await settle(1000);
  screen.unmount();
}

test('a recovery starts from the newest copy, and says when that was made', async () => {
  const stored = records({ fillUps: weekly(40, 30, 30) });
  await leaveCopyOf(stored);
  const database = await launchDamaged();
  await press('Recover my log');
  expect(shows(/^The newest copy was made on May 1, 2026, .*It holds 1 vehicle and 3 fill-ups. Nothing newer/)).toBe(
    true,
  );
  await press('Recover');
  expect(database.records).toEqual(stored);
});

test('restoring an old backup in place of a damaged log keeps the newer copy', async () => {
  await launch(records({ fillUps: weekly(40) }));
  await addFillUp('10500', '30');
  await settle(1000);
  screen.unmount();
  await launchDamaged();
  willPick(writeBackup(records()));
  await press('Restore backup', 'Restore');
  await addFillUp('100', '30');
  await settle(1000);
  await press('Settings', 'Earlier copies');
  expect(shows(/2 fill-ups$/)).toBe(true);
});

test('stopping a recovery at any step leaves the damaged file in its place, or the whole new log', async () => {
  const outcomes = [];
  for (let steps = 0; !outcomes.includes('finished'); steps++) {
    disk.clear();
    const database = await launchDamaged();
    const file = willPick(writeBackup(GARAGE));
    await press('Restore backup');
    let left = steps;
    const step = () => {
      if (left-- <= 0) throw new Error('Killed');
    };
    beforeStep.mockImplementation(step);
    database.beforeWrite = async () => step();
    await press('Restore');
    const isFinished = left >= 0;
    screen.unmount();
    left = Infinity;
    disk.delete(file);

    await launch(database, { openRepository: () => (disk.has(FILE) ? Promise.reject(MALFORMED) : database.open()) });
    const isBefore = shows("Couldn't open your log");
    expect(isBefore ? disk.get(FILE) : [database.records, setAside()]).toEqual(
      isBefore ? 'damaged bytes' : [GARAGE, ['its journal', 'damaged bytes']],
    );
    outcomes.push(isFinished ? 'finished' : isBefore ? 'before' : 'after');
    screen.unmount();
  }
  expect([...new Set(outcomes)]).toEqual(['before', 'after', 'finished']);
});

test('a vehicle whose unit cannot be read says what it hides, and is given no unit unasked', async () => {
  const stored = records({ fillUps: weekly(40, 30, 30) });
  const database = await launch({ ...stored, vehicles: [{ ...stored.vehicles[0], distanceUnit: 'k#' }] });
  await press('1 record can’t be read, which hides 3 fill-ups', 'Enter it again', 'Save');
  expect(shows('Choose the unit that its fill-ups are in')).toBe(true);
  await press('km', 'Save');
  expect(database.records).toEqual(stored);
});
