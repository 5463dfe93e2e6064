import { buildHistory } from '@/domain/log/history';
import { fillUp, reminder, service, weekly } from '@/testing/records';

import { doubtAboutFirstDue, doubtAboutService } from './serviceDoubts';
import { readingsOf } from './serviceReadings';

const contextOf = (fillUps, services) => ({
  ...readingsOf(buildHistory(fillUps), services),
  distanceUnit: 'km',
  today: '2026-05-01',
});

test('a reading below that of any earlier service is questioned, and an equal one is not', () => {
  const context = contextOf([], [service({ reminderId: 'tires', date: '2026-04-01', odometer: '9000' })]);
  const doubt = (odometer) => doubtAboutService(service({ date: '2026-05-01', odometer }), [], context)?.kind;
  expect(['8000', '9000'].map(doubt)).toEqual(['clash', undefined]);
});

test('a reminder’s undated first reading casts doubt only on that reminder’s services', () => {
  const first = service({ reminderId: 'oil', date: '2026-05-01', odometer: '41000' });
  const context = contextOf([fillUp('2026-04-30', 52000, 30)], [first]);
  const doubt = (reminderId) =>
    doubtAboutService(service({ reminderId, date: '2026-04-27', odometer: '51950' }), [], context)?.kind;
  expect(['oil', 'tires', null].map(doubt)).toEqual(['clash', undefined, undefined]);
});

const kindOf = (context, fields, options) => doubtAboutService(service(fields), [], context, options)?.kind;

test('a reading over 3,000 km a fill-up past the last is a jump, unless it is confirmed', () => {
  const kind = (odometer, more = [], fields = {}) =>
    kindOf(contextOf([...weekly(40, 30), ...more], []), { date: '2026-04-01', odometer, ...fields });
  expect([kind('13500'), kind('13501'), kind('13501', [], { isConfirmed: true })]).toEqual([
    undefined,
    'jump',
    undefined,
  ]);
  const unread = [fillUp('2026-03-20', null, 30)];
  expect([kind('16500', unread), kind('16501', unread)]).toEqual([undefined, 'jump']);
});

test('with no fill-ups, a jump is over 3,000 km plus 150 km a day past the other services', () => {
  const kind = (odometer, others = [service()]) => kindOf(contextOf([], others), { date: '2026-01-11', odometer });
  expect([kind('6500'), kind('6501'), kind('90000', [])]).toEqual([undefined, 'jump', undefined]);
});

test.each([
  ['2026-03-04', '9999', 'clash'],
  ['2026-03-04', '10000', undefined],
  ['2026-03-04', '10499', undefined],
  ['2026-03-04', '10500', 'clash'],
  ['2026-03-04', '10501', 'clash'],
  ['2026-03-08', '10400', undefined],
  ['2026-03-08', '10500', undefined],
  ['2026-03-08', '10600', undefined],
])('between 10,000 on 1 March and 10,500 on the 8th, a service on %s at %s gives %s', (date, odometer, kind) => {
  expect(kindOf(contextOf(weekly(40, 30), []), { date, odometer })).toBe(kind);
});

test('a later service that fits the fill-ups may have the same reading, but not a lower one', () => {
  const context = contextOf(weekly(40, 30), [service({ date: '2026-03-20', odometer: '10800' })]);
  const kind = (odometer) => kindOf(context, { date: '2026-03-10', odometer });
  expect(['10800', '10801'].map(kind)).toEqual([undefined, 'clash']);
});

test('an old reading that is left at today’s date is not checked against the dates', () => {
  const fields = { date: '2026-05-01', odometer: '5000' };
  expect(kindOf(contextOf(weekly(40), []), fields, { isUndated: true })).toBeUndefined();
});

test('a stored service is asked about again only if its date or reading changes, and never clashes with itself', () => {
  const stored = service({ date: '2026-04-01', odometer: '5000' });
  const context = contextOf(weekly(40), [stored]);
  expect(kindOf(context, { ...stored, note: 'Filter too' })).toBeUndefined();
  expect(kindOf(context, { ...stored, odometer: '5001' })).toBe('clash');
  expect(kindOf(contextOf([], [stored]), { ...stored, date: '2026-04-02', odometer: '4000' })).toBeUndefined();
});

describe('a service is questioned if it leaves a reminder overdue by more than a whole interval', () => {
  const oil = reminder({ id: 'oil', intervalDistance: 1000 });
  const kind = (due, fields, others = []) =>
    doubtAboutService(service({ reminderId: 'oil', ...fields }), [due], contextOf(weekly(40), others))?.kind;

  test('in distance', () => {
    expect(['8000', '7999'].map((odometer) => kind(oil, { odometer }))).toEqual([undefined, 'longOverdue']);
  });

  test('in months', () => {
    const yearly = reminder({ id: 'oil', intervalDistance: null, intervalMonths: 12 });
    expect(['2024-05-01', '2024-04-30'].map((date) => kind(yearly, { date }))).toEqual([undefined, 'longOverdue']);
  });

  test('and if the reminder already was, only when it counts from this service', () => {
    const lastAt = (odometer) => [service({ reminderId: 'oil', odometer })];
    const tires = { reminderId: null, date: '2026-04-01', odometer: '11500' };
    expect([kind(oil, tires, lastAt('9000')), kind(oil, tires, lastAt('5000'))]).toEqual(['longOverdue', undefined]);
    expect(kind(oil, { date: '2026-02-01', odometer: '6000' }, lastAt('5000'))).toBe('longOverdue');
  });
});

test.each([
  ['11001', 'farOff'],
  ['11000', undefined],
  ['9000', undefined],
  ['8999', 'longOverdue'],
  [null, undefined],
])('at 10,000, with an interval of 1,000, a first due reading of %s gives %s', (firstDueOdometer, kind) => {
  const due = reminder({ intervalDistance: 1000, firstDueOdometer });
  expect(doubtAboutFirstDue(due, contextOf(weekly(40), []))?.kind).toBe(kind);
});

test('another service counts against a reading unless an earlier fill-up is higher than it', () => {
  const kind = (date, odometer) =>
    kindOf(contextOf(weekly(40, 30), [service({ date, odometer })]), { date: '2026-03-02', odometer: '10400' });
  expect([kind('2026-03-04', '10000'), kind('2026-03-08', '10300')]).toEqual(['clash', 'clash']);
  expect(kind('2026-03-09', '10300')).toBeUndefined();
});

test('a first due date with no interval in months is never overdue by a whole one', () => {
  const due = reminder({ intervalDistance: 1000, firstDueOdometer: '10500', firstDueDate: '2020-01-01' });
  expect(doubtAboutFirstDue(due, contextOf(weekly(40), []))).toBeNull();
});
