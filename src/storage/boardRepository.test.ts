import { createFakeServices, type FakeServices } from '../../test/createFakeServices';
import {
  addBoard,
  addPhotoBoard,
  addStickers,
  freezeClock,
  grantPro,
  listDocumentPaths,
  openTestStorage,
  readDocument,
} from '../../test/storageHelpers';
import {
  createBoard,
  deleteBoard,
  duplicateBoard,
  getBoard,
  listBoards,
  listBoardsUsingStickers,
  renameBoard,
} from './boardRepository';
import { BoardLimitError } from './errors';
import { getSettings, updateSettings } from './settingsRepository';
import { deleteStickers } from './stickerRepository';
import type { Storage } from './storage';

let services: FakeServices;
let storage: Storage;

beforeEach(async () => {
  freezeClock('2027-01-01T00:00:00Z');
  services = createFakeServices();
  storage = await openTestStorage(services);
});

afterEach(() => jest.useRealTimers());

function addBoards(boardCount: number) {
  return Promise.all(Array.from({ length: boardCount }, () => addBoard(storage)));
}

describe('createBoard', () => {
  test('saves an empty board with a trimmed title and a stale snapshot', async () => {
    const background = {
      kind: 'solid',
      color: '#112233',
      patternId: null,
      photoPath: null,
    } as const;

    const { id } = await createBoard(storage, { title: ' Trip ', aspect: '9:16', background });

    expect(await getBoard(storage, id)).toEqual({
      id,
      title: 'Trip',
      aspect: '9:16',
      background,
      placements: [],
      placementCount: 0,
      contentRevision: 0,
      snapshotPath: null,
      isSnapshotStale: true,
      createdAt: '2027-01-01T00:00:00.000Z',
      updatedAt: '2027-01-01T00:00:00.000Z',
    });
  });

  test('rejects a blank title', async () => {
    await expect(addBoard(storage, [], '  ')).rejects.toThrow('title must not be empty');
  });

  test('concurrent calls cannot exceed the free limit', async () => {
    await addBoards(2);

    await expect(addBoards(2)).rejects.toThrow(BoardLimitError);

    expect(await listBoards(storage)).toHaveLength(3);
  });

  test('has no limit with Pro', async () => {
    await grantPro(storage);

    expect(await addBoards(5)).toHaveLength(5);
  });
});

describe('renameBoard', () => {
  test.each(['旅 🎌', `"100%" 'a'`, 'a\u0000b', 'null', '007'])(
    'preserves the title %j',
    async (title) => {
      const { id } = await addBoard(storage);

      await renameBoard(storage, { boardId: id, title });

      expect(await getBoard(storage, id)).toMatchObject({ title });
    },
  );

  test('moves the board to the start of the list', async () => {
    const { id } = await addBoard(storage, [], 'First');
    await addBoard(storage, [], 'Second');
    jest.advanceTimersByTime(1000);

    await renameBoard(storage, { boardId: id, title: 'Renamed' });

    expect((await listBoards(storage)).map(({ title }) => title)).toEqual(['Renamed', 'Second']);
  });

  test('changes nothing if the title is the same', async () => {
    const board = await addBoard(storage, [], 'Trip');
    jest.advanceTimersByTime(1000);

    await renameBoard(storage, { boardId: board.id, title: 'Trip' });

    expect(await getBoard(storage, board.id)).toEqual(board);
  });
});

describe('duplicateBoard', () => {
  test('copies the placements under new ids', async () => {
    const original = await addBoard(storage, await addStickers(storage, 1));

    const copy = await duplicateBoard(storage, { boardId: original.id, title: 'Copy' });

    const [placement] = original.placements;
    expect(copy.placements).toEqual([
      { ...placement, id: expect.not.stringMatching(placement.id), boardId: copy.id },
    ]);
  });

  test('gives the copy a photo and a snapshot that outlive the original', async () => {
    const original = await addPhotoBoard(storage);

    const copy = await duplicateBoard(storage, { boardId: original.id, title: 'Copy' });
    await deleteBoard(storage, original.id);

    expect(await readDocument(storage, copy.background.photoPath)).toBe('photo');
    expect(await readDocument(storage, copy.snapshotPath)).toBe('snapshot');
  });

  test('does not present a stale snapshot as current', async () => {
    const [sticker] = await addStickers(storage, 1);
    const original = await addPhotoBoard(storage, [sticker]);
    await deleteStickers(storage, [sticker.id]);

    const copy = await duplicateBoard(storage, { boardId: original.id, title: 'Copy' });

    expect(copy.isSnapshotStale).toBe(true);
  });

  test('truncates the title to 40 characters', async () => {
    const { id } = await addBoard(storage);

    const copy = await duplicateBoard(storage, { boardId: id, title: `${'🎌'.repeat(40)} copy` });

    expect(copy.title).toBe('🎌'.repeat(40));
  });

  test('counts against the free limit', async () => {
    const [{ id }] = await addBoards(3);

    await expect(duplicateBoard(storage, { boardId: id, title: 'Copy' })).rejects.toThrow(
      BoardLimitError,
    );
  });
});

describe('deleteBoard', () => {
  test('deletes the photo and the snapshot but no sticker', async () => {
    const [sticker] = await addStickers(storage, 1);
    const { id } = await addPhotoBoard(storage, [sticker]);

    await deleteBoard(storage, id);

    expect(listDocumentPaths(services.files)).toEqual([sticker.imagePath, sticker.thumbPath]);
  });

  test('keeps a photo that another board references', async () => {
    const { id, background } = await addPhotoBoard(storage);
    await createBoard(storage, { title: 'Other', aspect: '1:1', background });

    await deleteBoard(storage, id);

    expect(await readDocument(storage, background.photoPath)).toBe('photo');
  });

  test('clears widgetBoardId', async () => {
    const { id } = await addBoard(storage);
    await updateSettings(storage, { widgetBoardId: id });

    await deleteBoard(storage, id);

    expect(await getSettings(storage)).toMatchObject({ widgetBoardId: null });
  });
});

test('listBoardsUsingStickers returns each affected board once', async () => {
  const [first, second, third] = await addStickers(storage, 3);
  await addBoard(storage, [first, first, second], 'Affected');
  await addBoard(storage, [third], 'Other');

  expect(await listBoardsUsingStickers(storage, [first.id, second.id])).toMatchObject([
    { title: 'Affected', placementCount: 3 },
  ]);
});
