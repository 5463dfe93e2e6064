import { settingsOf, type Records, type Rows, type Settings, type TableName, type Tables } from '@/domain/log/records';

import { changeSettings, put, remove, type Change } from './changes';
import { createQueue } from './queue';
import { TABLE_NAMES } from './tables';

export interface RowAccess<Row> {
  /** In the order in which they were first stored. */
  list(): Promise<readonly Row[]>;
  get(id: string): Promise<Row | null>;
  put(row: Row): Promise<void>;
  delete(id: string): Promise<void>;
}

export interface StoredSettings extends Settings {
  readonly schemaVersion: number;
}

type TableAccess = { readonly [Name in TableName]: RowAccess<Rows[Name]> };

export interface Repository extends TableAccess {
  readonly settings: {
    get(): Promise<StoredSettings>;
    put(settings: Partial<Settings>): Promise<void>;
  };
  /** Applies all of the changes, or rejects and applies none. */
  apply(changes: readonly Change[]): Promise<void>;
  close(): Promise<void>;
}

/** Asked only if there is no database yet. If it says no, opening fails as for a damaged one, and makes none. */
export type MayBeNew = () => Promise<boolean>;
export type OpenRepository = (mayBeNew: MayBeNew) => Promise<Repository>;

/** What a kind of storage provides. It is never called again before its last call has settled. */
export interface Backend {
  select<Name extends TableName>(table: Name, id?: string): Promise<readonly Rows[Name][]>;
  settings(): Promise<StoredSettings>;
  apply(changes: readonly Change[]): Promise<void>;
  close(): Promise<void>;
}

export function createRepository(backend: Backend): Repository {
  // Reads wait their turn too: on one connection they would see a transaction that may yet roll back.
  const inTurn = createQueue();
  const apply = (changes: readonly Change[]) => inTurn(() => backend.apply(changes));
  const table = <Name extends TableName>(name: Name): RowAccess<Rows[Name]> => ({
    list: () => inTurn(() => backend.select(name)),
    get: async (id) => (await inTurn(() => backend.select(name, id)))[0] ?? null,
    put: (row) => apply([put(name, [row])]),
    delete: (id) => apply([remove(name, id)]),
  });
  return {
    ...(Object.fromEntries(TABLE_NAMES.map((name) => [name, table(name)])) as unknown as TableAccess),
    settings: {
      get: () => inTurn(() => backend.settings()),
      put: (settings) => apply([changeSettings(settings)]),
    },
    apply,
    close: () => inTurn(() => backend.close()),
  };
}

/** As the database has them. Damage can put any value in any field, so the store checks them before use. */
export async function readRecords(repository: Repository): Promise<Records> {
  const [settings, ...tables] = await Promise.all([
    repository.settings.get(),
    ...TABLE_NAMES.map(async (name) => [name, await repository[name].list()] as const),
  ]);
  return { ...(Object.fromEntries(tables) as Tables), ...settingsOf(settings) };
}
