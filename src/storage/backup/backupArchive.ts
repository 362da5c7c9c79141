import { minBy, sumBy } from 'es-toolkit';

import { MANIFEST_PATH } from '../../domain/backupManifest';
import type { ArchiveEntry, Archiver } from '../../services/archiver';
import type { FileStore } from '../../services/fileStore';
import type { TemporaryDirectory } from '../temporaryFiles';
import { BackupError } from './backupError';
import { assertAvailableBytes, type BackupTask } from './backupTask';

/** Unzipping a backup and compressing it again nests its files in one directory. */
const ROOT_PREFIX_PATTERN = /^(?:[^./\\][^/\\]*\/)?$/;

/** A ZIP file that has a manifest. Paths are relative to the manifest's directory. */
export interface BackupArchive {
  /** Returns the size that the archive declares, or null if it has no such entry. */
  getEntrySize(path: string): number | null;
  /** Extracts the entries after checking their sizes against the free space. */
  extractEntries(paths: string[], task: BackupTask): Promise<void>;
  getExtractedUri(path: string): string;
}

function findRootPrefix(entries: ArchiveEntry[]): string {
  const prefixes = entries
    .filter(({ path }) => path.endsWith(MANIFEST_PATH))
    .map(({ path }) => path.slice(0, -MANIFEST_PATH.length))
    .filter((prefix) => ROOT_PREFIX_PATTERN.test(prefix));
  const rootPrefix = minBy(prefixes, (prefix) => prefix.length);
  if (rootPrefix === undefined) throw new BackupError('notBackup', `No ${MANIFEST_PATH} entry`);
  return rootPrefix;
}

/** The archiver reads only `file:` URIs, so a document from another provider is copied first. */
async function getLocalUri(
  files: FileStore,
  uri: string,
  directory: TemporaryDirectory,
): Promise<string> {
  if (uri.startsWith('file:')) return uri;
  const localUri = directory.getFileUri('backup.zip');
  await files.copyFile(uri, localUri).catch(async (cause: unknown) => {
    // The copy fails on a full disk, but also if the source is a cloud file and the phone is offline.
    const sizeBytes = await files.getFileSize(uri).catch(() => null);
    await assertAvailableBytes(files, sizeBytes ?? 0);
    throw new BackupError('unreadableArchive', `Cannot copy the archive: uri=${uri}`, cause);
  });
  return localUri;
}

/** Lists the archive at `uri`. Every file that it later writes is inside `directory`. */
export async function openBackupArchive(
  files: FileStore,
  archiver: Archiver,
  uri: string,
  directory: TemporaryDirectory,
): Promise<BackupArchive> {
  const localUri = await getLocalUri(files, uri, directory);
  const entries = await archiver.listEntries(localUri).catch((cause: unknown) => {
    throw new BackupError('unreadableArchive', `Cannot list entries: uri=${uri}`, cause);
  });
  const rootPrefix = findRootPrefix(entries);
  const sizeByEntryPath = new Map(entries.map(({ path, sizeBytes }) => [path, sizeBytes]));

  return {
    getEntrySize: (path) => sizeByEntryPath.get(rootPrefix + path) ?? null,
    getExtractedUri: (path) => directory.getFileUri(`extracted/${rootPrefix}${path}`),
    async extractEntries(paths, task) {
      const entryPaths = paths.map((path) => rootPrefix + path);
      const requiredBytes = sumBy(entryPaths, (entryPath) => sizeByEntryPath.get(entryPath) ?? 0);
      await assertAvailableBytes(files, requiredBytes);
      try {
        await archiver.extractEntries(
          localUri,
          entryPaths,
          directory.getFileUri('extracted'),
          task,
        );
      } catch (cause) {
        // The archiver does not distinguish a full disk from corrupt data.
        await assertAvailableBytes(files, requiredBytes);
        throw new BackupError('damaged', `Cannot extract ${paths.length} entries`, cause);
      }
    },
  };
}
