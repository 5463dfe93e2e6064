import { exact } from '@/domain/numbers/decimal';
import { fillUp, weekly } from '@/testing/records';

import { buildHistory } from './history';
import { findClash, matchConvertedOdometer, odometerAfterTrip, previousReading, usuallyFillsPartly } from './placement';

// 10,000 on 1 March, 10,500 on the 8th and 11,000 on the 15th.
const history = buildHistory(weekly(40, 30, 30));

test.each([
  ['2026-03-16', '10900', '11000'],
  ['2026-03-16', '11000', '11000'],
  ['2026-03-16', '11000.01', undefined],
  ['2026-03-05', '10500', '10500'],
  ['2026-03-05', '12000', '10500'],
  ['2026-03-05', '10499', undefined],
  ['2026-03-08', '10200', undefined],
  ['2026-03-08', '10500', undefined],
  ['2026-03-08', '10800', undefined],
  ['2026-02-01', '0', undefined],
])('on %s, %s clashes with %s', (day, odometer, clash) => {
  expect(findClash(history, { date: day, odometer: exact(odometer) })?.odometer).toBe(clash);
});

test('the previous odometer follows the date', () => {
  const previous = (...args) => previousReading(history, ...args)?.newest.odometer;
  expect([previous('2026-02-28'), previous('2026-03-07'), previous('2026-03-08')]).toEqual([
    undefined,
    '10000',
    '10500',
  ]);
  expect(previous('2026-03-08', fillUp('2026-03-08', 10200, 5))).toBe('10000');
});

test('a converted reading, typed as it is shown, is the same stop', () => {
  const converted = buildHistory([fillUp('2026-03-01', '6213.711922', 10), fillUp('2026-03-02', '7000.25', 10)]);
  const match = (typed) => matchConvertedOdometer(converted, exact(typed));
  expect(['6213.71', '6213.7', '6213.8', '7000.3'].map(match)).toEqual(
    ['6213.711922', '6213.711922', '6213.8', '7000.3'].map(exact),
  );
});

test('a fill-up does not clash with itself, or with the payments that move with it', () => {
  const [first, second] = [20, 10].map((volume) => fillUp('2026-03-08', 10500, volume));
  const twoPayments = buildHistory([...weekly(40), first, second]);
  const clash = (odometer, stored) => findClash(twoPayments, { date: '2026-03-09', odometer: exact(odometer) }, stored);
  expect([clash('10500', first), clash('10400', first), clash('10500')]).toEqual([undefined, second, second]);
});

test.each([
  ['143', 8200, '8343'],
  ['1999.9', 8200, '10199.9'],
  ['2000', 8200, null],
  ['143', 143, null],
  ['0', 8200, null],
])('%s after %d may be a trip to %s', (typed, previous, reading) => {
  expect(odometerAfterTrip(exact(typed), exact(String(previous)))).toBe(reading && exact(reading));
});

test('three partials among the last five are a habit', () => {
  const habit = (letters) =>
    usuallyFillsPartly(
      buildHistory([...letters].map((letter, i) => fillUp('2026-03-01', i, 9, { isPartial: letter === 'p' }))),
    );
  expect(['ppp', 'pppF', 'pFpFp', 'pppFF'].map(habit)).toEqual([true, true, true, true]);
  expect(['pp', 'Fpp', 'pppFFF'].map(habit)).toEqual([false, false, false]);
});
