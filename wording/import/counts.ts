import { plural } from '@lingui/core/macro';

import type { Locale } from '@/utils/locale';

export const OUTCOME_COUNTS = {
  unpriced: (count: number, n: string) =>
    plural(count, { one: `${n} fill-up without a price`, other: `${n} fill-ups without a price` }),
  held: (count: number, n: string) =>
    plural(count, { one: `${n} fill-up already in your log`, other: `${n} fill-ups already in your log` }),
  gaining: (count: number, n: string) =>
    plural(count, {
      one: `${n} of your records gains a reading, a price, a name or a note`,
      other: `${n} of your records gain a reading, a price, a name or a note`,
    }),
  repeats: (count: number, n: string) =>
    plural(count, { one: `${n} duplicate skipped`, other: `${n} duplicates skipped` }),
  marked: (count: number, n: string) =>
    plural(count, {
      one: `${n} fill-up will be marked as following a missed one`,
      other: `${n} fill-ups will be marked as following a missed one`,
    }),
  toCheck: (count: number, n: string) =>
    plural(count, { one: `${n} fill-up to check afterwards`, other: `${n} fill-ups to check afterwards` }),
};

export function changedTitle(count: number, n: string): string {
  return plural(count, {
    one: `${n} record looks like one that you have`,
    other: `${n} records look like ones that you have`,
  });
}

export function leftOutTitle(count: number, n: string, amount: string | null): string {
  return amount
    ? plural(count, {
        one: `${n} row left out, with ${amount} of fuel`,
        other: `${n} rows left out, with ${amount} of fuel`,
      })
    : plural(count, { one: `${n} row left out`, other: `${n} rows left out` });
}

export function mendedTitle(count: number, n: string): string {
  return plural(count, { one: `${n} row imported with a change`, other: `${n} rows imported with a change` });
}

export function toCheckText(name: string, count: number, locale: Locale): string {
  const n = locale.integer(count);
  return plural(count, { one: `${name} has ${n} fill-up to check`, other: `${name} has ${n} fill-ups to check` });
}
