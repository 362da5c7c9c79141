import { SAMPLE_COLLECTION } from '../../dev/sampleCollection';
import { EditorPage } from '../support/EditorPage';
import { expect } from '../support/fixtures';
import { captureScreens } from './captureScreens';

const seed = { ...SAMPLE_COLLECTION, boards: SAMPLE_COLLECTION.boards?.slice(-1) };

captureScreens('styles and export', { seed }, async ({ app, page, t, capture }) => {
  const editor = await EditorPage.openBoard(page, 'Japan, spring');
  const previews = page.getByRole('radio').locator('img[src^="data:"]');
  const chooseOption = (name: string) => page.getByRole('radio', { name }).click();

  await editor.tapPlacement('Daisy');
  await app.pressButton(t('editor.style'));
  await chooseOption(t('style.thin'));
  await expect(previews).toHaveCount(7);
  await editor.waitForImages();
  await capture('style-sheet');
  await app.pressButton(t('common.done'));

  await app.pressButton(t('editor.background'));
  await expect(previews).toHaveCount(12);
  await capture('background-sheet');
  await chooseOption(t('style.backgroundKinds.solid'));
  await chooseOption(t('style.colors.mint'));
  await editor.waitForImages();
  await capture('background-colour');
  await chooseOption(t('style.backgroundKinds.photo'));
  await capture('background-photo');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.undo'));

  await app.pressButton(t('editor.export'));
  await capture('export-progress');
  await expect(app.getButton(t('boardExport.share'))).toBeEnabled();
  await capture('export');
  await app.updateState({ isPhotosDenied: true });
  await app.pressButton(t('boardExport.save'));
  await capture('export-denied');
});
