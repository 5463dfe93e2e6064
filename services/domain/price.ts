import { exact, PLACES, toMoney, type Exact } from './decimal';
import { ratio, ratioOf, round, times, type Ratio } from './ratio';
import type { FillUp, PriceEntry } from './records';

export type Prices = Pick<FillUp, 'priceEntry' | 'pricePerUnit' | 'totalCost'>;
export type Purchase = Prices & Pick<FillUp, 'volume'>;

/** Rounds a volume or price for storing. These must stay above zero, however small they become. */
export function keepPositive(value: Ratio): Exact {
  return round(value, PLACES) || 1n;
}

/** Keeps the entered price and derives the other. A derived total can come to zero, which the editor refuses. */
export function pricesFor(priceEntry: PriceEntry, price: Exact, volume: Exact): Prices {
  const isTotal = priceEntry === 'total';
  return {
    priceEntry,
    pricePerUnit: toMoney(isTotal ? keepPositive(ratio(price, volume)) : price),
    totalCost: toMoney(isTotal ? price : round(times(ratioOf(price), ratioOf(volume)), 2)),
  };
}

/** A derived price is divided out afresh, because rounding the stored one would round it twice. */
export function unitPriceOf(fillUp: Purchase): Ratio {
  return fillUp.priceEntry === 'total'
    ? ratio(exact(fillUp.totalCost), exact(fillUp.volume))
    : ratioOf(exact(fillUp.pricePerUnit));
}
