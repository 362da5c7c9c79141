import { toUint8Array } from 'js-base64';

import { FakeFileStore } from '../../test/fakes/FakeFileStore';
import { createDisc, readPngPixels, storeSticker } from '../../test/renderingHelpers';
import { renderPatternSwatch, renderStickerPreview } from './previews';

function readDataUriPixels(dataUri: string) {
  return readPngPixels(toUint8Array(dataUri.replace('data:image/png;base64,', '')));
}

test('a sticker preview fits the widest outline', async () => {
  const files = new FakeFileStore();
  const sticker = await storeSticker(files, createDisc('#0000FF'));
  const style = { filter: 'none', outlineColor: '#F0433A', outlineWidth: 12 } as const;

  const { getPixel } = readDataUriPixels(await renderStickerPreview(files, sticker, style, 100));

  expect([getPixel(50, 0)[3], getPixel(50, 10), getPixel(50, 50)]).toEqual([
    0,
    [240, 67, 58, 255],
    [0, 0, 255, 255],
  ]);
});

test('a pattern swatch has the requested size and tint', () => {
  const { width, height, getPixel } = readDataUriPixels(
    renderPatternSwatch('stripes', '#A9D8F5', { widthPx: 48, heightPx: 40 }),
  );

  expect([width, height, getPixel(0, 0)]).toEqual([48, 40, [169, 216, 245, 255]]);
});
