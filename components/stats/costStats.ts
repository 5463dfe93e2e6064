import { isAboutPrice } from '@/services/domain/doubts';
import { DAYS_IN_YEAR, DAYS_TO_PROJECT, type Totals } from '@/services/domain/figures';
import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';

import { leftOutNotes, NEXT_READING, type AmountStat, type MissingFigure } from './stat';

const NEEDS_PRICE = 'A fill-up with a price';

function withoutPrice({ unpriced }: Totals, formats: Formats): string {
  return unpriced > 0 ? `, leaving out ${formats.count(unpriced, 'fill-up')} with no price` : '';
}

export function spendStat({ figures: { totals }, doubts, formats }: Logbook): AmountStat | MissingFigure {
  if (!totals?.spend) return { needs: totals ? NEEDS_PRICE : 'Your first fill-up' };
  const { spend, costOfTanks, leftOut, fillUpCount, unpriced } = totals;
  const value = formats.money(spend);
  const counted = formats.count(fillUpCount - unpriced, 'fill-up');
  const parts = [
    { cost: leftOut.baseline.cost, where: 'up to and including the starting point' },
    { cost: costOfTanks, where: 'in the tanks behind your economy' },
    { cost: leftOut.missed.cost, where: 'in tanks with a missed fill-up' },
    { cost: leftOut.open.cost, where: 'since the last full tank' },
  ].filter(({ cost }) => cost > 0);
  const isSum = parts.length > 1;
  return {
    value,
    caption: counted + withoutPrice(totals, formats),
    doubt: doubts.all.find(isAboutPrice),
    summary: `The totals of ${counted}, added up`,
    sum: isSum ? `${parts.map(({ cost }) => formats.operand(cost, 2)).join(' + ')} = ${value}` : null,
    notes: isSum ? parts.map(({ cost, where }) => `${formats.money(cost)} ${where}.`) : [],
  };
}

export function costPerDistanceStat({ history, figures, doubts, formats }: Logbook): AmountStat | MissingFigure {
  const { lifetime, totals } = figures;
  if (!lifetime || !totals) return { needs: history.division.hasBaseline ? 'One more full tank' : 'Two full tanks' };
  if (!lifetime.priced) return { needs: 'A full tank with a price' };
  const { cost, distance, tankCount, costPerDistance } = lifetime.priced;
  const value = formats.costPerDistance(costPerDistance);
  const unpriced = lifetime.tankCount - tankCount;
  return {
    value,
    caption: formats.count(tankCount, 'tank'),
    doubt: doubts.all.find(({ fillUp }) => history.tankHolding(fillUp)?.unpriced === 0),
    summary: `${formats.money(cost)} over ${formats.distance(distance)} in ${formats.count(tankCount, 'tank')}`,
    sum: `${formats.operand(cost, 2)} ÷ ${formats.operand(distance)} = ${value}`,
    notes: [
      ...leftOutNotes(totals, 'cost', (part) => formats.money(part.cost)),
      ...(unpriced > 0 ? [`Left out: ${formats.count(unpriced, 'tank')} with a fill-up that has no price.`] : []),
    ],
  };
}

export function yearlyStat({ figures: { totals }, doubts, formats }: Logbook): AmountStat | MissingFigure {
  if (!totals) return { needs: `Two fill-ups at least ${DAYS_TO_PROJECT} days apart` };
  const { yearly, days, spendAfterFirst, firstStop, firstStopCost, firstDay, lastDay, distance } = totals;
  if (days < DAYS_TO_PROJECT) return { needs: `${formats.count(DAYS_TO_PROJECT - days, 'more day')} of history` };
  if (!yearly) return { needs: distance > 0 ? NEEDS_PRICE : NEXT_READING };
  const value = formats.projectedMoney(yearly);
  const span = formats.count(days, 'day');
  const first = `Left out: ${formats.money(firstStopCost)} for the first fill-up, which paid for driving before then.`;
  return {
    value,
    caption: `from ${span}${withoutPrice(totals, formats)}`,
    doubt: doubts.all.find((doubt) => isAboutPrice(doubt) && doubt.fillUp !== firstStop.newest),
    summary: `${formats.money(spendAfterFirst)} in the ${span} from ${formats.date(firstDay)} to ${formats.date(lastDay)}`,
    sum: `${formats.operand(spendAfterFirst, 2)} ÷ ${formats.digits(String(days))} × ${formats.digits(String(DAYS_IN_YEAR))} = ${value}`,
    notes: firstStopCost > 0 ? [first] : [],
  };
}
