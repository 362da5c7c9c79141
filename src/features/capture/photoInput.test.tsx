import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildDiscPhoto,
  createMaskingServices,
  pickPhotos,
  readAlphas,
  setPickedPhotos,
  readStickers,
  renderCapture,
  saveSticker,
  takePhoto,
  waitForView,
} from '../../../test/captureHelpers';
import type { FakeServices } from '../../../test/createFakeServices';
import { buildImage } from '../../../test/cutoutHelpers';
import { encodeOrientedJpeg } from '../../../test/exifPhotos';
import { pressButton, pressControl } from '../../../test/renderApp';
import { createPaint } from '../../../test/renderingHelpers';
import { readSample } from '../../../test/samples';
import { listCachePaths } from '../../../test/storageHelpers';
import { encodePng } from '../../rendering/skiaImage';

const CENTER = { x: 0.5, y: 0.5 };

let services: FakeServices;
beforeEach(() => {
  services = createMaskingServices();
});

describe('several photos', () => {
  test('only one is loaded at a time', async () => {
    await renderCapture(services);
    await pickPhotos(services, [buildDiscPhoto(1), buildDiscPhoto(2)]);
    await screen.findByText('Photo 1 of 2');

    await pressButton('Save sticker');
    await screen.findByText('2 stickers found');

    expect(listCachePaths(services.files)).toEqual(['normalized/1.png']);
  });

  test('an unreadable one is skipped without losing the others', async () => {
    await renderCapture(services);
    await pickPhotos(services, [buildDiscPhoto(1), new Uint8Array(0), buildDiscPhoto(1)]);

    await pressButton('Save sticker');
    await screen.findByText('This photo can’t be read');
    await pressButton('Skip');
    await pressButton('Save sticker');

    expect(await screen.findByText('2 stickers saved')).toBeOnTheScreen();
  });

  test('stopping early shows the sticker saved so far', async () => {
    await renderCapture(services);
    await pickPhotos(
      services,
      range(3).map(() => buildDiscPhoto(1)),
    );
    await pressButton('Save sticker');
    await screen.findByText('Photo 2 of 3');
    await waitForView('Check the cutout');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Delete this sticker' })).toBeOnTheScreen();
  });

  test('all eight EXIF orientations give the same upright cutout', async () => {
    const letterL = buildImage(240, 320, 'black', (canvas) => {
      canvas.drawRect({ x: 60, y: 60, width: 48, height: 200 }, createPaint('white'));
      canvas.drawRect({ x: 60, y: 212, width: 120, height: 48 }, createPaint('white'));
    });
    const orientations = range(1, 9);
    await renderCapture(services);
    await pickPhotos(
      services,
      orientations.map((value) => encodeOrientedJpeg(letterL, value)),
    );

    for (const orientation of orientations) {
      await screen.findByText(`Photo ${orientation} of 8`);
      await pressButton('Save sticker');
    }
    await screen.findByText('8 stickers saved');

    const corners = [0.12, 0.88].flatMap((y) => [0.2, 0.8].map((x) => ({ x, y })));
    for (const sticker of await readStickers(services)) {
      expect(sticker.height / sticker.width).toBeCloseTo(216 / 136, 1);
      expect(await readAlphas(services, sticker, corners)).toEqual([255, 0, 255, 255]);
    }
  });
});

describe('failures', () => {
  test.each([
    ['a text file', 'This photo can’t be read', () => Buffer.from('not an image')],
    [
      'a truncated JPEG',
      'This photo can’t be read',
      () => readSample('photos/desk-single.jpg').slice(0, 50_000),
    ],
    ['a 1 × 1 image', 'This photo is too small', () => encodePng(buildImage(1, 1, 'red'))],
  ])('%s shows "%s"', async (_name, message, buildFile) => {
    await renderCapture(services);

    await pickPhotos(services, [buildFile()]);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('Retry loads the same photo after full storage has been freed', async () => {
    await renderCapture(services);
    await setPickedPhotos(services, [buildDiscPhoto(2)]);
    services.files.isFull = true;
    await pressButton('Choose from Photos');
    await screen.findByText('Not enough storage');

    services.files.isFull = false;
    await pressButton('Retry');

    expect(await screen.findByText('2 stickers found')).toBeOnTheScreen();
  });

  // This waits for the real timeout, because the rendered app stalls under Jest's fake timers.
  test('Retry after a timeout segments the same photo again', async () => {
    const segment = jest.spyOn(services.platformSegmenter, 'segmentSubjects');
    segment.mockReturnValueOnce(new Promise(() => undefined));
    await renderCapture(services);
    await takePhoto(services, buildDiscPhoto(2));
    await screen.findByText('That took too long');

    await pressButton('Retry');

    expect(await screen.findByText('2 stickers found')).toBeOnTheScreen();
  });

  test('without a subject, a manual oval crop continues to the brush and saves', async () => {
    await renderCapture(services);
    await takePhoto(services, buildDiscPhoto(0));
    await screen.findByText("Couldn't find a sticker — try a plainer background");

    await pressButton('Crop by hand');
    await pressControl('radio', 'Oval');
    await pressButton('Use this crop');
    expect(screen.getByRole('radio', { name: 'Erase' })).toBeChecked();
    const sticker = await saveSticker(services);

    expect(await readAlphas(services, sticker, [{ x: 0.1, y: 0.1 }, CENTER])).toEqual([0, 255]);
  });
});

test('Select area adds a sticker that the platform engine missed', async () => {
  await services.segmentationModel.loadModel();
  await renderCapture(services);
  const { files } = services;
  const maskUri = files.getCacheUri('mask.png');
  await files.writeFile(maskUri, buildDiscPhoto(1));
  services.platformSegmenter.segmentSubjects = async () => ({ status: 'segmented', maskUri });
  await takePhoto(services, buildDiscPhoto(3));
  await waitForView('Check the cutout');

  await pressButton('Select area');
  await waitForView('Select area');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('region-gesture'), [
      { x: 195, y: 290 },
      { x: 150, y: 250 },
      { x: 105, y: 200 },
    ]),
  );
  await pressButton('Cut out');

  expect(await screen.findByText('2 stickers found')).toBeOnTheScreen();
});
