export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
}

export interface ArchiveOptions {
  signal: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** ZIP files, processed outside JavaScript. Methods reject on failure and when `signal` aborts. */
export interface Archiver {
  /** Stores the directory's files recursively, with paths relative to it. */
  createArchive(directoryUri: string, archiveUri: string, options: ArchiveOptions): Promise<void>;
  /** Lists file entries without extracting them. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  extractEntries(
    archiveUri: string,
    entryPaths: string[],
    directoryUri: string,
    options: ArchiveOptions,
  ): Promise<void>;
}
