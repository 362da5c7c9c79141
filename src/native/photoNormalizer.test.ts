import { ImageManipulator } from 'expo-image-manipulator';

import { disk, resetDisk } from '../../test/library-mocks/expoFileSystem';
import { photoNormalizer } from './photoNormalizer';

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../test/library-mocks/expoFileSystem'),
);
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
}));

// The iOS picker gives this extension to every format.
const PHOTO_URI = 'file:///tmp/picked.jpg';
const JPEG_HEADER = '\xFF\xD8\xFF\xE1';

function normalizeFile(header: string) {
  disk.files.set(PHOTO_URI, Buffer.from(header, 'latin1'));
  return photoNormalizer.normalizePhoto(PHOTO_URI, 4096);
}

beforeEach(() => {
  resetDisk();
  jest.clearAllMocks();
  mockContext.renderAsync.mockResolvedValue(mockImage);
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///app/cache/a', width: 4096, height: 3072 });
});

test.each([
  ['a JPEG', 'jpeg', JPEG_HEADER],
  ['a camera HEIC with a gain map', 'jpeg', '\0\0\0\x18ftypheic auxC urn:com:apple:photo:2020:aux'],
  ['a HEIC with a depth map', 'jpeg', '\0\0\0\x18ftypheic auxC urn:mpeg:hevc:2015:auxid:2'],
  ['a simple lossy WebP', 'jpeg', 'RIFF\0\0\0\0WEBPVP8 '],
  ['a PNG', 'png', '\x89PNG\r\n\x1A\n'],
  ['a GIF', 'png', 'GIF89a'],
  ['an extended WebP', 'png', 'RIFF\0\0\0\0WEBPVP8X'],
  ['a lossless WebP', 'png', 'RIFF\0\0\0\0WEBPVP8L'],
  ['a HEIC with alpha', 'png', '\0\0\0\x18ftypheic auxC urn:mpeg:hevc:2015:auxid:1'],
  ['an AVIF with alpha', 'png', '\0\0\0\x18ftypavif urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'],
])('%s is saved as %s', async (_description, format, header) => {
  await normalizeFile(header);

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

test('the size limit applies while decoding', async () => {
  await normalizeFile(JPEG_HEADER);

  expect(jest.mocked(ImageManipulator).manipulate.mock.calls).toEqual([
    [PHOTO_URI, { maxWidth: 4096, maxHeight: 4096 }],
  ]);
});

test('the result describes the saved file', async () => {
  expect(await normalizeFile(JPEG_HEADER)).toEqual({
    status: 'normalized',
    photo: { uri: 'file:///app/cache/a', widthPx: 4096, heightPx: 3072 },
  });
});

test('the native bitmaps are released', async () => {
  await normalizeFile(JPEG_HEADER);

  expect(mockContext.release).toHaveBeenCalledTimes(1);
  expect(mockImage.release).toHaveBeenCalledTimes(1);
});

test('a file that does not decode is unreadable', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  expect(await normalizeFile('')).toEqual({ status: 'unreadable' });
});

test('a missing file is unreadable', async () => {
  expect(await photoNormalizer.normalizePhoto(PHOTO_URI, 4096)).toEqual({ status: 'unreadable' });
});

test('a failed write rejects', async () => {
  mockImage.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(normalizeFile(JPEG_HEADER)).rejects.toThrow('No space left on device');
});
