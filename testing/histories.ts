import * as fc from 'fast-check';

import { NO_PRICE } from '@/domain/log/price';

import { fillUp } from './records';

const decimal = (count, places) =>
  String(count)
    .padStart(places + 1, '0')
    .replace(new RegExp(`.{${places}}$`), '.$&');

const entry = fc.record({
  // Round distances, volumes in quarters and prices ending in 5 make exact halves common.
  hundredths: fc.oneof(fc.constantFrom(0, 10000, 20000, 40000, 50000, 30050, 5), fc.integer({ min: 1, max: 90000 })),
  thousandths: fc.oneof(
    fc.integer({ min: 1, max: 240 }).map((quarters) => quarters * 250),
    fc.integer({ min: 100, max: 1_000_000 }),
  ),
  price: fc.oneof(fc.constantFrom(1509, 1005, 2500), fc.integer({ min: 100, max: 99_999_999_000 })),
  isTotal: fc.boolean(),
  hasPrice: fc.constantFrom(true, true, true, true, true, true, true, false),
  hasReading: fc.constantFrom(true, true, true, true, true, true, false),
  days: fc.oneof({ weight: 4, arbitrary: fc.nat(12) }, fc.nat(200)),
  isPartial: fc.constantFrom(false, false, true),
  missedBefore: fc.constantFrom(false, false, false, false, false, false, true),
});

function logOf(entries, scale = 1n) {
  let odometer = 0n;
  let day = 0;
  return entries.map(({ hundredths, thousandths, price, isTotal, hasPrice, hasReading, days, ...marks }) => {
    // Less one, so that a scaled amount still has digits all the way down.
    const scaled = (count) => (count > 0 && scale > 1n ? BigInt(count) * scale - 1n : BigInt(count));
    odometer += scaled(hundredths);
    if (hundredths > 0) day += days;
    const date = new Date(Date.UTC(2026, 1, 20 + day)).toISOString().slice(0, 10);
    const entered = { [isTotal ? 'totalCost' : 'pricePerUnit']: decimal(scaled(price), 3) };
    const row = fillUp(date, hasReading ? decimal(odometer, 2) : null, decimal(scaled(thousandths), 3), {
      ...entered,
      ...marks,
    });
    return hasPrice ? row : { ...row, ...NO_PRICE };
  });
}

const entries = fc.array(entry, { maxLength: 14, size: 'max' });

/** Valid fill-ups in the order of driving, with partials, missed fill-ups, shared odometers, and missing prices and readings. */
export const histories = entries.map((all) => logOf(all));

/** The same, with amounts and sums on both sides of 2^53 millionths. */
export const hugeHistories = fc
  .tuple(entries, fc.constantFrom(10n ** 5n, 10n ** 7n, 10n ** 8n, 10n ** 12n))
  .map(([all, scale]) => logOf(all, scale));

/** Of a driver who seldom fills to the top. */
export const partialHistories = entries.map((all) =>
  logOf(all.map((one, i) => ({ ...one, isPartial: one.isPartial || i > 2 }))),
);
