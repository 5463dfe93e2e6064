import type { Day } from './days';
import { add, exact, whole, type Exact } from './decimal';
import { buildHistory, type History } from './history';
import { countBelow, countUpTo } from './ledger';
import { ratioOf, round } from './ratio';
import { byId, type FillUp } from './records';
import type { Role, Tank } from './stops';
import { contradicts, type Reading } from './validation';

// How one fill-up fits among a vehicle's others. The history may hold the fill-up's stored version, which is ignored.

/** The other payments at a fill-up's reading. */
export function othersAt(history: History, fillUp: FillUp): FillUp[] {
  return history.stopOf(fillUp)?.fillUps.filter(({ id }) => id !== fillUp.id) ?? [];
}

/** The other fill-ups from the nearest full stop below this one to the nearest at or above it, which bound its tank. */
export function neighboursOf(history: History, fillUp: FillUp): FillUp[] {
  const { fillUps } = history.ledger;
  const isCut = (index: number) => !fillUps[index]!.isPartial && fillUps[index]!.id !== fillUp.id;
  const at = countBelow(history.ledger, exact(fillUp.odometer));
  let below = at - 1;
  while (below >= 0 && !isCut(below)) below--;
  let above = at;
  while (above < fillUps.length && !isCut(above)) above++;
  return fillUps.slice(history.stopAt(below)?.from, history.stopAt(above)?.to).filter(({ id }) => id !== fillUp.id);
}

/** What saving this fill-up, and any that change with it, would do: its stop's role, and the tank that it would count in. */
export function previewPlace(
  history: History,
  fillUp: FillUp,
  ...changed: FillUp[]
): { role: Role; tank: Tank | null } {
  const others = neighboursOf(history, fillUp).map((row) => byId(changed, row.id) ?? row);
  const nearby = buildHistory([...others, fillUp]);
  return { role: nearby.stopOf(fillUp)!.role, tank: nearby.tankHolding(fillUp) };
}

/** The highest fill-up that matches. */
export function highest(
  { ledger }: History,
  matches: (fillUp: FillUp, odometer: Exact) => boolean,
): FillUp | undefined {
  const { fillUps, odometers } = ledger;
  for (let i = fillUps.length - 1; i >= 0; i--) if (matches(fillUps[i]!, odometers[i]!)) return fillUps[i];
  return undefined;
}

/** The highest reading up to a day. On that day itself, readings above the stored version's came later. */
export function previousFillUp(history: History, day: Day, stored?: FillUp): FillUp | undefined {
  const limit = stored ? exact(stored.odometer) : Infinity;
  return highest(
    history,
    ({ id, date }, odometer) => (date < day || (date === day && odometer <= limit)) && id !== stored?.id,
  );
}

/** The fill-up whose price a new one on this day is most likely to resemble. */
export function previousPriced(history: History, day: Day, id: string): FillUp | undefined {
  const isOther = (other: FillUp) => other.totalCost !== null && other.id !== id;
  return highest(history, (other) => other.date <= day && isOther(other)) ?? highest(history, isOther);
}

/** A fill-up that stays at its reading takes the other payments there with it when its date changes. */
export function paymentsMovedWith(history: History, stored: FillUp | undefined, odometer: Exact): FillUp[] {
  return stored && exact(stored.odometer) === odometer ? othersAt(history, stored) : [];
}

/** The fill-up that contradicts this reading, if there is one: the highest earlier one, or else the lowest later one. */
export function findClash(history: History, reading: Reading, stored?: FillUp): FillUp | undefined {
  const { fillUps, odometers } = history.ledger;
  const moved = new Set([stored, ...paymentsMovedWith(history, stored, reading.odometer)].map((row) => row?.id));
  const clashes = (i: number) =>
    contradicts(reading, { date: fillUps[i]!.date, odometer: odometers[i]! }) && !moved.has(fillUps[i]!.id);
  const [below, upTo] = [countBelow(history.ledger, reading.odometer), countUpTo(history.ledger, reading.odometer)];
  // Only a fill-up on the wrong side of the date needs a closer look.
  for (let i = fillUps.length - 1; i >= below; i--)
    if (fillUps[i]!.date < reading.date && clashes(i)) return fillUps[i];
  for (let i = 0; i < upTo; i++) if (fillUps[i]!.date > reading.date && clashes(i)) return fillUps[i];
  return undefined;
}

/**
 * A converted reading has more decimals than can be typed. Typing it as it is shown means that
 * same stop, and not a second one a few metres on, which would close a tank of next to no distance.
 */
export function matchConvertedOdometer(history: History, typed: Exact): Exact {
  const at = countBelow(history.ledger, typed);
  const nearest = [at - 1, at].flatMap((index) => history.stopAt(index)?.odometer ?? []);
  if (nearest.includes(typed)) return typed;
  const match = nearest.find((odometer) => {
    const inEditor = round(ratioOf(odometer), 2);
    return inEditor !== odometer && (inEditor === typed || round(ratioOf(odometer), 1) === typed);
  });
  return match ?? typed;
}

const LONGEST_TRIP = whole(2000);

/** The reading that a number means if it came from the trip meter. Null if it does not look as if it did. */
export function odometerAfterTrip(typed: Exact, previous: FillUp | undefined): Exact | null {
  const from = previous ? exact(previous.odometer) : 0;
  return typed > 0 && typed < from && typed < LONGEST_TRIP ? add(from, typed) : null;
}

const PARTIALS_FOR_A_HABIT = 3;

export function usuallyFillsPartly(history: History): boolean {
  let stop = history.lastStop;
  for (let seen = 0; seen < PARTIALS_FOR_A_HABIT; seen++) {
    if (!stop || stop.isFull) return false;
    stop = history.stopAt(stop.from - 1);
  }
  return true;
}
