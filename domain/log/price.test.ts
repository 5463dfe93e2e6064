import { whole } from '@/domain/numbers/decimal';
import { approximate } from '@/domain/numbers/ratio';
import { fillUp, weekly } from '@/testing/records';

import { spendOn } from './fuel';
import { NO_PRICE, unitPriceOf, wasByMoney } from './price';

const purchase = (volume, priceEntry, pricePerUnit) => ({ volume, priceEntry, pricePerUnit, totalCost: '50.00' });

test.each([
  ['27.778', 'total', '1.80', true],
  ['27.778', 'unit', '1.80', false],
  ['27.778', 'total', '1.799986', false],
  ['27.778', 'total', '1.800001', false],
  ['27.7', 'total', '1.80', false],
  ['25', 'total', '2.00', false],
])('%s L for 50.00, entered by %s at %s, was worked out from the prices: %s', (volume, entry, price, expected) => {
  expect(wasByMoney(purchase(volume, entry, price))).toBe(expected);
});

test('a price per unit that was typed is given as typed, and one from a total is not rounded', () => {
  const priceOf = (...fields) => approximate(unitPriceOf(purchase(...fields)));
  expect(priceOf('27.778', 'total', '1.80')).toBe(1.8);
  expect(priceOf('30', 'unit', '1.666667')).toBe(1.666667);
  expect(priceOf('30', 'total', '1.666667')).toBe(50 / 30);
  expect(unitPriceOf({ ...NO_PRICE, volume: '30' })).toBeNull();
});

test('the spend leaves out fill-ups with no price, and is unknown if none has one', () => {
  const unpriced = fillUp('2026-03-15', 11000, 30, NO_PRICE);
  expect([[...weekly(40, 30), unpriced], [unpriced]].map(spendOn)).toEqual([whole(126), null]);
});
