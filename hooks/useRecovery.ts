import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { NO_RECORDS, type Records } from '@/services/domain/records';
import { connect, readDatabaseFile, setDatabaseAside } from '@/services/storage/databaseFile';
import type { Repository } from '@/services/storage/repository';
import { rescueRecords } from '@/services/storage/rescue';
import { replaceEverything } from '@/services/store/edits/everything';
import { Store } from '@/services/store/store';
import { checkRescued } from '@/services/store/unreadable';
import { readBackup } from '@/services/transfer/backup/read';
import { today } from '@/utils/clock';

import { contentsOf } from './questions/backups';
import { useFiles } from './useFiles';
import { useOneAtATime } from './useOneAtATime';
import { explainFailure } from './useWrites';

const SET_ASIDE = 'The damaged file is set aside on this device, untouched, until you use “Delete all data”.';

async function replaceDatabase(openRepository: () => Promise<Repository>, records: Records): Promise<void> {
  await setDatabaseAside(`fuel-log-${Date.now()}.db`);
  const store = await Store.open(openRepository);
  await store.commit(replaceEverything(records)).finally(() => store.close());
}

/** The ways out of a damaged database. None of them writes to its file. */
export function useRecovery(openRepository: () => Promise<Repository>, reopen: () => void) {
  const locale = useLocale();
  const files = useFiles();
  const { ask, tell } = useOverlay();
  const { busyWith, run, whileBusy } = useOneAtATime();

  async function startWith(records: Records, title: string, text: string, label: string): Promise<void> {
    const paragraphs = [{ text }, { text: SET_ASIDE }];
    if (!(await ask({ title, paragraphs, answers: [{ key: 'yes', label, look: 'primary' }] }))) return;
    await whileBusy('Making a new log…', replaceDatabase(openRepository, records));
    reopen();
  }

  async function rescue(): Promise<unknown> {
    const records = checkRescued(await whileBusy('Reading…', connect().then(rescueRecords)));
    if (records.vehicles.length === 0) return tell('Nothing can be read', 'Restore a backup, or start afresh.');
    const text = `${contentsOf(records, locale)} can still be read. The most recent entries may be missing.`;
    return startWith(records, 'Keep what can be read?', text, 'Keep these');
  }

  async function saveCopy(): Promise<void> {
    const contents = await readDatabaseFile();
    const name = `fuel-log-damaged-${today()}.db`;
    await files.save({ name, contents, mimeType: 'application/octet-stream', uti: 'public.database' });
  }

  async function restore(): Promise<void> {
    const backup = await files.open('restore', (file) => whileBusy('Checking the backup…', readBackup(file)));
    if (backup)
      await startWith(backup, 'Restore this backup?', `It holds ${contentsOf(backup, locale)}.`, 'Replace my data');
  }

  const startAfresh = () =>
    startWith(NO_RECORDS, 'Start afresh?', 'The app will open with an empty log.', 'Start afresh');
  const guarded = (action: () => Promise<unknown>) => () =>
    run(() => action().catch((error: unknown) => tell('That didn’t work', explainFailure(error))));

  return {
    busyWith,
    actions: [
      { label: 'Rescue what can be read', onPress: guarded(rescue) },
      { label: 'Restore backup', onPress: guarded(restore) },
      { label: 'Save a copy of the file', onPress: guarded(saveCopy) },
      { label: 'Start afresh', onPress: guarded(startAfresh) },
    ],
  };
}
