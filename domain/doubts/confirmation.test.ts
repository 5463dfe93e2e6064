import { buildHistory } from '@/domain/log/history';
import { fillUp, weekly } from '@/testing/records';

import { hasSameNumbers, staysConfirmed } from './confirmation';

const [first, second] = weekly(40, 30);

test.each([
  [{ vehicleId: 'bike' }, false],
  [{ odometer: '10501' }, false],
  [{ volume: '31' }, false],
  [{ pricePerUnit: '1.81' }, false],
  [{ priceEntry: 'total', totalCost: '1.80' }, false],
  [{ isPartial: true }, false],
  [{ missedBefore: true }, false],
  [{ date: '2026-03-09', note: 'Towing' }, true],
])('after the edit %j, a fill-up has the same numbers: %s', (edit, isSame) => {
  expect(hasSameNumbers(second, { ...second, ...edit })).toBe(isSame);
});

test('with no reading, the date is one of a fill-up’s numbers', () => {
  const unread = fillUp('2026-03-08', null, 30);
  expect(['2026-03-08', '2026-03-09'].map((date) => hasSameNumbers(unread, { ...unread, date }))).toEqual([
    true,
    false,
  ]);
});

test('a change to a tank unsettles only the fill-up that closes it', () => {
  const partial = fillUp('2026-03-04', 10200, 10, { isPartial: true });
  const rows = [first, partial, second];
  const [before, after] = [rows, [...rows, fillUp('2026-03-05', null, 5)]].map(buildHistory);
  expect(rows.map((row) => staysConfirmed(row, before, row, after))).toEqual([true, true, false]);
});
