import { dayNumber, type Day } from '@/services/domain/days';
import { isAboutPrice } from '@/services/domain/doubts';
import { LONG_GAP } from '@/services/domain/longGaps';
import { ascending, countLeading } from '@/services/domain/order';
import { approximateUnitPrice } from '@/services/domain/price';
import type { FillUp } from '@/services/domain/records';
import { fillUpsOf } from '@/services/domain/stops';
import type { Tank } from '@/services/domain/tanks';
import { inDateOrder } from '@/services/domain/trend';
import { approximateFuelPerDistance } from '@/services/domain/units';
import type { Logbook } from '@/services/store/derive';
import { memoize } from '@/utils/memoize';

export type Measure = 'economy' | 'price';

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
  /** Far from its neighbours, whether or not the driver has confirmed it. It does not stretch the axis. */
  readonly isWild: boolean;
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

function wildIds({ allDoubts }: Logbook, measure: Measure): Set<string> {
  const relevant = allDoubts.filter((doubt) => (measure === 'price' ? isAboutPrice(doubt) : 'tank' in doubt));
  return new Set(relevant.map(({ fillUp }) => fillUp.id));
}

export const tanksByDate = memoize(({ history }: Logbook) => inDateOrder(history.tanks));

const economySeries = memoize((logbook: Logbook): Point[] => {
  const wild = wildIds(logbook, 'economy');
  return placed(
    tanksByDate(logbook).map((tank, i, tanks) => ({
      fillUp: tank.end.newest,
      tank,
      value: approximateFuelPerDistance(tank),
      weight: Number(tank.distance),
      isWild: wild.has(tank.end.newest.id),
      isInDoubt: logbook.doubts.tanks.has(tank),
      followsDroppedTank: i > 0 && tanks[i - 1]!.end !== tank.start,
    })),
  );
});

const priceSeries = memoize((logbook: Logbook): Point[] => {
  const wild = wildIds(logbook, 'price');
  const priced = fillUpsOf(logbook.history.stops).filter(({ totalCost }) => totalCost !== null);
  return placed(
    priced
      .sort((a, b) => ascending(a.date, b.date))
      .map((fillUp) => ({
        fillUp,
        tank: null,
        value: approximateUnitPrice(fillUp),
        weight: Number(fillUp.volume),
        isWild: wild.has(fillUp.id),
        isInDoubt: wild.has(fillUp.id) && !fillUp.isConfirmed,
        followsDroppedTank: false,
      })),
  );
});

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
