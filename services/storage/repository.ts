import type { Records } from '@/services/domain/records';

import { activate, put, remove, type Change, type Rows, type TableName } from './changes';
import { createQueue } from './queue';

export interface Table<Row> {
  /** In the order in which they were first stored. */
  list(): Promise<readonly Row[]>;
  get(id: string): Promise<Row | null>;
  put(row: Row): Promise<void>;
  delete(id: string): Promise<void>;
}

export interface Settings {
  readonly activeVehicleId: string | null;
  readonly schemaVersion: number;
}

export type Repository = { readonly [Name in TableName]: Table<Rows[Name]> } & {
  readonly settings: {
    get(): Promise<Settings>;
    put(settings: Pick<Settings, 'activeVehicleId'>): Promise<void>;
  };
  /** Applies all of the changes, or rejects and applies none. */
  apply(changes: readonly Change[]): Promise<void>;
  close(): Promise<void>;
};

/** What a kind of storage provides. It is never called again before its last call has settled. */
export interface Backend {
  select<Name extends TableName>(table: Name, id?: string): Promise<readonly Rows[Name][]>;
  settings(): Promise<Settings>;
  apply(changes: readonly Change[]): Promise<void>;
  close(): Promise<void>;
}

export function createRepository(backend: Backend): Repository {
  // Reads wait their turn too: on one connection they would see a transaction that may yet roll back.
  const inTurn = createQueue();
  const apply = (changes: readonly Change[]) => inTurn(() => backend.apply(changes));
  const table = <Name extends TableName>(name: Name): Table<Rows[Name]> => ({
    list: () => inTurn(() => backend.select(name)),
    get: async (id) => (await inTurn(() => backend.select(name, id)))[0] ?? null,
    put: (row) => apply([put(name, [row])]),
    delete: (id) => apply([remove(name, id)]),
  });
  return {
    vehicles: table('vehicles'),
    fillUps: table('fillUps'),
    reminders: table('reminders'),
    settings: {
      get: () => inTurn(() => backend.settings()),
      put: ({ activeVehicleId }) => apply([activate(activeVehicleId)]),
    },
    apply,
    close: () => inTurn(() => backend.close()),
  };
}

export async function readRecords(repository: Repository): Promise<Records> {
  const [vehicles, fillUps, reminders, { activeVehicleId }] = await Promise.all([
    repository.vehicles.list(),
    repository.fillUps.list(),
    repository.reminders.list(),
    repository.settings.get(),
  ]);
  return { vehicles, fillUps, reminders, activeVehicleId };
}
