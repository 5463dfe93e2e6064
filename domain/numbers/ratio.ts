import { fromBigInt, ONE, PLACES, type Exact } from './decimal';
import { ascending } from './order';

/** An unrounded result. Its denominator is always positive. */
export interface Ratio {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

export function ratio(numerator: Exact, denominator: Exact): Ratio {
  return { numerator: BigInt(numerator), denominator: BigInt(denominator) };
}

export function ratioOf(amount: Exact): Ratio {
  return ratio(amount, ONE);
}

export function plus(a: Ratio, b: Ratio): Ratio {
  return ratio(a.numerator * b.denominator + b.numerator * a.denominator, a.denominator * b.denominator);
}

export function times(a: Ratio, b: Ratio): Ratio {
  return { numerator: a.numerator * b.numerator, denominator: a.denominator * b.denominator };
}

export function dividedBy(a: Ratio, b: Ratio): Ratio {
  return { numerator: a.numerator * b.denominator, denominator: a.denominator * b.numerator };
}

export function compare(a: Ratio, b: Ratio): number {
  return ascending(a.numerator * b.denominator, b.numerator * a.denominator);
}

/** How far a value lies from a reference, in percent of the reference, and on which side. */
export function difference(value: Ratio, reference: Ratio): { isLower: boolean; percent: Ratio } {
  const { numerator, denominator } = dividedBy(value, reference);
  const isLower = numerator < denominator;
  return { isLower, percent: ratio(100n * (isLower ? denominator - numerator : numerator - denominator), denominator) };
}

const POWERS_OF_TEN = [1n, 10n, 100n, 1000n, 10_000n, 100_000n, 1_000_000n];

/** Rounds a non-negative result half up. This is the only rounding in the app. */
export function round({ numerator, denominator }: Ratio, places: number): Exact {
  const steps = (2n * numerator * POWERS_OF_TEN[places]! + denominator) / (2n * denominator);
  return fromBigInt(steps * POWERS_OF_TEN[PLACES - places]!);
}

export function mean(a: Ratio, b: Ratio): Ratio {
  return times(plus(a, b), ratio(1, 2));
}

/** For placing things on a chart, or telling what looks odd. It must never decide a digit. */
export function approximate({ numerator, denominator }: Ratio): number {
  return Number(numerator) / Number(denominator);
}
