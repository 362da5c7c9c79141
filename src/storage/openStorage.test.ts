import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeServices, type FakeServices } from '../../test/createFakeServices';
import { FakeFileStore } from '../../test/fakes/FakeFileStore';
import { SqlJsDatabase } from '../../test/fakes/SqlJsDatabase';
import {
  addPhotoBoard,
  addStickers,
  encodeText,
  grantPro,
  listCachePaths,
  listDocumentPaths,
  openTestStorage,
  readDocument,
  readPersistentState,
} from '../../test/storageHelpers';
import { injectWriteFault } from '../../test/writeFaults';
import { getBoard } from './boardRepository';
import { StorageWriteError } from './errors';
import { openStorage } from './openStorage';
import { updateSettings } from './settingsRepository';
import { listStickers, updateStickerDetails } from './stickerRepository';
import type { Storage } from './storage';
import { getStorageUsedBytes } from './storageUsed';
import { createTemporaryUri } from './temporaryFiles';

let services: FakeServices;
let storage: Storage;

beforeEach(async () => {
  services = createFakeServices();
  storage = await openTestStorage(services);
});

describe('a launch', () => {
  test('deletes unreferenced images and keeps referenced ones', async () => {
    await addPhotoBoard(storage, await addStickers(storage, 1));
    const expectedState = await readPersistentState(services);
    for (const directory of ['stickers', 'thumbnails', 'backgrounds', 'snapshots']) {
      await services.files.writeFile(services.files.getDocumentUri(`${directory}/orphan.png`), 'x');
    }

    await openStorage(services);

    expect(await readPersistentState(services)).toEqual(expectedState);
  });

  test('deletes temporary files and no other cache file', async () => {
    await services.files.writeFile(createTemporaryUri(services, 'export.png'), 'x');
    await services.files.writeFile(services.files.getCacheUri('incoming.stickerpack'), 'x');

    await openStorage(services);

    expect(listCachePaths(services.files)).toEqual(['incoming.stickerpack']);
  });

  test('marks a snapshot whose file is missing stale', async () => {
    const board = await addPhotoBoard(storage);
    await services.files.deleteFile(services.files.getDocumentUri(board.snapshotPath!));

    expect(await getBoard(await openTestStorage(services), board.id)).toMatchObject({
      snapshotPath: null,
      isSnapshotStale: true,
    });
  });

  test('provides the saved settings and entitlement', async () => {
    await updateSettings(storage, { language: 'ja' });
    await updateSettings(storage, { analyticsEnabled: false });
    await grantPro(storage);

    expect(await openTestStorage(services)).toMatchObject({
      initialSettings: { language: 'ja', analyticsEnabled: false, exchangeIncludesDetails: true },
      initialEntitlement: { isPro: true, expiresAt: '2999-01-01T00:00:00.000Z' },
    });
  });

  test('finds every image after the data directory has moved', async () => {
    const { id } = await addPhotoBoard(storage, await addStickers(storage, 1));
    const files = new FakeFileStore('file:///moved');
    for (const [uri, content] of services.files.contentByUri) {
      files.contentByUri.set(uri.replace(services.files.rootUri, files.rootUri), content);
    }

    const movedStorage = await openTestStorage({ ...services, files });

    const [{ imagePath, thumbPath }] = await listStickers(movedStorage);
    const { background, snapshotPath } = (await getBoard(movedStorage, id))!;
    const paths = [imagePath, thumbPath, background.photoPath, snapshotPath];
    expect(await Promise.all(paths.map((path) => readDocument(movedStorage, path)))).toEqual([
      'sticker 0 image',
      'sticker 0 thumbnail',
      'photo',
      'snapshot',
    ]);
  });

  test.each([0, 1, 2, 3, 4])(
    'succeeds after the first launch was terminated at write %i',
    async (index) => {
      const newServices = createFakeServices();
      const fault = await injectWriteFault(newServices, 'termination', index);
      void openStorage(newServices);
      await fault.termination;
      await fault.endProcess();

      expect(await addStickers(await openTestStorage(newServices), 1)).toHaveLength(1);
    },
  );
});

describe('a database that cannot be used', () => {
  async function openDatabaseOfVersion(version: number) {
    const database = await SqlJsDatabase.open();
    await database.executeScript(`PRAGMA user_version = ${version}`);
    return database;
  }

  test.each([
    ['newerSchema', () => openDatabaseOfVersion(999)],
    ['missingDatabase', () => SqlJsDatabase.open()],
    ['unreadable', () => SqlJsDatabase.open(encodeText('not a database'.repeat(100)))],
    ['unreadable', () => openDatabaseOfVersion(1)],
  ])('gives the status %s at every launch and deletes no image', async (status, createDatabase) => {
    await addStickers(storage, 1);
    const database = await createDatabase();
    const affectedServices = { ...services, openDatabase: async () => database };

    expect(await openStorage(affectedServices)).toMatchObject({ status });
    expect(await openStorage(affectedServices)).toMatchObject({ status });
    expect(listDocumentPaths(services.files)).toHaveLength(2);
  });
});

describe('the queue', () => {
  test('hides an open transaction from reads', async () => {
    await addStickers(storage, 1);
    const concurrentReads: Promise<unknown>[] = [];

    const write = storage.write(async (transaction) => {
      await transaction.runStatement('DELETE FROM stickers');
      concurrentReads.push(listStickers(storage));
      throw new Error('Rolled back');
    });

    await expect(write).rejects.toThrow('Rolled back');
    expect(await concurrentReads[0]).toHaveLength(1);
  });

  test('reports SQLITE_FULL and continues once there is space', async () => {
    const stickerIds = (await addStickers(storage, 30)).map(({ id }) => id);
    const update = { stickerIds, changes: { memo: 'x'.repeat(500) } };
    const database = await services.openDatabase();

    await database.executeScript('PRAGMA max_page_count = 1');
    await expect(updateStickerDetails(storage, update)).rejects.toEqual(
      new StorageWriteError(new Error('database or disk is full')),
    );

    await database.executeScript('PRAGMA max_page_count = 1000');
    expect(await updateStickerDetails(storage, update)).toHaveLength(30);
  });
});

test('updateSettings saves the id of a deleted board as null', async () => {
  expect(await updateSettings(storage, { widgetBoardId: 'deleted' })).toMatchObject({
    widgetBoardId: null,
  });
});

test('getStorageUsedBytes grows by the size of new images', async () => {
  const initialBytes = await getStorageUsedBytes(storage);

  await addStickers(storage, 1);

  expect(await getStorageUsedBytes(storage)).toBe(initialBytes + 34);
});

test('the released version 1 database opens with its content', async () => {
  const fileBytes = readFileSync(join(__dirname, '../../test/fixtures/database-v1.sqlite'));
  await services.files.writeFile(services.files.getDocumentUri('snapshots/id-8.png'), 'snapshot');

  const fixture = await openTestStorage({
    ...services,
    openDatabase: () => SqlJsDatabase.open(fileBytes),
  });

  expect(await listStickers(fixture)).toMatchObject([
    { id: 'id-2', source: 'exchange', memo: 'From "Aki"\n100%', importSha256: 'ab'.repeat(32) },
    { id: 'id-1', name: 'ねこ 🐱', shop: 'Café', acquiredOn: '2026-12-24', tags: ['cats', '東京'] },
  ]);
  expect(await getBoard(fixture, 'id-3')).toMatchObject({
    title: 'Trip',
    background: { kind: 'photo', photoPath: 'backgrounds/id-7.png' },
    isSnapshotStale: false,
    placements: [
      {
        stickerId: 'id-1',
        x: 0.25,
        rotation: -12.5,
        locked: true,
        filter: 'neon',
        outlineWidth: 4,
      },
      { stickerId: 'id-2', scale: 2, locked: false, filter: 'none', outlineColor: null },
    ],
  });
  expect(fixture.initialSettings).toMatchObject({ language: 'ja', widgetBoardId: 'id-3' });
  expect(fixture.initialEntitlement).toMatchObject({ isPro: true });
});
