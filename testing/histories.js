import * as fc from 'fast-check';

import { fillUp } from './records';

const decimal = (count, places) => (count / 10 ** places).toFixed(places);

const entry = fc.record({
  // Round distances, volumes in quarters and prices ending in 5 make exact halves common.
  hundredths: fc.oneof(fc.constantFrom(0, 10000, 20000, 40000, 50000, 30050, 5), fc.integer({ min: 1, max: 90000 })),
  thousandths: fc.oneof(
    fc.integer({ min: 1, max: 240 }).map((quarters) => quarters * 250),
    fc.integer({ min: 100, max: 1_000_000 }),
  ),
  price: fc.oneof(fc.constantFrom(1509, 1005, 2500), fc.integer({ min: 100, max: 99_999_999_000 })),
  isTotal: fc.boolean(),
  days: fc.integer({ min: 0, max: 12 }),
  isPartial: fc.constantFrom(false, false, true),
  missedBefore: fc.constantFrom(false, false, false, false, false, false, true),
});

/** Valid fill-ups in the order of driving, with partials, missed fill-ups and shared odometers. */
export const histories = fc.array(entry, { maxLength: 14, size: 'max' }).map((entries) => {
  let odometer = 0;
  let day = 0;
  return entries.map(({ hundredths, thousandths, price, isTotal, days, ...marks }) => {
    odometer += hundredths;
    if (hundredths > 0) day += days;
    const date = new Date(Date.UTC(2026, 1, 20 + day)).toISOString().slice(0, 10);
    const entered = { [isTotal ? 'totalCost' : 'pricePerUnit']: decimal(price, 3) };
    return fillUp(date, decimal(odometer, 2), decimal(thousandths, 3), { ...entered, ...marks });
  });
});
