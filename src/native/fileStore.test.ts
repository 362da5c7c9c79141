import logoAsset from '../../assets/illustrations/logo.png';
import { disk, resetDisk } from '../../test/library-mocks/expoFileSystem';
import { fileStore } from './fileStore';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../test/library-mocks/expoFileSystem'),
);
jest.mock('expo-asset', () => jest.requireActual<object>('../../test/library-mocks/expoAsset'));

const FILE_URI = 'file:///app/documents/stickers/a.png';
const CONTENT_URI = 'content://com.whatsapp.provider.media/item/42';

beforeEach(resetDisk);

test('a relative path resolves below the document directory, with special characters escaped', () => {
  expect(fileStore.getDocumentUri('boards/50% #1.png')).toBe(
    'file:///app/documents/boards/50%25%20%231.png',
  );
});

test('writeFile creates missing parent directories', async () => {
  await fileStore.writeFile(FILE_URI, 'ねこ');

  expect(await fileStore.readText(FILE_URI)).toBe('ねこ');
});

test('writeFile rejects if a full disk truncates the file', async () => {
  disk.availableBytes = 2;

  await expect(fileStore.writeFile(FILE_URI, Uint8Array.of(1, 2, 3))).rejects.toThrow(
    'Wrote 2 of 3 bytes',
  );
});

test('copyFile reads a content URI without an extension', async () => {
  disk.files.set(CONTENT_URI, Uint8Array.of(1, 2));

  await fileStore.copyFile(CONTENT_URI, FILE_URI);

  expect(await fileStore.readBytes(FILE_URI)).toEqual(Uint8Array.of(1, 2));
});

test.each(['copyFile', 'moveFile'] as const)('%s replaces the destination', async (method) => {
  await fileStore.writeFile('file:///app/cache/source', 'new');
  await fileStore.writeFile(FILE_URI, 'old');

  await fileStore[method]('file:///app/cache/source', FILE_URI);

  expect(await fileStore.readText(FILE_URI)).toBe('new');
});

test.each(['deleteFile', 'deleteDirectory'] as const)(
  '%s resolves for a missing path',
  async (method) => {
    await expect(fileStore[method]('file:///app/cache/missing')).resolves.toBeUndefined();
  },
);

test('deleteDirectory deletes nested files', async () => {
  await fileStore.writeFile(FILE_URI, 'a');

  await fileStore.deleteDirectory('file:///app/documents');

  expect(await fileStore.getFileSize(FILE_URI)).toBeNull();
});

test('listFileNames omits subdirectories', async () => {
  await fileStore.writeFile(FILE_URI, 'abc');
  await fileStore.writeFile('file:///app/documents/stickers/nested/b.png', 'b');

  expect(await fileStore.listFileNames('file:///app/documents/stickers')).toEqual(['a.png']);
});

test('listFileNames is empty for a missing directory', async () => {
  expect(await fileStore.listFileNames('file:///app/documents/missing')).toEqual([]);
});

test('getDirectorySize adds up the files', async () => {
  await fileStore.writeFile(FILE_URI, 'abc');
  await fileStore.writeFile('file:///app/documents/stickers/b.png', 'b');

  expect(await fileStore.getDirectorySize('file:///app/documents/stickers')).toBe(4);
});

test('getDirectorySize is 0 for a missing directory', async () => {
  expect(await fileStore.getDirectorySize('file:///app/documents/missing')).toBe(0);
});

test('getFileSize distinguishes an empty file from a missing one', async () => {
  await fileStore.writeFile(FILE_URI, '');

  expect(await fileStore.getFileSize(FILE_URI)).toBe(0);
  expect(await fileStore.getFileSize(CONTENT_URI)).toBeNull();
});

test('computeSha256 returns the hexadecimal digest', async () => {
  await fileStore.writeFile(FILE_URI, 'abc');

  expect(await fileStore.computeSha256(FILE_URI)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('readAsset reads an image that Android embeds as a drawable resource', async () => {
  const bytes = await fileStore.readAsset(logoAsset);

  expect(Buffer.from(bytes).toString()).toBe('logo.png');
});
