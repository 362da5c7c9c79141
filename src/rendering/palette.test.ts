import { range } from 'es-toolkit';

import { extractPalette, findAccentColor } from './palette';

const STRIPE_HEIGHT_PX = 4;
const WIDTH_PX = 8;

function extractStripePalette(colors: number[][]) {
  const pixels = colors.flatMap((color) => range(STRIPE_HEIGHT_PX * WIDTH_PX).flatMap(() => color));
  return extractPalette(new Uint8Array(pixels), WIDTH_PX, STRIPE_HEIGHT_PX * colors.length);
}

test('ignores transparent pixels', () => {
  const palette = extractStripePalette([
    [255, 0, 0, 255],
    [0, 0, 255, 0],
  ]);

  expect(palette.map(({ rgb }) => rgb)).toEqual([[1, 0, 0]]);
});

test('merges similar colours', () => {
  expect(
    extractStripePalette([
      [255, 0, 0, 255],
      [235, 10, 0, 255],
    ]),
  ).toHaveLength(1);
});

test('reduces 27 colours to nine', () => {
  const levels = [0, 128, 255];
  const colors = levels.flatMap((red) =>
    levels.flatMap((green) => levels.map((blue) => [red, green, blue, 255])),
  );

  expect(extractStripePalette(colors)).toHaveLength(9);
});

test('the accent is a saturated colour rather than a larger white area', () => {
  const white = [255, 255, 255, 255];

  expect(findAccentColor(extractStripePalette([white, white, white, [0, 0, 255, 255]]))).toEqual([
    0, 0, 1,
  ]);
});
