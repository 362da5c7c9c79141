import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'Pacific/Honolulu' });

test('the acquisition date does not shift west of UTC', async ({ app }) => {
  await app.launchApp({ seed: { stickers: [{ name: 'Daisy', acquiredOn: '2026-05-01' }] } });
  await app.openTab('Library');

  await app.pressButton('Daisy');

  await expect(app.getButton('Acquired, 1 May 2026')).toBeVisible();
});

test('Today is the local date, not the date in UTC', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-10T05:00:00Z');
  await app.launchApp({ seed: { stickers: [{ name: 'Daisy' }] } });
  await app.openTab('Library');
  await app.pressButton('Daisy');
  await app.pressButton(/^Acquired/);

  await app.pressButton('Today');

  await expect(app.getButton('Acquired, 9 January 2027')).toBeVisible();
});

test.describe('on a Japanese phone', () => {
  test.use({ locale: 'ja-JP' });

  test('the app starts in Japanese', async ({ app, page }) => {
    await app.launchApp();

    await expect(page.getByRole('tab', { name: '設定' })).toBeVisible();
  });
});
