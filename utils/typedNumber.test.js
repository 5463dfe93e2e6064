import { toDecimal } from '@/services/domain/decimal';
import cases from '@/testing/cases/typed-numbers.json';

import { readTypedNumber } from './typedNumber';

const more = (field, deviceDecimalMark, rows) =>
  rows.map(([text, expected]) => ({ field, deviceDecimalMark, text, ...expected }));

test.each([
  ...cases,
  ...more('odometer', '.', [
    ['1 234 567,89', { value: '1234567.89' }],
    ['12,34,567.5', { value: '1234567.5' }],
    ['123’456.70', { value: '123456.7' }],
    ['۱۲۳٬۴۵۶', { value: '123456' }],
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
