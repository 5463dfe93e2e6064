import type { Day } from '@/services/domain/days';
import type { Records } from '@/services/domain/records';
import { TABLE_NAMES } from '@/services/storage/tables';

import type { OutgoingFile } from '../chosenFile';

export const APP = 'fuel-log';
export const FORMAT_VERSION = 3;
export const MAX_BACKUP_MB = 100;

/** One record to a line. */
export function writeBackup(records: Records, savedOn?: Day): string {
  const header = JSON.stringify({
    app: APP,
    formatVersion: FORMAT_VERSION,
    savedOn,
    activeVehicleId: records.activeVehicleId,
  });
  const tables = TABLE_NAMES.map(
    (name) => `"${name}":[\n${records[name].map((row) => JSON.stringify(row)).join(',\n')}\n]`,
  );
  return `${header.slice(0, -1)},\n${tables.join(',\n')}}\n`;
}

export function backupFile(records: Records, today: Day): OutgoingFile {
  const contents = writeBackup(records, today);
  return { name: `${APP}-${today}.json`, contents, mimeType: 'application/json', uti: 'public.json' };
}

/** A database that cannot be opened, for the driver to take to someone who may read it. */
export function damagedFile(contents: Uint8Array, day: Day): OutgoingFile {
  return { name: `${APP}-damaged-${day}.db`, contents, mimeType: 'application/octet-stream', uti: 'public.database' };
}
