import { MAX_BACKUP_MB } from '@/services/storage/backupFormat';
import type { ChosenFile } from '@/services/transfer/chosenFile';

/** Whether a file could be a backup. One that is too large for that is not read. */
export async function isJson(file: ChosenFile): Promise<boolean> {
  if (file.size > MAX_BACKUP_MB * 1_000_000) return false;
  return /^[\s\x80-\xff]*\{/.test(String.fromCharCode(...(await file.bytes()).subarray(0, 100)));
}
