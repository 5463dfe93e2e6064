import { screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';

import { writeBackup } from '@/services/storage/backupFormat';
import { NewerDatabaseError } from '@/services/storage/failures';
import { GARAGE } from '@/testing/garage';
import { MemoryDatabase } from '@/testing/memoryDatabase';
import { launch, press, rows, shows, stat, type, willPick } from '@/testing/phone';
import { records } from '@/testing/records';
import * as statCards from '@/wording/stats/statCards';

jest.mock('@/wording/stats/statCards', () => {
  const actual = jest.requireActual('@/wording/stats/statCards');
  return { ...actual, describeStats: jest.fn(actual.describeStats) };
});

const STORED = { ...GARAGE, activeVehicleId: 'car' };
const FAILED = "Couldn't save — try again";
const VEHICLE = [/switch vehicle/, 'Manage vehicles', 'Blue hatch'];
const REMINDER = ['Reminders', /^Oil change/];

test.each([
  ['a new fill-up', ['Add fill-up'], { Odometer: '12100', Volume: '30', Price: '1,75' }, ['Save']],
  ['deleting a fill-up', [/11,600 km/], {}, ['Delete', 'Delete']],
  ['a vehicle', VEHICLE, { Name: 'Renamed' }, ['Save']],
  ['a conversion', [...VEHICLE, 'mi'], {}, ['Save', 'Convert']],
  ['deleting a vehicle', VEHICLE, {}, ['Delete', 'Delete']],
  ['choosing a vehicle', [], {}, [/switch vehicle/, /^Roter Blitz/]],
  ['a reminder', REMINDER, { Title: 'Chain' }, ['Save']],
  ['deleting a reminder', REMINDER, {}, ['Delete', 'Delete']],
  ['marking done', ['Reminders'], {}, ['Mark done']],
  ['an economy unit', ['Stats'], {}, ['km/L']],
  ['a restore', ['Settings'], {}, ['Restore backup', 'Replace my data']],
  ['deleting all data', ['Settings'], {}, ['Delete all data', 'Delete', 'Delete everything']],
])(
  '%s that fails says so, changes nothing, keeps the form and works the second time',
  async (_name, route, fields, actions) => {
    willPick(writeBackup(records()));
    const database = await launch(STORED);
    await press(...route);
    await type(fields);
    database.failNextWrite = true;
    await press(...actions);
    expect([shows(FAILED), database.records]).toEqual([true, STORED]);
    for (const [label, text] of Object.entries(fields)) expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    await press(...actions);
    expect(shows(FAILED)).toBe(false);
    expect(database.records).not.toEqual(STORED);
  },
);

test('a failed open blocks the app until Retry works', async () => {
  await launch(Object.assign(new MemoryDatabase(STORED), { failNextOpen: true }));
  expect([shows("Couldn't open your log"), shows('Stats')]).toEqual([true, false]);
  await press('Retry');
  expect(rows()).toHaveLength(4);
});

test('a failed read does not look like an empty log', async () => {
  const repository = await new MemoryDatabase(STORED).open();
  jest.spyOn(repository.fillUps, 'list').mockRejectedValueOnce(new Error('disk I/O error'));
  await launch(STORED, { openRepository: async () => repository });
  expect([shows("Couldn't open your log"), shows('No fill-ups yet')]).toEqual([true, false]);
  await press('Retry');
  expect(rows()).toHaveLength(4);
});

test('the app opens a connection of its own, and is blocked if the device refuses', async () => {
  openDatabaseAsync.mockRejectedValue(new Error('unable to open database file'));
  await launch(STORED, { openRepository: undefined });
  expect(openDatabaseAsync.mock.calls).toEqual([['fuel-log.db', { useNewConnection: true }]]);
  expect(shows("Couldn't open your log")).toBe(true);
});

test('a newer release’s database asks for an update', async () => {
  await launch(STORED, { openRepository: () => Promise.reject(new NewerDatabaseError()) });
  expect(shows(/saved by a newer version/)).toBe(true);
});

test('a rendering error leaves a way back, and Settings within reach', async () => {
  await launch(STORED);
  const working = statCards.describeStats.getMockImplementation();
  statCards.describeStats.mockImplementation(() => {
    throw new Error('Unexpected');
  });
  await console.error.withImplementation(
    () => undefined,
    () => press('Stats'),
  );
  expect(console.error.mock.calls.splice(0)).toHaveLength(1);
  expect(shows('Something went wrong')).toBe(true);
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  statCards.describeStats.mockImplementation(working);
  await press('Try again');
  expect(stat('latest')).toHaveTextContent('6.0');
});

test('a failed write names its cause, and a failed deletion says that nothing changed', async () => {
  const database = await launch(STORED);
  database.failNextWrite = new Error('database or disk is full');
  await press('Reminders', 'Mark done');
  expect(shows('The device is out of space.')).toBe(true);
  database.failNextWrite = new TypeError('rows.map is not a function');
  await press('Settings', 'Delete all data', 'Delete', 'Delete everything');
  expect(shows('Your data is unchanged. Cause: rows.map is not a function')).toBe(true);
});
