import { plural } from '@lingui/core/macro';
const COUNTS = {
  'fill-up': (count: number, n: string) => plural(count, { one: `${n} fill-up`, other: `${n} fill-ups` }),
  vehicle: (count: number, n: string) => plural(count, { one: `${n} vehicle`, other: `${n} vehicles` }),
  reminder: (count: number, n: string) => plural(count, { one: `${n} reminder`, other: `${n} reminders` }),
  service: (count: number, n: string) => plural(count, { one: `${n} service`, other: `${n} services` }),
  tank: (count: number, n: string) => plural(count, { one: `${n} tank`, other: `${n} tanks` }),
  partial: (count: number, n: string) => plural(count, { one: `${n} partial`, other: `${n} partials` }),
  row: (count: number, n: string) => plural(count, { one: `${n} row`, other: `${n} rows` }),
  day: (count: number, n: string) => plural(count, { one: `${n} day`, other: `${n} days` }),
  month: (count: number, n: string) => plural(count, { one: `${n} month`, other: `${n} months` }),
  year: (count: number, n: string) => plural(count, { one: `${n} year`, other: `${n} years` }),
};

export type Noun = keyof typeof COUNTS;

/** `n` is the count as the region writes it. ICU's own `#` would write it as the language does. */
export function countText(count: number, n: string, noun: Noun): string {
  return COUNTS[noun](count, n);
}
