import type { EncodedCutout, Sticker, StickerDetails } from '../src/domain/sticker';
import { saveBoardContent } from '../src/storage/boardContent';
import { saveSnapshot, storeBackgroundPhoto } from '../src/storage/boardImages';
import { createBoard, getBoard } from '../src/storage/boardRepository';
import { saveEntitlement } from '../src/storage/entitlementRepository';
import { openStorage } from '../src/storage/openStorage';
import { createStickers } from '../src/storage/stickerRepository';
import type { Storage } from '../src/storage/storage';
import { buildPlacement } from './builders';
import type { FakeServices } from './createFakeServices';
import type { FakeFileStore } from './fakes/FakeFileStore';

const TABLE_NAMES = ['stickers', 'boards', 'placements', 'settings', 'entitlement'];

/** Stops the clock until `jest.useRealTimers`. The storage queue needs real microtasks. */
export function freezeClock(isoTime: string): void {
  jest.useFakeTimers({ now: new Date(isoTime), doNotFake: ['queueMicrotask', 'nextTick'] });
}

export function encodeText(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text));
}

/** Storage never decodes images, so the files contain recognisable text. */
export function buildCutout(label = 'cutout'): EncodedCutout {
  return {
    pngBytes: encodeText(`${label} image`),
    thumbnailBytes: encodeText(`${label} thumbnail`),
    width: 120,
    height: 80,
  };
}

export async function openTestStorage(services: Parameters<typeof openStorage>[0]) {
  const result = await openStorage(services);
  if (result.status !== 'opened') throw new Error(`status must be opened, got ${result.status}`);
  return result.storage;
}

export function grantPro(storage: Storage, expiresAt = '2999-01-01T00:00:00.000Z'): Promise<void> {
  return saveEntitlement(storage, { isPro: true, expiresAt, lastVerifiedAt: expiresAt });
}

/** Creates the given number of stickers, or one for each set of details. */
export async function addStickers(storage: Storage, request: number | Partial<StickerDetails>[]) {
  const detailsList = Array.isArray(request)
    ? request
    : Array.from({ length: request }, () => ({}));
  const { savedStickers } = await createStickers(
    storage,
    detailsList.map((details, index) => ({
      cutout: buildCutout(`sticker ${index}`),
      source: 'camera',
      details,
    })),
  );
  return savedStickers;
}

/** Creates a board with one placement of each sticker. */
export async function addBoard(storage: Storage, stickers: Sticker[] = [], title = 'Board') {
  const { id: boardId, background } = await createBoard(storage, { title, aspect: '3:4' });
  const placements = stickers.map(({ id }, z) =>
    buildPlacement({ id: storage.createId(), boardId, stickerId: id, z }),
  );
  return (await saveBoardContent(storage, { boardId, content: { background, placements } }))!;
}

/** Creates a board that also has a background photo and a current snapshot. */
export async function addPhotoBoard(storage: Storage, stickers: Sticker[] = [], title = 'Board') {
  const { id: boardId, placements } = await addBoard(storage, stickers, title);
  const photoUri = storage.files.getCacheUri('photo.jpg');
  await storage.files.writeFile(photoUri, 'photo');
  const photoPath = await storeBackgroundPhoto(storage, photoUri);
  await storage.files.deleteFile(photoUri);
  const background = { kind: 'photo', color: '#FFFFFF', patternId: null, photoPath } as const;
  const board = await saveBoardContent(storage, { boardId, content: { background, placements } });
  const { contentRevision } = board!;
  await saveSnapshot(storage, { boardId, contentRevision, pngBytes: encodeText('snapshot') });
  return (await getBoard(storage, boardId))!;
}

export function readDocument(storage: Storage, path: string | null): Promise<string> {
  return storage.files.readText(storage.files.getDocumentUri(String(path)));
}

export function listDocumentPaths(files: FakeFileStore): string[] {
  return files.listPaths(files.getDocumentUri('')).sort();
}

export function listCachePaths(files: FakeFileStore): string[] {
  return files.listPaths(files.getCacheUri('')).sort();
}

/** Returns every row and the digest of every persistent file. */
export async function readPersistentState(services: Pick<FakeServices, 'openDatabase' | 'files'>) {
  const { files } = services;
  const database = await services.openDatabase();
  const state: Record<string, unknown> = {};
  for (const tableName of TABLE_NAMES) {
    state[tableName] = await database.selectRows(`SELECT * FROM ${tableName}`);
  }
  for (const path of listDocumentPaths(files)) {
    state[path] = await files.computeSha256(files.getDocumentUri(path));
  }
  return state;
}
