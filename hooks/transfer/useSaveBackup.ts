import { t } from '@lingui/core/macro';

import { useLocale } from '@/contexts/LocaleContext';
import { useNotify } from '@/contexts/NoticeContext';
import { useStore } from '@/contexts/StoreContext';
import { byId } from '@/domain/log/records';
import { useWrites } from '@/hooks/log/useWrites';
import { isAnyLeftOut } from '@/services/store/checkStored';
import { forgetBackup, noteBackup } from '@/services/store/edits/everything';
import { backupFile, vehicleBackupFile } from '@/services/transfer/backup/write';
import { today } from '@/utils/clock';
import { explainFailure } from '@/wording/failures';
import { leftOutText } from '@/wording/questions/backups';

import { useFiles } from './useFiles';

export function useSaveBackup() {
  const store = useStore();
  const locale = useLocale();
  const notify = useNotify();
  const files = useFiles();
  const { commit } = useWrites();

  /** Of everything, or of one vehicle, which does not count as the log's backup. */
  return async function saveBackup(vehicleId?: string): Promise<void> {
    notify(null);
    const { records, leftOut } = store;
    const vehicle = byId(records.vehicles, vehicleId);
    const file = vehicle ? vehicleBackupFile(records, vehicle, today()) : backupFile(records, today());
    const outcome = await files.save(file).catch((error: unknown) => {
      notify({ tone: 'danger', text: t`Couldn't save the backup — try again`, detail: explainFailure(error) });
    });
    if (!outcome || (!vehicle && !(await commit(noteBackup(today()), t`The backup itself was created.`)))) return;
    // A share sheet does not say whether it was cancelled, so the driver can.
    const actions =
      outcome === 'shared' && !vehicle
        ? [{ label: t`I didn’t save it`, onPress: () => void commit(forgetBackup(records)) }]
        : [];
    if (isAnyLeftOut(leftOut))
      notify({
        tone: 'danger',
        text: t`The backup leaves out ${{ records: leftOutText(leftOut, locale) }} that can’t be read`,
        actions,
      });
    else if (outcome === 'shared') notify({ tone: 'good', text: t`Backup created`, actions });
  };
}
