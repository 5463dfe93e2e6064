import { convertPurchase } from './conversion';
import { exact, toDecimal, type Decimal } from './decimal';
import type { Doubt } from './doubts';
import { enteredPriceOf, fromHundredths, keepPositive, pricesFor, type Prices } from './price';
import { ratio, ratioOf, round, times } from './ratio';
import type { FillUp } from './records';
import { VOLUME_UNITS, type VolumeUnit } from './units';

/** A likely slip, put right. `fillUp` is the one that it changes. */
export type Fix = { readonly fillUp: FillUp } & (
  | { readonly kind: 'partial' | 'missed' | 'price' | 'odometer' | 'volume'; readonly fields: Partial<FillUp> }
  /** Its volume and price per unit were in another unit. */
  | { readonly kind: 'volumeUnit'; readonly fields: Partial<FillUp>; readonly unit: VolumeUnit }
  /** It is `twin`, entered again. */
  | { readonly kind: 'delete'; readonly twin: FillUp }
);

/** The readings that one digit too many would have turned into this one. */
function withoutADigit(odometer: Decimal): string[] {
  const [integer = '', fraction] = odometer.split('.');
  const shorter = Array.from(integer, (_, i) => integer.slice(0, i) + integer.slice(i + 1)).filter(Boolean);
  return [...new Set(shorter)].map((digits) => (fraction ? `${digits}.${fraction}` : digits));
}

function odometerFixes(fillUp: FillUp): Fix[] {
  const readings = withoutADigit(fillUp.odometer!).map((text) => toDecimal(exact(text)));
  return readings.map((odometer) => ({ kind: 'odometer', fillUp, fields: { odometer } }));
}

/** A volume whose decimal mark was left out or slipped. The price that was entered stays. */
function volumeFixes(fillUp: FillUp): Fix[] {
  const price = enteredPriceOf(fillUp);
  return [10, 100].flatMap((factor): Fix[] => {
    const volume = round(times(ratioOf(exact(fillUp.volume)), ratio(1, factor)), 3);
    if (volume === 0) return [];
    const prices = price === null ? {} : pricesFor(fillUp.priceEntry, price, volume);
    return [{ kind: 'volume', fillUp, fields: { volume: toDecimal(volume), ...prices } }];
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

function priceFixes(fillUp: FillUp): Fix[] {
  const { otherSide, hundredths } = otherPrices(fillUp);
  const thousandth = keepPositive(times(ratioOf(enteredPriceOf(fillUp)!), ratio(1, 1000)));
  const markAsDecimal = pricesFor(fillUp.priceEntry, thousandth, exact(fillUp.volume));
  return [hundredths, otherSide, markAsDecimal].map((fields) => ({ kind: 'price', fillUp, fields }));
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
        ? [...unitFixes(fillUp, volumeUnit), partial(fillUp), missed(fillUp)]
        : [...unitFixes(fillUp, volumeUnit), ...volumeFixes(fillUp), partial(doubt.tank.start.newest)];
    case 'impossiblePrice':
    case 'unusualPrice':
      return priceFixes(fillUp);
  }
}
