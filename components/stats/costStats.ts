import { sum } from '@/services/domain/decimal';
import { isAboutPrice, type Doubt } from '@/services/domain/doubts';
import { stopOf, tankHolding } from '@/services/domain/history';
import { DAYS_IN_YEAR, DAYS_TO_PROJECT, daysOf, type Gap } from '@/services/domain/projection';
import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';

import { leftOutNotes, needsTank, type AmountStat, type MissingFigure } from './stat';
import { costPerDistanceSum } from './sums';

export const bearsOnSpend = (doubt: Doubt) => isAboutPrice(doubt) || doubt.kind === 'duplicate';

export function spendStat({ history, figures, doubts, formats }: Logbook): AmountStat | MissingFigure {
  const { spend, leftOut, unpriced } = figures.totals;
  if (!spend) return { needs: unpriced > 0 ? 'A fill-up with a price' : 'Your first fill-up' };
  const value = formats.money(spend);
  const counted = formats.count(history.fillUps.length - unpriced, 'fill-up');
  const parts = [
    { cost: leftOut.baseline.cost, where: 'up to and including the starting point' },
    { cost: figures.lifetime?.cost ?? 0, where: 'in the tanks behind your economy' },
    { cost: leftOut.missed.cost, where: 'in tanks with a missed fill-up' },
    { cost: leftOut.open.cost, where: 'since the last full tank' },
  ].filter(({ cost }) => cost > 0);
  const isSum = parts.length > 1;
  return {
    value,
    caption: unpriced > 0 ? `${counted}, leaving out ${formats.count(unpriced, 'fill-up')} with no price` : counted,
    doubt: doubts.all.find(bearsOnSpend),
    summary: `The totals of ${counted}, added up`,
    sum: isSum ? `${parts.map(({ cost }) => formats.moneyOperand(cost)).join(' + ')} = ${value}` : null,
    notes: isSum ? parts.map(({ cost, where }) => `${formats.money(cost)} ${where}.`) : [],
  };
}

export function costPerDistanceStat({ history, figures, doubts, formats }: Logbook): AmountStat | MissingFigure {
  const { lifetime, totals } = figures;
  if (!lifetime) return needsTank(history);
  if (!lifetime.priced) return { needs: 'A full tank with a price' };
  const { cost, distance, tankCount, costPerDistance } = lifetime.priced;
  const value = formats.costPerDistance(costPerDistance);
  const unpriced = lifetime.tankCount - tankCount;
  return {
    value,
    caption: formats.count(tankCount, 'tank'),
    doubt: doubts.all.find(({ fillUp }) => tankHolding(history, fillUp)?.unpriced === 0),
    summary: `${formats.money(cost)} over ${formats.distance(distance)} in ${formats.count(tankCount, 'tank')}`,
    sum: costPerDistanceSum(lifetime.priced, formats),
    notes: [
      ...leftOutNotes(totals, 'cost', (part) => formats.money(part.cost)),
      ...(unpriced > 0 ? [`Left out: ${formats.count(unpriced, 'tank')} with a fill-up that has no price.`] : []),
    ],
  };
}

const GAP_REASONS: Record<Gap['reason'], string> = {
  missed: 'where a fill-up was missed',
  unpriced: 'where a price is missing',
};

function gapNotes(allGaps: readonly Gap[], formats: Formats): string[] {
  return Object.entries(GAP_REASONS).flatMap(([reason, why]) => {
    const gaps = allGaps.filter((gap) => gap.reason === reason);
    const [first] = gaps;
    if (!first) return [];
    const cost = sum(gaps.map((gap) => gap.cost));
    const amount = `${formats.count(daysOf(gaps), 'day')}${cost > 0 ? ` and ${formats.money(cost)}` : ''}`;
    const when =
      gaps.length > 1
        ? `in ${formats.count(gaps.length, 'gap')}`
        : `from ${formats.date(first.from)} to ${formats.date(first.to)}`;
    return [`Left out: ${amount} ${when}, ${why}.`];
  });
}

export function yearlyStat({ history, figures: { projection }, doubts, formats }: Logbook): AmountStat | MissingFigure {
  if (!projection) return { needs: `Two fill-ups at least ${DAYS_TO_PROJECT} days apart` };
  const { yearly, days, spend, gaps, firstDay, lastDay } = projection;
  if (!yearly) {
    if (days >= DAYS_TO_PROJECT) return { needs: 'One more fill-up, further on' };
    const kind = gaps.length > 0 ? 'with prices and no missed fill-up' : 'of history';
    return { needs: `${formats.count(DAYS_TO_PROJECT - days, 'more day')} ${kind}` };
  }
  const first = history.stops[0]!;
  const value = formats.projectedMoney(yearly);
  const span = formats.count(days, 'day');
  const dates = `${formats.date(firstDay)} to ${formats.date(lastDay)}`;
  const firstNote = `Left out: ${formats.money(first.cost)} for the first fill-up, which paid for driving before then.`;
  return {
    value,
    caption: gaps.length > 0 ? `from ${span}, leaving out ${formats.count(gaps.length, 'gap')}` : `from ${span}`,
    doubt: doubts.all.find(
      (doubt) => doubt.kind === 'longGap' || (bearsOnSpend(doubt) && stopOf(history, doubt.fillUp) !== first),
    ),
    summary: `${formats.money(spend)} in the ${span}${gaps.length > 0 ? ' that count,' : ''} from ${dates}`,
    sum: `${formats.moneyOperand(spend)} ÷ ${formats.digits(String(days))} × ${formats.digits(String(DAYS_IN_YEAR))} = ${value}`,
    notes: [...(first.cost > 0 ? [firstNote] : []), ...gapNotes(gaps, formats)],
  };
}
