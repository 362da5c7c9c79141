import { sumBy } from 'es-toolkit';

import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { FileStore } from '../../src/services/fileStore';

/** An in-memory file system. */
export class FakeFileStore implements FileStore {
  readonly contentByUri = new Map<string, Uint8Array>();
  /** If true, every write rejects. */
  isFull = false;

  constructor(readonly rootUri = 'file:///app') {}

  getDocumentUri(relativePath: string): string {
    return `${this.rootUri}/documents/${relativePath}`;
  }

  getCacheUri(relativePath: string): string {
    return `${this.rootUri}/cache/${relativePath}`;
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    const content = this.contentByUri.get(uri);
    if (!content) throw new Error(`File does not exist: uri=${uri}`);
    return content;
  }

  async readText(uri: string): Promise<string> {
    // Like the native decoders, Buffer keeps a byte-order mark.
    return Buffer.from(await this.readBytes(uri)).toString('utf8');
  }

  async readAsset(asset: number): Promise<Uint8Array> {
    // In Jest an asset is `{ uri }`; see test/setup/assetTransformer.js.
    return new Uint8Array(await readFile((asset as unknown as { uri: string }).uri));
  }

  async writeFile(uri: string, content: Uint8Array | string): Promise<void> {
    if (this.isFull) throw new Error(`No space left on device: uri=${uri}`);
    this.contentByUri.set(uri, new Uint8Array(Buffer.from(content)));
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.writeFile(destinationUri, await this.readBytes(sourceUri));
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.copyFile(sourceUri, destinationUri);
    this.contentByUri.delete(sourceUri);
  }

  async deleteFile(uri: string): Promise<void> {
    this.contentByUri.delete(uri);
  }

  async deleteDirectory(uri: string): Promise<void> {
    for (const path of this.listPaths(uri)) this.contentByUri.delete(joinUri(uri, path));
  }

  async listFileNames(directoryUri: string): Promise<string[]> {
    return this.listPaths(directoryUri).filter((path) => !path.includes('/'));
  }

  async getDirectorySize(directoryUri: string): Promise<number> {
    const uris = this.listPaths(directoryUri).map((path) => joinUri(directoryUri, path));
    return sumBy(uris, (uri) => this.contentByUri.get(uri)!.length);
  }

  async getFileSize(uri: string): Promise<number | null> {
    return this.contentByUri.get(uri)?.length ?? null;
  }

  async computeSha256(uri: string): Promise<string> {
    return createHash('sha256')
      .update(await this.readBytes(uri))
      .digest('hex');
  }

  async getAvailableBytes(): Promise<number> {
    return this.isFull ? 0 : 64 * 1024 ** 3;
  }

  /** Returns the relative paths of all files under `directoryUri`, at any depth. */
  listPaths(directoryUri: string): string[] {
    const prefix = joinUri(directoryUri, '');
    return [...this.contentByUri.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length));
  }
}

function joinUri(directoryUri: string, path: string): string {
  return `${directoryUri.replace(/\/$/, '')}/${path}`;
}
