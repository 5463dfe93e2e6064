import { monthOf, yearOf, type Day } from './days';
import type { Exact } from './decimal';
import { fuelOf, totalFuel } from './fuel';
import type { History } from './history';
import type { FillUp } from './records';
import { stepsTo } from './steps';
import { hasReading } from './stops';
import { sumOfTanks, totalDistance, type TankSum } from './tanks';

/** A month or a year. Spend belongs to the fill-up's date, and a tank or a step to the date that ends it. */
export interface Period {
  /** "2026-03" or "2026". */
  readonly name: string;
  /** Null if none of its fill-ups has a price. */
  readonly spend: Exact | null;
  readonly unpriced: number;
  /** Null if it has no reading. With `notLogged`, periods add up to the lifetime. */
  readonly distance: Exact | null;
  /** A missed step that began in an earlier period. Nobody knows how much of it was driven in this one. */
  readonly notLogged: { readonly distance: Exact; readonly since: Day } | null;
  readonly average: TankSum | null;
}

/** The fill-ups of each month that has any, by its name. */
export type Months = ReadonlyMap<string, readonly FillUp[]>;

export function monthsOf({ fillUps }: History): Months {
  const months = new Map<string, FillUp[]>();
  for (const fillUp of fillUps) {
    const name = monthOf(fillUp.date);
    const others = months.get(name);
    if (others) others.push(fillUp);
    else months.set(name, [fillUp]);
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

export function periodFigures(history: History, name: string): Period {
  const isWithin = ({ date }: { date: Day }) => date.startsWith(name);
  const { cost, unpriced } = totalFuel(history.fillUps.filter(isWithin).map(fuelOf));
  const stops = history.stops.filter(isWithin);
  const steps = stepsTo(history, stops);
  const gap = steps.find(({ isMissed, start }) => isMissed && start.date < name);
  return {
    name,
    spend: cost || null,
    unpriced,
    distance: stops.some(hasReading) ? totalDistance(steps.filter((step) => step !== gap)) : null,
    notLogged: gap ? { distance: gap.distance, since: gap.start.date } : null,
    average: sumOfTanks(stops.flatMap(({ role, tank }) => (role === 'closesTank' ? [tank!] : []))),
  };
}
