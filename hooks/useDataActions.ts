import { useRef, useState } from 'react';

import { deleteEverything, replaceEverything } from '@/contexts/edits';
import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { handOutFile, removeHandedOutFiles, withChosenFile } from '@/services/backup/files';
import { BackupError, backupName, readBackup, writeBackup } from '@/services/backup/format';
import type { Records } from '@/services/domain/records';

import { today } from './useToday';
import { useWrites } from './useWrites';

/** Settings' actions on everything at once. `busyWith` says what is being waited for. */
export function useDataActions() {
  const store = useStore();
  const locale = useLocale();
  const notify = useNotify();
  const { ask, confirm } = useOverlay();
  const { commit } = useWrites();
  const [busyWith, setBusyWith] = useState<string | null>(null);
  const isRunning = useRef(false);

  const contents = ({ vehicles, fillUps, reminders }: Records) =>
    `${locale.count(vehicles.length, 'vehicle')}, ${locale.count(fillUps.length, 'fill-up')} and ${locale.count(reminders.length, 'reminder')}`;

  function whileBusy<Result>(label: string, work: Promise<Result>): Promise<Result> {
    setBusyWith(label);
    return work.finally(() => setBusyWith(null));
  }

  /** A second tap would open a second share sheet or picker, which the phone refuses with an error. */
  async function once(action: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    notify(null);
    await action().finally(() => (isRunning.current = false));
  }

  async function saveBackup(): Promise<void> {
    try {
      await handOutFile(backupName(today()), writeBackup(store.records));
    } catch {
      notify({ tone: 'danger', text: "Couldn't save the backup — try again" });
    }
  }

  async function chooseBackup(): Promise<Records | null> {
    try {
      return await withChosenFile((file) => whileBusy('Checking the backup…', readBackup(file)));
    } catch (error) {
      const text = error instanceof BackupError ? error.message : 'The file couldn’t be read.';
      const paragraphs = [{ text }, { text: 'Nothing has changed.' }];
      await ask({ title: 'Can’t restore this file', paragraphs, answers: [], dismiss: 'OK' });
      return null;
    }
  }

  async function restoreBackup(): Promise<void> {
    const backup = await chooseBackup();
    if (!backup) return;
    const text = `It holds ${contents(backup)}. It will replace the ${contents(store.records)} on this device.`;
    if (!(await confirm('Restore this backup?', text, 'Replace my data'))) return;
    if (await whileBusy('Restoring…', commit(replaceEverything(backup)))) {
      notify({ tone: 'good', text: `Restored ${contents(backup)}` });
    }
  }

  async function deleteAll(): Promise<void> {
    const isSure =
      (await confirm('Delete all data?', `This deletes ${contents(store.records)}.`, 'Delete')) &&
      (await confirm('Are you sure?', 'Without a backup, nothing can be brought back.', 'Delete everything'));
    if (isSure && (await whileBusy('Deleting…', commit(deleteEverything)))) {
      removeHandedOutFiles();
      notify({ tone: 'good', text: 'All data deleted' });
    }
  }

  return {
    busyWith,
    saveBackup: () => once(saveBackup),
    restoreBackup: () => once(restoreBackup),
    deleteAll: () => once(deleteAll),
  };
}
