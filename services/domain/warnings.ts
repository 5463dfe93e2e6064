import { exact, type Exact } from './decimal';
import { previewStop } from './placement';
import { unitPriceOf } from './price';
import { compare, dividedBy, median, ratio, type Ratio } from './ratio';
import type { FillUp, Vehicle } from './records';
import { countBelow, fillUpsOf, type Stop } from './stops';
import type { History } from './tanks';
import { convert, type Run } from './units';

export type Warning =
  | { kind: 'overCapacity'; volume: Exact; capacity: Exact }
  | { kind: 'duplicate'; odometer: Exact }
  | { kind: 'jump'; distance: Exact }
  | { kind: 'tankTooGood'; tank: Run; usual: Run; couldBePartial: boolean }
  | { kind: 'tankTooBad'; tank: Run; usual: Run }
  | { kind: 'unusualPrice'; price: Ratio; usual: Ratio };

const JUMP_KM = ratio(3000n, 1n);
const RECENT = 10;
const FEWEST_TANKS = 3;

function unusualTank(others: History, fillUp: FillUp, stop: Stop): Warning | null {
  const { tank } = stop;
  if (!tank) return null;
  const earlier = others.tanks.filter(({ end }) => end.odometer < tank.end.odometer).slice(-RECENT);
  if (earlier.length < FEWEST_TANKS) return null;
  const middle = median(earlier.map(({ distance, volume }) => ratio(distance, volume)));
  const factor = dividedBy(ratio(tank.distance, tank.volume), middle);
  const usual = { distance: middle.over, volume: middle.under };
  // A partial only adds fuel to its tank, so it can be to blame for a bad one but not for a good one.
  if (tank.end === stop && compare(factor, ratio(16n, 10n)) >= 0) {
    const couldBePartial = stop.fillUps.every((other) => other === fillUp || other.isPartial);
    return { kind: 'tankTooGood', tank, usual, couldBePartial };
  }
  if (compare(factor, ratio(6n, 10n)) <= 0) return { kind: 'tankTooBad', tank, usual };
  return null;
}

function unusualPrice({ stops }: History, fillUp: FillUp): Warning | null {
  const upTo = countBelow(stops, exact(fillUp.odometer) + 1n);
  const earlier = fillUpsOf(stops.slice(Math.max(upTo - RECENT, 0), upTo));
  if (earlier.length === 0) return null;
  const price = unitPriceOf(fillUp);
  const usual = median(earlier.slice(-RECENT).map(unitPriceOf));
  const factor = dividedBy(price, usual);
  const isUnusual = compare(factor, ratio(3n, 1n)) >= 0 || compare(factor, ratio(1n, 3n)) <= 0;
  return isUnusual ? { kind: 'unusualPrice', price, usual } : null;
}

function sameFigures(a: FillUp, b: FillUp): boolean {
  return (
    (['odometer', 'volume', 'pricePerUnit', 'totalCost'] as const).every((key) => exact(a[key]) === exact(b[key])) &&
    a.isPartial === b.isPartial &&
    a.missedBefore === b.missedBefore
  );
}

/** What looks wrong about a fill-up that is valid. `stored` is its saved version, when it is being edited. */
export function findWarnings(
  vehicle: Pick<Vehicle, 'distanceUnit' | 'tankCapacity'>,
  others: History,
  fillUp: FillUp,
  stored?: FillUp,
): Warning[] {
  if (stored && sameFigures(stored, fillUp)) return [];
  const warnings: (Warning | null)[] = [];
  const stop = previewStop(others, fillUp);

  const volume = exact(fillUp.volume);
  const capacity = vehicle.tankCapacity && exact(vehicle.tankCapacity);
  if (capacity && volume * 10n > capacity * 11n) warnings.push({ kind: 'overCapacity', volume, capacity });

  if (stop.fillUps.length > 1) warnings.push({ kind: 'duplicate', odometer: stop.odometer });

  const previous = others.stops[countBelow(others.stops, stop.odometer) - 1];
  if (previous && !stop.missedBefore) {
    const distance = stop.odometer - previous.odometer;
    if (compare(convert(distance, vehicle.distanceUnit, 'km'), JUMP_KM) > 0) warnings.push({ kind: 'jump', distance });
  }

  warnings.push(unusualTank(others, fillUp, stop), unusualPrice(others, fillUp));
  return warnings.filter((warning) => warning !== null);
}
