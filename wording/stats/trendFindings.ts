import { plural, t } from '@lingui/core/macro';

import type { Difference } from '@/domain/figures/clearDifference';
import { longRunChange, priceChange, recentChange, type Change } from '@/domain/figures/trend';
import { fullsNeededFor, hasDroppedTank } from '@/domain/log/history';
import { dateOf } from '@/domain/log/tanks';
import { yearOf } from '@/domain/numbers/days';
import { pricesByDate, tanksByDate, type Logbook } from '@/services/store/derive';
import { sentences } from '@/utils/text';

import { wayOf } from './stat';

/** What Trend's chart shows. */
export type Measure = 'economy' | 'price';

/** A sentence that answers "is it getting worse?". One that includes a doubt says so, and gives no verdict. */
export interface Finding {
  readonly kind: Difference['verdict'] | 'inDoubt';
  readonly text: string;
}

function changeText(change: Change, { locale, formats }: Logbook): string {
  const [percent, unit, way] = [formats.percent(change.percent), formats.distanceUnit, wayOf(change)];
  const newest = dateOf(change.newer[change.newer.length - 1]!);
  if (change.against === 'firstYear') {
    const [year, firstYear] = [newest, dateOf(change.older[0]!)].map((day) => locale.year(yearOf(day))) as [
      string,
      string,
    ];
    return {
      less: t`In ${year} you used ${percent} less fuel per ${unit} than in ${firstYear}.`,
      more: t`In ${year} you used ${percent} more fuel per ${unit} than in ${firstYear}.`,
      same: t`In ${year} you used as much fuel per ${unit} as in ${firstYear}.`,
    }[way];
  }
  const date = formats.date(newest);
  return change.against === 'yearBefore'
    ? {
        less: t`The five tanks up to ${date} used ${percent} less fuel per ${unit} than in the same season a year before.`,
        more: t`The five tanks up to ${date} used ${percent} more fuel per ${unit} than in the same season a year before.`,
        same: t`The five tanks up to ${date} used as much fuel per ${unit} as in the same season a year before.`,
      }[way]
    : {
        less: t`The five tanks up to ${date} used ${percent} less fuel per ${unit} than the five before them.`,
        more: t`The five tanks up to ${date} used ${percent} more fuel per ${unit} than the five before them.`,
        same: t`The five tanks up to ${date} used as much fuel per ${unit} as the five before them.`,
      }[way];
}

function verdictText(change: Change): string | false {
  if (change.verdict) return change.verdict === 'better' ? t`That is clearly better.` : t`That is clearly worse.`;
  return wayOf(change) !== 'same' && t`That could be chance.`;
}

function ofTanks(logbook: Logbook): Finding[] {
  const tanks = tanksByDate(logbook);
  const changes = [recentChange(tanks), longRunChange(tanks)].filter((change) => change !== null);
  return changes.map((change) => {
    const text = changeText(change, logbook);
    const count = [...change.newer, ...change.older].filter((tank) => logbook.doubts.tanks.has(tank)).length;
    if (count === 0) return { kind: change.verdict, text: sentences(text, verdictText(change)) };
    const n = logbook.formats.integer(count);
    const note = plural(count, {
      one: `This includes ${n} tank that may be wrong.`,
      other: `This includes ${n} tanks that may be wrong.`,
    });
    return { kind: 'inDoubt', text: sentences(text, note) };
  });
}

function ofPrices(logbook: Logbook): Finding[] {
  const { doubts, formats } = logbook;
  const change = priceChange(pricesByDate(logbook));
  if (!change) return [];
  const [price, average] = [formats.unitPrice(change.latest), formats.priceValue(change.average)];
  const [percent, date] = [formats.percent(change.percent), formats.date(change.fillUps[0]!.date)];
  const text = {
    less: t`You last paid ${price}, ${percent} below your average of ${average} since ${date}.`,
    more: t`You last paid ${price}, ${percent} above your average of ${average} since ${date}.`,
    same: t`You last paid ${price}, the same as your average since ${date}.`,
  }[wayOf(change)];
  const count = change.fillUps.filter(({ id }) => doubts.prices.has(id)).length;
  if (count === 0) return [{ kind: null, text }];
  const n = formats.integer(count);
  const note = plural(count, {
    one: `This includes ${n} price that may be wrong.`,
    other: `This includes ${n} prices that may be wrong.`,
  });
  return [{ kind: 'inDoubt', text: sentences(text, note) }];
}

/** For a measure that has a chart. */
export function findingsOf(logbook: Logbook, measure: Measure): Finding[] {
  return (measure === 'economy' ? ofTanks : ofPrices)(logbook);
}

/** Why there is no chart of tanks yet. */
export function tooFewTanksText({ history, formats }: Logbook, tanksWanted: number): string {
  const count = fullsNeededFor(history, tanksWanted);
  const n = formats.integer(count);
  return sentences(
    plural(count, { one: `You need ${n} more full fill-up.`, other: `You need ${n} more full fill-ups.` }),
    hasDroppedTank(history) && t`A tank with a missed fill-up does not count.`,
    history.noReadings.length > 0 && t`Only a fill-up with an odometer reading can end a tank.`,
  );
}
