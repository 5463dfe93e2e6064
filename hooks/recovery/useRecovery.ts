import { t } from '@lingui/core/macro';

import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { NO_RECORDS, type Records, type Vehicle } from '@/domain/log/records';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { useFiles } from '@/hooks/transfer/useFiles';
import { readNewestCopy } from '@/services/recovery/earlierCopies';
import { stageRecoveredLog } from '@/services/recovery/recoveredLog';
import { lostVehicles, rescueLog, type LostVehicle } from '@/services/recovery/rescue';
import { salvage } from '@/services/recovery/salvage';
import { readDatabaseFile } from '@/services/storage/databaseFile';
import { identityOf } from '@/services/store/identity';
import { readBackup } from '@/services/transfer/backup/read';
import { damagedFile } from '@/services/transfer/backup/write';
import { today } from '@/utils/clock';
import { explainFailure } from '@/wording/failures';
import { describeBackup } from '@/wording/questions/backups';
import { describeRescue, lostUnitsQuestion } from '@/wording/questions/rescue';

/** The ways out of a damaged database. None of them writes to its file. */
export function useRecovery(reopen: () => void) {
  const locale = useLocale();
  const files = useFiles();
  const { ask, tell } = useOverlay();
  const { busyWith, run, whileBusy } = useOneAtATime();

  async function agrees(title: string, texts: string[], label: string): Promise<boolean> {
    const setAside = t`The damaged file is set aside, untouched. You can save it from “Earlier copies” in Settings.`;
    const paragraphs = [...texts, setAside].map((text) => ({ text }));
    return (await ask({ title, paragraphs, answers: [{ key: true, label, look: 'primary' }] })) ?? false;
  }

  async function startWith(records: Records, isNewestLost: boolean): Promise<void> {
    await whileBusy(t`Making a new log…`, stageRecoveredLog(records, isNewestLost));
    reopen();
  }

  /** Null if the driver cancels. */
  async function describeVehicles(lost: readonly LostVehicle[]): Promise<Vehicle[] | null> {
    const vehicles: Vehicle[] = [];
    for (const one of lost) {
      const units = await ask(lostUnitsQuestion(one, locale));
      if (!units) return null;
      const standIns = {
        ...identityOf(),
        ...locale.newVehicle(),
        name: t`Rescued vehicle`,
        type: 'car',
        tankCapacity: null,
        isRetired: false,
      } as const;
      vehicles.push({ ...standIns, ...one.readable, ...units });
    }
    return vehicles;
  }

  async function rescue(): Promise<unknown> {
    const [found, copy] = await whileBusy(
      t`Reading…`,
      Promise.all([readDatabaseFile().then(salvage), readNewestCopy()]),
    );
    const copied = copy?.records ?? null;
    const named = await describeVehicles(lostVehicles(found, copied));
    if (!named) return;
    const rescued = rescueLog(found, copied, named);
    if (rescued.records.vehicles.length === 0)
      return tell(t`Nothing can be read`, t`Restore a backup, or start afresh.`);
    if (
      !(await agrees(t`Keep what can be read?`, describeRescue(rescued, copy?.savedOn ?? null, locale), t`Keep these`))
    )
      return;
    return startWith(rescued.records, rescued.isNewestLost);
  }

  async function restore(): Promise<void> {
    const backup = await files.open('restore', (file) => whileBusy(t`Checking the backup…`, readBackup(file)));
    if (!backup || !(await agrees(t`Restore this backup?`, [describeBackup(backup, locale)], t`Restore`))) return;
    await startWith(backup.records, false);
  }

  async function startAfresh(): Promise<void> {
    if (await agrees(t`Start afresh?`, [t`The app will open with an empty log.`], t`Start afresh`))
      await startWith(NO_RECORDS, false);
  }

  const saveFile = async () => files.save(damagedFile(await readDatabaseFile(), today()));
  const guarded = (action: () => Promise<unknown>) => () =>
    run(() => action().catch((error: unknown) => tell(t`That didn’t work`, explainFailure(error))));

  return {
    busyWith,
    lead: { label: t`Rescue what can be read`, onPress: guarded(rescue) },
    others: [
      { label: t`Restore backup`, onPress: guarded(restore) },
      { label: t`Save a copy of the file`, onPress: guarded(saveFile) },
      { label: t`Start afresh`, onPress: guarded(startAfresh) },
    ],
  };
}
