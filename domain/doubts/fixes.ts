import { convertPurchase } from '@/domain/log/conversion';
import type { History } from '@/domain/log/history';
import { withoutADigit } from '@/domain/log/jumps';
import {
  enteredPriceOf,
  fromHundredths,
  pricesFor,
  purchaseByMoney,
  type Prices,
  type Purchase,
} from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import type { Tank } from '@/domain/log/stops';
import { totalDistance } from '@/domain/log/tanks';
import { exact, toDecimal, type Exact } from '@/domain/numbers/decimal';
import { ascending } from '@/domain/numbers/order';
import { ratio, ratioOf, round, times } from '@/domain/numbers/ratio';
import { VOLUME_UNITS, type VolumeUnit } from '@/domain/numbers/units';

import type { Doubt } from './doubts';

/** A likely slip, put right. `fillUp` is the one that it changes. */
export type Fix = { readonly fillUp: FillUp } & (
  | { readonly kind: 'partial' | 'missed' | 'price' | 'odometer' | 'volume' | 'date'; readonly fields: Partial<FillUp> }
  /** Its volume and price per unit were in another unit. */
  | { readonly kind: 'volumeUnit'; readonly fields: Partial<FillUp>; readonly unit: VolumeUnit }
  /** It is `twin`, entered again. */
  | { readonly kind: 'delete'; readonly twin: FillUp }
);

function odometerFixes(fillUp: FillUp): Fix[] {
  const readings = withoutADigit(fillUp.odometer!)
    .sort(ascending)
    .map((reading) => toDecimal(reading));
  return readings.map((odometer) => ({ kind: 'odometer', fillUp, fields: { odometer } }));
}

/** An amount with its decimal separator moved by each of these powers of ten, to the three decimals that can be typed. */
function withPointMoved(amount: Exact, ...powers: number[]): Exact[] {
  const factors = powers.map((power) => (power < 0 ? ratio(1, 10 ** -power) : ratio(10 ** power, 1)));
  return factors.map((factor) => round(times(ratioOf(amount), factor), 3)).filter((moved) => moved > 0);
}

/** The price that was entered stays. */
function volumeFixes(fillUp: FillUp, ...powers: number[]): Fix[] {
  const price = enteredPriceOf(fillUp);
  return (fillUp.priceEntry === 'both' ? [] : withPointMoved(exact(fillUp.volume), ...powers)).map((volume) => {
    const prices = price === null ? {} : pricesFor(fillUp.priceEntry, price, volume);
    return { kind: 'volume', fillUp, fields: { volume: toDecimal(volume), ...prices } };
  });
}

function unitFixes(fillUp: FillUp, own: VolumeUnit): Fix[] {
  return VOLUME_UNITS.filter((unit) => unit !== own).map((unit) => {
    const { volume, pricePerUnit } = convertPurchase(fillUp, unit, own);
    return { kind: 'volumeUnit', fillUp, fields: { volume, pricePerUnit }, unit };
  });
}

/** As if its entered price belonged in the other row. */
export function inOtherRow(fillUp: FillUp): Prices {
  return pricesFor(fillUp.priceEntry === 'unit' ? 'total' : 'unit', enteredPriceOf(fillUp)!, exact(fillUp.volume));
}

/** What its entered price could be in pence or cents: a price per unit, whichever row it was typed in, or its total. */
export function inHundredths(fillUp: FillUp): (Prices | Purchase)[] {
  const [price, volume] = [enteredPriceOf(fillUp)!, exact(fillUp.volume)];
  if (fillUp.priceEntry === 'both') return [purchaseByMoney(price, fromHundredths(exact(fillUp.pricePerUnit!)))];
  const rows = fillUp.priceEntry === 'unit' ? (['unit'] as const) : (['unit', 'total'] as const);
  return rows.map((row) => pricesFor(row, fromHundredths(price), volume));
}

/** For a fill-up whose volume came from its two prices, only the price per unit is changed. */
function priceFixes(fillUp: FillUp): Fix[] {
  const [price, volume] = [enteredPriceOf(fillUp)!, exact(fillUp.volume)];
  const powers = [-1, 1, -3];
  const candidates =
    fillUp.priceEntry === 'both'
      ? [
          ...inHundredths(fillUp),
          ...withPointMoved(exact(fillUp.pricePerUnit!), ...powers).map((moved) => purchaseByMoney(price, moved)),
        ]
      : [
          inOtherRow(fillUp),
          ...inHundredths(fillUp),
          ...withPointMoved(price, ...powers).map((moved) => pricesFor(fillUp.priceEntry, moved, volume)),
        ];
  return candidates.map((fields) => ({ kind: 'price', fillUp, fields }));
}

/** A tank that holds a forgotten fill-up goes further than the others, whereas one with too little fuel does not. */
function isLong(tank: Tank, { tanks }: History): boolean {
  const others = tanks.filter((other) => other !== tank);
  return Number(tank.distance) * others.length > 1.3 * Number(totalDistance(others));
}

/** The slips that could have caused a doubt, the likeliest first. Whether one would settle it is not checked here. */
export function likelyFixes(doubt: Doubt, volumeUnit: VolumeUnit, history: History): Fix[] {
  const { fillUp } = doubt;
  const missed = (row: FillUp): Fix => ({ kind: 'missed', fillUp: row, fields: { missedBefore: true } });
  const partial = (row: FillUp): Fix => ({ kind: 'partial', fillUp: row, fields: { isPartial: true } });
  switch (doubt.kind) {
    case 'duplicate':
      return [{ kind: 'delete', fillUp, twin: doubt.twin }];
    case 'longGap':
      return [missed(doubt.to.newest)];
    case 'wrongYear':
      return [{ kind: 'date', fillUp, fields: { date: doubt.likely } }];
    case 'mendedReading':
      return [];
    case 'jump':
      return [...odometerFixes(fillUp), ...(doubt.isTypo ? [] : [missed(fillUp)])];
    case 'impossibleTank':
    case 'unusualTank': {
      const inOtherUnit = unitFixes(fillUp, volumeUnit);
      if (!doubt.isTooGood) return [partial(doubt.tank.start.newest), ...volumeFixes(fillUp, -1, -2), ...inOtherUnit];
      const tooLittleFuel = [partial(fillUp), ...volumeFixes(fillUp, 1), ...inOtherUnit];
      return isLong(doubt.tank, history) ? [missed(fillUp), ...tooLittleFuel] : [...tooLittleFuel, missed(fillUp)];
    }
    case 'impossiblePrice':
    case 'unusualPrice':
      return priceFixes(fillUp);
  }
}
