declare const dayBrand: unique symbol;

/** A day of the Gregorian calendar, `YYYY-MM-DD`. Days sort as strings and belong to no time zone. */
export type Day = string & { readonly [dayBrand]: true };

export const DAY_MS = 86_400_000;

const IN_EVERY_MONTH = '(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])';
const AT_A_MONTHS_END = '(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31';
const LEAP_YEAR = '\\d\\d(?:0[48]|[2468][048]|[13579][26])|(?:[02468][048]|[13579][26])00';

/** Every day of the calendar, as the source of a regular expression. */
export const DAY_PATTERN = `\\d{4}-(?:${IN_EVERY_MONTH}|${AT_A_MONTHS_END})|(?:${LEAP_YEAR})-02-29`;
const DAY = new RegExp(`^(?:${DAY_PATTERN})$`);

function pad(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Months count from 1. The result is a day only if `isDay` says so. */
export function writeDay(year: number, month: number, date: number): string {
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;
}

/** UTC has no clock changes, so every day there is 24 hours long. */
export function utcMidnight(day: Day): Date {
  return new Date(`${day}T00:00:00Z`);
}

export function isDay(text: string): text is Day {
  return DAY.test(text);
}

/** Days since 1970. */
export function dayNumber(day: Day): number {
  return utcMidnight(day).getTime() / DAY_MS;
}

export function dayFromNumber(days: number): Day {
  const moment = new Date(days * DAY_MS);
  return writeDay(moment.getUTCFullYear(), moment.getUTCMonth() + 1, moment.getUTCDate()) as Day;
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

const LAST_DAY = '9999-12-31' as Day;

/** The same day of another month, or that month's last day if it is shorter. */
export function addMonths(day: Day, months: number): Day {
  const end = utcMidnight(day);
  const date = end.getUTCDate();
  end.setUTCMonth(end.getUTCMonth() + months + 1, 0);
  end.setUTCDate(Math.min(date, end.getUTCDate()));
  return end.getUTCFullYear() > 9999 ? LAST_DAY : dayFromNumber(end.getTime() / DAY_MS);
}

export function wholeMonthsBetween(from: Day, to: Day): number {
  const [start, end] = [utcMidnight(from), utcMidnight(to)];
  const months = (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  return addMonths(from, months) > to ? months - 1 : months;
}

/** "2026-03" */
export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

/** "2026" */
export function yearOf(dayOrMonth: string): string {
  return dayOrMonth.slice(0, 4);
}

export function firstOf(month: string): Day {
  return `${month}-01` as Day;
}

/** Splits a list into runs whose days lie in one month. Comparing days is quicker than taking each one's month. */
export function runsByMonth<Item extends { readonly date: Day }>(items: readonly Item[]) {
  const runs: { month: string; items: Item[] }[] = [];
  for (let from = 0, to = 1; from < items.length; from = to++) {
    const month = monthOf(items[from]!.date);
    const last = `${month}-31`;
    while (to < items.length && items[to]!.date > month && items[to]!.date <= last) to++;
    runs.push({ month, items: items.slice(from, to) });
  }
  return runs;
}
