import { lightFormat } from 'date-fns/lightFormat';
import { sum } from 'es-toolkit';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTION_PATH,
  MANIFEST_PATH,
  type BackupManifest,
  type ManifestFile,
} from '../../domain/backupManifest';
import type { Archiver } from '../../services/archiver';
import type { FileStore } from '../../services/fileStore';
import type { Storage } from '../storage';
import { createTemporaryDirectory, type TemporaryDirectory } from '../temporaryFiles';
import { BackupError } from './backupError';
import {
  assertAvailableBytes,
  createSubtask,
  processItems,
  throwIfCancelled,
  toBackupError,
  type BackupTask,
} from './backupTask';
import { listImagePaths, selectBackupCollection } from './collectionExport';

interface CreatedBackup {
  uri: string;
  createdAt: string;
  sizeBytes: number;
  stickerCount: number;
  /** Deletes the archive. Otherwise it stays in the cache until the next launch. */
  delete(): Promise<void>;
}

/** Writes the whole collection to a ZIP file in the cache. Rejects with `BackupError`. */
export async function createBackup(
  storage: Storage,
  archiver: Archiver,
  task: BackupTask,
): Promise<CreatedBackup> {
  const now = new Date();
  const createdAt = now.toISOString();
  const staging = createTemporaryDirectory(storage);
  const output = createTemporaryDirectory(storage);
  const uri = output.getFileUri(`sticker-board-backup-${lightFormat(now, 'yyyy-MM-dd')}.zip`);
  try {
    const { paths, stickerCount } = await stageCollection(
      storage,
      staging,
      createSubtask(task, 0, 0.3),
    );
    await writeManifest(storage.files, staging, paths, createdAt, createSubtask(task, 0.3, 0.6));
    await archiver.createArchive(staging.uri, uri, createSubtask(task, 0.6, 1));
    throwIfCancelled(task);
    const sizeBytes = await getExistingFileSize(storage.files, uri);
    return { uri, createdAt, sizeBytes, stickerCount, delete: () => output.delete() };
  } catch (error) {
    await output.delete();
    throw toBackupError(error, task);
  } finally {
    await staging.delete();
  }
}

async function getExistingFileSize(files: FileStore, uri: string): Promise<number> {
  const sizeBytes = await files.getFileSize(uri);
  if (sizeBytes === null) throw new BackupError('missingImage', `File does not exist: uri=${uri}`);
  return sizeBytes;
}

/** Copies rows and images within one read, so that no write can delete a file in between. */
function stageCollection(storage: Storage, staging: TemporaryDirectory, task: BackupTask) {
  const { files } = storage;
  return storage.read(async (reader) => {
    const collection = await selectBackupCollection(reader);
    const imagePaths = listImagePaths(collection);
    const imageSizes = await Promise.all(
      imagePaths.map((path) => getExistingFileSize(files, files.getDocumentUri(path))),
    );
    // The staged copy and the archive exist at the same time.
    await assertAvailableBytes(files, 2 * sum(imageSizes));

    await files.writeFile(staging.getFileUri(COLLECTION_PATH), JSON.stringify(collection, null, 2));
    await processItems(task, imagePaths, (path) =>
      files.copyFile(files.getDocumentUri(path), staging.getFileUri(path)),
    );
    return {
      paths: [COLLECTION_PATH, ...imagePaths],
      stickerCount: collection.stickers.length,
    };
  });
}

async function writeManifest(
  files: FileStore,
  staging: TemporaryDirectory,
  paths: string[],
  createdAt: string,
  task: BackupTask,
): Promise<void> {
  const manifestFiles: ManifestFile[] = [];
  await processItems(task, paths, async (path) => {
    const uri = staging.getFileUri(path);
    const sizeBytes = await getExistingFileSize(files, uri);
    manifestFiles.push({ path, sizeBytes, sha256: await files.computeSha256(uri) });
  });
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    files: manifestFiles,
  };
  await files.writeFile(staging.getFileUri(MANIFEST_PATH), JSON.stringify(manifest, null, 2));
}
