import { isInEstimate } from '@/domain/figures/estimate';
import { stopAfter, stopOf, tankClosedBy, tankHolding, type History } from '@/domain/log/history';
import { positionOf, previewAround } from '@/domain/log/placement';
import { byAge, type FillUp } from '@/domain/log/records';
import { fillUpsOf, type Stop, type Tank } from '@/domain/log/stops';
import { boundsTank, sumOfTanks } from '@/domain/log/tanks';

import { unusualBeside } from './doubts';
import { repeatedBy } from './warnings';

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

/** More receipts than this are seldom missing from one gap. */
const MOST_LATE_RECEIPTS = 10;

/** A mark's gap reaches back over the fill-ups that were entered after it, since those were found in that gap. */
function markPastLateReceipts(history: History, fillUp: FillUp): Stop | undefined {
  const position = positionOf(history, fillUp);
  const later = history.stops
    .slice(position, position + MOST_LATE_RECEIPTS)
    .filter(({ newest }) => newest.id !== fillUp.id);
  return later.find(
    (stop, i) => i > 0 && stop.missedBefore && later.slice(0, i).every(({ newest }) => byAge(stop.newest, newest) < 0),
  );
}

/** The marked fill-ups whose gap a fill-up may fill: the nearest in the tank that it falls in, and any just past it. */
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
  const marked = new Set([inTank.find(({ missedBefore }) => missedBefore), markPastLateReceipts(history, fillUp)]);
  const marks = fillUpsOf([...marked].filter((stop) => stop !== undefined)).filter(({ missedBefore }) => missedBefore);
  return [...new Set(marks)];
}

/** The marks to offer for clearing when a fill-up is added to a dropped tank, or moved into one. */
export function marksToClear(history: History, fillUp: FillUp, stored?: FillUp): FillUp[] {
  const marks = marksAround(history, fillUp);
  const wasThere = stored && marksAround(history, stored).some((mark) => marks.includes(mark));
  return wasThere ? [] : marks;
}

/** With a fill-up saved and these marks cleared: the tank that the first of them would count in, and the one that it closes. */
export function tanksOnceCleared(history: History, fillUp: FillUp, marked: readonly FillUp[]) {
  const nearby = previewAround(history, fillUp, ...marked.map((row) => ({ ...row, missedBefore: false })));
  const [ofMarked, own] = [tankHolding(nearby, marked[0]!), tankClosedBy(nearby, fillUp)];
  return { ofMarked, own: own === ofMarked ? null : own };
}

/**
 * Whether deleting a fill-up could mean two things: that it never happened, or that it is no longer logged.
 * It could if its fuel would otherwise count in a tank, now or once that tank closes, or in the estimate.
 */
export function deletionLeavesGap(history: History, stored: FillUp): boolean {
  const stop = stopOf(history, stored)!;
  return (stop.tank !== null || isInEstimate(history, stop)) && successorOf(history, stored) !== undefined;
}

/** Whether the tank that a deletion would leave is unusual beside the tanks that it replaces. */
export function looksMissed(
  history: History,
  stored: FillUp,
  remaining: Tank,
  inDoubt: ReadonlyMap<Tank, unknown>,
): boolean {
  const replaced = history.tanks.filter(
    ({ start, end }) => start.odometer >= remaining.start.odometer && end.odometer <= remaining.end.odometer,
  );
  const usual = sumOfTanks(replaced);
  // A tank with fuel that counts twice is no measure for what remains.
  if (!usual || repeatedBy(history, stored) || replaced.some((tank) => inDoubt.has(tank))) return false;
  return unusualBeside(remaining, usual) !== null;
}
