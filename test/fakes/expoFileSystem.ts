import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** expo-file-system 57 over real files, refusing what its Kotlin and Swift refuse. */
export const device = {
  root: '',
  /** What other apps offer: `content:` link to `{ text, type, isPipe }`. */
  providers: new Map(),
};

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w' };

function check(condition, message) {
  if (!condition) throw new Error(message);
}

class Item {
  constructor(uri) {
    this.uri = uri;
  }
  get path() {
    check(this.uri.startsWith('file:'), `This method cannot be used with content URIs: ${this.uri}`);
    return fileURLToPath(this.uri);
  }
  get name() {
    return decodeURIComponent(new URL(this.uri).pathname).split('/').at(-1);
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    check(this.stats, 'Unable to delete: path does not exist');
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Item {
  constructor(uri) {
    super(uri.replace(/\/?$/, '/'));
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists) check(idempotent, 'Unable to create: it already exists');
    else fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this.uri + encodeURIComponent(name)));
  }
}

export class File extends Item {
  get provided() {
    return device.providers.get(this.uri);
  }
  get exists() {
    return this.uri.startsWith('content:') ? Boolean(this.provided) : (this.stats?.isFile() ?? false);
  }
  get size() {
    return this.exists ? (this.provided?.text.length ?? this.stats.size) : 0;
  }
  get type() {
    return this.provided?.type ?? '';
  }
  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  async copy(target, { overwrite = false } = {}) {
    check(overwrite || !target.exists, 'Destination already exists');
    if (this.provided) fs.writeFileSync(target.path, this.provided.isPipe ? '' : this.provided.text);
    else fs.copyFileSync(this.path, target.path);
  }
  async move(target, { overwrite = false } = {}) {
    check(overwrite || !target.exists, 'Destination already exists');
    fs.renameSync(this.path, target.path);
    this.uri = target.uri;
  }
  open(mode = FileMode.ReadWrite) {
    check(this.exists, 'No such file');
    const descriptor = fs.openSync(this.path, { r: 'r', w: fs.constants.O_WRONLY, rw: 'r+' }[mode]);
    return {
      offset: 0,
      get size() {
        return fs.fstatSync(descriptor).size;
      },
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.subarray(0, count);
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(`${pathToFileURL(device.root)}/documents`);
  },
  get cache() {
    return new Directory(`${pathToFileURL(device.root)}/cache`);
  },
  availableDiskSpace: 8e9,
};

// From expo-file-system/legacy, which reads a provider as a stream.
export const readDirectoryAsync = async (uri) => fs.readdirSync(new URL(uri));
export const copyAsync = async ({ from, to }) => fs.writeFileSync(new URL(to), device.providers.get(from).text);
