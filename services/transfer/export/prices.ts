import { hasDerivedPrice, pricesFor, type Prices, type Purchase } from '@/domain/log/price';
import type { PriceEntry } from '@/domain/log/records';
import { exact, toMoney, type Exact } from '@/domain/numbers/decimal';
import { ratio, round } from '@/domain/numbers/ratio';

const shortPrice = (total: Exact, volume: Exact) => round(ratio(total, volume), 3);

/** A price per unit that follows from the total is written with 3 decimals, since reading it back divides afresh. */
export function writtenPrice(purchase: Purchase): string | null {
  const short = hasDerivedPrice(purchase) && shortPrice(exact(purchase.totalCost!), exact(purchase.volume));
  return short ? toMoney(short) : purchase.pricePerUnit;
}

export function pricesReadBack(priceEntry: PriceEntry, total: Exact, unitPrice: Exact, volume: Exact): Prices {
  if (priceEntry === 'total' && unitPrice === shortPrice(total, volume)) return pricesFor('total', total, volume);
  return { priceEntry, pricePerUnit: toMoney(unitPrice), totalCost: toMoney(total) };
}
