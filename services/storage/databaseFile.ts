import { Directory, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './connection';
import { databaseDirectory } from './privateFolder';

const NAME = 'fuel-log.db';

export function connect(): Promise<Connection> {
  // Android remounts the app when, say, the text size changes. expo-sqlite would then hand out
  // the earlier connection again, and close it once the earlier handle is garbage-collected.
  return openDatabaseAsync(NAME, { useNewConnection: true });
}

/** Only a browser's SQLite is slow to start. */
export function connectEarly(): void {}

export function readDatabaseFile(): Promise<Uint8Array> {
  return new File(databaseDirectory(), NAME).bytes();
}

/**
 * Moves the closed database out of the way with its journal, which would spoil the next one. If that name has been
 * set aside already, what is there now is an unfinished replacement, and is deleted.
 */
export async function setDatabaseAside(name: string): Promise<void> {
  const aside = new Directory(databaseDirectory(), 'damaged');
  aside.create({ idempotent: true, intermediates: true });
  const isAside = new File(aside, name).exists;
  for (const suffix of ['-journal', '']) {
    const [file, target] = [new File(databaseDirectory(), NAME + suffix), new File(aside, name + suffix)];
    if (!file.exists) continue;
    if (isAside || target.exists) file.delete();
    else await file.move(target);
  }
}
