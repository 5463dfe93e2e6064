import type { Records } from '@/domain/log/records';
import { daysBetween, isDay, type Day } from '@/domain/numbers/days';
import { writeBackup } from '@/services/storage/backupFormat';
import { FOLDER_NAMES } from '@/services/storage/folders';
import { privateFolder } from '@/services/storage/privateFolder';
import { createQueue } from '@/services/storage/queue';
import { readBackup, type Backup } from '@/services/transfer/backup/read';

// Private copies of the log in the backup's format. All that the list shows of one is in its file's name.

export type CopyReason = 'changes' | 'replace';

export interface EarlierCopy {
  readonly name: string;
  /** Milliseconds since 1970, and higher than any copy's before it even if the clock has gone back. */
  readonly time: number;
  readonly day: Day;
  readonly reason: CopyReason;
  readonly vehicles: number;
  readonly fillUps: number;
}

const KEEP = { copies: 10, days: 30 };
const NAME = /^(\d+)_([\d-]{10})_(changes|replace)_(\d+)_(\d+)\.json$/;

const folder = () => privateFolder('copies');
const inTurn = createQueue();

function copyNamed(name: string): EarlierCopy[] {
  const [, time, day = '', reason, vehicles, fillUps] = NAME.exec(name) ?? [];
  if (!isDay(day)) return [];
  return [
    {
      name,
      time: Number(time),
      day,
      reason: reason as CopyReason,
      vehicles: Number(vehicles),
      fillUps: Number(fillUps),
    },
  ];
}

async function newestFirst(): Promise<EarlierCopy[]> {
  return (await folder().list()).flatMap(copyNamed).sort((a, b) => b.time - a.time);
}

export const listCopies = () => inTurn(newestFirst);

export async function readCopy({ name }: EarlierCopy): Promise<Backup> {
  const bytes = await inTurn(() => folder().read(name));
  return readBackup({ name, size: bytes.length, bytes: async () => bytes });
}

/** Passes over any that is itself damaged. */
export async function readNewestCopy(): Promise<Backup | null> {
  for (const copy of await listCopies()) {
    const [read] = await Promise.allSettled([readCopy(copy)]);
    if (read.status === 'fulfilled') return read.value;
  }
  return null;
}

async function prune(today: Day): Promise<void> {
  const stale = (await newestFirst()).filter(
    ({ day }, i) => i >= KEEP.copies || (i > 0 && daysBetween(day, today) > KEEP.days),
  );
  for (const { name } of stale) await folder().remove(name);
}

/** Deleting a slip or two is a day's ordinary work. After a larger loss, the day's earlier copy stays too. */
const ORDINARY_DELETIONS = 2;

async function write(records: Records, reason: CopyReason, today: Day): Promise<void> {
  const [vehicles, fillUps] = [records.vehicles.length, records.fillUps.length];
  if (vehicles === 0) return;
  const [last] = await newestFirst();
  const time = Math.max(Date.now(), (last?.time ?? 0) + 1);
  await folder().write(`${time}_${today}_${reason}_${vehicles}_${fillUps}.json`, writeBackup(records, today));
  const isOutdated = last?.day === today && last.reason === 'changes';
  if (isOutdated && last.vehicles <= vehicles && last.fillUps <= fillUps + ORDINARY_DELETIONS)
    await folder().remove(last.name);
  await prune(today);
}

let lastFailure: unknown = null;

/** Why the last copy was not made, if it was not. A copy that fails never fails anything else. */
export const copyFailure = () => lastFailure;

function attempt(work: () => Promise<void>): Promise<void> {
  return inTurn(work).then(
    () => void (lastFailure = null),
    (error: unknown) => void (lastFailure = error),
  );
}

/** `recordsNow` is asked when the copy's turn comes, so that none is made of a log that has just been deleted. */
export function keepCopy(recordsNow: () => Records, reason: CopyReason, today: Day): Promise<void> {
  return attempt(() => write(recordsNow(), reason, today));
}

/** For a launch: clears out the old ones, and makes one if the app was closed before it could. */
export function catchUpCopies(recordsNow: () => Records, today: Day): Promise<void> {
  return attempt(async () => {
    const [last] = await newestFirst();
    const records = recordsNow();
    const isCurrent = last?.vehicles === records.vehicles.length && last.fillUps === records.fillUps.length;
    if (!isCurrent) await write(records, 'changes', today);
    await prune(today);
  });
}

/** The copies, and every other file that the app keeps beside its database. */
export function removePrivateFiles(): Promise<unknown> {
  return inTurn(() => Promise.all(FOLDER_NAMES.map((name) => privateFolder(name).clear())));
}
