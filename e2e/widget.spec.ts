import { expect, test } from './support/fixtures';

test('tapping the widget opens Widget setup, then the chosen board', async ({ app, page }) => {
  await app.launchApp({ seed: { boards: [{ title: 'Spring' }] } });
  const tapWidget = () => page.evaluate(() => window.preview.tapWidget());
  const getWidgetKind = () => page.evaluate(() => window.preview.getState().widget?.kind);

  await tapWidget();
  await page.getByRole('radio', { name: /^Spring/ }).click();
  await expect.poll(getWidgetKind, { timeout: 60_000 }).toBe('board');
  await app.relaunchApp();
  await tapWidget();

  await expect(page.getByRole('heading', { name: 'Spring' })).toBeVisible();
  await expect(page).toHaveURL('/app');
});
