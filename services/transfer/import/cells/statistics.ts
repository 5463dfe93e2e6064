import { ascending } from '@/domain/numbers/order';

// Floats serve here, since all that they decide is a proposal that the driver sees and can change.

export const known = (values: readonly number[]) => values.filter(Number.isFinite);

/** The median of those that are numbers. NaN if none is. */
export function typical(values: readonly number[]): number {
  const sorted = known(values).sort(ascending);
  return sorted[sorted.length >> 1] ?? NaN;
}

export function quotients(a: readonly number[], b: readonly number[]): number[] {
  return a.map((value, i) => value / b[i]!);
}

/** How much a value typically changes from one row to the next, as a share of it. */
export function jitter(values: readonly number[]): number {
  const some = known(values);
  return typical(some.slice(1).map((value, i) => Math.abs(Math.log(value / some[i]!))));
}

/** Whether two lists agree, to within 3%, in most of the rows that have both. */
export function agree(a: readonly number[], b: readonly number[]): boolean {
  const factors = known(quotients(a, b));
  return factors.length > 0 && factors.filter((factor) => Math.abs(factor - 1) < 0.03).length >= 0.7 * factors.length;
}
