import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { zipSync } from 'fflate';
import { Linking, Platform } from 'react-native';

import { NO_RECORDS } from '@/domain/log/records';
import { writeBackup } from '@/services/storage/backupFormat';
import { disk } from '@/testing/fakeFileSystem';
import { GARAGE } from '@/testing/garage';
import { launch, press, settle, share, shows, type, willPick } from '@/testing/phone';
import { cellsOf, workbookOf } from '@/testing/workbook';

const SHEET = 'Date,Odometer,Litres,Cost\n2026-01-05,10000,40,72\n2026-01-15,10500,31,55.80';
const WORKBOOK = workbookOf([{ name: 'Golf', rows: cellsOf(SHEET) }]);

test('closing the picker changes nothing, and the next file that is picked reaches the preview', async () => {
  const database = await launch(NO_RECORDS);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Import a file');
  expect([shows('Start with your vehicle'), shows(/Can’t|Reading/), database.records]).toEqual([
    true,
    false,
    NO_RECORDS,
  ]);
  willPick(SHEET);
  await press('Import a file');
  expect(screen.getByTestId('import-spend')).toHaveTextContent('$127.80');
});

test.each([
  ['a workbook', WORKBOOK],
  ['a ZIP', zipSync({ 'Golf.csv': Buffer.from(SHEET) })],
  ['a workbook in a ZIP', zipSync({ 'Golf.xlsx': WORKBOOK })],
])('%s is read without the globals that Hermes lacks', async (_name, bytes) => {
  const database = await launch(NO_RECORDS);
  const lacking = ['Worker', 'DOMParser', 'DecompressionStream', 'WebAssembly', 'SharedArrayBuffer', 'Blob'];
  const kept = lacking.map((name) => [name, globalThis[name]]);
  lacking.forEach((name) => (globalThis[name] = undefined));
  try {
    willPick(Buffer.from(bytes), 'Golf.zip');
    await press('Import a file', 'Import');
  } finally {
    Object.assign(globalThis, Object.fromEntries(kept));
  }
  expect(database.records.fillUps.map(({ odometer }) => odometer)).toEqual(['10000', '10500']);
});

test('the share sheet is given the whole file, and closing it leaves the screen ready for another try', async () => {
  await launch(GARAGE);
  await press('Settings', 'Export spreadsheet');
  await share('Export spreadsheet');
  expect(disk.get(shareAsync.mock.lastCall[0])).toContain('Blue hatch,2026-03-15,10500,,19.75');
  expect(screen.getByRole('button', { name: 'Export spreadsheet' })).toBeEnabled();
});

test('a file that was shared is not overwritten by the next of that name', async () => {
  await launch(GARAGE);
  await press('Settings');
  await share('Save backup');
  await share('Save backup');
  const [[first], [second]] = shareAsync.mock.calls;
  expect([first === second, disk.has(first)]).toEqual([false, true]);
});

describe('a file that is opened with the app', () => {
  function addressOf(name, contents) {
    const url = Platform.OS === 'ios' ? `file:///documents/Inbox/${name}` : `content://mail/${name}`;
    disk.set(url, contents);
    return url;
  }
  async function open(url) {
    act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
    await settle();
  }

  test('reaches the preview from a cold start, and only iOS’s copy of it is deleted', async () => {
    const url = addressOf('Golf.xlsx', Buffer.from(WORKBOOK));
    Linking.getInitialURL.mockResolvedValueOnce(url);
    await launch(NO_RECORDS);
    await settle();
    expect(screen.getByTestId('import-spend')).toHaveTextContent('$127.80');
    expect(disk.has(url)).toBe(Platform.OS === 'android');
  });

  test('is known for a backup by what it holds', async () => {
    await launch(GARAGE);
    await press('Settings');
    await open(addressOf('1042', writeBackup(GARAGE)));
    expect(shows('Replace my data')).toBe(true);
  });

  test('waits for a form that the driver keeps', async () => {
    await launch({ ...GARAGE, activeVehicleId: 'car' });
    await press('Add fill-up');
    await type({ Odometer: '12000' });
    await open(addressOf('Golf.csv', SHEET));
    await press('Keep editing');
    expect([screen.getByLabelText('Odometer').props.value, screen.queryByTestId('import-spend')]).toEqual([
      '12000',
      null,
    ]);
    await press('Back', 'Discard');
    expect(screen.getByTestId('import-spend')).toHaveTextContent(/127\.80/);
  });

  test('is never one of the app’s own', async () => {
    await launch(GARAGE);
    disk.set('file:///documents/SQLite/fuel-log.db', SHEET);
    await open('file:///documents/SQLite/fuel-log.db');
    expect([disk.has('file:///documents/SQLite/fuel-log.db'), screen.queryByTestId('import-spend')]).toEqual([
      true,
      null,
    ]);
  });
});
