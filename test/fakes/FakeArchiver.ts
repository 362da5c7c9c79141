import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, ArchiveOptions, Archiver } from '../../src/services/archiver';
import type { FileStore } from '../../src/services/fileStore';

interface ListableFileStore extends FileStore {
  /** Returns the relative paths of all files under `directoryUri`, at any depth. */
  listPaths(directoryUri: string): string[] | Promise<string[]>;
}

/** Reads and writes real ZIP files with fflate. */
export class FakeArchiver implements Archiver {
  constructor(private readonly files: ListableFileStore) {}

  async createArchive(directoryUri: string, archiveUri: string, options: ArchiveOptions) {
    const paths = await this.files.listPaths(directoryUri);
    const contentByPath: Record<string, Uint8Array> = {};
    for (const [index, path] of paths.entries()) {
      contentByPath[path] = await this.files.readBytes(`${directoryUri}/${path}`);
      reportProgress(options, (index + 1) / paths.length);
    }
    await this.files.writeFile(archiveUri, zipSync(contentByPath, { level: 0 }));
  }

  async listEntries(archiveUri: string): Promise<ArchiveEntry[]> {
    const entries: ArchiveEntry[] = [];
    unzipSync(await this.files.readBytes(archiveUri), {
      filter: ({ name, originalSize }) => {
        if (!name.endsWith('/')) entries.push({ path: name, sizeBytes: originalSize });
        return false;
      },
    });
    return entries;
  }

  async extractEntries(
    archiveUri: string,
    entryPaths: string[],
    directoryUri: string,
    options: ArchiveOptions,
  ) {
    const requestedPaths = new Set(entryPaths);
    const entries = Object.entries(
      unzipSync(await this.files.readBytes(archiveUri), {
        filter: ({ name }) => requestedPaths.has(name),
      }),
    );
    for (const [index, [path, content]] of entries.entries()) {
      await this.files.writeFile(`${directoryUri}/${path}`, content);
      reportProgress(options, (index + 1) / entries.length);
    }
  }
}

function reportProgress({ signal, onProgress }: ArchiveOptions, fraction: number): void {
  onProgress(fraction);
  if (signal.aborted) throw new Error(`Archive operation aborted at fraction=${fraction}`);
}
