import { screen } from '@testing-library/react-native';

import { NO_RECORDS } from '@/domain/log/records';
import { GARAGE, GARAGE_2 } from '@/testing/garage';
import { launch, press, shows, type } from '@/testing/phone';
import { inIdOrder, records, vehicle } from '@/testing/records';

const MANAGE = [/switch vehicle/, 'Manage vehicles'];

test('every tab asks for a vehicle until one is added, with the region’s units', async () => {
  const database = await launch(NO_RECORDS);
  for (const tab of ['Stats', 'Trend', 'Reminders', 'Log']) {
    await press(tab);
    expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
  }

  await press('Add vehicle', 'Save');
  expect(shows('Enter a name')).toBe(true);
  await type({ Name: 'Vespa', 'Tank capacity': '1,8' });
  await press('Scooter', 'Save');
  expect(shows('No fill-ups yet')).toBe(true);
  expect(database.records.vehicles).toMatchObject([
    {
      id: database.records.activeVehicleId,
      name: 'Vespa',
      type: 'scooter',
      distanceUnit: 'mi',
      volumeUnit: 'galUS',
      economyUnit: 'mpgUS',
      currency: '$',
      tankCapacity: '1.8',
    },
  ]);
});

test('deleting names what goes too, and deleting the last vehicle returns to the first-run prompt', async () => {
  const database = await launch(GARAGE);
  await press(...MANAGE);
  expect(shows('Car · km · 4 fill-ups')).toBe(true);
  await press(/^Roter Blitz/, 'Delete');
  expect(shows(/1 fill-up and 1 reminder will also be deleted/)).toBe(true);
  await press('Delete');
  expect(database.records.activeVehicleId).toBe('car');
  await press('Blue hatch', 'Delete', 'Delete', 'Back');
  expect([shows('Start with your vehicle'), database.records]).toEqual([
    true,
    { ...NO_RECORDS, deletedIds: ['bike', 'car'] },
  ]);
});

test.each([
  ['Convert', { odometer: '6213.711922', volume: '10.566882', totalCost: '72.00' }, '12.019828', 6214],
  ['Reinterpret', { odometer: '10000', volume: '40', totalCost: '72.00' }, '45.5', 10000],
])('changing units and choosing %s', async (answer, first, tankCapacity, intervalDistance) => {
  const database = await launch(GARAGE);
  await press(...MANAGE, 'Blue hatch', 'mi', 'US gal', 'Save');
  expect(shows(/^11,600 km becomes 7,207.9 mi. 38 L becomes 10.039 US gal/)).toBe(true);
  expect(shows(/^11,600 km becomes 11,600 mi. 38 L becomes 38 US gal/)).toBe(true);
  await press(answer);
  const { vehicles, fillUps, reminders } = database.records;
  expect([vehicles[0], fillUps[0], reminders[0]]).toMatchObject([
    { distanceUnit: 'mi', tankCapacity },
    first,
    { intervalDistance },
  ]);
  expect(fillUps[4]).toEqual(GARAGE.fillUps[4]);
});

test.each([
  ['retyped after choosing the unit', ['UK gal'], '45.50', [], '45.5'],
  ['typed before choosing the unit', [], '50', ['US gal'], '13.208603'],
])('a capacity %s is in the unit that stood beside it', async (_name, before, typed, after, tankCapacity) => {
  const database = await launch(GARAGE);
  await press(...MANAGE, 'Blue hatch', ...before);
  await type({ 'Tank capacity': typed });
  await press(...after, 'Save', 'Convert');
  expect(database.records.vehicles[0].tankCapacity).toBe(tankCapacity);
});

test.each([
  ['deleting a vehicle', [...MANAGE, 'Blue hatch', 'Delete', 'Delete']],
  ['converting units', [...MANAGE, 'Blue hatch', 'mi', 'Save', 'Convert']],
  ['deleting a reminder', ['Reminders', /^Oil change/, 'Delete', 'Delete']],
  ['deleting a fill-up', [/11,600 km/, 'Delete', 'Delete']],
])('%s can be undone', async (_name, presses) => {
  const stored = { ...GARAGE_2, activeVehicleId: 'car' };
  const database = await launch(stored);
  await press(...presses);
  expect(database.records).not.toEqual(stored);
  await press('Undo');
  expect([inIdOrder(database.records), shows('Undo')]).toEqual([inIdOrder(stored), false]);
});

test('a restored name of any length leaves room for the Log', async () => {
  await launch(records({ vehicles: [vehicle({ name: 'long\n'.repeat(600) })] }));
  expect(shows(`${'long '.repeat(12)}…`)).toBe(true);
});
