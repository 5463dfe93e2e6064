import { msg, t } from '@lingui/core/macro';

import type { Doubt } from '@/domain/doubts/doubts';
import type { Fix } from '@/domain/doubts/fixes';
import { totalOf, unitPriceOf } from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import { odometerOf } from '@/domain/log/stops';
import { exact } from '@/domain/numbers/decimal';
import type { EconomyUnit } from '@/domain/numbers/units';
import type { Formats } from '@/utils/formats';
import { clip, sentences } from '@/utils/text';
import { translated } from '@/utils/translated';

export const DOUBT_TITLES: Record<Doubt['kind'], string> = translated({
  jump: msg`Odometer jump`,
  duplicate: msg`Possible duplicate`,
  longGap: msg`Long gap`,
  wrongYear: msg`Unusual date`,
  mendedReading: msg`Imported odometer`,
  impossibleTank: msg`Impossible tank`,
  unusualTank: msg`Unusual tank`,
  impossiblePrice: msg`Impossible price`,
  unusualPrice: msg`Unusual price`,
});

export const readingOf = (fillUp: FillUp, formats: Formats) => formats.reading(odometerOf(fillUp));

/** "Mar 8, 2026, at 10,500 km", or "Mar 8, 2026, with no reading" */
export function nameFillUp(fillUp: FillUp, formats: Formats): string {
  const [date, reading] = [formats.date(fillUp.date), readingOf(fillUp, formats)];
  return fillUp.odometer === null ? t`${date}, with no reading` : t`${date}, at ${reading}`;
}

/** "$54.00, $1.80 per L" */
export function pricesText(fillUp: FillUp, formats: Formats): string {
  const total = totalOf(fillUp);
  return total === null ? t`No price` : `${formats.money(total)}, ${formats.unitPrice(unitPriceOf(fillUp)!)}`;
}

const CAUSES = translated({
  typo: msg`That is too far to drive in the time, so one of the two readings probably has an extra or missing digit.`,
  jump: msg`Either some fill-ups in between were not logged, or one of the two readings has a typo.`,
  tooGood: msg`A fill-up before it may not have been logged, this one may have been partial, or a number has a typo.`,
  tooBad: msg`The previous fill-up may have been partial, or an odometer reading or volume has a typo.`,
  price: msg`Check the decimal point, and whether it is a price per unit or a total.`,
});

/** What is odd, and its likely cause. */
export function explainDoubt(doubt: Doubt, formats: Formats, unit: EconomyUnit, beingSaved?: FillUp): string {
  switch (doubt.kind) {
    case 'jump': {
      const [distance, reading] = [formats.distance(doubt.distance), formats.distance(doubt.from.odometer)];
      return sentences(t`It is ${distance} past the fill-up at ${reading}.`, doubt.isTypo ? CAUSES.typo : CAUSES.jump);
    }
    case 'duplicate':
      return doubt.twin.id === beingSaved?.id
        ? t`It has the same volume and total as this one. If both are one purchase, its fuel counts twice.`
        : t`It has the same volume and total as the fill-up of ${{ dateAndReading: nameFillUp(doubt.twin, formats) }}. If both are one purchase, its fuel counts twice.`;
    case 'longGap': {
      const [dayCount, from, to] = [
        formats.integer(doubt.days),
        formats.date(doubt.from.date),
        formats.date(doubt.to.date),
      ];
      return t`Nothing is logged for the ${dayCount} days from ${from} to ${to}, which lowers your projected cost. A date may be wrong, or fill-ups in between not logged.`;
    }
    case 'wrongYear':
      return t`${{ date: formats.date(doubt.fillUp.date) }} is far from the fill-up next to it, on ${{ otherDate: formats.date(doubt.neighbour.date) }}, with little driving in between. The year may be wrong.`;
    case 'mendedReading':
      return t`The file had “${{ cell: clip(doubt.fillUp.readingInFile!, 24) }}”, which could not be used. Enter the reading if you know it.`;
    case 'impossibleTank': {
      const [distanceOnVolume, economy] = [formats.fuelUse(doubt.tank), formats.economy(doubt.tank, unit).text];
      return t`${distanceOnVolume} is ${economy}, which isn’t possible. An odometer reading or a volume probably has a typo.`;
    }
    case 'unusualTank': {
      const [distanceOnVolume, economy] = [formats.fuelUse(doubt.tank), formats.economy(doubt.tank, unit).text];
      const usual = formats.economy(doubt.usual, unit).text;
      return doubt.isTooGood
        ? sentences(t`${distanceOnVolume} is ${economy}, far better than your usual ${usual}.`, CAUSES.tooGood)
        : sentences(t`${distanceOnVolume} is ${economy}, far worse than your usual ${usual}.`, CAUSES.tooBad);
    }
    case 'impossiblePrice':
      return sentences(t`No fuel costs ${{ price: formats.unitPrice(doubt.price) }}.`, CAUSES.price);
    case 'unusualPrice': {
      const [price, otherPrice] = [formats.unitPrice(doubt.price), formats.unitPrice(doubt.other)];
      const oddity = doubt.isUsual
        ? t`${price} is far from your usual ${otherPrice}.`
        : t`It cost ${price}, compared with ${otherPrice} elsewhere in the log. One of them is probably wrong.`;
      return sentences(oddity, CAUSES.price);
    }
  }
}

/** Names the fill-up that it changes, unless that is the subject. */
export function labelFix(fix: Fix, subject: FillUp, formats: Formats): string {
  const isOwn = fix.fillUp.id === subject.id;
  if (fix.kind === 'delete') {
    return fix.fillUp.odometer === null && fix.twin.odometer !== null
      ? t`Keep only the one with a reading`
      : t`Keep only one of the two`;
  }
  const dateAndReading = nameFillUp(fix.fillUp, formats);
  if (fix.kind === 'partial')
    return isOwn
      ? t({ message: 'Mark as partial', comment: 'A button. The tank was not filled to the top.' })
      : t`Mark ${dateAndReading}, as partial`;
  if (fix.kind === 'missed')
    return isOwn
      ? t({
          message: 'Mark as missed',
          comment: 'A button. It says that an EARLIER fill-up was not logged, and not that this one was missed.',
        })
      : t`Mark ${dateAndReading}, as missed`;
  const mended = { ...fix.fillUp, ...fix.fields };
  const was = (amount: string) =>
    t({ message: `It was ${amount}`, comment: 'Corrects a reading, a volume or a price.' });
  switch (fix.kind) {
    case 'date':
      return t`Change ${{ date: formats.date(fix.fillUp.date) }} to ${{ otherDate: formats.date(mended.date) }}`;
    case 'odometer':
      return was(formats.distance(exact(mended.odometer!)));
    case 'volume':
      return was(formats.volume(exact(mended.volume)));
    case 'volumeUnit':
      return was(formats.inUnit(fix.unit).volume(exact(fix.fillUp.volume)));
    case 'price':
      return mended.priceEntry === 'total'
        ? t`It was ${{ amount: formats.money(totalOf(mended)!) }} in total`
        : was(formats.unitPrice(unitPriceOf(mended)!));
  }
}

const CHIP_LABELS: Record<Doubt['kind'], string> = translated({
  jump: msg`Check: odometer jump`,
  duplicate: msg`Check: possible duplicate`,
  longGap: msg`Check: long gap`,
  wrongYear: msg`Check: unusual date`,
  mendedReading: msg`Check: imported odometer`,
  impossibleTank: msg`Check: impossible tank`,
  unusualTank: msg`Check: unusual tank`,
  impossiblePrice: msg`Check: impossible price`,
  unusualPrice: msg`Check: unusual price`,
});

export function doubtLabel({ kind }: Doubt): string {
  return CHIP_LABELS[kind];
}
