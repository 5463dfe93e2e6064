import type { Records } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';
import { APP, writeBackup } from '@/services/storage/backupFormat';
import type { OutgoingFile } from '@/services/transfer/chosenFile';

export function backupFile(records: Records, today: Day): OutgoingFile {
  const contents = writeBackup(records, today);
  return { name: `${APP}-${today}.json`, contents, mimeType: 'application/json', uti: 'public.json' };
}

/** A database that cannot be opened, for the driver to take to someone who may read it. */
export function damagedFile(contents: Uint8Array, day: Day): OutgoingFile {
  return { name: `${APP}-damaged-${day}.db`, contents, mimeType: 'application/octet-stream', uti: 'public.database' };
}
