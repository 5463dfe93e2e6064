import { buildHistory } from '@/domain/log/history';
import { fillUp } from '@/testing/records';

import { findLongGaps } from './longGaps';

const on = (day, odometer = null) =>
  fillUp(new Date(Date.UTC(2025, 0, 1 + day)).toISOString().slice(0, 10), odometer, 30);
const gapsIn = (...fillUps) => findLongGaps(buildHistory(fillUps)).map(({ days }) => days);

test('a long gap is over 90 days', () => {
  expect([90, 91].map((days) => gapsIn(on(0, 1000), on(7, 1500), on(7 + days)))).toEqual([[], [91]]);
});

test('it is also over 4 times the usual time between fill-ups', () => {
  expect([120, 121].map((days) => gapsIn(on(0, 1000), on(30, 1500), on(60, 2000), on(60 + days)))).toEqual([[], [121]]);
});

test('two fill-ups have no usual time between them', () => {
  expect(gapsIn(on(0, 1000), on(400))).toEqual([]);
});

test('a gap between two readings is not one', () => {
  expect(gapsIn(on(0), on(7, 1000), on(14, 1500), on(400, 2000))).toEqual([]);
});
