import { estimateEndedBy } from '@/domain/figures/estimate';
import { onlyCurrencyWith, priceCeiling } from '@/domain/log/currencies';
import { stopOf, type History } from '@/domain/log/history';
import { fromKm, JUMP_KM, jumpBetween, withoutADigit } from '@/domain/log/jumps';
import { fuelFinder, nameKeys } from '@/domain/log/names';
import { approximateUnitPrice, unitPriceOf } from '@/domain/log/price';
import type { FillUp, Vehicle } from '@/domain/log/records';
import { stepTo } from '@/domain/log/steps';
import { fillUpsOf, type Stop, type StopWithReading, type Tank } from '@/domain/log/stops';
import type { Day } from '@/domain/numbers/days';
import { subtract, type Exact } from '@/domain/numbers/decimal';
import { exceeds, findOutliersInGroups, sideOf } from '@/domain/numbers/outliers';
import { approximate, mean, ratio, type Ratio } from '@/domain/numbers/ratio';
import {
  approximateFuelPerDistance,
  economy,
  type DistanceUnit,
  type FuelUse,
  type Units,
} from '@/domain/numbers/units';

import { findDuplicates } from './duplicates';
import { findLongGaps } from './longGaps';
import { findWrongYears } from './wrongYears';

/** Something in the log that looks like a slip. It changes no figure. `fillUp` is the one whose row shows it. */
export type Doubt = { readonly fillUp: FillUp } & (
  | { readonly kind: 'jump'; readonly from: StopWithReading; readonly distance: Exact; readonly isTypo: boolean }
  | { readonly kind: 'duplicate'; readonly twin: FillUp }
  | { readonly kind: 'longGap'; readonly from: Stop; readonly to: Stop; readonly days: number }
  | { readonly kind: 'wrongYear'; readonly neighbour: Stop; readonly likely: Day }
  | { readonly kind: 'mendedReading' }
  | { readonly kind: 'impossibleTank'; readonly tank: Tank; readonly isTooGood: boolean }
  | { readonly kind: 'unusualTank'; readonly tank: Tank; readonly isTooGood: boolean; readonly usual: FuelUse }
  | { readonly kind: 'impossiblePrice'; readonly price: Ratio }
  /** `isUsual` says whether there are enough other prices to call `other` the usual one. */
  | { readonly kind: 'unusualPrice'; readonly price: Ratio; readonly other: Ratio; readonly isUsual: boolean }
);

type DoubtContext = Units & Pick<Vehicle, 'currency'>;

const POSSIBLE_L_100KM = { least: 0.8, most: 100 };
/** Multiples of the usual distance per volume. */
const TANK_RULE = { low: 0.6, high: 1.6, fewestOthers: 2 };
const PRICE_RULE = { low: 1 / 3, high: 3, fewestOthers: 1 };
const PRICES_FOR_A_USUAL = 3;

const mayHaveExtraDigit = ({ newest }: StopWithReading, previous: StopWithReading) =>
  withoutADigit(newest.odometer!).some((shorter) => shorter > previous.odometer);

function jumpDoubts(history: History, unit: DistanceUnit): Doubt[] {
  const { readings } = history;
  const shortest = fromKm(JUMP_KM, unit);
  const doubts: Doubt[] = [];
  for (let i = 1; i < readings.length; i++) {
    if (subtract(readings[i]!.odometer, readings[i - 1]!.odometer) < shortest) continue;
    const { start, end, stopCount, isMissed } = stepTo(history, readings[i]!)!;
    const jump = jumpBetween(start, end, unit, stopCount);
    const isExplained = isMissed && !jump?.isTypo && !mayHaveExtraDigit(end, start);
    if (jump && !isExplained) doubts.push({ kind: 'jump', fillUp: end.newest, from: start, ...jump });
  }
  return doubts;
}

// Impossible tanks and prices are left out when working out what is usual. In a short log, one would make the rest look
// odd.

/** Whether a tank is far better (`high`) or far worse (`low`) than the usual one. Null if it is neither. */
export function unusualBeside(fuelUse: FuelUse, usual: FuelUse): 'high' | 'low' | null {
  return sideOf(1 / approximateFuelPerDistance(fuelUse), 1 / approximateFuelPerDistance(usual), TANK_RULE);
}

/** With too few other tanks to compare with, a tank is compared with the estimate that was shown before it. */
function doubtsBesideEstimate(history: History, tanks: readonly Tank[]): Doubt[] {
  return tanks.flatMap((tank): Doubt[] => {
    const usual = estimateEndedBy(history, tank);
    const side = usual && unusualBeside(tank, usual);
    return side ? [{ kind: 'unusualTank', fillUp: tank.end.newest, tank, isTooGood: side === 'high', usual }] : [];
  });
}

function tankDoubts(history: History, units: Units, hasFuels: boolean): Doubt[] {
  const toL100km = approximate(economy({ distance: 1, volume: 1 }, units, 'l100km'));
  const doubts: Doubt[] = [];
  const possible: Tank[] = [];
  const values: number[] = [];
  for (const tank of history.tanks) {
    const used = approximateFuelPerDistance(tank) * toL100km;
    const isTooGood = exceeds(POSSIBLE_L_100KM.least, used);
    if (isTooGood || exceeds(used, POSSIBLE_L_100KM.most)) {
      doubts.push({ kind: 'impossibleTank', fillUp: tank.end.newest, tank, isTooGood });
    } else {
      possible.push(tank);
      values.push(1 / used);
    }
  }
  if (possible.length <= TANK_RULE.fewestOthers) return [...doubts, ...doubtsBesideEstimate(history, possible)];
  const fuelKeyOf = hasFuels ? fuelFinder(history) : null;
  for (const { item: tank, side, middle } of findOutliersInGroups(possible, values, TANK_RULE, fuelKeyOf)) {
    const [low, high] = middle;
    const { numerator, denominator } = mean(ratio(low.distance, low.volume), ratio(high.distance, high.volume));
    const usual = { distance: numerator, volume: denominator };
    doubts.push({ kind: 'unusualTank', fillUp: tank.end.newest, tank, isTooGood: side === 'high', usual });
  }
  return doubts;
}

function priceDoubts({ stops }: History, { currency, volumeUnit }: DoubtContext, hasFuels: boolean): Doubt[] {
  const keyOf = nameKeys();
  const fuelKeyOf = hasFuels ? ({ fuel }: FillUp) => keyOf(fuel) : null;
  const most = priceCeiling(onlyCurrencyWith(currency), volumeUnit);
  const doubts: Doubt[] = [];
  const possible: FillUp[] = [];
  const values: number[] = [];
  for (const fillUp of fillUpsOf(stops)) {
    if (fillUp.totalCost === null) continue;
    const price = approximateUnitPrice(fillUp);
    if (exceeds(price, most)) {
      doubts.push({ kind: 'impossiblePrice', fillUp, price: unitPriceOf(fillUp)! });
    } else {
      possible.push(fillUp);
      values.push(price);
    }
  }
  for (const { item: fillUp, middle, otherCount } of findOutliersInGroups(possible, values, PRICE_RULE, fuelKeyOf)) {
    const other = mean(unitPriceOf(middle[0])!, unitPriceOf(middle[1])!);
    const isUsual = otherCount >= PRICES_FOR_A_USUAL;
    doubts.push({ kind: 'unusualPrice', fillUp, price: unitPriceOf(fillUp)!, other, isUsual });
  }
  return doubts;
}

function dateDoubts(history: History, unit: DistanceUnit): Doubt[] {
  const wrongYears = findWrongYears(history, unit);
  const gaps = findLongGaps(history).filter(
    ({ from, to }) => !wrongYears.some(({ stop }) => stop === from || stop === to),
  );
  return [
    ...wrongYears.map(({ stop, ...rest }): Doubt => ({ kind: 'wrongYear', fillUp: stop.newest, ...rest })),
    ...gaps.map((gap): Doubt => ({
      kind: 'longGap',
      fillUp: (gap.to.odometer === null ? gap.to : gap.from).newest,
      ...gap,
    })),
  ];
}

/** Every doubt in a log, confirmed or not, in the order of driving. */
export function findDoubts(history: History, context: DoubtContext): Doubt[] {
  const hasFuels = history.fillUps.some(({ fuel }) => fuel !== null);
  return [
    ...findDuplicates(history).map((pair): Doubt => ({ kind: 'duplicate', ...pair })),
    ...dateDoubts(history, context.distanceUnit),
    ...history.fillUps
      .filter(({ readingInFile }) => readingInFile !== null)
      .map((fillUp): Doubt => ({ kind: 'mendedReading', fillUp })),
    ...jumpDoubts(history, context.distanceUnit),
    ...tankDoubts(history, context, hasFuels),
    ...priceDoubts(history, context, hasFuels),
  ]
    .map((doubt) => ({ doubt, position: stopOf(history, doubt.fillUp)!.position }))
    .sort((a, b) => a.position - b.position)
    .map(({ doubt }) => doubt);
}

export function isAboutPrice({ kind }: Doubt): boolean {
  return kind === 'impossiblePrice' || kind === 'unusualPrice';
}

/** What a doubt may make wrong. */
export function topicOf(doubt: Doubt): 'price' | 'date' | 'reading' | 'tank' {
  if (doubt.kind === 'mendedReading') return 'reading';
  return isAboutPrice(doubt) ? 'price' : doubt.kind === 'wrongYear' ? 'date' : 'tank';
}

/** A doubt is the same one for as long as it is about the same numbers of the same fill-up. */
function identify(doubt: Doubt): string {
  const identified = (...numbers: unknown[]) => [doubt.kind, doubt.fillUp.id, ...numbers].join();
  if (doubt.kind === 'duplicate') return identified(doubt.twin.id);
  if (doubt.kind === 'longGap') return identified(doubt.days);
  if (doubt.kind === 'wrongYear') return identified(doubt.fillUp.date);
  if (doubt.kind === 'mendedReading') return identified();
  if (doubt.kind === 'jump') return identified(doubt.distance);
  if ('tank' in doubt) return identified(doubt.tank.distance, doubt.tank.volume);
  return identified(doubt.price.numerator, doubt.price.denominator);
}

/** The doubts that a change creates. */
export function newDoubts(before: readonly Doubt[], after: readonly Doubt[]): Doubt[] {
  const known = new Set(before.map(identify));
  return after.filter((doubt) => !known.has(identify(doubt)));
}

/** The second fill-up in a doubt, such as the one at the start of an odd tank. The slip may be in that one. */
export function otherEndOf(doubt: Doubt): FillUp | null {
  if (doubt.kind === 'duplicate') return doubt.twin;
  if (doubt.kind === 'wrongYear') return doubt.neighbour.newest;
  if (doubt.kind === 'longGap') return (doubt.fillUp === doubt.to.newest ? doubt.from : doubt.to).newest;
  return doubt.kind === 'jump' ? doubt.from.newest : 'tank' in doubt ? doubt.tank.start.newest : null;
}
