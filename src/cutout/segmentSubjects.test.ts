import { BlurStyle, Skia, type SkImage } from 'react-native-skia';

import { createFakeServices } from '../../test/createFakeServices';
import { buildImage, encodeJpeg, getSubjects, readCutoutRows } from '../../test/cutoutHelpers';
import { createPaint } from '../../test/renderingHelpers';
import { readSample } from '../../test/samples';
import { decodeImage, drawScaledImage, encodePng } from '../rendering/skiaImage';
import { encodeSubject } from './encodeCutout';
import { segmentSubjects } from './segmentSubjects';
import { isPointInSubject, type Subject } from './subject';

const MASK_URI = 'file:///app/cache/mask.png';

// All tests share one session, loaded beforehand so that it does not count toward the timeout.
const { segmentationModel } = createFakeServices();
const createServices = () => ({ ...createFakeServices(), segmentationModel });

const toPhoto = (image: SkImage) => ({ uri: 'file:///app/cache/photo.jpg', image });
const readPhoto = (path: string) => toPhoto(decodeImage(readSample(path)));

/** A white disc of radius 100 at (200, 150). */
const buildDisc = (backgroundColor: string) =>
  buildImage(400, 300, backgroundColor, (canvas) =>
    canvas.drawCircle(200, 150, 100, createPaint('white')),
  );

async function createServicesWithMask(maskImage: SkImage) {
  const services = createServices();
  await services.files.writeFile(MASK_URI, encodePng(maskImage));
  services.platformSegmenter.result = { status: 'segmented', maskUri: MASK_URI };
  return services;
}

function getMaxDiscErrorPx({ contours }: Subject) {
  return Math.max(...contours[0].map(({ x, y }) => Math.abs(Math.hypot(x - 200, y - 150) - 100)));
}

beforeAll(() => segmentationModel.loadModel());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('bundled model', () => {
  test('finds each of five stickers', async () => {
    const result = await segmentSubjects(createServices(), readPhoto('photos/desk-multiple.jpg'));

    const confidences = getSubjects(result).map(({ isConfident }) => isConfident);
    expect(confidences).toEqual([true, true, true, true, true]);
  });

  test('finds no subject on an empty desk', async () => {
    const result = await segmentSubjects(createServices(), readPhoto('photos/desk-empty.jpg'));

    expect(result).toEqual({ status: 'noSubject' });
  });

  test('finds a sticker that lies across two tiles of a panorama', async () => {
    const sticker = decodeImage(readSample('stickers/daisy.png'));
    const panorama = buildImage(2400, 400, '#7A5230', (canvas) =>
      drawScaledImage(canvas, sticker, { x: 1080, y: 80, width: 240, height: 240 }),
    );

    const subjects = getSubjects(await segmentSubjects(createServices(), toPhoto(panorama)));

    expect(subjects.map(({ bounds }) => bounds.width)).toEqual([expect.closeTo(235, -1.3)]);
  });

  test('leaves no blue fringe from a blue backdrop', async () => {
    const edgePaint = createPaint('white');
    edgePaint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 0.8, true));
    const scene = buildImage(400, 300, '#1040E0', (canvas) => {
      canvas.drawCircle(200, 150, 100, edgePaint);
      canvas.drawCircle(200, 150, 80, createPaint('#F0433A'));
    });
    const photo = toPhoto(decodeImage(encodeJpeg(scene)));

    const [subject] = getSubjects(await segmentSubjects(createServices(), photo));

    const pixels = readCutoutRows(encodeSubject(photo.image, subject, [])).flat();
    const blueExcesses = pixels.map(([red, , blue, alpha]) => ((blue - red) * alpha) / 255);
    // The backdrop's blue exceeds its red by 208.
    expect(blueExcesses.reduce((max, excess) => Math.max(max, excess))).toBeLessThan(20);
  });

  test('reports increasing progress from 0 to 1', async () => {
    const values: number[] = [];

    await segmentSubjects(createServices(), toPhoto(buildDisc('brown')), {
      onProgress: (progress) => values.push(progress),
    });

    expect(values).toEqual([0, 0.35, 0.675, 1]);
  });

  test('returns the error of a failed inference', async () => {
    const error = new Error('Out of memory');
    jest.spyOn(segmentationModel, 'computeLogits').mockRejectedValue(error);

    const result = await segmentSubjects(createServices(), toPhoto(buildDisc('brown')));

    expect(result).toEqual({ status: 'failed', error });
  });
});

describe('fallback to the bundled model', () => {
  test.each(['unavailable', 'failed', 'noSubject'] as const)(
    'finds the sticker when the platform engine answers %s',
    async (status) => {
      const services = createServices();
      services.platformSegmenter.result = { status };

      const result = await segmentSubjects(services, readPhoto('photos/desk-single.jpg'));

      expect(getSubjects(result)).toHaveLength(1);
    },
  );

  test('finds the sticker when the platform engine rejects', async () => {
    const services = createServices();
    jest.spyOn(services.platformSegmenter, 'segmentSubjects').mockRejectedValue(new Error('Busy'));

    const result = await segmentSubjects(services, readPhoto('photos/desk-single.jpg'));

    expect(getSubjects(result)).toHaveLength(1);
  });

  test('finds the sticker when the platform mask is blank', async () => {
    const services = await createServicesWithMask(buildImage(60, 80, 'black'));

    const result = await segmentSubjects(services, readPhoto('photos/desk-single.jpg'));

    expect(getSubjects(result)).toHaveLength(1);
  });
});

describe('platform mask', () => {
  test('makes the bundled model unnecessary', async () => {
    const services = await createServicesWithMask(buildDisc('black'));
    const computeLogits = jest.spyOn(segmentationModel, 'computeLogits');

    const result = await segmentSubjects(services, toPhoto(buildDisc('brown')));

    expect(getSubjects(result)).toHaveLength(1);
    expect(computeLogits).not.toHaveBeenCalled();
  });

  test('is moved onto the edge in the photo when it is small and inexact', async () => {
    const halfSizeMask = buildImage(200, 150, 'black', (canvas) =>
      canvas.drawCircle(101, 75, 51, createPaint('white')),
    );
    const services = await createServicesWithMask(halfSizeMask);

    const [subject] = getSubjects(await segmentSubjects(services, toPhoto(buildDisc('brown'))));

    expect(getMaxDiscErrorPx(subject)).toBeLessThan(0.5);
  });

  test('is moved onto a white border that touches the frame', async () => {
    const photo = buildImage(600, 600, '#B07A3A', (canvas) => {
      canvas.drawCircle(300, 300, 302, createPaint('white'));
      canvas.drawCircle(300, 300, 293, createPaint('black'));
    });
    const mask = buildImage(600, 600, 'black', (canvas) =>
      canvas.drawCircle(300, 300, 296, createPaint('white')),
    );
    const services = await createServicesWithMask(mask);

    const [subject] = getSubjects(await segmentSubjects(services, toPhoto(photo)));

    expect(isPointInSubject(subject, { x: 300, y: 3 })).toBe(true);
  });

  test('is deleted after use', async () => {
    const services = await createServicesWithMask(buildDisc('black'));

    await segmentSubjects(services, toPhoto(buildDisc('brown')));

    expect(await services.files.getFileSize(MASK_URI)).toBeNull();
  });

  test('gives a faint subject that is not confident', async () => {
    const buildPair = (background: string, secondColor: string) =>
      buildImage(400, 300, background, (canvas) => {
        canvas.drawCircle(100, 100, 60, createPaint('white'));
        canvas.drawCircle(300, 200, 60, createPaint(secondColor));
      });
    const services = await createServicesWithMask(buildPair('black', '#999999'));

    const result = await segmentSubjects(services, toPhoto(buildPair('brown', 'white')));

    expect(getSubjects(result).map(({ isConfident }) => isConfident)).toEqual([true, false]);
  });

  test.each([
    { centerColor: 'brown', isFilled: false },
    { centerColor: 'teal', isFilled: true },
  ])(
    'with a hole over a $centerColor centre on a brown desk is filled: $isFilled',
    async ({ centerColor, isFilled }) => {
      const buildRing = (background: string, center: string) =>
        buildImage(400, 300, background, (canvas) => {
          canvas.drawCircle(200, 150, 100, createPaint('white'));
          canvas.drawCircle(200, 150, 40, createPaint(center));
        });
      const services = await createServicesWithMask(buildRing('black', 'black'));

      const result = await segmentSubjects(services, toPhoto(buildRing('brown', centerColor)));

      expect(isPointInSubject(getSubjects(result)[0], { x: 200, y: 150 })).toBe(isFilled);
    },
  );
});

describe('stopping', () => {
  /** Starts a segmentation whose platform engine answers only when `deliverMask` is called. */
  async function startStalledSegmentation(signal?: AbortSignal) {
    const services = await createServicesWithMask(buildDisc('black'));
    jest.useFakeTimers();
    let deliverMask = () => {};
    jest.spyOn(services.platformSegmenter, 'segmentSubjects').mockReturnValue(
      new Promise((resolve) => {
        deliverMask = () => resolve({ status: 'segmented', maskUri: MASK_URI });
      }),
    );
    const photo = toPhoto(buildDisc('brown'));
    const [onProgress, onResult] = [jest.fn(), jest.fn()];
    void segmentSubjects(services, photo, { signal, onProgress }).then(onResult);
    return { services, photo, deliverMask, onProgress, onResult };
  }

  test('times out after exactly 15 s', async () => {
    const { onResult } = await startStalledSegmentation();

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onResult).toHaveBeenCalledWith({ status: 'timeout' });
  });

  test('discards and deletes a mask that arrives after the timeout', async () => {
    const { services, photo, deliverMask, onProgress } = await startStalledSegmentation();
    const readPixels = jest.spyOn(photo.image, 'readPixels');
    await jest.advanceTimersByTimeAsync(15_000);

    deliverMask();
    await jest.runAllTimersAsync();

    expect(onProgress).not.toHaveBeenCalled();
    expect(readPixels).not.toHaveBeenCalled();
    expect(await services.files.getFileSize(MASK_URI)).toBeNull();
  });

  test('resolves on abort without waiting for the engine', async () => {
    const controller = new AbortController();
    const { onResult } = await startStalledSegmentation(controller.signal);

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(onResult).toHaveBeenCalledWith({ status: 'cancelled' });
  });

  test('starts no inference after an abort', async () => {
    jest.useFakeTimers();
    const controller = new AbortController();
    const computeLogits = jest.spyOn(segmentationModel, 'computeLogits');

    await segmentSubjects(createServices(), toPhoto(buildDisc('brown')), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await jest.runAllTimersAsync();

    expect(computeLogits).not.toHaveBeenCalled();
  });
});

describe('transparent PNG', () => {
  test('skips both engines', async () => {
    const services = createServices();
    const segmentOnPlatform = jest.spyOn(services.platformSegmenter, 'segmentSubjects');
    const computeLogits = jest.spyOn(segmentationModel, 'computeLogits');

    const result = await segmentSubjects(services, readPhoto('stickers/daisy.png'));

    expect(getSubjects(result)).toHaveLength(1);
    expect(segmentOnPlatform).not.toHaveBeenCalled();
    expect(computeLogits).not.toHaveBeenCalled();
  });

  test('keeps alpha 0 in its corners', async () => {
    const photo = toPhoto(buildDisc('transparent'));

    const [subject] = getSubjects(await segmentSubjects(createServices(), photo));

    const rows = readCutoutRows(encodeSubject(photo.image, subject, []));
    const corners = [rows[12][12], rows[12][203], rows[203][12], rows[203][203]];
    expect(corners.map(([, , , alpha]) => alpha)).toEqual([0, 0, 0, 0]);
    expect(rows[108][108]).toEqual([255, 255, 255, 255]);
  });

  test('has no subject if it is blank', async () => {
    const photo = toPhoto(buildImage(100, 100, 'transparent'));

    expect(await segmentSubjects(createServices(), photo)).toEqual({ status: 'noSubject' });
  });
});
