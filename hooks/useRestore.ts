import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { compareLogs } from '@/services/domain/twoLogs';
import { addToLog, replaceEverything } from '@/services/store/edits/everything';
import { keepCopy } from '@/services/transfer/backup/earlierCopies';
import type { Backup } from '@/services/transfer/backup/read';
import { today } from '@/utils/clock';

import { contentsOf, countsText, restoreQuestion } from './questions/backups';
import type { WhileBusy } from './useOneAtATime';
import { UNCHANGED, useWrites } from './useWrites';

/** Gives a function that asks whether a backup or an earlier copy is to be added or to replace the log, and does that. */
export function useRestore(whileBusy: WhileBusy) {
  const store = useStore();
  const locale = useLocale();
  const notify = useNotify();
  const { ask } = useOverlay();
  const { commit, offerUndo } = useWrites();

  return async function restore(backup: Backup, source: { isSaved: boolean }): Promise<void> {
    const { records } = store;
    const difference = compareLogs(records, backup.records);
    const answer = await ask(restoreQuestion(backup, store, difference, locale));
    if (answer === 'replace') {
      const copied = keepCopy(() => records, 'replace', today());
      const stored = await whileBusy(
        'Restoring…',
        commit(replaceEverything(backup.records, source), UNCHANGED, copied),
      );
      if (stored) offerUndo(`Restored ${contentsOf(backup.records, locale)}`, stored);
    }
    if (answer !== 'add') return;
    const added = countsText((table) => difference.onlyThere[table].length, locale);
    const why =
      difference.differing > 0
        ? `your version of ${locale.count(difference.differing, 'record')} was kept`
        : 'your log already has it all';
    if (!added) return notify({ tone: 'good', text: `Restored nothing new: ${why}` });
    const stored = await whileBusy('Adding…', commit(addToLog(backup.records, source), UNCHANGED));
    if (stored) offerUndo(`Restored ${added}, added to your log`, stored);
  };
}
