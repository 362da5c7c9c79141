import { AbortError, range } from 'es-toolkit';

import { buildPlacement, buildSolidBackground } from '../../test/builders';
import { FakeFileStore } from '../../test/fakes/FakeFileStore';
import {
  createDisc,
  createPaint,
  getBrightness,
  loadScene,
  readPixels,
  readPngPixels,
  storeSticker,
  type DrawArtwork,
} from '../../test/renderingHelpers';
import type { Placement } from '../domain/placement';
import { drawBoard } from './drawBoard';
import { EXPORT_EDGE_PX, renderBoardImage, type BoardImageRequest } from './renderBoardImage';
import { SceneLoader } from './sceneLoader';
import { renderImage } from './skiaImage';

const BLUE = [0, 0, 255, 255];
const GREEN = [0, 255, 0, 255];
const RED = [255, 0, 0, 255];

/** The left half is red and the right half blue. */
const drawHalves: DrawArtwork = (canvas) => {
  canvas.drawPaint(createPaint('#0000FF'));
  canvas.drawRect({ x: -50, y: -50, width: 50, height: 100 }, createPaint('#FF0000'));
};

async function setUpBoard(
  placements: Partial<Placement>[],
  drawArtwork = drawHalves,
  edgePx = 100,
) {
  const files = new FakeFileStore();
  const sticker = await storeSticker(files, drawArtwork, { edgePx });
  const request: BoardImageRequest = {
    aspect: '1:1',
    content: {
      background: buildSolidBackground('#00FF00'),
      placements: placements.map(buildPlacement),
    },
    stickersById: new Map([[sticker.id, sticker]]),
    longEdgePx: 300,
    hasLogo: false,
  };
  const renderPixels = async (overrides: Partial<BoardImageRequest> = {}) =>
    readPngPixels((await renderBoardImage(files, { ...request, ...overrides })).pngBytes);
  return { files, sticker, request, renderPixels };
}

function listRowsWithLogo({ getPixel, width, height }: ReturnType<typeof readPixels>): number[] {
  return range(height).filter((y) => range(width).some((x) => getPixel(x, y)[0] > 0));
}

test.each([
  ['3:4', 1536, 2048],
  ['1:1', 2048, 2048],
  ['9:16', 1152, 2048],
] as const)('a %s export measures %d × %d', async (aspect, expectedWidth, expectedHeight) => {
  const { renderPixels } = await setUpBoard([]);

  const { width, height } = await renderPixels({ aspect, longEdgePx: EXPORT_EDGE_PX });

  expect([width, height]).toEqual([expectedWidth, expectedHeight]);
});

describe('logo', () => {
  test('is absent unless requested', async () => {
    const { renderPixels } = await setUpBoard([]);

    expect(listRowsWithLogo(await renderPixels())).toEqual([]);
  });

  test('has its blue face in the bottom right corner', async () => {
    const { renderPixels } = await setUpBoard([]);

    const [red, , blue] = (await renderPixels({ hasLogo: true, longEdgePx: 600 })).getPixel(
      414,
      560,
    );

    expect(blue - red).toBeGreaterThan(120);
  });

  test('stays above the bottom 13% of a 9:16 board', async () => {
    const { renderPixels } = await setUpBoard([]);

    const rows = listRowsWithLogo(
      await renderPixels({ hasLogo: true, aspect: '9:16', longEdgePx: 400 }),
    );

    expect(rows[0]).toBeGreaterThan(300);
    expect(rows.at(-1)).toBeLessThan(348);
  });
});

describe('placement', () => {
  test('at scale 1 spans a third of the width around its position', async () => {
    const { getPixel } = await (await setUpBoard([{ x: 0.3, y: 0.6 }])).renderPixels();

    expect([28, 41, 138, 152].map((x) => getPixel(x, 180))).toEqual([GREEN, RED, BLUE, GREEN]);
  });

  test('rotates clockwise', async () => {
    const { getPixel } = await (await setUpBoard([{ rotation: 90 }])).renderPixels();

    expect([getPixel(150, 120), getPixel(150, 180)]).toEqual([RED, BLUE]);
  });

  test('covers the placements before it', async () => {
    const { getPixel } = await (await setUpBoard([{}, { rotation: 180 }])).renderPixels();

    expect(getPixel(120, 150)).toEqual(BLUE);
  });

  test.each([0, 180])('casts its shadow downwards at %d degrees', async (rotation) => {
    const { getPixel } = await (
      await setUpBoard([{ rotation }], createDisc('#FFFFFF'))
    ).renderPixels();

    expect(getPixel(150, 100)[1] - getPixel(150, 199)[1]).toBeGreaterThan(15);
  });

  test('keeps detail that only the full-size file has', async () => {
    const drawFineStripes: DrawArtwork = (canvas) => {
      canvas.drawPaint(createPaint('#FFFFFF'));
      for (const index of range(0, 768, 2)) {
        canvas.drawRect(
          { x: index / 7.68 - 50, y: -50, width: 1 / 7.68, height: 100 },
          createPaint('#000000'),
        );
      }
    };
    const { renderPixels } = await setUpBoard([{ scale: 3 }], drawFineStripes, 768);

    const { getPixel } = await renderPixels({ longEdgePx: 768 });

    expect(getBrightness(getPixel(401, 300)) - getBrightness(getPixel(400, 300))).toBeGreaterThan(
      240,
    );
  });
});

test('a photo covers the board and is cropped about its centre', async () => {
  const drawFramedSquare: DrawArtwork = (canvas) => {
    canvas.drawPaint(createPaint('#FF0000'));
    canvas.drawRect({ x: -30, y: -50, width: 60, height: 100 }, createPaint('#0000FF'));
  };
  const { sticker, renderPixels } = await setUpBoard([], drawFramedSquare);
  const background = {
    kind: 'photo',
    color: '#00FF00',
    patternId: null,
    photoPath: sticker.imagePath,
  } as const;

  const { getPixel } = await renderPixels({
    aspect: '9:16',
    content: { background, placements: [] },
  });

  expect([getPixel(0, 0), getPixel(168, 299)]).toEqual([BLUE, BLUE]);
});

test('reports increasing progress that ends at 1', async () => {
  const fractions: number[] = [];

  await (
    await setUpBoard([{}, {}, {}])
  ).renderPixels({ onProgress: (value) => fractions.push(value) });

  expect(fractions).toEqual([0, 0.25, 0.5, 1]);
});

test('rejects when aborted', async () => {
  const controller = new AbortController();
  const { renderPixels } = await setUpBoard([{}, {}]);

  const rendering = renderPixels({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(rendering).rejects.toBeInstanceOf(AbortError);
});

test('an export reads the full-size file of even a small placement', async () => {
  const { files, sticker, renderPixels } = await setUpBoard([{ scale: 0.1 }]);
  const readBytes = jest.spyOn(files, 'readBytes');

  await renderPixels({ aspect: '9:16', longEdgePx: EXPORT_EDGE_PX });

  expect(readBytes).toHaveBeenCalledWith(files.getDocumentUri(sticker.imagePath));
});

test('rejects rather than leaving out a sticker whose file is missing', async () => {
  const { files, sticker, renderPixels } = await setUpBoard([{}]);
  await files.deleteFile(files.getDocumentUri(sticker.thumbPath));

  await expect(renderPixels()).rejects.toThrow('File does not exist');
});

describe('compared with the editor', () => {
  const placement = {
    x: 0.4,
    rotation: 30,
    filter: 'sparkle',
    outlineColor: '#FF8FB8',
    outlineWidth: 4,
  } as const;

  test('has the same pixels at the same size', async () => {
    const { files, request, renderPixels } = await setUpBoard([placement]);
    const scene = await loadScene(new SceneLoader(files), { ...request, boardWidthPx: 300 });
    const items = [{ sticker: scene.stickers.placement!, transform: buildPlacement(placement) }];

    const editorImage = renderImage({ widthPx: 300, heightPx: 300 }, (canvas) => {
      canvas.scale(2, 2);
      drawBoard(canvas, { size: { width: 150, height: 150 }, background: scene.background, items });
    });

    const exportedData = (await renderPixels()).data;
    expect(
      readPixels(editorImage).data.every(
        (value, index) => Math.abs(value - exportedData[index]) <= 2,
      ),
    ).toBe(true);
  });

  test('is the same after an editor has rendered at another size and zoom', async () => {
    const { files, request } = await setUpBoard([placement]);
    const exportWithEditor = async (boardWidthPx: number, zoom: number) => {
      const viewport = { zoom, visibleRect: { x: 0, y: 0, width: 1, height: 1 } };
      await loadScene(new SceneLoader(files), { ...request, boardWidthPx, viewport });
      return (await renderBoardImage(files, request)).pngBytes;
    };

    expect(await exportWithEditor(120, 1)).toEqual(await exportWithEditor(1290, 5));
  });
});

test('the PNG declares no colour space other than sRGB', async () => {
  const { files, request } = await setUpBoard([]);

  const { pngBytes } = await renderBoardImage(files, request);

  expect(Buffer.from(pngBytes).toString('latin1')).not.toMatch(/iCCP|gAMA|cHRM|cICP/);
});
