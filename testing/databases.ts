import { openSqliteRepository } from '@/services/storage/sqlite';

import { MemoryDatabase } from './memoryDatabase';
import { sqlJsDatabase } from './sqlJs';

/** Both kinds of database, each empty and with the same controls. */
export const DATABASES = {
  async memory() {
    const database = new MemoryDatabase();
    return {
      open: database.open,
      failNextOpen: () => (database.failNextOpen = true),
      failNextWrite: () => (database.failNextWrite = true),
    };
  },
  async sqlite() {
    const { connection, failAt, failNextCommit } = await sqlJsDatabase();
    return {
      open: () => openSqliteRepository(connection),
      failNextOpen: () => failAt(2),
      failNextWrite: failNextCommit,
    };
  },
};
