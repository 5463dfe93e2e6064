import { ratio } from '@/domain/numbers/ratio';
import { deviceLocale } from '@/testing/locales';

import { createLocale } from './locale';
import { readTypedNumber } from './typedNumber';

const localeOf = (...args) => createLocale(deviceLocale(...args));
const TAGS = [
  'en-US',
  'de-DE',
  'de-CH',
  'fr-FR',
  'es-ES',
  'pl-PL',
  'pt-PT',
  'en-IN',
  'ar-EG',
  'fa-IR',
  'bn-BD',
  'ja-JP',
  'sv-SE',
  'my-MM',
  'th-TH-u-nu-thai',
];

test.each(TAGS)('%s numbers are written as Intl writes them, and read back', (tag) => {
  const locale = localeOf(tag);
  const intl = new Intl.NumberFormat(tag, { minimumFractionDigits: 2 });
  for (const cents of [5, 12345, 123456, 1234567, 400962929]) {
    const value = ratio(BigInt(cents), 100n);
    expect(locale.number(value, 2, 2).replace(/\p{Cf}/gu, '')).toBe(intl.format(cents / 100));
    for (const text of [locale.number(value, 2, 2), locale.typed(value, 2)]) {
      expect(readTypedNumber(text, 'price', locale.decimalSeparator)).toEqual({ value: cents * 10_000 });
    }
  }
});

test('right-to-left digits and dates are isolated from the English around them', () => {
  expect([localeOf('ar-EG').digits('30'), localeOf('he-IL').digits('30')]).toEqual([
    '\u200E\u2068٣٠\u2069\u200E',
    '30',
  ]);
  expect(localeOf('he-IL').date('2026-03-01')).toMatch(/^\u200E\u20681 .+ 2026\u2069\u200E$/);
});

test('digits beyond a float’s reach are kept', () => {
  expect(localeOf('en-US').number(ratio(1234567890123456789n, 100n), 2)).toBe('12,345,678,901,234,567.89');
});

test('a phone’s own number format outranks its language', () => {
  const locale = localeOf('en-US', { decimalSeparator: ',', digitGroupingSeparator: '.' });
  expect(locale.number(ratio(12345n, 10n), 1)).toBe('1.234,5');
});

test.each([
  ['en-US', '$', '$5'],
  ['en-US', 'IDR', 'IDR\u00A05'],
  ['de-DE', '€', '5\u00A0€'],
  ['nl-NL', '€', '€\u00A05'],
  ['he-IL', '₪', '5\u00A0₪'],
])('%s puts %s on its side', (tag, symbol, text) => {
  expect(localeOf(tag).withCurrency('5', symbol)).toBe(text);
});

test('a date is the same day in every zone', () => {
  expect(['en-US', 'de-DE', 'en-US@posix'].map((tag) => localeOf(tag).date('2026-03-01'))).toEqual([
    'Mar 1, 2026',
    '1. März 2026',
    'Mar 1, 2026',
  ]);
});

test.each([
  ['en-US', {}, ['mi', 'galUS', 'mpgUS', '$']],
  ['en-GB', {}, ['mi', 'L', 'mpgUK', '£']],
  ['de-DE', {}, ['km', 'L', 'l100km', '€']],
  ['id-ID', {}, ['km', 'L', 'kmL', 'Rp']],
  ['ja-JP', {}, ['km', 'L', 'kmL', '￥']],
  ['en-IN', {}, ['km', 'L', 'kmL', '₹']],
  ['pt-BR', {}, ['km', 'L', 'kmL', 'R$']],
  ['en', {}, ['km', 'L', 'l100km', '$']],
  ['en-US', { regionCode: 'CH', currencyCode: 'CHF', currencySymbol: 'CHF' }, ['km', 'L', 'l100km', 'CHF']],
  ['ar-AE', { currencyCode: 'AED', currencySymbol: 'د.إ.' }, ['km', 'L', 'l100km', 'AED']],
])('a new vehicle in %s %j', (tag, fields, expected) => {
  expect(Object.values(localeOf(tag, fields).newVehicle())).toEqual(expected);
});

test.each([
  ['fa-IR', '۲۰۲۶'],
  ['th-TH', '2026'],
  ['ar-SA-u-ca-islamic-umalqura-nu-latn', '2026'],
])('%s shows the Gregorian year that Android’s date picker does', (tag, year) => {
  const locale = localeOf(tag);
  for (const text of [locale.date('2026-03-01'), locale.month('2026-03', 'long'), locale.year('2026')])
    expect(text).toContain(year);
});
