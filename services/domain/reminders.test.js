import { fillUp, reminder } from '@/testing/records';

import { whole } from './decimal';
import { computeFigures } from './figures';
import { countdowns, markedDone } from './reminders';
import { buildHistory } from './tanks';

const totalsOf = (...fillUps) => computeFigures(buildHistory(fillUps)).totals;
const at = (odometer) => totalsOf(fillUp('2026-03-01', odometer, 30));
const one = (fields, totals, today = '2026-03-01') => countdowns([reminder(fields)], totals, 'km', today)[0];

test.each([
  [10999, 1001, 'ok'],
  [11000, 1000, 'dueSoon'],
  [11200, 800, 'dueSoon'],
  [12000, 0, 'dueSoon'],
  [12001, -1, 'overdue'],
])('10,000 km from 2,000, at %d, leaves %d: %s', (odometer, left, status) => {
  expect(one({}, at(odometer))).toMatchObject({ distanceLeft: whole(left), daysLeft: null, status });
});

test.each([
  ['2026-02-28', 15, 'ok'],
  ['2026-03-01', 14, 'dueSoon'],
  ['2026-03-15', 0, 'dueSoon'],
  ['2026-03-16', -1, 'overdue'],
])('due on 15 March, over a clock change, %s leaves %d days: %s', (today, daysLeft, status) => {
  const fields = { intervalDistance: null, intervalMonths: 2, lastDoneDate: '2026-01-15' };
  expect(one(fields, null, today)).toMatchObject({ distanceLeft: null, daysLeft, status });
});

test('the worse of the two decides', () => {
  expect(one({ intervalMonths: 1 }, at(3000)).status).toBe('overdue');
  expect(one({ intervalMonths: 12 }, at(11500)).status).toBe('dueSoon');
});

test('with no fill-ups, or none as high, the last-done odometer is the current one', () => {
  for (const totals of [null, at(1500)]) {
    expect(one({}, totals)).toMatchObject({ distanceLeft: whole(10000), status: 'ok', used: 0 });
    expect(markedDone(reminder(), totals, '2026-03-01').lastDoneOdometer).toBe('2000');
  }
});

test('marking done restarts from today and the current odometer', () => {
  expect(markedDone(reminder(), at('12345.6'), '2026-06-01')).toMatchObject({
    lastDoneDate: '2026-06-01',
    lastDoneOdometer: '12345.6',
  });
});

test('the order is by status, then by days, with distance at the usual pace', () => {
  const list = [
    reminder({ title: '2,000 km', intervalDistance: 2000, lastDoneOdometer: '5000' }),
    reminder({ title: '31 days', intervalDistance: null, intervalMonths: 1, lastDoneDate: '2026-03-01' }),
    reminder({ title: 'soon', intervalDistance: 5400, lastDoneOdometer: '0' }),
    reminder({ title: 'overdue', intervalDistance: 100, lastDoneOdometer: '0' }),
  ];
  const order = (firstDay) =>
    countdowns(list, totalsOf(fillUp(firstDay, 3600, 30), fillUp('2026-03-01', 5000, 30)), 'km', '2026-03-01').map(
      (row) => row.reminder.title,
    );
  // 14 days of history give 100 km a day, so 2,000 km is 20 days. With 13, it is 50 days at 40 km a day.
  expect(order('2026-02-15')).toEqual(['overdue', 'soon', '2,000 km', '31 days']);
  expect(order('2026-02-16')).toEqual(['overdue', 'soon', '31 days', '2,000 km']);
});
