import { range } from 'es-toolkit';

import {
  createDisc,
  createPaint,
  drawRing,
  renderArtwork,
  type DrawArtwork,
} from '../../test/renderingHelpers';
import { FILTERS, OUTLINE_COLORS } from '../domain/stickerStyle';
import { isStickerOpaqueAt } from './hitMask';

const BLUE = [0, 0, 255, 255];
const WHITE = [255, 255, 255, 255];
const WHITE_OUTLINE = { outlineColor: OUTLINE_COLORS.white, outlineWidth: 4 };

const drawFullSquare: DrawArtwork = (canvas) => canvas.drawPaint(createPaint('#0000FF'));

describe('outline', () => {
  test.each([
    ['white', [255, 255, 255, 255]],
    ['black', [26, 26, 26, 255]],
    ['pink', [255, 143, 184, 255]],
    ['red', [240, 67, 58, 255]],
    ['orange', [255, 138, 61, 255]],
    ['yellow', [255, 210, 63, 255]],
    ['mint', [95, 214, 168, 255]],
    ['sky', [90, 180, 255, 255]],
    ['lilac', [181, 155, 255, 255]],
  ] as const)('%s has its exact colour', async (name, expectedColor) => {
    const style = { outlineColor: OUTLINE_COLORS[name], outlineWidth: 4 };

    const { getColor } = await renderArtwork(createDisc('#0000FF'), style);

    expect(getColor(51, 0)).toEqual(expectedColor);
  });

  test.each([
    [0, 0],
    [1, 1.4],
    [4, 5.6],
    [8, 11.2],
    [12, 16.8],
  ])('%d pt extends the silhouette by %d%% of the long edge', async (outlineWidth, expected) => {
    const style = { ...WHITE_OUTLINE, outlineWidth };

    const { data } = await renderArtwork(createDisc('#0000FF', 40), style, { edgePx: 200 });

    const areaPx = data.reduce((sum, value, index) => sum + (index % 4 === 3 ? value / 255 : 0), 0);
    const radius = Math.sqrt(areaPx / Math.PI) / 2;
    expect(Math.abs(radius - 40 - expected)).toBeLessThan(0.2);
  });

  test('a width without a colour draws nothing', async () => {
    const { getColor } = await renderArtwork(createDisc('#0000FF', 30), { outlineWidth: 8 });

    expect(getColor(33, 0)[3]).toBe(0);
  });

  test('leaves the artwork unchanged', async () => {
    const { getColor } = await renderArtwork(createDisc('#0000FF'), WHITE_OUTLINE);

    expect(getColor(46, 0)).toEqual(BLUE);
  });

  test('lines a hole and keeps its centre open', async () => {
    const { getColor } = await renderArtwork(drawRing, WHITE_OUTLINE);

    expect([getColor(25, 0), getColor(20, 0)[3]]).toEqual([WHITE, 0]);
  });

  test('follows a part that is thinner than a thumbnail pixel', async () => {
    const drawHair: DrawArtwork = (canvas) =>
      canvas.drawRect({ x: -40, y: 0, width: 80, height: 0.2 }, createPaint('#0000FF'));

    const { getColor } = await renderArtwork(drawHair, WHITE_OUTLINE, { edgePx: 500 });

    expect([getColor(30, -5), getColor(30, 5), getColor(30, 7)[3]]).toEqual([WHITE, WHITE, 0]);
  });

  test('rounds a corner', async () => {
    const { getColor } = await renderArtwork(drawFullSquare, {
      ...WHITE_OUTLINE,
      outlineWidth: 12,
    });

    expect([getColor(60, 60), getColor(64, 64)[3]]).toEqual([WHITE, 0]);
  });

  test.each(FILTERS)('is not clipped at 12 pt with the filter %s', async (filter) => {
    const style = { ...WHITE_OUTLINE, outlineWidth: 12, filter };

    const { getPixel, width } = await renderArtwork(drawFullSquare, style, { edgePx: 64 });

    const edgeAlphas = range(width).flatMap((index) =>
      [
        getPixel(index, 0),
        getPixel(index, width - 1),
        getPixel(0, index),
        getPixel(width - 1, index),
      ].map((pixel) => pixel[3]),
    );
    expect(Math.max(...edgeAlphas)).toBeLessThanOrEqual(2);
  });
});

describe('hit mask', () => {
  const frame = { centerX: 200, centerY: 200, width: 100, height: 100, rotation: 0 };

  test.each([
    ['the artwork', 238, 0, true],
    ['the outline', 252, 0, true],
    ['a hole', 200, 0, false],
    ['a point beside the outline', 259, 0, false],
    ['a point within the tolerance', 259, 8, true],
  ])('a hit test at %s (x = %d, tolerance %d) is %s', async (_, x, tolerance, expected) => {
    const { styledSticker } = await renderArtwork(drawRing, WHITE_OUTLINE);

    expect(isStickerOpaqueAt(styledSticker.hitMask, frame, { x, y: 200 }, tolerance)).toBe(
      expected,
    );
  });

  test('turns clockwise with the placement', async () => {
    const drawRightDisc: DrawArtwork = (canvas) => canvas.drawCircle(30, 0, 15, createPaint('red'));
    const { hitMask } = (await renderArtwork(drawRightDisc, {})).styledSticker;

    const isOpaqueAt = (y: number) =>
      isStickerOpaqueAt(hitMask, { ...frame, rotation: 90 }, { x: 200, y }, 0);

    expect([isOpaqueAt(230), isOpaqueAt(170)]).toEqual([true, false]);
  });
});
