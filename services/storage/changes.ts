import {
  NO_RECORDS,
  settingsOf,
  type Identity,
  type Records,
  type Rows,
  type Settings,
  type TableName,
} from '@/domain/log/records';

import { schemaOf, TABLE_NAMES, withoutLinks, type LooseRow } from './tables';

export type Change =
  | { kind: 'put'; table: TableName; rows: readonly Rows[TableName][]; isDamaged?: true }
  | { kind: 'delete'; table: TableName; ids: readonly string[] }
  | { kind: 'patch'; table: TableName; id: string; fields: LooseRow }
  | { kind: 'settings'; settings: Partial<Settings> }
  | { kind: 'erase' };

/** Adds rows, or updates in place those whose ids exist. */
export function put<Name extends TableName>(table: Name, rows: readonly Rows[Name][]): Change {
  return { kind: 'put', table, rows };
}

/** Also deletes the rows that belong to these. A deleted vehicle stops being active. */
export function remove(table: TableName, ...ids: string[]): Change {
  return { kind: 'delete', table, ids };
}

/** Changes some fields of a row that cannot be read whole. */
export function patch(table: TableName, id: string, fields: LooseRow): Change {
  return { kind: 'patch', table, id, fields };
}

export function changeSettings(settings: Partial<Settings>): Change {
  return { kind: 'settings', settings };
}

export function activate(activeVehicleId: string | null): Change {
  return changeSettings({ activeVehicleId });
}

/** Deletes everything, leaving no trace of it in the database file. */
export const ERASE: Change = { kind: 'erase' };

export function isEmpty(change: Change): boolean {
  return change.kind === 'put' ? change.rows.length === 0 : change.kind === 'delete' && change.ids.length === 0;
}

/** Remembers the ids that some changes delete, unless they set that list themselves, as Undo does. */
export function rememberingDeletions(changes: readonly Change[], { deletedIds }: Settings): Change[] {
  const ids = changes.flatMap((change) => (change.kind === 'delete' ? change.ids : []));
  const isSet = changes.some((change) => change.kind === 'settings' && change.settings.deletedIds);
  return ids.length === 0 || isSet
    ? [...changes]
    : [...changes, changeSettings({ deletedIds: [...new Set([...deletedIds, ...ids])] })];
}

function withRows(records: Records, table: TableName, rows: readonly Identity[]): Records {
  const incoming = new Map(rows.map((row) => [row.id, row]));
  const updated: Identity[] = records[table].slice();
  for (let i = updated.length - 1; i >= 0 && incoming.size > 0; i--) {
    const replacement = incoming.get(updated[i]!.id);
    if (!replacement) continue;
    updated[i] = replacement;
    incoming.delete(replacement.id);
  }
  return { ...records, [table]: updated.concat([...incoming.values()]) };
}

function withoutRows(records: Records, table: TableName, field: string, values: ReadonlySet<unknown>): Records {
  const gone = new Set<string>();
  const kept = records[table].filter((row) => !values.has(row[field as keyof typeof row]) || !gone.add(row.id));
  if (gone.size === 0) return records;
  let remaining: Records = { ...records, [table]: kept };
  for (const child of TABLE_NAMES) {
    const { parent, link } = schemaOf(child);
    if (parent?.table === table) remaining = withoutRows(remaining, child, parent.field, gone);
    if (link?.table !== table) continue;
    const rows = remaining[child] as readonly object[] as readonly LooseRow[];
    remaining = { ...remaining, [child]: withoutLinks(child, rows, (id) => gone.has(id as string)) };
  }
  const losesActive = table === 'vehicles' && gone.has(records.activeVehicleId ?? '');
  return losesActive ? { ...remaining, activeVehicleId: null } : remaining;
}

function applyChange(records: Records, change: Change): Records {
  if (isEmpty(change)) return records;
  switch (change.kind) {
    case 'put':
      return withRows(records, change.table, change.rows);
    case 'delete':
      return withoutRows(records, change.table, 'id', new Set(change.ids));
    case 'patch': {
      const rows = records[change.table].filter(({ id }) => id === change.id);
      return applyChange(
        records,
        put(
          change.table,
          rows.map((row) => ({ ...row, ...change.fields })),
        ),
      );
    }
    case 'settings':
      return { ...records, ...change.settings };
    case 'erase':
      return NO_RECORDS;
  }
}

/** What the database holds after these changes. A table that they do not touch stays the same array. */
export function applyChanges(records: Records, changes: readonly Change[]): Records {
  return changes.reduce(applyChange, records);
}

/**
 * The changes that turn one set of records into another. Given an edit's result and its starting
 * point, they are its inverse, with all that its cascades took.
 */
export function changesBetween(from: Records, to: Records): Change[] {
  const puts: Change[] = [];
  const deletions: Change[] = [];
  for (const table of TABLE_NAMES) {
    if (from[table] === to[table]) continue;
    const surplus = new Map<string, Identity>(from[table].map((row) => [row.id, row]));
    const rows = to[table].filter((row) => {
      const isUnchanged = surplus.get(row.id) === row;
      surplus.delete(row.id);
      return !isUnchanged;
    });
    puts.push(put(table, rows));
    deletions.push({ kind: 'delete', table, ids: [...surplus.keys()] });
  }
  return [...puts, ...deletions.reverse(), changeSettings(settingsOf(to))];
}
