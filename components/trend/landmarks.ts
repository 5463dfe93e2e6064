import { bestAndWorst, sumOfTanks } from '@/services/domain/tanks';
import { approximateFuelPerDistance, type FuelUse } from '@/services/domain/units';
import { memoize } from '@/utils/memoize';

import type { Point } from './series';

/** What a chart of tanks points out. */
export interface Landmarks {
  readonly best: Point;
  readonly worst: Point;
  readonly average: FuelUse;
  /** As a point's value. */
  readonly averageValue: number;
  readonly hasDoubts: boolean;
}

/** For tanks, of which there must be one. One in doubt has its own mark, and is never shown as the best or worst. */
export const landmarksOf = memoize((points: readonly Point[]): Landmarks => {
  const sound = points.filter(({ isInDoubt }) => !isInDoubt);
  const rivals = sound.length > 0 ? sound : points;
  const { best, worst } = bestAndWorst(rivals.map(({ tank }) => tank!));
  const average = sumOfTanks(points.map(({ tank }) => tank!))!;
  return {
    best: points.find(({ tank }) => tank === best)!,
    worst: points.find(({ tank }) => tank === worst)!,
    average,
    averageValue: approximateFuelPerDistance(average),
    hasDoubts: sound.length < points.length,
  };
});
