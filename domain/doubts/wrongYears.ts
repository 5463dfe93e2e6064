import type { History } from '@/domain/log/history';
import { fromKm, JUMP_KM } from '@/domain/log/jumps';
import type { Stop } from '@/domain/log/stops';
import { addMonths, daysBetween, yearOf, type Day } from '@/domain/numbers/days';
import { subtract } from '@/domain/numbers/decimal';
import type { DistanceUnit } from '@/domain/numbers/units';

import { LONG_GAP } from './longGaps';

export interface WrongYear {
  readonly stop: Stop;
  /** The stop before it or, for the first, the one after. */
  readonly neighbour: Stop;
  /** The same day in the year that would fit. */
  readonly likely: Day;
}

const daysApart = (a: Day, b: Day) => Math.abs(daysBetween(a, b));

function medianStep(stops: readonly Stop[]): number {
  const days = Float64Array.from(stops.slice(1), (stop, i) => daysApart(stops[i]!.date, stop.date)).sort();
  return days[(days.length - 1) >> 1]!;
}

/** A stop's day in the year that would put it in order, and within a short gap of a neighbour. */
function inFittingYear({ date }: Stop, before: Stop | undefined, after: Stop | undefined): Day | undefined {
  const neighbour = (before ?? after)!.date;
  const years = Number(yearOf(neighbour)) - Number(yearOf(date));
  return [years - 1, years, years + 1]
    .map((shift) => addMonths(date, 12 * shift))
    .find(
      (day) =>
        day >= (before?.date ?? day) && day <= (after?.date ?? day) && daysApart(day, neighbour) <= LONG_GAP.days,
    );
}

/** The stops that lie a long gap from the rest with little distance to show for it, and would fit in another year. */
export function findWrongYears({ stops }: History, unit: DistanceUnit): WrongYear[] {
  if (stops.length < 3) return [];
  const little = fromKm(JUMP_KM, unit);
  const found: WrongYear[] = [];
  for (let i = 0; i < stops.length; i++) {
    const before = i > 0 ? stops[i - 1] : undefined;
    const stop = stops[i]!;
    const after = stops[i + 1];
    // Between two others, only a date that is out of order can have a year that fits better.
    if (before && after && before.date <= stop.date && stop.date <= after.date) continue;
    const [from, to] = before ? [before, stop] : [stop, after!];
    const isFar = from.odometer !== null && to.odometer !== null && subtract(to.odometer, from.odometer) > little;
    const likely = !isFar && !to.missedBefore && inFittingYear(stop, before, after);
    const days = daysApart(from.date, to.date);
    if (likely && days > LONG_GAP.days && days > LONG_GAP.timesUsual * medianStep(stops)) {
      found.push({ stop, neighbour: (before ?? after)!, likely });
    }
  }
  return found;
}
