import type { Records } from '@/domain/log/records';
import { writeBackup } from '@/services/storage/backupFormat';
import { setDatabaseAside } from '@/services/storage/databaseFile';
import { privateFolder } from '@/services/storage/privateFolder';
import type { OpenRepository, Repository } from '@/services/storage/repository';
import { replaceEverything } from '@/services/store/edits/everything';
import { readBackup } from '@/services/transfer/backup/read';

import { listCopies } from './earlierCopies';

// A log that replaces a damaged database is first written whole, as a file of its own. From then on, every launch
// carries the replacement on from wherever it stopped, so the app can be closed at any point.

const folder = () => privateFolder('recovered');

export async function stageRecoveredLog(records: Records): Promise<void> {
  await folder().clear();
  await folder().write(`${Date.now()}.json`, writeBackup(records));
}

/** Opens the database, once any recovered log has taken its place. */
export async function openLog(openRepository: OpenRepository): Promise<Repository> {
  const [name] = await folder().list();
  // A database that is empty although there are copies of a log has been emptied by damage.
  if (!name) return openRepository(async () => (await listCopies()).length === 0);

  const bytes = await folder().read(name);
  const { records } = await readBackup({ name, size: bytes.length, bytes: async () => bytes }).catch(
    async (error: unknown) => {
      // So that the next try is not held up by it.
      await folder().clear();
      throw error;
    },
  );
  const time = parseInt(name, 10);
  await setDatabaseAside(`fuel-log-${time}.db`);
  const repository = await openRepository(async () => true);
  try {
    await repository.apply(replaceEverything(records)(records));
    await folder().clear();
    return repository;
  } catch (error) {
    await repository.close();
    throw error;
  }
}

/** The damaged databases that have been replaced, newest first. */
export async function listSetAside(): Promise<{ name: string; time: number }[]> {
  const names = await privateFolder('damaged').list();
  return names
    .flatMap((name) => {
      const time = /^fuel-log-(\d+)\.db$/.exec(name)?.[1];
      return time ? [{ name, time: Number(time) }] : [];
    })
    .sort((a, b) => b.time - a.time);
}

export const readSetAside = (name: string) => privateFolder('damaged').read(name);
