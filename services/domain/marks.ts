import { exact } from './decimal';
import { buildHistory, type History } from './history';
import { countBelow } from './ledger';
import { neighboursOf } from './placement';
import type { FillUp } from './records';
import type { Tank } from './stops';

// A missed mark stands for a gap in the log, and stays with the gap whatever happens to the fill-up that bears it.

/** Who bears the gap that a stored fill-up leaves: the rest of its stop, or else the next stop. */
export function successorOf({ ledger }: History, stored: FillUp): FillUp | undefined {
  const at = countBelow(ledger, exact(stored.odometer));
  return ledger.fillUps.slice(at, at + 2).find(({ id }) => id !== stored.id);
}

/** Whether an edit takes a fill-up past another, away from the gap that its mark stood for. */
export function changesPlace({ ledger }: History, stored: FillUp, edited: FillUp): boolean {
  const [low, high] = [stored, edited].map(({ odometer }) => countBelow(ledger, exact(odometer))).sort((a, b) => a - b);
  return ledger.fillUps.slice(low, high).some(({ id }) => id !== stored.id);
}

/** An edited fill-up as it will be stored, followed by the one that its mark passes to if it moves away from its gap. */
export function leavingMarkBehind(history: History, edited: FillUp, stored?: FillUp): [FillUp, ...FillUp[]] {
  if (!stored?.missedBefore || !edited.missedBefore || !changesPlace(history, stored, edited)) return [edited];
  const successor = successorOf(history, stored);
  return [{ ...edited, missedBefore: false }, ...(successor ? [{ ...successor, missedBefore: true }] : [])];
}

/** The marked fill-ups whose gap a fill-up may fill: those of the nearest marked stop in the tank that it falls in. */
function marksAround(history: History, fillUp: FillUp): FillUp[] {
  const nearby = buildHistory(neighboursOf(history, fillUp));
  const { fillUps } = nearby.ledger;
  const at = countBelow(nearby.ledger, exact(fillUp.odometer));
  // A second payment fills no gap, and nor does a fill-up after all the others.
  if (at === fillUps.length || nearby.stopOf(fillUp)) return [];
  const first = nearby.stopAt(0)!;
  const earlier = fillUps.slice(first.isFull ? first.to : 0, at);
  const marked = [...fillUps.slice(at), ...earlier.reverse()].find(({ missedBefore }) => missedBefore);
  return marked ? nearby.stopOf(marked)!.fillUps.filter(({ missedBefore }) => missedBefore) : [];
}

/** The marks to offer for clearing when a fill-up is added to a dropped tank, or moved into one. */
export function marksToClear(history: History, fillUp: FillUp, stored?: FillUp): FillUp[] {
  const marks = marksAround(history, fillUp);
  const wasThere = stored && marksAround(history, stored).some((mark) => marks.includes(mark));
  return wasThere ? [] : marks;
}

/** The tank that the marked fill-ups would count in, with this one saved and their marks cleared. */
export function tankOnceCleared(history: History, fillUp: FillUp, marked: readonly FillUp[]): Tank | null {
  const others = neighboursOf(history, fillUp);
  const cleared = others.map((row) => (marked.includes(row) ? { ...row, missedBefore: false } : row));
  return buildHistory([...cleared, fillUp]).tankHolding(marked[0]!);
}

/**
 * Whether deleting a fill-up could mean two things: that it never happened, or that it is no longer logged.
 * It could if its fuel would otherwise count in a tank, now or once that tank closes, or in the estimate.
 */
export function deletionLeavesGap(history: History, stored: FillUp): boolean {
  const isWaiting = history.stopOf(stored)!.from >= Math.max(history.division.firstWaiting, 1);
  const counts = history.tankHolding(stored) !== null || isWaiting;
  return counts && successorOf(history, stored) !== undefined;
}
