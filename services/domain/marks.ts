import { isInEstimate } from './estimate';
import { stopAfter, stopOf, tankHolding, type History } from './history';
import { positionOf, previewAround } from './placement';
import type { FillUp } from './records';
import { fillUpsAt, fillUpsOf, type Stop } from './stops';
import { boundsTank, type Tank } from './tanks';

// A missed mark stands for a gap in the log, and stays with the gap whatever happens to the fill-up that bears it.

/** Who bears the gap that a stored fill-up leaves: the rest of its stop, or else the next stop. */
export function successorOf(history: History, stored: FillUp): FillUp | undefined {
  const position = positionOf(history, stored);
  return fillUpsOf(history.stops.slice(position, position + 2)).find(({ id }) => id !== stored.id);
}

/** Whether an edit takes a fill-up past another, away from the gap that its mark stood for. */
export function changesPlace(history: History, stored: FillUp, edited: FillUp): boolean {
  const [from, to] = [stored, edited].map((version) => positionOf(history, version)).sort((a, b) => a - b);
  return fillUpsOf(history.stops.slice(from, to)).some(({ id }) => id !== stored.id);
}

/** An edited fill-up as it will be stored, followed by the one that its mark passes to if it moves away from its gap. */
export function leavingMarkBehind(history: History, edited: FillUp, stored?: FillUp): [FillUp, ...FillUp[]] {
  if (!stored?.missedBefore || !edited.missedBefore || !changesPlace(history, stored, edited)) return [edited];
  const successor = successorOf(history, stored);
  return [{ ...edited, missedBefore: false }, ...(successor ? [{ ...successor, missedBefore: true }] : [])];
}

/** The marked fill-ups whose gap a fill-up may fill: those of the nearest marked stop in the tank that it falls in. */
function marksAround(history: History, fillUp: FillUp): FillUp[] {
  const nearby = previewAround(history, fillUp);
  const own = stopOf(nearby, fillUp)!;
  // A second payment fills no gap, and nor does a fill-up after all the others.
  if (own.earlier.length > 0 || !stopAfter(nearby, own)) return [];
  const inTank: Stop[] = [];
  for (const stop of nearby.stops.slice(own.position + 1)) {
    inTank.push(stop);
    if (boundsTank(stop)) break;
  }
  for (const stop of nearby.stops.slice(0, own.position).reverse()) {
    if (boundsTank(stop)) break;
    inTank.push(stop);
  }
  const marked = inTank.find(({ missedBefore }) => missedBefore);
  return marked ? fillUpsAt(marked).filter(({ missedBefore }) => missedBefore) : [];
}

/** The marks to offer for clearing when a fill-up is added to a dropped tank, or moved into one. */
export function marksToClear(history: History, fillUp: FillUp, stored?: FillUp): FillUp[] {
  const marks = marksAround(history, fillUp);
  const wasThere = stored && marksAround(history, stored).some((mark) => marks.includes(mark));
  return wasThere ? [] : marks;
}

/** The tank that the marked fill-ups would count in, with this one saved and their marks cleared. */
export function tankOnceCleared(history: History, fillUp: FillUp, marked: readonly FillUp[]): Tank | null {
  const cleared = marked.map((row) => ({ ...row, missedBefore: false }));
  return tankHolding(previewAround(history, fillUp, ...cleared), marked[0]!);
}

/**
 * Whether deleting a fill-up could mean two things: that it never happened, or that it is no longer logged.
 * It could if its fuel would otherwise count in a tank, now or once that tank closes, or in the estimate.
 */
export function deletionLeavesGap(history: History, stored: FillUp): boolean {
  const stop = stopOf(history, stored)!;
  return (stop.tank !== null || isInEstimate(history, stop)) && successorOf(history, stored) !== undefined;
}
