declare const dayBrand: unique symbol;

/** A calendar day, `YYYY-MM-DD`. Days sort as strings and belong to no time zone. */
export type Day = string & { readonly [dayBrand]: true };

const DAY_MS = 86_400_000;

function pad(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** The day that the device's calendar shows at this moment. */
export function dayOf(moment: Date): Day {
  return `${pad(moment.getFullYear(), 4)}-${pad(moment.getMonth() + 1, 2)}-${pad(moment.getDate(), 2)}` as Day;
}

/** UTC has no clock changes, so every day there is 24 hours long. */
export function utcMidnight(day: Day): Date {
  return new Date(`${day}T00:00:00Z`);
}

/** Noon, because some zones skip midnight when their clocks change. */
export function localNoon(day: Day): Date {
  const utc = utcMidnight(day);
  return new Date(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate(), 12);
}

export function isDay(text: string): text is Day {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  // An impossible date either fails to parse or rolls over. Hermes rolls over even a 13th month.
  const date = utcMidnight(text as Day);
  return date.getUTCMonth() + 1 === Number(text.slice(5, 7)) && date.getUTCDate() === Number(text.slice(8));
}

export function daysBetween(from: Day, to: Day): number {
  return (utcMidnight(to).getTime() - utcMidnight(from).getTime()) / DAY_MS;
}

/** Days from `day` to the same day of a later month, or to that month's last day if it is shorter. */
export function daysInMonthsAfter(day: Day, months: number): number {
  const start = utcMidnight(day);
  const end = utcMidnight(day);
  end.setUTCMonth(start.getUTCMonth() + months + 1, 0);
  end.setUTCDate(Math.min(start.getUTCDate(), end.getUTCDate()));
  return (end.getTime() - start.getTime()) / DAY_MS;
}

export function msUntilTomorrow(now: Date): number {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime() - now.getTime();
}
