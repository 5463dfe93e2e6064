import { stopOf, type History } from '@/domain/log/history';
import { enteredPriceOf } from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import { stepTo } from '@/domain/log/steps';
import { odometerOf } from '@/domain/log/stops';
import { yearOf } from '@/domain/numbers/days';
import { exact } from '@/domain/numbers/decimal';

/** Whether two versions of a fill-up agree in vehicle, year, odometer, volume, price and both switches. With no reading, its date stands in. */
export function hasSameNumbers(a: FillUp, b: FillUp): boolean {
  return (
    a.vehicleId === b.vehicleId &&
    odometerOf(a) === odometerOf(b) &&
    (a.odometer === null ? a.date === b.date : yearOf(a.date) === yearOf(b.date)) &&
    exact(a.volume) === exact(b.volume) &&
    a.priceEntry === b.priceEntry &&
    enteredPriceOf(a) === enteredPriceOf(b) &&
    a.isPartial === b.isPartial &&
    a.missedBefore === b.missedBefore
  );
}

/** The numbers that depend on a fill-up’s neighbours: the distance since the last one, and the tank that it ends. */
function surroundings(history: History, fillUp: FillUp): string {
  const stop = stopOf(history, fillUp)!;
  const closed = stop.role === 'closesTank' ? stop.tank : null;
  return [stepTo(history, stop)?.distance, closed?.distance, closed?.volume].join();
}

/**
 * Whether a confirmed fill-up still has the numbers that were confirmed. They include those of its tank,
 * or a later slip next to it would never be questioned.
 */
export function staysConfirmed(was: FillUp, before: History, is: FillUp, after: History): boolean {
  return hasSameNumbers(was, is) && surroundings(before, was) === surroundings(after, is);
}
