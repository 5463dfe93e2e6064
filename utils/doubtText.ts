import { exact } from '@/services/domain/decimal';
import type { Doubt } from '@/services/domain/doubts';
import type { Fix } from '@/services/domain/fixes';
import { totalOf, unitPriceOf, wasByMoney } from '@/services/domain/price';
import type { FillUp } from '@/services/domain/records';
import type { EconomyUnit } from '@/services/domain/units';

import type { Formats } from './formats';

export const DOUBT_TITLES: Record<Doubt['kind'], string> = {
  jump: 'Odometer jump',
  duplicate: 'Possible duplicate',
  longGap: 'Long gap',
  impossibleTank: 'Impossible tank',
  unusualTank: 'Unusual tank',
  impossiblePrice: 'Impossible price',
  unusualPrice: 'Unusual price',
};

export const WIDESPREAD_TITLES = { prices: 'Most prices look wrong', tanks: 'Most tanks look wrong' };

/** "Mar 8, 2026, at 10,500 km", or "Mar 8, 2026, with no reading" */
export function nameFillUp(fillUp: FillUp, formats: Formats): string {
  return `${formats.date(fillUp.date)}, ${placeText(fillUp, formats)}`;
}

/** "at 10,500 km" */
export function placeText({ odometer }: FillUp, formats: Formats): string {
  return odometer === null ? 'with no reading' : `at ${formats.distance(exact(odometer))}`;
}

/** "$54.00, $1.80 per L" */
export function pricesText(fillUp: FillUp, formats: Formats): string {
  const total = totalOf(fillUp);
  return total === null ? 'No price' : `${formats.money(total)}, ${formats.unitPrice(unitPriceOf(fillUp)!)}`;
}

const TOO_GOOD =
  'A fill-up before it may not have been logged, this one may have been partial, or a number has a typo.';
const TOO_BAD = 'The previous fill-up may have been partial, or an odometer reading or volume has a typo.';
const PRICE_CAUSES = 'Check the decimal mark, and whether it is a price per unit or a total.';

/** What is odd, and its likely cause. */
export function explainDoubt(doubt: Doubt, formats: Formats, unit: EconomyUnit, beingSaved?: FillUp): string {
  const nameOther = (other: FillUp) =>
    other.id === beingSaved?.id ? 'this one' : `the fill-up of ${nameFillUp(other, formats)}`;
  switch (doubt.kind) {
    case 'jump': {
      const cause = doubt.isTypo
        ? 'Nobody drives that far in the time, so one of the two readings has a digit too many or too few.'
        : 'Either some fill-ups in between were not logged, or one of the two readings has a typo.';
      return `It is ${formats.distance(doubt.distance)} past the fill-up at ${formats.distance(doubt.from.odometer)}. ${cause}`;
    }
    case 'duplicate':
      return `It has the same volume and total as ${nameOther(doubt.twin)}. If both are one purchase, its fuel counts twice.`;
    case 'longGap':
      return `Nothing is logged for the ${formats.count(doubt.days, 'day')} from ${formats.date(doubt.from.date)} to ${formats.date(doubt.to.date)}, which lowers your projected cost. A date may be wrong, or fill-ups in between not logged.`;
    case 'impossibleTank':
      return `${formats.fuelUse(doubt.tank)} is ${formats.economy(doubt.tank, unit).text}, which no vehicle does. An odometer reading or a volume probably has a typo.`;
    case 'unusualTank': {
      const [tank, usual] = [doubt.tank, doubt.usual].map((fuelUse) => formats.economy(fuelUse, unit).text);
      const verdict = doubt.isTooGood ? 'better' : 'worse';
      return `${formats.fuelUse(doubt.tank)} is ${tank}, far ${verdict} than your usual ${usual}. ${doubt.isTooGood ? TOO_GOOD : TOO_BAD}`;
    }
    case 'impossiblePrice':
      return `No fuel costs ${formats.unitPrice(doubt.price)}. ${PRICE_CAUSES}`;
    case 'unusualPrice': {
      const [price, other] = [formats.unitPrice(doubt.price), formats.unitPrice(doubt.other)];
      return doubt.isUsual
        ? `${price} is far from your usual ${other}. ${PRICE_CAUSES}`
        : `It cost ${price}, against ${other} elsewhere in the log. One of them is probably wrong. ${PRICE_CAUSES}`;
    }
  }
}

/** Names the fill-up that it changes, unless that is the subject. */
export function labelFix(fix: Fix, subject: FillUp, formats: Formats): string {
  const isOwn = fix.fillUp.id === subject.id;
  if (fix.kind === 'delete') {
    return fix.fillUp.odometer === null && fix.twin.odometer !== null
      ? 'Keep only the one with a reading'
      : 'Keep only one of the two';
  }
  const name = nameFillUp(fix.fillUp, formats);
  if (fix.kind === 'partial' || fix.kind === 'missed') {
    return isOwn ? `Mark as ${fix.kind}` : `Mark ${name}, as ${fix.kind}`;
  }
  const mended = { ...fix.fillUp, ...fix.fields };
  const was = (amount: string) => `It was ${amount}`;
  switch (fix.kind) {
    case 'odometer':
      return was(formats.distance(exact(mended.odometer!)));
    case 'volume':
      return was(formats.volume(exact(mended.volume)));
    case 'volumeUnit':
      return was(formats.inUnit(fix.unit).volume(exact(fix.fillUp.volume)));
    case 'price':
      return was(
        mended.priceEntry === 'total' && !wasByMoney(fix.fillUp)
          ? `${formats.money(totalOf(mended)!)} in total`
          : formats.unitPrice(unitPriceOf(mended)!),
      );
  }
}
