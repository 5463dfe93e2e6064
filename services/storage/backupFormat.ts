import type { Records, Vehicle } from '@/domain/log/records';
import type { Day } from '@/domain/numbers/days';

import { TABLE_NAMES } from './tables';

export const APP = 'fuel-log';

export const FORMAT_VERSION = 4;

export const MAX_BACKUP_MB = 100;

const RECORDS_IN_A_PIECE = 500;

/** A backup's text, a little at a time. It has one line about the file, and then one record to a line, vehicles first. */
export function* backupPieces(records: Records, savedOn?: Day): Generator<string> {
  const header = JSON.stringify({
    app: APP,
    formatVersion: FORMAT_VERSION,
    savedOn,
    activeVehicleId: records.activeVehicleId,
  });
  let text = header.slice(0, -1);
  for (const name of TABLE_NAMES) {
    text += `,\n"${name}":[\n`;
    for (let start = 0; start < records[name].length; start += RECORDS_IN_A_PIECE) {
      if (start > 0) {
        yield text;
        text = ',\n';
      }
      text += records[name]
        .slice(start, start + RECORDS_IN_A_PIECE)
        .map((row) => JSON.stringify(row))
        .join(',\n');
    }
    text += '\n]';
  }
  yield `${text},\n"deletedIds":${JSON.stringify(records.deletedIds)}}\n`;
}

export function writeBackup(records: Records, savedOn?: Day): string {
  return [...backupPieces(records, savedOn)].join('');
}

/** The names in a text that was written as above, without parsing the rest of it. */
export function vehicleNamesIn(text: string): string[] {
  const lines = text.slice(text.indexOf('\n"vehicles":[') + '\n"vehicles":'.length, text.indexOf('\n]') + 2);
  return (JSON.parse(lines) as Vehicle[]).map(({ name }) => name);
}
