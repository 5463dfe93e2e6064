import { plural, t } from '@lingui/core/macro';

import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useStore } from '@/contexts/StoreContext';
import { compareLogs } from '@/domain/pairing/twoLogs';
import { useWrites } from '@/hooks/log/useWrites';
import type { WhileBusy } from '@/hooks/shell/useOneAtATime';
import { keepCopy } from '@/services/recovery/earlierCopies';
import { addToLog, replaceEverything } from '@/services/store/edits/everything';
import type { Backup } from '@/services/transfer/backup/read';
import { today } from '@/utils/clock';
import { unchanged } from '@/wording/failures';
import { contentsOf, countsText, restoreQuestion } from '@/wording/questions/backups';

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
        t`Restoring…`,
        commit(replaceEverything(backup.records, source), unchanged(), copied),
      );
      if (stored) offerUndo(t`Restored ${{ records: contentsOf(backup.records, locale) }}`, stored);
    }
    if (answer !== 'add') return;
    const added = countsText((table) => difference.onlyThere[table].length, locale);
    const [count, n] = [difference.differing, locale.integer(difference.differing)];
    const nothingNew =
      count > 0
        ? plural(count, {
            one: `Restored nothing new: your version of ${n} record was kept`,
            other: `Restored nothing new: your version of ${n} records was kept`,
          })
        : t`Restored nothing new: your log already has it all`;
    if (!added) return notify({ tone: 'good', text: nothingNew });
    const stored = await whileBusy(t`Adding…`, commit(addToLog(backup.records, source), unchanged()));
    if (stored) offerUndo(t`Restored ${{ records: added }}, added to your log`, stored);
  };
}
