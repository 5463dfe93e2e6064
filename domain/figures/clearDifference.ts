import type { Tank } from '@/domain/log/stops';
import { sumOfTanks } from '@/domain/log/tanks';
import { exceeds } from '@/domain/numbers/outliers';
import { difference, type Ratio } from '@/domain/numbers/ratio';
import { approximateFuelPerDistance, fuelPerDistance } from '@/domain/numbers/units';

const FEWEST_TANKS = 6;
const LEAST_SHARE = 0.03;
const STANDARD_ERRORS = 2.5;

/** How much less or more fuel per distance some tanks used than others. */
export interface Difference {
  readonly isLower: boolean;
  readonly percent: Ratio;
  /** Null unless the difference is clear. */
  readonly verdict: 'better' | 'worse' | null;
}

function squaresAround(figure: number, tanks: readonly Tank[]): number {
  return tanks.reduce((total, tank) => total + (approximateFuelPerDistance(tank) - figure) ** 2, 0);
}

/** Each group must hold a tank. The difference is clear if it is large beside how much their tanks vary anyway. */
export function differenceBetween(tanks: readonly Tank[], others: readonly Tank[]): Difference {
  const [sum, otherSum] = [sumOfTanks(tanks)!, sumOfTanks(others)!];
  const [figure, otherFigure] = [approximateFuelPerDistance(sum), approximateFuelPerDistance(otherSum)];
  const count = tanks.length + others.length;
  const variance = (squaresAround(figure, tanks) + squaresAround(otherFigure, others)) / (count - 2);
  const standardError = Math.sqrt(variance * (1 / tanks.length + 1 / others.length));
  const apart = Math.abs(figure - otherFigure);
  const isClear =
    count >= FEWEST_TANKS && exceeds(apart, Math.max(LEAST_SHARE * otherFigure, STANDARD_ERRORS * standardError));
  const { isLower, percent } = difference(fuelPerDistance(sum), fuelPerDistance(otherSum));
  return { isLower, percent, verdict: isClear ? (isLower ? 'better' : 'worse') : null };
}
