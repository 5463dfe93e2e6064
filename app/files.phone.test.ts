import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { zipSync } from 'fflate';

import { NO_RECORDS } from '@/domain/log/records';
import { disk } from '@/testing/fakeFileSystem';
import { GARAGE } from '@/testing/garage';
import { launch, press, share, shows, willPick } from '@/testing/phone';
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
