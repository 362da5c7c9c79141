import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'Pacific/Honolulu' });

test('the acquisition date does not shift west of UTC', async ({ app }) => {
  await app.launchApp({ seed: { stickers: [{ name: 'Daisy', acquiredOn: '2026-05-01' }] } });
  await app.openTab('Library');

  await app.pressButton('Daisy');

  await expect(app.getButton('Acquired, 1 May 2026')).toBeVisible();
});
