import type { Day } from './days';
import { exact, type Exact } from './decimal';
import { ratioOf, round } from './ratio';
import type { FillUp } from './records';
import { countBelow, fillUpsOf, newestOf, type Stop, type Tank } from './stops';
import { buildHistory, type History } from './tanks';

// How one fill-up fits among a vehicle's others. `others` never holds the fill-up itself.

export function historyWithout(history: History, fillUp: FillUp): History {
  return buildHistory(fillUpsOf(history.stops).filter(({ id }) => id !== fillUp.id));
}

/** The stop that saving this fill-up would make or join, with its role and tank. */
export function previewStop({ stops }: History, fillUp: FillUp): Stop {
  // A full stop cuts the history, so only the stretch between the nearest two needs rebuilding.
  const odometer = exact(fillUp.odometer);
  const at = countBelow(stops, odometer);
  let from = Math.max(at - 1, 0);
  while (from > 0 && !stops[from]!.isFull) from--;
  let to = at;
  while (to < stops.length && !stops[to]!.isFull) to++;
  const nearby = buildHistory([...fillUpsOf(stops.slice(from, to + 1)), fillUp]).stops;
  return nearby[countBelow(nearby, odometer)]!;
}

function lastWhere({ stops }: History, matches: (fillUp: FillUp, stop: Stop) => boolean): FillUp | undefined {
  for (let i = stops.length - 1; i >= 0; i--) {
    const stop = stops[i]!;
    for (const fillUp of stop.fillUps) if (matches(fillUp, stop)) return fillUp;
  }
  return undefined;
}

/** The highest reading up to a day. On that day itself, readings above `below` came later and are passed over. */
export function previousFillUp(others: History, day: Day, below?: Exact): FillUp | undefined {
  return lastWhere(
    others,
    ({ date }, stop) => date < day || (date === day && (below === undefined || stop.odometer <= below)),
  );
}

/** The fill-up that contradicts this reading on this day, if there is one. */
export function findClash(others: History, day: Day, odometer: Exact): FillUp | undefined {
  const earlier = lastWhere(others, ({ date }) => date < day);
  if (earlier && exact(earlier.odometer) >= odometer) return earlier;
  for (const stop of others.stops) {
    if (stop.odometer > odometer) break;
    const newest = newestOf(stop);
    if (newest.date > day) return newest;
  }
  return undefined;
}

/**
 * A converted reading has more decimals than can be typed. Typing it as it is shown means that
 * same stop, and not a second one a few metres on, which would close a tank of next to no distance.
 */
export function matchConvertedOdometer({ stops }: History, typed: Exact): Exact {
  const at = countBelow(stops, typed);
  if (stops[at]?.odometer === typed) return typed;
  const match = stops.slice(Math.max(at - 1, 0), at + 1).find(({ odometer }) => {
    const inEditor = round(ratioOf(odometer), 2);
    return inEditor !== odometer && (inEditor === typed || round(ratioOf(odometer), 1) === typed);
  });
  return match?.odometer ?? typed;
}

/** The marked fill-ups directly after a new one, whose gap it may have filled. */
export function marksAfter({ stops }: History, fillUp: FillUp): FillUp[] {
  const odometer = exact(fillUp.odometer);
  const next = stops[countBelow(stops, odometer)];
  return next && next.odometer > odometer ? next.fillUps.filter((other) => other.missedBefore) : [];
}

/** Who takes over a deleted fill-up's mark: the rest of its stop, or else the next stop. */
export function heirOfMark({ stops }: History, deleted: FillUp): FillUp | undefined {
  if (!deleted.missedBefore) return undefined;
  const at = countBelow(stops, exact(deleted.odometer));
  return fillUpsOf(stops.slice(at, at + 2)).find(({ id }) => id !== deleted.id);
}

/** Whether an edit takes a fill-up past another, away from the gap that its mark stood for. */
export function changesPlace({ stops }: History, before: FillUp, after: FillUp): boolean {
  return countBelow(stops, exact(before.odometer)) !== countBelow(stops, exact(after.odometer));
}

/** The tank that the marked fill-ups would count in, with a new one before them and their marks cleared. */
export function tankOnceCleared({ stops }: History, added: FillUp, marked: readonly FillUp[]): Tank | null {
  const fillUps = fillUpsOf(stops).map((row) => (marked.includes(row) ? { ...row, missedBefore: false } : row));
  const cleared = buildHistory([...fillUps, added]).stops;
  return cleared[countBelow(cleared, exact(added.odometer)) + 1]?.tank ?? null;
}
