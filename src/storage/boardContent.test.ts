import fc from 'fast-check';

import { buildPlacement } from '../../test/builders';
import { createFakeServices, type FakeServices } from '../../test/createFakeServices';
import {
  addBoard,
  addPhotoBoard,
  addStickers,
  encodeText,
  freezeClock,
  listDocumentPaths,
  openTestStorage,
  readDocument,
} from '../../test/storageHelpers';
import { DEFAULT_BACKGROUND } from '../domain/background';
import type { Placement } from '../domain/placement';
import { saveBoardContent } from './boardContent';
import { saveSnapshot } from './boardImages';
import { getBoard } from './boardRepository';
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

function savePlacements(boardId: string, placements: Placement[]) {
  return saveBoardContent(storage, {
    boardId,
    content: { background: DEFAULT_BACKGROUND, placements },
  });
}

function saveSnapshotText(boardId: string, contentRevision: number, text: string) {
  return saveSnapshot(storage, { boardId, contentRevision, pngBytes: encodeText(text) });
}

describe('saveBoardContent', () => {
  test('preserves any transform exactly', async () => {
    const board = await addBoard(storage, await addStickers(storage, 1));
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const transforms = fc.record({ x: fraction, y: fraction, scale: fraction, rotation: fraction });

    await fc.assert(
      fc.asyncProperty(transforms, async (transform) => {
        const placements = [{ ...board.placements[0], ...transform }];
        expect((await savePlacements(board.id, placements))?.placements).toEqual(placements);
      }),
    );
  });

  test('preserves the lock and the style', async () => {
    const board = await addBoard(storage, await addStickers(storage, 1));
    const style = {
      locked: true,
      filter: 'neon',
      outlineColor: '#FFFFFF',
      outlineWidth: 4,
    } as const;

    await savePlacements(board.id, [{ ...board.placements[0], ...style }]);

    expect(await getBoard(storage, board.id)).toMatchObject({ placements: [style] });
  });

  test('omits the placement of a sticker that was just deleted', async () => {
    const [deleted, kept] = await addStickers(storage, 2);
    const board = await addBoard(storage, [deleted, kept]);
    await deleteStickers(storage, [deleted.id]);

    const savedBoard = await savePlacements(
      board.id,
      board.placements.map((placement) => ({ ...placement, x: 0.1 })),
    );

    expect(savedBoard).toMatchObject({ placements: [{ stickerId: kept.id, x: 0.1 }] });
  });

  test('changes nothing if the content is equal', async () => {
    const board = await addPhotoBoard(storage, await addStickers(storage, 2));
    jest.advanceTimersByTime(1000);

    expect(await saveBoardContent(storage, { boardId: board.id, content: board })).toEqual(board);
  });

  test('keeps a replaced photo, which undo may need', async () => {
    const board = await addPhotoBoard(storage);

    await savePlacements(board.id, []);

    expect(await readDocument(storage, board.background.photoPath)).toBe('photo');
  });

  test('resolves with null for a deleted board', async () => {
    expect(await savePlacements('deleted', [])).toBeNull();
  });

  test('accepts 200 placements and rejects 201', async () => {
    const [{ id: stickerId }] = await addStickers(storage, 1);
    const { id } = await addBoard(storage);
    const placements = Array.from({ length: 201 }, (_, z) =>
      buildPlacement({ id: `p${z}`, stickerId, z }),
    );

    expect(await savePlacements(id, placements.slice(1))).toMatchObject({ placementCount: 200 });
    await expect(savePlacements(id, placements)).rejects.toThrow('at most 200 items, got 201');
  });
});

describe('saveSnapshot', () => {
  test('makes the snapshot current without changing updatedAt', async () => {
    const board = await addBoard(storage);
    jest.advanceTimersByTime(1000);

    await saveSnapshotText(board.id, board.contentRevision, 'new');

    expect(await getBoard(storage, board.id)).toMatchObject({
      isSnapshotStale: false,
      updatedAt: '2027-01-01T00:00:00.000Z',
    });
  });

  test('deletes the previous file', async () => {
    const board = await addPhotoBoard(storage);

    await saveSnapshotText(board.id, board.contentRevision, 'new');

    expect(listDocumentPaths(services.files)).not.toContain(board.snapshotPath);
  });

  test('a snapshot of earlier content stays stale', async () => {
    const board = await addBoard(storage, await addStickers(storage, 1));
    await savePlacements(board.id, []);

    await saveSnapshotText(board.id, board.contentRevision, 'earlier');

    expect(await getBoard(storage, board.id)).toMatchObject({ isSnapshotStale: true });
  });

  test('a snapshot of earlier content does not replace a later one', async () => {
    const board = await addPhotoBoard(storage);

    await saveSnapshotText(board.id, board.contentRevision - 1, 'earlier');

    expect(await getBoard(storage, board.id)).toEqual(board);
  });

  test('writes no file for a deleted board', async () => {
    await saveSnapshotText('deleted', 0, 'new');

    expect(listDocumentPaths(services.files)).toEqual([]);
  });
});
