import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { useWrites } from '@/hooks/log/useWrites';
import type { WhileBusy } from '@/hooks/shell/useOneAtATime';
import { copyBefore, copyFailure } from '@/services/recovery/earlierCopies';
import { isAnyLeftOut } from '@/services/store/checkStored';
import { replaceEverything } from '@/services/store/edits/everything';
import { compareLogs } from '@/services/transfer/backup/compareLogs';
import type { Backup } from '@/services/transfer/backup/read';
import { today } from '@/utils/clock';
import { sentences } from '@/utils/text';
import { explainFailure, unchanged } from '@/wording/failures';
import { contentsOf, restoreQuestion } from '@/wording/questions/backups';

/** Gives a function that asks whether a backup or an earlier copy is to replace the log or be added to it, and goes on with that. */
export function useRestore(whileBusy: WhileBusy) {
  const store = useStore();
  const locale = useLocale();
  const navigation = useNavigation();
  const { ask, confirm } = useOverlay();
  const { commit, offerUndo } = useWrites();

  async function mayReplace(): Promise<boolean> {
    if (await whileBusy(t`Restoring…`, copyBefore('replace', store, today()))) return true;
    const why = isAnyLeftOut(store.leftOut) ? t`Some of its records can’t be read.` : explainFailure(copyFailure());
    const text = sentences(
      t`No copy of your log could be made first.`,
      why,
      t`Once you close the app, this can’t be undone.`,
    );
    return confirm(t`Replace without a copy?`, text, t`Replace anyway`);
  }

  return async function restore(backup: Backup, source: { isSaved: boolean }): Promise<void> {
    const answer = await ask(restoreQuestion(backup, store, compareLogs(store.records, backup.records), locale));
    if (answer === 'add') navigation.navigate('AddBackup', { records: backup.records, ...source });
    if (answer !== 'replace' || !(await mayReplace())) return;
    const stored = await whileBusy(t`Restoring…`, commit(replaceEverything(backup.records, source), unchanged()));
    if (stored) offerUndo(t`Restored ${{ records: contentsOf(backup.records, locale) }}`, stored);
  };
}
