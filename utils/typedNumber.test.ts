import { toDecimal } from '@/domain/numbers/decimal';
import cases from '@/testing/cases/typed-numbers.json';

import { readTypedNumber, readTypedPrice } from './typedNumber';

const more = (field, deviceDecimalMark, rows) =>
  rows.map(([text, expected]) => ({ field, deviceDecimalMark, text, ...expected }));

test.each([
  ...cases,
  ...more('odometer', '.', [
    ['1 234 567,89', { value: '1234567.89' }],
    ['12,34,567.5', { value: '1234567.5' }],
    ['123’456.70', { value: '123456.7' }],
    ['۱۲۳٬۴۵۶', { value: '123456' }],
    ['๑๒๓๔๕', { value: '12345' }],
    ['၁၂၃၄၅.၅', { value: '12345.5' }],
    ['9999999.01', { error: 'too large' }],
    ['1234.567', { error: 'too many decimals' }],
    ['1,234.567.890', { error: 'not a number' }],
    ['12,34,56', { error: 'not a number' }],
    ['1 234,567,890', { error: 'not a number' }],
    ['10500 km', { error: 'not a number' }],
    ['10²', { error: 'not a number' }],
    ['.', { error: 'not a number' }],
    ['-', { error: 'not a number' }],
    ['9'.repeat(5000), { error: 'too large' }],
  ]),
  ...more('volume', ',', [
    ['40,5000', { value: '40.5' }],
    ['1,000', { value: '1' }],
    ['1 000', { value: '1000' }],
    ['−5', { error: 'too small' }],
  ]),
  ...more('price', '٫', [
    ['١٫٧٩٩', { value: '1.799' }],
    ['1,799', { ask: ['1.799', '1799'] }],
  ]),
  ...more('interval', '.', [
    ['10.000', { value: '10000' }],
    ['7.5', { error: 'too many decimals' }],
    ['0', { error: 'too small' }],
  ]),
  ...more('months', '.', [
    ['120', { value: '120' }],
    ['121', { error: 'too large' }],
  ]),
])('case %#: $field with mark $deviceDecimalMark', ({ field, deviceDecimalMark, text, ...expected }) => {
  const { value, ask, error } = readTypedNumber(text, field, deviceDecimalMark);
  expect({
    value: value === undefined ? value : toDecimal(value),
    ask: ask?.map((amount) => toDecimal(amount)),
    error,
  }).toEqual(expected);
});

test.each([
  ['£1.429', '£', true, { value: 1_429_000 }],
  ['57.33 £', '£', false, { value: 57_330_000 }],
  ['chf 1.85', 'CHF', true, { value: 1_850_000 }],
  ['Rs. 104.5', 'Rs.', true, { value: 104_500_000 }],
  ['142.9p', '£', true, { value: 142_900_000, sign: 'hundredths' }],
  ['349.9 ¢', '$', true, { value: 349_900_000, sign: 'hundredths' }],
  ['179,9c', '€', true, { value: 179_900_000, sign: 'hundredths' }],
  ['179,9 ct', '€', true, { value: 179_900_000, sign: 'hundredths' }],
  ['70,- €', '€', false, { value: 70_000_000 }],
  ['70 euros', '€', false, { error: 'not a number', stray: 'euros' }],
  ['25P', 'P', true, { value: 25_000_000 }],
  ['5733p', '£', false, { error: 'hundredths in a total' }],
  ['€1.80', '£', true, { error: 'not a number', stray: '€' }],
])('the price %s where the symbol is %s', (text, symbol, isPerUnit, expected) => {
  expect(
    readTypedPrice(text, { symbols: [symbol], isPerUnit }, { decimalSeparator: '.', groupSeparator: ',' }),
  ).toMatchObject(expected);
});
