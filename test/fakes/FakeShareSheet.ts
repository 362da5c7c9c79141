import type { FileStore } from '../../src/services/fileStore';
import type { ShareSheet } from '../../src/services/fileTransfer';

export class FakeShareSheet implements ShareSheet {
  result: 'shared' | 'dismissed' = 'shared';
  readonly sharedFiles: { uri: string; mimeType: string; bytes: Uint8Array }[] = [];

  constructor(private readonly files: FileStore) {}

  async shareFile(file: { uri: string; mimeType: string }): Promise<'shared' | 'dismissed'> {
    if (!file.uri.startsWith(this.files.getCacheUri(''))) {
      throw new Error(`uri must be in the cache, got ${file.uri}`);
    }
    this.sharedFiles.push({ ...file, bytes: await this.files.readBytes(file.uri) });
    return this.result;
  }
}
