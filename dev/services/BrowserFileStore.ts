import { sumBy } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { FileStore } from '../../src/services/fileStore';
import { assertStorageAvailable, previewState } from '../previewState';

const ROOT_URI = `${location.origin}/files`;

/** Keeps files in IndexedDB. dev/public/fileWorker.js serves them at their URIs. */
export class BrowserFileStore implements FileStore {
  /** Resolves once the service worker controls the page. */
  static async startFileWorker(): Promise<void> {
    const { serviceWorker } = navigator;
    await serviceWorker.register('/fileWorker.js');
    if (serviceWorker.controller) return;
    const { active } = await serviceWorker.ready;
    await new Promise((resolve) => {
      serviceWorker.oncontrollerchange = resolve;
      active?.postMessage('claim');
    });
  }

  getDocumentUri(relativePath: string): string {
    return `${ROOT_URI}/documents/${relativePath}`;
  }

  getCacheUri(relativePath: string): string {
    return `${ROOT_URI}/cache/${relativePath}`;
  }

  async readBlob(uri: string): Promise<Blob> {
    const blob = await get<Blob>(uri);
    if (!blob) throw new Error(`File does not exist: uri=${uri}`);
    return blob;
  }

  /** Stores a file that comes from outside the app, even while storage is full. */
  async addExternalFile(blob: Blob): Promise<string> {
    const uri = `${ROOT_URI}/external/${crypto.randomUUID()}`;
    await set(uri, new Blob([await blob.arrayBuffer()], { type: blob.type }));
    return uri;
  }

  async readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await (await this.readBlob(uri)).arrayBuffer());
  }

  async readText(uri: string): Promise<string> {
    return (await this.readBlob(uri)).text();
  }

  readAsset(asset: number): Promise<Uint8Array> {
    return fetchBytes(Asset.fromModule(asset).uri);
  }

  async writeFile(uri: string, content: Uint8Array | string | Blob): Promise<void> {
    assertStorageAvailable();
    await set(uri, new Blob([content as BlobPart]));
  }

  /** Runs `operation` with a store that commits its writes together, which is many times faster. */
  async batchWrites(operation: (files: FileStore) => Promise<unknown>): Promise<void> {
    const entries: [string, Blob][] = [];
    const files = new BrowserFileStore();
    files.writeFile = async (uri, content) =>
      void entries.push([uri, new Blob([content as BlobPart])]);
    await operation(files);
    await setMany(entries);
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.writeFile(destinationUri, await this.readBlob(sourceUri));
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.copyFile(sourceUri, destinationUri);
    await del(sourceUri);
  }

  deleteFile(uri: string): Promise<void> {
    return del(uri);
  }

  async deleteDirectory(uri: string): Promise<void> {
    await delMany((await this.listPaths(uri)).map((path) => `${uri}/${path}`));
  }

  async listFileNames(directoryUri: string): Promise<string[]> {
    return (await this.listPaths(directoryUri)).filter((path) => !path.includes('/'));
  }

  async getDirectorySize(directoryUri: string): Promise<number> {
    const paths = await this.listPaths(directoryUri);
    const blobs = await getMany<Blob | undefined>(paths.map((path) => `${directoryUri}/${path}`));
    return sumBy(blobs, (blob) => blob?.size ?? 0);
  }

  /** Returns the relative paths of all files under `directoryUri`, at any depth. */
  async listPaths(directoryUri: string): Promise<string[]> {
    const prefix = `${directoryUri}/`;
    const uris = await keys<string>();
    return uris.filter((uri) => uri.startsWith(prefix)).map((uri) => uri.slice(prefix.length));
  }

  async getFileSize(uri: string): Promise<number | null> {
    return (await get<Blob>(uri))?.size ?? null;
  }

  async computeSha256(uri: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', await this.readBytes(uri));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  }

  async getAvailableBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return previewState.getState().isStorageFull ? 0 : quota - usage;
  }
}

export async function fetchBytes(url: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}
