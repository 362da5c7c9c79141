import type { Page } from '@playwright/test';

/** The preview has no legal URLs, but a release build shows links to both pages. */
export async function configureLegalUrls(page: Page): Promise<void> {
  await page.evaluate(() => {
    Object.assign(window.preview.services.appInfo, {
      termsUrl: 'https://example.com/terms',
      privacyPolicyUrl: 'https://example.com/privacy',
    });
  });
}
