import { totalFuel, type Fuel } from '@/domain/log/fuel';
import type { History } from '@/domain/log/history';
import { stepsTo, stepTo, type Step } from '@/domain/log/steps';
import type { Stop, StopWithReading, Tank } from '@/domain/log/stops';
import { totalDistance } from '@/domain/log/tanks';
import { countLeading } from '@/domain/numbers/order';
import { ratio, type Ratio } from '@/domain/numbers/ratio';
import type { FuelUse } from '@/domain/numbers/units';

export const STEPS_TO_ESTIMATE = 5;

/** For a driver who does not fill to the top: the fuel over the distance of the steps since `from`, less the missed. */
export interface Estimate extends FuelUse, Fuel {
  /** The end of the last closed tank or, if there is none, the first reading. */
  readonly from: StopWithReading;
  readonly stepCount: number;
  readonly fillUpCount: number;
  readonly missed: readonly Step[];
  readonly costPerDistance: Ratio | null;
}

function startOfEstimate({ tanks, readings }: History): StopWithReading | undefined {
  return tanks[tanks.length - 1]?.end ?? readings[0];
}

/** The estimate from the steps so far, even if they are too few to show it. */
export function estimateSoFar(history: History): Estimate | null {
  const from = startOfEstimate(history);
  return from ? estimateBetween(history, from, history.stops.length) : null;
}

/** The estimate that was shown just before this tank replaced it. */
export function estimateEndedBy(history: History, tank: Tank): Estimate | null {
  const from = history.tanks[history.tanks.indexOf(tank) - 1]?.end ?? history.readings[0]!;
  const estimate = estimateBetween(history, from, tank.end.position);
  return estimate.stepCount >= STEPS_TO_ESTIMATE ? estimate : null;
}

function estimateBetween(history: History, from: StopWithReading, untilPosition: number): Estimate {
  const steps = stepsTo(history, history.stops.slice(from.position + 1, untilPosition));
  const counted = steps.filter(({ isMissed }) => !isMissed);
  const fuel = totalFuel(counted);
  const distance = totalDistance(counted);
  return {
    ...fuel,
    from,
    distance,
    stepCount: counted.length,
    fillUpCount: counted.reduce((count, step) => count + step.stopCount, 0),
    missed: steps.filter(({ isMissed }) => isMissed),
    costPerDistance: fuel.unpriced === 0 && distance > 0 ? ratio(fuel.cost, distance) : null,
  };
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
