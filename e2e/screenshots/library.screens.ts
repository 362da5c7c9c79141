import type { Page } from '@playwright/test';

import { SAMPLE_COLLECTION } from '../../dev/sampleCollection';
import { captureScreens } from './captureScreens';

const seed = SAMPLE_COLLECTION;

/** The sheets show the boards, so their snapshots must exist first. */
async function waitForSnapshots(page: Page): Promise<void> {
  await page.locator('img[src*=snapshots]').nth(2).waitFor({ state: 'attached', timeout: 300_000 });
}

captureScreens('empty library', {}, async ({ app, t, capture }) => {
  await app.openTab(t('common.tabs.Library'));
  await capture('library-empty');
});

captureScreens('library', { seed }, async ({ app, page, t, capture }) => {
  const searchField = page.getByRole('searchbox');
  await waitForSnapshots(page);
  await app.openTab(t('common.tabs.Library'));
  await capture('library-ad');
  await app.updateState({ isOffline: true });
  await capture('library');

  await searchField.fill('Expo');
  await capture('library-search');
  await searchField.fill('Expo zebra');
  await capture('library-no-results');
  await searchField.clear();

  await app.pressButton(t('library.sort.label', { order: t('library.sort.newest') }));
  await capture('library-sort');
  await page.getByRole('radio', { name: t('library.sort.name') }).click();

  await app.pressButton(t('library.select'));
  for (const name of ['Admit one', 'Cedar Ridge badge', 'Cherry blossom']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await capture('library-select');

  await app.pressButton(t('library.selection.tag'));
  await capture('library-tag-unchanged');
  await page.getByRole('checkbox', { name: 'Favourites' }).last().click();
  await capture('library-tag');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('common.delete'));
  await capture('library-delete');
  await app.pressButton(t('library.delete.cancel', { count: 3 }));

  await app.pressButton(t('library.addToBoard'));
  await capture('board-picker');
  await app.pressButton(/^Trail club/);
  await capture('library-added');
});

captureScreens('sticker detail', { seed }, async ({ app, page, t, capture }) => {
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await waitForSnapshots(page);
  await app.openTab(t('common.tabs.Library'));
  await page.getByRole('searchbox').fill('Cedar');
  await app.pressButton('Cedar Ridge badge');
  await capture('sticker-detail');

  await app.pressButton(t('library.detail.delete'));
  await capture('sticker-delete');
  await app.pressButton(t('library.delete.cancel', { count: 1 }));

  await app.pressButton(new RegExp(`^${t('library.fields.acquiredOn')}`));
  await capture('sticker-date');
  await app.pressButton(t('library.calendar.clear'));

  await getField(t('library.fields.name')).clear();
  await getField(t('library.fields.memo')).clear();
  await getField(t('library.fields.shop')).clear();
  await capture('sticker-shop');

  await app.pressButton(t('library.fields.addTag'));
  await page.mouse.wheel(0, 1000);
  await capture('sticker-tags');
  await app.pressButton(t('library.fields.finishTags'));

  await app.updateState({ isStorageFull: true });
  await getField(t('library.fields.name')).fill(
    'Cedar Ridge Trail Club fiftieth anniversary summit badge, second edition',
  );
  await capture('sticker-unsaved');
  await app.pressButton(t('common.back'));
  await capture('sticker-discard');
});
