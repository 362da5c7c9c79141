import { unzipSync } from 'fflate';
import { createHash } from 'node:crypto';

import {
  buildTask,
  createBackupBytes,
  openPopulatedApp,
  parseJsonEntry,
} from '../../../test/backupHelpers';
import { listCachePaths } from '../../../test/storageHelpers';
import type { BackupManifest } from '../../domain/backupManifest';
import { deleteStickers } from '../stickerRepository';
import { createBackup } from './createBackup';

let app: Awaited<ReturnType<typeof openPopulatedApp>>;

beforeEach(async () => {
  app = await openPopulatedApp();
});

function backUpApp(task = buildTask()) {
  return createBackup(app.storage, app.services.archiver, task);
}

test('the manifest gives the size and SHA-256 of every other entry', async () => {
  const entries = unzipSync(await createBackupBytes(app));

  const manifest = parseJsonEntry<BackupManifest>(entries, 'manifest.json');
  const expectedFiles = Object.entries(entries)
    .filter(([path]) => path !== 'manifest.json')
    .map(([path, content]) => ({
      path,
      sizeBytes: content.length,
      sha256: createHash('sha256').update(content).digest('hex'),
    }));
  expect(expectedFiles).toHaveLength(7);
  expect(manifest).toMatchObject({
    format: 'sticker-board-backup',
    version: 1,
    files: expectedFiles,
  });
});

test('only the dated archive remains in the cache', async () => {
  await backUpApp();

  expect(listCachePaths(app.services.files)).toEqual([
    expect.stringMatching(/\/sticker-board-backup-\d{4}-\d\d-\d\d\.zip$/),
  ]);
});

test('progress rises to 1 and never falls', async () => {
  const fractions: number[] = [];

  await backUpApp(buildTask({ onProgress: (fraction) => fractions.push(fraction) }));

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('a deletion requested during the backup does not affect it', async () => {
  const backup = backUpApp();
  await deleteStickers(app.storage, [app.stickers[0].id]);

  expect(await backup).toMatchObject({ stickerCount: 2 });
});

test.each([0, 0.4, 0.7, 1])(
  'cancelling at progress %d leaves no temporary file',
  async (threshold) => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= threshold && controller.abort();

    await expect(backUpApp({ signal: controller.signal, onProgress })).rejects.toMatchObject({
      reason: 'cancelled',
    });

    expect(listCachePaths(app.services.files)).toEqual([]);
  },
);

test('too little free space is reported before any file is written', async () => {
  jest.spyOn(app.services.files, 'getAvailableBytes').mockResolvedValue(100);
  const writeFile = jest.spyOn(app.services.files, 'writeFile');

  await expect(backUpApp()).rejects.toMatchObject({ reason: 'notEnoughStorage' });

  expect(writeFile).not.toHaveBeenCalled();
});

test('a missing image is reported as the cause', async () => {
  const { files } = app.services;
  await files.deleteFile(files.getDocumentUri(app.stickers[0].imagePath));

  await expect(backUpApp()).rejects.toMatchObject({ reason: 'missingImage' });
});
