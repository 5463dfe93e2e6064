import { fillUp, weekly } from '@/testing/records';

import { exact } from './decimal';
import { findClash, heirOfMark, marksAfter, matchConvertedOdometer, previousFillUp } from './placement';
import { buildHistory } from './tanks';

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
  expect(findClash(history, day, exact(odometer))?.odometer).toBe(clash);
});

test('the previous odometer follows the date', () => {
  const previous = (...args) => previousFillUp(history, ...args)?.odometer;
  expect([previous('2026-02-28'), previous('2026-03-07'), previous('2026-03-08')]).toEqual([
    undefined,
    '10000',
    '10500',
  ]);
  expect(previous('2026-03-08', exact('10200'))).toBe('10000');
});

test('a converted reading, typed as it is shown, is the same stop', () => {
  const converted = buildHistory([fillUp('2026-03-01', '6213.711922', 10), fillUp('2026-03-02', '7000.25', 10)]);
  const match = (typed) => matchConvertedOdometer(converted, exact(typed));
  expect(['6213.71', '6213.7', '6213.8', '7000.3'].map(match)).toEqual(
    ['6213.711922', '6213.711922', '6213.8', '7000.3'].map(exact),
  );
});

describe('a missed mark', () => {
  const [first, marked, last] = weekly(40, 30, 30).map((row, i) => ({ ...row, missedBefore: i === 1 }));
  const withMark = buildHistory([first, marked, last]);

  test('is offered for clearing only by a fill-up directly before it', () => {
    const offered = (odometer) => marksAfter(withMark, fillUp('2026-03-04', odometer, 20));
    expect([9000, 10000, 10200, 10500, 10700].map(offered)).toEqual([[], [], [marked], [], []]);
  });

  test('passes to the rest of its stop, or else to the next fill-up', () => {
    const sibling = { ...marked, id: 'earlier payment', createdAt: '2020-01-01T00:00:00Z', missedBefore: false };
    expect(heirOfMark(withMark, marked)).toBe(last);
    expect(heirOfMark(buildHistory([first, sibling, marked, last]), marked)).toBe(sibling);
    expect(heirOfMark(buildHistory([first, marked]), marked)).toBeUndefined();
    expect(heirOfMark(withMark, first)).toBeUndefined();
  });
});
