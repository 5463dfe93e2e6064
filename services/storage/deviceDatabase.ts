import { openDatabaseAsync } from 'expo-sqlite';

import { prepareToOpen } from './host';
import type { Repository } from './repository';
import { openSqliteRepository } from './sqlite';

export async function openDeviceRepository(): Promise<Repository> {
  await prepareToOpen();
  // Android remounts the app when, say, the text size changes. expo-sqlite would then hand out
  // the earlier connection again, and close it once the earlier handle is garbage-collected.
  return openSqliteRepository(await openDatabaseAsync('fuel-log.db', { useNewConnection: true }));
}
