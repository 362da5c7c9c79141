import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';

import { createRandom } from '../src/domain/random';

/** Written with Python's json module and Pillow: one RGBA and one palette PNG. */
export const EXCHANGE_FIXTURE_PATH = join(__dirname, 'fixtures/exchange-v1.stickerpack');

export function readExchangeFixture(): string {
  return readFileSync(EXCHANGE_FIXTURE_PATH, 'utf8');
}

/** Returns an opaque square of random colours, which compresses worse than any photo. */
export function createNoisePng(edgePx: number, seed = 1): Buffer {
  const random = createRandom(seed);
  const image = new PNG({ width: edgePx, height: edgePx });
  const { data } = image;
  for (let index = 0; index < data.length; index++)
    data[index] = index % 4 === 3 ? 255 : random() * 256;
  return PNG.sync.write(image, { deflateLevel: 0, filterType: 0 });
}

/** Returns the text of a package with one sticker for each image, named "Gift 1" and so on. */
export function buildPackageText(images: Uint8Array[]): string {
  const stickers = images.map((image, index) => ({
    name: `Gift ${index + 1}`,
    shop: '',
    memo: '',
    pngBase64: Buffer.from(image).toString('base64'),
  }));
  return JSON.stringify({ version: 1, createdAt: '2027-01-10T00:00:00Z', stickers });
}
