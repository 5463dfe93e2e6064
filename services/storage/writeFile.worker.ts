// Safari before 26 can write to the private file system only from a worker.

export interface WriteRequest {
  readonly folder: string;
  readonly file: string;
  readonly contents: string | Uint8Array;
}

/** TypeScript declares this only for projects that are wholly workers. */
interface SyncFileHandle {
  createSyncAccessHandle(): Promise<{ write(bytes: Uint8Array): number; flush(): void; close(): void }>;
}

async function write({ folder, file, contents }: WriteRequest): Promise<void> {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
  const handle = (await directory.getFileHandle(file, { create: true })) as unknown as SyncFileHandle;
  const access = await handle.createSyncAccessHandle();
  try {
    const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
    if (access.write(bytes) < bytes.length) throw new Error('No space left');
    access.flush();
  } finally {
    access.close();
  }
}

// It answers with null, or with why it failed.
self.onmessage = ({ data }: MessageEvent<WriteRequest>) =>
  write(data).then(
    () => self.postMessage(null),
    (error: unknown) => self.postMessage(String(error)),
  );
