import type { FillUp } from './records';
import { countBelow, groupStops, type Stop, type Tank } from './stops';
import type { Run } from './units';

/** Partial stops after the last full one. */
export interface Waiting extends Run {
  readonly fillUpCount: number;
}

/** One vehicle's fill-ups as stops and closed tanks, both by rising odometer. */
export interface History {
  readonly stops: readonly Stop[];
  readonly tanks: readonly Tank[];
  readonly waiting: Waiting | null;
  /** Whether the next full fill-up closes a tank. If not, it starts the count. */
  readonly hasBaseline: boolean;
}

function closeTank(start: Stop, partials: readonly Stop[], end: Stop): Tank {
  let { volume, cost } = end;
  for (const partial of partials) {
    volume += partial.volume;
    cost += partial.cost;
  }
  const tank = { start, end, distance: end.odometer - start.odometer, volume, cost };
  for (const partial of partials) {
    partial.role = 'inClosedTank';
    partial.tank = tank;
  }
  end.role = 'closesTank';
  end.tank = tank;
  return tank;
}

function waitingOf(partials: readonly Stop[], baseline: Stop | null): Waiting | null {
  const last = partials[partials.length - 1];
  if (!last) return null;
  return {
    distance: last.odometer - (baseline ?? partials[0]!).odometer,
    volume: partials.reduce((sum, stop) => sum + stop.volume, 0n),
    fillUpCount: partials.reduce((count, stop) => count + stop.fillUps.length, 0),
  };
}

export function buildHistory(fillUps: readonly FillUp[]): History {
  const stops = groupStops(fillUps);
  const tanks: Tank[] = [];
  let baseline: Stop | null = null;
  let hasStarted = false;
  let partials: Stop[] = [];

  for (const stop of stops) {
    if (stop.missedBefore && baseline) {
      for (const partial of partials) partial.role = 'inDroppedTank';
      partials = [];
      baseline = null;
    }
    if (stop.isFull) {
      if (baseline) tanks.push(closeTank(baseline, partials, stop));
      else stop.role = hasStarted ? 'baselineAfterMissed' : 'baseline';
      baseline = stop;
      hasStarted = true;
      if (partials.length > 0) partials = [];
    } else {
      stop.role = baseline ? 'inOpenTank' : hasStarted ? 'inDroppedTank' : 'beforeBaseline';
      partials.push(stop);
    }
  }
  return { stops, tanks, waiting: waitingOf(partials, baseline), hasBaseline: baseline !== null };
}

/** The stops behind a tank's figure: the one it starts from, then those whose fuel it holds. */
export function stopsOfTank({ stops }: History, tank: Tank): Stop[] {
  return stops.slice(countBelow(stops, tank.start.odometer), countBelow(stops, tank.end.odometer) + 1);
}
