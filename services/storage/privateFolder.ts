import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { FolderName, PrivateFolder } from './folders';

const UNFINISHED = '.part';

export const databaseDirectory = () => new Directory(`file://${defaultDatabaseDirectory}`);

/** Beside the database, where only the app can read. */
export function privateFolder(name: FolderName): PrivateFolder {
  const folder = () => new Directory(databaseDirectory(), name);
  return {
    list: async () =>
      (folder().exists ? folder().list() : []).map((file) => file.name).filter((one) => !one.endsWith(UNFINISHED)),
    read: async (file) => new File(folder(), file).bytes(),
    readText: async (file) => new File(folder(), file).text(),
    async write(file, contents) {
      folder().create({ idempotent: true, intermediates: true });
      // One name for all, so that what a killed write leaves behind goes with the next.
      const unfinished = new File(folder(), UNFINISHED);
      try {
        unfinished.write(contents);
        await unfinished.move(new File(folder(), file));
      } finally {
        // A full disk needs the room back.
        const rest = new File(folder(), UNFINISHED);
        if (rest.exists) rest.delete();
      }
    },
    remove: async (file) => new File(folder(), file).delete(),
    async clear() {
      if (folder().exists) folder().delete();
    },
  };
}
