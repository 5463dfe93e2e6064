import { bestAndWorst, sumOfTanks } from '@/domain/log/tanks';
import { approximateFuelPerDistance, usesMoreFuel, type FuelUse } from '@/domain/numbers/units';
import { memoize } from '@/utils/memoize';

import { pointsOnScale, type Point } from './series';

/** What a chart of tanks points out. */
export interface Landmarks {
  readonly best: Point;
  readonly worst: Point;
  readonly average: FuelUse;
  /** As a point's value. Null if tanks in doubt have pulled it off the scale. */
  readonly averageValue: number | null;
  /** Undefined if no tank is in doubt, and null if all are. */
  readonly averageWithoutDoubts: FuelUse | null | undefined;
}

/** For tanks, of which there must be one. Over all time these are the figures on Stats, in doubt or not. */
export const landmarksOf = memoize((points: readonly Point[]): Landmarks => {
  const tanks = points.map(({ tank }) => tank!);
  const { best, worst } = bestAndWorst(tanks);
  const average = sumOfTanks(tanks)!;
  const sound = tanks.filter((_, i) => !points[i]!.isInDoubt);
  const onScale = pointsOnScale(points);
  const isOnScale =
    onScale.some(({ tank }) => !usesMoreFuel(tank!, average)) &&
    onScale.some(({ tank }) => !usesMoreFuel(average, tank!));
  return {
    best: points[tanks.indexOf(best)]!,
    worst: points[tanks.indexOf(worst)]!,
    average,
    averageValue: isOnScale ? approximateFuelPerDistance(average) : null,
    averageWithoutDoubts: sound.length < tanks.length ? sumOfTanks(sound) : undefined,
  };
});
