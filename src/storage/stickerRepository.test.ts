import { createFakeServices, type FakeServices } from '../../test/createFakeServices';
import {
  addBoard,
  addPhotoBoard,
  addStickers,
  buildCutout,
  freezeClock,
  grantPro,
  listDocumentPaths,
  openTestStorage,
  readDocument,
} from '../../test/storageHelpers';
import { getBoard } from './boardRepository';
import { StorageWriteError } from './errors';
import {
  createStickers,
  deleteStickers,
  listStickers,
  updateStickerDetails,
  updateStickerTags,
} from './stickerRepository';
import type { Storage } from './storage';

let services: FakeServices;
let storage: Storage;

beforeEach(async () => {
  freezeClock('2027-01-01T00:00:00Z');
  services = createFakeServices();
  storage = await openTestStorage(services);
});

afterEach(() => jest.useRealTimers());

describe('createStickers', () => {
  test('saves every field', async () => {
    const details = {
      name: 'Fox',
      shop: 'Expo',
      acquiredOn: '2026-12-31',
      memo: 'Gift',
      tags: ['a'],
    };

    await createStickers({ ...storage, createId: () => 'fox' }, [
      { cutout: buildCutout(), source: 'exchange', details, importSha256: 'abc' },
    ]);

    expect(await listStickers(storage)).toEqual([
      {
        ...details,
        id: 'fox',
        imagePath: 'stickers/fox.png',
        thumbPath: 'thumbnails/fox.png',
        width: 120,
        height: 80,
        source: 'exchange',
        importSha256: 'abc',
        createdAt: '2027-01-01T00:00:00.000Z',
        updatedAt: '2027-01-01T00:00:00.000Z',
      },
    ]);
  });

  test('writes the image and the thumbnail', async () => {
    const [sticker] = await addStickers(storage, 1);

    expect(await readDocument(storage, sticker.imagePath)).toBe('sticker 0 image');
    expect(await readDocument(storage, sticker.thumbPath)).toBe('sticker 0 thumbnail');
  });

  test('saves the leading stickers of a batch that exceeds the free limit', async () => {
    await addStickers(storage, 28);

    const { savedStickers, unsavedCount } = await createStickers(
      storage,
      ['a', 'b', 'c'].map((name) => ({
        cutout: buildCutout(),
        source: 'photo',
        details: { name },
      })),
    );

    expect(savedStickers.map(({ name }) => name)).toEqual(['a', 'b']);
    expect(unsavedCount).toBe(1);
  });

  test('concurrent calls cannot exceed the free limit', async () => {
    await addStickers(storage, 29);

    await Promise.all([addStickers(storage, 1), addStickers(storage, 1)]);

    expect(await listStickers(storage)).toHaveLength(30);
  });

  test('has no limit with Pro', async () => {
    await grantPro(storage);

    expect(await addStickers(storage, 40)).toHaveLength(40);
  });

  test('applies the limit after the grace period of an expired subscription', async () => {
    await grantPro(storage, '2026-12-28T00:00:00.000Z');

    expect(await addStickers(storage, 40)).toHaveLength(30);
  });

  test('rejects with StorageWriteError when the disk is full', async () => {
    services.files.isFull = true;

    await expect(addStickers(storage, 1)).rejects.toThrow(StorageWriteError);
  });

  test('saves none of a batch that contains invalid details', async () => {
    await expect(addStickers(storage, [{}, { acquiredOn: '2027-02-30' }])).rejects.toThrow(
      'acquiredOn must be an existing date, got 2027-02-30',
    );

    expect(listDocumentPaths(services.files)).toEqual([]);
  });
});

test('listStickers returns the newest first, also within one millisecond', async () => {
  await addStickers(storage, [{ name: 'a' }, { name: 'b' }]);
  jest.advanceTimersByTime(1);
  await addStickers(storage, [{ name: 'c' }]);

  expect((await listStickers(storage)).map(({ name }) => name)).toEqual(['c', 'b', 'a']);
});

describe('updateStickerDetails', () => {
  test('changes only the given fields of the given stickers', async () => {
    const [first, second] = await addStickers(storage, [
      { name: 'a' },
      { name: 'b' },
      { name: 'c' },
    ]);

    await updateStickerDetails(storage, {
      stickerIds: [first.id, second.id],
      changes: { shop: 'Expo' },
    });

    expect(await listStickers(storage)).toMatchObject([
      { name: 'c', shop: '' },
      { name: 'b', shop: 'Expo' },
      { name: 'a', shop: 'Expo' },
    ]);
  });

  test('sets updatedAt only on stickers that change', async () => {
    const stickers = await addStickers(storage, [{ shop: 'Expo' }, { shop: '' }]);
    jest.setSystemTime(new Date('2027-02-01T00:00:00Z'));

    await updateStickerDetails(storage, {
      stickerIds: stickers.map(({ id }) => id),
      changes: { shop: 'Expo' },
    });

    expect((await listStickers(storage)).map(({ updatedAt }) => updatedAt)).toEqual([
      '2027-02-01T00:00:00.000Z',
      '2027-01-01T00:00:00.000Z',
    ]);
  });

  test('keeps the placements of the sticker', async () => {
    const [sticker] = await addStickers(storage, 1);
    const board = await addBoard(storage, [sticker]);

    await updateStickerDetails(storage, { stickerIds: [sticker.id], changes: { name: 'Fox' } });

    expect(await getBoard(storage, board.id)).toEqual(board);
  });

  test('rejects a name of 61 characters', async () => {
    const [{ id }] = await addStickers(storage, 1);

    await expect(
      updateStickerDetails(storage, { stickerIds: [id], changes: { name: 'a'.repeat(61) } }),
    ).rejects.toThrow('name must have at most 60 characters, got 61');
  });

  test.each([
    ['60 family emoji', '👨‍👩‍👧‍👦'.repeat(60)],
    ['quotes and SQL', `"a" 'b'); DROP TABLE stickers; --`],
    ['wildcards and backslashes', '100% _ \\n \\u0041 ?1 $name'],
    ['line breaks', 'a\nb\r\nc\u2028d'],
    ['NUL', 'a\u0000b'],
    ['JSON', '{"a":[null]}'],
    ['digits', '007'],
  ])('preserves text with %s', async (_description, text) => {
    const [{ id }] = await addStickers(storage, 1);
    const changes = { name: text, shop: text, memo: text, tags: [text] };

    await updateStickerDetails(storage, { stickerIds: [id], changes });

    expect(await listStickers(await openTestStorage(services))).toMatchObject([changes]);
  });
});

test("updateStickerTags adds and removes tags and keeps each sticker's others", async () => {
  const stickers = await addStickers(storage, [{ tags: ['Old', 'cats'] }, { tags: ['NEW'] }]);

  await updateStickerTags(storage, {
    stickerIds: stickers.map(({ id }) => id),
    addedTags: ['new'],
    removedTags: ['old'],
  });

  expect((await listStickers(storage)).map(({ tags }) => tags)).toEqual([['NEW'], ['cats', 'new']]);
});

describe('deleteStickers', () => {
  test('removes the placements of the deleted stickers', async () => {
    const [deleted, kept] = await addStickers(storage, 2);
    const board = await addBoard(storage, [deleted, kept]);

    await deleteStickers(storage, [deleted.id]);

    expect(await getBoard(storage, board.id)).toMatchObject({
      placements: [{ stickerId: kept.id }],
    });
  });

  test('marks only the snapshots of affected boards stale', async () => {
    const [deleted, kept] = await addStickers(storage, 2);
    const affectedBoard = await addPhotoBoard(storage, [deleted]);
    const otherBoard = await addPhotoBoard(storage, [kept]);

    await deleteStickers(storage, [deleted.id]);

    expect(await getBoard(storage, affectedBoard.id)).toMatchObject({ isSnapshotStale: true });
    expect(await getBoard(storage, otherBoard.id)).toMatchObject({ isSnapshotStale: false });
  });

  test('deletes the rows and files of 5,000 stickers in one call', async () => {
    await grantPro(storage);
    const [kept, ...deleted] = await addStickers(storage, 5001);

    await deleteStickers(
      storage,
      deleted.map(({ id }) => id),
    );

    expect(await listStickers(storage)).toEqual([kept]);
    expect(listDocumentPaths(services.files)).toEqual([kept.imagePath, kept.thumbPath]);
  });
});
