import PQueue from 'p-queue';

import type { Services } from '../services/services';
import { selectEntitlement } from './entitlementRepository';
import { listStoredImagePaths } from './imageFiles';
import { migrateDatabase, SCHEMA_VERSION } from './migrations';
import { clearMissingSnapshots, deleteOrphanFiles } from './orphanFiles';
import { selectSettings } from './settingsRepository';
import { selectNumber } from './sql';
import type { Storage } from './storage';
import { deleteTemporaryFiles } from './temporaryFiles';
import { runTransaction } from './transaction';

type StorageServices = Pick<Services, 'openDatabase' | 'files' | 'createId'>;

export type OpenStorageResult =
  | { status: 'opened'; storage: Storage }
  | { status: 'newerSchema' }
  | { status: 'missingDatabase' }
  | { status: 'unreadable'; cause: unknown };

/**
 * Opens and migrates the database, then removes temporary and unreferenced files. Call it once per
 * launch. With any status but `opened`, no row or image has been deleted.
 */
export async function openStorage(services: StorageServices): Promise<OpenStorageResult> {
  await deleteTemporaryFiles(services);
  try {
    return await openCollection(services);
  } catch (cause) {
    return { status: 'unreadable', cause };
  }
}

async function openCollection(services: StorageServices): Promise<OpenStorageResult> {
  const { files, createId } = services;
  const database = await services.openDatabase();
  const schemaVersion = await selectNumber(database, 'PRAGMA user_version');
  if (schemaVersion > SCHEMA_VERSION) return { status: 'newerSchema' };

  const imagePaths = await listStoredImagePaths(files);
  if (schemaVersion === 0 && imagePaths.length > 0) return { status: 'missingDatabase' };

  await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await migrateDatabase(database, files, schemaVersion);
  const initialSettings = await selectSettings(database);
  const initialEntitlement = await selectEntitlement(database);
  await clearMissingSnapshots(database, imagePaths);
  await deleteOrphanFiles(database, files, imagePaths);

  const queue = new PQueue({ concurrency: 1 });
  const storage: Storage = {
    files,
    createId,
    initialSettings,
    initialEntitlement,
    read: (operation) => queue.add(() => operation(database)),
    write: (operation) => queue.add(() => runTransaction(database, files, operation)),
  };
  return { status: 'opened', storage };
}
