import { exact, PLACES, toDecimal, toMoney, type Exact } from '@/domain/numbers/decimal';
import { dividedBy, ratio, ratioOf, round, times, type Ratio } from '@/domain/numbers/ratio';

import type { FillUp, PriceEntry } from './records';

export type Prices = Pick<FillUp, 'priceEntry' | 'pricePerUnit' | 'totalCost'>;
export type Purchase = Prices & Pick<FillUp, 'volume'>;

export const NO_PRICE: Prices = { priceEntry: 'total', pricePerUnit: null, totalCost: null };

/** Rounds a volume or price for storing. These must stay above zero, however small they become. */
export function keepPositive(value: Ratio): Exact {
  return round(value, PLACES) || 1;
}

/** Keeps the entered price and derives the other. A derived total can come to zero, which cannot be stored. */
export function pricesFor(priceEntry: PriceEntry, price: Exact, volume: Exact): Prices {
  const isTotal = priceEntry !== 'unit';
  return {
    priceEntry: isTotal ? 'total' : 'unit',
    pricePerUnit: toMoney(isTotal ? keepPositive(ratio(price, volume)) : price),
    totalCost: toMoney(isTotal ? price : round(times(ratioOf(price), ratioOf(volume)), 2)),
  };
}

export function totalOf({ totalCost }: Prices): Exact | null {
  return totalCost === null ? null : exact(totalCost);
}

export function enteredPriceOf({ priceEntry, pricePerUnit, totalCost }: Prices): Exact | null {
  const entered = priceEntry === 'unit' ? pricePerUnit : totalCost;
  return entered === null ? null : exact(entered);
}

/** A total and a price per unit, both as typed. The volume is their quotient, and can come to zero. */
export function purchaseByMoney(total: Exact, unitPrice: Exact): Purchase {
  const volume = toDecimal(round(ratio(total, unitPrice), 3));
  return { volume, priceEntry: 'both', pricePerUnit: toMoney(unitPrice), totalCost: toMoney(total) };
}

/** Whether the price per unit only follows from the total. */
export function hasDerivedPrice({ priceEntry, pricePerUnit, totalCost, volume }: Purchase): boolean {
  if (priceEntry !== 'total' || pricePerUnit === null) return false;
  return keepPositive(ratio(exact(totalCost!), exact(volume))) === exact(pricePerUnit);
}

/** A derived price is divided out afresh, because rounding the stored one would round it twice. */
export function unitPriceOf(purchase: Purchase): Ratio | null {
  const { pricePerUnit, totalCost, volume } = purchase;
  if (pricePerUnit === null) return null;
  return hasDerivedPrice(purchase) ? ratio(exact(totalCost!), exact(volume)) : ratioOf(exact(pricePerUnit));
}

/** As a float, for a purchase that has a price: to place it on a chart, or to tell what looks odd. */
export function approximateUnitPrice({ pricePerUnit }: Purchase): number {
  return parseFloat(pricePerUnit!);
}

/** A price that was given in pence or cents. */
export function fromHundredths(price: Exact): Exact {
  return keepPositive(dividedBy(ratioOf(price), ratio(100, 1)));
}
