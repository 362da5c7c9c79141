import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import { Skia } from 'react-native-skia';

import { createFakeServices } from '../../../test/createFakeServices';
import {
  buildPackageText,
  createNoisePng,
  readExchangeFixture,
} from '../../../test/exchangeHelpers';
import { readSample } from '../../../test/samples';
import type { ExchangePackage } from '../../domain/exchangePackage';
import { readExchangeFile } from './readExchangeFile';

const FILE_URI = 'content://downloads/42';
const fixtureText = readExchangeFixture();
const fixture = JSON.parse(fixtureText) as ExchangePackage;

async function readContent(content: string | Uint8Array, services = createFakeServices()) {
  await services.files.writeFile(FILE_URI, content);
  return readExchangeFile(services, FILE_URI);
}

async function readStickers(content: string) {
  const result = await readContent(content);
  if (result.status !== 'read') throw new Error(`status must be read, got ${result.status}`);
  return result.stickers;
}

function changePackage(changes: object): string {
  return JSON.stringify({ ...fixture, ...changes });
}

/** Changes the last sticker, so that the valid first one must be refused with it. */
function changeSticker(changes: object): string {
  return changePackage({ stickers: [fixture.stickers[0], { ...fixture.stickers[1], ...changes }] });
}

function createWhiteStripPng(widthPx: number): Buffer {
  const image = new PNG({ width: widthPx, height: 8 });
  image.data.fill(255);
  return PNG.sync.write(image);
}

afterEach(jest.restoreAllMocks);

test('the version 1 fixture, written by another program, keeps its text', async () => {
  const stickers = await readStickers(fixtureText);

  expect(stickers.map(({ details }) => details)).toEqual([
    { name: 'Red label', shop: 'Expo Hall B', memo: '100% "rare"\nsecond line' },
    { name: 'ねこ 🐈', shop: '東京ビッグサイト', memo: '' },
  ]);
});

test('an image is trimmed to its alpha bounds plus 8 px, with transparent corners', async () => {
  const [, { cutout }] = await readStickers(fixtureText);

  const { width, height, data } = PNG.sync.read(Buffer.from(cutout.pngBytes));
  expect({ width, height, cornerAlpha: data[3] }).toEqual({
    width: 56,
    height: 36,
    cornerAlpha: 0,
  });
});

test('a 4096 px image is stored at 2048 px', async () => {
  const [{ cutout }] = await readStickers(buildPackageText([createWhiteStripPng(4096)]));

  expect(cutout.width).toBe(2048);
});

test.each([
  ['a byte-order mark', `\uFEFF${fixtureText}`],
  ['indentation and CRLF', `${JSON.stringify(fixture, null, 2)}\n`.replaceAll('\n', '\r\n')],
  [
    'another key order',
    JSON.stringify({ stickers: fixture.stickers, createdAt: fixture.createdAt, version: 1 }),
  ],
  ['an extra package key', changePackage({ sender: 'another app' })],
  ['an extra sticker key', changeSticker({ id: '../1', source: 'camera' })],
  [
    'escaped text',
    fixtureText.replace('ねこ 🐈', '\\u306d\\u3053 \\ud83d\\udc08').replaceAll('/', '\\/'),
  ],
  [
    'line-wrapped base64',
    changeSticker({ pngBase64: fixture.stickers[1].pngBase64.replace(/.{76}/g, '$&\r\n') }),
  ],
  ['a createdAt without a zone', changePackage({ createdAt: '2027-01-10 09:30:00' })],
])('%s makes no difference', async (_description, text) => {
  expect(await readStickers(text)).toEqual(await readStickers(fixtureText));
});

test.each([
  ['an empty file', ''],
  ['a truncated file', fixtureText.slice(0, -20)],
  ['a photo', readSample('photos/desk-empty.jpg')],
  ['version 2', changePackage({ version: 2 })],
  ['an invalid createdAt', changePackage({ createdAt: 'yesterday' })],
  ['no stickers', changePackage({ stickers: [] })],
  ['eleven stickers', changePackage({ stickers: Array(11).fill(fixture.stickers[0]) })],
  ['a name of 61 characters', changeSticker({ name: '猫'.repeat(61) })],
  ['a shop of 81 characters', changeSticker({ shop: '猫'.repeat(81) })],
  ['a memo of 501 characters', changeSticker({ memo: '猫'.repeat(501) })],
  ['a 4097 px image', buildPackageText([createWhiteStripPng(4097)])],
  ['invalid base64', changeSticker({ pngBase64: '%%%' })],
  ['a JPEG image', buildPackageText([readSample('photos/desk-empty.jpg')])],
  ['a truncated PNG', buildPackageText([createNoisePng(16).subarray(0, 500)])],
  ['a PNG with damaged pixel data', buildPackageText([createNoisePng(16).fill(0, 500, 510)])],
  ['a fully transparent PNG', buildPackageText([PNG.sync.write(new PNG({ width: 8, height: 8 }))])],
])('%s is unreadable', async (_description, content) => {
  expect(await readContent(content)).toEqual({ status: 'unreadable' });
});

test('a tiny PNG that declares 30,000 × 30,000 px is refused before any image is decoded', async () => {
  const image = createNoisePng(1);
  image.writeUInt32BE(30_000, 16);
  image.writeUInt32BE(30_000, 20);
  image.writeUInt32BE(crc32(image.subarray(12, 29)), 29);
  const decodeImage = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');

  const result = await readContent(buildPackageText([createNoisePng(4), image]));

  expect(result).toEqual({ status: 'unreadable' });
  expect(decodeImage).not.toHaveBeenCalled();
});

test('a file of 25 MB plus one byte is refused before it is read', async () => {
  const services = createFakeServices();
  const readBytes = jest.spyOn(services.files, 'readBytes');

  const result = await readContent(new Uint8Array(25 * 1024 * 1024 + 1), services);

  expect(result).toEqual({ status: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file of exactly 25 MB is read', async () => {
  const padding = ' '.repeat(25 * 1024 * 1024 - Buffer.byteLength(fixtureText));

  expect(await readStickers(fixtureText + padding)).toHaveLength(2);
});

test('full storage is reported as such', async () => {
  const services = createFakeServices();
  await services.files.writeFile(FILE_URI, fixtureText);
  services.files.isFull = true;

  expect(await readExchangeFile(services, FILE_URI)).toEqual({ status: 'storageFull' });
});

test('a file with mutated bytes yields its original images or nothing, and leaves no file', async () => {
  const originalBytes = Buffer.from(fixtureText);
  const expectedCutouts = (await readStickers(fixtureText)).map(({ cutout }) => cutout);
  const mutation = fc.record({
    offset: fc.nat(originalBytes.length - 1),
    deletedCount: fc.nat(3),
    inserted: fc.string({ maxLength: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(mutation, async ({ offset, deletedCount, inserted }) => {
      const services = createFakeServices();
      const bytes = Buffer.concat([
        originalBytes.subarray(0, offset),
        Buffer.from(inserted),
        originalBytes.subarray(offset + deletedCount),
      ]);

      const result = await readContent(bytes, services);

      const outcome =
        result.status === 'read' ? result.stickers.map(({ cutout }) => cutout) : result.status;
      expect([expectedCutouts, 'unreadable']).toContainEqual(outcome);
      expect([...services.files.contentByUri.keys()]).toEqual([FILE_URI]);
    }),
    { numRuns: 300 },
  );
});

test('a large file whose provider reports a size of 0 is refused', async () => {
  const services = createFakeServices();
  jest.spyOn(services.files, 'getFileSize').mockResolvedValueOnce(0);

  const result = await readContent(new Uint8Array(25 * 1024 * 1024 + 1), services);

  expect(result).toEqual({ status: 'tooLarge' });
});
