import { fillUp } from '@/testing/records';

import { pairPurchases } from './samePurchase';

const held = fillUp('2026-03-10', 10000, 40, { totalCost: '72' });

test.each([
  ['2026-03-10', 10001, '40.08', '73', 'same'],
  ['2026-03-10', null, '39.92', '73', 'same'],
  ['2026-03-10', 10000, '40.081', '73', 'changed'],
  ['2026-03-12', 9999, '12', '20', 'changed'],
  ['2026-03-10', 10400, '40', '75', 'changed'],
  ['2026-03-10', 10400, '38', '72', 'changed'],
  ['2026-03-13', 10000, '38', '70', undefined],
  ['2025-03-10', 10000, '40', '72', 'changed'],
  ['2026-03-11', null, '40', '72', undefined],
  ['2026-03-11', '10001.1', '40', '72', undefined],
  ['2026-03-10', 10400, '38', '70', undefined],
])('%s at %s with %s L for %s is %s', (date, odometer, volume, totalCost, likeness) => {
  expect(pairPurchases([held], [fillUp(date, odometer, volume, { totalCost })])[0]?.likeness).toBe(likeness);
});

test('a small volume may differ by 0.02', () => {
  const likeness = (volume) =>
    pairPurchases([fillUp('2026-03-10', 5, 2)], [fillUp('2026-03-10', 5, volume)])[0].likeness;
  expect(['2.02', '2.021'].map(likeness)).toEqual(['same', 'changed']);
});

test('a second payment is new, because the first pairs with its own row', () => {
  const [second, first] = [fillUp('2026-03-10', 10000, 5), { ...held, id: 'theirs' }];
  expect(pairPurchases([held], [second, first])).toMatchObject([{ held, incoming: first, likeness: 'same' }]);
});
