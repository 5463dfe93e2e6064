import { addMonths, dayFromNumber, dayNumber, firstOf, monthOf, yearOf } from '@/domain/numbers/days';
import { ratio } from '@/domain/numbers/ratio';
import type { Locale } from '@/utils/locale';

/** `share` runs from 0 at the left or bottom to 1 at the right or top. */
export interface Tick {
  readonly share: number;
  readonly label: string;
}

/** Two to seven round values between two others, in steps of 1, 2 or 5 times a power of ten and of at most `places` decimals. */
export function valueTicks(low: number, high: number, places: number, locale: Locale): Tick[] {
  const scale = 10 ** places;
  const least = Math.max(((high - low) * scale) / 6, 1);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = [1, 2, 5, 10].map((multiple) => multiple * power).find((size) => size >= least)!;
  const first = Math.max(Math.ceil((low * scale) / step), 0);
  const shownPlaces = Math.max(places - Math.floor(Math.log10(step)), 0);
  return Array.from({ length: Math.floor((high * scale) / step) - first + 1 }, (_, i) => ({
    share: (((first + i) * step) / scale - low) / (high - low),
    label: locale.number(ratio(BigInt((first + i) * step), scale), shownPlaces, shownPlaces),
  }));
}

const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600, 1200, 6000, 12_000, 60_000];
const DAYS_IN_MONTH = 30.44;

/** The starts of months or years between two times, in days since 1970. A short span is labelled at its ends. */
export function timeTicks(from: number, to: number, most: number, locale: Locale): Tick[] {
  const step = MONTH_STEPS.find((months) => (to - from) / (months * DAYS_IN_MONTH) <= most) ?? 120_000;
  const [firstDay, lastDay] = [dayFromNumber(Math.floor(from)), dayFromNumber(Math.floor(to))];
  const year = Number(yearOf(firstDay));
  const roundYear = String(year - (year % Math.ceil(step / 12))).padStart(4, '0');
  const ticks: Tick[] = [];
  for (let day = firstOf(`${roundYear}-01`); day <= lastDay && day < '9999-12-31'; day = addMonths(day, step)) {
    const share = (dayNumber(day) - from) / (to - from);
    const label = day.endsWith('-01-01') ? locale.year(yearOf(day)) : locale.month(monthOf(day), 'short');
    if (share >= 0) ticks.push({ share, label });
  }
  if (ticks.length >= 2) return ticks;
  if (firstDay === lastDay) return [{ share: 0.5, label: locale.date(firstDay) }];
  return [firstDay, lastDay].map((day, share) => ({ share, label: locale.date(day) }));
}
