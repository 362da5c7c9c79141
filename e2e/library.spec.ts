import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

/** Returns the labels of the grid's cells in reading order, which recycling hides from the DOM. */
function listCellLabels(page: Page): Promise<(string | null)[]> {
  return page.getByTestId('sticker-cell').evaluateAll((cells) =>
    cells
      .map((cell) => ({ label: cell.ariaLabel, box: cell.getBoundingClientRect() }))
      .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
      .map(({ label }) => label),
  );
}

test('Japanese composition continues through the length limit and an autosave', async ({
  app,
  page,
}) => {
  const name = 'あ'.repeat(58);
  await app.launchApp({ seed: { stickers: [{ name }] } });
  await app.openTab('Library');
  await app.pressButton(name);
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameField.press('Control+End');
  const session = await page.context().newCDPSession(page);

  const composition = { text: 'とうきょう', selectionStart: 5, selectionEnd: 5 };
  await session.send('Input.imeSetComposition', composition);
  await page.getByText('Saved', { exact: true }).waitFor();
  await session.send('Input.insertText', { text: '東京' });
  await app.pressButton('Back');

  await expect(app.getButton(`${name}東京`)).toBeVisible();
});

test('sorting by name reorders the grid', async ({ app, page }) => {
  const stickers = ['Owl', 'Cake', 'Zebra', 'Fox'].map((name) => ({ name }));
  await app.launchApp({ seed: { stickers } });
  await app.openTab('Library');

  await app.pressButton('Sort by: Newest');
  await page.getByRole('radio', { name: 'Name' }).click();

  await expect.poll(() => listCellLabels(page)).toEqual(['Cake', 'Fox', 'Owl', 'Zebra']);
});

test('recycled cells show the image and selection of their own sticker', async ({ app, page }) => {
  await app.launchApp({ seed: { stickers: 120, isPro: true } });
  await app.openTab('Library');
  await app.pressButton('Select');
  const getCell = (name: string) => page.getByRole('checkbox', { name, exact: true });
  await getCell('Sticker 120').click();
  const selectedUri = await getCell('Sticker 120').locator('img').getAttribute('src');

  await page.mouse.wheel(0, 10_000);

  await expect(getCell('Sticker 1')).toBeInViewport();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(page.locator(`img[src="${selectedUri}"]`)).toHaveCount(0);
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
});

async function scrollLargeLibrary(app: PreviewApp): Promise<void> {
  const { page } = app;
  await app.launchApp({ seed: { stickers: 120, isPro: true } });
  await app.openTab('Library');
  await app.getButton('Sticker 120').hover();

  await page.mouse.wheel(0, 2000);

  await expect(app.getButton('Sticker 60')).toBeInViewport();
}

test('the grid mounts at most 60 cells', async ({ app, page }) => {
  await scrollLargeLibrary(app);

  expect(await page.getByTestId('sticker-cell').count()).toBeLessThanOrEqual(60);
});

test('the grid loads only thumbnails', async ({ app, page }) => {
  await scrollLargeLibrary(app);

  await expect(page.getByTestId('sticker-cell').locator('img:not([src*=thumbnails])')).toHaveCount(
    0,
  );
});

test('the grid takes the space of an ad that fails to load', async ({ app, page }) => {
  await app.launchApp({ seed: { stickers: 24 } });
  await app.openTab('Library');
  const readGridBottom = async () => {
    const box = await page.getByTestId('sticker-grid').boundingBox();
    return box!.y + box!.height;
  };
  await expect.poll(readGridBottom).toBeLessThan(700);

  await app.updateState({ isOffline: true });

  await expect.poll(readGridBottom).toBe(844);
});
