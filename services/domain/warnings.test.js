import { fillUp, vehicle, weekly } from '@/testing/records';

import { buildHistory } from './tanks';
import { findWarnings } from './warnings';

const kinds = (others, candidate, car = {}, stored = undefined) =>
  findWarnings(vehicle(car), buildHistory(others), candidate, stored).map(({ kind }) => kind);
const next = (...args) => fillUp('2026-12-01', ...args);

test('over capacity is more than 10% over', () => {
  const car = { tankCapacity: '50' };
  expect([kinds([], next(0, 55), car), kinds([], next(0, 55.001), car), kinds([], next(0, 999))]).toEqual([
    [],
    ['overCapacity'],
    [],
  ]);
});

test('a shared odometer is a possible duplicate', () => {
  expect(kinds(weekly(40), fillUp('2026-03-01', '10000.0', 5))).toEqual(['duplicate']);
});

test('a jump is more than 3,000 km in any unit, unless marked missed', () => {
  expect([kinds(weekly(40), next(13000, 40)), kinds(weekly(40), next(13000.01, 40))]).toEqual([[], ['jump']]);
  expect(kinds(weekly(40), next(20000, 40, { missedBefore: true }))).toEqual([]);
  // 3,000 km is 1,864.11 miles.
  const miles = { distanceUnit: 'mi' };
  expect([kinds(weekly(40), next(11864, 40), miles), kinds(weekly(40), next(11865, 40), miles)]).toEqual([
    [],
    ['jump'],
  ]);
});

describe('an unusual tank', () => {
  // Three tanks of 20 km/L, ending at 11,500 km.
  const usual = weekly(40, 25, 25, 25);

  test.each([
    [320, ['tankTooGood']],
    [319.99, []],
    [120.01, []],
    [120, ['tankTooBad']],
  ])('%d km on 10 L gives %j', (distance, expected) => {
    expect(kinds(usual, next((11500 + distance).toFixed(2), 10))).toEqual(expected);
  });

  test('needs three earlier tanks, and a tank that closes', () => {
    expect(kinds(weekly(40, 25, 25), next(12000, 10))).toEqual([]);
    expect(kinds(usual, next(12500, 10, { isPartial: true }))).toEqual([]);
    expect(kinds(usual, next(12500, 10, { missedBefore: true }))).toEqual([]);
  });

  test('can be the one that a back-dated partial joins', () => {
    const four = weekly(40, 25, 25, 25, 25);
    const partial = (volume) => kinds(four, next(11800, volume, { isPartial: true }));
    expect([partial(300), partial(3)]).toEqual([['tankTooBad'], []]);
  });

  test('is not offered as partial when another fill-up keeps its stop full', () => {
    const offered = (isPartial) =>
      findWarnings(vehicle(), buildHistory([...usual, next(12500, 10, { isPartial })]), next(12500, 5))[1]
        .couldBePartial;
    expect([offered(true), offered(false)]).toEqual([true, false]);
  });

  test('is judged against the previous ten alone', () => {
    const changed = weekly(40, ...Array(15).fill(60), ...Array(10).fill(25));
    expect([kinds(changed, next(23000, 25)), kinds(changed, next(23000, 60))]).toEqual([[], ['tankTooBad']]);
  });
});

test.each([
  ['5.40', ['unusualPrice']],
  ['5.399', []],
  ['0.601', []],
  ['0.60', ['unusualPrice']],
])('a price of %s after 1.80 gives %j', (pricePerUnit, expected) => {
  expect(kinds(weekly(40), next(10500, 30, { pricePerUnit }))).toEqual(expected);
});

test('warnings come together, but not for an edit that changes no figure', () => {
  const odd = next(99000, 90, { pricePerUnit: '180' });
  const args = [weekly(40, 25, 25, 25), { ...odd, note: 'Checked', date: '2026-11-30' }, { tankCapacity: '50' }];
  expect(kinds(...args)).toEqual(['overCapacity', 'jump', 'tankTooGood', 'unusualPrice']);
  expect(kinds(...args, odd)).toEqual([]);
  expect(kinds(...args, { ...odd, isPartial: true })).toHaveLength(4);
});
