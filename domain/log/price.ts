import { exact, PLACES, toDecimal, toMoney, type Exact } from '@/domain/numbers/decimal';
import { compare, dividedBy, ratio, ratioOf, round, times, type Ratio } from '@/domain/numbers/ratio';
import { METRIC_SIZE, type VolumeUnit } from '@/domain/numbers/units';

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
  const isTotal = priceEntry === 'total';
  return {
    priceEntry,
    pricePerUnit: toMoney(isTotal ? keepPositive(ratio(price, volume)) : price),
    totalCost: toMoney(isTotal ? price : round(times(ratioOf(price), ratioOf(volume)), 2)),
  };
}

export function totalOf({ totalCost }: Prices): Exact | null {
  return totalCost === null ? null : exact(totalCost);
}

export function enteredPriceOf({ priceEntry, pricePerUnit, totalCost }: Prices): Exact | null {
  const entered = priceEntry === 'total' ? totalCost : pricePerUnit;
  return entered === null ? null : exact(entered);
}

/** A total and a price per unit, both as typed. The volume is their quotient, and can come to zero. */
export function purchaseByMoney(total: Exact, unitPrice: Exact): Purchase {
  const volume = toDecimal(round(ratio(total, unitPrice), 3));
  return { volume, priceEntry: 'total', pricePerUnit: toMoney(unitPrice), totalCost: toMoney(total) };
}

/** Whether its volume was worked out from the two prices. If they divide exactly, that makes no difference. */
export function wasByMoney({ priceEntry, pricePerUnit, totalCost, volume }: Purchase): boolean {
  if (priceEntry !== 'total' || pricePerUnit === null) return false;
  const [total, unitPrice] = [exact(totalCost!), exact(pricePerUnit)];
  return (
    round(ratioOf(unitPrice), 3) === unitPrice &&
    keepPositive(ratio(total, exact(volume))) !== unitPrice &&
    exact(purchaseByMoney(total, unitPrice).volume) === exact(volume)
  );
}

/** A price that was derived from the total is divided out afresh, because rounding the stored one would round it twice. */
export function unitPriceOf({ priceEntry, pricePerUnit, totalCost, volume }: Purchase): Ratio | null {
  if (pricePerUnit === null) return null;
  const quotient = ratio(exact(totalCost!), exact(volume));
  const isDerived = priceEntry === 'total' && keepPositive(quotient) === exact(pricePerUnit);
  return isDerived ? quotient : ratioOf(exact(pricePerUnit));
}

/** As a float, for a purchase that has a price: to place it on a chart, or to tell what looks odd. */
export function approximateUnitPrice({ pricePerUnit }: Purchase): number {
  return parseFloat(pricePerUnit!);
}

export interface DeviceCurrency {
  /** Null if the device does not say. */
  readonly code: string | null;
  readonly symbol: string;
}

const KNOWN_SYMBOLS = new Map([
  ['£', 'GBP'],
  ['€', 'EUR'],
]);

/** Which currency a vehicle's symbol stands for, where that can be known. */
export function currencyCodeOf(symbol: string, device: DeviceCurrency): string | null {
  return (symbol === device.symbol ? device.code : null) ?? KNOWN_SYMBOLS.get(symbol) ?? null;
}

/** In these, no litre of fuel costs more than 5. */
const STRONG_CURRENCIES = ['GBP', 'EUR', 'CHF', 'USD', 'CAD', 'AUD', 'NZD'];

/** The highest possible price per unit, where there is one. */
export function priceCeiling(currencyCode: string | null, unit: VolumeUnit): Ratio | null {
  return STRONG_CURRENCIES.includes(currencyCode ?? '') ? times(ratio(5, 1), METRIC_SIZE[unit]) : null;
}

export function isImpossiblePrice(unitPrice: Ratio, ceiling: Ratio | null): boolean {
  return ceiling !== null && compare(unitPrice, ceiling) > 0;
}

/** A price that was given in pence or cents. */
export function fromHundredths(price: Exact): Exact {
  return keepPositive(dividedBy(ratioOf(price), ratio(100, 1)));
}
