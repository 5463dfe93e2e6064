import * as fc from 'fast-check';

import { pricesFor, unitPriceOf } from '@/domain/log/price';

import { add, exact, subtract, toDecimal, toMoney } from './decimal';
import { ratio, round } from './ratio';

test.each([
  ['0', 0, '0'],
  ['007.50', 7_500_000, '7.5'],
  ['0.000001', 1, '0.000001'],
  ['999999999.999999', 999_999_999_999_999, '999999999.999999'],
  ['9007199254.740991', Number.MAX_SAFE_INTEGER, '9007199254.740991'],
  ['9007199254.740993', 9_007_199_254_740_993n, '9007199254.740993'],
  ['99999999000.01', 99_999_999_000_010_000n, '99999999000.01'],
])('%s is read and written exactly', (text, millionths, written) => {
  expect(exact(text)).toBe(millionths);
  expect(toDecimal(millionths)).toBe(written);
});

test('money keeps two decimals at least', () => {
  expect([63_000_000, 1_319_000].map(toMoney)).toEqual(['63.00', '1.319']);
});

test('a half rounds up, and a hair under it down', () => {
  expect(round(ratio(605n, 100n), 1)).toBe(6_100_000);
  expect(round(ratio(605n * 10n ** 20n - 1n, 10n ** 22n), 1)).toBe(6_000_000);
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
  expect(round(unitPriceOf(purchase), 3)).toBe(999_000);
});

test.each(['1,5', '', ' 5', '-1', '1e3', '0x10', '1.', '.5', '1.1234567', '51z00'])('"%s" is no decimal', (text) => {
  expect(() => exact(text)).toThrow('Not a decimal');
});

test('reading, adding and subtracting agree with BigInt on both sides of 2^53, and each amount has one form', () => {
  const amounts = fc.oneof(
    ...[10n ** 9n, 10n ** 15n, 2n ** 53n, 10n ** 30n].map((max) => fc.bigInt(max / 2n, max + 9n)),
  );
  const read = (millionths) => exact(String(millionths).replace(/\d{6}$/, '.$&'));
  const usualForm = (millionths) => (Number.isSafeInteger(Number(millionths)) ? Number(millionths) : millionths);
  fc.assert(
    fc.property(amounts, amounts, (a, b) => {
      expect([read(a), add(read(a), read(b)), subtract(read(a), read(b))]).toEqual([a, a + b, a - b].map(usualForm));
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('sums and differences stay exact past what a Number holds, on either side of zero', () => {
  const most = Number.MAX_SAFE_INTEGER;
  const past = 9_007_199_254_740_993n;
  expect([add(-most, -2), subtract(most, -2), subtract(-most, 2)].map(String)).toEqual(
    [-past, past, -past].map(String),
  );
});
