import { xAt, yAt, type Frame } from '@/components/charts/frame';
import { arrowPath, dotsPath, linePath, pointText } from '@/components/charts/paths';
import { approximate } from '@/domain/numbers/ratio';
import { economy, ECONOMY_PARTS, type EconomyUnit, type Units } from '@/domain/numbers/units';
import { memoize } from '@/utils/memoize';

import { pointsOnScale, type Point } from './series';

/**
 * Points as paths. There are only two shapes for the four economy units: fuel per distance, and its inverse,
 * which the other three share but for a factor. So a switch at most swaps one ready plot for the other.
 */
export interface Plot {
  /** The ends of the value axis, as values or their inverses. */
  readonly low: number;
  readonly high: number;
  /** With many points the line is their running average, and they go pale. */
  readonly isCrowded: boolean;
  readonly dots: string;
  readonly doubts: string;
  /** An arrowhead in place of a ring, for each that is off the scale. */
  readonly arrows: string;
  readonly line: string;
  readonly fill: string;
  xOf(point: Point): number;
  /** A value beyond the axis lies on its edge. */
  yOf(value: number): number;
  isOnScale(value: number): boolean;
}

const MOST_UNCROWDED = 40;

export const areCrowded = (points: readonly Point[]) => points.length > MOST_UNCROWDED;
/** The axis spans at least this share of its top, so that noise does not look like a trend. */
const LEAST_SPAN = 0.08;
const MARGIN = 0.1;

/** What turns a plot's values into figures in this unit. */
export function scaleOf(units: Units, unit: EconomyUnit): { isInverse: boolean; factor: number } {
  const factor = approximate(economy({ distance: 1, volume: 1 }, units, unit));
  return { isInverse: !ECONOMY_PARTS[unit].lowerIsBetter, factor };
}

/** For each point, the weighted average of those around it, leaving out those in doubt and any beyond a long gap. */
function runningAverage(points: readonly Point[]): number[] {
  const reach = Math.max(2, Math.round(points.length / 30));
  const [sums, weights] = [[0], [0]];
  const starts: number[] = [];
  points.forEach(({ value, weight, isInDoubt, followsLongGap }, i) => {
    sums.push(sums[i]! + (isInDoubt ? 0 : value * weight));
    weights.push(weights[i]! + (isInDoubt ? 0 : weight));
    starts.push(followsLongGap || i === 0 ? i : starts[i - 1]!);
  });
  const averages = new Array<number>(points.length);
  for (let i = points.length - 1, end = points.length; i >= 0; i--) {
    const [from, to] = [Math.max(i - reach, starts[i]!), Math.min(i + reach + 1, end)];
    averages[i] = (sums[to]! - sums[from]!) / (weights[to]! - weights[from]!) || points[i]!.value;
    if (starts[i] === i) end = i;
  }
  return averages;
}

function axisFor(points: readonly Point[], shape: (value: number) => number): { low: number; high: number } {
  let [low, high] = [Infinity, 0];
  for (const { value } of pointsOnScale(points))
    [low, high] = [Math.min(low, shape(value)), Math.max(high, shape(value))];
  const margin = Math.max((high - low) * MARGIN, (high * LEAST_SPAN - (high - low)) / 2);
  // Points that are off the scale stand well clear of the rest.
  const gap = high - low + 2 * margin;
  const below = points.some(({ value }) => shape(value) < low - margin) ? gap : margin;
  const above = points.some(({ value }) => shape(value) > high + margin) ? gap : margin;
  return { low: Math.max(low - below, 0), high: high + above };
}

function draw(points: readonly Point[], frame: Frame, isInverse: boolean): Plot {
  const shape = (value: number) => (isInverse ? 1 / value : value);
  const { low, high } = axisFor(points, shape);
  const start = points[0]!.time;
  const span = points[points.length - 1]!.time - start;
  const xOf = ({ time }: Point) => xAt(frame, span > 0 ? (time - start) / span : 0.5);
  const yOf = (value: number) => yAt(frame, Math.max(0, Math.min((shape(value) - low) / (high - low), 1)));
  const isOnScale = (value: number) => shape(value) >= low && shape(value) <= high;
  const isCrowded = areCrowded(points);
  const along = isCrowded ? runningAverage(points) : points.map(({ value }) => value);

  const [dots, doubts, arrows]: [string[], string[], string[]] = [[], [], []];
  const stretches: { from: number; to: number; corners: string[] }[] = [];
  // Points that fall on the same spot are one dot, and the line needs no more than one corner to a column.
  const taken = new Set<number>();
  const spotSize = points.length > 1000 ? 2 : 0.25;
  points.forEach((point, i) => {
    const [x, y] = [xOf(point), yOf(point.value)];
    const spot = Math.round(x / spotSize) * 1e5 + Math.round(y / spotSize);
    if (!taken.has(spot)) dots.push(pointText(x, y));
    taken.add(spot);
    if (!isOnScale(point.value)) arrows.push(arrowPath(x, y, shape(point.value) > high));
    else if (point.isInDoubt) doubts.push(pointText(x, y));

    const stretch = stretches[stretches.length - 1];
    if (!stretch || point.followsLongGap || point.followsDroppedTank) {
      stretches.push({ from: x, to: x, corners: [pointText(x, yOf(along[i]!))] });
    } else if (!isCrowded || Math.round(x) > Math.round(stretch.to)) {
      stretch.corners.push(pointText(x, yOf(along[i]!)));
      stretch.to = x;
    }
  });

  const lines = stretches.filter(({ corners }) => corners.length > 1);
  return {
    low,
    high,
    isCrowded,
    dots: dotsPath(dots),
    doubts: dotsPath([...new Set(doubts)]),
    arrows: [...new Set(arrows)].join(''),
    line: lines.map(({ corners }) => linePath(corners)).join(''),
    fill: isCrowded ? '' : lines.map(({ from, corners }) => `${linePath(corners)}V${frame.bottom}H${from}Z`).join(''),
    xOf,
    yOf,
    isOnScale,
  };
}

const plotsOf = memoize((_points: readonly Point[]) => new Map<string, Plot>());

/** Needs at least one point. */
export function plotOf(points: readonly Point[], frame: Frame, isInverse: boolean): Plot {
  const plots = plotsOf(points);
  const key = [frame.width, frame.height, frame.left, isInverse].join();
  if (!plots.has(key)) plots.set(key, draw(points, frame, isInverse));
  return plots.get(key)!;
}
