import type { Day } from '@/domain/numbers/days';
import { exactOfStored, ONE, whole, type Exact } from '@/domain/numbers/decimal';
import { ascending, countLeading } from '@/domain/numbers/order';

import type { FillUp } from './records';

// What a driver may enter, whether in an editor or in an imported file.

export const LIMITS = {
  odometer: { min: 0, max: whole(9_999_999) },
  volume: { min: 1, max: whole(1000) },
  price: { min: 1, max: whole(99_999_999) },
  cost: { min: 0, max: whole(99_999_999) },
  interval: { min: ONE, max: whole(9_999_999) },
  months: { min: ONE, max: whole(120) },
} as const satisfies Record<string, { min: Exact; max: Exact }>;

export type AmountKind = keyof typeof LIMITS;

/** In characters. An imported note is kept whole up to `importedNote`. */
export const TEXT_LIMITS = { name: 40, currency: 3, note: 200, importedNote: 10_000 } as const;

export function amountProblem(amount: Exact, kind: AmountKind): 'too small' | 'too large' | null {
  const { min, max } = LIMITS[kind];
  return amount < min ? 'too small' : amount > max ? 'too large' : null;
}

export function dayProblem(day: Day, today: Day): 'in the future' | 'too early' | null {
  return day > today ? 'in the future' : day < '1900' ? 'too early' : null;
}

export interface Reading {
  readonly date: Day;
  readonly odometer: Exact;
}

/** The spec's rule that the odometer increases with the date. Readings of one day may be in any order. */
export function contradicts(a: Reading, b: Reading): boolean {
  return a.date < b.date ? a.odometer >= b.odometer : a.date > b.date && a.odometer <= b.odometer;
}

export const byDate = (a: Reading, b: Reading) => ascending(a.date, b.date) || ascending(a.odometer, b.odometer);

/** Gives a test of whether a reading contradicts any of these. */
export function clashFinder(readings: readonly Reading[]): (reading: Reading) => boolean {
  const inOrder = [...readings].sort(byDate);
  const extremes = (list: Reading[], beats: (a: Exact, b: Exact) => boolean) => {
    let extreme = list[0]!;
    return list.map((reading) => (extreme = beats(reading.odometer, extreme.odometer) ? reading : extreme));
  };
  const highestUpTo = extremes(inOrder, (a, b) => a > b);
  const lowestFrom = extremes([...inOrder].reverse(), (a, b) => a < b).reverse();
  return (reading) => {
    const before = highestUpTo[countLeading(inOrder, ({ date }) => date < reading.date) - 1];
    const after = lowestFrom[countLeading(inOrder, ({ date }) => date <= reading.date)];
    return (!!before && contradicts(reading, before)) || (!!after && contradicts(reading, after));
  };
}

const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Half of a surrogate pair has no UTF-8 form, so it would come back from the database as other text. */
export function wellFormed(text: string): string {
  return text.replace(SURROGATES, (found) => (found.length === 2 ? found : '\uFFFD'));
}

export function readingsIn(fillUps: readonly FillUp[]): Reading[] {
  return fillUps.flatMap(({ date, odometer }) =>
    odometer === null ? [] : [{ date, odometer: exactOfStored(odometer) }],
  );
}
