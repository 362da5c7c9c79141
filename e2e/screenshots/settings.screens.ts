import { SAMPLE_COLLECTION } from '../../dev/sampleCollection';
import { expect } from '../support/fixtures';
import { captureScreens } from './captureScreens';
import { configureLegalUrls } from './legalUrls';

const matchStart = (text: string) => new RegExp(`^${text}`);

captureScreens('widget', { seed: SAMPLE_COLLECTION }, async ({ app, page, t, capture }) => {
  await expect(page.locator('img[src*="snapshot"]')).toHaveCount(3, { timeout: 240_000 });
  await app.openTab(t('common.tabs.Settings'));
  await app.pressButton(matchStart(t('widget.title')));
  await capture('widget-unset');
  await page.getByRole('radio', { name: /^Japan, spring/ }).click();
  await page.getByRole('radio', { checked: true }).waitFor();
  await capture('widget-setup');
  await app.pressButton(t('common.back'));
  await capture('settings');
});

captureScreens('settings', {}, async ({ app, page, t, capture }) => {
  await page.evaluate(() => window.preview.services.links.deliverUrl('stickerboard://board/gone'));
  await page.getByText(t('widget.noBoards')).waitFor();
  await capture('widget-no-boards');
  await app.pressButton(t('common.back'));

  await page.evaluate(() => (window.preview.services.adsAndAnalytics.requiresAdPrivacyForm = true));
  await app.openTab(t('common.tabs.Settings'));
  await page.getByRole('switch').click();
  await app.getButton(t('paywall.manage')).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 1000);
  await capture('settings-end');

  await app.pressButton(matchStart(t('settings.language.title')));
  await capture('language');
  await app.pressButton(t('common.back'));

  await configureLegalUrls(page);
  await app.pressButton(matchStart(t('settings.about.title')));
  await capture('about');
  await app.pressButton(t('settings.licences.title'));
  await capture('licences');
  await app.pressButton(/^Skia/);
  await capture('licence-text');
});
