import { exact } from '@/services/domain/decimal';
import type { Doubt } from '@/services/domain/doubts';
import { totalOf, unitPriceOf } from '@/services/domain/price';
import type { FillUp } from '@/services/domain/records';
import type { EconomyUnit } from '@/services/domain/units';

import type { Formats } from './formats';

export const DOUBT_TITLES: Record<Doubt['kind'], string> = {
  jump: 'Odometer jump',
  duplicate: 'Possible duplicate',
  impossibleTank: 'Impossible tank',
  unusualTank: 'Unusual tank',
  impossiblePrice: 'Impossible price',
  unusualPrice: 'Unusual price',
};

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
export function explainDoubt(doubt: Doubt, formats: Formats, unit: EconomyUnit): string {
  switch (doubt.kind) {
    case 'jump': {
      const cause = doubt.isTypo
        ? 'Nobody drives that far in the time, so one of the two readings has a digit too many or too few.'
        : 'Either some fill-ups in between were not logged, or one of the two readings has a typo.';
      return `It is ${formats.distance(doubt.distance)} past the fill-up at ${formats.distance(doubt.from.odometer)}. ${cause}`;
    }
    case 'duplicate':
      return `The fill-up of ${nameFillUp(doubt.twin, formats)}, has the same volume and total. If both are one purchase, its fuel counts twice.`;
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
