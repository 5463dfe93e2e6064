import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { NO_RECORDS } from '@/domain/log/records';
import { writeBackup } from '@/services/storage/backupFormat';
import { disk } from '@/testing/fakeFileSystem';
import { GARAGE } from '@/testing/garage';
import { madeUpLog, spreadsheetOf } from '@/testing/madeUpLog';
import { launch, press, rows, settle, share, shows, type, willPick } from '@/testing/phone';
import { cellsOf, workbookOf } from '@/testing/workbook';

const SHEET =
  'Date,Trip (km),Litres,Paid\n03/01/2026,0,40,72\n03/02/2026,500,30,54\n03/03/2026,500,x,54\n03/04/2026,500,36,\n';

test('a spreadsheet asks only what it leaves open, stores nothing before Import, and has Undo', async () => {
  const database = await launch(NO_RECORDS);
  willPick(SHEET, 'Golf.csv');
  await press('Import a file');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await press('Day first: Jan 3, 2026');
  await type({ 'Odometer at the last fill-up': '900' });
  expect(shows(/trips add up to 1,500/)).toBe(true);
  await type({ 'Odometer at the last fill-up': '20000' });
  expect(['3 fill-ups', 'Line 4: “x” isn’t a valid volume.', /1 fill-up without a price/, 'US gal'].map(shows)).toEqual(
    [true, true, true, false],
  );
  expect(database.records).toEqual(NO_RECORDS);

  await press('Import');
  expect(rows()[0]).toHaveTextContent(/No price20,000 km \(\+1,000\) · 36 L/);
  expect(database.records.vehicles).toMatchObject([{ name: 'Golf', distanceUnit: 'km', economyUnit: 'l100km' }]);
  await press('Undo');
  expect([database.records, shows('Start with your vehicle')]).toEqual([NO_RECORDS, true]);
});

test('a column can be given another meaning', async () => {
  await launch(NO_RECORDS);
  willPick('Date,Odometer,Litres,Price\n2026-03-01,100,20,36\n');
  await press('Import a file');
  expect(screen.getByTestId('import-spend')).toHaveTextContent('$36.00');
  await press('Price: Total cost', 'Price per unit');
  expect(screen.getByTestId('import-spend')).toHaveTextContent('$720.00');
  await press('Litres: Volume', 'Not used');
  expect(shows('Choose a column for the volume.')).toBe(true);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test.each([
  ['Import a file', writeBackup(GARAGE), /Use “Restore backup”/],
  ['Restore backup', SHEET, /Use “Import a file”/],
  ['Import a file', 'PK\x03\x04', /cut short, damaged or locked/],
  ['Import a file', '%PDF-1.7', /^This is a PDF/],
  ['Import a file', 'Date,Odometer,Fuel (kg)\n2026-03-01,100,12', /measured in kg/],
])('%s points the wrong file the right way', async (button, contents, advice) => {
  await launch(NO_RECORDS);
  willPick(contents);
  await press(button);
  expect(shows(advice)).toBe(true);
});

test('an export of one vehicle and year is saved as a backup is', async () => {
  await launch(GARAGE);
  await press('Settings', 'Export spreadsheet', 'Blue hatch', '2026');
  expect(shows('4 fill-ups, as a CSV file')).toBe(true);
  await share('Export spreadsheet');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.split('/').pop(), mimeType]).toEqual(['fuel-log-Blue-hatch-2026.csv', 'text/csv']);
  expect(disk.get(uri)).toContain('Blue hatch,2026-03-15,10500,19.75,1.5090,29.80,€,No,No,500,6.0,');
});

test.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['Windows-1252', (text) => Buffer.from(text.replace('€', '\x80'), 'latin1')],
  ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
])('%s is read with only the phone’s own TextDecoder', async (_name, encode) => {
  const database = await launch(NO_RECORDS);
  willPick(encode('Date,Odometer,Litres,Note\n2026-03-01,100,20,Café 5 €\n'));
  await press('Import a file', 'Import');
  expect(database.records.fillUps[0].note).toBe('Café 5 €');
});

test('a long workbook is read with no Worker, and a second vehicle’s slips are mentioned', async () => {
  const database = await launch(NO_RECORDS);
  const van = 'Date,Odometer,Litres,Cost\n2020-03-01,90000,40,72\n2020-03-08,905000,41,73';
  const golf = spreadsheetOf(madeUpLog(3500, 1, '2026-04-01'));
  willPick(
    Buffer.from(
      workbookOf([
        { name: 'Golf', rows: cellsOf(golf) },
        { name: 'Van', rows: cellsOf(van) },
      ]),
    ),
    'Cars.xlsx',
  );
  await press('Import a file');
  await settle(5000);
  await press('Import');
  expect(shows('Imported 3,502 fill-ups · Van has 1 fill-up to check')).toBe(true);
  expect(database.records.activeVehicleId).toBe(database.records.vehicles[0].id);
});
