import { range } from 'es-toolkit';

import { readPixels } from '../../test/renderingHelpers';
import { readSample } from '../../test/samples';
import { createImageFromRgba, decodeImage, encodePng, resizeImage } from './skiaImage';

test('decodeImage rejects bytes that are not an image', () => {
  expect(() => decodeImage(new Uint8Array(64))).toThrow('not a supported image');
});

test('decodeImage rejects a truncated PNG', () => {
  expect(() => decodeImage(readSample('stickers/daisy.png').slice(0, 4000))).toThrow('truncated');
});

test('resizeImage averages fine detail instead of aliasing', () => {
  const pixels = range(64 * 64).flatMap((index) =>
    index % 4 === 0 ? [255, 0, 0, 255] : [0, 0, 0, 255],
  );
  const stripes = createImageFromRgba(new Uint8Array(pixels), { widthPx: 64, heightPx: 64 });

  const [red] = readPixels(resizeImage(stripes, { widthPx: 4, heightPx: 4 })).getPixel(1, 1);

  expect(Math.abs(red - 64)).toBeLessThanOrEqual(1);
});

test('resizing a decoded PNG leaves no dark fringe beside transparent pixels', () => {
  const pixels = new Uint8Array([255, 255, 255, 255, 0, 0, 0, 0]);
  const pngBytes = encodePng(createImageFromRgba(pixels, { widthPx: 2, heightPx: 1 }));

  const resized = resizeImage(decodeImage(pngBytes), { widthPx: 8, heightPx: 1 });

  expect(readPixels(resized).getPixel(4, 0).slice(0, 3)).toEqual([255, 255, 255]);
});
