import type { FillUp } from '@/domain/log/records';

import { fillUp } from './records';

const DAY_MS = 86_400_000;

/**
 * A plausible history that ends on `lastDay`: about weekly, or closer if it would pass forty years, with
 * seasons, one partial in seven and a missed fill-up in a hundred. The same seed gives the same log.
 */
export function madeUpLog(count: number, seed: number, lastDay = '2026-06-14', vehicleId = 'car'): FillUp[] {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const daysApart = Math.min(7.3, 14600 / count);
  let odometer = 20000;
  let owed = 0;

  return Array.from({ length: count }, (_, i) => {
    const time = Date.parse(lastDay) - Math.round((count - 1 - i) * daysApart) * DAY_MS;
    const distance = 380 + random() * 240;
    odometer += distance;
    owed += (distance / 100) * (6.4 + 0.5 * Math.cos((time / DAY_MS / 365.25) * 2 * Math.PI) + (random() - 0.5) * 0.7);
    const isPartial = i > 0 && random() < 1 / 7;
    const volume = isPartial ? owed * 0.6 : owed;
    owed -= volume;
    const price = 1.62 + random() * 0.25;
    return fillUp(new Date(time).toISOString().slice(0, 10), odometer.toFixed(i % 3 === 0 ? 1 : 0), volume.toFixed(2), {
      // As long as the ids that the app makes.
      id: `${vehicleId}-${i}-`.padEnd(36, String(state)),
      vehicleId,
      ...(random() < 0.5 ? { pricePerUnit: price.toFixed(3) } : { totalCost: (price * volume).toFixed(2) }),
      isPartial,
      missedBefore: random() < 0.01,
    });
  });
}

/** A log as a driver's own spreadsheet would have it. */
export function spreadsheetOf(fillUps: readonly FillUp[]): string {
  const lines = fillUps.map(({ date, odometer, volume, totalCost, isPartial, missedBefore }) =>
    [
      date.split('-').reverse().join('/'),
      odometer,
      volume,
      totalCost,
      isPartial ? 'N' : 'Y',
      Number(missedBefore),
    ].join(),
  );
  return ['Date,Mileage (km),Litres,Cost,Full,Missed', ...lines, ''].join('\r\n');
}
