import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type { ArchiveOptions, Archiver } from '../services/archiver';
import { convertUriToPath } from './filePath';
import { fileStore, prepareDestination } from './fileStore';

/** Accepts only `file:` URIs. */
export const archiver: Archiver = {
  async createArchive(directoryUri, archiveUri, options) {
    // On Android the library appends to an existing archive.
    await fileStore.deleteFile(archiveUri);
    prepareDestination(archiveUri);
    // PNG and JPEG files are already compressed.
    await runOperation(
      () => zip(convertUriToPath(directoryUri), convertUriToPath(archiveUri), NO_COMPRESSION),
      options,
    );
  },

  async listEntries(archiveUri) {
    const entries = await listContents(convertUriToPath(archiveUri));
    return entries
      .filter((entry) => !entry.isDirectory)
      .map((entry) => ({ path: entry.path, sizeBytes: entry.size }));
  },

  async extractEntries(archiveUri, entryPaths, directoryUri, options) {
    // The library rejects an empty selection.
    if (entryPaths.length === 0) return;
    // The library matches a selection in quadratic time, so one that covers every entry is omitted.
    const selectedPaths = new Set(entryPaths);
    const entries = await archiver.listEntries(archiveUri);
    const selection = entries.every(({ path }) => selectedPaths.has(path)) ? undefined : entryPaths;
    await runOperation(
      () => unzip(convertUriToPath(archiveUri), convertUriToPath(directoryUri), selection),
      options,
    );
  },
};

/**
 * Settles only after the native operation has stopped. The library's own `signal` option rejects
 * at once, so files could still appear after the caller has deleted its temporary directory.
 */
async function runOperation(
  startOperation: () => Promise<unknown>,
  { signal, onProgress }: ArchiveOptions,
): Promise<void> {
  assertNotAborted(signal);
  const cancelOperation = () => void cancel();
  const subscription = subscribe(({ progress }) => onProgress(progress));
  signal.addEventListener('abort', cancelOperation);
  try {
    await startOperation();
  } finally {
    signal.removeEventListener('abort', cancelOperation);
    subscription.remove();
  }
  assertNotAborted(signal);
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The archive operation was aborted');
}
