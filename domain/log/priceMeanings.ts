import { ONE, type Exact } from '@/domain/numbers/decimal';
import { ascending } from '@/domain/numbers/order';
import { exceeds } from '@/domain/numbers/outliers';
import { approximate, type Ratio } from '@/domain/numbers/ratio';

import { timesOff, type PriceRange } from './currencies';
import { fromHundredths } from './price';

// What a typed price means. docs/rules.md states the rule under "Reading a price".

export const PRICE_ROWS = ['unit', 'total'] as const;
export type PriceRow = (typeof PRICE_ROWS)[number];

export const otherRow = (row: PriceRow): PriceRow => (row === 'unit' ? 'total' : 'unit');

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
  readonly row: PriceRow;
  /** The total, or the price per unit. */
  readonly amount: Exact;
  readonly isInHundredths: boolean;
}

/** What a price per unit is held against. */
export interface UsualPrice extends PriceRange {
  /** How many times too high or too low a price can be, and still be usual. */
  readonly leeway: number;
}

/** The nearest fill-up's price or, with none, the currency's range. */
export function usualPrice(nearest: Ratio | null, range: PriceRange | null): UsualPrice | null {
  if (nearest) return { low: approximate(nearest), high: approximate(nearest), leeway: 1.25 };
  return range && { ...range, leeway: 1 };
}

export interface PriceContext {
  /** Where it was typed. */
  readonly row: PriceRow;
  readonly volume: Exact | null;
  readonly usual: UsualPrice | null;
}

/** A question offers the meanings that are at most this many times off. */
const MOST_OFF_TO_OFFER = 3;

/** As typed comes first. */
function meaningsOf({ value, otherValue, sign }: TypedPrice, row: PriceRow): PriceMeaning[] {
  const hundredths: PriceMeaning = { row: 'unit', amount: fromHundredths(value), isInHundredths: true };
  if (sign === 'hundredths') return [hundredths];
  const amounts = otherValue === null ? [value] : [value, otherValue];
  const plain = [row, otherRow(row)].flatMap((one) =>
    amounts.map((amount) => ({ row: one, amount, isInHundredths: false })),
  );
  return sign === 'currency' || otherValue !== null ? plain : [...plain, hundredths];
}

export const asTyped = (typed: TypedPrice, row: PriceRow) => meaningsOf(typed, row)[0]!;

/** Null if there is nothing to judge it by: no usual price, or a total with no volume. */
function howFarOff({ row, amount }: PriceMeaning, { volume, usual }: PriceContext): number | null {
  const quantity = row === 'unit' ? ONE : volume;
  return usual && quantity ? timesOff(Number(amount) / Number(quantity), usual) : null;
}

export function isUsual(meaning: PriceMeaning, context: PriceContext): boolean {
  return !!context.usual && !exceeds(howFarOff(meaning, context) ?? 1, context.usual.leeway);
}

/** A pump writes hundredths with one decimal, and a total with two. */
function looksLikeOtherRow(
  { decimals }: TypedPrice,
  meanings: readonly PriceMeaning[],
  context: PriceContext,
): boolean {
  const usual = meanings.filter((meaning) => isUsual(meaning, context));
  const areBothUsual = usual.some(({ isInHundredths }) => isInHundredths) && usual.some(({ row }) => row === 'total');
  return areBothUsual && decimals === (context.row === 'unit' ? 2 : 1);
}

export function readPrice(typed: TypedPrice, context: PriceContext): { take: PriceMeaning } | { ask: PriceMeaning[] } {
  const meanings = meaningsOf(typed, context.row);
  const [literal, ...rest] = meanings as [PriceMeaning, ...PriceMeaning[]];
  const off = (meaning: PriceMeaning) => howFarOff(meaning, context) ?? Infinity;
  const [closest, runnerUp] = [...rest].sort((a, b) => ascending(off(a), off(b)));
  const offered = rest.filter((meaning) => isUsual(meaning, context) || !exceeds(off(meaning), MOST_OFF_TO_OFFER));
  const question = { ask: [...offered.sort((a, b) => ascending(off(a), off(b))), literal] };

  if (looksLikeOtherRow(typed, meanings, context)) return question;
  if (off(literal) === Infinity)
    return typed.isSeparatorUnclear && rest[0] ? { ask: [literal, rest[0]] } : { take: literal };
  if (isUsual(literal, context) || !closest || exceeds(off(closest), off(literal))) return { take: literal };
  const isAlone = !runnerUp || exceeds(off(runnerUp), off(closest));
  return isAlone && isUsual(closest, context) && closest.row === context.row ? { take: closest } : question;
}
