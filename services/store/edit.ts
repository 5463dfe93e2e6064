import type { Records } from '@/services/domain/records';
import { applyChanges, type Change } from '@/services/storage/changes';

import type { Unreadable } from './unreadable';

/** One thing that the driver does. It is planned against the records as they stand when its turn comes. */
export type Edit = (records: Records, unreadable?: readonly Unreadable[]) => Change[];

/** An edit that cannot be made. Its message tells the driver why. */
export class EditRefusedError extends Error {}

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
