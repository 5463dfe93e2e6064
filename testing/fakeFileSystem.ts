// As much of expo-file-system as the app uses, over a map from address to contents.

export const disk = new Map();
export const Paths = { cache: 'file:///cache' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return disk.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error('No such file');
    for (const uri of disk.keys()) if (uri.startsWith(this.uri)) disk.delete(uri);
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  createFile(name) {
    return new File(this, name);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    disk.set(this.uri, null);
  }
}

export class File extends Entry {
  write(text) {
    if (!disk.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error('No such folder');
    disk.set(this.uri, text);
  }

  async move(destination) {
    if (destination.exists) throw new Error('It already exists');
    destination.write(disk.get(this.uri));
    disk.delete(this.uri);
  }

  async bytes() {
    return new Uint8Array(Buffer.from(disk.get(this.uri)));
  }
}
