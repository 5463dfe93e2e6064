import { monthOf, yearOf } from './days';
import { add, subtract, sum, type Exact } from './decimal';
import { sumOfTanks, type TankSum } from './figures';
import type { History } from './history';
import { fuelBetween } from './ledger';
import { ascending } from './order';

/** A month or a year. Spend belongs to the fill-up's date, and a tank to the date that closes it. */
export interface Period {
  /** "2026-03" or "2026". */
  readonly name: string;
  fillUpCount: number;
  unpriced: number;
  /** Of the fill-ups that have a price. */
  spend: Exact;
  /** From the highest reading before it to its own highest, so that periods add up to the lifetime distance. */
  distance: Exact;
}

export interface Month extends Period {
  /** Where its fill-ups lie in the ledger. That is one stretch, unless a restored log has its dates out of order. */
  readonly stretches: { readonly from: number; readonly to: number }[];
}

export interface Year extends Period {
  readonly average: TankSum | null;
  /** January to December. Undefined for a month without fill-ups. */
  readonly months: readonly (Period | undefined)[];
}

/** The months that have fill-ups, by name, oldest first. */
export type Months = ReadonlyMap<string, Month>;

export function monthsOf({ ledger }: History): Months {
  const { fillUps, odometers } = ledger;
  const found = new Map<string, Month>();
  for (let from = 0, to = 0; from < fillUps.length; from = to) {
    const name = monthOf(fillUps[from]!.date);
    while (to < fillUps.length && fillUps[to]!.date.startsWith(name)) to++;
    const month = found.get(name) ?? { name, fillUpCount: 0, unpriced: 0, spend: 0, distance: 0, stretches: [] };
    const { cost, unpriced } = fuelBetween(ledger, from, to);
    month.fillUpCount += to - from;
    month.unpriced += unpriced;
    month.spend = add(month.spend, cost);
    month.stretches.push({ from, to });
    found.set(name, month);
  }

  const months = [...found.values()].sort((a, b) => ascending(a.name, b.name));
  let reached = odometers[0] ?? 0;
  for (const month of months) {
    const highest = odometers[month.stretches[month.stretches.length - 1]!.to - 1]!;
    if (highest <= reached) continue;
    month.distance = subtract(highest, reached);
    reached = highest;
  }
  return new Map(months.map((month) => [month.name, month]));
}

/** The years that have fill-ups, oldest first. */
export function yearsOf(months: Months): string[] {
  return [...new Set([...months.keys()].map(yearOf))];
}

export function monthNamesOf(year: string): string[] {
  return Array.from({ length: 12 }, (_, i) => `${year}-${String(i + 1).padStart(2, '0')}`);
}

export function yearFigures(history: History, months: Months, name: string): Year {
  const ofYear = monthNamesOf(name).map((month) => months.get(month));
  const logged = ofYear.filter((month) => month !== undefined);
  const tanks = logged
    .flatMap((month) => month.stretches)
    .flatMap(({ from, to }) => history.tanks(history.tanksBefore(from), history.tanksBefore(to)));
  return {
    name,
    fillUpCount: logged.reduce((total, month) => total + month.fillUpCount, 0),
    unpriced: logged.reduce((total, month) => total + month.unpriced, 0),
    spend: sum(logged.map((month) => month.spend)),
    distance: sum(logged.map((month) => month.distance)),
    average: sumOfTanks(tanks),
    months: ofYear,
  };
}

/** Null if none of its fill-ups has a price. */
export function spendOf({ spend, unpriced, fillUpCount }: Period): Exact | null {
  return unpriced < fillUpCount ? spend : null;
}
