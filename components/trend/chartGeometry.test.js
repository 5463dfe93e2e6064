import { buildHistory } from '@/services/domain/tanks';
import { fillUp, vehicle, weekly } from '@/testing/records';

import { axisTicks, nearest, plotter, seriesOf } from './chartGeometry';

test.each([
  [6, 7.5, [60, 65, 70, 75]],
  [31.4, 39.2, [300, 320, 340, 360, 380, 400]],
  [6, 6, [58, 59, 60, 61, 62]],
  [0.01, 0.02, [0, 1]],
  [12.3, 406, [0, 1000, 2000, 3000, 4000, 5000]],
])('the axis from %d to %d has round values', (lowest, highest, tenths) => {
  expect(axisTicks(lowest, highest)).toEqual(tenths);
});

test('a run is placed by its value in the unit', () => {
  const run = { distance: 500n, volume: 30n };
  expect(plotter(vehicle(), 'l100km')(run)).toBeCloseTo(6, 9);
  expect(plotter(vehicle(), 'mpgUS')(run)).toBeCloseTo(39.2024, 3);
});

test('every tank is drawn until they outnumber the columns, and then the extremes still are', () => {
  const volumes = (count) => Array.from({ length: count + 1 }, (_, i) => 30 + (i % 3));
  expect(seriesOf(buildHistory(weekly(...volumes(240))).tanks).drawn).toHaveLength(240);
  const long = Object.assign(volumes(5000), { 1235: 90, 1236: 3 });
  const { drawn } = seriesOf(buildHistory(weekly(...long)).tanks);
  expect(drawn.length).toBeLessThan(500);
  expect(drawn).toEqual(expect.arrayContaining([0, 1234, 1235, 4999]));
});

test('tanks are in date order, even if a restored log has them otherwise', () => {
  const { tanks } = buildHistory([
    fillUp('2026-03-01', 0, 9),
    fillUp('2026-03-09', 100, 5),
    fillUp('2026-03-05', 200, 6),
  ]);
  expect(seriesOf(tanks).tanks.map(({ volume }) => volume)).toEqual([6_000_000n, 5_000_000n]);
});

test('a press picks the nearest point', () => {
  expect(
    nearest(
      [
        { x: 0, y: 0 },
        { x: 50, y: 10 },
        { x: 100, y: 90 },
      ],
      { x: 70, y: 80 },
    ),
  ).toBe(2);
});
