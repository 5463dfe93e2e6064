import type { Exact } from './decimal';
import { fromHundredths, isImpossiblePrice } from './price';
import { compare, difference, ratio, ratioOf, type Ratio } from './ratio';
import type { PriceEntry } from './records';

/** A price as it was typed. */
export interface TypedPrice {
  readonly value: Exact;
  /** For "1,234" or "1.234": the value with its mark read the other way. */
  readonly otherValue: Exact | null;
  /** Nothing says which way that mark is meant. */
  readonly isMarkOpen: boolean;
  /** How many were written. */
  readonly decimals: number;
  readonly sign: 'currency' | 'hundredths' | null;
}

/** One thing that a typed number can mean. */
export interface PriceReading {
  readonly entry: PriceEntry;
  /** The total, or the price per unit. */
  readonly amount: Exact;
  /** The number itself, which is a hundred times the amount if it is in pence or cents. */
  readonly number: Exact;
}

export interface PriceContext {
  /** The toggle's side. */
  readonly entry: PriceEntry;
  readonly volume: Exact | null;
  /** The price per unit at the nearest fill-up that has one. */
  readonly nearest: Ratio | null;
  readonly ceiling: Ratio | null;
}

/** The reading to take, or those to ask about: because another fits, the mark is open, or no fuel costs that. */
export type PriceVerdict = { readonly asTyped: PriceReading } & (
  | { readonly take: PriceReading }
  | { readonly ask: readonly PriceReading[]; readonly because: 'otherFits' | 'mark' | 'impossible' }
);

const QUARTER = ratio(25, 1);

export const isInHundredths = ({ amount, number }: PriceReading) => amount !== number;

/** As typed first, and those on the toggle's side before the others. */
function readingsOf({ value, otherValue, sign }: TypedPrice, entry: PriceEntry): PriceReading[] {
  const numbers = otherValue === null ? [value] : [value, otherValue];
  const plain = (side: PriceEntry) => numbers.map((number) => ({ entry: side, amount: number, number }));
  const hundredths = numbers.map((number): PriceReading => ({ entry: 'unit', amount: fromHundredths(number), number }));
  if (sign === 'hundredths') return hundredths;
  const perUnit = [...plain('unit'), ...(sign === 'currency' || otherValue !== null ? [] : hundredths)];
  return entry === 'unit' ? [...perUnit, ...plain('total')] : [...plain('total'), ...perUnit];
}

function unitPriceIn({ entry, amount }: PriceReading, volume: Exact | null): Ratio | null {
  return entry === 'unit' ? ratioOf(amount) : volume === null ? null : ratio(amount, volume);
}

export function fitsPrice(price: Ratio, nearest: Ratio): boolean {
  return compare(difference(price, nearest).percent, QUARTER) <= 0;
}

/** Those within a quarter of the nearest price, the closest first. */
function fitting(readings: readonly PriceReading[], { volume, nearest }: PriceContext): PriceReading[] {
  return readings
    .flatMap((reading) => {
      const price = unitPriceIn(reading, volume);
      return price && nearest && fitsPrice(price, nearest) ? [{ reading, ...difference(price, nearest) }] : [];
    })
    .sort((a, b) => compare(a.percent, b.percent))
    .map(({ reading }) => reading);
}

/**
 * Near 100 litres a number fits both as a total and in hundredths, and the price alone cannot tell them apart.
 * Pumps write hundredths with one decimal and totals with two or none, so a choice against that is asked about.
 */
function goesAgainstItsForm(choice: PriceReading, fits: readonly PriceReading[], { decimals }: TypedPrice): boolean {
  if (decimals === 1) return choice.entry === 'total' && isInHundredths(fits[0]!);
  return isInHundredths(choice) && fits.some(({ entry }) => entry === 'total');
}

/** What a typed price means. The manual states the rule under "Reading a price". */
export function readPrice(typed: TypedPrice, context: PriceContext): PriceVerdict {
  const { entry, volume, nearest, ceiling } = context;
  const readings = readingsOf(typed, entry);
  const asTyped = readings[0]!;
  // A total with no volume has no price per unit to judge it by.
  const canJudge = entry === 'unit' || volume !== null;

  const fits = canJudge ? fitting(readings, context) : [];
  const choice = fits.includes(asTyped) ? asTyped : fits[0]?.entry === entry ? fits[0] : null;
  if (choice && !goesAgainstItsForm(choice, fits, typed)) return { asTyped, take: choice };
  const lastOf = (others: PriceReading[]) => [...others.filter((other) => other !== asTyped), asTyped];
  if (fits.length > 0) return { asTyped, ask: lastOf(fits), because: 'otherFits' };
  if (typed.isMarkOpen) return { asTyped, ask: readings.slice(0, 2), because: 'mark' };

  const possible = readings.filter((reading) => {
    const price = unitPriceIn(reading, volume);
    return !price || !isImpossiblePrice(price, ceiling);
  });
  // An impossible total that no reading mends is more likely a slip in the volume, which is asked about on saving.
  const isOpen = !possible.includes(asTyped) && (entry === 'unit' || (!nearest && possible.length > 0));
  return isOpen ? { asTyped, ask: lastOf(possible), because: 'impossible' } : { asTyped, take: asTyped };
}
