import { t } from '@lingui/core/macro';

import type { Question } from './question';

export function moveLogQuestion(): Question<'save' | 'saved'> {
  return {
    title: t`First, save a backup`,
    paragraphs: [{ text: t`The installed app can’t see the log in this tab. A backup carries it over.` }],
    answers: [
      { key: 'save', label: t`Save backup`, look: 'primary' },
      { key: 'saved', label: t`I have saved one` },
    ],
  };
}

export function homeScreenSteps(hasLog: boolean): Question<never> {
  const steps = [
    t`Tap the browser’s Share button. It may be in the ⋯ menu.`,
    t`Choose “Add to Home Screen”.`,
    hasLog
      ? t`Open Fuel Log from there, tap “Restore backup” and choose the file.`
      : t`Open Fuel Log from there, and add your vehicle.`,
  ];
  return {
    title: t`Install Fuel Log`,
    paragraphs: steps.map((step, i) => ({ text: `${i + 1}. ${step}` })),
    answers: [],
    dismiss: t`OK`,
  };
}
