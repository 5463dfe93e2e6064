import { timeTicks, valueTicks } from '@/components/charts/axes';
import { english } from '@/testing/locales';
import { logbookWith } from '@/testing/logbooks';
import { madeUpLog } from '@/testing/madeUpLog';
import { fillUp, vehicle, weekly } from '@/testing/records';

import { landmarksOf } from './landmarks';
import { plotOf, scaleOf } from './plot';
import { nearestInTime, pointsOf } from './series';

const FRAME = { width: 340, height: 220, left: 30, right: 330, top: 10, bottom: 210 };
const tanksOf = (fillUps) => pointsOf(logbookWith(fillUps), 'economy', null);
const count = (path) => path.split('M').length - 1;
const labels = (ticks) => ticks.map(({ label }) => label).join(' ');
const days = (date) => Date.parse(date) / 86_400_000;
const onDays = (...dates) => dates.map((date, i) => fillUp(date, i * 500, 30 + i));

test.each([
  [5.85, 7.65, 1, '6.0 6.5 7.0 7.5'],
  [30.6, 40, 1, '32 34 36 38 40'],
  [5.76, 6.24, 1, '5.8 5.9 6.0 6.1 6.2'],
  [1.58, 1.83, 3, '1.60 1.65 1.70 1.75 1.80'],
  [0, 290, 0, '0 50 100 150 200 250'],
])('the axis from %d to %d has round values', (low, high, places, expected) => {
  expect(labels(valueTicks(low, high, places, english))).toBe(expected);
});

test.each([
  ['2018-06-01', '2026-06-01', '2020 2022 2024 2026'],
  ['2025-10-20', '2026-03-10', 'Nov Dec 2026 Feb Mar'],
  ['2026-03-08', '2026-03-22', 'Mar 8, 2026 Mar 22, 2026'],
])('time from %s to %s is ticked %s', (from, to, expected) => {
  expect(labels(timeTicks(days(from), days(to), 6, english))).toBe(expected);
});

test('a tank is placed by its value in the unit', () => {
  expect(scaleOf(vehicle(), 'l100km')).toEqual({ isInverse: false, factor: 100 });
  expect(scaleOf(vehicle(), 'mpgUS').factor * (500 / 30)).toBeCloseTo(39.2024, 3);
});

test('time is true, a long gap breaks the line, and a press picks the nearest in time', () => {
  const points = tanksOf(
    onDays('2021-01-01', '2021-01-08', '2021-01-15', '2021-01-22', '2021-01-29', '2026-06-01', '2026-06-08'),
  );
  const plot = plotOf(points, FRAME, false);
  expect(points.map((point) => Math.round(plot.xOf(point)))).toEqual([30, 31, 32, 33, 329, 330]);
  expect(count(plot.line)).toBe(2);
  expect([-1, 0.4, 0.6, 2].map((share) => nearestInTime(points, share))).toEqual([0, 3, 4, 5]);
});

test('a dropped tank breaks the line', () => {
  const fillUps = weekly(40, 30, 30, 30, 30, 30).map((row, i) => ({ ...row, missedBefore: i === 3 }));
  expect(count(plotOf(tanksOf(fillUps), FRAME, false).line)).toBe(2);
});

test('every tank has its point, under a running average once there are many', () => {
  const points = tanksOf(madeUpLog(720, 3));
  expect(points.length).toBeGreaterThan(600);
  expect(plotOf(points, FRAME, true)).toMatchObject({ isCrowded: true, fill: '' });
  expect(count(plotOf(points, FRAME, true).dots)).toBe(points.length);
});

test('one wild tank lies on the edge, and flattens nothing, though it is the best as on Stats', () => {
  const points = tanksOf(weekly(40, 30, 33, 5, 31, 32));
  const plot = plotOf(points, FRAME, true);
  expect(plot.yOf(points[2].value)).toBe(FRAME.top);
  expect(plot.yOf(points[1].value) - plot.yOf(points[0].value)).toBeGreaterThan(70);
  expect([count(plot.arrows), landmarksOf(points).best, landmarksOf(points).worst]).toEqual([1, points[2], points[1]]);
});

test('a point that is off the scale says so, and an average that is off it is not drawn', () => {
  const points = tanksOf(weekly(30, 30, 30, 30, 30, 15));
  const plot = plotOf(points, FRAME, false);
  expect([count(plot.arrows), plot.isOnScale(0.06), landmarksOf(points).averageValue]).toEqual([1, true, null]);
});

test('tanks that the driver has confirmed stay on the scale, however far out', () => {
  const fillUps = weekly(40, ...Array(12).fill(31), 55, 55, 55).map((row) => ({ ...row, isConfirmed: true }));
  const points = tanksOf(fillUps);
  const plot = plotOf(points, FRAME, false);
  expect([plot.arrows, plot.doubts, plot.isOnScale(0.11), plot.isOnScale(0.062)]).toEqual(['', '', true, true]);
  expect(landmarksOf(points).averageValue).toBeCloseTo((12 * 31 + 3 * 55) / 7500);
});
