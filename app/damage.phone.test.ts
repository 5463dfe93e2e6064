import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';

import { NewerDatabaseError } from '@/services/storage/failures';
import { writeBackup } from '@/services/transfer/backup/write';
import { disk } from '@/testing/fakeFileSystem';
import { GARAGE } from '@/testing/garage';
import { MemoryDatabase } from '@/testing/memoryDatabase';
import { launch, press, rows, share, shows, stat, type, willPick } from '@/testing/phone';
import { records, weekly } from '@/testing/records';

const FILE = 'file:///documents/SQLite/fuel-log.db';
const MALFORMED = new Error('Error code 11: database disk image is malformed');
const setAside = () => [...disk].filter(([uri]) => uri.includes('/damaged/')).map(([, contents]) => contents);

/** The database cannot be opened for as long as the damaged file is in its place. */
async function launchDamaged() {
  disk.set(FILE, 'damaged bytes').set(`${FILE}-journal`, 'its journal');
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
  await press('Restore backup', 'Replace my data');
  expect([database.records, rows().length, setAside()]).toEqual([GARAGE, 1, ['its journal', 'damaged bytes']]);
  await press('Settings', 'Delete all data', 'Delete', 'Delete everything');
  expect(setAside()).toEqual([]);
});

test('starting afresh asks first, and so keeps the file when nothing can be rescued', async () => {
  await launchDamaged();
  openDatabaseAsync.mockResolvedValue({ getAllAsync: () => Promise.reject(MALFORMED), closeAsync: jest.fn() });
  await press('Rescue what can be read', 'OK', 'Start afresh', 'Cancel');
  expect(disk.has(FILE)).toBe(true);
  await press('Start afresh', 'Start afresh');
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
  expect(shows('Rescue what can be read')).toBe(true);
});

test('an unreadable odometer is reported, gives no false tank, and can be entered again', async () => {
  const sound = weekly(40, 30, 30, 30, 30);
  const database = await launch(
    records({ fillUps: sound.map((row, i) => (i === 2 ? { ...row, odometer: '11z00' } : row)) }),
  );
  await press('Stats');
  expect(stat('best')).toHaveTextContent('6.0');
  await press('Log', '1 record can’t be read');
  expect(shows('Fill-up of Mar 15, 2026: its odometer is stored as “11z00”.')).toBe(true);
  await press('Enter it again');
  await type({ Odometer: '11000' });
  await press('Save');
  expect([database.records.fillUps, screen.queryByTestId('unreadable')]).toEqual([sound, null]);
});
