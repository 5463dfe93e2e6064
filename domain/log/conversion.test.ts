import * as fc from 'fast-check';

import { exact } from '@/domain/numbers/decimal';
import { histories } from '@/testing/histories';
import { fillUp, reminder, service, vehicle } from '@/testing/records';

import { convertFillUp, convertReminder, convertService, convertVolume, haveSameUnits } from './conversion';

const METRIC = { distanceUnit: 'km', volumeUnit: 'L' };
const US = { distanceUnit: 'mi', volumeUnit: 'galUS' };
const UK = { distanceUnit: 'mi', volumeUnit: 'galUK' };

test('converted amounts keep six decimals, and the total paid stays', () => {
  expect(convertFillUp(fillUp('2026-03-01', 10000, 40), METRIC, US)).toMatchObject({
    odometer: '6213.711922',
    volume: '10.566882',
    pricePerUnit: '6.813741',
    totalCost: '72.00',
  });
});

test('a reminder’s interval becomes the nearest whole number', () => {
  expect(convertReminder(reminder(), METRIC, US).intervalDistance).toBe(6214);
  expect([service(), service({ odometer: null })].map((row) => convertService(row, METRIC, US).odometer)).toEqual([
    '1242.742384',
    null,
  ]);
  expect(convertReminder(reminder({ intervalDistance: 1 }), METRIC, US).intervalDistance).toBe(1);
  expect(
    convertReminder(reminder({ intervalDistance: null, intervalMonths: 6 }), METRIC, US).intervalDistance,
  ).toBeNull();
});

test('a volume never converts to zero', () => {
  expect(convertVolume('0.000001', 'L', 'galUK')).toBe('0.000001');
});

test('after ten conversions there and back, everything is exactly as it was typed', () => {
  const read = (row) =>
    [row.odometer, row.volume, row.priceEntry === 'unit' && row.pricePerUnit, row.totalCost].map(
      (text) => text && exact(text),
    );
  fc.assert(
    fc.property(histories, fc.shuffledSubarray([METRIC, US, UK], { minLength: 2 }), (typed, [home, away]) => {
      let rows = typed;
      for (let i = 0; i < 10; i++) rows = rows.map((row) => convertFillUp(convertFillUp(row, home, away), away, home));
      expect(rows.map(read)).toEqual(typed.map(read));
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('an interval that a driver would type comes back from the other unit as it was', () => {
  const [km, mi] = ['km', 'mi'].map((distanceUnit) => ({ distanceUnit, volumeUnit: 'L' }));
  const back = (intervalDistance, from, to) =>
    convertReminder(convertReminder(reminder({ intervalDistance }), from, to), to, from).intervalDistance;
  const intervals = Array.from({ length: 4000 }, (_, i) => 50 * (i + 1));
  expect(intervals.filter((one) => back(one, km, mi) !== one || back(one, mi, km) !== one)).toEqual([]);
  expect(convertReminder(reminder({ intervalDistance: 20000, firstDueOdometer: '1609.344' }), km, mi)).toMatchObject({
    intervalDistance: 12427,
    firstDueOdometer: '1000',
  });
});

test('US and UK gallons are different units', () => {
  expect(haveSameUnits(vehicle({ volumeUnit: 'galUS' }), vehicle({ volumeUnit: 'galUK' }))).toBe(false);
});
