import { exact, toDecimal, toMoney } from './decimal';
import { pricesFor, unitPriceOf } from './price';
import { median, ratio, round } from './ratio';

test.each([
  ['0', 0n, '0'],
  ['007.50', 7_500_000n, '7.5'],
  ['0.000001', 1n, '0.000001'],
  ['9007199254.740993', 9_007_199_254_740_993n, '9007199254.740993'],
  ['99999999000.01', 99_999_999_000_010_000n, '99999999000.01'],
])('%s is read and written exactly', (text, millionths, written) => {
  expect(exact(text)).toBe(millionths);
  expect(toDecimal(millionths)).toBe(written);
});

test('money keeps two decimals at least', () => {
  expect([63_000_000n, 1_319_000n].map(toMoney)).toEqual(['63.00', '1.319']);
});

test('a half rounds up, and a hair under it down', () => {
  expect(round(ratio(605n, 100n), 1)).toBe(6_100_000n);
  expect(round(ratio(605n * 10n ** 20n - 1n, 10n ** 22n), 1)).toBe(6_000_000n);
});

test('the median of an even count is the mean of the middle two', () => {
  const medianOf = (...values) => round(median(values.map((value) => ratio(value, 1n))), 1);
  expect([medianOf(9n, 1n, 4n), medianOf(9n, 1n, 4n, 3n)]).toEqual([4_000_000n, 3_500_000n]);
});

test('the entered price is kept and the other derived', () => {
  expect(pricesFor('unit', exact('1.509'), exact('25'))).toMatchObject({ pricePerUnit: '1.509', totalCost: '37.73' });
  expect(pricesFor('total', exact('83'), exact('62.93'))).toMatchObject({
    pricePerUnit: '1.318926',
    totalCost: '83.00',
  });
});

test('a derived price is rounded once for display', () => {
  // 999.499 ÷ 999.999 is 0.99949999…, which is stored as 0.9995.
  const purchase = { volume: '999.999', ...pricesFor('total', exact('999.499'), exact('999.999')) };
  expect(purchase.pricePerUnit).toBe('0.9995');
  expect(round(unitPriceOf(purchase), 3)).toBe(999_000n);
});
