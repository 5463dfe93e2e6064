import { buildHistory } from '@/domain/log/history';
import { whole } from '@/domain/numbers/decimal';
import { approximate } from '@/domain/numbers/ratio';
import { fillUp, records, reminder, service } from '@/testing/records';

import { countdowns } from './reminders';
import { readingsOf } from './serviceReadings';

function countdownsOf(reminders, fillUps, today = '2026-03-01', moreServices = []) {
  const stored = records({ reminders });
  const history = buildHistory(fillUps);
  const services = [...stored.services, ...moreServices];
  return countdowns(stored.reminders, {
    ...readingsOf(history, services),
    distanceUnit: 'km',
    today,
  });
}
const at = (odometer) => [fillUp('2026-03-01', odometer, 30)];
const one = (fields, ...rest) => countdownsOf([reminder(fields)], ...rest)[0];
const byTime = (intervalMonths, date) => ({ intervalDistance: null, intervalMonths, lastDone: { date } });

test.each([
  [10999, 1001, 'ok'],
  [11000, 1000, 'dueSoon'],
  [11200, 800, 'dueSoon'],
  [12000, 0, 'dueSoon'],
  [12001, -1, 'overdue'],
])('10,000 km from 2,000, at %d, leaves %d: %s', (odometer, left, status) => {
  expect(one({}, at(odometer))).toMatchObject({
    distance: { left: whole(left), dueAt: whole(12000) },
    time: null,
    status,
  });
});

test.each([
  ['2026-02-28', 15, 'ok'],
  ['2026-03-01', 14, 'dueSoon'],
  ['2026-03-15', 0, 'dueSoon'],
  ['2026-03-16', -1, 'overdue'],
])('due on 15 March, over a clock change, %s leaves %d days: %s', (today, left, status) => {
  expect(one(byTime(2, '2026-01-15'), [], today)).toMatchObject({
    distance: null,
    time: { left, dueOn: '2026-03-15' },
    status,
  });
});

test('the worse of the two decides', () => {
  expect(one({ intervalMonths: 1 }, at(3000)).status).toBe('overdue');
  expect(one({ intervalMonths: 12 }, at(11500)).status).toBe('dueSoon');
});

test('the bar shows how much has gone, by time as by distance', () => {
  const used = (today) => one(byTime(1, '2026-02-01'), [], today).used;
  expect(['2026-02-01', '2026-02-08', '2026-02-22', '2026-04-01'].map(used)).toEqual([0, 0.25, 0.75, 1]);
  expect(one({}, at(4500)).used).toBe(0.25);
});

test('with no fill-ups, or none as high, the last-done odometer is the current one', () => {
  for (const fillUps of [[], at(1500)]) {
    expect(one({}, fillUps)).toMatchObject({ distance: { left: whole(10000) }, status: 'ok', used: 0 });
  }
});

test('another reminder’s service is the current odometer if it is the highest', () => {
  const belt = reminder({ intervalDistance: 55000, lastDone: { odometer: '100000' } });
  const [first] = countdownsOf([belt, reminder({ lastDone: { odometer: '155200' } })], at(154500));
  expect(first).toMatchObject({ reminder: { id: belt.id }, distance: { left: whole(-200) }, status: 'overdue' });
});

test('a reading that nobody entered is never used', () => {
  expect(one({ intervalDistance: 5000, lastDone: { odometer: null } }, at(42000))).toMatchObject({
    distance: null,
    lacks: 'lastReading',
    status: 'dueSoon',
  });
});

test.each([
  [{}, at(52000), 'dueSoon', 'service'],
  [{ intervalMonths: 12, firstDueDate: '2026-06-01' }, at(52000), 'dueSoon', 'service'],
  [{ intervalMonths: 12, intervalDistance: null, firstDueDate: '2026-06-01' }, at(52000), 'ok', null],
  [{ firstDueDate: '2026-02-28' }, at(52000), 'overdue', 'service'],
  [{ firstDueOdometer: '60000' }, at(52000), 'ok', null],
  [{ firstDueOdometer: '51999' }, at(52000), 'overdue', null],
  [{ firstDueOdometer: '60000' }, [], 'dueSoon', 'currentReading'],
])('with no service, %j is counted down to or says what it lacks', (fields, fillUps, status, lacks) => {
  expect(one({ ...fields, lastDone: null }, fillUps)).toMatchObject({ status, lacks });
});

test('months that are far off do not hide a distance that cannot be counted', () => {
  expect(one({ intervalMonths: 12, lastDone: { odometer: null } }, at(42000)).status).toBe('dueSoon');
});

test('a service that jumps past the last fill-up is in doubt until it is confirmed', () => {
  const doubt = (lastDone) => one({ lastDone }, at(12001)).doubt?.distance;
  expect([{ odometer: '120010' }, { odometer: '15001' }, { odometer: '120010', isConfirmed: true }].map(doubt)).toEqual(
    [whole(108009), undefined, undefined],
  );
});

describe('a service that borrows its reading', () => {
  const earlier = fillUp('2026-02-20', 199400, 30);
  const newest = fillUp('2026-03-01', 1999105, 30);
  const done = service({ reminderId: 'oil', date: '2026-03-01', odometer: null, borrowsOdometer: true });
  const later = fillUp('2026-03-01', 200700, 30);
  const left = (fillUps, ...others) =>
    countdownsOf([reminder({ id: 'oil' }), ...others], fillUps, '2026-03-01', [done]).find(
      (row) => row.reminder.id === 'oil',
    ).distance;

  test('follows a correction, and is not moved by a later fill-up of the same day', () => {
    expect(left([earlier, newest]).left).toBe(whole(10000));
    expect(left([earlier, { ...newest, odometer: '199905' }, later]).left).toBe(whole(10000 - 795));
  });

  test('falls back on the fill-up before one that is deleted', () => {
    expect(left([earlier, later]).dueAt).toBe(whole(209400));
  });

  test('takes a higher reading from an earlier service', () => {
    expect(left([earlier], reminder({ lastDone: { date: '2026-02-25', odometer: '199800' } })).dueAt).toBe(
      whole(209800),
    );
  });

  test('before any fill-up waits for the first, and does not keep the old reading', () => {
    expect([left([]), left([later])]).toMatchObject([
      { left: whole(10000), dueAt: null },
      { left: whole(10000), dueAt: whole(210700) },
    ]);
  });
});

test('the order is by status, then by days, with distance at the usual pace', () => {
  const list = [
    reminder({ title: '2,000 km', intervalDistance: 2000, lastDone: { odometer: '5000' } }),
    reminder({ title: '31 days', ...byTime(1, '2026-03-01') }),
    reminder({ title: 'soon', intervalDistance: 5400, lastDone: { odometer: '0' } }),
    reminder({ title: 'overdue', intervalDistance: 100, lastDone: { odometer: '0' } }),
  ];
  const order = (firstDay) =>
    countdownsOf(list, [fillUp(firstDay, 3600, 30), fillUp('2026-03-01', 5000, 30)]).map((row) => row.reminder.title);
  // 14 days of history give 100 km a day, so 2,000 km is 20 days. With 13, it is 50 days at 40 km a day.
  expect(order('2026-02-15')).toEqual(['overdue', 'soon', '2,000 km', '31 days']);
  expect(order('2026-02-16')).toEqual(['overdue', 'soon', '31 days', '2,000 km']);
});

test('a reminder with a distance counts from its highest reading, and one without from its newest service', () => {
  const newer = service({ reminderId: 'oil', date: '2026-02-01', odometer: '1000' });
  const from = (fields) => one({ id: 'oil', ...fields }, at(3000), '2026-03-01', [newer]).lastService.date;
  expect([from({}), from({ intervalDistance: null, intervalMonths: 6 })]).toEqual(['2026-01-01', '2026-02-01']);
});

test('a fixed date does not count from the day of the work', () => {
  const fields = { ...byTime(12, '2026-02-10'), isFixedDate: true, firstDueDate: '2026-06-30' };
  expect(one(fields, []).time.dueOn).toMatch(/-06-30$/);
});

test('a reminder is as near as the nearer of its distance and its time', () => {
  // 9,000 km is 225 days at 40 km a day, and 1 April is 31 days off.
  expect(approximate(one({ intervalMonths: 3 }, at(3000)).dueInDays)).toBe(31);
});

test('of two services at one reading, a reminder counts from the newer', () => {
  const done = service({ reminderId: 'oil', date: '2026-01-20', odometer: null, borrowsOdometer: true });
  expect(one({ id: 'oil' }, at(3000), '2026-03-01', [done]).lastService).toBe(done);
});

test('a jump in another service’s reading is not this reminder’s doubt', () => {
  expect(one({}, at(3000), '2026-03-01', [service({ date: '2026-03-01', odometer: '30000' })]).doubt).toBeNull();
});
