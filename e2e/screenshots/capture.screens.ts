import { getSamplePath } from '../support/PreviewApp';
import { captureScreens } from './captureScreens';

captureScreens('one sticker', {}, async ({ app, page, t, capture }) => {
  await app.pressButton(t('common.tabs.capture'));
  await capture('capture');
  await app.pressButton(t('capture.shutter'));
  await app.getButton(t('capture.save', { count: 1 })).waitFor();
  await capture('cutout-review');
  await page.getByRole('radio', { name: t('capture.brush.restore') }).click();
  await page
    .getByRole('img', { name: t('capture.brush.canvas') })
    .tap({ position: { x: 50, y: 70 } });
  await capture('cutout-restore');
  await app.pressButton(t('capture.selectArea.title'));
  await capture('select-area');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('capture.retake'));
  await capture('cutout-discard');
});

captureScreens(
  'several stickers',
  { seed: { stickers: 28 }, state: { cameraSample: 'desk-multiple' } },
  async ({ app, page, t, capture }) => {
    await app.pressButton(t('common.tabs.capture'));
    await app.pressButton(t('capture.shutter'));
    await page.getByRole('checkbox', { name: t('capture.cutoutLabel', { number: 5 }) }).click();
    await capture('cutout-multiple');
    await app.pressButton(t('capture.touchUpCutout', { number: 1 }));
    await capture('cutout-touch-up');
    await app.pressButton(t('common.done'));
    await app.pressButton(t('capture.save', { count: 4 }));
    await page.getByText(t('capture.limitNotice', { count: 2 })).waitFor({ state: 'attached' });
    await app.pressButton(t('common.close'));
    await capture('cutout-limit');
    await app.pressButton(t('common.close'));
    await app.pressButton(t('capture.discard.confirm'));
    await capture('batch-details');
  },
);

captureScreens(
  'permissions',
  { state: { isCameraDenied: true, isPhotosDenied: true } },
  async ({ app, page, t, capture }) => {
    await app.pressButton(t('common.tabs.capture'));
    await capture('camera-denied');
    await app.pressButton(t('capture.choosePhotos'));
    await capture('photos-denied');
    await app.pressButton(t('common.cancel'));
    await page.evaluate(() => {
      window.preview.services.camera.getPermission = () =>
        Promise.reject(new Error('Camera in use'));
    });
    await app.pressButton(t('common.close'));
    await app.pressButton(t('common.tabs.capture'));
    await capture('camera-failed');
  },
);

captureScreens(
  'failures',
  { state: { cameraSample: 'desk-empty' } },
  async ({ app, page, t, capture }) => {
    await app.pressButton(t('common.tabs.capture'));
    await app.pressButton(t('capture.shutter'));
    await app.getButton(t('capture.crop.title')).waitFor();
    await capture('cutout-failed');
    await app.pressButton(t('capture.selectArea.title'));
    await app.pressButton(t('capture.selectArea.confirm'));
    await page.getByText(t('capture.selectArea.noSubject')).waitFor();
    await capture('select-area-failed');
    await app.pressButton(t('common.back'));
    await app.pressButton(t('capture.retake'));

    await page.evaluate(() => {
      window.preview.services.platformSegmenter.segmentSubjects = () =>
        new Promise(() => undefined);
    });
    await app.pickFiles(t('capture.choosePhotos'), getSamplePath('photos/desk-single.jpg'));
    await capture('cutout-progress');
    await page.getByText(t('capture.failure.timeout.title')).waitFor();
    await capture('cutout-timeout');
    await app.pressButton(t('capture.crop.title'));
    await page.getByRole('radio', { name: t('capture.crop.oval') }).click();
    await capture('manual-crop');
    await app.pressButton(t('common.back'));
    await app.pressButton(t('common.close'));

    await app.pressButton(t('common.tabs.capture'));
    const emptyFile = { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) };
    await app.pickFiles(t('capture.choosePhotos'), [emptyFile, emptyFile]);
    await capture('photo-unreadable');
  },
);
