import type { Rows, TableName } from '@/domain/log/records';
import { put, remove } from '@/services/storage/changes';
import { followersOfLost, type Unreadable } from '@/services/store/checkStored';
import type { Edit } from '@/services/store/edit';

/** What can be read of a row that is left out, to start its editor with. */
export function remainsOf<Name extends TableName>(
  unreadable: readonly Unreadable[],
  table: Name,
  id: string | undefined,
) {
  const found = id && unreadable.find((row) => row.table === table && !row.isShown && row.readable.id === id);
  return found ? (found.readable as Partial<Rows[Name]>) : undefined;
}

/** Stores a row with its stand-ins, or deletes one that is left out and marks the gap for good. */
export function settleUnreadable({ table, readable, isShown }: Unreadable): Edit {
  const id = String(readable.id ?? '');
  return (records) =>
    isShown
      ? [
          put(
            table,
            records[table].filter((row) => row.id === id),
          ),
        ]
      : [remove(table, id), put('fillUps', table === 'fillUps' ? followersOfLost(readable, records) : [])];
}
