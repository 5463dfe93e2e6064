import type { Records } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';

import { TABLE_NAMES } from './tables';

export const APP = 'fuel-log';

export const FORMAT_VERSION = 4;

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
