import type { Stop } from '@/domain/log/stops';
import { daysBetween, type Day } from '@/domain/numbers/days';
import { add, subtract, sum, type Exact } from '@/domain/numbers/decimal';
import { ratio, ratioOf, times, type Ratio } from '@/domain/numbers/ratio';

export const DAYS_TO_PROJECT = 14;
export const DAYS_IN_YEAR = 365;

/** A stretch of days that the projection leaves out, because a fill-up was missed or has no price. */
export interface Gap {
  readonly reason: 'missed' | 'unpriced';
  readonly from: Day;
  to: Day;
  cost: Exact;
}

/** The yearly cost, at the daily rate of the days outside any gap. */
export interface Projection {
  readonly firstDay: Day;
  readonly lastDay: Day;
  /** Both leave out the gaps. The spend also leaves out the first stop. */
  readonly days: number;
  readonly spend: Exact;
  readonly gaps: readonly Gap[];
  /** Null with fewer than 14 days. */
  readonly yearly: Ratio | null;
}

export function daysOf(gaps: readonly Gap[]): number {
  return gaps.reduce((days, { from, to }) => days + daysBetween(from, to), 0);
}

/** Of one or more stops, which together cost `totalSpend`. */
export function project(stops: readonly Stop[], totalSpend: Exact): Projection {
  // A restored log need not have its dates in order.
  let firstDay = stops[0]!.date;
  let lastDay = stops[0]!.date;
  const gaps: Gap[] = [];
  let gap = null as Gap | null;
  for (let i = 1; i < stops.length; i++) {
    const { date, missedBefore, unpriced } = stops[i]!;
    const from = lastDay;
    if (date >= lastDay) lastDay = date;
    else if (date < firstDay) firstDay = date;
    if (!missedBefore && unpriced === 0) {
      gap = null;
      continue;
    }
    const reason = missedBefore ? 'missed' : 'unpriced';
    if (gap?.reason !== reason) gaps.push((gap = { reason, from, to: lastDay, cost: 0 }));
    gap.to = lastDay;
    gap.cost = add(gap.cost, stops[i]!.cost);
  }
  const days = daysBetween(firstDay, lastDay) - daysOf(gaps);
  const spend = subtract(totalSpend, sum([stops[0]!, ...gaps].map(({ cost }) => cost)));
  const yearly = days >= DAYS_TO_PROJECT && spend > 0 ? times(ratioOf(spend), ratio(DAYS_IN_YEAR, days)) : null;
  return { firstDay, lastDay, days, spend, gaps, yearly };
}
