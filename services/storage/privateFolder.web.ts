import type { FolderName, PrivateFolder } from './folders';

/** In the browser's private file system. A file there is empty until its write has finished. */
export function privateFolder(name: FolderName): PrivateFolder {
  const root = () => navigator.storage.getDirectory();
  const folder = async () => (await root()).getDirectoryHandle(name, { create: true });
  return {
    async list() {
      const names: string[] = [];
      const entries = (await folder()).values();
      for (let entry = await entries.next(); !entry.done; entry = await entries.next()) {
        // Chromium lists the scratch file of a write, which may be gone by the time that it is opened.
        if (entry.value.name.endsWith('.crswap')) continue;
        const file = await (entry.value as FileSystemFileHandle).getFile();
        if (file.size > 0) names.push(file.name);
      }
      return names;
    },
    read: async (file) =>
      new Uint8Array(await (await (await (await folder()).getFileHandle(file)).getFile()).arrayBuffer()),
    async write(file, contents) {
      const stream = await (await (await folder()).getFileHandle(file, { create: true })).createWritable();
      await stream.write(contents as string | Uint8Array<ArrayBuffer>);
      await stream.close();
    },
    remove: async (file) => (await folder()).removeEntry(file),
    async clear() {
      await folder();
      await (await root()).removeEntry(name, { recursive: true });
    },
  };
}
