import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './connection';

const NAME = 'fuel-log.db';

const folder = () => new Directory(`file://${defaultDatabaseDirectory}`);
const asideFolder = () => new Directory(folder(), 'damaged');

export function connect(): Promise<Connection> {
  // Android remounts the app when, say, the text size changes. expo-sqlite would then hand out
  // the earlier connection again, and close it once the earlier handle is garbage-collected.
  return openDatabaseAsync(NAME, { useNewConnection: true });
}

export function readDatabaseFile(): Promise<Uint8Array> {
  return new File(folder(), NAME).bytes();
}

/** Moves the closed database out of the way, under a name of its own. Its journal would otherwise spoil the next one. */
export async function setDatabaseAside(name: string): Promise<void> {
  asideFolder().create({ idempotent: true });
  for (const suffix of ['-journal', '']) {
    const file = new File(folder(), NAME + suffix);
    if (file.exists) await file.move(new File(asideFolder(), name + suffix));
  }
}

export async function removeDatabasesSetAside(): Promise<void> {
  if (asideFolder().exists) asideFolder().delete();
}
