import type { History } from '@/domain/log/history';
import type { FillUp } from '@/domain/log/records';
import { fillUpsAt, type Stop } from '@/domain/log/stops';
import type { Day } from '@/domain/numbers/days';
import { countLeading } from '@/domain/numbers/order';

// Where one log has a gap, the other's fill-ups may fill only part of it. Marking them too keeps any false tank from appearing.

/** What one of the two logs holds of the joined log, by id. */
export interface Share {
  has(id: string): boolean;
  isMarked(id: string): boolean;
}

export interface MissedGaps {
  /** The fill-ups to mark as missed, unless the driver says that none is missing any more. */
  readonly marking: readonly FillUp[];
  /** The marks that would then go. */
  readonly ends: readonly FillUp[];
}

/** `leftOutOn` are the days of their fill-ups that the driver leaves out, each of which is a gap too. */
export function missedGapsIn(history: History, mine: Share, theirs: Share, leftOutOn: readonly Day[]): MissedGaps {
  const { stops } = history;
  const isIn = (share: Share, stop: Stop) => fillUpsAt(stop).some(({ id }) => share.has(id));
  const isNewStep = (stop: Stop) => !isIn(mine, stop) || !isIn(mine, stops[stop.position - 1]!);
  const marking = stopsAfterDays(history, leftOutOn).filter(isNewStep);
  const ends: FillUp[] = [];
  for (const share of [mine, theirs]) {
    for (const end of stops) {
      if (end.earlier.length === 0 && !share.isMarked(end.newest.id)) continue;
      const marks = fillUpsAt(end).filter(({ id }) => share.isMarked(id));
      if (marks.length === 0) continue;
      let start = end.position - 1;
      while (start >= 0 && !isIn(share, stops[start]!)) start--;
      // A log's first fill-up ends no gap.
      if (start < 0) continue;
      const gap = stops.slice(start + 1, end.position + 1);
      // Where my own fill-ups are in their gap, the steps between them stay as they are.
      const unsure = gap.length > 1 ? gap.filter(isNewStep) : gap;
      marking.push(...unsure);
      if (gap.length > 1 && unsure.length > 0) ends.push(...marks.filter(({ missedBefore }) => missedBefore));
    }
  }
  return { marking: marking.filter(({ missedBefore }) => !missedBefore).map(({ newest }) => newest), ends };
}

/** The first stop after each of these days, on which fuel was bought that is in no fill-up, unless it is marked already. */
export function stopsAfterDays({ stops }: History, days: readonly Day[]): Stop[] {
  return days.flatMap((day) => {
    const next = countLeading(stops, ({ date }) => date < day);
    const stop = stops[next];
    return next > 0 && stop && stop.date > day && !stop.missedBefore ? [stop] : [];
  });
}
