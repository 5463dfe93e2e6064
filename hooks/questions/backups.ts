import type { Answer, Question } from '@/contexts/OverlayContext';
import type { Records, TableName, Tables } from '@/services/domain/records';
import type { LogDifference } from '@/services/domain/twoLogs';
import { TABLE_NAMES, TABLES } from '@/services/storage/tables';
import { isAnyLeftOut, type LeftOut } from '@/services/store/unreadable';
import type { Backup } from '@/services/transfer/backup/read';
import type { Locale } from '@/utils/locale';
import { listed } from '@/utils/text';

export function contentsOf({ vehicles, fillUps, reminders }: Tables, { count }: Locale): string {
  return `${count(vehicles.length, 'vehicle')}, ${count(fillUps.length, 'fill-up')} and ${count(reminders.length, 'reminder')}`;
}

/** "1 vehicle and 300 fill-ups". Empty if there are none of anything. */
export function countsText(countIn: (table: TableName) => number, { count }: Locale): string {
  const some = TABLE_NAMES.filter((table) => countIn(table) > 0);
  return listed(some.map((table) => count(countIn(table), TABLES[table].noun.toLowerCase())));
}

export const leftOutText = (leftOut: LeftOut, locale: Locale) =>
  `${countsText((table) => leftOut[table], locale)} that can’t be read`;

/** "3 fill-ups, the newest on Jan 4, 2027" */
function someOf(tables: Tables, locale: Locale): string {
  const counts = countsText((table) => tables[table].length, locale);
  const [first, ...rest] = tables.fillUps.map(({ date }) => date);
  if (!first) return counts;
  const newest = locale.date(rest.reduce((a, b) => (a > b ? a : b), first));
  const hasOthers = TABLE_NAMES.some((table) => table !== 'fillUps' && tables[table].length > 0);
  return rest.length > 0 || hasOthers
    ? `${counts}, the newest ${hasOthers ? 'fill-up ' : ''}on ${newest}`
    : `${counts}, on ${newest}`;
}

export function describeBackup({ records, savedOn }: Backup, locale: Locale): string {
  const holds = `It holds ${contentsOf(records, locale)}.`;
  if (savedOn) return `It was saved on ${locale.date(savedOn)}. ${holds}`;
  const newest = records.fillUps
    .map(({ date }) => date)
    .sort()
    .pop();
  return newest ? `${holds} Its newest fill-up is of ${locale.date(newest)}.` : holds;
}

/** Adding leads whenever replacing would lose something. */
export function restoreQuestion(
  backup: Backup,
  here: { records: Records; leftOut: LeftOut },
  { onlyHere, onlyThere, differing }: LogDifference,
  locale: Locale,
): Question<'add' | 'replace'> {
  const title = 'Restore this backup?';
  const about = { text: describeBackup(backup, locale) };
  const isDamaged = isAnyLeftOut(here.leftOut);
  if (here.records.vehicles.length === 0 && !isDamaged) {
    return { title, paragraphs: [about], answers: [{ key: 'replace', label: 'Restore', look: 'primary' }] };
  }
  const [own, theirs] = [someOf(onlyHere, locale), someOf(onlyThere, locale)];
  const losses = [
    own && `Only this device has ${own}.`,
    isDamaged && `This device also has ${leftOutText(here.leftOut, locale)}.`,
    differing > 0 &&
      `${locale.count(differing, 'record')} here ${differing === 1 ? 'differs' : 'differ'} from the backup’s.`,
  ].filter(Boolean);
  const add: Answer<'add'> = { key: 'add', label: 'Add to my log' };
  const replace: Answer<'replace'> = { key: 'replace', label: 'Replace my data' };
  const [lead, other] = losses.length > 0 ? [add, replace] : [replace, add];
  const effect =
    losses.length > 0
      ? `${losses.join(' ')} Adding keeps all that is here. Replacing does not.`
      : 'It has everything that is on this device.';
  return {
    title,
    paragraphs: [
      about,
      { text: theirs ? `Only the backup has ${theirs}.` : 'It has nothing that is new here.' },
      { text: effect },
    ],
    answers: [{ ...lead, look: 'primary' }, other],
  };
}

/** Longer than the first question and with its buttons the other way round, so its red one is always lower down. */
export const LAST_CHANCE: Question<'delete'> = {
  title: 'Are you sure?',
  paragraphs: [
    {
      text: 'This cannot be undone, and deletes the earlier copies too. Without a backup, none of your vehicles, fill-ups, reminders or services can be brought back.',
    },
  ],
  answers: [{ key: 'delete', label: 'Delete everything', look: 'danger' }],
  isDismissFirst: true,
};
