import { isInEstimate } from '@/domain/figures/estimate';
import { stopAfter, stopOf, tankClosedBy, tankHolding, type History } from '@/domain/log/history';
import { positionOf, previewAround } from '@/domain/log/placement';
import { byAge, type FillUp } from '@/domain/log/records';
import { fillUpsOf, type Stop, type Tank } from '@/domain/log/stops';
import { boundsTank, sumOfTanks } from '@/domain/log/tanks';

import { unusualBeside } from './doubts';
import { repeatedBy } from './warnings';

// The missed mark says that there is a gap before a fill-up. If that fill-up is moved or deleted, the mark stays at the
// gap.

/** The fill-up that takes the missed mark if this one goes: another payment at its reading, or else the next fill-up. */
export function successorOf(history: History, stored: FillUp): FillUp | undefined {
  const position = positionOf(history, stored);
  return fillUpsOf(history.stops.slice(position, position + 2)).find(({ id }) => id !== stored.id);
}

/** Whether an edit moves a fill-up past another one in the log. */
export function changesPlace(history: History, stored: FillUp, edited: FillUp): boolean {
  const [from, to] = [stored, edited].map((version) => positionOf(history, version)).sort((a, b) => a - b);
  return fillUpsOf(history.stops.slice(from, to)).some(({ id }) => id !== stored.id);
}

/**
 * The rows to store for an edit: the fill-up, and if it moves away from its gap, the one that takes over its missed
 * mark.
 */
export function leavingMarkBehind(history: History, edited: FillUp, stored?: FillUp): [FillUp, ...FillUp[]] {
  if (!stored?.missedBefore || !edited.missedBefore || !changesPlace(history, stored, edited)) return [edited];
  const successor = successorOf(history, stored);
  return [{ ...edited, missedBefore: false }, ...(successor ? [{ ...successor, missedBefore: true }] : [])];
}

/** More receipts than this are seldom missing from one gap. */
const MOST_LATE_RECEIPTS = 10;

/**
 * Finds a missed mark just past some receipts that were entered late. They came from its gap, so this fill-up may have
 * too.
 */
function markPastLateReceipts(history: History, fillUp: FillUp): Stop | undefined {
  const position = positionOf(history, fillUp);
  const later = history.stops
    .slice(position, position + MOST_LATE_RECEIPTS)
    .filter(({ newest }) => newest.id !== fillUp.id);
  return later.find(
    (stop, i) => stop.missedBefore && later.slice(0, i).every(({ newest }) => byAge(stop.newest, newest) < 0),
  );
}

/** The fill-ups with a missed mark that this one might explain: the nearest in its tank, and one past any late receipts. */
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

/** What clearing the marks would give: the tank of the first marked fill-up, and the tank that the saved one ends. */
export function tanksOnceCleared(history: History, fillUp: FillUp, marked: readonly FillUp[]) {
  const nearby = previewAround(history, fillUp, ...marked.map((row) => ({ ...row, missedBefore: false })));
  const [ofMarked, own] = [tankHolding(nearby, marked[0]!), tankClosedBy(nearby, fillUp)];
  return { ofMarked, own: own === ofMarked ? null : own };
}

/**
 * Whether to offer "Delete and mark as missed". That matters only if the fill-up’s fuel counts in a tank or in the
 * estimate.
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
  // Tanks that are in doubt, or that hold a duplicate, are too unreliable to compare with.
  if (!usual || repeatedBy(history, stored) || replaced.some((tank) => inDoubt.has(tank))) return false;
  return unusualBeside(remaining, usual) !== null;
}
