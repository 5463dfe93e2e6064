import type { Answer, Question } from '@/contexts/OverlayContext';
import type { Day } from '@/services/domain/days';
import { TABLES } from '@/services/storage/tables';
import type { Unreadable } from '@/services/store/unreadable';
import type { Locale } from '@/utils/locale';
import { clip, shortName } from '@/utils/text';

const CONSEQUENCES = {
  vehicles: 'The vehicle and all its records are hidden, and left out of backups, until this is settled.',
  fillUps: 'It is left out of your figures and backups, and counts as a missed fill-up.',
  reminders: 'It is hidden, and left out of backups.',
  services: 'It is hidden, and left out of backups.',
};

export function unreadableQuestion(row: Unreadable, locale: Locale): Question<'enter' | 'settle'> {
  const { table, readable, field, value, isShown } = row;
  const name = readable.name ?? readable.title;
  const which = [
    TABLES[table].noun,
    typeof name === 'string' && `“${shortName(name)}”`,
    typeof readable.date === 'string' && `of ${locale.date(readable.date as Day)}`,
    typeof readable.odometer === 'string' && `at ${locale.digits(readable.odometer)}`,
  ].filter(Boolean);
  const fieldName = field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  const canEnter = 'id' in readable && (table === 'vehicles' || (table === 'fillUps' && field !== 'vehicleId'));
  const enter: Answer<'enter'>[] = canEnter ? [{ key: 'enter', label: 'Enter it again', look: 'primary' }] : [];
  return {
    title: 'This record is damaged',
    paragraphs: [
      { text: `${which.join(' ')}: its ${fieldName} is stored as “${clip(String(value), 40)}”.` },
      { text: isShown ? 'It is shown without that value, which enters no figure.' : CONSEQUENCES[table] },
    ],
    answers: isShown
      ? [{ key: 'settle', label: 'Keep it as shown', look: 'primary' }]
      : [...enter, ...(table === 'vehicles' ? [] : [{ key: 'settle', label: 'Delete', look: 'danger' } as const])],
    dismiss: 'Not now',
  };
}
