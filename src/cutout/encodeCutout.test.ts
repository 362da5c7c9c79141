import { unzlibSync } from 'fflate';

import { buildImage, getCutout, readCutoutRows } from '../../test/cutoutHelpers';
import { createPaint } from '../../test/renderingHelpers';
import { createImageFromRgba, decodeImage, getImageSize } from '../rendering/skiaImage';
import { encodeCutout, encodeSubject } from './encodeCutout';
import { createCropSubject, type BrushStroke, type CropShape } from './subject';

const RED = [255, 0, 0, 255];
const CLEAR = [0, 0, 0, 0];

function readPngChunks(pngBytes: Uint8Array) {
  const bytes = Buffer.from(pngBytes);
  const chunks = [];
  for (let offset = 8; offset < bytes.length; offset += 12 + bytes.readUInt32BE(offset)) {
    const data = bytes.subarray(offset + 8, offset + 8 + bytes.readUInt32BE(offset));
    chunks.push({ type: bytes.toString('ascii', offset + 4, offset + 8), data });
  }
  return chunks;
}

describe('encodeCutout', () => {
  const buildBlock = () =>
    buildImage(100, 80, 'transparent', (canvas) =>
      canvas.drawRect({ x: 30, y: 5, width: 40, height: 20 }, createPaint('red')),
    );

  test('trims to the alpha bounds plus 8 px', () => {
    const rows = readCutoutRows(encodeCutout(buildBlock()));

    expect([rows[0].length, rows.length]).toEqual([56, 36]);
    expect([rows[7][8], rows[8][7], rows[8][8]]).toEqual([CLEAR, CLEAR, RED]);
    expect([rows[27][47], rows[27][48], rows[28][47]]).toEqual([RED, CLEAR, CLEAR]);
  });

  test('encodes a stored cutout to the same bytes', () => {
    const { pngBytes } = getCutout(encodeCutout(buildBlock()));

    expect(getCutout(encodeCutout(decodeImage(pngBytes))).pngBytes).toEqual(pngBytes);
  });

  test('limits the long edge to 2048 px including the margin', () => {
    const cutout = getCutout(encodeCutout(buildImage(4064, 200, 'red')));

    expect([cutout.width, cutout.height]).toEqual([2048, 116]);
  });

  test('does not resize a stored cutout of the largest size', () => {
    const { pngBytes } = getCutout(encodeCutout(buildImage(4064, 200, 'red')));

    const cutout = getCutout(encodeCutout(decodeImage(pngBytes)));

    expect([cutout.width, cutout.height]).toEqual([2048, 116]);
  });

  test('makes a thumbnail of 384 px', () => {
    const { thumbnailBytes } = getCutout(encodeCutout(buildImage(752, 176, 'red')));

    expect(getImageSize(decodeImage(thumbnailBytes))).toEqual({ widthPx: 384, heightPx: 96 });
  });

  test('stores no colour under transparent pixels', () => {
    const [black, hiddenGreen] = [
      [0, 0, 0, 255],
      [0, 200, 0, 0],
    ];
    const pixels = Uint8Array.from([black, hiddenGreen, black].flat());

    const { pngBytes } = getCutout(
      encodeCutout(createImageFromRgba(pixels, { widthPx: 3, heightPx: 1 })),
    );

    // Decoding would hide the colour, so this reads the filtered rows: 1 filter byte, then RGBA.
    const imageData = readPngChunks(pngBytes).filter(({ type }) => type === 'IDAT');
    const rows = unzlibSync(Buffer.concat(imageData.map(({ data }) => data)));
    const greens = rows.filter((_, offset) => (offset % (1 + 19 * 4)) % 4 === 2);
    expect(new Set(greens)).toEqual(new Set([0]));
  });

  test('stores no metadata', () => {
    const { pngBytes } = getCutout(encodeCutout(buildBlock()));

    const types = readPngChunks(pngBytes).map(({ type }) => type);
    expect(types.filter((type) => !['sBIT', 'sRGB'].includes(type))).toEqual([
      'IHDR',
      'IDAT',
      'IEND',
    ]);
  });

  test('reports a blank image as empty', () => {
    expect(encodeCutout(buildImage(20, 20, 'transparent'))).toEqual({ status: 'empty' });
  });
});

describe('manual crop', () => {
  const encodeCrop = (shape: CropShape) =>
    encodeSubject(
      buildImage(200, 200, 'red'),
      createCropSubject(shape, { x: 20, y: 30, width: 120, height: 100 }),
      [],
    );

  test.each([
    { shape: 'rectangle', expectedAlphas: [255, 255, 255] },
    { shape: 'roundedRectangle', expectedAlphas: [0, 255, 255] },
    { shape: 'oval', expectedAlphas: [0, 0, 255] },
  ] as const)(
    '$shape has alphas $expectedAlphas from corner to centre',
    ({ shape, expectedAlphas }) => {
      const rows = readCutoutRows(encodeCrop(shape));

      expect([rows[8][8][3], rows[18][18][3], rows[58][68][3]]).toEqual(expectedAlphas);
    },
  );

  test.each(['rectangle', 'roundedRectangle', 'oval'] as const)(
    '%s fills its rectangle',
    (shape) => {
      expect(getCutout(encodeCrop(shape))).toMatchObject({ width: 136, height: 116 });
    },
  );

  test('a curved edge is anti-aliased', () => {
    const alphas = readCutoutRows(encodeCrop('oval')).flatMap((row) =>
      row.map(([, , , alpha]) => alpha),
    );

    expect(alphas.filter((alpha) => alpha > 32 && alpha < 224).length).toBeGreaterThan(150);
  });
});

describe('brush', () => {
  // The subject's centre, (70, 70) in the photo, is (28, 28) in the cutout.
  const encodeWithStrokes = (...strokes: BrushStroke[]) =>
    encodeSubject(
      buildImage(200, 200, 'red'),
      createCropSubject('rectangle', { x: 50, y: 50, width: 40, height: 40 }),
      strokes,
    );
  const buildDot = (mode: BrushStroke['mode'], x: number, y: number, radiusPx: number) => ({
    mode,
    radiusPx,
    points: [{ x, y }],
  });

  test('a tap erases a disc of the brush radius', () => {
    const rows = readCutoutRows(encodeWithStrokes(buildDot('erase', 70, 70, 6)));

    expect([rows[28][28], rows[28][32], rows[28][35]]).toEqual([CLEAR, CLEAR, RED]);
  });

  test('a drag erases between its points', () => {
    const points = [
      { x: 55, y: 70 },
      { x: 85, y: 70 },
    ];

    const rows = readCutoutRows(encodeWithStrokes({ mode: 'erase', radiusPx: 2, points }));

    expect([rows[28][28], rows[32][28]]).toEqual([CLEAR, RED]);
  });

  test('a later stroke restores what an earlier one erased', () => {
    const result = encodeWithStrokes(buildDot('erase', 70, 70, 6), buildDot('restore', 70, 70, 9));

    expect(readCutoutRows(result)).toEqual(readCutoutRows(encodeWithStrokes()));
  });

  test('restoring reaches photo pixels far outside the subject', () => {
    const rows = readCutoutRows(encodeWithStrokes(buildDot('restore', 180, 70, 10)));

    expect([rows[28][100], rows[28][138]]).toEqual([CLEAR, RED]);
  });

  test('restoring stops at the border of the photo', () => {
    const cutout = getCutout(encodeWithStrokes(buildDot('restore', 200, 70, 10)));

    expect(cutout.width).toBe(166);
  });

  test('erasing one side trims the cutout again', () => {
    const points = [
      { x: 90, y: 0 },
      { x: 90, y: 200 },
    ];

    const cutout = getCutout(encodeWithStrokes({ mode: 'erase', radiusPx: 10, points }));

    expect(cutout).toMatchObject({ width: 46, height: 56 });
  });

  test('erasing everything gives an empty result', () => {
    expect(encodeWithStrokes(buildDot('erase', 70, 70, 40))).toEqual({ status: 'empty' });
  });
});
