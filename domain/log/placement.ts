import { daysBetween, type Day } from '@/domain/numbers/days';
import { add, whole, type Exact } from '@/domain/numbers/decimal';
import { countLeading, lastOf } from '@/domain/numbers/order';
import { ratioOf, round } from '@/domain/numbers/ratio';
import type { DistanceUnit } from '@/domain/numbers/units';

import { buildHistory, readingsAround, stopOf, type History } from './history';
import { jumpBetween } from './jumps';
import { byId, type FillUp } from './records';
import { comesBefore, fillUpsAt, fillUpsOf, odometerOf, type Stop, type StopWithReading } from './stops';
import { contradicts, type Reading } from './validation';

// How one fill-up fits among a vehicle's others. The history may hold the fill-up's stored version, which is ignored.

const othersIn = (stop: Stop, id: string | undefined) => fillUpsAt(stop).filter((other) => other.id !== id);

/** The other payments at a fill-up's reading. */
export function othersAt(history: History, fillUp: FillUp): FillUp[] {
  const stop = stopOf(history, fillUp);
  return stop ? othersIn(stop, fillUp.id) : [];
}

/** How many stops lie before a fill-up, whether or not it is stored. */
export function positionOf(history: History, fillUp: FillUp): number {
  const { stops } = history;
  const odometer = odometerOf(fillUp);
  if (odometer === null) return (lastOf(stops, (stop) => comesBefore(stop, fillUp))?.position ?? -1) + 1;
  const { below, at, above } = readingsAround(history, odometer);
  if (at) return at.position;
  const from = below ? below.position + 1 : 0;
  const noReadings = stops.slice(from, above?.position);
  return from + noReadings.filter((stop) => comesBefore(stop, fillUp)).length;
}

/**
 * A small history of just the stops around a fill-up, as they would be once it and `changed` are saved. It reaches a
 * full stop on each side, so it holds the whole tank, and is quick to build however long the log is.
 */
export function previewAround(history: History, fillUp: FillUp, ...changed: FillUp[]): History {
  const { stops } = history;
  const isFarEnough = (stop: Stop) =>
    stop.odometer !== null && stop.date !== fillUp.date && othersIn(stop, fillUp.id).some((other) => !other.isPartial);
  let last = positionOf(history, fillUp);
  let first = Math.max(last - 1, 0);
  while (first > 0 && !isFarEnough(stops[first]!)) first--;
  while (last < stops.length && !isFarEnough(stops[last]!)) last++;
  // The rest of that day decides where its fill-ups with no reading lie.
  while (last < stops.length && stops[last + 1]?.date === stops[last]!.date) last++;
  const others = fillUpsOf(stops.slice(first, last + 1)).filter(({ id }) => id !== fillUp.id);
  return buildHistory([...others.map((row) => byId(changed, row.id) ?? row), fillUp]);
}

/**
 * The reading to show as "Previous" for a day. When a stored fill-up is edited, higher readings of its own day do not
 * count.
 */
export function previousReading(history: History, day: Day, stored?: FillUp): StopWithReading | undefined {
  const limit = (stored && odometerOf(stored)) ?? Infinity;
  return lastOf(
    history.readings,
    (stop) =>
      (stop.date < day || (stop.date === day && stop.odometer <= limit)) && othersIn(stop, stored?.id).length > 0,
  );
}

/** The priced fill-up nearest in time to a day, among those that `isUsable`. Of two as near, the earlier. */
export function nearestPriced({ stops }: History, day: Day, isUsable: (fillUp: FillUp) => boolean): FillUp | undefined {
  const upToDay = countLeading(stops, ({ date }) => date <= day);
  function search(from: number, step: number): FillUp | undefined {
    for (let i = from; stops[i]; i += step) {
      const found = lastOf(fillUpsAt(stops[i]!), (fillUp) => fillUp.totalCost !== null && isUsable(fillUp));
      if (found) return found;
    }
    return undefined;
  }
  const [before, after] = [search(upToDay - 1, -1), search(upToDay, 1)];
  return before && after && daysBetween(day, after.date) < daysBetween(before.date, day) ? after : (before ?? after);
}

/** A fill-up that stays at its reading takes the other payments there with it when its date changes. */
export function paymentsMovedWith(history: History, stored: FillUp | undefined, odometer: Exact | null): FillUp[] {
  return stored && odometerOf(stored) === odometer ? othersAt(history, stored) : [];
}

/** The fill-up that contradicts this reading, if there is one: the highest earlier one, or else the lowest later one. */
export function findClash(history: History, reading: Reading, stored?: FillUp): FillUp | undefined {
  const moved = new Set([stored, ...paymentsMovedWith(history, stored, reading.odometer)].map((row) => row?.id));
  const clashing: FillUp[] = [];
  for (const stop of history.readings) {
    if (contradicts(reading, stop)) clashing.push(...fillUpsAt(stop).filter(({ id }) => !moved.has(id)));
  }
  return lastOf(clashing, ({ date }) => date < reading.date) ?? clashing[0];
}

/**
 * A converted reading has more decimals than can be typed. Typing it as it is shown means that
 * same stop, and not a second one a few metres on, which would close a tank of next to no distance.
 */
export function matchConvertedOdometer(history: History, typed: Exact): Exact {
  const nearest = Object.values(readingsAround(history, typed)).flatMap((stop) => stop?.odometer ?? []);
  if (nearest.includes(typed)) return typed;
  const match = nearest.find((odometer) => {
    const inEditor = round(ratioOf(odometer), 2);
    return inEditor !== odometer && (inEditor === typed || round(ratioOf(odometer), 1) === typed);
  });
  return match ?? typed;
}

const LONGEST_TRIP = whole(2000);

/** The reading that a number means if it came from the trip meter. Null if it does not look as if it did. */
export function odometerAfterTrip(typed: Exact, previous: Exact): Exact | null {
  return typed > 0 && typed < previous && typed < LONGEST_TRIP ? add(previous, typed) : null;
}

/** Whether a reading would follow on from one of a vehicle's, with no clash and no jump. */
export function followsOn(history: History, reading: Reading, unit: DistanceUnit): boolean {
  const { below } = readingsAround(history, reading.odometer);
  return !!below && !jumpBetween(below, reading, unit) && !findClash(history, reading);
}

const HABIT = { partials: 3, ofLast: 5 };

export function usuallyFillsPartly({ stops }: History): boolean {
  return stops.slice(-HABIT.ofLast).filter(({ isFull }) => !isFull).length >= HABIT.partials;
}
