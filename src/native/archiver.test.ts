import { delay } from 'es-toolkit';
import * as zipLibrary from 'react-native-zip-archive';

import { disk, resetDisk } from '../../test/library-mocks/expoFileSystem';
import { archiver } from './archiver';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../test/library-mocks/expoFileSystem'),
);
jest.mock('react-native-zip-archive');

const { cancel, listContents, subscribe, unzip, zip } = jest.mocked(zipLibrary);
const ARCHIVE_URI = 'file:///app/cache/output/My%20backup.zip';
const DIRECTORY_URI = 'file:///app/cache/staging';
const removeSubscription = jest.fn();

function buildOptions(controller = new AbortController()) {
  return { signal: controller.signal, onProgress: jest.fn() };
}

beforeEach(() => {
  resetDisk();
  jest.clearAllMocks();
  zip.mockResolvedValue('');
  subscribe.mockReturnValue({ remove: removeSubscription });
});

test('createArchive passes unescaped paths and no compression', async () => {
  await archiver.createArchive(DIRECTORY_URI, ARCHIVE_URI, buildOptions());

  expect(zip).toHaveBeenCalledWith('/app/cache/staging', '/app/cache/output/My backup.zip', 0);
});

test('createArchive deletes an existing archive, to which Android would append', async () => {
  disk.files.set(ARCHIVE_URI, Uint8Array.of(1));

  await archiver.createArchive(DIRECTORY_URI, ARCHIVE_URI, buildOptions());

  expect(disk.files.has(ARCHIVE_URI)).toBe(false);
});

test('progress is reported until the operation ends', async () => {
  const options = buildOptions();
  zip.mockImplementation(() => {
    subscribe.mock.lastCall?.[0]({ progress: 0.5, filePath: '' });
    return Promise.resolve('');
  });

  await archiver.createArchive(DIRECTORY_URI, ARCHIVE_URI, options);

  expect(options.onProgress.mock.calls).toEqual([[0.5]]);
  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

test('an abort rejects only after the native operation has stopped', async () => {
  const controller = new AbortController();
  let hasStopped = false;
  zip.mockImplementation(async () => {
    controller.abort();
    await delay(10);
    hasStopped = true;
    return '';
  });

  const result = archiver.createArchive(DIRECTORY_URI, ARCHIVE_URI, buildOptions(controller));

  await expect(result).rejects.toThrow('aborted');
  expect(cancel).toHaveBeenCalledTimes(1);
  expect(hasStopped).toBe(true);
});

test('an aborted signal starts no operation', async () => {
  const controller = new AbortController();
  controller.abort();

  const result = archiver.createArchive(DIRECTORY_URI, ARCHIVE_URI, buildOptions(controller));

  await expect(result).rejects.toThrow('aborted');
  expect(zip).not.toHaveBeenCalled();
});

test('listEntries omits directories', async () => {
  const entry = { compressedSize: 1, isEncrypted: false };
  listContents.mockResolvedValue([
    { ...entry, path: 'stickers/', size: 0, isDirectory: true },
    { ...entry, path: 'stickers/a.png', size: 7, isDirectory: false },
  ]);

  expect(await archiver.listEntries(ARCHIVE_URI)).toEqual([
    { path: 'stickers/a.png', sizeBytes: 7 },
  ]);
});

test('a content URI is rejected', async () => {
  await expect(archiver.listEntries('content://downloads/1')).rejects.toThrow('file: URI');
});

function mockEntries(paths: string[]) {
  const entry = { size: 1, compressedSize: 1, isDirectory: false, isEncrypted: false };
  listContents.mockResolvedValue(paths.map((path) => ({ ...entry, path })));
}

test('extractEntries passes no selection if every entry is named', async () => {
  mockEntries(['manifest.json']);

  await archiver.extractEntries(ARCHIVE_URI, ['manifest.json'], DIRECTORY_URI, buildOptions());

  expect(unzip.mock.calls).toEqual([
    ['/app/cache/output/My backup.zip', '/app/cache/staging', undefined],
  ]);
});

test('extractEntries extracts only the named entries', async () => {
  mockEntries(['manifest.json', 'stickers/a.png']);

  await archiver.extractEntries(ARCHIVE_URI, ['manifest.json'], DIRECTORY_URI, buildOptions());

  expect(unzip).toHaveBeenCalledWith('/app/cache/output/My backup.zip', '/app/cache/staging', [
    'manifest.json',
  ]);
});

test('an empty selection extracts nothing', async () => {
  await archiver.extractEntries(ARCHIVE_URI, [], DIRECTORY_URI, buildOptions());

  expect(unzip).not.toHaveBeenCalled();
});
