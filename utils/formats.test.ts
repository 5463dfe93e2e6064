import { exact } from '@/domain/numbers/decimal';
import { ratio } from '@/domain/numbers/ratio';
import { deviceLocale, english, metric } from '@/testing/locales';
import { vehicle } from '@/testing/records';

import { createFormats } from './formats';
import { createLocale } from './locale';
import { vehicleNames } from './vehicleNames';

test.each([
  ['en-US', '$', '63', '$63.00'],
  ['en-US', '$', '4.746', '$4.746'],
  ['en-KW', 'KD', '4.746', 'KD\u00A04.746'],
  ['ja-JP', '￥', '5432.50', '￥5,433'],
  ['ko-KR', '₩', '65000', '₩65,000'],
  ['ja-JP', '$', '63', '$63.00'],
])('in %s with %s, %s is written %s', (tag, currency, amount, text) => {
  expect(createFormats(createLocale(deviceLocale(tag)), vehicle({ currency })).money(exact(amount))).toBe(text);
});

test('a distance never reads as 0 unless it is', () => {
  expect(['0', '0.04', '0.05', '12.34'].map((amount) => metric.distance(exact(amount)))).toEqual([
    '0 km',
    '0.04 km',
    '0.1 km',
    '12.3 km',
  ]);
});

test.each([
  ['2026-01-02', '1 day'],
  ['2026-04-10', '99 days'],
  ['2026-04-11', '3 months'],
  ['2027-12-31', '23 months'],
  ['2028-01-01', '2 years'],
  ['2029-04-30', '3 years 3 months'],
])('from 1 January 2026 to %s is %s', (to, text) => {
  expect(metric.span('2026-01-01', to)).toBe(text);
});

test('vehicles with one name are numbered, oldest first', () => {
  const vehicles = ['Golf', 'golf', 'Van', 'Golf'].map((name, i) => vehicle({ id: `${i}`, name }));
  expect([...vehicleNames(vehicles.reverse()).values()]).toEqual(['Golf', 'golf (2)', 'Van', 'Golf (3)']);
});

test('Mexico starts in km/L, and writes no space after $', () => {
  const mexico = createLocale(deviceLocale('es-MX'));
  const usual = mexico.newVehicle();
  expect([usual.economyUnit, createFormats(mexico, usual).money(899_630_000)]).toEqual(['kmL', '$899.63']);
});

test('a price in yen has at most one decimal', () => {
  const yen = createFormats(english, { ...english.newVehicle(), currency: '¥' });
  expect([ratio(5000, 29), ratio(175, 1)].map(yen.priceValue)).toEqual(['¥172.4', '¥175']);
});
