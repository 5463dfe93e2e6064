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
  /** The fill-ups to mark as missed, unless the driver says that the gaps which they entered are now filled. */
  readonly entering: readonly FillUp[];
  /** The marks that would then go. */
  readonly ends: readonly FillUp[];
  /** Fill-ups that now follow a gap which nothing has entered. */
  readonly following: readonly FillUp[];
}

export function missedGapsIn({ stops }: History, mine: Share, theirs: Share): MissedGaps {
  const isIn = (share: Share, stop: Stop) => fillUpsAt(stop).some(({ id }) => share.has(id));
  // A step that my log already had stays as it is.
  const isNewStep = (stop: Stop) => !isIn(mine, stop) || !isIn(mine, stops[stop.position - 1]!);
  const toMark = (some: readonly Stop[]) =>
    some.filter((stop) => !stop.missedBefore && isNewStep(stop)).map(({ newest }) => newest);
  const [entering, ends, following]: [FillUp[], FillUp[], FillUp[]] = [[], [], []];
  for (const share of [mine, theirs]) {
    for (const end of stops) {
      const marks = fillUpsAt(end).filter(({ id }) => share.isMarked(id));
      if (marks.length === 0) continue;
      let start = end.position - 1;
      while (start >= 0 && !isIn(share, stops[start]!)) start--;
      // A log's first fill-up ends no gap.
      if (start < 0) continue;
      const gap = stops.slice(start + 1, end.position + 1);
      const isEntered = gap.length > 1 && gap.some(isNewStep);
      (isEntered ? entering : following).push(...toMark(gap));
      if (isEntered) ends.push(...marks.filter(({ missedBefore }) => missedBefore));
    }
  }
  return { entering, ends, following };
}

/** The first fill-up after each of these days, on which fuel was bought that is in no fill-up. */
export function followersOfDays({ stops }: History, days: readonly Day[]): FillUp[] {
  return days.flatMap((day) => {
    const next = countLeading(stops, ({ date }) => date < day);
    const stop = stops[next];
    return next > 0 && stop && stop.date > day && !stop.missedBefore ? [stop.newest] : [];
  });
}
