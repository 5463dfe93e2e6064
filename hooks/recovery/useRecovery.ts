import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { NO_RECORDS, type Records } from '@/domain/log/records';
import type { Additions } from '@/domain/pairing/meeting';
import { useOneAtATime } from '@/hooks/shell/useOneAtATime';
import { useFiles } from '@/hooks/transfer/useFiles';
import { logsToRecover, readDamagedLog } from '@/services/recovery/damagedLog';
import { readNewestCopy } from '@/services/recovery/earlierCopies';
import { stageRecoveredLog } from '@/services/recovery/recoveredLog';
import { connect, readDatabaseFile } from '@/services/storage/databaseFile';
import { preview } from '@/services/store/edit';
import { storeAdditions } from '@/services/store/edits/everything';
import { recheckingConfirmed } from '@/services/store/edits/fillUps';
import { readBackup } from '@/services/transfer/backup/read';
import { damagedFile } from '@/services/transfer/backup/write';
import { today } from '@/utils/clock';
import { explainFailure, setAsideText } from '@/wording/failures';
import { describeBackup } from '@/wording/questions/backups';

/** The newest copy, and what can be read of the damaged file. `copiedAt` is null if there is no copy. */
export interface Recovery {
  readonly copy: Records;
  readonly file: Records;
  readonly copiedAt: number | null;
}

/** The ways out of a damaged database. None of them writes to its file. */
export function useRecovery(reopen: () => void) {
  const locale = useLocale();
  const files = useFiles();
  const { ask, tell } = useOverlay();
  const { busyWith, run, whileBusy } = useOneAtATime();
  const [recovery, setRecovery] = useState<Recovery | null>(null);

  async function agrees(title: string, text: string, label: string): Promise<boolean> {
    const paragraphs = [{ text }, { text: setAsideText() }];
    return (await ask({ title, paragraphs, answers: [{ key: true, label, look: 'primary' }] })) ?? false;
  }

  async function startWith(records: Records): Promise<void> {
    await whileBusy(t`Making a new log…`, stageRecoveredLog(records));
    reopen();
  }

  async function recover(): Promise<unknown> {
    const reading = Promise.all([connect().then(readDamagedLog, () => NO_RECORDS), readNewestCopy()]);
    const [file, copy] = await whileBusy(t`Reading…`, reading);
    const logs = logsToRecover(file, copy?.records ?? NO_RECORDS);
    if (logs.file.vehicles.length === 0) return tell(t`Nothing can be read`, t`Restore a backup, or start over.`);
    return setRecovery({ ...logs, copiedAt: copy?.time ?? null });
  }

  async function restore(): Promise<void> {
    const backup = await files.open('restore', (file) => whileBusy(t`Checking the backup…`, readBackup(file)));
    if (backup && (await agrees(t`Restore this backup?`, describeBackup(backup, locale), t`Restore`)))
      await startWith(backup.records);
  }

  async function startOver(): Promise<void> {
    if (await agrees(t`Start over?`, t`The app will open with an empty log.`, t`Start over`))
      await startWith(NO_RECORDS);
  }

  const saveFile = async () => files.save(damagedFile(await readDatabaseFile(), today()));
  const guarded = (action: () => Promise<unknown>) => () =>
    run(() => action().catch((error: unknown) => tell(t`That didn’t work`, explainFailure(error))));

  return {
    busyWith,
    recovery,
    finish: (additions: Additions) =>
      guarded(() => startWith(preview(recovery!.copy, recheckingConfirmed(storeAdditions(additions)))))(),
    cancel: () => setRecovery(null),
    lead: { label: t`Recover my log`, onPress: guarded(recover) },
    others: [
      { label: t`Restore backup`, onPress: guarded(restore) },
      { label: t`Save a copy of the file`, onPress: guarded(saveFile) },
      { label: t`Start over`, onPress: guarded(startOver) },
    ],
  };
}
