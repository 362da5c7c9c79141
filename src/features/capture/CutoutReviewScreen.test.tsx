import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildDiscPhoto,
  createMaskingServices,
  drawStroke,
  fireBrushTouches,
  openCapture,
  pickPhotos,
  readAlphas,
  setPickedPhotos,
  CUTOUT_CENTER,
  takePhoto,
  waitForStickerDetail,
  waitForView,
} from '../../../test/captureHelpers';
import type { FakeServices } from '../../../test/createFakeServices';
import { buildImage } from '../../../test/cutoutHelpers';
import { encodeOrientedJpeg } from '../../../test/exifPhotos';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { createPaint } from '../../../test/renderingHelpers';
import { readSample } from '../../../test/samples';
import type { CollectionSeed } from '../../../test/seedCollection';
import { encodePng } from '../../rendering/skiaImage';
import { listStickers } from '../../storage/stickerRepository';
import type { Storage } from '../../storage/storage';

const CENTER = { x: 0.5, y: 0.5 };

let services: FakeServices;
let storage: Storage;
beforeEach(() => {
  services = createMaskingServices();
});

async function renderCapture(seed: CollectionSeed = {}) {
  ({ storage } = await renderApp(seed, services));
  await openCapture();
}

async function reviewDiscs(discCount: number, seed: CollectionSeed = {}) {
  await renderCapture(seed);
  await takePhoto(services, buildDiscPhoto(discCount));
  await waitForView(discCount === 1 ? 'Check the cutout' : `${discCount} stickers found`);
}

async function saveSticker() {
  await pressButton('Save sticker');
  await waitForStickerDetail();
  return (await listStickers(storage))[0];
}

function pressAndroidBack() {
  return act(async () => void services.backButton.pressButton());
}

function listCachedFiles() {
  return services.files.listPaths(services.files.getCacheUri(''));
}

describe('saving', () => {
  test('a double tap saves one sticker', async () => {
    await reviewDiscs(1);
    const saveButton = screen.getByRole('button', { name: 'Save sticker' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await waitForStickerDetail();

    expect(await listStickers(storage)).toHaveLength(1);
  });

  test('leaves no temporary file', async () => {
    await reviewDiscs(1);

    await saveSticker();

    await waitFor(() => expect(listCachedFiles()).toEqual([]));
  });

  test('leaves out an unchecked sticker', async () => {
    await reviewDiscs(3);

    await pressControl('checkbox', 'Sticker 2');
    await pressButton('Save 2 stickers');
    await screen.findByText('2 stickers saved');

    expect(await listStickers(storage)).toHaveLength(2);
  });

  test('a failure keeps the review and its brush edits for another try', async () => {
    await reviewDiscs(1);
    await drawStroke(CUTOUT_CENTER);
    services.files.isFull = true;
    await pressButton('Save sticker');
    await screen.findByText('Not enough storage');

    services.files.isFull = false;
    const sticker = await saveSticker();

    expect(await readAlphas(services, sticker, [CENTER])).toEqual([0]);
  });

  test('from the editor, Back from Sticker detail returns to the editor', async () => {
    ({ storage } = await renderApp({ stickers: 1, boards: [{ title: 'Trip' }] }, services));
    await pressButton(/^Trip/);
    await pressButton('Add sticker');
    await pressButton('Capture');
    await takePhoto(services, buildDiscPhoto(1));
    await saveSticker();

    await pressButton('Back');

    expect(await screen.findByTestId('board', { includeHiddenElements: true })).toBeTruthy();
    expect(screen.queryByText('Check the cutout', { includeHiddenElements: true })).toBeNull();
  });
});

describe('past the free limit', () => {
  async function saveThreeWithRoomForOne() {
    await reviewDiscs(3, { stickers: 29 });
    await pressButton('Save 3 stickers');
    await screen.findByRole('button', { name: /^Subscribe/ });
  }

  test('what fits is saved and the rest stays in the review', async () => {
    await saveThreeWithRoomForOne();

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Save 2 stickers' })).toBeEnabled();
    expect(await listStickers(storage)).toHaveLength(30);
  });

  test('after a purchase the rest is saved and the batch form covers all', async () => {
    await saveThreeWithRoomForOne();

    await pressButton(/^Subscribe/);
    await pressButton('Save 2 stickers');

    expect(await screen.findByText('3 stickers saved')).toBeOnTheScreen();
    expect(await listStickers(storage)).toHaveLength(32);
  });
});

describe('the brush', () => {
  test('undo removes a stroke', async () => {
    await reviewDiscs(1);
    await drawStroke(CUTOUT_CENTER);

    await pressButton('Undo');

    expect(await readAlphas(services, await saveSticker(), [CENTER])).toEqual([255]);
  });

  test('Restore brings back what was erased', async () => {
    await reviewDiscs(1);
    await drawStroke(CUTOUT_CENTER);

    await pressControl('radio', 'Restore');
    await drawStroke(CUTOUT_CENTER);

    expect(await readAlphas(services, await saveSticker(), [CENTER])).toEqual([255]);
  });

  test('a pinch leaves the mask unchanged', async () => {
    await reviewDiscs(1);
    const endTouches = [
      { id: 0, x: 100, y: 150 },
      { id: 1, x: 250, y: 150 },
    ];

    await fireBrushTouches('Down', [{ id: 0, ...CUTOUT_CENTER }]);
    await fireBrushTouches('Down', [{ id: 1, x: 200, y: 150 }]);
    await fireBrushTouches('Move', endTouches);
    await fireBrushTouches('Up', [endTouches[1]]);
    await fireBrushTouches('Up', [endTouches[0]]);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    expect(await readAlphas(services, await saveSticker(), [CENTER])).toEqual([255]);
  });

  test('a fully erased cutout is not saved', async () => {
    await reviewDiscs(1);
    for (const y of range(20, 300, 24)) await drawStroke({ x: 0, y }, { x: 300, y });

    await pressButton('Save sticker');

    expect(await screen.findByText(/^Everything is erased/)).toBeOnTheScreen();
    expect(await listStickers(storage)).toEqual([]);
  });
});

describe('leaving', () => {
  test('Retry returns to the camera without asking if nothing is edited', async () => {
    await reviewDiscs(1);

    await pressButton('Retry');

    expect(await screen.findByTestId('active-camera')).toBeOnTheScreen();
  });

  test('Retry after picking reviews the newly picked photo', async () => {
    await renderCapture();
    await pickPhotos(services, [buildDiscPhoto(1)]);
    await waitForView('Check the cutout');
    await setPickedPhotos(services, [buildDiscPhoto(2)]);

    await pressButton('Retry');

    expect(await screen.findByText('2 stickers found')).toBeOnTheScreen();
  });

  test('Android back asks before discarding brush edits', async () => {
    await reviewDiscs(1);
    await drawStroke(CUTOUT_CENTER);

    await pressAndroidBack();

    expect(await screen.findByText('Discard this cutout?')).toBeOnTheScreen();
  });

  test('Android back closes the touch-up before the review', async () => {
    await reviewDiscs(2);
    await pressButton('Touch up sticker 1');

    await pressAndroidBack();

    expect(screen.getByText('2 stickers found')).toBeOnTheScreen();
  });

  test('Close discards several cutouts after confirmation', async () => {
    await reviewDiscs(2);

    await pressButton('Close');
    await screen.findByText('Discard 2 cutouts?');
    await pressButton('Discard');

    expect(await screen.findByRole('tab', { name: 'Boards' })).toBeOnTheScreen();
    expect(await listStickers(storage)).toEqual([]);
  });

  test('Cancel during segmentation returns to the camera and leaves no temporary file', async () => {
    services.platformSegmenter.segmentSubjects = () => new Promise(() => undefined);
    await renderCapture();
    await takePhoto(services, buildDiscPhoto(1));

    await pressButton('Cancel');

    expect(await screen.findByTestId('active-camera')).toBeOnTheScreen();
    await waitFor(() => expect(listCachedFiles()).toEqual([]));
  });
});

describe('several photos', () => {
  test('only one is loaded at a time', async () => {
    await renderCapture();
    await pickPhotos(services, [buildDiscPhoto(1), buildDiscPhoto(2)]);
    await screen.findByText('Photo 1 of 2');

    await pressButton('Save sticker');
    await screen.findByText('2 stickers found');

    expect(listCachedFiles()).toEqual(['normalized/1.png']);
  });

  test('an unreadable one is skipped without losing the others', async () => {
    await renderCapture();
    await pickPhotos(services, [buildDiscPhoto(1), new Uint8Array(0), buildDiscPhoto(1)]);

    await pressButton('Save sticker');
    await screen.findByText('This photo can’t be read');
    await pressButton('Skip');
    await pressButton('Save sticker');

    expect(await screen.findByText('2 stickers saved')).toBeOnTheScreen();
  });

  test('stopping early shows the sticker saved so far', async () => {
    await renderCapture();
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
    await renderCapture();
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
    for (const sticker of await listStickers(storage)) {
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
    await renderCapture();

    await pickPhotos(services, [buildFile()]);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('Retry loads the same photo after full storage has been freed', async () => {
    await renderCapture();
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
    await renderCapture();
    await takePhoto(services, buildDiscPhoto(2));
    await screen.findByText('That took too long');

    await pressButton('Retry');

    expect(await screen.findByText('2 stickers found')).toBeOnTheScreen();
  });

  test('without a subject, a manual oval crop continues to the brush and saves', async () => {
    await renderCapture();
    await takePhoto(services, buildDiscPhoto(0));
    await screen.findByText("Couldn't find a sticker — try a plainer background");

    await pressButton('Crop by hand');
    await pressControl('radio', 'Oval');
    await pressButton('Use this crop');
    expect(screen.getByRole('radio', { name: 'Erase' })).toBeChecked();
    const sticker = await saveSticker();

    expect(await readAlphas(services, sticker, [{ x: 0.1, y: 0.1 }, CENTER])).toEqual([0, 255]);
  });
});

test('Select area adds a sticker that the platform engine missed', async () => {
  await services.segmentationModel.loadModel();
  await renderCapture();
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

describe('the batch form', () => {
  async function typeShop() {
    await reviewDiscs(2, { stickers: [{ name: 'Older' }] });
    await pressButton('Save 2 stickers');
    await userEvent.paste(await screen.findByLabelText('Shop'), 'Expo Hall B');
  }

  test('applies its details to the saved stickers only, then shows the Library', async () => {
    await typeShop();
    await pressButton('Add a tag');
    await userEvent.paste(screen.getByLabelText('New tag'), 'Expo');

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Library', selected: true })).toBeOnTheScreen();
    expect(await listStickers(storage)).toMatchObject([
      { shop: 'Expo Hall B', tags: ['Expo'] },
      { shop: 'Expo Hall B', tags: ['Expo'] },
      { name: 'Older', shop: '', tags: [] },
    ]);
  });

  test('asks before Android back discards typed text', async () => {
    await typeShop();

    await pressAndroidBack();

    expect(await screen.findByText('Discard these details?')).toBeOnTheScreen();
  });
});
