import { buildHistory, stopOf, type History } from '@/domain/log/history';
import { findClash } from '@/domain/log/placement';
import type { FillUp } from '@/domain/log/records';
import { fillUpsOf } from '@/domain/log/stops';
import { exact } from '@/domain/numbers/decimal';
import { findOutliers } from '@/domain/numbers/outliers';
import { approximateFuelPerDistance } from '@/domain/numbers/units';

// Which fill-ups to mark as missed when others are lost to damage, so that no tank spans a loss.

/** The fill-ups of one vehicle that may follow a lost one directly: by its odometer, or else by its date. */
export function followersOf({ odometer, date, createdAt }: Partial<FillUp>, { stops }: History): FillUp[] {
  const rows = fillUpsOf(stops);
  if (odometer) return rows.filter((row) => row.odometer && exact(row.odometer) >= exact(odometer)).slice(0, 1);
  const day = date ?? createdAt?.slice(0, 10);
  return day ? [...rows.filter((row) => row.date === day), ...rows.filter((row) => row.date > day).slice(0, 1)] : [];
}

/** Whether a lost fill-up whose vehicle is unknown could have been this one's. */
export function mayBelongTo({ odometer, date }: Partial<FillUp>, history: History): boolean {
  return !odometer || !date || !findClash(history, { date, odometer: exact(odometer) });
}

/** Of the steps from one stored fill-up to the next, the share that must run one way for their order to mean something. */
const IN_ORDER = 0.8;

/** A lost fill-up makes its tank look at least this much better, unless it was a small one. */
const SUSPECT_TANK = { low: 0, high: 1.3, fewestOthers: 2 };

/**
 * For a vehicle's fill-ups in the order of storing, with holes where any number may be lost. Fill-ups are mostly stored
 * in the order of driving, so the loss lies between a hole's two sides. One that was entered late may lie anywhere, and
 * shows only as a tank that is too good. If the order means nothing, no tank can be trusted.
 */
export function followersOfHoles(stored: readonly FillUp[], holes: readonly number[]): FillUp[] {
  if (holes.length === 0) return [];
  const history = buildHistory(stored);
  const positions = stored.map((fillUp) => stopOf(history, fillUp)!.position);
  const rising = positions.filter((position, i) => i > 0 && position >= positions[i - 1]!).length / (stored.length - 1);
  if (rising < IN_ORDER && rising > 1 - IN_ORDER) return fillUpsOf(history.stops.slice(1));

  const between = holes.flatMap((hole) => {
    const sides = positions.slice(Math.max(hole - 1, 0), hole + 1);
    return history.stops.slice(Math.min(...sides) + 1, Math.max(...sides) + 1);
  });
  const economies = history.tanks.map((tank) => 1 / approximateFuelPerDistance(tank));
  const tooGood = findOutliers(history.tanks, economies, SUSPECT_TANK).map(({ item }) => item.end);
  return [...between, ...tooGood.filter(({ newest }) => !newest.isConfirmed)].map(({ newest }) => newest);
}
