import { dayNumber } from '@/domain/numbers/days';
import { exactOfStored, ONE } from '@/domain/numbers/decimal';

import type { FillUp } from './records';

// Whether two fill-ups, in the same units, are one purchase. The editor, import and adding a backup all ask here.

export type Likeness = 'same' | 'changed';

const NEAR = { reading: ONE, days: 2, volume: ONE / 50, shareOfVolume: 1 / 500 };

interface Compared {
  readonly fillUp: FillUp;
  readonly day: number;
  readonly odometer: number | null;
  readonly volume: number;
  readonly total: number | null;
}

function comparedOf(fillUp: FillUp): Compared {
  const { date, odometer, volume, totalCost } = fillUp;
  return {
    fillUp,
    day: dayNumber(date),
    odometer: odometer && Number(exactOfStored(odometer)),
    volume: Number(exactOfStored(volume)),
    total: totalCost && Number(exactOfStored(totalCost)),
  } as Compared;
}

function likenessOf(a: Compared, b: Compared): Likeness | null {
  const days = Math.abs(a.day - b.day);
  const lacksReading = a.odometer === null || b.odometer === null;
  const isAtOneReading = !lacksReading && Math.abs(a.odometer! - b.odometer!) <= NEAR.reading;
  const hasOneVolume =
    Math.abs(a.volume - b.volume) <= Math.max(NEAR.volume, Math.max(a.volume, b.volume) * NEAR.shareOfVolume);
  if (days === 0 && (isAtOneReading || lacksReading) && hasOneVolume) return 'same';
  const hasOneTotal = a.total !== null && a.total === b.total;
  // One reading and one volume on far-apart days is a date that was mistyped in one of them.
  return (isAtOneReading && (days <= NEAR.days || hasOneVolume)) || (days === 0 && (hasOneVolume || hasOneTotal))
    ? 'changed'
    : null;
}

export function isSamePurchase(a: FillUp, b: FillUp): boolean {
  return likenessOf(comparedOf(a), comparedOf(b)) === 'same';
}

export interface Pair {
  readonly held: FillUp;
  readonly incoming: FillUp;
  readonly likeness: Likeness;
}

/** Closer pairs have a lower one of these, in turn. */
function distancesBetween(a: Compared, b: Compared, likeness: Likeness): number[] {
  const apart = (x: number | null, y: number | null) =>
    x === y ? 0 : x === null || y === null ? NEAR.reading : Math.abs(x - y);
  return [
    Number(likeness === 'changed'),
    apart(a.day, b.day),
    apart(a.odometer, b.odometer),
    apart(a.volume, b.volume),
    apart(a.total, b.total),
  ];
}

/** Pairs two lists one to one, the closest first. So a second payment at a stop is left over, and is new. */
export function pairPurchases(held: readonly FillUp[], incoming: readonly FillUp[]): Pair[] {
  const heldOn = new Map<number, Compared[]>();
  const heldAt = new Map<number, Compared>();
  const placeOf = ({ odometer }: Compared) => Math.round(odometer! / NEAR.reading);
  for (const purchase of held.map(comparedOf)) {
    if (purchase.odometer !== null) heldAt.set(placeOf(purchase), purchase);
    if (!heldOn.get(purchase.day)?.push(purchase)) heldOn.set(purchase.day, [purchase]);
  }
  const candidates: (Pair & { distances: number[] })[] = [];
  for (const purchase of held.length > 0 ? incoming.map(comparedOf) : []) {
    const misdated = purchase.odometer !== null && heldAt.get(placeOf(purchase));
    const near = misdated && Math.abs(misdated.day - purchase.day) > NEAR.days ? [misdated] : [];
    for (let day = purchase.day - NEAR.days; day <= purchase.day + NEAR.days; day++)
      near.push(...(heldOn.get(day) ?? []));
    for (const other of near) {
      const likeness = likenessOf(other, purchase);
      if (!likeness) continue;
      const distances = distancesBetween(other, purchase, likeness);
      candidates.push({ held: other.fillUp, incoming: purchase.fillUp, likeness, distances });
    }
  }
  candidates.sort((a, b) => {
    const at = a.distances.findIndex((distance, i) => distance !== b.distances[i]);
    return at < 0 ? 0 : a.distances[at]! - b.distances[at]!;
  });

  const [takenHeld, takenIncoming] = [new Set<FillUp>(), new Set<FillUp>()];
  return candidates.filter((pair) => {
    if (takenHeld.has(pair.held) || takenIncoming.has(pair.incoming)) return false;
    takenHeld.add(pair.held);
    takenIncoming.add(pair.incoming);
    return true;
  });
}
