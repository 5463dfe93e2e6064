import { plural, t } from '@lingui/core/macro';

import { isAboutPrice, topicOf, type Doubt } from '@/domain/doubts/doubts';
import { DAYS_IN_YEAR, DAYS_TO_PROJECT, daysOf, type Gap } from '@/domain/figures/projection';
import { stopOf, tankHolding } from '@/domain/log/history';
import { sumOfTanks } from '@/domain/log/tanks';
import { sum } from '@/domain/numbers/decimal';
import type { Logbook } from '@/services/store/derive';
import type { Formats } from '@/utils/formats';
import { listed } from '@/wording/labels';

import { leftOutNotes, needsTank, overTanksText, type AmountStat, type MissingFigure } from './stat';
import { costPerDistanceSum } from './sums';

export const bearsOnSpend = (doubt: Doubt) => isAboutPrice(doubt) || doubt.kind === 'duplicate';

export function spendStat({ history, figures, doubts, formats }: Logbook): AmountStat | MissingFigure {
  const { spend, leftOut, unpriced } = figures.totals;
  if (!spend) return { needs: unpriced > 0 ? t`A fill-up with a price` : t`Your first fill-up` };
  const value = formats.money(spend);
  const count = history.fillUps.length - unpriced;
  const [n, fillUps] = [formats.integer(count), formats.count(count, 'fill-up')];
  const parts = [
    { cost: leftOut.baseline.cost, note: (amount: string) => t`${amount} up to and including the starting point.` },
    {
      cost: figures.lifetime?.cost ?? 0,
      note: (amount: string) => t`${amount} in the tanks that your economy is based on.`,
    },
    { cost: leftOut.missed.cost, note: (amount: string) => t`${amount} in tanks with a missed fill-up.` },
    { cost: leftOut.open.cost, note: (amount: string) => t`${amount} since the last full tank.` },
  ].filter(({ cost }) => cost > 0);
  const isSum = parts.length > 1;
  return {
    value,
    caption:
      unpriced > 0
        ? t`${fillUps}, leaving out ${{ otherFillUps: formats.count(unpriced, 'fill-up') }} with no price`
        : fillUps,
    doubt: doubts.all.find(bearsOnSpend),
    summary: plural(count, {
      one: `The totals of ${n} fill-up, added up`,
      other: `The totals of ${n} fill-ups, added up`,
    }),
    sum: isSum ? `${parts.map(({ cost }) => formats.moneyOperand(cost)).join(' + ')} = ${value}` : null,
    notes: isSum ? parts.map(({ cost, note }) => note(formats.money(cost))) : [],
  };
}

function unpricedTanksNote(count: number, formats: Formats): string {
  const n = formats.integer(count);
  return plural(count, {
    one: `Left out: ${n} tank with a fill-up that has no price.`,
    other: `Left out: ${n} tanks with a fill-up that has no price.`,
  });
}

export function costPerDistanceStat({ history, figures, doubts, formats }: Logbook): AmountStat | MissingFigure {
  const { lifetime, totals } = figures;
  if (!lifetime) return needsTank(history);
  if (!lifetime.priced) return { needs: t`A full tank with a price` };
  const { cost, distance, count: tankCount, costPerDistance } = lifetime.priced;
  const value = formats.costPerDistance(costPerDistance);
  const unpriced = lifetime.tankCount - tankCount;
  const bearing = doubts.all.filter(
    (doubt) => ['price', 'tank'].includes(topicOf(doubt)) && tankHolding(history, doubt.fillUp)?.unpriced === 0,
  );
  const inDoubt = new Set(bearing.map(({ fillUp }) => tankHolding(history, fillUp)));
  const sound = inDoubt.size > 0 && sumOfTanks(history.tanks.filter((tank) => !inDoubt.has(tank)))?.priced;
  return {
    value,
    caption: formats.count(tankCount, 'tank'),
    doubt: bearing[0],
    isSameWithoutDoubts: !!sound && formats.costPerDistance(sound.costPerDistance) === value,
    summary: overTanksText(formats.money(cost), distance, tankCount, formats),
    sum: costPerDistanceSum(lifetime.priced, formats),
    notes: [
      ...leftOutNotes(totals, 'cost', (part) => formats.money(part.cost)),
      ...(unpriced > 0 ? [unpricedTanksNote(unpriced, formats)] : []),
    ],
  };
}

/** For gaps that have one reason. */
function gapNote(gaps: readonly Gap[], formats: Formats): string {
  const cost = sum(gaps.map((gap) => gap.cost));
  const daysAndMoney = listed([formats.count(daysOf(gaps), 'day'), ...(cost > 0 ? [formats.money(cost)] : [])]);
  const [count, n] = [gaps.length, formats.integer(gaps.length)];
  const [from, to] = [formats.date(gaps[0]!.from), formats.date(gaps[0]!.to)];
  if (gaps[0]!.reason === 'missed') {
    return count > 1
      ? plural(count, {
          one: `Left out: ${daysAndMoney} in ${n} gap, where a fill-up was missed.`,
          other: `Left out: ${daysAndMoney} in ${n} gaps, where a fill-up was missed.`,
        })
      : t`Left out: ${daysAndMoney} from ${from} to ${to}, where a fill-up was missed.`;
  }
  return count > 1
    ? plural(count, {
        one: `Left out: ${daysAndMoney} in ${n} gap, where a price is missing.`,
        other: `Left out: ${daysAndMoney} in ${n} gaps, where a price is missing.`,
      })
    : t`Left out: ${daysAndMoney} from ${from} to ${to}, where a price is missing.`;
}

function gapNotes(gaps: readonly Gap[], formats: Formats): string[] {
  return (['missed', 'unpriced'] as const)
    .map((reason) => gaps.filter((gap) => gap.reason === reason))
    .filter((some) => some.length > 0)
    .map((some) => gapNote(some, formats));
}

function daysNeeded(count: number, hasGaps: boolean, formats: Formats): string {
  const n = formats.integer(count);
  return hasGaps
    ? plural(count, {
        one: `${n} more day with prices and no missed fill-up`,
        other: `${n} more days with prices and no missed fill-up`,
      })
    : plural(count, { one: `${n} more day of history`, other: `${n} more days of history` });
}

/** A projection rests on 14 days or more, so its sentences need no singular. */
export function yearlyStat({ history, figures: { projection }, doubts, formats }: Logbook): AmountStat | MissingFigure {
  if (!projection)
    return { needs: t`Two fill-ups at least ${{ dayCount: formats.integer(DAYS_TO_PROJECT) }} days apart` };
  const { yearly, days, spend, gaps, firstDay, lastDay } = projection;
  if (!yearly) {
    if (days >= DAYS_TO_PROJECT) return { needs: t`One more fill-up, at a higher reading` };
    return { needs: daysNeeded(DAYS_TO_PROJECT - days, gaps.length > 0, formats) };
  }
  const first = history.stops[0]!;
  const value = formats.projectedMoney(yearly);
  const [dayCount, amount] = [formats.integer(days), formats.money(spend)];
  const [from, to] = [formats.date(firstDay), formats.date(lastDay)];
  const [count, n] = [gaps.length, formats.integer(gaps.length)];
  const firstNote = t`Left out: ${{ amount: formats.money(first.cost) }} for the first fill-up, which paid for driving before then.`;
  return {
    value,
    caption:
      count > 0
        ? plural(count, {
            one: `from ${dayCount} days, leaving out ${n} gap`,
            other: `from ${dayCount} days, leaving out ${n} gaps`,
          })
        : t`from ${dayCount} days`,
    doubt: doubts.all.find(
      (doubt) =>
        ['longGap', 'wrongYear', 'jump'].includes(doubt.kind) ||
        (bearsOnSpend(doubt) && stopOf(history, doubt.fillUp) !== first),
    ),
    summary:
      count > 0
        ? t`${amount} in the ${dayCount} days that count, from ${from} to ${to}`
        : t`${amount} in the ${dayCount} days from ${from} to ${to}`,
    sum: `${formats.moneyOperand(spend)} ÷ ${dayCount} × ${formats.integer(DAYS_IN_YEAR)} = ${value}`,
    notes: [...(first.cost > 0 ? [firstNote] : []), ...gapNotes(gaps, formats)],
  };
}
