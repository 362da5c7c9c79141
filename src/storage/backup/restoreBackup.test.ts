import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  buildTask,
  createBackupBytes,
  openEmptyApp,
  openPopulatedApp,
  restoreBackupBytes,
  type TestApp,
} from '../../../test/backupHelpers';
import {
  addBoard,
  addStickers,
  freezeClock,
  grantPro,
  listCachePaths,
  readDocument,
  readPersistentState,
} from '../../../test/storageHelpers';
import { getBoard, listBoards, renameBoard } from '../boardRepository';
import { getEntitlement } from '../entitlementRepository';
import { getSettings, updateSettings } from '../settingsRepository';
import { listStickers, updateStickerDetails } from '../stickerRepository';
import { restoreBackup } from './restoreBackup';

let source: Awaited<ReturnType<typeof openPopulatedApp>>;
let target: TestApp;

beforeEach(async () => {
  freezeClock('2027-01-01T00:00:00Z');
  source = await openPopulatedApp();
  target = await openEmptyApp();
});

afterEach(() => jest.useRealTimers());

async function transferCollection() {
  return restoreBackupBytes(target, await createBackupBytes(source));
}

async function listBoardTitles({ storage }: TestApp) {
  return (await listBoards(storage)).map(({ title }) => title);
}

describe('into an empty app', () => {
  test('gives identical stickers in the same order', async () => {
    await transferCollection();

    expect(await listStickers(target.storage)).toEqual(await listStickers(source.storage));
  });

  test('gives identical boards, apart from the names of their files', async () => {
    await transferCollection();

    const { id, background } = source.photoBoard;
    expect(await listBoardTitles(target)).toEqual(['Cats', 'Trip']);
    expect(await getBoard(target.storage, id)).toEqual({
      ...source.photoBoard,
      background: { ...background, photoPath: expect.stringMatching(/\.jpg$/) },
      snapshotPath: expect.stringMatching(/\.png$/),
      contentRevision: 0,
    });
  });

  test('gives identical image bytes', async () => {
    await transferCollection();

    const { imagePath, thumbPath } = source.stickers[1];
    const { background, snapshotPath } = (await getBoard(target.storage, source.photoBoard.id))!;
    const paths = [imagePath, thumbPath, background.photoPath, snapshotPath];
    expect(await Promise.all(paths.map((path) => readDocument(target.storage, path)))).toEqual([
      'sticker 1 image',
      'sticker 1 thumbnail',
      'photo',
      'snapshot',
    ]);
  });

  test('changes nothing the second time', async () => {
    await transferCollection();
    const expectedState = await readPersistentState(target.services);

    await transferCollection();

    expect(await readPersistentState(target.services)).toEqual(expectedState);
  });

  test('ignores the free limits', async () => {
    await grantPro(source.storage);
    await addStickers(source.storage, 38);
    await Promise.all([1, 2, 3].map(() => addBoard(source.storage)));

    expect(await transferCollection()).toMatchObject({ addedStickerCount: 40, addedBoardCount: 5 });
  });

  test('restores neither Pro nor the settings', async () => {
    await grantPro(source.storage);
    await updateSettings(source.storage, { language: 'ja' });

    await transferCollection();

    expect(await getEntitlement(target.storage)).toMatchObject({ isPro: false });
    expect(await getSettings(target.storage)).toMatchObject({ language: 'system' });
  });

  test('leaves no temporary file', async () => {
    await transferCollection();

    expect(listCachePaths(target.services.files)).toEqual([]);
  });
});

describe('into an app that has the same rows', () => {
  beforeEach(transferCollection);

  function renameSticker({ storage }: TestApp, name: string, time: string) {
    jest.setSystemTime(new Date(time));
    return updateStickerDetails(storage, {
      stickerIds: [source.stickers[1].id],
      changes: { name },
    });
  }

  function renamePhotoBoard({ storage }: TestApp, title: string, time: string) {
    jest.setSystemTime(new Date(time));
    return renameBoard(storage, { boardId: source.photoBoard.id, title });
  }

  test.each([
    ['the backup is newer', '2027-03-01', 'backup'],
    ['the local row is newer', '2027-01-15', 'local'],
    ['both have the same updatedAt', '2027-02-01', 'local'],
  ])('chooses the details of a sticker when %s', async (_description, backupTime, expectedName) => {
    await renameSticker(source, 'backup', backupTime);
    await renameSticker(target, 'local', '2027-02-01');

    await transferCollection();

    expect((await listStickers(target.storage))[0].name).toBe(expectedName);
  });

  test('keeps what only the app has', async () => {
    await addBoard(target.storage, await addStickers(target.storage, 1));
    const expectedState = await readPersistentState(target.services);

    await transferCollection();

    expect(await readPersistentState(target.services)).toEqual(expectedState);
  });

  test('adds a newer board as a copy with its placements', async () => {
    await renamePhotoBoard(source, 'Kyoto', '2027-02-01');

    await transferCollection();

    expect(await listBoards(target.storage)).toMatchObject([
      { title: 'Kyoto (restored)', placementCount: 2 },
      { title: 'Cats' },
      { title: 'Trip', placementCount: 2 },
    ]);
  });

  test('adds the copy once, even after it was edited', async () => {
    await renamePhotoBoard(source, 'Kyoto', '2027-02-01');
    await transferCollection();
    const [copy] = await listBoards(target.storage);
    jest.setSystemTime(new Date('2027-03-01'));
    await renameBoard(target.storage, { boardId: copy.id, title: 'Edited' });

    await transferCollection();

    expect(await listBoardTitles(target)).toEqual(['Edited', 'Cats', 'Trip']);
  });

  test('adds the copy once, even after the collection moved to another app', async () => {
    await renamePhotoBoard(source, 'Kyoto', '2027-02-01');
    await transferCollection();
    const bytes = await createBackupBytes(target);
    target = await openEmptyApp();
    await restoreBackupBytes(target, bytes);

    expect(await transferCollection()).toMatchObject({ copiedBoardCount: 0 });
  });

  test('ignores an older board', async () => {
    await renamePhotoBoard(target, 'Kyoto', '2027-02-01');

    await transferCollection();

    expect(await listBoardTitles(target)).toEqual(['Kyoto', 'Cats']);
  });
});

test.each([0, 0.3, 0.6, 0.85, 0.96, 1])(
  'cancelling at progress %d changes nothing',
  async (threshold) => {
    const bytes = await createBackupBytes(source);
    const expectedState = await readPersistentState(target.services);
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= threshold && controller.abort();

    await expect(
      restoreBackupBytes(target, bytes, { task: { signal: controller.signal, onProgress } }),
    ).rejects.toMatchObject({ reason: 'cancelled' });

    expect(await readPersistentState(target.services)).toEqual(expectedState);
    expect(listCachePaths(target.services.files)).toEqual([]);
  },
);

test('the released version 1 backup restores with its content', async () => {
  const bytes = readFileSync(join(__dirname, '../../../test/fixtures/backup-v1.zip'));

  await restoreBackupBytes(target, new Uint8Array(bytes));

  expect(await listStickers(target.storage)).toMatchObject([
    { id: 'id-2', source: 'exchange', memo: 'From "Aki"\n100%' },
    { id: 'id-1', name: 'ねこ 🐱', shop: 'Café', acquiredOn: '2026-12-24', tags: ['cats', '東京'] },
  ]);
  expect(await getBoard(target.storage, 'id-3')).toMatchObject({
    title: 'Trip',
    background: { kind: 'photo' },
    placements: [
      {
        stickerId: 'id-1',
        x: 0.25,
        rotation: -12.5,
        locked: true,
        filter: 'neon',
        outlineWidth: 4,
      },
      { stickerId: 'id-2', scale: 2 },
    ],
  });
});

test("a sticker's lost image comes back", async () => {
  const bytes = await createBackupBytes(source);
  const { imagePath } = source.stickers[0];
  await source.services.files.deleteFile(source.services.files.getDocumentUri(imagePath));

  await restoreBackupBytes(source, bytes);

  expect(await readDocument(source.storage, imagePath)).toBe('sticker 0 image');
});

test('a document that cannot be copied is reported as unreadable, not as low storage', async () => {
  const request = { ...buildTask(), uri: 'content://drive/offline', copySuffix: '' };

  await expect(
    restoreBackup(target.storage, target.services.archiver, request),
  ).rejects.toMatchObject({ reason: 'unreadableArchive' });
});
