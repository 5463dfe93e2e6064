import { plural, t } from '@lingui/core/macro';

import type { Records, TableName, Tables } from '@/domain/log/records';
import { TABLE_NAMES } from '@/services/storage/tables';
import { isAnyLeftOut, type LeftOut } from '@/services/store/checkStored';
import type { LogDifference } from '@/services/transfer/backup/compareLogs';
import type { Backup } from '@/services/transfer/backup/read';
import type { Locale } from '@/utils/locale';
import { sentences } from '@/utils/text';
import { listed } from '@/wording/labels';

import type { Answer, Question } from './question';

const NOUNS = { vehicles: 'vehicle', fillUps: 'fill-up', reminders: 'reminder', services: 'service' } as const;

/** "1 vehicle and 300 fill-ups". Empty if there are none of anything. */
export function countsText(countIn: (table: TableName) => number, { count }: Locale): string {
  return listed(TABLE_NAMES.filter((table) => countIn(table) > 0).map((table) => count(countIn(table), NOUNS[table])));
}

export function contentsOf(tables: Tables, locale: Locale): string {
  return countsText((table) => tables[table].length, locale) || locale.count(0, 'vehicle');
}

export const leftOutText = (leftOut: LeftOut, locale: Locale) => countsText((table) => leftOut[table], locale);

/** "3 fill-ups, the newest on Jan 4, 2027" */
function someOf(tables: Tables, locale: Locale): string {
  const records = countsText((table) => tables[table].length, locale);
  const [first, ...rest] = tables.fillUps.map(({ date }) => date);
  if (!first) return records;
  const date = locale.date(rest.reduce((a, b) => (a > b ? a : b), first));
  if (TABLE_NAMES.some((table) => table !== 'fillUps' && tables[table].length > 0)) {
    return t`${records}, the newest fill-up on ${date}`;
  }
  return rest.length > 0 ? t`${records}, the newest on ${date}` : t`${records}, on ${date}`;
}

export function describeBackup({ records, savedOn }: Backup, locale: Locale): string {
  const holds = t`It holds ${{ records: contentsOf(records, locale) }}.`;
  if (savedOn) return sentences(t`It was saved on ${{ date: locale.date(savedOn) }}.`, holds);
  const newest = records.fillUps
    .map(({ date }) => date)
    .sort()
    .pop();
  return sentences(holds, newest && t`Its newest fill-up is from ${{ date: locale.date(newest) }}.`);
}

/** Adding leads whenever replacing would lose something. */
export function restoreQuestion(
  backup: Backup,
  here: { records: Records; leftOut: LeftOut },
  { onlyHere, onlyThere, differing: count }: LogDifference,
  locale: Locale,
): Question<'add' | 'replace'> {
  const title = t`Restore this backup?`;
  const about = { text: describeBackup(backup, locale) };
  const isDamaged = isAnyLeftOut(here.leftOut);
  if (here.records.vehicles.length === 0 && !isDamaged) {
    return { title, paragraphs: [about], answers: [{ key: 'replace', label: t`Restore`, look: 'primary' }] };
  }
  const [own, theirs] = [someOf(onlyHere, locale), someOf(onlyThere, locale)];
  const n = locale.integer(count);
  const losses = [
    own && t`Only this device has ${{ records: own }}.`,
    isDamaged && t`This device also has ${{ records: leftOutText(here.leftOut, locale) }} that can’t be read.`,
    count > 0 &&
      plural(count, {
        one: `${n} record here differs from the backup’s.`,
        other: `${n} records here differ from the backup’s.`,
      }),
  ].filter(Boolean);
  const add: Answer<'add'> = { key: 'add', label: t`Add to my log`, look: losses.length > 0 ? 'primary' : undefined };
  const replace: Answer<'replace'> = { key: 'replace', label: t`Replace my data`, look: 'danger' };
  const effect =
    losses.length > 0
      ? sentences(...losses, t`Adding keeps everything on this device. Replacing does not.`)
      : t`It has everything that is on this device.`;
  return {
    title,
    paragraphs: [
      about,
      { text: theirs ? t`Only the backup has ${{ records: theirs }}.` : t`It has nothing new.` },
      { text: effect },
    ],
    answers: losses.length > 0 ? [add, replace] : [replace, add],
  };
}

/** It is longer than the first question and its buttons are swapped, so that a double tap cannot hit both red buttons. */
export const lastChanceQuestion = (): Question<'delete'> => ({
  title: t`Are you sure?`,
  paragraphs: [
    {
      text: t`This cannot be undone, and deletes the earlier copies too. Without a backup, none of your vehicles, fill-ups, reminders or services can be brought back.`,
    },
  ],
  answers: [{ key: 'delete', label: t`Delete everything`, look: 'danger' }],
  isDismissFirst: true,
});

export const whereQuestion = (): Question<'folder' | 'share'> => ({
  title: t`Where should it go?`,
  paragraphs: [{ text: t`Keep it in a folder on this phone or a drive, or send it with another app.` }],
  answers: [
    { key: 'folder', label: t`Save to a folder`, look: 'primary' },
    { key: 'share', label: t`Send with another app` },
  ],
});
