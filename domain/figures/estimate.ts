import type { Fuel } from '@/domain/log/fuel';
import type { History } from '@/domain/log/history';
import type { Vehicle } from '@/domain/log/records';
import { stepsTo, stepTo, type Step } from '@/domain/log/steps';
import type { Stop, StopWithReading, Tank } from '@/domain/log/stops';
import { sumOf, type PricedPart } from '@/domain/log/tanks';
import { exact, type Exact } from '@/domain/numbers/decimal';
import { countLeading } from '@/domain/numbers/order';
import type { FuelUse } from '@/domain/numbers/units';

const STEPS_TO_ESTIMATE = 5;

/** For a driver who does not fill to the top: the fuel over the distance of some steps, less the missed. */
export interface Estimate extends FuelUse, Fuel {
  /** Where the first of them starts. */
  readonly from: StopWithReading;
  readonly fillUpCount: number;
  readonly missed: readonly Step[];
  readonly priced: PricedPart | null;
}

/** How many more steps it takes before these give an estimate. */
export const stepsToEstimate = (steps: readonly Step[]) =>
  STEPS_TO_ESTIMATE - steps.filter(({ isMissed }) => !isMissed).length;

export function estimateFrom(steps: readonly Step[]): Estimate | null {
  if (stepsToEstimate(steps) > 0) return null;
  const counted = steps.filter(({ isMissed }) => !isMissed);
  return {
    ...sumOf(counted),
    from: steps[0]!.start,
    fillUpCount: counted.reduce((count, step) => count + step.stopCount, 0),
    missed: steps.filter(({ isMissed }) => isMissed),
  };
}

/** How far out an estimate's fuel can be: the tank's capacity, or else the largest fill-up. */
export function tankfulOf({ tankCapacity }: Pick<Vehicle, 'tankCapacity'>, { stops }: History): Exact {
  return tankCapacity
    ? exact(tankCapacity)
    : stops.reduce<Exact>((most, { volume }) => (volume > most ? volume : most), 0);
}

function startOfEstimate({ tanks, readings }: History): StopWithReading | undefined {
  return tanks[tanks.length - 1]?.end ?? readings[0];
}

/** The steps since the last closed tank or, if there is none, since the first reading. */
export function stepsSinceLastTank(history: History): Step[] {
  const from = startOfEstimate(history);
  return from ? stepsTo(history, history.stops.slice(from.position + 1)) : [];
}

/** The estimate that was shown just before this tank replaced it. */
export function estimateEndedBy(history: History, tank: Tank): Estimate | null {
  const from = history.tanks[history.tanks.indexOf(tank) - 1]?.end ?? history.readings[0]!;
  return estimateFrom(stepsTo(history, history.stops.slice(from.position + 1, tank.end.position)));
}

/** Whether a stop lies in the stretch that the estimate is, or will be, taken from. */
export function isInEstimate(history: History, { position }: Stop): boolean {
  return position > (startOfEstimate(history)?.position ?? Infinity);
}

/**
 * Whether a stop’s fuel is added up in the estimate: it lies in that stretch, and no fill-up was missed on the way to
 * it.
 */
export function countsInEstimate(history: History, stop: Stop): boolean {
  const { readings } = history;
  const end = readings[countLeading(readings, ({ position }) => position < stop.position)];
  return isInEstimate(history, stop) && !(end ? stepTo(history, end)?.isMissed : stop.missedBefore);
}
