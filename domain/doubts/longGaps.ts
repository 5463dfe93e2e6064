import type { History } from '@/domain/log/history';
import type { Stop } from '@/domain/log/stops';
import { daysBetween } from '@/domain/numbers/days';

/** A gap is long if it is over this many days, and over this many times the log's usual step. */
export const LONG_GAP = { days: 90, timesUsual: 4 };

/**
 * The long gaps before the first reading or after the last, where no tank or odometer shows whether fill-ups
 * were missed, or a year mistyped. Either would water the projection down.
 */
export function findLongGaps({ stops, readings, noReadings }: History): { from: Stop; to: Stop; days: number }[] {
  if (noReadings.length === 0 || stops.length < 3) return [];
  const [first, last] = [
    readings[0]?.position ?? stops.length,
    readings[readings.length - 1]?.position ?? stops.length,
  ];
  const span = daysBetween(stops[0]!.date, stops[stops.length - 1]!.date);
  return [...stops.slice(1, first + 1), ...stops.slice(last + 1)].flatMap((to) => {
    const from = stops[to.position - 1]!;
    const days = daysBetween(from.date, to.date);
    const usual = (span - days) / (stops.length - 2);
    return !to.missedBefore && days > Math.max(LONG_GAP.days, LONG_GAP.timesUsual * usual) ? [{ from, to, days }] : [];
  });
}
