import type { Day } from '@/services/domain/days';
import { ONE, whole } from '@/services/domain/decimal';
import type { Countdown, ReminderStatus } from '@/services/domain/reminders';
import type { Formats } from '@/utils/formats';
import { dotted } from '@/utils/text';

/** The smallest distance that is shown, so that nothing reads "over by 0 km". */
const TENTH = ONE / 10;

/** What is left of each of a reminder's intervals. */
export function remainingParts({ distance, time }: Countdown, formats: Formats, today: Day) {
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
  return parts;
}

function distanceTarget({ distance }: Countdown, formats: Formats): string {
  if (!distance) return 'needs the last reading';
  return distance.dueAt === null ? 'counts from your next fill-up' : `due at ${formats.distanceValue(distance.dueAt)}`;
}

/** "Every 10,000 km · due at 70,660" and "Every 12 months · due Mar 1, 2027". */
export function intervalLines(countdown: Countdown, formats: Formats): string[] {
  const { reminder, time } = countdown;
  const { intervalDistance: distance, intervalMonths: months } = reminder;
  const everyMonths = months === 1 ? 'month' : months && formats.count(months, 'month');
  return [
    distance && dotted(`Every ${formats.distance(whole(distance))}`, distanceTarget(countdown, formats)),
    everyMonths && dotted(`Every ${everyMonths}`, time && `due ${formats.date(time.dueOn)}`),
  ].filter((line) => typeof line === 'string');
}

/** "Next due at 70,660 km or on Mar 1, 2027" */
export function nextDueText({ distance, time }: Countdown, formats: Formats): string {
  const atReading = distance && distance.dueAt !== null && `at ${formats.distance(distance.dueAt)}`;
  const limits = [atReading, time && `on ${formats.date(time.dueOn)}`].filter(Boolean);
  return limits.length > 0 ? `Next due ${limits.join(' or ')}` : 'It counts from your next fill-up';
}
