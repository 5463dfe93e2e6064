import { MemoryDatabase } from '@/services/storage/memory';
import { openSqliteRepository } from '@/services/storage/sqlite';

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
    const { connection, failAt } = await sqlJsDatabase();
    // The third statement of a write is its COMMIT or comes after something has been changed.
    return {
      open: () => openSqliteRepository(connection),
      failNextOpen: () => failAt(2),
      failNextWrite: () => failAt(3),
    };
  },
};
