import type { Records } from '@/domain/log/records';
import { daysBetween, isDay, type Day } from '@/domain/numbers/days';
import { backupPieces, vehicleNamesIn } from '@/services/storage/backupFormat';
import { FOLDER_NAMES } from '@/services/storage/folders';
import { privateFolder } from '@/services/storage/privateFolder';
import { createQueue } from '@/services/storage/queue';
import { isAnyLeftOut, type LeftOut } from '@/services/store/checkStored';
import { readBackup, type Backup } from '@/services/transfer/backup/read';

// Private copies of the log in the backup's format. The newest follows the log, and the others are never rewritten.

/** `changes` is the log after a day's changes, and `opening` the log as a launch found it, if no copy had it. */
export type CopyReason = 'changes' | 'opening' | 'import' | 'replace';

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
const NAME = /^(\d+)_([\d-]{10})_(changes|opening|import|replace)_(\d+)_(\d+)\.json$/;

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

export interface ListedCopy extends EarlierCopy {
  /** Empty if the copy is damaged. */
  readonly vehicleNames: readonly string[];
}

/** Those that hold anything. */
export function describeCopies(): Promise<ListedCopy[]> {
  const namesIn = ({ name }: EarlierCopy) =>
    folder()
      .readText(name)
      .then(vehicleNamesIn)
      .catch(() => []);
  return inTurn(async () => {
    const copies = (await newestFirst()).filter(({ vehicles }) => vehicles > 0);
    return Promise.all(copies.map(async (copy) => ({ ...copy, vehicleNames: await namesIn(copy) })));
  });
}

export async function readCopy({ name }: EarlierCopy): Promise<Backup> {
  const bytes = await inTurn(() => folder().read(name));
  return readBackup({ name, size: bytes.length, bytes: async () => bytes });
}

/** Passes over any that is itself damaged. */
export async function readNewestCopy(): Promise<{ records: Records; time: number } | null> {
  for (const copy of await listCopies()) {
    const [read] = await Promise.allSettled([readCopy(copy)]);
    if (read.status === 'fulfilled') return { records: read.value.records, time: copy.time };
  }
  return null;
}

/** A copy ages from the day that the log moved on from it. */
async function prune(today: Day): Promise<void> {
  const copies = await newestFirst();
  const stale = copies.filter(
    (_, i) => i >= KEEP.copies || (i > 0 && daysBetween(copies[i - 1]!.day, today) > KEEP.days),
  );
  for (const { name } of stale) await folder().remove(name);
}

/** Awaited between the pieces of a long log, so that taps are answered while it is written out. */
export type Pause = () => Promise<void> | void;

async function textOf(records: Records, today: Day, pause?: Pause): Promise<string> {
  const pieces: string[] = [];
  for (const piece of backupPieces(records, today)) if (pieces.push(piece) > 1) await pause?.();
  return pieces.join('');
}

async function write(records: Records, text: string, reason: CopyReason, today: Day): Promise<void> {
  const [vehicles, fillUps] = [records.vehicles.length, records.fillUps.length];
  const [last] = await newestFirst();
  if (vehicles === 0 && !last?.vehicles) return;
  const time = Math.max(Date.now(), (last?.time ?? 0) + 1);
  await folder().write(`${time}_${today}_${reason}_${vehicles}_${fillUps}.json`, text);
  // An earlier day's stays, as the log before today's first change. So does the log that a launch found replaced.
  if (last?.reason === 'changes' && last.day === today && reason !== 'opening') await folder().remove(last.name);
}

let lastFailure: unknown = null;

/** Why the last copy was not made, if it was not. */
export const copyFailure = () => lastFailure;

/** Resolves to whether it worked. */
async function attempt(work: () => Promise<void>): Promise<boolean> {
  lastFailure = await inTurn(work).then(
    () => null,
    (error: unknown) => error,
  );
  return lastFailure === null;
}

/** `recordsNow` is asked when the copy's turn comes, so that none is made of a log that has just been deleted. */
export function keepCopy(recordsNow: () => Records, reason: CopyReason, today: Day, pause?: Pause): Promise<boolean> {
  return attempt(async () => {
    const records = recordsNow();
    await write(records, await textOf(records, today, pause), reason, today);
    await prune(today);
  });
}

/** Resolves to whether the log is safe in a copy. An empty one needs none, and one with damaged records can have none. */
export async function copyBefore(
  reason: 'import' | 'replace',
  { records, leftOut }: { records: Records; leftOut: LeftOut },
  day: Day,
): Promise<boolean> {
  return !isAnyLeftOut(leftOut) && (records.vehicles.length === 0 || keepCopy(() => records, reason, day));
}

const withoutFirstLine = (text: string) => text.slice(text.indexOf('\n'));

/** For a launch: makes a copy if the newest is behind the log, and clears out the old ones. */
export function catchUpCopies(recordsNow: () => Records, today: Day, pause?: Pause): Promise<boolean> {
  return attempt(async () => {
    const [records, [last]] = [recordsNow(), await newestFirst()];
    const text = await textOf(records, today, pause);
    const isCurrent = last && withoutFirstLine(await folder().readText(last.name)) === withoutFirstLine(text);
    if (!isCurrent) await write(records, text, 'opening', today);
    await prune(today);
  });
}

/** The copies, and every other file that the app keeps beside its database. */
export function removePrivateFiles(): Promise<unknown> {
  return inTurn(() => Promise.all(FOLDER_NAMES.map((name) => privateFolder(name).clear())));
}
