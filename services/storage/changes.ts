import { NO_RECORDS, type FillUp, type Records, type Reminder, type Vehicle } from '@/services/domain/records';

export interface Rows {
  vehicles: Vehicle;
  fillUps: FillUp;
  reminders: Reminder;
}

export type TableName = keyof Rows;

export type Change =
  | { kind: 'put'; table: TableName; rows: readonly Rows[TableName][] }
  | { kind: 'delete'; table: TableName; id: string }
  | { kind: 'activate'; vehicleId: string | null }
  | { kind: 'erase' };

/** Adds rows, or updates in place those whose ids exist. */
export function put<Name extends TableName>(table: Name, rows: readonly Rows[Name][]): Change {
  return { kind: 'put', table, rows };
}

/** Deleting a vehicle also deletes its fill-ups and reminders, and it stops being active. */
export function remove(table: TableName, id: string): Change {
  return { kind: 'delete', table, id };
}

export function activate(vehicleId: string | null): Change {
  return { kind: 'activate', vehicleId };
}

/** Deletes everything, leaving no trace of it in the database file. */
export const ERASE: Change = { kind: 'erase' };

function applyChange(records: Records, change: Change): Records {
  switch (change.kind) {
    case 'put': {
      if (change.rows.length === 0) return records;
      const incoming = new Map(change.rows.map((row) => [row.id, row]));
      const updated = records[change.table].map((row) => {
        const replacement = incoming.get(row.id);
        if (replacement) incoming.delete(row.id);
        return replacement ?? row;
      });
      return { ...records, [change.table]: updated.concat([...incoming.values()]) };
    }
    case 'delete': {
      const { table, id } = change;
      const remaining = { ...records, [table]: records[table].filter((row) => row.id !== id) };
      if (table !== 'vehicles') return remaining;
      return {
        ...remaining,
        fillUps: records.fillUps.filter((row) => row.vehicleId !== id),
        reminders: records.reminders.filter((row) => row.vehicleId !== id),
        activeVehicleId: records.activeVehicleId === id ? null : records.activeVehicleId,
      };
    }
    case 'activate':
      return { ...records, activeVehicleId: change.vehicleId };
    case 'erase':
      return NO_RECORDS;
  }
}

/** What the database holds after these changes. A table that they do not touch stays the same array. */
export function applyChanges(records: Records, changes: readonly Change[]): Records {
  return changes.reduce(applyChange, records);
}
