// As much of expo-file-system as the app uses, over a map from address to contents.

export const disk = new Map();
/** Called before each change to the disk. A test makes it throw, as if the disk were full or the app killed. */
export const beforeStep = jest.fn();
export const Paths = { cache: 'file:///cache' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').pop();
  }

  get exists() {
    return [...disk.keys()].some((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }

  delete() {
    beforeStep();
    if (!this.exists) throw new Error('No such file');
    for (const uri of disk.keys()) if (uri === this.uri || uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class Directory extends Entry {
  list() {
    const inside = [...disk.keys()].filter((uri) => uri.replace(/\/[^/]*$/, '') === this.uri);
    return inside.map((uri) => new File(uri));
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    disk.set(this.uri, null);
  }
}

export class File extends Entry {
  write(text) {
    beforeStep();
    if (!this.exists && !disk.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error('No such folder');
    disk.set(this.uri, this.uri.startsWith('content:') ? Buffer.from(text).toString() : text);
  }

  get size() {
    return Buffer.byteLength(disk.get(this.uri));
  }

  async move(destination) {
    beforeStep();
    if (destination.exists) throw new Error('It already exists');
    disk.set(destination.uri, disk.get(this.uri));
    disk.delete(this.uri);
  }

  async text() {
    return Buffer.from(await this.bytes()).toString();
  }

  async bytes() {
    if (!this.exists) throw new Error('No such file');
    return new Uint8Array(Buffer.from(disk.get(this.uri)));
  }
}
