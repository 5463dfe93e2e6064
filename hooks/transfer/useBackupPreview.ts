import { useMemo, useState } from 'react';

import type { Records, Tables } from '@/domain/log/records';
import type { IncomingLog } from '@/domain/pairing/incomingLog';
import { meetBackup, type BackupAnswers } from '@/services/transfer/backup/meetBackup';

/** What adding a backup to some records would do, worked out afresh with each answer. */
export function useBackupPreview(backup: Tables, records: Records, leads: IncomingLog['leads']) {
  const [answers, setAnswers] = useState<ReadonlyMap<string, BackupAnswers>>(new Map());
  const result = useMemo(() => meetBackup(backup, records, answers, leads), [backup, records, answers, leads]);
  const answer = (id: string, more: BackupAnswers) =>
    setAnswers((given) => new Map(given).set(id, { ...given.get(id), ...more }));
  return { ...result, answers, answer };
}
