import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';

import appConfig from '@/app.json';
import { NO_RECORDS } from '@/domain/log/records';
import { writeBackup } from '@/services/storage/backupFormat';
import { disk } from '@/testing/fakeFileSystem';
import { saveDialog } from '@/testing/fakeSaveDialog';
import { GARAGE } from '@/testing/garage';
import { launch, press, share, shows, willPick } from '@/testing/phone';
import { asBackup, records } from '@/testing/records';

test('Settings opens without a vehicle, and has the privacy statement and the version', async () => {
  await launch(NO_RECORDS);
  await press('Settings');
  expect([/sends nothing/, /On iOS, the phone’s own backup/, `Fuel Log ${appConfig.expo.version}`].map(shows)).toEqual([
    true,
    true,
    true,
  ]);
  for (const name of ['Save backup', 'Export spreadsheet']) expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a backup goes to the share sheet, and its copy is gone after the next launch', async () => {
  await launch(GARAGE);
  await press('Settings');
  await share('Save backup');
  await share('Save backup');
  expect(shows('Last backup: May 1, 2026')).toBe(true);
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/fuel-log-2026-05-01\.json$/);
  expect(JSON.parse(disk.get(uri))).toEqual({ ...asBackup(GARAGE), savedOn: '2026-05-01' });
  screen.unmount();
  await launch(GARAGE);
  expect(disk.has(uri)).toBe(false);
});

test('a share that fails says so', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No space'));
  await launch(GARAGE);
  await press('Settings');
  await share('Save backup');
  expect(shows("Couldn't save the backup — try again")).toBe(true);
});

test('restoring says what the backup holds, and removes only iOS’s copy of the file', async () => {
  const database = await launch(records());
  const picked = willPick(`\uFEFF${writeBackup(GARAGE)}`);
  await press('Settings', 'Restore backup');
  expect(shows(/holds 2 vehicles, 5 fill-ups, 2 reminders and 2 services/)).toBe(true);
  await press('Replace my data');
  expect(asBackup(database.records)).toEqual(asBackup(GARAGE));
  expect(disk.has(picked)).toBe(Platform.OS === 'android');
});

test('a cancelled picker, a damaged file and a declined restore change nothing', async () => {
  const database = await launch(GARAGE);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Settings', 'Restore backup');
  willPick(writeBackup(records()).slice(0, 100));
  await press('Restore backup');
  expect(shows(/cut short/)).toBe(true);
  willPick(writeBackup(records()));
  await press('OK', 'Restore backup', 'Cancel');
  expect(database.records).toEqual(GARAGE);
});

test('deleting all data takes two confirmations, and takes the shared copy too', async () => {
  const database = await launch(GARAGE);
  await press('Settings');
  await share('Save backup');
  await press('Delete all data', 'Delete', 'Cancel');
  expect(database.records.fillUps).toEqual(GARAGE.fillUps);
  await press('Delete all data', 'Delete', 'Delete everything', 'Back');
  expect([database.records, disk.size, shows('Start with your vehicle')]).toEqual([NO_RECORDS, 0, true]);
});

test('restoring on first run does not speak of replacing anything', async () => {
  const database = await launch(NO_RECORDS);
  willPick(writeBackup(GARAGE));
  await press('Restore backup');
  expect([shows(/^It holds 2 vehicles, 5 fill-ups, 2 reminders and 2 services/), shows(/replac/i)]).toEqual([
    true,
    false,
  ]);
  await press('Restore');
  expect([asBackup(database.records), shows(/^Restored/)]).toEqual([asBackup(GARAGE), true]);
});

if (Platform.OS === 'android') {
  test('a backup can be saved with the system’s dialog, which leaves no copy, and cancelling is no error', async () => {
    const database = await launch(GARAGE);
    const files = () => [...disk.keys()].filter((uri) => uri.endsWith('fuel-log-2026-05-01.json'));
    saveDialog.saveDocument.mockRejectedValueOnce(
      Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' }),
    );
    await press('Settings', 'Save backup', 'Save to a folder');
    expect([shows(/Couldn't/), database.records.lastBackupDate, files()]).toEqual([false, null, []]);

    await press('Save backup', 'Save to a folder');
    expect(files()).toEqual(['content://Download/fuel-log-2026-05-01.json']);
    expect(JSON.parse(disk.get(files()[0])).fillUps).toEqual(GARAGE.fillUps);
    expect(database.records.lastBackupDate).toBe('2026-05-01');
  });

  test('a backup that is saved over a longer file keeps nothing of it', async () => {
    await launch(GARAGE);
    const uri = 'content://Download/fuel-log-2026-05-01.json';
    disk.set(uri, 'x'.repeat(100_000));
    await press('Settings', 'Save backup', 'Save to a folder');
    expect(JSON.parse(disk.get(uri)).fillUps).toEqual(GARAGE.fillUps);
  });

  test('a file that the dialog could not write is no backup', async () => {
    const database = await launch(GARAGE);
    saveDialog.writeDocuments.mockResolvedValueOnce([{ uri: 'content://Drive/1', name: null, error: 'No connection' }]);
    await press('Settings', 'Save backup', 'Save to a folder');
    expect([shows(/No connection/), database.records.lastBackupDate]).toEqual([true, null]);
  });

  test('Expo Go, which lacks the dialog, goes straight to the share sheet', async () => {
    delete NativeModules.RNDocumentPicker;
    await launch(GARAGE);
    await press('Settings', 'Save backup');
    expect([shareAsync.mock.calls.length, shows('Save to a folder')]).toEqual([1, false]);
  });
}
