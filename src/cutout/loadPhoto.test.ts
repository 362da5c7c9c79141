import { PNG } from 'pngjs';
import { ImageFormat, Skia } from 'react-native-skia';

import { createFakeServices } from '../../test/createFakeServices';
import { buildImage, encodeJpeg } from '../../test/cutoutHelpers';
import { readSample } from '../../test/samples';
import { encodePng, getImageSize, readRgbaPixels } from '../rendering/skiaImage';
import { loadPhoto, releasePhoto, type LoadPhotoResult } from './loadPhoto';

const SOURCE_URI = 'file:///picker/source';

async function loadBytes(bytes: Uint8Array) {
  const services = createFakeServices();
  await services.files.writeFile(SOURCE_URI, bytes);
  const result = await loadPhoto(services, SOURCE_URI);
  return { services, result, listUris: () => [...services.files.contentByUri.keys()] };
}

function getPhoto(result: LoadPhotoResult) {
  if (result.status !== 'loaded') throw new Error(`Expected a photo, got ${result.status}`);
  return result.photo;
}

const buildJpeg = () => encodeJpeg(buildImage(40, 30, 'red'));

function encodeGreyscalePng(width: number, height: number, level: number): Uint8Array {
  const image = new PNG({ width, height });
  image.data.fill(Uint8Array.of(level, level, level, 255));
  return PNG.sync.write(image, { colorType: 0 });
}

/** Inserts an APP1 segment that holds a complete JPEG, as an EXIF thumbnail does. */
function insertThumbnail(jpeg: Uint8Array) {
  const thumbnail = buildJpeg();
  const length = thumbnail.length + 2;
  const header = Buffer.from([0xff, 0xe1, length >> 8, length & 0xff]);
  return Buffer.concat([jpeg.subarray(0, 2), header, thumbnail, jpeg.subarray(2)]);
}

test.each([
  ['a zero-byte file', () => new Uint8Array()],
  ['a text file', () => Buffer.from('not an image')],
  ['a JPEG that is corrupt between its start and end markers', () => buildJpeg().fill(7, 2, -2)],
  ['a truncated JPEG', () => readSample('photos/desk-single.jpg').subarray(0, 90_000)],
  [
    'a truncated JPEG with an intact thumbnail',
    () => insertThumbnail(readSample('photos/desk-single.jpg')).subarray(0, 90_000),
  ],
  ['a truncated PNG', () => readSample('stickers/daisy.png').subarray(0, 30_000)],
])('%s is unreadable and leaves no file', async (_, buildBytes) => {
  const { result, listUris } = await loadBytes(buildBytes());

  expect(result).toEqual({ status: 'unreadable' });
  expect(listUris()).toEqual([SOURCE_URI]);
});

test('a 1 × 1 image is too small and leaves no file', async () => {
  const { result, listUris } = await loadBytes(encodePng(buildImage(1, 1, 'red')));

  expect(result).toEqual({ status: 'tooSmall' });
  expect(listUris()).toEqual([SOURCE_URI]);
});

test('a JPEG with data after its end marker loads', async () => {
  const { result } = await loadBytes(Buffer.concat([buildJpeg(), Buffer.alloc(500, 0xd9)]));

  expect(getImageSize(getPhoto(result).image)).toEqual({ widthPx: 40, heightPx: 30 });
});

test('a panorama is limited to 4096 px', async () => {
  const panorama = Skia.Surface.Make(8192, 200)!.makeImageSnapshot();

  const { result } = await loadBytes(encodeJpeg(panorama));

  expect(getImageSize(getPhoto(result).image)).toEqual({ widthPx: 4096, heightPx: 100 });
});

test('releasePhoto deletes the normalised file and keeps the source', async () => {
  const { services, result, listUris } = await loadBytes(buildJpeg());

  releasePhoto(services, getPhoto(result));

  expect(listUris()).toEqual([SOURCE_URI]);
});

test.each([
  ['WebP', () => buildImage(40, 30, 'gray').encodeToBytes(ImageFormat.WEBP, 100)],
  ['a greyscale PNG', () => encodeGreyscalePng(40, 30, 128)],
])('%s gives the same pixels as a JPEG', async (_, buildBytes) => {
  const readPixels = async (bytes: Uint8Array) =>
    readRgbaPixels(getPhoto((await loadBytes(bytes)).result).image);

  expect(await readPixels(buildBytes())).toEqual(
    await readPixels(encodeJpeg(buildImage(40, 30, 'gray'))),
  );
});
