import type { FolderName, PrivateFolder } from './folders';
import type { WriteRequest } from './writeFile.worker';

/** An empty file with this ending stands beside another until that is whole. */
const UNFINISHED = '.part';

function writeInWorker(request: WriteRequest): Promise<void> {
  const worker = new Worker(new URL('./writeFile.worker', window.location.href));
  return new Promise<void>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<string | null>) => (data ? reject(new Error(data)) : resolve());
    worker.onerror = () => reject(new Error('The file could not be written'));
    worker.postMessage(request);
  }).finally(() => worker.terminate());
}

/** In the browser's private file system. */
export function privateFolder(name: FolderName): PrivateFolder {
  const root = () => navigator.storage.getDirectory();
  const folder = async () => (await root()).getDirectoryHandle(name, { create: true });
  const open = async (file: string) => (await (await folder()).getFileHandle(file)).getFile();
  async function everyName(): Promise<string[]> {
    const names: string[] = [];
    const entries = (await folder()).values();
    for (let entry = await entries.next(); !entry.done; entry = await entries.next()) names.push(entry.value.name);
    return names;
  }
  async function removeUnfinished(): Promise<void> {
    const names = await everyName();
    for (const mark of names.filter((one) => one.endsWith(UNFINISHED))) {
      for (const file of [mark.slice(0, -UNFINISHED.length), mark])
        if (names.includes(file)) await (await folder()).removeEntry(file);
    }
  }
  return {
    async list() {
      const names = await everyName();
      return names.filter((file) => !file.endsWith(UNFINISHED) && !names.includes(file + UNFINISHED));
    },
    read: async (file) => new Uint8Array(await (await open(file)).arrayBuffer()),
    readText: async (file) => (await open(file)).text(),
    async write(file, contents) {
      await removeUnfinished();
      await (await folder()).getFileHandle(file + UNFINISHED, { create: true });
      await writeInWorker({ folder: name, file, contents });
      await (await folder()).removeEntry(file + UNFINISHED);
    },
    remove: async (file) => (await folder()).removeEntry(file),
    async clear() {
      await folder();
      await (await root()).removeEntry(name, { recursive: true });
    },
  };
}
