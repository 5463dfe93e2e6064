import { openDatabaseAsync } from 'expo-sqlite';

import { prepareToOpen } from './host';
import type { Repository } from './repository';
import { openSqliteRepository } from './sqlite';

export async function openDeviceRepository(): Promise<Repository> {
  await prepareToOpen();
  return openSqliteRepository(await openDatabaseAsync('fuel-log.db'));
}
