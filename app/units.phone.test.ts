import { fireEvent, screen } from '@testing-library/react-native';

import * as tanks from '@/domain/log/history';
import { MemoryDatabase } from '@/testing/memoryDatabase';
import { launch, press, rows, settle, shows, stat, textOf, touchChart } from '@/testing/phone';
import { fillUp, records, vehicle, weekly } from '@/testing/records';

jest.mock('@/domain/log/history', () => {
  const actual = jest.requireActual('@/domain/log/history');
  return { ...actual, buildHistory: jest.fn(actual.buildHistory) };
});

const TWO_TANKS = records({ fillUps: weekly(40, 30, 37.5) });

test('a switch changes what is in sight before anything is written, and rereads and rebuilds nothing', async () => {
  const database = new MemoryDatabase(TWO_TANKS);
  const repository = await database.open();
  await launch(database, { openRepository: async () => repository });
  await press('Trend', 'Reminders', 'Stats', /^Best tank/);
  expect(tanks.buildHistory).toHaveBeenCalledTimes(1);
  const reads = ['vehicles', 'fillUps', 'reminders'].flatMap((table) =>
    ['list', 'get'].map((read) => jest.spyOn(repository[table], read)),
  );

  fireEvent.press(screen.getByRole('radio', { name: 'km/L' }));
  expect(stat('best')).toHaveTextContent('16.7');
  expect(stat('worst')).toHaveTextContent('13.3');
  expect(shows('500 ÷ 30 = 16.7 km/L')).toBe(true);
  expect(stat('year-average')).toHaveTextContent('14.8');
  expect(database.records.vehicles[0].economyUnit).toBe('l100km');

  await settle();
  expect(database.records.vehicles[0].economyUnit).toBe('kmL');
  await press('Trend');
  expect(screen.getByTestId('trend-selection')).toHaveTextContent(/13\.3 km\/L/);
  await press('Log');
  expect(rows()[0]).toHaveTextContent(/13\.3 km\/L/);
  await press(/11,000 km/);
  expect(tanks.buildHistory.mock.calls.filter(([fillUps]) => fillUps.length === 3)).toHaveLength(1);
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
  expect(
    ['Log at least three full fill-ups to see a trend', 'You need 1 more full fill-up.', 'km/L'].map(shows),
  ).toEqual([true, true, false]);
});

test('the chart’s tanks are reached by pressing and by its buttons', async () => {
  await launch(TWO_TANKS);
  await press('Trend');
  const selection = () => screen.getByTestId('trend-selection');
  expect(shows('L/100km, lower is better')).toBe(true);
  touchChart('trend', 30);
  expect(selection()).toHaveTextContent(/6\.0 L\/100kmMar 8, 2026/);
  await press('Next tank');
  expect(selection()).toHaveTextContent(/7\.5 L\/100kmMar 15, 2026/);
  expect(screen.getByRole('button', { name: 'Next tank' })).toBeDisabled();
  touchChart('trend', 600, 300, 60);
  await press(/^Mar 8, 2026, 6.0/, /^Mar 8, 2026 · 10,500 km/);
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('10500');
});

test('a tank’s working leads to its fill-up', async () => {
  await launch(TWO_TANKS);
  await press('Stats', /^Worst tank/, /11,000 km, 37.5 L/);
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('37.5');
});

test('the year card opens on the newest year, steps back, and gives a month’s spend when its bar is pressed', async () => {
  const dates = ['2024-11-20', '2024-12-20', '2026-01-10', '2026-03-10'];
  await launch(records({ fillUps: dates.map((date, i) => fillUp(date, i * 500, [40, 30, 35, 25][i])) }));
  await press('Stats');
  const year = () =>
    ['year', 'year-spend', 'year-distance', 'year-average', 'year-cost-per-distance'].map((id) => textOf(stat(id)));
  expect(year()).toEqual(['2026', '$108.00', '1,000', '6.0', '$0.108']);
  touchChart('months', 0);
  expect(shows('January 2026: $63.00')).toBe(true);
  await press('Previous year');
  expect(year()).toEqual(['2024', '$126.00', '500', '6.0', '$0.108']);
});

test('a driver who never fills to the top gets an estimate, and an editor that starts on Partial', async () => {
  await launch(records({ fillUps: weekly(9, 30, 32, 28, 31, 34).map((row) => ({ ...row, isPartial: true })) }));
  await press('Stats');
  expect([stat('estimate'), stat('average')].map(textOf)).toEqual(['6.2', 'Needs more fill-ups']);
  expect(shows('About $0.112 per km · An estimate from 5 fill-ups')).toBe(true);
  await press('Log', 'Add fill-up');
  expect(screen.getByRole('switch', { name: 'Partial' })).toBeChecked();
});

test('the unit changes as the finger lands, and lifting it does not choose again', async () => {
  const database = await launch(TWO_TANKS);
  await press('Stats');
  const finger = { nativeEvent: { pageX: 300, pageY: 100 } };
  database.failNextWrite = true;
  fireEvent(screen.getByRole('radio', { name: 'km/L' }), 'pressIn', finger);
  expect(stat('latest')).toHaveTextContent('13.3');
  await settle();
  fireEvent.press(screen.getByRole('radio', { name: 'km/L' }), finger);
  expect(stat('latest')).toHaveTextContent('7.5');
  // A screen reader's press has no position.
  await press('km/L');
  expect(stat('latest')).toHaveTextContent('13.3');
});
