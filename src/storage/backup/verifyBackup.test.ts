import { mapKeys } from 'es-toolkit';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import {
  createBackupBytes,
  editCollection,
  editEntries,
  editManifest,
  openEmptyApp,
  openPopulatedApp,
  replaceCollectionText,
  restoreBackupBytes,
  type TestApp,
} from '../../../test/backupHelpers';
import {
  encodeText,
  listCachePaths,
  listDocumentPaths,
  readPersistentState,
} from '../../../test/storageHelpers';
import type { Sticker } from '../../domain/sticker';
import { listBoards } from '../boardRepository';
import { listStickers } from '../stickerRepository';
import { BackupError } from './backupError';

let bytes: Uint8Array;
let expectedStickers: Sticker[];
let imagePath: string;
let emptyState: unknown;
let target: TestApp;

beforeAll(async () => {
  const source = await openPopulatedApp();
  bytes = await createBackupBytes(source);
  expectedStickers = await listStickers(source.storage);
  imagePath = expectedStickers[0].imagePath;
  emptyState = await readPersistentState((await openEmptyApp()).services);
});

beforeEach(async () => {
  target = await openEmptyApp();
});

function readEntryText(path: string): string {
  return Buffer.from(unzipSync(bytes)[path]).toString();
}

function replaceEntry(path: string, text: string): Uint8Array {
  return editEntries(bytes, (entries) => (entries[path] = encodeText(text)));
}

function nestEntries(prefix: string): Uint8Array {
  return zipSync(mapKeys(unzipSync(bytes), (_content, path) => prefix + path));
}

async function expectUnchanged({ services }: TestApp) {
  expect(await readPersistentState(services)).toEqual(emptyState);
  expect(listCachePaths(services.files)).toEqual([]);
}

describe('ordinary variations', () => {
  test.each<[string, () => Uint8Array]>([
    ['deflated entries', () => zipSync(unzipSync(bytes), { level: 9 })],
    ['an enclosing directory', () => nestEntries('バックアップ 2027/')],
    ['unlisted entries', () => replaceEntry('__MACOSX/._manifest.json', 'metadata')],
    [
      'a byte-order mark',
      () => replaceEntry('manifest.json', `\uFEFF${readEntryText('manifest.json')}`),
    ],
    [
      'CRLF',
      () => replaceCollectionText(bytes, readEntryText('collection.json').replaceAll('\n', '\r\n')),
    ],
    [
      'unknown keys',
      () => editCollection(bytes, ({ stickers }) => Object.assign(stickers[0], { rating: 5 })),
    ],
  ])('a backup with %s gives the same stickers', async (_description, createVariation) => {
    await restoreBackupBytes(target, createVariation());

    expect(await listStickers(target.storage)).toEqual(expectedStickers);
  });

  test('a content URI reaches the archiver as a file URI', async () => {
    const listEntries = jest.spyOn(target.services.archiver, 'listEntries');

    await restoreBackupBytes(target, bytes, { uri: 'content://downloads/42' });

    expect(listEntries).toHaveBeenCalledWith(expect.stringMatching(/^file:/));
  });
});

describe('invalid files', () => {
  test.each<[string, string, () => Uint8Array]>([
    ['an empty file', 'unreadableArchive', () => new Uint8Array()],
    ['a truncated archive', 'unreadableArchive', () => bytes.slice(0, bytes.length / 2)],
    ['a JSON file', 'unreadableArchive', () => encodeText('{"version":1,"stickers":[]}')],
    ['an archive without a manifest', 'notBackup', () => zipSync({ 'a.txt': encodeText('a') })],
    ["another app's manifest", 'notBackup', () => replaceEntry('manifest.json', '{"version":1}')],
    ['entries in the parent directory', 'notBackup', () => nestEntries('../')],
    [
      'a newer version',
      'newerVersion',
      () => replaceEntry('manifest.json', '{"format":"sticker-board-backup","version":2}'),
    ],
    ['a manifest that is not JSON', 'damaged', () => replaceEntry('manifest.json', '{"format"')],
    [
      'a missing image',
      'damaged',
      () => editEntries(bytes, (entries) => Reflect.deleteProperty(entries, imagePath)),
    ],
    ['an altered image of equal size', 'damaged', () => replaceEntry(imagePath, 'sticker X image')],
    ['an unlisted image', 'damaged', () => editManifest(bytes, ({ files }) => files.pop())],
    [
      'a manifest path outside the archive',
      'damaged',
      () => editManifest(bytes, ({ files }) => files.push({ ...files[1], path: '../a.png' })),
    ],
    [
      'an id that is a path',
      'damaged',
      () => editCollection(bytes, ({ stickers }) => stickers.push({ ...stickers[0], id: '../a' })),
    ],
    [
      'a duplicate id',
      'damaged',
      () => editCollection(bytes, ({ stickers }) => stickers.push(stickers[0])),
    ],
    [
      'a placement without its sticker',
      'damaged',
      () => editCollection(bytes, ({ stickers }) => stickers.pop()),
    ],
  ])('%s is refused as %s and changes nothing', async (_description, reason, createFile) => {
    await expect(restoreBackupBytes(target, createFile())).rejects.toMatchObject({ reason });

    await expectUnchanged(target);
  });
});

describe('extraction', () => {
  function spyOnExtractedPaths() {
    const extractEntries = jest.spyOn(target.services.archiver, 'extractEntries');
    return () => extractEntries.mock.calls.flatMap(([, entryPaths]) => entryPaths);
  }

  test('skips entries that the manifest does not name', async () => {
    const getExtractedPaths = spyOnExtractedPaths();

    await restoreBackupBytes(target, replaceEntry('stickers/extra.png', 'extra'));

    expect(getExtractedPaths()).not.toContain('stickers/extra.png');
  });

  test('does not start if an entry is larger than the manifest states', async () => {
    const getExtractedPaths = spyOnExtractedPaths();

    await expect(
      restoreBackupBytes(target, replaceEntry(imagePath, 'x'.repeat(1e6))),
    ).rejects.toMatchObject({ reason: 'damaged' });

    expect(getExtractedPaths()).toEqual(['manifest.json']);
  });

  test('does not start if the entries exceed the free space', async () => {
    const getExtractedPaths = spyOnExtractedPaths();
    const manifestBytes = readEntryText('manifest.json').length;
    jest.spyOn(target.services.files, 'getAvailableBytes').mockResolvedValue(manifestBytes);

    await expect(restoreBackupBytes(target, bytes)).rejects.toMatchObject({
      reason: 'notEnoughStorage',
    });

    expect(getExtractedPaths()).toEqual(['manifest.json']);
  });
});

describe('any mutation restores wholly or is refused as a bad file', () => {
  async function expectWholeOrRefused(mutatedBytes: Uint8Array) {
    const app = await openEmptyApp();
    try {
      await restoreBackupBytes(app, mutatedBytes);
    } catch (error) {
      expect(error).toBeInstanceOf(BackupError);
      expect(error).not.toMatchObject({ reason: 'notEnoughStorage' });
      return expectUnchanged(app);
    }
    const stickers = await listStickers(app.storage);
    const boards = await listBoards(app.storage);
    const referencedPaths = [
      ...stickers.flatMap((sticker) => [sticker.imagePath, sticker.thumbPath]),
      ...boards.flatMap((board) => [board.background.photoPath, board.snapshotPath]),
    ];
    expect(stickers).toHaveLength(2);
    expect(listDocumentPaths(app.services.files)).toEqual(referencedPaths.filter(Boolean).sort());
  }

  /** Returns the JSON entry with the value at the depth-first position `index` replaced. */
  function replaceJsonValue(path: string, index: number, replacement: unknown): string {
    const text = readEntryText(path);
    let valueCount = 0;
    JSON.parse(text, () => valueCount++);
    let position = 0;
    return JSON.stringify(JSON.parse(text), (_key, value: unknown) =>
      position++ === index % valueCount ? replacement : value,
    );
  }

  const replacements = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom('', -1, 1e300, '../a.png', '2027-02-31', '2027-01-01T00:00:00+25:00'),
  );

  test('a changed byte', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(255), (index, byte) =>
        expectWholeOrRefused(bytes.with(index % bytes.length, byte)),
      ),
    ));

  test('a truncation', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(bytes.length), (length) =>
        expectWholeOrRefused(bytes.slice(0, length)),
      ),
    ));

  test('a changed value in the manifest', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), replacements, (index, value) =>
        expectWholeOrRefused(
          replaceEntry('manifest.json', replaceJsonValue('manifest.json', index, value)),
        ),
      ),
    ));

  test('a changed value in the collection, with a matching digest', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), replacements, (index, value) =>
        expectWholeOrRefused(
          replaceCollectionText(bytes, replaceJsonValue('collection.json', index, value)),
        ),
      ),
    ));
});
