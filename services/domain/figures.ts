import { daysBetween, type Day } from './days';
import { ONE, type Exact } from './decimal';
import { ratio, type Ratio } from './ratio';
import type { Stop, Tank } from './stops';
import type { History } from './tanks';
import { isThirstier, type Run } from './units';

export const DAYS_TO_PROJECT = 14;
export const DAYS_IN_YEAR = 365;

/** The closed tanks taken together. As a `Run`, this is the lifetime average. */
export interface Lifetime extends Run {
  readonly tankCount: number;
  readonly cost: Exact;
  readonly costPerDistance: Ratio;
  readonly latest: Tank;
  readonly best: Tank;
  readonly worst: Tank;
}

/** Fuel that belongs to no closed tank. */
export interface Uncounted {
  volume: Exact;
  cost: Exact;
}

/** Every logged fill-up taken together, whatever its role. */
export interface Totals {
  readonly fillUpCount: number;
  readonly spend: Exact;
  readonly leftOut: Record<'baseline' | 'missed' | 'open', Uncounted>;
  readonly firstStop: Stop;
  readonly lastStop: Stop;
  /** Zero while there is only one stop. */
  readonly distance: Exact;
  readonly firstDay: Day;
  readonly lastDay: Day;
  readonly days: number;
  readonly spendAfterFirst: Exact;
  readonly yearly: Ratio | null;
}

/** Each figure, unrounded, with the amounts that it was worked out from. */
export interface Figures {
  readonly lifetime: Lifetime | null;
  readonly totals: Totals | null;
}

function lifetimeOf(tanks: readonly Tank[]): Lifetime | null {
  const latest = tanks[tanks.length - 1];
  if (!latest) return null;
  let distance = 0n;
  let volume = 0n;
  let cost = 0n;
  let best = latest;
  let worst = latest;
  // Newest first, so that of equal tanks the latest is kept.
  for (let i = tanks.length - 1; i >= 0; i--) {
    const tank = tanks[i]!;
    distance += tank.distance;
    volume += tank.volume;
    cost += tank.cost;
    if (isThirstier(best, tank)) best = tank;
    else if (isThirstier(tank, worst)) worst = tank;
  }
  const costPerDistance = ratio(cost, distance);
  return { tankCount: tanks.length, distance, volume, cost, costPerDistance, latest, best, worst };
}

const LEFT_OUT_AS = {
  baseline: 'baseline',
  beforeBaseline: 'baseline',
  baselineAfterMissed: 'missed',
  inDroppedTank: 'missed',
  inOpenTank: 'open',
} as const;

function totalsOf(stops: readonly Stop[], costOfTanks: Exact): Totals | null {
  const firstStop = stops[0];
  const lastStop = stops[stops.length - 1];
  if (!firstStop || !lastStop) return null;

  const none = (): Uncounted => ({ volume: 0n, cost: 0n });
  const leftOut = { baseline: none(), missed: none(), open: none() };
  let spend = costOfTanks;
  let fillUpCount = 0;
  let firstDay = firstStop.fillUps[0]!.date;
  let lastDay = firstDay;
  for (const stop of stops) {
    fillUpCount += stop.fillUps.length;
    // A restored log need not have its dates in odometer order.
    for (const { date } of stop.fillUps) {
      if (date > lastDay) lastDay = date;
      else if (date < firstDay) firstDay = date;
    }
    if (stop.role === 'closesTank' || stop.role === 'inClosedTank') continue;
    const uncounted = leftOut[LEFT_OUT_AS[stop.role]];
    uncounted.volume += stop.volume;
    uncounted.cost += stop.cost;
    spend += stop.cost;
  }

  const distance = lastStop.odometer - firstStop.odometer;
  const days = daysBetween(firstDay, lastDay);
  const spendAfterFirst = spend - firstStop.cost;
  const canProject = distance > 0n && days >= DAYS_TO_PROJECT;
  const yearly = canProject ? ratio(spendAfterFirst * BigInt(DAYS_IN_YEAR), BigInt(days) * ONE) : null;
  return {
    fillUpCount,
    spend,
    leftOut,
    firstStop,
    lastStop,
    distance,
    firstDay,
    lastDay,
    days,
    spendAfterFirst,
    yearly,
  };
}

export function computeFigures(history: History): Figures {
  const lifetime = lifetimeOf(history.tanks);
  return { lifetime, totals: totalsOf(history.stops, lifetime?.cost ?? 0n) };
}

/** How much more or less fuel per distance a run used than a reference, in percent. */
export function compareFuelUse(run: Run, reference: Run): { isBetter: boolean; percent: Ratio } {
  const used = run.volume * reference.distance;
  const usual = reference.volume * run.distance;
  const isBetter = used < usual;
  return { isBetter, percent: ratio(100n * (isBetter ? usual - used : used - usual), usual) };
}
