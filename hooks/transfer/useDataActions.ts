import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { useWrites } from '@/hooks/log/useWrites';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { forgetPrinted } from '@/services/printing/printer';
import { removePrivateFiles } from '@/services/recovery/earlierCopies';
import { deleteEverything } from '@/services/store/edits/everything';
import { readBackup } from '@/services/transfer/backup/read';
import { isJson } from '@/services/transfer/backup/readBackup';
import type { ChosenFile, FileSource } from '@/services/transfer/chosenFile';
import { removeSharedCopies } from '@/services/transfer/files';
import { explainFailure, unchanged } from '@/wording/failures';
import { contentsOf, lastChanceQuestion } from '@/wording/questions/backups';

import { useFiles } from './useFiles';
import { useRestore } from './useRestore';
import { useSaveBackup } from './useSaveBackup';

const ignore = () => undefined;

async function readForImport(file: ChosenFile, language: string) {
  const { readTexts } = await import('@/services/transfer/import/bytes/readTexts');
  return { name: file.name, texts: await readTexts(file, language) };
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
  const saveBackup = useSaveBackup();
  const restore = useRestore(whileBusy);

  async function restoreBackup(): Promise<void> {
    const backup = await files.open('restore', (file) => whileBusy(t`Checking the backup…`, readBackup(file)));
    if (backup) await restore(backup, { isSaved: true });
  }

  async function importFile(): Promise<void> {
    const file = await files.open('import', (chosen) =>
      whileBusy(t`Reading the file…`, readForImport(chosen, locale.language)),
    );
    if (file) navigation.navigate('Import', file);
  }

  /** For a file that was opened with the app, whose name and type may say nothing. */
  async function openFile(source: FileSource): Promise<void> {
    const read = async (file: ChosenFile) =>
      (await isJson(file)) ? readBackup(file) : readForImport(file, locale.language);
    const file = await files.open('import', (opened) => whileBusy(t`Reading the file…`, read(opened)), source);
    if (file && 'texts' in file) navigation.navigate('Import', file);
    else if (file) await restore(file, { isSaved: true });
  }

  async function deleteAll(): Promise<void> {
    const text = t`This deletes ${{ records: contentsOf(store.records, locale) }}.`;
    const isSure = (await confirm(t`Delete all data?`, text, t`Delete`)) && (await ask(lastChanceQuestion()));
    if (isSure) await whileBusy(t`Deleting…`, erase());
  }

  async function erase(): Promise<void> {
    // The copies go first too, so that closing the app half-way leaves none behind a log that looks deleted.
    const copiesGone = removePrivateFiles().then(ignore, ignore);
    if (!(await commit(deleteEverything, unchanged(), copiesGone))) return;
    forgetPrinted();
    await Promise.all([removeSharedCopies(), removePrivateFiles()]).then(
      () => notify({ tone: 'good', text: t`All data deleted` }),
      (error: unknown) =>
        notify({
          tone: 'danger',
          text: t`Your log is deleted, but an earlier copy couldn't be removed — try again`,
          detail: explainFailure(error),
        }),
    );
  }

  return {
    busyWith,
    saveBackup: () => run(saveBackup),
    restoreBackup: () => run(restoreBackup),
    importFile: () => run(importFile),
    openFile: (source: FileSource) => run(() => openFile(source)),
    deleteAll: () => run(deleteAll),
  };
}
