import type { Records, TableName } from '@/domain/log/records';
import { applyChanges, type Change } from '@/services/storage/changes';
import type { Fault } from '@/services/storage/tables';

import type { Unreadable } from './checkStored';

/** One thing that the driver does. It is planned against the records as they stand when its turn comes. */
export type Edit = (records: Records, unreadable?: readonly Unreadable[]) => Change[];

export type EditRefusal =
  | { readonly code: 'undoLapsed' }
  | { readonly code: 'logTooLarge'; readonly megabytes: number }
  | ({ readonly code: 'invalid'; readonly table: TableName } & Fault);

/** An edit that cannot be made, for a reason that the driver is told. */
export class EditRefusedError extends Error {
  constructor(readonly refusal: EditRefusal) {
    super(refusal.code);
  }
}

/** The records as an edit would leave them. */
export function preview(records: Records, edit: Edit): Records {
  return applyChanges(records, edit(records));
}

/** Two edits as one, the second planned against what the first leaves. */
export function followedBy(first: Edit, second: Edit): Edit {
  return (records) => {
    const changes = first(records);
    return [...changes, ...second(applyChanges(records, changes))];
  };
}
