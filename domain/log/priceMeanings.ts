import type { Exact } from '@/domain/numbers/decimal';
import { compare, difference, ratio, ratioOf, type Ratio } from '@/domain/numbers/ratio';

import { fromHundredths, isImpossiblePrice } from './price';
import type { PriceEntry } from './records';

/** A price as it was typed. */
export interface TypedPrice {
  readonly value: Exact;
  /** For "1,234" or "1.234": the value with its separator read the other way. */
  readonly otherValue: Exact | null;
  /** Nothing says which way that separator is meant. */
  readonly isSeparatorUnclear: boolean;
  /** How many were written. */
  readonly decimals: number;
  readonly sign: 'currency' | 'hundredths' | null;
}

/** One thing that a typed number can mean. */
export interface PriceMeaning {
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

/** The meaning to take, or those to ask about: because another fits, the separator is open, or no fuel costs that. */
export type PriceVerdict = { readonly asTyped: PriceMeaning } & (
  | { readonly take: PriceMeaning }
  | { readonly ask: readonly PriceMeaning[]; readonly because: 'otherFits' | 'separator' | 'impossible' }
);

const QUARTER = ratio(25, 1);

export const isInHundredths = ({ amount, number }: PriceMeaning) => amount !== number;

/** As typed first, and those on the toggle's side before the others. */
function meaningsOf({ value, otherValue, sign }: TypedPrice, entry: PriceEntry): PriceMeaning[] {
  const numbers = otherValue === null ? [value] : [value, otherValue];
  const plain = (side: PriceEntry) => numbers.map((number) => ({ entry: side, amount: number, number }));
  const hundredths = numbers.map((number): PriceMeaning => ({ entry: 'unit', amount: fromHundredths(number), number }));
  if (sign === 'hundredths') return hundredths;
  const perUnit = [...plain('unit'), ...(sign === 'currency' || otherValue !== null ? [] : hundredths)];
  return entry === 'unit' ? [...perUnit, ...plain('total')] : [...plain('total'), ...perUnit];
}

function unitPriceIn({ entry, amount }: PriceMeaning, volume: Exact | null): Ratio | null {
  return entry === 'unit' ? ratioOf(amount) : volume === null ? null : ratio(amount, volume);
}

export function fitsPrice(price: Ratio, nearest: Ratio): boolean {
  return compare(difference(price, nearest).percent, QUARTER) <= 0;
}

/** Those within a quarter of the nearest price, the closest first. */
function fitting(meanings: readonly PriceMeaning[], { volume, nearest }: PriceContext): PriceMeaning[] {
  return meanings
    .flatMap((meaning) => {
      const price = unitPriceIn(meaning, volume);
      return price && nearest && fitsPrice(price, nearest) ? [{ meaning, ...difference(price, nearest) }] : [];
    })
    .sort((a, b) => compare(a.percent, b.percent))
    .map(({ meaning }) => meaning);
}

/**
 * Near 100 litres a number fits both as a total and in hundredths, and the price alone cannot tell them apart.
 * Pumps write hundredths with one decimal and totals with two or none, so a choice against that is asked about.
 */
function goesAgainstItsForm(choice: PriceMeaning, fits: readonly PriceMeaning[], { decimals }: TypedPrice): boolean {
  if (decimals === 1) return choice.entry === 'total' && isInHundredths(fits[0]!);
  return isInHundredths(choice) && fits.some(({ entry }) => entry === 'total');
}

/** What a typed price means. docs/rules.md states the rule under "Reading a price". */
export function readPrice(typed: TypedPrice, context: PriceContext): PriceVerdict {
  const { entry, volume, nearest, ceiling } = context;
  const meanings = meaningsOf(typed, entry);
  const asTyped = meanings[0]!;
  // A total with no volume has no price per unit to judge it by.
  const canJudge = entry === 'unit' || volume !== null;

  const fits = canJudge ? fitting(meanings, context) : [];
  const choice = fits.includes(asTyped) ? asTyped : fits[0]?.entry === entry ? fits[0] : null;
  if (choice && !goesAgainstItsForm(choice, fits, typed)) return { asTyped, take: choice };
  const lastOf = (others: PriceMeaning[]) => [...others.filter((other) => other !== asTyped), asTyped];
  if (fits.length > 0) return { asTyped, ask: lastOf(fits), because: 'otherFits' };
  if (typed.isSeparatorUnclear) return { asTyped, ask: meanings.slice(0, 2), because: 'separator' };

  const possible = meanings.filter((meaning) => {
    const price = unitPriceIn(meaning, volume);
    return !price || !isImpossiblePrice(price, ceiling);
  });
  // An impossible total that no meaning mends is more likely a slip in the volume, which is asked about on saving.
  const isOpen = !possible.includes(asTyped) && (entry === 'unit' || (!nearest && possible.length > 0));
  return isOpen ? { asTyped, ask: lastOf(possible), because: 'impossible' } : { asTyped, take: asTyped };
}
