import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './connection';
import { DatabaseInUseError, messageOf } from './failures';
import { keepingCauses } from './keepingCauses';
import { privateFolder } from './privateFolder';

const NAME = 'fuel-log.db';
const RELOADS = 'fuel-log-reloads';
const MOST_RELOADS = 3;
const WAIT_FOR_LOCK_MS = 2000;

const never = () => new Promise<never>(() => undefined);

let claim: Promise<void> | undefined;

/**
 * Holds a lock for as long as the page lives, so that only a real second tab is refused. A page that this tab
 * has left gives the lock up, whereas without one it could keep the files while it waits in the Back cache.
 */
function claimForThisTab(): Promise<void> {
  return (claim ??= new Promise((resolve, reject) => {
    const hold = () => (resolve(), never());
    navigator.locks.request(NAME, { signal: AbortSignal.timeout(WAIT_FOR_LOCK_MS) }, hold).catch((cause: unknown) => {
      claim = undefined;
      reject(new DatabaseInUseError('Another tab has the database', { cause }));
    });
  }));
}

let isWorkerSpent = false;

/** Once SQLite's worker has failed to take its files, only a new page gives it another go. */
function reload(): Promise<never> {
  window.location.reload();
  return never();
}

async function open(): Promise<Connection> {
  if (isWorkerSpent) await reload();
  // Otherwise a browser that runs short of space may clear the log. The app works whatever it answers.
  void navigator.storage.persist();
  await claimForThisTab();
  try {
    const db = await openDatabaseAsync(NAME);
    sessionStorage.removeItem(RELOADS);
    return keepingCauses(db);
  } catch (cause) {
    isWorkerSpent = true;
    if (!/access ?handle/i.test(messageOf(cause))) throw cause;
    // The last page's worker can outlive its lock by a moment.
    const reloads = Number(sessionStorage.getItem(RELOADS));
    sessionStorage.setItem(RELOADS, String(reloads + 1));
    if (reloads < MOST_RELOADS) await reload();
    throw new DatabaseInUseError('Another page has the database’s files', { cause });
  }
}

let early: Promise<Connection> | undefined;

/** Starts SQLite's worker, which then gets ready while the screens' code loads. The next `connect` has the outcome. */
export function connectEarly(): void {
  early = open();
  early.catch(() => undefined);
}

export function connect(): Promise<Connection> {
  const connecting = early ?? open();
  early = undefined;
  return connecting;
}

/** expo-sqlite keeps a pool of files under random names. Each begins with a page that holds its real path. */
const POOL = { folder: 'expo-sqlite', headerBytes: 4096 };

export async function readDatabaseFile(): Promise<Uint8Array> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL.folder);
  const entries = pool.values();
  for (let entry = await entries.next(); !entry.done; entry = await entries.next()) {
    const file = await (entry.value as FileSystemFileHandle).getFile();
    const header = await file.slice(0, POOL.headerBytes).text();
    if (header.includes(`/${NAME}\0`)) return new Uint8Array(await file.slice(POOL.headerBytes).arrayBuffer());
  }
  throw new Error('The database file was not found');
}

/** A browser cannot rename the file, so it is deleted once a whole copy is stored under that name. */
export async function setDatabaseAside(name: string): Promise<void> {
  // For the lock, and so that there is a file.
  await (await connect()).closeAsync();
  const aside = privateFolder('damaged');
  if (!(await aside.list()).includes(name)) await aside.write(name, await readDatabaseFile());
  for (const suffix of ['-journal', '']) await deleteDatabaseAsync(NAME + suffix);
}
