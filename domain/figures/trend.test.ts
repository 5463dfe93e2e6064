import { buildHistory } from '@/domain/log/history';
import { approximate } from '@/domain/numbers/ratio';
import { fillUp } from '@/testing/records';

import { inDateOrder, longRunChange, rangesOf, recentChange } from './trend';

/** Tanks of 500 km, this many days apart, with these volumes. */
function tanksOf(daysApart, volumes) {
  const dayAt = (i) => new Date(Date.UTC(2024, 0, 1 + i * daysApart)).toISOString().slice(0, 10);
  return buildHistory([40, ...volumes].map((volume, i) => fillUp(dayAt(i), i * 500, volume))).tanks;
}
const steady = (count) => Array(count).fill(30);

test.each([
  [7, 20, ['all']],
  [7, 40, ['sixMonths', 'all']],
  [7, 80, ['sixMonths', 'year', 'all']],
  [200, 4, ['year', 'all']],
])('tanks %d days apart, %d of them, offer %j', (daysApart, count, ranges) => {
  expect(rangesOf(tanksOf(daysApart, steady(count)).map(({ end }) => end.date))).toEqual(ranges);
});

test('the last five are compared with the five before, once there are ten', () => {
  expect(recentChange(tanksOf(7, steady(9)))).toBeNull();
  const change = recentChange(tanksOf(7, [50, ...steady(5), 33, 33, 33, 33, 33]));
  expect([change.against, change.verdict, approximate(change.percent)]).toEqual(['fiveBefore', 'worse', 10]);
});

test('with a year behind them, they are compared with the same season', () => {
  // Each winter's fifteen weeks are thirsty, and the log ends in the middle of one.
  const volumes = Array.from({ length: 62 }, (_, week) => (week % 52 < 15 ? 36 : 30));
  expect(recentChange(tanksOf(7, volumes))).toMatchObject({ against: 'yearBefore', verdict: null });
});

test('the long run takes the first and last calendar years that hold six tanks', () => {
  const inYear = (year, count) => Array.from({ length: count }, (_, month) => `${year}-0${month + 1}-15`);
  const yearsCompared = (...days) => {
    const change = longRunChange(buildHistory(['2010-01-01', ...days].map((day, i) => fillUp(day, 500 * i, 30))).tanks);
    return change && [change.older, change.newer].map((tanks) => tanks[0].end.date.slice(0, 4));
  };
  expect(
    yearsCompared(...inYear(2011, 5), ...inYear(2015, 6), ...inYear(2016, 7), ...inYear(2017, 6), ...inYear(2024, 5)),
  ).toEqual(['2015', '2017']);
  expect(yearsCompared(...inYear(2015, 9), ...inYear(2016, 5))).toBeNull();
});

test('tanks are in date order, even if a restored log has them otherwise', () => {
  const history = buildHistory([
    fillUp('2026-03-01', 0, 9),
    fillUp('2026-03-09', 100, 5),
    fillUp('2026-03-05', 200, 6),
  ]);
  expect(inDateOrder(history.tanks).map(({ volume }) => volume)).toEqual([6_000_000, 5_000_000]);
});
