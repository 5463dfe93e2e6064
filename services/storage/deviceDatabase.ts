import { connect } from './databaseFile';
import type { Repository } from './repository';
import { openSqliteRepository } from './sqlite';

export async function openDeviceRepository(): Promise<Repository> {
  return openSqliteRepository(await connect());
}
