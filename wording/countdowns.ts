import { msg, plural, t } from '@lingui/core/macro';

import { byId, type Reminder, type Service } from '@/domain/log/records';
import { monthOf, type Day } from '@/domain/numbers/days';
import { ONE, whole } from '@/domain/numbers/decimal';
import { compare } from '@/domain/numbers/ratio';
import type { Countdown, ReminderStatus } from '@/domain/service-book/reminders';
import { odometerAt, type Readings } from '@/domain/service-book/serviceReadings';
import type { Formats } from '@/utils/formats';
import { shortName } from '@/utils/text';
import { translated } from '@/utils/translated';

/** The smallest distance that is shown, so that nothing reads "over by 0 km". */
const TENTH = ONE / 10;

const LACKS = translated({
  service: msg`Last done is not known`,
  lastReading: msg`Needs the reading when it was last done`,
  currentReading: msg`Needs a fill-up to count from`,
});

/** What is left of each of a reminder's intervals, or why that cannot be said. */
export function remainingParts({ distance, time, lacks }: Countdown, formats: Formats, today: Day) {
  const parts: { text: string; status: ReminderStatus }[] = [];
  if (distance) {
    const { left, status } = distance;
    const text =
      left < 0
        ? t`over by ${{ distance: formats.distance(-left > TENTH ? -left : TENTH) }}`
        : t`${{ distance: formats.distance(left) }} left`;
    parts.push({ text, status });
  }
  if (time) {
    const { left, dueOn, status } = time;
    const text =
      left < 0 ? t`over by ${{ time: formats.span(dueOn, today) }}` : t`${{ time: formats.span(today, dueOn) }} left`;
    parts.push({ text: left === 0 ? t`due today` : text, status });
  }
  if (lacks) parts.push({ text: LACKS[lacks], status: 'dueSoon' });
  return parts;
}

/** Whichever comes first. */
function target({ distance, time }: Countdown, formats: Formats): string | null {
  if (distance?.dueAt === null) return t`counts from your next fill-up`;
  if (time && (!distance || compare(time.inDays, distance.inDays) <= 0))
    return t`due ${{ date: formats.date(time.dueOn) }}`;
  if (!distance) return null;
  const reading = formats.distance(distance.dueAt!);
  return distance.likelyOn
    ? t`due at ${reading}, about ${{ month: formats.month(monthOf(distance.likelyOn), 'long') }}`
    : t`due at ${reading}`;
}

export function intervalText({ intervalDistance, intervalMonths: count }: Reminder, formats: Formats): string {
  const distance = intervalDistance ? formats.distance(whole(intervalDistance)) : '';
  if (!count) return t`Every ${distance}`;
  const n = formats.integer(count);
  return distance
    ? plural(count, { one: `Every ${distance} or month`, other: `Every ${distance} or ${n} months` })
    : plural(count, { one: `Every month`, other: `Every ${n} months` });
}

/** "Every 10,000 km or 12 months" and "due at 70,660 km". */
export function intervalLines(countdown: Countdown, formats: Formats): string[] {
  return [intervalText(countdown.reminder, formats), target(countdown, formats)].filter((line) => line !== null);
}

const SHOWN_AS_DUE = translated({
  service: msg`Last done is not known, so it shows as due`,
  lastReading: msg`Needs the reading when it was last done, so it shows as due`,
  currentReading: msg`Needs a fill-up to count from, so it shows as due`,
});

/** "Next due at 70,660 km or on Mar 1, 2027" */
export function nextDueText({ distance, time, lacks }: Countdown, formats: Formats): string {
  if (lacks) return SHOWN_AS_DUE[lacks];
  const reading = distance && distance.dueAt !== null && formats.distance(distance.dueAt);
  const date = time && formats.date(time.dueOn);
  if (reading) return date ? t`Next due at ${reading} or on ${date}` : t`Next due at ${reading}`;
  return date ? t`Next due on ${date}` : t`It counts from your next fill-up`;
}

/** What a service did to a fixed date. */
export function renewalText(reminder: Reminder, before: Day, after: Day, formats: Formats): string {
  const [title, date] = [shortName(reminder.title), formats.date(after)];
  return before === after ? t`${title} is still due ${date}` : t`${title} is next due ${date}`;
}

/** One that was taken from the log says "about". */
export function serviceReadingText(service: Service, readings: Readings, formats: Formats): string | null {
  const reading = odometerAt(service, readings);
  if (reading === null) return null;
  return service.odometer === null ? t`about ${{ distance: formats.distance(reading) }}` : formats.distance(reading);
}

/** For a service whose cost is on another line of its visit. */
export function visitText({ visitId }: Service, { services }: Readings): string | null {
  const main = visitId && byId(services, visitId);
  return main ? t`Done with “${{ title: shortName(main.title) }}”` : null;
}
