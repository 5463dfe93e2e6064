import { convertPurchase } from '@/domain/log/conversion';
import {
  enteredPriceOf,
  fromHundredths,
  pricesFor,
  purchaseByMoney,
  wasByMoney,
  type Prices,
} from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import { exact, toDecimal, type Decimal, type Exact } from '@/domain/numbers/decimal';
import { ratio, ratioOf, round, times } from '@/domain/numbers/ratio';
import { VOLUME_UNITS, type VolumeUnit } from '@/domain/numbers/units';

import type { Doubt } from './doubts';

/** A likely slip, put right. `fillUp` is the one that it changes. */
export type Fix = { readonly fillUp: FillUp } & (
  | { readonly kind: 'partial' | 'missed' | 'price' | 'odometer' | 'volume'; readonly fields: Partial<FillUp> }
  /** Its volume and price per unit were in another unit. */
  | { readonly kind: 'volumeUnit'; readonly fields: Partial<FillUp>; readonly unit: VolumeUnit }
  /** It is `twin`, entered again. */
  | { readonly kind: 'delete'; readonly twin: FillUp }
);

/** Every reading that is this one with one digit removed. */
function withoutADigit(odometer: Decimal): string[] {
  const [integer = '', fraction] = odometer.split('.');
  const shorter = Array.from(integer, (_, i) => integer.slice(0, i) + integer.slice(i + 1)).filter(Boolean);
  return [...new Set(shorter)].map((digits) => (fraction ? `${digits}.${fraction}` : digits));
}

function odometerFixes(fillUp: FillUp): Fix[] {
  const readings = withoutADigit(fillUp.odometer!).map((text) => toDecimal(exact(text)));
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
  return (wasByMoney(fillUp) ? [] : withPointMoved(exact(fillUp.volume), ...powers)).map((volume) => {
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

/** The other things that a fill-up's entered price could have meant: under the other side, or in hundredths. */
export function otherPrices(fillUp: FillUp): { otherSide: Prices; hundredths: Prices } {
  const [price, volume] = [enteredPriceOf(fillUp)!, exact(fillUp.volume)];
  return {
    otherSide: pricesFor(fillUp.priceEntry === 'total' ? 'unit' : 'total', price, volume),
    hundredths: pricesFor(fillUp.priceEntry, fromHundredths(price), volume),
  };
}

/** For a fill-up whose volume came from its two prices, only the price per unit is changed. */
function priceFixes(fillUp: FillUp): Fix[] {
  const [price, volume] = [enteredPriceOf(fillUp)!, exact(fillUp.volume)];
  const powers = [-2, -1, 1, -3];
  const candidates = wasByMoney(fillUp)
    ? withPointMoved(exact(fillUp.pricePerUnit!), ...powers).map((unitPrice) => purchaseByMoney(price, unitPrice))
    : [
        otherPrices(fillUp).otherSide,
        ...withPointMoved(price, ...powers).map((moved) => pricesFor(fillUp.priceEntry, moved, volume)),
      ];
  return candidates.map((fields) => ({ kind: 'price', fillUp, fields }));
}

/** The slips that could have caused a doubt, the likeliest first. Whether one would settle it is not checked here. */
export function likelyFixes(doubt: Doubt, volumeUnit: VolumeUnit): Fix[] {
  const { fillUp } = doubt;
  const missed = (row: FillUp): Fix => ({ kind: 'missed', fillUp: row, fields: { missedBefore: true } });
  const partial = (row: FillUp): Fix => ({ kind: 'partial', fillUp: row, fields: { isPartial: true } });
  switch (doubt.kind) {
    case 'duplicate':
      return [{ kind: 'delete', fillUp, twin: doubt.twin }];
    case 'longGap':
      return [missed(doubt.to.newest)];
    case 'jump':
      return [...odometerFixes(fillUp), ...(doubt.isTypo ? [] : [missed(fillUp)])];
    case 'impossibleTank':
    case 'unusualTank':
      return doubt.isTooGood
        ? [...unitFixes(fillUp, volumeUnit), ...volumeFixes(fillUp, 1), partial(fillUp), missed(fillUp)]
        : [...unitFixes(fillUp, volumeUnit), ...volumeFixes(fillUp, -1, -2), partial(doubt.tank.start.newest)];
    case 'impossiblePrice':
    case 'unusualPrice':
      return priceFixes(fillUp);
  }
}
