import { createHash } from 'node:crypto';

import { sumBy } from 'es-toolkit';
import type * as ExpoFileSystem from 'expo-file-system';

// An in-memory expo-file-system with the real path functions and the native modules' preconditions.
const actual = jest.requireActual<typeof ExpoFileSystem>('expo-file-system');

export const disk = {
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  availableBytes: 0,
};

export function resetDisk() {
  disk.files.clear();
  disk.directories.clear();
  disk.availableBytes = 1_000_000;
}

export const Paths = {
  document: 'file:///app/documents/',
  cache: 'file:///app/cache/',
  join: (...paths: string[]) => actual.Paths.join(...paths),
  extname: (path: string) => actual.Paths.extname(path),
  get availableDiskSpace() {
    return disk.availableBytes;
  },
};

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

export class Directory {
  readonly uri: string;

  constructor(uri: string) {
    this.uri = uri.replace(/\/$/, '');
  }

  get exists() {
    return disk.directories.has(this.uri);
  }

  get size(): number {
    return sumBy(this.list(), (entry) => entry.size);
  }

  create({ intermediates, idempotent }: ExpoFileSystem.DirectoryCreateOptions = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.directories.add(this.uri);
    const parentUri = getParentUri(this.uri);
    if (intermediates && parentUri !== 'file://') {
      new Directory(parentUri).create({ intermediates, idempotent: true });
    }
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const isChild = (uri: string) => getParentUri(uri) === this.uri;
    return [
      ...[...disk.directories].filter(isChild).map((uri) => new Directory(uri)),
      ...[...disk.files.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    for (const entry of this.list()) entry.delete();
    disk.directories.delete(this.uri);
  }
}

export class File {
  static pickFileAsync = jest.fn();
  readonly uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get name() {
    return actual.Paths.basename(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.byteLength ?? 0;
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  bytes() {
    const content = disk.files.get(this.uri);
    return content ? Promise.resolve(content) : Promise.reject(new Error(`${this.uri} not found`));
  }

  async text() {
    return Buffer.from(await this.bytes()).toString();
  }

  async digest(algorithm: ExpoFileSystem.FileDigestAlgorithm) {
    const hash = createHash(algorithm.replace('-', ''));
    return hash.update(await this.bytes()).digest('hex');
  }

  /** Truncates on a full disk without an error, as Android's `FileChannel.write` does. */
  write(content: string | Uint8Array) {
    if (!this.parentDirectory.exists) return Promise.reject(new Error('No parent directory'));
    disk.files.set(this.uri, Uint8Array.from(Buffer.from(content)).slice(0, disk.availableBytes));
    return Promise.resolve();
  }

  async copy(destination: File, { overwrite }: ExpoFileSystem.RelocationOptions = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    await destination.write(await this.bytes());
  }

  async move(destination: File, options?: ExpoFileSystem.RelocationOptions) {
    await this.copy(destination, options);
    this.delete();
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}
