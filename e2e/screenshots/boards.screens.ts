import { SAMPLE_COLLECTION } from '../../dev/sampleCollection';
import { expect } from '../support/fixtures';
import { captureScreens } from './captureScreens';

captureScreens('boards, empty', {}, async ({ app, t, capture }) => {
  await capture('boards-empty');
  await app.pressButton(t('boards.empty.action'));
  await capture('board-create');
  await app.pressButton(t('boards.createBoard'));
  await app.getButton(t('editor.addSticker')).waitFor();
  await capture('editor-empty');
  await app.pressButton(t('editor.addSticker'));
  await capture('editor-add-empty');
});

captureScreens('boards', { seed: SAMPLE_COLLECTION }, async ({ app, page, t, capture }) => {
  await expect(page.locator('img[src*="snapshot"]')).toHaveCount(3, { timeout: 240_000 });
  await capture('boards');

  const openMenu = () => app.pressButton(t('boards.menu.label', { title: 'Japan, spring' }));
  await openMenu();
  await capture('board-menu');
  await page.getByRole('menuitem', { name: t('boards.menu.rename') }).click();
  await capture('board-rename');
  await app.pressButton(t('common.cancel'));

  await openMenu();
  await page.getByRole('menuitem', { name: t('boards.menu.delete') }).click();
  await capture('board-delete');
});
