import type { IncomingFiles } from '../../src/services/fileTransfer';

export class FakeIncomingFiles implements IncomingFiles {
  initialUri: string | null = null;
  /** The file that the picker returns; null cancels. */
  pickedUri: string | null = null;
  readonly releasedUris: string[] = [];
  private readonly listeners = new Set<(uri: string) => void>();

  async getInitialUri(): Promise<string | null> {
    return this.initialUri;
  }

  subscribeToUris(listener: (uri: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async pickFile(): Promise<string | null> {
    return this.pickedUri;
  }

  async releaseFile(uri: string): Promise<void> {
    this.releasedUris.push(uri);
  }

  /** Delivers `uri` as the system does while the app runs. */
  openFile(uri: string): void {
    this.listeners.forEach((listener) => listener(uri));
  }
}
