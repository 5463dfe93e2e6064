import { monthOf } from '@/services/domain/days';
import { dateOf } from '@/services/domain/tanks';
import { longRunChange, priceChange, recentChange, type Change } from '@/services/domain/trend';
import type { Comparison } from '@/services/domain/units';
import type { Logbook } from '@/services/store/derive';

import { pricesByDate, tanksByDate, type Measure } from './series';

/** A sentence that answers "is it getting worse?". One that rests on a doubt says so, and gives no verdict. */
export interface Finding {
  readonly kind: Comparison['verdict'] | 'inDoubt';
  readonly text: string;
}

function changeText({ verdict, percent, against, older }: Change, { locale, formats }: Logbook): string {
  const fuel = `fuel per ${formats.distanceUnit}`;
  const amount =
    verdict === 'similar'
      ? `about as much ${fuel} as`
      : `${formats.percent(percent)} ${verdict === 'better' ? 'less' : 'more'} ${fuel} than`;
  if (against === 'firstYear') {
    return `Your last 12 months used ${amount} the 12 months from ${locale.month(monthOf(dateOf(older[0]!)), 'long')}.`;
  }
  return `Your last five tanks used ${amount} ${against === 'yearBefore' ? 'in the same season a year before' : 'the five before them'}.`;
}

function ofTanks(logbook: Logbook): Finding[] {
  const tanks = tanksByDate(logbook);
  return [recentChange(tanks), longRunChange(tanks)].flatMap((change): Finding[] => {
    if (!change) return [];
    const text = changeText(change, logbook);
    const count = [...change.newer, ...change.older].filter((tank) => logbook.doubts.tanks.has(tank)).length;
    if (count === 0) return [{ kind: change.verdict, text }];
    return [{ kind: 'inDoubt', text: `${text} This rests on ${logbook.formats.count(count, 'tank')} to check.` }];
  });
}

function ofPrices(logbook: Logbook): Finding[] {
  const { doubts, formats } = logbook;
  const change = priceChange(pricesByDate(logbook));
  if (!change) return [];
  const { verdict } = change;
  const [latest, average] = [formats.unitPrice(change.latest), formats.priceValue(change.average)];
  const amount =
    verdict === 'similar'
      ? 'close to'
      : `${formats.percent(change.percent)} ${verdict === 'better' ? 'below' : 'above'}`;
  const text = `You last paid ${latest}, ${amount} your average of ${average} in the 12 months before.`;
  const count = change.fillUps.filter(({ id }) => doubts.prices.has(id)).length;
  if (count === 0) return [{ kind: verdict, text }];
  return [{ kind: 'inDoubt', text: `${text} This rests on ${formats.count(count, 'price')} to check.` }];
}

/** For a measure that has a chart. */
export function findingsOf(logbook: Logbook, measure: Measure): Finding[] {
  return (measure === 'economy' ? ofTanks : ofPrices)(logbook);
}
