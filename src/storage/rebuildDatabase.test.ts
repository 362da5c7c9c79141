import { createBackupBytes, openEmptyApp, restoreBackupBytes } from '../../test/backupHelpers';
import { createFakeServices } from '../../test/createFakeServices';
import { readSample } from '../../test/samples';
import { seedCollection } from '../../test/seedCollection';
import { listDocumentPaths, openTestStorage } from '../../test/storageHelpers';
import { injectWriteFault } from '../../test/writeFaults';
import { openStorage } from './openStorage';
import { rebuildDatabase } from './rebuildDatabase';
import { listStickers } from './stickerRepository';

/** Returns a phone that has the images of one sticker and an empty database. */
async function loseDatabase() {
  const original = await openEmptyApp();
  const seed = { stickers: [{ name: 'Daisy' }] };
  const [sticker] = (await seedCollection(original.services, seed, readSample)).stickers;
  const backupBytes = await createBackupBytes(original);
  const services = { ...createFakeServices(), files: original.services.files };
  services.archiver = original.services.archiver;
  return { services, sticker, backupBytes };
}

test('each image becomes a sticker without details', async () => {
  const { services, sticker } = await loseDatabase();

  await rebuildDatabase(services);

  const { id, width, height } = sticker;
  expect(await listStickers(await openTestStorage(services))).toMatchObject([
    { id, width, height, name: '' },
  ]);
});

test('a missing thumbnail is replaced', async () => {
  const { services, sticker } = await loseDatabase();
  await services.files.deleteFile(services.files.getDocumentUri(sticker.thumbPath));

  await rebuildDatabase(services);

  expect(listDocumentPaths(services.files)).toEqual([sticker.imagePath, sticker.thumbPath]);
});

test('a file that is not a PNG is left out', async () => {
  const { services } = await loseDatabase();
  await services.files.writeFile(services.files.getDocumentUri('stickers/partial.png'), 'PN');

  await rebuildDatabase(services);

  expect(await listStickers(await openTestStorage(services))).toHaveLength(1);
});

test('restoring a backup afterwards brings the details back', async () => {
  const { services, backupBytes } = await loseDatabase();
  await rebuildDatabase(services);
  const storage = await openTestStorage(services);

  await restoreBackupBytes({ services, storage }, backupBytes);

  expect(await listStickers(storage)).toMatchObject([{ name: 'Daisy' }]);
});

test.each([0, 1, 2, 3])('termination at write %i loses no image', async (faultIndex) => {
  const { services } = await loseDatabase();
  const fault = await injectWriteFault(services, 'termination', faultIndex);

  void rebuildDatabase(services);
  await fault.termination;
  await fault.endProcess();

  expect(await openStorage(services)).toEqual({ status: 'missingDatabase' });
  expect(listDocumentPaths(services.files)).toHaveLength(2);
});
