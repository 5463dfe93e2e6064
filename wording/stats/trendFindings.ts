import { plural, t } from '@lingui/core/macro';

import { hiddenInAverage, longRunChange, priceChange, recentChange, type Change } from '@/domain/figures/trend';
import { fullsNeededFor, hasDroppedTank } from '@/domain/log/history';
import { dateOf } from '@/domain/log/tanks';
import { monthOf } from '@/domain/numbers/days';
import type { Comparison } from '@/domain/numbers/units';
import { pricesByDate, tanksByDate, type Logbook } from '@/services/store/derive';
import { sentences } from '@/utils/text';

/** What Trend's chart shows. */
export type Measure = 'economy' | 'price';

/** A sentence that answers "is it getting worse?". One that rests on a doubt says so, and gives no verdict. */
export interface Finding {
  readonly kind: Comparison['verdict'] | 'inDoubt';
  readonly text: string;
}

function changeText({ verdict, against, ...change }: Change, { locale, formats }: Logbook): string {
  const [percent, unit] = [formats.percent(change.percent), formats.distanceUnit];
  const month = locale.month(monthOf(dateOf(change.older[0]!)), 'long');
  if (against === 'firstYear') {
    return verdict === 'better'
      ? t`Your last 12 months used ${percent} less fuel per ${unit} than the 12 months from ${month}.`
      : t`Your last 12 months used ${percent} more fuel per ${unit} than the 12 months from ${month}.`;
  }
  if (against === 'firstFive') {
    return verdict === 'better'
      ? t`Your last five tanks used ${percent} less fuel per ${unit} than your first five.`
      : t`Your last five tanks used ${percent} more fuel per ${unit} than your first five.`;
  }
  return against === 'yearBefore'
    ? {
        better: t`Your last five tanks used ${percent} less fuel per ${unit} than in the same season a year before.`,
        worse: t`Your last five tanks used ${percent} more fuel per ${unit} than in the same season a year before.`,
        similar: t`Your last five tanks used about as much fuel per ${unit} as in the same season a year before.`,
      }[verdict]
    : {
        better: t`Your last five tanks used ${percent} less fuel per ${unit} than the five before them.`,
        worse: t`Your last five tanks used ${percent} more fuel per ${unit} than the five before them.`,
        similar: t`Your last five tanks used about as much fuel per ${unit} as the five before them.`,
      }[verdict];
}

function latestText(latest: Comparison, { formats }: Logbook): string {
  const percent = formats.percent(latest.percent);
  return latest.verdict === 'better'
    ? t`The latest alone used ${percent} less.`
    : t`The latest alone used ${percent} more.`;
}

function ofTanks(logbook: Logbook): Finding[] {
  const tanks = tanksByDate(logbook);
  return [recentChange(tanks), longRunChange(tanks)].flatMap((change): Finding[] => {
    if (!change) return [];
    const latest = hiddenInAverage(change);
    const text = sentences(changeText(change, logbook), latest && latestText(latest, logbook));
    const count = [...change.newer, ...change.older].filter((tank) => logbook.doubts.tanks.has(tank)).length;
    if (count === 0) return [{ kind: change.verdict, text }];
    const n = logbook.formats.integer(count);
    return [
      {
        kind: 'inDoubt',
        text: sentences(
          text,
          plural(count, { one: `This rests on ${n} tank to check.`, other: `This rests on ${n} tanks to check.` }),
        ),
      },
    ];
  });
}

function ofPrices(logbook: Logbook): Finding[] {
  const { doubts, formats } = logbook;
  const change = priceChange(pricesByDate(logbook));
  if (!change) return [];
  const [price, average] = [formats.unitPrice(change.latest), formats.priceValue(change.average)];
  const [percent, date] = [formats.percent(change.percent), formats.date(change.fillUps[0]!.date)];
  const text = {
    better: t`You last paid ${price}, ${percent} below your average of ${average} since ${date}.`,
    worse: t`You last paid ${price}, ${percent} above your average of ${average} since ${date}.`,
    similar: t`You last paid ${price}, close to your average of ${average} since ${date}.`,
  }[change.verdict];
  const count = change.fillUps.filter(({ id }) => doubts.prices.has(id)).length;
  if (count === 0) return [{ kind: change.verdict, text }];
  const n = formats.integer(count);
  return [
    {
      kind: 'inDoubt',
      text: sentences(
        text,
        plural(count, { one: `This rests on ${n} price to check.`, other: `This rests on ${n} prices to check.` }),
      ),
    },
  ];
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
