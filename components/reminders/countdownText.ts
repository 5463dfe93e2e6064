import type { Day } from '@/services/domain/days';
import { ONE, whole } from '@/services/domain/decimal';
import { compare } from '@/services/domain/ratio';
import type { Countdown, ReminderStatus } from '@/services/domain/reminders';
import type { Formats } from '@/utils/formats';

/** The smallest distance that is shown, so that nothing reads "over by 0 km". */
const TENTH = ONE / 10;

const LACKS = {
  service: 'Last done is not known',
  lastReading: 'Needs the reading when it was last done',
  currentReading: 'Needs a fill-up to count from',
};

/** What is left of each of a reminder's intervals, or why that cannot be said. */
export function remainingParts({ distance, time, lacks }: Countdown, formats: Formats, today: Day) {
  const parts: { text: string; status: ReminderStatus }[] = [];
  if (distance) {
    const { left, status } = distance;
    const text =
      left < 0 ? `over by ${formats.distance(-left > TENTH ? -left : TENTH)}` : `${formats.distance(left)} left`;
    parts.push({ text, status });
  }
  if (time) {
    const { left, dueOn, status } = time;
    const text = left < 0 ? `over by ${formats.span(dueOn, today)}` : `${formats.span(today, dueOn)} left`;
    parts.push({ text: left === 0 ? 'due today' : text, status });
  }
  if (lacks) parts.push({ text: LACKS[lacks], status: 'dueSoon' });
  return parts;
}

/** Whichever comes first. */
function target({ distance, time }: Countdown, formats: Formats): string | null {
  if (distance?.dueAt === null) return 'counts from your next fill-up';
  if (time && (!distance || compare(time.inDays, distance.inDays) <= 0)) return `due ${formats.date(time.dueOn)}`;
  return distance && `due at ${formats.distanceValue(distance.dueAt!)}`;
}

/** "Every 10,000 km or 12 months" and "due at 70,660". */
export function intervalLines(countdown: Countdown, formats: Formats): string[] {
  const { intervalDistance: distance, intervalMonths: months } = countdown.reminder;
  const intervals = [
    distance && formats.distance(whole(distance)),
    months === 1 ? 'month' : months && formats.count(months, 'month'),
  ];
  return [`Every ${intervals.filter(Boolean).join(' or ')}`, target(countdown, formats)].filter(
    (line) => line !== null,
  );
}

/** "Next due at 70,660 km or on Mar 1, 2027" */
export function nextDueText({ distance, time, lacks }: Countdown, formats: Formats): string {
  if (lacks) return `${LACKS[lacks]}, so it shows as due`;
  const atReading = distance && distance.dueAt !== null && `at ${formats.distance(distance.dueAt)}`;
  const limits = [atReading, time && `on ${formats.date(time.dueOn)}`].filter(Boolean);
  return limits.length > 0 ? `Next due ${limits.join(' or ')}` : 'It counts from your next fill-up';
}
