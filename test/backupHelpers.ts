import { noop } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';

import type { BackupCollection } from '../src/domain/backupCollection';
import type { BackupManifest } from '../src/domain/backupManifest';
import type { BackupTask } from '../src/storage/backup/backupTask';
import { createBackup } from '../src/storage/backup/createBackup';
import { restoreBackup } from '../src/storage/backup/restoreBackup';
import type { Storage } from '../src/storage/storage';
import { createFakeServices, type FakeServices } from './createFakeServices';
import {
  addBoard,
  addPhotoBoard,
  addStickers,
  encodeText,
  openTestStorage,
} from './storageHelpers';

export const PICKED_BACKUP_URI = 'file:///downloads/backup.zip';

export interface TestApp {
  services: FakeServices;
  storage: Storage;
}

type ZipEntries = Record<string, Uint8Array>;

export async function openEmptyApp(overrides: Partial<FakeServices> = {}): Promise<TestApp> {
  const services = { ...createFakeServices(), ...overrides };
  return { services, storage: await openTestStorage(services) };
}

/** Opens an app with two stickers, a board with a photo and a snapshot, and a plain board. */
export async function openPopulatedApp(overrides: Partial<FakeServices> = {}) {
  const app = await openEmptyApp(overrides);
  const stickers = await addStickers(app.storage, [
    { name: 'ねこ 🐱', shop: 'Café "100%"', acquiredOn: '2026-02-28', tags: ['cats', '東京'] },
    { memo: 'line 1\nline 2\u0000end' },
  ]);
  const photoBoard = await addPhotoBoard(app.storage, stickers, 'Trip');
  const plainBoard = await addBoard(app.storage, [stickers[0]], 'Cats');
  return { ...app, stickers, photoBoard, plainBoard };
}

export function buildTask(overrides: Partial<BackupTask> = {}): BackupTask {
  return { signal: new AbortController().signal, onProgress: noop, ...overrides };
}

export async function createBackupBytes({ services, storage }: TestApp): Promise<Uint8Array> {
  const backup = await createBackup(storage, services.archiver, buildTask());
  const bytes = await services.files.readBytes(backup.uri);
  await backup.delete();
  return bytes;
}

export function restoreBackupBytes(
  { services, storage }: TestApp,
  bytes: Uint8Array,
  { uri = PICKED_BACKUP_URI, task = buildTask() } = {},
) {
  services.files.contentByUri.set(uri, bytes);
  return restoreBackup(storage, services.archiver, { ...task, uri, copySuffix: ' (restored)' });
}

export function editEntries(bytes: Uint8Array, edit: (entries: ZipEntries) => unknown): Uint8Array {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function parseJsonEntry<Content>(entries: ZipEntries, path: string): Content {
  return JSON.parse(Buffer.from(entries[path]).toString()) as Content;
}

export function editManifest(bytes: Uint8Array, edit: (manifest: BackupManifest) => unknown) {
  return editEntries(bytes, (entries) => {
    const manifest = parseJsonEntry<BackupManifest>(entries, 'manifest.json');
    edit(manifest);
    entries['manifest.json'] = encodeText(JSON.stringify(manifest));
  });
}

/** Replaces the collection file, and updates its size and digest in the manifest. */
export function replaceCollectionText(bytes: Uint8Array, text: string): Uint8Array {
  const content = encodeText(text);
  const editedBytes = editEntries(bytes, (entries) => (entries['collection.json'] = content));
  return editManifest(editedBytes, ({ files }) =>
    Object.assign(
      files.find(({ path }) => path === 'collection.json')!,
      {
        sizeBytes: content.length,
        sha256: createHash('sha256').update(content).digest('hex'),
      },
    ),
  );
}

export function editCollection(bytes: Uint8Array, edit: (collection: BackupCollection) => unknown) {
  const collection = parseJsonEntry<BackupCollection>(unzipSync(bytes), 'collection.json');
  edit(collection);
  return replaceCollectionText(bytes, JSON.stringify(collection));
}
