import { mean, range, uniq } from 'es-toolkit';

import {
  createDisc,
  drawRing,
  getBrightness,
  getRange,
  renderArtwork,
  type DrawArtwork,
} from '../../../test/renderingHelpers';
import { FILTERS, OUTLINE_COLORS } from '../../domain/stickerStyle';

type Rendering = Awaited<ReturnType<typeof renderArtwork>>;

/** Fine textures fade out below this resolution, where they would alias. */
const TEXTURE_SIZE = { edgePx: 240 };
const SAMPLE_SPACING = 0.4;

/** Returns the colours along the horizontal line at `y`, from `startX` to `endX`. */
function sampleRow({ getColor }: Rendering, startX: number, endX: number, y = 0) {
  return range(Math.round((endX - startX) / SAMPLE_SPACING)).map((index) =>
    getColor(startX + index * SAMPLE_SPACING, y),
  );
}

function countMeanCrossings(values: number[]): number {
  const level = mean(values);
  return values.filter((value, index) => value > level && values[index - 1] <= level).length;
}

const drawTarget: DrawArtwork = (canvas) => {
  createDisc('#FFFFFF')(canvas);
  createDisc('#00C000', 24)(canvas);
};

test.each(FILTERS)('%s keeps a hole open', async (filter) => {
  const { getColor } = await renderArtwork(drawRing, { filter }, { edgePx: 64 });

  expect([getColor(0, 0)[3], getColor(38, 0)[3]]).toEqual([0, 255]);
});

test.each(FILTERS)('%s accepts a sticker without opaque pixels', async (filter) => {
  const style = { filter, outlineColor: OUTLINE_COLORS.pink, outlineWidth: 4 };

  const { getColor } = await renderArtwork(() => undefined, style, { edgePx: 16 });

  expect(getColor(0, 0)[3]).toBe(0);
});

test('none keeps the pixels', async () => {
  const { getColor } = await renderArtwork(createDisc('#3366CC'), { filter: 'none' });

  expect(getColor(10, -20)).toEqual([51, 102, 204, 255]);
});

describe('sparkle', () => {
  const renderFoil = (id: string) =>
    renderArtwork(createDisc('#FFFFFF'), { filter: 'sparkle' }, { id });

  test('turns white into a spectrum', async () => {
    const colors = sampleRow(await renderFoil('a'), -40, 40).filter(
      (color) => getRange(color.slice(0, 3)) > 30,
    );

    const strongestChannels = colors.map((color) => color.indexOf(Math.max(...color.slice(0, 3))));
    expect(uniq(strongestChannels).sort()).toEqual([0, 1, 2]);
  });

  test('puts a white glint on the top left edge of a black sticker', async () => {
    const rendering = await renderArtwork(createDisc('#000000'), { filter: 'sparkle' });

    const colors = range(-30, -16).flatMap((y) => sampleRow(rendering, -44, -30, y));
    expect(colors.filter((color) => color.every((value) => value === 255)).length).toBeGreaterThan(
      60,
    );
  });

  test('is the same each time for one sticker', async () => {
    expect((await renderFoil('a')).data).toEqual((await renderFoil('a')).data);
  });

  test('differs between stickers', async () => {
    expect((await renderFoil('a')).data).not.toEqual((await renderFoil('b')).data);
  });
});

describe('retro', () => {
  test('prints a flat colour as halftone dots', async () => {
    const rendering = await renderArtwork(createDisc('#FF80FF'), { filter: 'retro' }, TEXTURE_SIZE);

    const greens = sampleRow(rendering, -20, 20).map(([, green]) => green);
    expect(getRange(greens)).toBeGreaterThan(60);
    expect(countMeanCrossings(greens)).toBeGreaterThan(12);
  });

  test('turns white into cream paper', async () => {
    const [red, , blue] = (
      await renderArtwork(createDisc('#FFFFFF'), { filter: 'retro' })
    ).getColor(0, 0);

    expect(red).toBeGreaterThan(230);
    expect(red - blue).toBeGreaterThan(35);
  });
});

describe('pastel', () => {
  const getPastelColor = async (color: string) =>
    (await renderArtwork(createDisc(color), { filter: 'pastel' })).getColor(0, 0);

  test('lifts a colour and keeps its hue', async () => {
    const [red, green, blue] = await getPastelColor('#C00000');

    expect(green).toBeGreaterThan(130);
    expect(blue).toBe(green);
    expect(red - green).toBeGreaterThan(50);
  });

  test('turns black into lavender', async () => {
    expect(await getPastelColor('#000000')).toEqual([161, 138, 194, 255]);
  });
});

describe('neon', () => {
  let rendering: Rendering;
  beforeAll(async () => {
    const style = { filter: 'neon', outlineColor: OUTLINE_COLORS.pink, outlineWidth: 4 } as const;
    rendering = await renderArtwork(drawTarget, style, TEXTURE_SIZE);
  });

  test('darkens a flat area', () => {
    expect(getBrightness(rendering.getColor(36, 0))).toBeLessThan(40);
  });

  test('draws a tube with a white core along a colour edge', () => {
    expect(Math.max(...sampleRow(rendering, 23, 25).map(getBrightness))).toBeGreaterThan(200);
  });

  test('glows in the local hue beside the tube', () => {
    const [red, green] = rendering.getColor(25.5, 0);

    expect(green - red).toBeGreaterThan(60);
  });

  test('colours the rim with the outline', () => {
    expect(rendering.getColor(52, 0)).toEqual([255, 143, 184, 255]);
  });
});

describe('puffy', () => {
  let rendering: Rendering;
  beforeAll(async () => {
    rendering = await renderArtwork(createDisc('#2060C0'), { filter: 'puffy' });
  });

  test('darkens from the centre to the bottom right', () => {
    const [center, middle, edge] = [0, 15, 25].map((offset) =>
      getBrightness(rendering.getColor(offset, offset)),
    );

    expect(center - middle).toBeGreaterThan(10);
    expect(middle - edge).toBeGreaterThan(10);
  });

  test('has a glossy highlight at the top left', () => {
    const brightnesses = range(-30, -15).map((offset) =>
      getBrightness(rendering.getColor(offset, offset)),
    );

    expect(Math.max(...brightnesses)).toBeGreaterThan(220);
  });
});

describe('wappen', () => {
  let rendering: Rendering;
  beforeAll(async () => {
    const style = { filter: 'wappen', outlineColor: OUTLINE_COLORS.red, outlineWidth: 4 } as const;
    rendering = await renderArtwork(drawTarget, style, { edgePx: 160 });
  });

  const sampleBorder = () =>
    range(150)
      .map((index) => index * 0.004)
      .map((angle) => rendering.getColor(50.5 * Math.cos(angle), 50.5 * Math.sin(angle)));

  test('fills a flat colour with threads', () => {
    const greens = sampleRow(rendering, -18, 18).map(([, green]) => green);

    expect(getRange(greens)).toBeGreaterThan(25);
    expect(countMeanCrossings(greens)).toBeGreaterThan(8);
  });

  test('sews the border in the outline colour', () => {
    expect(sampleBorder().every(([red, green]) => red - green > 100)).toBe(true);
  });

  test('lays the border threads across the contour', () => {
    expect(countMeanCrossings(sampleBorder().map(getBrightness))).toBeGreaterThan(8);
  });

  test('sews the border in the accent colour if there is no outline', async () => {
    const [red, green] = (await renderArtwork(drawTarget, { filter: 'wappen' })).getColor(49, 0);

    expect(green - red).toBeGreaterThan(100);
  });
});
