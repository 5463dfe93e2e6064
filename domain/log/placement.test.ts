import { exact } from '@/domain/numbers/decimal';
import { fillUp, weekly } from '@/testing/records';

import { buildHistory } from './history';
import {
  findClash,
  followsOn,
  matchConvertedOdometer,
  nearestPriced,
  odometerAfterTrip,
  previewAround,
  previousReading,
  usuallyFillsPartly,
} from './placement';
import { NO_PRICE } from './price';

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

test('a fill-up that is edited is not its own previous reading, but another payment there is', () => {
  const stored = history.fillUps[1];
  const twoPayments = buildHistory([...history.fillUps, fillUp('2026-03-08', 10500, 2)]);
  expect([history, twoPayments].map((log) => previousReading(log, '2026-03-08', stored).odometer)).toEqual(
    ['10000', '10500'].map(exact),
  );
});

test('the nearest price passes over fill-ups with none, and of two as near it is the earlier', () => {
  const rows = weekly(30, 30, 30, 30, 30).map((row, i) => (i === 2 ? { ...row, ...NO_PRICE } : row));
  const nearest = (day) => nearestPriced(buildHistory(rows), day, () => true).date;
  expect(['2026-03-14', '2026-03-15', '2026-03-16'].map(nearest)).toEqual(['2026-03-08', '2026-03-08', '2026-03-22']);
  expect(nearestPriced(buildHistory(rows), '2026-03-16', ({ date }) => date < '2026-03-20').date).toBe('2026-03-08');
});

test('a reading follows on from a vehicle’s if it is above one, with no jump and no clash', () => {
  const follows = (odometer) => followsOn(history, { date: '2026-03-22', odometer: exact(odometer) }, 'km');
  expect(['11500', '14001', '10900', '9000'].map(follows)).toEqual([true, false, false, false]);
});

test('of two prices on the day itself, the nearest is the later', () => {
  const rows = [fillUp('2026-03-08', 10500, 30), fillUp('2026-03-08', 10900, 30)];
  expect(nearestPriced(buildHistory(rows), '2026-03-08', () => true)).toBe(rows[1]);
});

test('a typed reading that is in the log is not taken for a converted one beside it', () => {
  const both = buildHistory([fillUp('2026-03-01', '6213.7', 10), fillUp('2026-03-01', '6213.711922', 10)]);
  expect(matchConvertedOdometer(both, exact('6213.7'))).toBe(exact('6213.7'));
});

describe('a preview follows a fill-up with no reading that an edit moves', () => {
  const tankTo = (odometer, rows, edited) =>
    previewAround(buildHistory(rows), edited).tanks.find(({ end }) => end.odometer === exact(odometer)).volume;

  test('into an earlier tank', () => {
    const rows = [
      ...weekly(40),
      fillUp('2026-03-08', 10600, 9),
      fillUp('2026-03-08', null, 5),
      fillUp('2026-03-08', 10500, 30),
    ];
    expect(tankTo('10500', rows, { ...rows[1], date: '2026-03-04', odometer: '10200' })).toBe(exact('35'));
  });

  test('into a later tank', () => {
    const partial = fillUp('2026-03-04', 10200, 9, { isPartial: true });
    const rows = [
      ...weekly(40),
      partial,
      fillUp('2026-03-08', null, 5),
      fillUp('2026-03-08', 10500, 20),
      fillUp('2026-03-15', 11000, 30),
    ];
    expect(tankTo('11000', rows, { ...partial, date: '2026-03-08', odometer: '10600' })).toBe(exact('44'));
  });
});
