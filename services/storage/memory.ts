import { NO_RECORDS, type Records } from '@/services/domain/records';

import { applyChanges, type Change, type Rows, type TableName } from './changes';
import { MIGRATIONS } from './migrations';
import { createRepository, type Repository } from './repository';

function vehiclesNamedBy(change: Change): (string | null)[] {
  if (change.kind === 'activate') return [change.vehicleId];
  return change.kind === 'put' ? change.rows.map((row) => ('vehicleId' in row ? row.vehicleId : null)) : [];
}

function applyChecked(records: Records, change: Change): Records {
  for (const id of vehiclesNamedBy(change)) {
    if (id !== null && !records.vehicles.some((vehicle) => vehicle.id === id)) throw new Error(`No vehicle ${id}`);
  }
  return applyChanges(records, [change]);
}

/** The twin of the SQLite database, for tests. Its records outlive the repositories opened on it. */
export class MemoryDatabase {
  failNextOpen = false;
  failNextWrite = false;

  constructor(public records: Records = NO_RECORDS) {}

  readonly open = async (): Promise<Repository> => {
    this.failIfAsked('failNextOpen');
    return createRepository({
      select: async <Name extends TableName>(table: Name, id?: string) =>
        this.records[table].filter((row) => id === undefined || row.id === id) as Rows[Name][],
      settings: async () => ({ activeVehicleId: this.records.activeVehicleId, schemaVersion: MIGRATIONS.length }),
      apply: async (changes) => {
        this.failIfAsked('failNextWrite');
        this.records = changes.reduce(applyChecked, this.records);
      },
      close: async () => undefined,
    });
  };

  private failIfAsked(flag: 'failNextOpen' | 'failNextWrite'): void {
    if (!this[flag]) return;
    this[flag] = false;
    throw new Error(flag);
  }
}
