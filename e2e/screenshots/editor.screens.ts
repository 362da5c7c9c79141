import { SAMPLE_COLLECTION } from '../../dev/sampleCollection';
import { EditorPage, offsetPoint } from '../support/EditorPage';
import { captureScreens } from './captureScreens';

const seed = { ...SAMPLE_COLLECTION, boards: SAMPLE_COLLECTION.boards?.slice(-1) };

captureScreens('editor', { seed }, async ({ app, page, t, capture }) => {
  const editor = await EditorPage.openBoard(page, 'Japan, spring');
  await capture('editor-unselected');
  await editor.tapPlacement('Daisy');
  await capture('editor');

  const daisy = await editor.getPlacementCenter('Daisy');
  await editor.pressTouches([daisy]);
  await editor.moveTouches([daisy], [offsetPoint(daisy, 2, -50)]);
  await capture('editor-drag');
  await editor.cancelTouches();

  await app.pressButton(t('editor.style'));
  await editor.waitForImages();
  await capture('editor-style-focus');
  await app.pressButton(t('common.done'));

  await app.pressButton(t('editor.addSticker'));
  await capture('editor-add');
  await app.pressButton(t('common.done'));

  await page.waitForTimeout(500);
  await editor.tapPlacement('Fuji stamp');
  await app.pressButton(t('editor.lock'));
  await capture('editor-locked');
  await app.pressButton(t('editor.unlock'));
  await page.getByText(t('editor.saveStatus.saved')).waitFor();

  await app.updateState({ isStorageFull: true });
  await app.pressButton(t('editor.forward'));
  await page.getByText(t('common.notEnoughStorage')).waitFor();
  await capture('storage-full');
  await app.updateState({ isStorageFull: false });

  await page.getByText(t('common.notEnoughStorage')).waitFor({ state: 'hidden' });
  await app.pressButton(t('editor.autoArrange'));
  await editor.waitForImages();
  await capture('editor-arranged');
  await app.pressButton(t('editor.zoomIn', { percent: 100 }));
  await editor.waitForImages();
  await capture('editor-zoomed');
});
