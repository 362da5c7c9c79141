import { fireEvent, screen } from '@testing-library/react-native';

import { setAppState } from '../../../test/appState';
import {
  buildDiscPhoto,
  createMaskingServices,
  openCapture,
  pickPhotos,
  takePhoto,
  waitForStickerDetail,
} from '../../../test/captureHelpers';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import type { FakeServices } from '../../../test/createFakeServices';
import { listStickers } from '../../storage/stickerRepository';

let services: FakeServices;
beforeEach(() => {
  services = createMaskingServices();
});

async function renderCapture() {
  const app = await renderApp({}, services);
  await openCapture();
  return app;
}

describe('the camera permission', () => {
  test('is requested when Capture first opens', async () => {
    services.camera.permission = 'undetermined';

    await renderCapture();

    expect(await screen.findByTestId('active-camera')).toBeOnTheScreen();
  });

  test('is checked again on returning from Settings', async () => {
    services.camera.permission = 'denied';
    await renderCapture();
    await pressButton('Open Settings');
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);

    await setAppState('background');
    services.camera.permission = 'granted';
    await setAppState('active');

    expect(await screen.findByTestId('active-camera')).toBeOnTheScreen();
  });

  test('is not needed to save a picked photo', async () => {
    services.camera.permission = 'denied';
    const { storage } = await renderCapture();
    await screen.findByText('Camera access is off');

    await pickPhotos(services, [buildDiscPhoto(1)]);
    await pressButton('Save sticker');
    await waitForStickerDetail();

    expect(await listStickers(storage)).toMatchObject([{ source: 'photo' }]);
  });
});

describe('the camera', () => {
  test('is inactive in the background', async () => {
    await renderCapture();
    await screen.findByTestId('active-camera');

    await setAppState('background');

    expect(screen.getByTestId('inactive-camera')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('is inactive behind the review', async () => {
    await renderCapture();

    await takePhoto(services, buildDiscPhoto(1));
    await screen.findByText('Check the cutout');

    expect(screen.getByTestId('inactive-camera', { includeHiddenElements: true })).toBeTruthy();
  });

  test('follows the flash switch', async () => {
    const preview = jest.spyOn(services.camera, 'Preview');
    await renderCapture();

    await pressControl('switch', 'Flash');

    expect(preview.mock.lastCall?.[0].isFlashEnabled).toBe(true);
  });

  test('starts again after a start failure', async () => {
    await renderCapture();
    await fireEvent(await screen.findByTestId('active-camera'), 'error');
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(await screen.findByTestId('active-camera')).toBeOnTheScreen();
  });
});

describe('the picker', () => {
  test('opens once for a double tap, for at most 30 photos', async () => {
    const pick = jest.spyOn(services.photoPicker, 'pickPhotos');
    pick.mockReturnValue(new Promise(() => undefined));
    await renderCapture();

    await pressButton('Choose from Photos');
    await pressButton('Choose from Photos');

    expect(pick.mock.calls).toEqual([[30]]);
  });

  test('links to Settings if photo access is denied', async () => {
    services.photoPicker.result = { status: 'denied' };
    await renderCapture();

    await pressButton('Choose from Photos');
    await screen.findByText('Photo access is off');
    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

test('opening Capture creates the model session', async () => {
  const loadModel = jest.spyOn(services.segmentationModel, 'loadModel');

  await renderCapture();

  expect(loadModel).toHaveBeenCalledTimes(1);
});
