import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Records } from '@/domain/log/records';
import { MAX_BACKUP_MB, writeBackup } from '@/services/storage/backupFormat';
import type { Change } from '@/services/storage/changes';
import { areSound, faultIn, fieldNamesOf, type LooseRow } from '@/services/storage/tables';
import { memoize } from '@/utils/memoize';

import { EditRefusedError } from './edit';

// Every write passes the checks that a backup must pass, so anything stored can be backed up and restored.

function checkRows(changes: readonly Change[]): void {
  for (const change of changes) {
    if (change.kind !== 'put' || change.isDamaged) continue;
    const { table } = change;
    const rows = change.rows as readonly unknown[] as LooseRow[];
    const [isSound, names] = [areSound(table, rows), fieldNamesOf(table)];
    for (const row of rows) {
      const fault = !isSound && faultIn(table, row);
      if (fault) throw new EditRefusedError({ code: 'invalid', table, field: fault.field, rule: fault.rule });
      if (Object.keys(row).length > names.length) {
        throw new Error(`${table} has no column ${Object.keys(row).find((name) => !names.includes(name))}`);
      }
    }
  }
}

/** More than a record takes in a backup, apart from its free text. */
const BYTES_PER_RECORD = 500;
/** As an escape such as \u0001. */
const BYTES_PER_CHARACTER = 6;

const freeTextIn = memoize((fillUps: Records['fillUps']) => {
  let characters = 0;
  for (let i = 0; i < fillUps.length; i++) {
    const { id, vehicleId, createdAt, note } = fillUps[i]!;
    characters += id.length + vehicleId.length + createdAt.length + (note === null ? 0 : note.length);
  }
  return characters;
});

/** An upper bound that costs little, so that only a huge log has to be written out to be measured. */
function mostBytesIn({ fillUps, ...rest }: Records): number {
  const characters = freeTextIn(fillUps) + JSON.stringify(rest).length;
  return (fillUps.length + 1) * BYTES_PER_RECORD + characters * BYTES_PER_CHARACTER;
}

const bytesIn = (records: Records) => utf8fromStringLoose(writeBackup(records)).length;

/** Throws unless these changes, which make `after` from `before`, may be stored. */
export function checkLimits(changes: readonly Change[], before: Records, after: Records): void {
  checkRows(changes);
  const limit = MAX_BACKUP_MB * 1_000_000;
  if (mostBytesIn(after) <= limit) return;
  const bytes = bytesIn(after);
  if (bytes > limit && bytes > bytesIn(before)) {
    throw new EditRefusedError({ code: 'logTooLarge', megabytes: MAX_BACKUP_MB });
  }
}
