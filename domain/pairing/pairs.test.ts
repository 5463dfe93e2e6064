import { NO_PRICE } from '@/domain/log/price';
import { fillUp, reminder, service } from '@/testing/records';

import { pairFillUps, pairReminders, pairServices, withGains } from './pairs';

const likeness = ([pair]) => pair && (pair.isSame ? 'same' : 'alike');
const held = fillUp('2026-03-10', 10000, 40, { totalCost: '72', note: 'Shell' });

test.each([
  ['2026-03-10', 10001, '40.08', { totalCost: '72' }, 'same'],
  ['2026-03-10', 9999, '39.92', NO_PRICE, 'same'],
  ['2026-03-10', null, '40', { totalCost: '72.00', note: 'Shell, Leeds' }, 'same'],
  ['2026-03-10', 10000, '40', { totalCost: '72', note: 'She' }, 'same'],
  ['2026-03-10', 10000, '40.081', { totalCost: '72' }, 'alike'],
  ['2026-03-10', 10000, '40', { totalCost: '73' }, 'alike'],
  ['2026-03-10', 10000, '40', { totalCost: '72', isPartial: true }, 'alike'],
  ['2026-03-10', 10000, '40', { totalCost: '72', note: 'Esso' }, 'alike'],
  ['2026-03-10', '10001.1', '40', { totalCost: '72' }, 'alike'],
  ['2020-01-01', 5, '1', { id: held.id }, 'alike'],
  ['2025-03-10', 9999, '12', { totalCost: '20' }, 'alike'],
  ['2025-03-10', 10001, '12', { totalCost: '20' }, 'alike'],
  ['2026-03-10', 10400, '40', { totalCost: '75' }, 'alike'],
  ['2026-03-10', 10400, '38', { totalCost: '72' }, 'alike'],
  ['2026-03-13', 10012, '40', { totalCost: '72' }, 'alike'],
  ['2026-03-07', null, '40', { totalCost: '72' }, 'alike'],
  ['2026-03-14', 10012, '40', { totalCost: '72' }, undefined],
  ['2026-03-11', '10001.1', '40', { totalCost: '73' }, undefined],
  ['2026-03-10', 10400, '38', { totalCost: '70' }, undefined],
])('a fill-up on %s at %s, of %s L, with %j is %s', (date, odometer, volume, fields, expected) => {
  expect(likeness(pairFillUps([held], [fillUp(date, odometer, volume, fields)]))).toBe(expected);
});

test('a small volume may differ by 0.02, having no price is not sharing one, and a sheet need not say which are partial', () => {
  const [small, unpriced] = [
    fillUp('2026-03-10', 5, 2, NO_PRICE),
    (...args) => fillUp('2026-03-10', ...args, NO_PRICE),
  ];
  const others = [unpriced(5, '2.02'), unpriced(5, '2.021'), unpriced(90, 3)];
  expect(others.map((row) => likeness(pairFillUps([small], [row])))).toEqual(['same', 'alike', undefined]);
  expect(likeness(pairFillUps([{ ...held, isPartial: true }], [held], false))).toBe('same');
});

test('each pairs once: the same first, then by id, and then the closest', () => {
  const theirs = (fields) => ({ ...held, id: JSON.stringify(fields), ...fields });
  const ranked = [
    theirs({}),
    theirs({ id: held.id, date: '2026-01-01' }),
    theirs({ totalCost: '73' }),
    theirs({ totalCost: '79' }),
    theirs({ volume: '41' }),
    theirs({ odometer: null, volume: '41' }),
    theirs({ odometer: '10020' }),
    theirs({ date: '2026-03-11' }),
  ];
  ranked.forEach((best, i) =>
    expect(pairFillUps([held], ranked.slice(i).reverse()).map((pair) => pair.theirs)).toEqual([best]),
  );
  expect(pairFillUps([held, { ...held, id: 'twin' }], [theirs({})])).toHaveLength(1);
});

test.each([
  [{ title: 'OIL CHANGE', odometer: '2001', cost: null, reminderId: null, note: null }, 'same'],
  [{ cost: '80', note: 'Castrol 5W-30' }, 'same'],
  [{ cost: '85' }, 'alike'],
  [{ odometer: '2100' }, 'alike'],
  [{ note: 'Mobil' }, 'alike'],
  [{ reminderId: 'other' }, 'alike'],
  [{ title: 'Oil and filter' }, 'alike'],
  [{ id: 'mine', date: '2026-02-02' }, 'alike'],
  [{ date: '2026-01-02' }, undefined],
  [{ title: 'Toll', reminderId: null }, undefined],
])('a service with %j is %s', (fields, expected) => {
  const mine = service({ id: 'mine', cost: '80.00', reminderId: 'oil', note: 'Castrol' });
  expect(likeness(pairServices([mine], [{ ...mine, id: 'theirs', ...fields }]))).toBe(expected);
});

test('services with no reminder do not share one, and the nearest in cost pair first', () => {
  expect(pairServices([service()], [service({ title: 'Toll' })])).toEqual([]);
  const [pair] = pairServices([service({ cost: '10' })], [service({ cost: '30' }), service({ cost: '11' })]);
  expect(pair.theirs.cost).toBe('11');
});

test.each([
  [{ title: 'oil change' }, 'same'],
  [{ intervalDistance: 15000 }, 'alike'],
  [{ intervalMonths: 12 }, 'alike'],
  [{ isFixedDate: true }, 'alike'],
  [{ firstDueDate: '2027-02-01' }, 'alike'],
  [{ id: 'mine', title: 'Oil' }, 'alike'],
  [{ title: 'Tires' }, undefined],
])('a reminder with %j is %s', (fields, expected) => {
  expect(likeness(pairReminders([reminder({ id: 'mine', firstDueDate: '2027-03-01' })], [reminder(fields)]))).toBe(
    expected,
  );
});

test('a record gains only what it lacks', () => {
  const bare = { ...held, ...NO_PRICE, odometer: null, note: 'She' };
  const priced = fillUp('2026-03-10', 10000, 40, { note: 'Shell' });
  expect(withGains(bare, priced)).toEqual({ ...priced, id: bare.id, createdAt: bare.createdAt });
  expect(withGains(held, { ...bare, isPartial: true })).toBe(held);
  const done = service({ odometer: null, borrowsOdometer: true });
  expect(withGains(done, service({ cost: '9' }))).toEqual({
    ...done,
    odometer: '2000',
    borrowsOdometer: false,
    cost: '9',
  });
  expect(withGains(done, service({ odometer: null, cost: '9' })).borrowsOdometer).toBe(true);
});
