import { useNavigation } from '@react-navigation/native';

import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { removeDatabasesSetAside } from '@/services/storage/databaseFile';
import { deleteEverything, noteBackup, replaceEverything } from '@/services/store/edits/everything';
import { readBackup } from '@/services/transfer/backup/read';
import { backupFile } from '@/services/transfer/backup/write';
import type { ChosenFile } from '@/services/transfer/chosenFile';
import { removeSharedCopies } from '@/services/transfer/files';
import { today } from '@/utils/clock';

import { contentsOf, LAST_CHANCE, restoreQuestion } from './questions/backups';
import { useFiles } from './useFiles';
import { useOneAtATime } from './useOneAtATime';
import { explainFailure, UNCHANGED, useWrites } from './useWrites';

async function readForImport(file: ChosenFile) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its decoders load only when a file is chosen
  const reader: typeof import('@/services/transfer/import/readText') = require('@/services/transfer/import/readText');
  return { name: file.name, text: await reader.readImportText(file) };
}

/** The actions on everything at once. `busyWith` says what is being waited for. */
export function useDataActions() {
  const store = useStore();
  const locale = useLocale();
  const navigation = useNavigation();
  const notify = useNotify();
  const files = useFiles();
  const { ask, confirm } = useOverlay();
  const { commit } = useWrites();
  const { busyWith, run, whileBusy } = useOneAtATime();
  const report = (text: string) => (error: unknown) => notify({ tone: 'danger', text, detail: explainFailure(error) });

  async function saveBackup(): Promise<void> {
    notify(null);
    const { records, unreadable } = store;
    const isSaved = await files
      .save(backupFile(records, today()))
      .catch(report("Couldn't save the backup — try again"));
    if (!isSaved || !(await commit(noteBackup(today()), 'The backup itself was made.'))) return;
    const lost = unreadable.filter(({ isShown }) => !isShown).length;
    if (lost > 0) notify({ tone: 'danger', text: `The backup leaves out ${locale.count(lost, 'unreadable record')}` });
  }

  async function restoreBackup(): Promise<void> {
    const backup = await files.open('restore', (file) => whileBusy('Checking the backup…', readBackup(file)));
    if (!backup || !(await ask(restoreQuestion(backup, store.records, locale)))) return;
    if (await whileBusy('Restoring…', commit(replaceEverything(backup), UNCHANGED))) {
      notify({ tone: 'good', text: `Restored ${contentsOf(backup, locale)}` });
    }
  }

  async function importFile(): Promise<void> {
    const file = await files.open('import', (chosen) => whileBusy('Reading the file…', readForImport(chosen)));
    if (file) navigation.navigate('Import', file);
  }

  async function deleteAll(): Promise<void> {
    const text = `This deletes ${contentsOf(store.records, locale)}.`;
    const isSure = (await confirm('Delete all data?', text, 'Delete')) && (await ask(LAST_CHANCE));
    if (!isSure || !(await whileBusy('Deleting…', commit(deleteEverything, UNCHANGED)))) return;
    await Promise.all([removeSharedCopies(), removeDatabasesSetAside()]).then(
      () => notify({ tone: 'good', text: 'All data deleted' }),
      report('Your log is deleted, but a copy of it could not be — try again'),
    );
  }

  return {
    busyWith,
    saveBackup: () => run(saveBackup),
    restoreBackup: () => run(restoreBackup),
    importFile: () => run(importFile),
    deleteAll: () => run(deleteAll),
  };
}
