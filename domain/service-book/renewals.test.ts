import { reminder, service } from '@/testing/records';

import { nextRenewal, renewalOn } from './renewals';

/** The due date after each of these services. */
function dueAfter(firstDueDate, intervalMonths, dates) {
  const fixed = reminder({ intervalDistance: null, intervalMonths, isFixedDate: true, firstDueDate });
  const services = [];
  return dates.map((date) => {
    const done = service({ reminderId: fixed.id, date });
    const { isNear, movesTo } = renewalOn(date, fixed, services);
    services.push({ ...done, renewedUntil: isNear ? movesTo : null });
    return nextRenewal(fixed, services);
  });
}

test.each([
  ['early', '2027-01-15', '2028-01-15'],
  ['late', '2026-12-20', '2027-12-20'],
  ['on the day', '2027-01-06', '2028-01-06'],
  ['45 days early', '2027-02-20', '2028-02-20'],
  ['46 days early', '2027-02-21', '2027-02-21'],
  ['in mid-year', '2027-06-01', '2027-06-01'],
  ['over two years late', '2024-12-20', '2027-12-20'],
])('done %s on 6 January 2027, %s moves to %s', (_, due, next) => {
  expect(dueAfter(due, 12, ['2027-01-06'])).toEqual([next]);
});

test('the 31st comes back after February', () => {
  expect(dueAfter('2027-01-31', 1, ['2027-01-30', '2027-03-02', '2027-03-29'])).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('last year’s payment, or a second service on one day, does not move it', () => {
  expect(dueAfter('2027-01-15', 12, ['2026-01-20', '2027-01-02', '2027-01-03'])).toEqual([
    '2027-01-15',
    '2028-01-15',
    '2028-01-15',
  ]);
  expect(dueAfter('2026-12-20', 12, ['2027-01-06', '2027-01-06'])).toEqual(['2027-12-20', '2027-12-20']);
});

test('Mark done again the next day, or the bill for a renewal that the date already allows for, skips no year', () => {
  expect(dueAfter('2027-01-15', 12, ['2027-01-06', '2027-01-07'])).toEqual(['2028-01-15', '2028-01-15']);
  expect(dueAfter('2028-01-05', 12, ['2027-01-06'])).toEqual(['2028-01-05']);
});

test('a monthly date is near for half a month', () => {
  expect(dueAfter('2027-01-31', 1, ['2027-01-15', '2027-01-16'])).toEqual(['2027-01-31', '2027-02-28']);
});
