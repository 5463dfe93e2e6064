import { daysBetween } from './days';
import { exact, ONE, subtract, type Exact } from './decimal';
import type { History } from './history';
import { ascending } from './order';
import { findOutliers } from './outliers';
import { isImpossiblePrice, priceCeiling, roughUnitPrice, unitPriceOf } from './price';
import { approximate, compare, dividedBy, FLOAT_MARGIN, ratio, type Ratio } from './ratio';
import type { FillUp } from './records';
import type { Stop, Tank } from './stops';
import { convert, economy, METRIC_SIZE, type DistanceUnit, type FuelUse, type Units } from './units';
import type { Reading } from './validation';

/** Something in the log that looks like a slip. It changes no figure. `fillUp` is the one whose row shows it. */
export type Doubt = { readonly fillUp: FillUp } & (
  | { readonly kind: 'jump'; readonly from: Stop; readonly distance: Exact; readonly isTypo: boolean }
  | { readonly kind: 'impossibleTank'; readonly tank: Tank; readonly isTooGood: boolean }
  | { readonly kind: 'unusualTank'; readonly tank: Tank; readonly isTooGood: boolean; readonly usual: FuelUse }
  | { readonly kind: 'impossiblePrice'; readonly price: Ratio }
  /** `isUsual` says whether there are enough other prices to call `other` the usual one. */
  | { readonly kind: 'unusualPrice'; readonly price: Ratio; readonly other: Ratio; readonly isUsual: boolean }
);

export interface DoubtContext extends Units {
  readonly currencyCode: string | null;
}

const JUMP_KM = 3000;
const MOST_KM_A_DAY = 2500;
const POSSIBLE_L_100KM = { least: ratio(8, 10), most: ratio(100, 1) };
const TANK_RULE = { low: ratio(6, 10), high: ratio(16, 10), fewestOthers: 2 };
const PRICE_RULE = { low: ratio(1, 3), high: ratio(3, 1), fewestOthers: 1 };
const PRICES_FOR_A_USUAL = 3;

/** Null unless two readings are more than 3,000 km apart. It is a typo if nobody could drive that in the time. */
export function jumpBetween(from: Reading, to: Reading, unit: DistanceUnit) {
  const distance = subtract(to.odometer, from.odometer);
  const exceeds = (km: number) => compare(convert(distance, unit, 'km'), ratio(km, 1)) > 0;
  if (!exceeds(JUMP_KM)) return null;
  return { distance, isTypo: exceeds(MOST_KM_A_DAY * (Math.abs(daysBetween(from.date, to.date)) + 1)) };
}

export function readingAt({ newest, odometer }: Stop): Reading {
  return { date: newest.date, odometer };
}

function jumpDoubts(history: History, unit: DistanceUnit): Doubt[] {
  const { odometers } = history.ledger;
  const shortOfJump = (JUMP_KM * ONE) / approximate(METRIC_SIZE[unit]) / FLOAT_MARGIN;
  const doubts: Doubt[] = [];
  for (let i = 1; i < odometers.length; i++) {
    if (odometers[i]! - odometers[i - 1]! < shortOfJump) continue;
    const [from, stop] = [history.stopAt(i - 1)!, history.stopAt(i)!];
    const jump = jumpBetween(readingAt(from), readingAt(stop), unit);
    if (jump && (jump.isTypo || !stop.missedBefore)) doubts.push({ kind: 'jump', fillUp: stop.newest, from, ...jump });
  }
  return doubts;
}

// What is impossible is no measure for its neighbours: one such slip would put a short log's sound entries in doubt.

function tankDoubts(history: History, units: Units): Doubt[] {
  const { least, most } = POSSIBLE_L_100KM;
  const scale = approximate(economy({ distance: 1, volume: 1 }, units, 'l100km'));
  const [low, high] = [(approximate(least) / scale) * FLOAT_MARGIN, approximate(most) / scale / FLOAT_MARGIN];
  const doubts: Doubt[] = [];
  const possible: number[] = [];
  const rough: number[] = [];
  history.division.roughThirsts.forEach((thirst, number) => {
    const used = thirst > low && thirst < high ? null : economy(history.tankAt(number), units, 'l100km');
    if (used && (compare(used, least) < 0 || compare(used, most) > 0)) {
      const tank = history.tankAt(number);
      doubts.push({ kind: 'impossibleTank', fillUp: tank.end.newest, tank, isTooGood: compare(used, least) < 0 });
      return;
    }
    possible.push(number);
    rough.push(1 / thirst);
  });

  const tankAt = (index: number) => history.tankAt(possible[index]!);
  const exactAt = (index: number) => ratio(tankAt(index).distance, tankAt(index).volume);
  for (const { index, isHigh, usual } of findOutliers(rough, exactAt, TANK_RULE)) {
    const tank = tankAt(index);
    const fuelUse = { distance: usual.numerator, volume: usual.denominator };
    doubts.push({ kind: 'unusualTank', fillUp: tank.end.newest, tank, isTooGood: isHigh, usual: fuelUse });
  }
  return doubts;
}

function priceDoubts({ ledger }: History, { currencyCode, volumeUnit }: DoubtContext): Doubt[] {
  const ceiling = priceCeiling(currencyCode, volumeUnit);
  const high = ceiling ? approximate(ceiling) / FLOAT_MARGIN : Infinity;
  const doubts: Doubt[] = [];
  const rough: number[] = [];
  const possible = ledger.fillUps.filter((fillUp) => {
    if (fillUp.totalCost === null) return false;
    const price = roughUnitPrice(fillUp);
    if (price >= high && isImpossiblePrice(unitPriceOf(fillUp)!, ceiling)) {
      doubts.push({ kind: 'impossiblePrice', fillUp, price: unitPriceOf(fillUp)! });
      return false;
    }
    rough.push(price);
    return true;
  });

  const exactAt = (index: number) => unitPriceOf(possible[index]!)!;
  for (const { index, usual, otherCount } of findOutliers(rough, exactAt, PRICE_RULE)) {
    const isUsual = otherCount >= PRICES_FOR_A_USUAL;
    doubts.push({ kind: 'unusualPrice', fillUp: possible[index]!, price: exactAt(index), other: usual, isUsual });
  }
  return doubts;
}

/** Every doubt in a log, confirmed or not, by rising odometer. */
export function findDoubts(history: History, context: DoubtContext): Doubt[] {
  return [
    ...jumpDoubts(history, context.distanceUnit),
    ...tankDoubts(history, context),
    ...priceDoubts(history, context),
  ]
    .map((doubt) => ({ doubt, odometer: exact(doubt.fillUp.odometer) }))
    .sort((a, b) => ascending(a.odometer, b.odometer))
    .map(({ doubt }) => doubt);
}

export function isAboutPrice({ kind }: Doubt): boolean {
  return kind === 'impossiblePrice' || kind === 'unusualPrice';
}

/** A doubt is the same one for as long as it is about the same numbers of the same fill-up. */
function identify(doubt: Doubt): string {
  const numbers =
    doubt.kind === 'jump'
      ? [doubt.distance]
      : 'tank' in doubt
        ? [doubt.tank.distance, doubt.tank.volume]
        : [doubt.price.numerator, doubt.price.denominator];
  return [doubt.kind, ...numbers, doubt.fillUp.id].join();
}

/** The doubts that a change creates. */
export function newDoubts(before: readonly Doubt[], after: readonly Doubt[]): Doubt[] {
  const known = new Set(before.map(identify));
  return after.filter((doubt) => !known.has(identify(doubt)));
}

/** Whether a price per unit would be unusual beside this one other. */
export function isFarFromPrice(price: Ratio, other: Ratio): boolean {
  const factor = dividedBy(price, other);
  return compare(factor, PRICE_RULE.high) >= 0 || compare(factor, PRICE_RULE.low) <= 0;
}

/** The earlier stop whose reading a doubt rests on too, and which may be the one with the typo. */
export function otherEndOf(doubt: Doubt): Stop | null {
  return doubt.kind === 'jump' ? doubt.from : 'tank' in doubt ? doubt.tank.start : null;
}
