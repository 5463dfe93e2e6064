import type { Question } from '@/contexts/OverlayContext';
import type { Records } from '@/services/domain/records';
import type { Locale } from '@/utils/locale';

export function contentsOf({ vehicles, fillUps, reminders }: Records, { count }: Locale): string {
  return `${count(vehicles.length, 'vehicle')}, ${count(fillUps.length, 'fill-up')} and ${count(reminders.length, 'reminder')}`;
}

export function restoreQuestion(backup: Records, current: Records, locale: Locale): Question<'restore'> {
  const holds = `It holds ${contentsOf(backup, locale)}.`;
  const isEmpty = current.vehicles.length === 0;
  return {
    title: 'Restore this backup?',
    paragraphs: [
      { text: isEmpty ? holds : `${holds} It will replace the ${contentsOf(current, locale)} on this device.` },
    ],
    answers: [{ key: 'restore', label: 'Replace my data', look: isEmpty ? 'primary' : 'danger' }],
  };
}

/** Longer than the first question and with its buttons the other way round, so its red one is always lower down. */
export const LAST_CHANCE: Question<'delete'> = {
  title: 'Are you sure?',
  paragraphs: [
    {
      text: 'This cannot be undone. Without a backup, none of your vehicles, fill-ups or reminders can be brought back, on this device or any other.',
    },
  ],
  answers: [{ key: 'delete', label: 'Delete everything', look: 'danger' }],
  isDismissFirst: true,
};
