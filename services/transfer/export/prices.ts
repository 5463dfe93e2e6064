import { pricesFor, type Prices, type Purchase } from '@/domain/log/price';
import { exact, toMoney, type Exact } from '@/domain/numbers/decimal';
import { ratio, ratioOf, round } from '@/domain/numbers/ratio';

import type { PRICE_ENTRIES } from './format';

export type WrittenEntry = keyof typeof PRICE_ENTRIES;

const shortPrice = (total: Exact, volume: Exact) => round(ratio(total, volume), 3);

/** A price per unit that follows from the total is written with 3 decimals, since reading it back divides afresh. */
export function writtenPrice(purchase: Purchase): { entry: WrittenEntry; pricePerUnit: string | null } {
  const { priceEntry: entry, pricePerUnit } = purchase;
  if (entry === 'unit' || pricePerUnit === null) return { entry, pricePerUnit };
  const [total, volume, stored] = [exact(purchase.totalCost!), exact(purchase.volume), exact(pricePerUnit)];
  if (exact(pricesFor('total', total, volume).pricePerUnit!) === stored) {
    return { entry, pricePerUnit: toMoney(shortPrice(total, volume) || stored) };
  }
  return { entry: round(ratioOf(stored), 3) === stored ? 'both' : entry, pricePerUnit };
}

export function pricesReadBack(entry: WrittenEntry, total: Exact, unitPrice: Exact, volume: Exact): Prices {
  if (entry === 'total' && unitPrice === shortPrice(total, volume)) return pricesFor('total', total, volume);
  return {
    priceEntry: entry === 'unit' ? 'unit' : 'total',
    pricePerUnit: toMoney(unitPrice),
    totalCost: toMoney(total),
  };
}
