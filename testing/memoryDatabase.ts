import { NO_RECORDS, settingsOf, type Records } from '@/domain/log/records';
import { applyChanges, type Change } from '@/services/storage/changes';
import { createRepository, type Repository } from '@/services/storage/repository';
import { SCHEMA_STEPS } from '@/services/storage/schemaSteps';
import { schemaOf } from '@/services/storage/tables';

/** The rows that a change points at, as tables and their ids. */
function referencesOf(change: Change) {
  if (change.kind === 'settings') return [{ table: 'vehicles', ids: [change.settings.activeVehicleId] }];
  if (change.kind !== 'put') return [];
  const { parent, link } = schemaOf(change.table);
  return [parent, link]
    .filter(Boolean)
    .map(({ table, field }) => ({ table, ids: change.rows.map((row) => row[field]) }));
}

function applyChecked(records: Records, change: Change): Records {
  for (const { table, ids } of referencesOf(change)) {
    for (const id of new Set(ids)) {
      if (id && !records[table].some((row) => row.id === id)) throw new Error('FOREIGN KEY constraint failed');
    }
  }
  return applyChanges(records, [change]);
}

/** The twin of the SQLite database. Its records outlive the repositories opened on it. */
export class MemoryDatabase {
  failNextOpen: boolean | Error = false;
  failNextWrite: boolean | Error = false;
  /** Every write waits for this first, as on a slow disk. */
  beforeWrite: () => Promise<unknown> = async () => undefined;

  constructor(public records: Records = NO_RECORDS) {}

  readonly open = async (): Promise<Repository> => {
    this.failIfAsked('failNextOpen');
    return createRepository({
      select: async (table, id) => this.records[table].filter((row) => id === undefined || row.id === id),
      settings: async () => {
        return { ...settingsOf(this.records), schemaVersion: SCHEMA_STEPS.length };
      },
      apply: async (changes) => {
        await this.beforeWrite();
        this.failIfAsked('failNextWrite');
        this.records = changes.reduce(applyChecked, this.records);
      },
      close: async () => undefined,
    });
  };

  private failIfAsked(flag: 'failNextOpen' | 'failNextWrite'): void {
    const failure = this[flag];
    this[flag] = false;
    if (failure) throw failure === true ? new Error('disk I/O error') : failure;
  }
}
