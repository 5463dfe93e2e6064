import { LONG_GAP } from '@/domain/doubts/longGaps';
import { approximateUnitPrice } from '@/domain/log/price';
import type { FillUp } from '@/domain/log/records';
import type { Tank } from '@/domain/log/stops';
import { dayNumber, type Day } from '@/domain/numbers/days';
import { countLeading } from '@/domain/numbers/order';
import { approximateFuelPerDistance } from '@/domain/numbers/units';
import { pricesByDate, tanksByDate, type Logbook } from '@/services/store/derive';
import { memoize } from '@/utils/memoize';
import type { Measure } from '@/wording/stats/trendFindings';

/** A tank or a price. Its floats place it, and decide no digit. */
export interface Point {
  readonly fillUp: FillUp;
  readonly tank: Tank | null;
  /** In days since 1970. Points of one day share it out, so that each has a place of its own. */
  readonly time: number;
  /** Fuel per distance or price per unit, in the vehicle's units. */
  readonly value: number;
  /** Its distance or its volume, for the running average. */
  readonly weight: number;
  /** Only such a point may lie off the scale. */
  readonly isInDoubt: boolean;
  readonly followsLongGap: boolean;
  readonly followsDroppedTank: boolean;
}

type Unplaced = Omit<Point, 'time' | 'followsLongGap'>;

function placed(points: readonly Unplaced[]): Point[] {
  const days = points.map(({ fillUp }) => dayNumber(fillUp.date));
  const gaps = Float64Array.from(days.slice(1), (day, i) => day - days[i]!).sort();
  const longGap = Math.max(LONG_GAP.days, LONG_GAP.timesUsual * (gaps[(gaps.length - 1) >> 1] ?? 0));
  let [first, end] = [0, 0];
  return points.map((point, i) => {
    if (i === end) for (first = i; days[end] === days[first];) end++;
    const time = days[i]! + (i - first + 0.5) / (end - first);
    return { ...point, time, followsLongGap: i > 0 && days[i]! - days[i - 1]! > longGap };
  });
}

const economySeries = memoize((logbook: Logbook): Point[] =>
  placed(
    tanksByDate(logbook).map((tank, i, tanks) => ({
      fillUp: tank.end.newest,
      tank,
      value: approximateFuelPerDistance(tank),
      weight: Number(tank.distance),
      isInDoubt: logbook.doubts.tanks.has(tank),
      followsDroppedTank: i > 0 && tanks[i - 1]!.end !== tank.start,
    })),
  ),
);

const priceSeries = memoize((logbook: Logbook): Point[] =>
  placed(
    pricesByDate(logbook).map((fillUp) => ({
      fillUp,
      tank: null,
      value: approximateUnitPrice(fillUp),
      weight: Number(fillUp.volume),
      isInDoubt: logbook.doubts.prices.has(fillUp.id),
      followsDroppedTank: false,
    })),
  ),
);

export const daysOf = memoize((points: readonly Point[]) => points.map(({ fillUp }) => fillUp.date));

const slicesOf = memoize((_series: Point[]) => new Map<Day | null, Point[]>());

/** The points after a day, or all of them, in date order. The same question gives the same array. */
export function pointsOf(logbook: Logbook, measure: Measure, after: Day | null): Point[] {
  const series = (measure === 'economy' ? economySeries : priceSeries)(logbook);
  const slices = slicesOf(series);
  const from = after === null ? 0 : countLeading(series, ({ fillUp }) => fillUp.date <= after);
  if (!slices.has(after)) slices.set(after, series.slice(from));
  return slices.get(after)!;
}

/** The index of the point nearest in time to a share of the way from the first to the last. */
export function nearestInTime(points: readonly Point[], share: number): number {
  const time = points[0]!.time + share * (points[points.length - 1]!.time - points[0]!.time);
  const after = Math.min(
    countLeading(points, (point) => point.time < time),
    points.length - 1,
  );
  return after > 0 && time - points[after - 1]!.time < points[after]!.time - time ? after - 1 : after;
}

/** Where a point that was chosen among others is now: its own fill-up, or else the first on or after its day. */
export function indexOfChosen(points: readonly Point[], { fillUp: chosen }: Point): number {
  const own = points.findIndex(({ fillUp }) => fillUp.id === chosen.id);
  const next = countLeading(points, ({ fillUp }) => fillUp.date < chosen.date);
  return own >= 0 ? own : Math.min(next, points.length - 1);
}

/** The points that the value axis must span: those that are not in doubt, if they make a line. */
export const pointsOnScale = memoize((points: readonly Point[]) => {
  const sound = points.filter(({ isInDoubt }) => !isInDoubt);
  return sound.length > 1 ? sound : points;
});
