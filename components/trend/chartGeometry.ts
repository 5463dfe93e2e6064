import { approximate, ascending, ratio } from '@/services/domain/ratio';
import { dateOf, type Tank } from '@/services/domain/stops';
import { economy, ECONOMY_PARTS, isThirstier, type EconomyUnit, type Run, type Units } from '@/services/domain/units';

/** About as many as a phone's chart is wide, in points. */
const COLUMNS = 240;

export interface Series {
  /** In date order. */
  readonly tanks: readonly Tank[];
  /** The indexes of those that are drawn. */
  readonly drawn: readonly number[];
}

/**
 * Where several tanks fall in one column of the chart, its best and worst cover the others. They are the
 * same in every unit, so a switch redraws a few hundred points however long the history.
 */
export function seriesOf(byOdometer: readonly Tank[]): Series {
  const tanks = [...byOdometer].sort((a, b) => ascending(dateOf(a), dateOf(b)));
  const drawn = new Set([0, tanks.length - 1]);
  const perColumn = Math.ceil(tanks.length / COLUMNS);
  for (let start = 0; start < tanks.length; start += perColumn) {
    let [best, worst] = [start, start];
    for (let i = start + 1; i < Math.min(start + perColumn, tanks.length); i++) {
      if (isThirstier(tanks[best]!, tanks[i]!)) best = i;
      else worst = isThirstier(tanks[worst]!, tanks[i]!) ? worst : i;
    }
    drawn.add(best).add(worst);
  }
  return { tanks, drawn: [...drawn].sort(ascending) };
}

/** Round values, in tenths, that enclose a range in at most six steps of 1, 2 or 5 times a power of ten. */
export function axisTicks(lowest: number, highest: number): number[] {
  // A flat line sits in the middle of a range of its own.
  const margin = highest - lowest < highest / 50 ? highest / 50 : 0;
  const [low, high] = [(lowest - margin) * 10, (highest + margin) * 10];
  const least = Math.max((high - low) / 5, 1);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = [1, 2, 5, 10].map((multiple) => multiple * power).find((size) => size >= least)!;
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, i) => (first + i) * step);
}

/** A run's economy as a float, for placing it. One exact conversion gives the factor for every run. */
export function plotter(units: Units, unit: EconomyUnit): (run: Run) => number {
  const factor = approximate(economy({ distance: 1n, volume: 1n }, units, unit));
  const { lowerIsBetter } = ECONOMY_PARTS[unit];
  return ({ distance, volume }) =>
    factor * approximate(lowerIsBetter ? ratio(volume, distance) : ratio(distance, volume));
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export function nearest(points: readonly Point[], to: Point): number {
  const distances = points.map(({ x, y }) => Math.hypot(x - to.x, y - to.y));
  return distances.indexOf(Math.min(...distances));
}

export function pathsThrough(points: readonly Point[], floor: number) {
  const pairs = points.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
  const line = `M${pairs.join('L')}`;
  return {
    line,
    fill: `${line}V${floor}H${points[0]!.x}Z`,
    // A stroke of almost no length, with round ends, is a dot.
    dots: `M${pairs.join('h.01M')}h.01`,
  };
}
