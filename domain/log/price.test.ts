import { whole } from '@/domain/numbers/decimal';
import { approximate } from '@/domain/numbers/ratio';
import { fillUp, weekly } from '@/testing/records';

import { spendOn } from './fuel';
import { NO_PRICE, unitPriceOf } from './price';

const purchase = (volume, priceEntry, pricePerUnit) => ({ volume, priceEntry, pricePerUnit, totalCost: '50.00' });

test('a price per unit that was typed is given as typed, and one from a total is not rounded', () => {
  const priceOf = (...fields) => approximate(unitPriceOf(purchase(...fields)));
  expect(priceOf('27.778', 'both', '1.80')).toBe(1.8);
  expect(priceOf('27.778', 'total', '1.80')).toBe(1.8);
  expect(priceOf('30', 'unit', '1.666667')).toBe(1.666667);
  expect(priceOf('30', 'total', '1.666667')).toBe(50 / 30);
  expect(unitPriceOf({ ...NO_PRICE, volume: '30' })).toBeNull();
});

test('the spend leaves out fill-ups with no price, and is unknown if none has one', () => {
  const unpriced = fillUp('2026-03-15', 11000, 30, NO_PRICE);
  expect([[...weekly(40, 30), unpriced], [unpriced]].map(spendOn)).toEqual([whole(126), null]);
});
