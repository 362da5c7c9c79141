import type { Page } from '@playwright/test';

import type { LaunchRequest } from '../../dev/startPreview';
import { createI18n } from '../../src/i18n/createI18n';
import { auditControls } from '../support/auditControls';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const ANIMATION_DURATION_MS = 600;

const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

interface ScreenScript {
  app: PreviewApp;
  page: Page;
  /** Translates into the language of this run, for finding controls by label. */
  t: ReturnType<typeof createI18n>['t'];
  /** Saves the current state in light and dark, and audits its controls. */
  capture: (screenName: string) => Promise<void>;
}

/**
 * Runs `script` once per language and screen size. Each `capture` writes
 * `screenshots/<language>-<size>-<scheme>/<screenName>.png`.
 */
export function captureScreens(
  title: string,
  request: LaunchRequest,
  script: (context: ScreenScript) => Promise<void>,
): void {
  for (const language of ['en', 'ja'] as const) {
    for (const [size, viewport] of Object.entries(VIEWPORTS)) {
      test.describe(`${language}-${size}`, () => {
        test.use({ locale: language, viewport, deviceScaleFactor: 2 });
        test(title, async ({ app, page }) => {
          await app.launchApp(request);
          const { t } = createI18n(language);
          await script({
            app,
            page,
            t,
            capture: (name) => saveScreenshots(page, `${language}-${size}`, name),
          });
        });
      });
    }
  }
}

async function saveScreenshots(page: Page, variant: string, screenName: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${variant}-${colorScheme}/${screenName}.png` });
  }
  expect.soft(await auditControls(page), screenName).toEqual([]);
}
