import { screen } from '@testing-library/react-native';

import { listStickers } from '../../src/storage/stickerRepository';
import { setAppState } from '../appState';
import { openCapture, readAlphas, takePhoto, waitForStickerDetail } from '../captureHelpers';
import { createFakeServices } from '../createFakeServices';
import { pressButton, renderApp } from '../renderApp';
import { readSample } from '../samples';

test('acceptance check 2: without camera permission, Capture explains and offers the picker', async () => {
  const services = createFakeServices();
  services.camera.permission = 'denied';
  await renderApp({}, services);

  await openCapture();

  expect(await screen.findByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Choose from Photos' })).toBeEnabled();
});

test('acceptance check 3: a desk photo becomes a transparent sticker in the Library, with no network use', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));
  const services = createFakeServices();
  services.platformSegmenter.result = { status: 'unavailable' };
  // The first load must not count toward the segmentation timeout.
  await services.segmentationModel.loadModel();
  const { storage } = await renderApp({}, services);
  const fetchSubscription = jest.spyOn(services.billing, 'fetchSubscription');

  await openCapture();
  await setAppState('active');
  await takePhoto(services, readSample('photos/desk-single.jpg'));
  await pressButton('Save sticker');
  await waitForStickerDetail();
  expect(fetch).not.toHaveBeenCalled();
  expect(fetchSubscription).not.toHaveBeenCalled();
  expect(services.adsAndAnalytics.events).toEqual([{ name: 'app_opened' }]);
  expect(screen.queryByTestId('ad-banner', { includeHiddenElements: true })).toBeNull();
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Untitled sticker/ })).toBeOnTheScreen();
  const [sticker] = await listStickers(storage);
  const [corner, center] = [
    { x: 0.08, y: 0.08 },
    { x: 0.5, y: 0.5 },
  ];
  expect(await readAlphas(services, sticker, [corner, center])).toEqual([0, 255]);
});

test('acceptance check 7: a free user with 30 stickers gets the Paywall instead of a 31st', async () => {
  await renderApp({ stickers: 30 });

  await openCapture();

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});
