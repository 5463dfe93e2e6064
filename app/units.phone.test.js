import { fireEvent, screen } from '@testing-library/react-native';

import * as tanks from '@/services/domain/tanks';
import { MemoryDatabase } from '@/services/storage/memory';
import { launch, press, rows, settle, shows, stat } from '@/testing/phone';
import { fillUp, records, vehicle, weekly } from '@/testing/records';

jest.mock('@/services/domain/tanks', () => {
  const actual = jest.requireActual('@/services/domain/tanks');
  return { ...actual, buildHistory: jest.fn(actual.buildHistory) };
});

const TWO_TANKS = records({ fillUps: weekly(40, 30, 37.5) });

test('a switch changes every tab before anything is written, and rereads and rebuilds nothing', async () => {
  const database = new MemoryDatabase(TWO_TANKS);
  const repository = await database.open();
  await launch(database, { openRepository: async () => repository });
  await press('Trend', 'Reminders', 'Stats', /^Best tank/);
  expect(tanks.buildHistory).toHaveBeenCalledTimes(1);
  const reads = ['vehicles', 'fillUps', 'reminders'].flatMap((table) =>
    ['list', 'get'].map((read) => jest.spyOn(repository[table], read)),
  );

  fireEvent.press(screen.getByRole('radio', { name: 'km/L' }));
  const behind = { includeHiddenElements: true };
  expect(stat('best')).toHaveTextContent('16.7');
  expect(stat('worst')).toHaveTextContent('13.3');
  expect(shows('500 ÷ 30 = 16.7 km/L')).toBe(true);
  expect(screen.getAllByTestId('fill-up-row', behind)[0]).toHaveTextContent(/13\.3 km\/L/);
  expect(screen.getByTestId('trend-selection', behind)).toHaveTextContent(/13\.3 km\/L/);
  expect(database.records.vehicles[0].economyUnit).toBe('l100km');

  await settle();
  expect(database.records.vehicles[0].economyUnit).toBe('kmL');
  expect(tanks.buildHistory).toHaveBeenCalledTimes(1);
  expect(reads.flatMap((read) => read.mock.calls)).toEqual([]);
});

test('the Log’s sheet shows the average in four units, and each vehicle keeps its own', async () => {
  const van = vehicle({ id: 'van', name: 'Van', distanceUnit: 'mi', economyUnit: 'mpgUK' });
  const vanFills = [0, 100].map((odometer) => fillUp('2026-03-01', odometer, '9.09218', { vehicleId: 'van' }));
  await launch(
    records({
      vehicles: [vehicle({ createdAt: '2020-01-01T00:00:00Z' }), van],
      fillUps: [...TWO_TANKS.fillUps, ...vanFills],
    }),
  );
  await press('Economy unit: litres per 100 kilometres');
  expect(['34.8', '41.8', '6.8', '14.8'].map(shows)).toEqual([true, true, true, true]);
  await press(/^MPG \(US\)/, /switch vehicle/, 'Van');
  expect(rows()[0]).toHaveTextContent(/50\.0 MPG \(UK\)/);
  await press(/switch vehicle/, 'Blue hatch');
  expect(rows()[0]).toHaveTextContent(/31\.4 MPG \(US\)/);
});

test('the chart needs two tanks', async () => {
  await launch(records({ fillUps: weekly(40, 30) }));
  await press('Trend');
  expect(shows('Log at least three full fill-ups to see a trend')).toBe(true);
});

test('the chart’s tanks are reached by pressing and by its buttons', async () => {
  await launch(TWO_TANKS);
  await press('Trend');
  const selection = () => screen.getByTestId('trend-selection');
  expect(shows('L/100km, lower is better')).toBe(true);
  fireEvent(screen.getByTestId('trend-touch'), 'responderRelease', { nativeEvent: { locationX: 30, locationY: 300 } });
  expect(selection()).toHaveTextContent(/6\.0 L\/100kmMar 8, 2026/);
  await press('Next tank');
  expect(selection()).toHaveTextContent(/7\.5 L\/100kmMar 15, 2026/);
  expect(screen.getByRole('button', { name: 'Next tank' })).toBeDisabled();
});

test('a tank’s working leads to its fill-up', async () => {
  await launch(TWO_TANKS);
  await press('Stats', /^Worst tank/, /11,000 km, 37.5 L/);
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('37.5');
});
