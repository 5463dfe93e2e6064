import { plural, t } from '@lingui/core/macro';

import type { Reminder, Service } from '@/domain/log/records';
import { exact } from '@/domain/numbers/decimal';
import type { Countdown } from '@/domain/service-book/reminders';
import type { Renewal } from '@/domain/service-book/renewals';
import type { ServiceDoubt } from '@/domain/service-book/serviceDoubts';
import type { Formats } from '@/utils/formats';
import { sentences, shortName } from '@/utils/text';

import type { Paragraph, Question } from './question';

function overdueText(countdown: Countdown, formats: Formats): string {
  const title = shortName(countdown.reminder.title);
  const distance = countdown.distance && countdown.distance.left < 0 && formats.distance(-countdown.distance.left);
  const date = countdown.time && countdown.time.left < 0 ? formats.date(countdown.time.dueOn) : '';
  if (!distance) return t`“${title}” would be overdue since ${date}.`;
  return date
    ? t`“${title}” would be overdue by ${distance}, and since ${date}.`
    : t`“${title}” would be overdue by ${distance}.`;
}

function explain(doubt: ServiceDoubt, formats: Formats): Paragraph {
  switch (doubt.kind) {
    case 'jump': {
      const distance = formats.distance(doubt.distance);
      return {
        heading: t`Odometer jump`,
        text: doubt.from
          ? t`It is ${distance} past the service of ${{ date: formats.date(doubt.from.date) }}, and every reminder would count from it. Check for an extra digit.`
          : t`It is ${distance} past your last fill-up, and every reminder would count from it. Check for an extra digit.`,
      };
    }
    case 'clash': {
      const { other } = doubt;
      const [reading, date] = [formats.distance(other.odometer), formats.date(other.date)];
      return {
        heading: t`Odometer must increase with date`,
        text: other.service
          ? t`Your log has ${reading} on ${date}, for “${{ title: shortName(other.service.title) }}”. Check this service’s date and reading.`
          : t`Your log has ${reading} on ${date}. Check this service’s date and reading.`,
      };
    }
    case 'farOff':
      return {
        heading: t`More than a whole interval away`,
        text: t`It is ${{ distance: formats.distance(doubt.distance) }} past the current odometer. Check for an extra digit.`,
      };
    case 'longOverdue':
      return {
        heading: t`Overdue by more than a whole interval`,
        text: sentences(overdueText(doubt.countdown, formats), t`Check each digit of the date and the reading.`),
      };
  }
}

export function serviceDoubtQuestion(doubt: ServiceDoubt, formats: Formats, hasReading = true): Question<'save'> {
  return {
    title: hasReading ? t`Check this reading` : t`Check this date`,
    paragraphs: [explain(doubt, formats)],
    answers: [{ key: 'save', label: t`Save anyway` }],
    dismiss: t`Go back`,
  };
}

function whenDone({ date, odometer }: Service, formats: Formats): string {
  return odometer === null
    ? formats.date(date)
    : t`${{ date: formats.date(date) }} at ${{ reading: formats.distance(exact(odometer)) }}`;
}

export function newOrCorrectionQuestion(
  stored: Service,
  added: Service,
  formats: Formats,
): Question<'add' | 'correct'> {
  return {
    title: t`A new service, or a correction?`,
    paragraphs: [
      { text: t`The last one is ${{ dateAndReading: whenDone(stored, formats) }}.` },
      {
        text: t`A new service keeps it, and adds one on ${{ dateAndReading: whenDone(added, formats) }}. A correction changes it.`,
      },
    ],
    answers: [
      { key: 'add', label: t`New service`, look: 'primary' },
      {
        key: 'correct',
        label: t({ message: 'Correction', comment: 'An answer: the last service was entered wrongly.' }),
      },
    ],
    dismiss: t`Go back`,
  };
}

/** For a reminder whose title is already in the service history. */
export function countFromQuestion(service: Service, formats: Formats): Question<'earlier' | 'today'> {
  return {
    title: t`When was it last done?`,
    paragraphs: [
      {
        text: t`Your history has “${{ title: shortName(service.title) }}” on ${{ dateAndReading: whenDone(service, formats) }}.`,
      },
    ],
    answers: [
      { key: 'earlier', label: t`Count from that`, look: 'primary' },
      { key: 'today', label: t`It was done today` },
    ],
    dismiss: t`Go back`,
  };
}

/** For a reminder that has services, when "Last done" is set to not known. */
export function forgetServicesQuestion(count: number, formats: Formats): Question<'keep' | 'delete'> {
  const n = formats.integer(count);
  return {
    title: t`Stop counting from its services?`,
    paragraphs: [
      {
        text: plural(count, {
          one: `It has ${n} service. What was really done can stay in the service history.`,
          other: `It has ${n} services. What was really done can stay in the service history.`,
        }),
      },
    ],
    answers: [
      { key: 'keep', label: t`Keep in the history`, look: 'primary' },
      { key: 'delete', label: t`Delete from the history`, look: 'danger' },
    ],
    dismiss: t`Go back`,
  };
}

/** For Mark done, while a fixed date is not yet near. */
export function earlyRenewalQuestion(
  { title }: Reminder,
  { dueOn, movesTo }: Renewal,
  formats: Formats,
): Question<'move' | 'keep'> {
  return {
    title: t`Already renewed?`,
    paragraphs: [{ text: t`“${{ title: shortName(title) }}” is not due until ${{ date: formats.date(dueOn) }}.` }],
    answers: [
      { key: 'move', label: t`Yes, next due ${{ date: formats.date(movesTo) }}` },
      { key: 'keep', label: t`No, record it and keep the date` },
    ],
  };
}
