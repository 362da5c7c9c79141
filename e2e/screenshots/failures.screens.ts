import type { Page } from '@playwright/test';

import { captureScreens } from './captureScreens';

/** Runs `sql` on the open database, then launches the app again. */
async function relaunchAfter(page: Page, sql: string): Promise<void> {
  await page.evaluate(async (script) => {
    await (await window.preview.services.openDatabase()).executeScript(script);
  }, sql);
  await page.reload();
}

const seed = { stickers: 1, boards: [{ title: 'Trip' }] };

captureScreens('failures at launch', { seed }, async ({ page, t, capture }) => {
  const states = [
    ['newerSchema', 'failure-newer-version', 'PRAGMA user_version = 99'],
    ['missingDatabase', 'failure-missing-database', 'PRAGMA user_version = 0'],
    ['unreadable', 'failure-unreadable', 'PRAGMA user_version = 1; DROP TABLE settings'],
  ] as const;
  for (const [cause, screenName, sql] of states) {
    await relaunchAfter(page, sql);
    await page.getByText(t(`common.failure.${cause}.title`)).waitFor();
    await capture(screenName);
  }
});

captureScreens('missing content', { seed }, async ({ app, page, t, capture }) => {
  await app.getButton('Trip').locator('img').waitFor();
  await page.evaluate(async () => {
    const { files, openDatabase } = window.preview.services;
    await (await openDatabase()).executeScript('DELETE FROM boards');
    await files.deleteDirectory(files.getDocumentUri('stickers'));
  });
  await app.pressButton('Trip');
  await capture('editor-missing-board');

  await app.pressButton(t('editor.missingBoard.action'));
  await app.openTab(t('common.tabs.Settings'));
  await app.pressButton(new RegExp(`^${t('settings.backup')}`));
  await app.pressButton(t('backup.backUp'));
  await page.getByText(t('backup.failure.missingImage.title')).waitFor();
  await capture('backup-missing-picture');
});
