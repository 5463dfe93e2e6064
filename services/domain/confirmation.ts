import { exact, type Decimal } from './decimal';
import type { History } from './history';
import { enteredPriceOf } from './price';
import type { FillUp } from './records';

const isEqual = (a: Decimal, b: Decimal) => exact(a) === exact(b);

/** Whether two versions of a fill-up agree in odometer, volume, price and both switches. */
export function hasSameNumbers(a: FillUp, b: FillUp): boolean {
  return (
    isEqual(a.odometer, b.odometer) &&
    isEqual(a.volume, b.volume) &&
    a.priceEntry === b.priceEntry &&
    enteredPriceOf(a) === enteredPriceOf(b) &&
    a.isPartial === b.isPartial &&
    a.missedBefore === b.missedBefore
  );
}

/** The numbers that a fill-up's row gets from its neighbours: the distance since the last, and the tank it closes. */
function surroundings(history: History, fillUp: FillUp): string {
  const { from, to, isFull } = history.stopOf(fillUp)!;
  const closed = isFull ? history.tankHolding(fillUp) : null;
  return [history.distanceOver(from, to), closed?.distance, closed?.volume].join();
}

/**
 * Whether a confirmed fill-up still has the numbers that were confirmed. They include those of its tank,
 * or a later slip next to it would never be questioned.
 */
export function staysConfirmed(was: FillUp, before: History, is: FillUp, after: History): boolean {
  return hasSameNumbers(was, is) && surroundings(before, was) === surroundings(after, is);
}
