import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  buildDiscPhoto,
  createMaskingServices,
  drawStroke,
  fireBrushTouches,
  pickPhotos,
  readAlphas,
  setPickedPhotos,
  CUTOUT_CENTER,
  readStickers,
  renderCapture,
  reviewDiscs,
  saveSticker,
  takePhoto,
  waitForStickerDetail,
  waitForView,
} from '../../../test/captureHelpers';
import type { FakeServices } from '../../../test/createFakeServices';
import { pressAndroidBack, pressButton, pressControl } from '../../../test/renderApp';
import { listCachePaths } from '../../../test/storageHelpers';

const CENTER = { x: 0.5, y: 0.5 };

let services: FakeServices;
beforeEach(() => {
  services = createMaskingServices();
});

describe('saving', () => {
  test('a double tap saves one sticker', async () => {
    await reviewDiscs(services, 1);
    const saveButton = screen.getByRole('button', { name: 'Save sticker' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await waitForStickerDetail();

    expect(await readStickers(services)).toHaveLength(1);
  });

  test('records the camera as the source', async () => {
    await reviewDiscs(services, 1);

    expect(await saveSticker(services)).toMatchObject({ source: 'camera' });
  });

  test('leaves no temporary file', async () => {
    await reviewDiscs(services, 1);

    await saveSticker(services);

    await waitFor(() => expect(listCachePaths(services.files)).toEqual([]));
  });

  test('leaves out an unchecked sticker', async () => {
    await reviewDiscs(services, 3);

    await pressControl('checkbox', 'Sticker 2');
    await pressButton('Save 2 stickers');
    await screen.findByText('2 stickers saved');

    expect(await readStickers(services)).toHaveLength(2);
  });

  test('a failure keeps the review and its brush edits for another try', async () => {
    await reviewDiscs(services, 1);
    await drawStroke(CUTOUT_CENTER);
    services.files.isFull = true;
    await pressButton('Save sticker');
    await screen.findByText('Not enough storage');

    services.files.isFull = false;
    const sticker = await saveSticker(services);

    expect(await readAlphas(services, sticker, [CENTER])).toEqual([0]);
  });
});

describe('past the free limit', () => {
  async function saveThreeWithRoomForOne() {
    await reviewDiscs(services, 3, { stickers: 29 });
    await pressButton('Save 3 stickers');
    await screen.findByRole('button', { name: /^Subscribe/ });
  }

  test('what fits is saved and the rest stays in the review', async () => {
    await saveThreeWithRoomForOne();

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Save 2 stickers' })).toBeEnabled();
    expect(await readStickers(services)).toHaveLength(30);
  });

  test('after a purchase the rest is saved and the batch form covers all', async () => {
    await saveThreeWithRoomForOne();

    await pressButton(/^Subscribe/);
    await pressButton('Save 2 stickers');

    expect(await screen.findByText('3 stickers saved')).toBeOnTheScreen();
    expect(await readStickers(services)).toHaveLength(32);
  });
});

describe('the brush', () => {
  test('undo removes a stroke', async () => {
    await reviewDiscs(services, 1);
    await drawStroke(CUTOUT_CENTER);

    await pressButton('Undo');

    expect(await readAlphas(services, await saveSticker(services), [CENTER])).toEqual([255]);
  });

  test('redo applies an undone stroke again', async () => {
    await reviewDiscs(services, 1);
    await drawStroke(CUTOUT_CENTER);
    await pressButton('Undo');

    await pressButton('Redo');

    expect(await readAlphas(services, await saveSticker(services), [CENTER])).toEqual([0]);
  });

  test.each([
    [8, 255],
    [72, 0],
  ])('of size %i leaves alpha %i beside the touch', async (diameterPt, expectedAlpha) => {
    await reviewDiscs(services, 1);
    await fireEvent(screen.getByLabelText('Brush size'), 'valueChange', diameterPt);

    await drawStroke(CUTOUT_CENTER);

    const sticker = await saveSticker(services);
    expect(await readAlphas(services, sticker, [{ x: 0.6, y: 0.5 }])).toEqual([expectedAlpha]);
  });

  test('Restore brings back what was erased', async () => {
    await reviewDiscs(services, 1);
    await drawStroke(CUTOUT_CENTER);

    await pressControl('radio', 'Restore');
    await drawStroke(CUTOUT_CENTER);

    expect(await readAlphas(services, await saveSticker(services), [CENTER])).toEqual([255]);
  });

  test('a pinch leaves the mask unchanged', async () => {
    await reviewDiscs(services, 1);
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
    expect(await readAlphas(services, await saveSticker(services), [CENTER])).toEqual([255]);
  });

  test('a fully erased cutout is not saved', async () => {
    await reviewDiscs(services, 1);
    for (const y of range(20, 300, 24)) await drawStroke({ x: 0, y }, { x: 300, y });

    await pressButton('Save sticker');

    expect(await screen.findByText(/^Everything is erased/)).toBeOnTheScreen();
    expect(await readStickers(services)).toEqual([]);
  });
});

describe('leaving', () => {
  test('Retry returns to the camera without asking if nothing is edited', async () => {
    await reviewDiscs(services, 1);

    await pressButton('Retry');

    expect(await screen.findByTestId('active-camera')).toBeOnTheScreen();
  });

  test('Retry after picking reviews the newly picked photo', async () => {
    await renderCapture(services);
    await pickPhotos(services, [buildDiscPhoto(1)]);
    await waitForView('Check the cutout');
    await setPickedPhotos(services, [buildDiscPhoto(2)]);

    await pressButton('Retry');

    expect(await screen.findByText('2 stickers found')).toBeOnTheScreen();
  });

  test('Android back asks before discarding brush edits', async () => {
    await reviewDiscs(services, 1);
    await drawStroke(CUTOUT_CENTER);

    await pressAndroidBack(services);

    expect(await screen.findByText('Discard this cutout?')).toBeOnTheScreen();
  });

  test('Android back closes the touch-up before the review', async () => {
    await reviewDiscs(services, 2);
    await pressButton('Touch up sticker 1');

    await pressAndroidBack(services);

    expect(screen.getByText('2 stickers found')).toBeOnTheScreen();
  });

  test('Close discards several cutouts after confirmation', async () => {
    await reviewDiscs(services, 2);

    await pressButton('Close');
    await screen.findByText('Discard 2 cutouts?');
    await pressButton('Discard');

    expect(await screen.findByRole('tab', { name: 'Boards' })).toBeOnTheScreen();
    expect(await readStickers(services)).toEqual([]);
  });

  test('Cancel during segmentation returns to the camera and leaves no temporary file', async () => {
    services.platformSegmenter.segmentSubjects = () => new Promise(() => undefined);
    await renderCapture(services);
    await takePhoto(services, buildDiscPhoto(1));

    await pressButton('Cancel');

    expect(await screen.findByTestId('active-camera')).toBeOnTheScreen();
    await waitFor(() => expect(listCachePaths(services.files)).toEqual([]));
  });
});
