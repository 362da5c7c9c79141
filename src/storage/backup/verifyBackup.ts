import { difference } from 'es-toolkit';
import * as v from 'valibot';

import { backupCollectionSchema, type BackupCollection } from '../../domain/backupCollection';
import {
  BACKUP_VERSION,
  COLLECTION_PATH,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MAX_BACKUP_JSON_BYTES,
  type BackupManifest,
  type ManifestFile,
} from '../../domain/backupManifest';
import { parseJsonFile } from '../../domain/jsonFile';
import type { FileStore } from '../../services/fileStore';
import type { BackupArchive } from './backupArchive';
import { BackupError } from './backupError';
import { createSubtask, processItems, type BackupTask } from './backupTask';
import { listImagePaths } from './collectionExport';

/**
 * Extracts the files that the manifest names, verifies each against its size and SHA-256, and
 * returns the validated collection, all of whose images are then extracted.
 */
export async function verifyBackup(
  files: FileStore,
  archive: BackupArchive,
  task: BackupTask,
): Promise<BackupCollection> {
  const manifest = await readManifest(files, archive, createSubtask(task, 0, 0));
  const paths = manifest.files.map(({ path }) => path);
  assertListed([COLLECTION_PATH], paths);
  assertJsonSize(COLLECTION_PATH, archive.getEntrySize(COLLECTION_PATH));
  for (const file of manifest.files) assertSize(file, archive.getEntrySize(file.path));

  // With the manifest, the selection is normally the whole archive, which extracts fastest.
  await archive.extractEntries([MANIFEST_PATH, ...paths], createSubtask(task, 0, 0.6));
  await processItems(createSubtask(task, 0.6, 1), manifest.files, (file) =>
    verifyFile(files, file, archive.getExtractedUri(file.path)),
  );

  const json = await readJson(files, archive, COLLECTION_PATH);
  const collection = parseContent(backupCollectionSchema, json, COLLECTION_PATH);
  assertListed(listImagePaths(collection), paths);
  return collection;
}

async function readManifest(
  files: FileStore,
  archive: BackupArchive,
  task: BackupTask,
): Promise<BackupManifest> {
  assertJsonSize(MANIFEST_PATH, archive.getEntrySize(MANIFEST_PATH));
  await archive.extractEntries([MANIFEST_PATH], task);
  const json = await readJson(files, archive, MANIFEST_PATH);
  if (!v.is(manifestHeaderSchema, json)) {
    throw new BackupError('notBackup', `${MANIFEST_PATH} has no valid format and version`);
  }
  if (json.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version must be ${BACKUP_VERSION}, got ${json.version}`);
  }
  return parseContent(manifestSchema, json, MANIFEST_PATH);
}

async function readJson(files: FileStore, archive: BackupArchive, path: string): Promise<unknown> {
  const uri = archive.getExtractedUri(path);
  assertJsonSize(path, await files.getFileSize(uri));
  try {
    return parseJsonFile(await files.readText(uri));
  } catch (cause) {
    throw new BackupError('damaged', `${path} is not UTF-8 JSON`, cause);
  }
}

function parseContent<Schema extends v.GenericSchema>(
  schema: Schema,
  json: unknown,
  path: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) throw new BackupError('damaged', `${path}: ${v.summarize(result.issues)}`);
  return result.output;
}

async function verifyFile(files: FileStore, file: ManifestFile, uri: string): Promise<void> {
  assertSize(file, await files.getFileSize(uri));
  const sha256 = await files.computeSha256(uri);
  if (sha256 !== file.sha256) {
    throw new BackupError('damaged', `${file.path} must have sha256 ${file.sha256}, got ${sha256}`);
  }
}

function assertSize(file: ManifestFile, sizeBytes: number | null): void {
  if (sizeBytes !== file.sizeBytes) {
    throw new BackupError(
      'damaged',
      `${file.path} must have sizeBytes ${file.sizeBytes}, got ${sizeBytes}`,
    );
  }
}

function assertJsonSize(path: string, sizeBytes: number | null): void {
  if (sizeBytes === null || sizeBytes > MAX_BACKUP_JSON_BYTES) {
    throw new BackupError(
      'damaged',
      `${path} must have sizeBytes of at most ${MAX_BACKUP_JSON_BYTES}, got ${sizeBytes}`,
    );
  }
}

function assertListed(requiredPaths: string[], manifestPaths: string[]): void {
  const unlistedPath = difference(requiredPaths, manifestPaths).at(0);
  if (unlistedPath !== undefined) {
    throw new BackupError('damaged', `${MANIFEST_PATH} does not list ${unlistedPath}`);
  }
}
