import type { Paragraph, Question } from '@/contexts/OverlayContext';
import { exact } from '@/services/domain/decimal';
import type { Service } from '@/services/domain/records';
import type { ServiceDoubt } from '@/services/domain/serviceDoubts';
import type { Formats } from '@/utils/formats';
import { shortName } from '@/utils/text';

function explain(doubt: ServiceDoubt, formats: Formats): Paragraph {
  switch (doubt.kind) {
    case 'jump': {
      const from = doubt.from ? `the service of ${formats.date(doubt.from.date)}` : 'your last fill-up';
      return {
        heading: 'Odometer jump',
        text: `It is ${formats.distance(doubt.distance)} past ${from}, and every reminder would count from it. Check for an extra digit.`,
      };
    }
    case 'clash': {
      const { odometer, date, service } = doubt.other;
      const what = service ? `, for “${shortName(service.title)}”` : '';
      return {
        heading: 'Odometer must increase with date',
        text: `Your log has ${formats.distance(odometer)} on ${formats.date(date)}${what}. Check this service’s date and reading.`,
      };
    }
    case 'farOff':
      return {
        heading: 'More than a whole interval away',
        text: `It is ${formats.distance(doubt.distance)} past the current odometer. Check for an extra digit.`,
      };
    case 'longOverdue': {
      const { reminder, distance, time } = doubt.countdown;
      const late = [
        distance && distance.left < 0 && `by ${formats.distance(-distance.left)}`,
        time && time.left < 0 && `since ${formats.date(time.dueOn)}`,
      ];
      return {
        heading: 'Overdue by more than a whole interval',
        text: `“${shortName(reminder.title)}” would be overdue ${late.filter(Boolean).join(', and ')}. Check each digit of the date and the reading.`,
      };
    }
  }
}

export function doubtQuestion(doubt: ServiceDoubt, formats: Formats, title = 'Check this reading'): Question<'save'> {
  return {
    title,
    paragraphs: [explain(doubt, formats)],
    answers: [{ key: 'save', label: 'Save anyway' }],
    dismiss: 'Go back',
  };
}

/** Null if the driver goes back. */
export async function checkedService(
  service: Service,
  doubt: ServiceDoubt | null,
  formats: Formats,
  ask: (question: Question<'save'>) => Promise<'save' | null>,
): Promise<Service | null> {
  if (!doubt) return service;
  const answer = await ask(doubtQuestion(doubt, formats, service.odometer === null ? 'Check this date' : undefined));
  return answer && { ...service, isConfirmed: true };
}

function whenDone({ date, odometer }: Service, formats: Formats): string {
  return `${formats.date(date)}${odometer === null ? '' : ` at ${formats.distance(exact(odometer))}`}`;
}

export function newOrCorrectionQuestion(
  stored: Service,
  added: Service,
  formats: Formats,
): Question<'add' | 'correct'> {
  return {
    title: 'A new service, or a correction?',
    paragraphs: [
      { text: `The last one is ${whenDone(stored, formats)}.` },
      { text: `A new service keeps it, and adds one on ${whenDone(added, formats)}. A correction changes it.` },
    ],
    answers: [
      { key: 'add', label: 'New service', look: 'primary' },
      { key: 'correct', label: 'Correction' },
    ],
    dismiss: 'Go back',
  };
}

/** For a reminder whose title is already in the service history. */
export function countFromQuestion(service: Service, formats: Formats): Question<'earlier' | 'today'> {
  return {
    title: 'When was it last done?',
    paragraphs: [{ text: `Your history has “${shortName(service.title)}” on ${whenDone(service, formats)}.` }],
    answers: [
      { key: 'earlier', label: 'Count from that', look: 'primary' },
      { key: 'today', label: 'It was done today' },
    ],
    dismiss: 'Go back',
  };
}

/** For a reminder that has services, when "Last done" is set to not known. */
export function forgetServicesQuestion(count: number, formats: Formats): Question<'keep' | 'delete'> {
  return {
    title: 'Stop counting from its services?',
    paragraphs: [
      { text: `It has ${formats.count(count, 'service')}. What was really done can stay in the service history.` },
    ],
    answers: [
      { key: 'keep', label: 'Keep in the history', look: 'primary' },
      { key: 'delete', label: 'Delete from the history', look: 'danger' },
    ],
    dismiss: 'Go back',
  };
}
