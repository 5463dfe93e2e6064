import { getCalendars } from 'expo-localization';

import { DAY_MS, utcMidnight, writeDay, type Day } from '@/domain/numbers/days';

// Hermes keeps the time zone that it started in, so Date's local methods are a day off after travel.
// The zone is asked of the device each time instead.

const FIELDS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hourCycle: 'h23',
} as const;
/** Android names a zone like this when its network gives only an offset, and Hermes knows no such zone. */
const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;

function clockFor(zone: string | null) {
  const [, sign, hours = 0, minutes = 0] = FIXED_OFFSET.exec(zone ?? '') ?? [];
  return {
    zone,
    shiftMs: (sign === '-' ? -60_000 : 60_000) * (Number(hours) * 60 + Number(minutes)),
    format: new Intl.DateTimeFormat('en-US', { ...FIELDS, timeZone: sign ? 'UTC' : (zone ?? undefined) }),
  };
}

let clock: ReturnType<typeof clockFor> | undefined;

function wallClockAt(moment: Date): { day: Day; msIntoDay: number } {
  const zone = getCalendars()[0].timeZone;
  if (clock?.zone !== zone) clock = clockFor(zone);
  const [month = 1, date = 1, year = 0, hours = 0, minutes = 0, seconds = 0] = clock.format
    .format(moment.getTime() + clock.shiftMs)
    .match(/\d+/g)!
    .map(Number);
  const msIntoDay = ((hours * 60 + minutes) * 60 + seconds) * 1000 + moment.getUTCMilliseconds();
  return { day: writeDay(year, month, date) as Day, msIntoDay };
}

/** The day that the device's calendar shows at this moment. */
export function dayOf(moment: Date): Day {
  return wallClockAt(moment).day;
}

export function today(): Day {
  return dayOf(new Date());
}

/** A moment within a day in the device's zone, for a native date picker. Zones lie from 12 hours west to 14 east. */
export function momentOn(day: Day): Date {
  const utcNoon = new Date(utcMidnight(day).getTime() + DAY_MS / 2);
  return dayOf(utcNoon) === day ? utcNoon : utcMidnight(day);
}

const HOUR_MS = 3_600_000;

/** Until midnight, or an hour if that is sooner, since the clocks may change in between. */
export function msUntilNextLook(now: Date): number {
  return Math.min(DAY_MS - wallClockAt(now).msIntoDay, HOUR_MS);
}
