import { readFileSync } from 'node:fs';

import { convertFillUp } from '@/domain/log/conversion';
import { writeBackup } from '@/services/storage/backupFormat';
import { FileRefusedError } from '@/services/transfer/refusal';
import { GARAGE, GARAGE_2, GARAGE_3, GARAGE_4 } from '@/testing/garage';
import { madeUpLog } from '@/testing/madeUpLog';
import { asBackup, AWKWARD_TEXTS, fillUp, records, reminder, vehicle } from '@/testing/records';
import { worded } from '@/testing/refusals';

import { readBackup } from './read';
import { backupFile } from './write';

const VERSION_1 = readFileSync(require.resolve('./fixtures/version-1.json'), 'utf8');

async function read(contents) {
  const bytes = Buffer.from(contents);
  return (await worded(readBackup({ size: bytes.length, bytes: async () => bytes }))).records;
}

function edited(change) {
  const file = JSON.parse(VERSION_1);
  change(file);
  return JSON.stringify(file);
}

test.each([
  ['as it was saved', VERSION_1],
  ['with a byte-order mark', `\uFEFF${VERSION_1}`],
  ['with Windows line ends', VERSION_1.replaceAll('\n', '\r\n')],
  ['on one line', JSON.stringify(JSON.parse(VERSION_1))],
  ['with tabs and blank lines', `\n\n${JSON.stringify(JSON.parse(VERSION_1), null, '\t')}\n\n`],
  ['without a missed mark that is false', edited((file) => delete file.fillUps[0].missedBefore)],
])('a version 1 backup restores whole %s', async (_how, text) => {
  expect(await read(text)).toEqual(GARAGE);
});

test('a backup is dated and has the documented shape', () => {
  const { name, contents } = backupFile(GARAGE, '2026-03-01');
  expect([name, JSON.parse(contents)]).toEqual([
    'fuel-log-2026-03-01.json',
    { ...asBackup(GARAGE), savedOn: '2026-03-01' },
  ]);
});

test('text, and values beyond the editors’ limits, come back as stored', async () => {
  const gallons = { distanceUnit: 'mi', volumeUnit: 'galUK' };
  const litres = { distanceUnit: 'km', volumeUnit: 'L' };
  const stored = records({
    vehicles: [vehicle(), ...AWKWARD_TEXTS.map((name) => vehicle({ id: name, name }))],
    fillUps: [
      convertFillUp(fillUp('2999-01-01', 9999999, 1000, { totalCost: '0.001' }), gallons, litres),
      convertFillUp(fillUp('1900-01-01', 0, 0.001, { pricePerUnit: '99999999' }), litres, gallons),
      ...AWKWARD_TEXTS.map((note) => fillUp('2026-03-01', 1, 1, { note })),
    ],
    reminders: AWKWARD_TEXTS.map((title) => reminder({ title, intervalDistance: 16093438 })),
  });
  expect(await read(writeBackup(stored))).toEqual(stored);
});

test.each([
  ['cut short', VERSION_1.slice(0, 900), /cut short/],
  ['empty', '', /not a Fuel Log backup/],
  ['a spreadsheet', 'date,odometer\n2026-03-01,100', /spreadsheet.*“Import a file”/],
  ['a spreadsheet in UTF-16', Buffer.from('\uFEFFdate\todometer\r\n2026-03-01\t100', 'utf16le'), /“Import a file”/],
  ['a workbook', Buffer.from('PK\x03\x04rest'), /a workbook or a ZIP/],
  ['other JSON', '[1, 2]', /not a Fuel Log backup/],
  ['another app’s', edited((file) => (file.app = 'other')), /not a Fuel Log backup/],
  ['in another encoding', Buffer.from(VERSION_1, 'latin1'), /isn’t UTF-8/],
  ['newer', edited((file) => (file.formatVersion = 5)), /newer Fuel Log \(format 5\)/],
  ['without a version', edited((file) => delete file.formatVersion), /^formatVersion is missing/],
  [
    'with its version as text',
    edited((file) => (file.formatVersion = '1')),
    /must be a whole number above 0 and at most 4. It is "1"/,
  ],
  ['without a list', edited((file) => delete file.fillUps), /^fillUps is missing/],
  ['with a hole', edited((file) => (file.reminders[1] = null)), /^Reminder 2 must be a record/],
  ['repeating an id', edited((file) => (file.fillUps[2].id = 'f1')), /^Fill-up 3 \(id "f1"\) repeats/],
  [
    'with an orphan',
    edited((file) => (file.reminders[0].vehicleId = 'van')),
    /^Reminder 1 .* vehicle "van", which is missing/,
  ],
  ['with no such active vehicle', edited((file) => (file.activeVehicleId = 'van')), /^activeVehicleId points at/],
  [
    'with no interval',
    edited((file) => (file.reminders[1].intervalMonths = null)),
    /^Reminder 2 .*intervalMonths must be set/,
  ],
])('a file that is %s is refused with the cause', async (_what, contents, cause) => {
  const error = await read(contents).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(FileRefusedError);
  expect(error.message).toMatch(cause);
});

test.each([
  ['fillUps', 'volume', 10.25, 'a number above 0 in quotes'],
  ['fillUps', 'volume', '0.00', 'a number above 0'],
  ['fillUps', 'volume', '10,25', 'a number above 0'],
  ['fillUps', 'volume', '1.1234567', 'a number above 0'],
  ['fillUps', 'totalCost', '-18.00', 'a number above 0'],
  ['fillUps', 'odometer', '-1', 'a number of 0 or more'],
  ['fillUps', 'date', '2026-02-30', 'a date'],
  ['fillUps', 'isPartial', 'yes', 'true or false'],
  ['fillUps', 'note', 7, 'text'],
  ['vehicles', 'volumeUnit', 'gal', 'one of L, galUS, galUK'],
  ['vehicles', 'createdAt', 'Tuesday', 'a date and time'],
  ['reminders', 'intervalMonths', -6, 'a whole number above 0'],
  ['reminders', 'intervalDistance', 1.5, 'a whole number above 0'],
])('%s with %s %j is refused, naming the record', async (table, field, value, rule) => {
  const { message } = await read(edited((file) => (file[table][1][field] = value))).catch((thrown) => thrown);
  expect(message).toContain(` 2 (id "${GARAGE[table][1].id}"): ${field} must be ${rule}`);
  expect(message).toContain(`It is ${JSON.stringify(value)}.`);
});

test('a file over 100 MB is refused before it is read', async () => {
  const bytes = jest.fn();
  await expect(worded(readBackup({ size: 100_000_001, bytes }))).rejects.toThrow('over 100 MB');
  expect(bytes).not.toHaveBeenCalled();
});

test('a version 2 backup restores whole', async () => {
  expect(await read(readFileSync(require.resolve('./fixtures/version-2.json')))).toEqual(GARAGE_2);
});

test('a version 3 backup restores whole', async () => {
  expect(asBackup(await read(readFileSync(require.resolve('./fixtures/version-3.json'))))).toEqual(asBackup(GARAGE_3));
});

test('a version 4 backup restores whole', async () => {
  const restored = await read(readFileSync(require.resolve('./fixtures/version-4.json')));
  expect([asBackup(restored), restored.deletedIds]).toEqual([asBackup(GARAGE_4), ['f12']]);
});

test('a backup comes back out no larger than a tenth over the most compact version 1 file', async () => {
  const compact = edited((file) => (file.fillUps = madeUpLog(500, 1).map(({ isConfirmed: _, ...row }) => row)));
  expect(writeBackup(await read(compact)).length).toBeLessThan(compact.length * 1.1);
});

test('what version 1 allowed still restores, is converted, and restores again', async () => {
  const odd = await read(
    edited((file) => {
      file.vehicles[0].name = 'n'.repeat(3000);
      Object.assign(file.fillUps[4], { id: 'half \ud800', odometer: '9'.repeat(30), colour: 'red' });
    }),
  );
  const converted = { ...odd, fillUps: odd.fillUps.map((row) => convertFillUp(row, odd.vehicles[1], odd.vehicles[0])) };
  expect(converted.fillUps[4]).toMatchObject({ id: 'half \uFFFD', odometer: `1609343${'9'.repeat(23)}8.390656` });
  expect(converted.fillUps[4]).not.toHaveProperty('colour');
  expect(await read(writeBackup(converted))).toEqual(converted);
});

test.each([
  ['by time alone', { intervalDistance: null }, null],
  [
    'older than the log, and past its distance before the log began',
    { intervalDistance: 5000, createdAt: '2026-01-01T00:00:00Z' },
    null,
  ],
  [
    'older than the log, of a vehicle still within its distance',
    { intervalDistance: 60000, createdAt: '2026-01-01T00:00:00Z' },
    '0',
  ],
  ['made when a reading was on offer', { intervalDistance: 5000 }, '0'],
])('version 1’s reading of 0 for a reminder %s becomes %s', async (_name, fields, odometer) => {
  const { services } = await read(
    edited((file) => Object.assign(file.reminders[0], { lastDoneOdometer: '0', ...fields })),
  );
  expect(services[0]).toMatchObject({ reminderId: 'r1', date: '2026-01-01', odometer, borrowsOdometer: false });
});
