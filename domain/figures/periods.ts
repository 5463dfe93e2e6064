import { fuelOf, totalFuel, type Fuel } from '@/domain/log/fuel';
import type { History } from '@/domain/log/history';
import type { FillUp } from '@/domain/log/records';
import { stepsTo } from '@/domain/log/steps';
import { fillUpsAt, hasReading, type Stop, type StopWithReading, type Tank } from '@/domain/log/stops';
import { sumOfTanks, totalDistance, type TankSum } from '@/domain/log/tanks';
import { runsByMonth, yearOf, type Day } from '@/domain/numbers/days';
import type { Exact } from '@/domain/numbers/decimal';

import { estimateFrom, type Estimate } from './estimate';

/** The name of the period that holds every day. */
export const ALL_TIME = '';

/** Fuel and spend belong to the fill-up's date, and a tank or a step to the date that ends it. */
export interface Period {
  /** What its dates start with: "2026-03", "2026" or `ALL_TIME`. */
  readonly name: string;
  readonly fillUpCount: number;
  readonly volume: Exact;
  /** Null if none of its fill-ups has a price. */
  readonly spend: Exact | null;
  readonly unpriced: number;
  /** Null if it has no reading. With `notLogged`, periods add up to the lifetime. */
  readonly driven: {
    readonly distance: Exact;
    /** Usually the last reading before it. */
    readonly opening: StopWithReading;
    readonly closing: StopWithReading;
  } | null;
  /** A missed step that began in an earlier period. Nobody knows how much of it was driven in this one. */
  readonly notLogged: { readonly distance: Exact; readonly since: Day } | null;
  /** The distance of the other missed steps, which counts here although some of its fuel is in no fill-up. */
  readonly missedDistance: Exact;
  readonly tanks: readonly Tank[];
  readonly average: TankSum | null;
  /** From its own steps, where it has no tank. */
  readonly estimate: Estimate | null;
}

/** The fill-ups of each month that has any, by its name. */
export type Months = ReadonlyMap<string, readonly FillUp[]>;

export function monthsOf({ fillUps }: History): Months {
  const months = new Map<string, FillUp[]>();
  for (const { month, items } of runsByMonth(fillUps)) {
    const earlier = months.get(month);
    if (earlier) for (const fillUp of items) earlier.push(fillUp);
    else months.set(month, items);
  }
  return months;
}

/** The years that have fill-ups, oldest first. */
export function yearsOf(months: Months): string[] {
  return [...new Set([...months.keys()].map(yearOf))].sort();
}

export function monthNamesOf(year: string): string[] {
  return Array.from({ length: 12 }, (_, i) => `${year}-${String(i + 1).padStart(2, '0')}`);
}

function figuresOf(history: History, name: string, stops: readonly Stop[], bought: readonly Fuel[]): Period {
  const { volume, cost, unpriced } = totalFuel(bought);
  const own = stops.filter(hasReading);
  const steps = stepsTo(history, own);
  const gap = steps.find(({ isMissed, start }) => isMissed && start.date < name);
  const counted = steps.filter((step) => step !== gap);
  const closing = own[own.length - 1];
  const tanks = own.filter(({ role }) => role === 'closesTank').map(({ tank }) => tank!);
  return {
    name,
    fillUpCount: bought.length,
    volume,
    spend: cost || null,
    unpriced,
    driven: closing ? { distance: totalDistance(counted), opening: counted[0]?.start ?? closing, closing } : null,
    notLogged: gap ? { distance: gap.distance, since: gap.start.date } : null,
    missedDistance: totalDistance(counted.filter(({ isMissed }) => isMissed)),
    tanks,
    average: sumOfTanks(tanks),
    estimate: tanks.length === 0 ? estimateFrom(steps) : null,
  };
}

/** For a period with no fill-up. */
export function emptyPeriod(name: string): Period {
  return {
    name,
    fillUpCount: 0,
    volume: 0,
    spend: null,
    unpriced: 0,
    driven: null,
    notLogged: null,
    missedDistance: 0,
    tanks: [],
    average: null,
    estimate: null,
  };
}

/** The periods that have fill-ups, by the name that `nameOf` gives their days. */
export function periodsOf(history: History, nameOf: (day: Day) => string): ReadonlyMap<string, Period> {
  const groups = new Map<string, { stops: Stop[]; bought: Fuel[] }>();
  function groupOf(day: Day) {
    const name = nameOf(day);
    if (!groups.has(name)) groups.set(name, { stops: [], bought: [] });
    return groups.get(name)!;
  }
  for (const stop of history.stops) {
    const { stops, bought } = groupOf(stop.date);
    stops.push(stop);
    // The payments at one stop can have different dates.
    if (stop.earlier.length === 0) bought.push(stop);
    else for (const fillUp of fillUpsAt(stop)) groupOf(fillUp.date).bought.push(fuelOf(fillUp));
  }
  return new Map([...groups].map(([name, { stops, bought }]) => [name, figuresOf(history, name, stops, bought)]));
}
