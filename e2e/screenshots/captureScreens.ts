import type { Page } from '@playwright/test';

import type { LaunchRequest } from '../../dev/startPreview';
import { createI18n } from '../../src/i18n/createI18n';
import { auditControls } from '../support/auditControls';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const ANIMATION_DURATION_MS = 600;

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'en-large', language: 'en', viewport: LARGE_VIEWPORT, isTextLarge: false },
  { name: 'en-small', language: 'en', viewport: SMALL_VIEWPORT, isTextLarge: false },
  { name: 'ja-large', language: 'ja', viewport: LARGE_VIEWPORT, isTextLarge: false },
  { name: 'ja-small', language: 'ja', viewport: SMALL_VIEWPORT, isTextLarge: false },
  { name: 'en-text200', language: 'en', viewport: LARGE_VIEWPORT, isTextLarge: true },
] as const;

interface ScreenScript {
  app: PreviewApp;
  page: Page;
  /** Translates into the language of this run, for finding controls by label. */
  t: ReturnType<typeof createI18n>['t'];
  /** Saves the current state in light and dark, and audits its controls. */
  capture: (screenName: string) => Promise<void>;
}

/**
 * Runs `script` once per variant. Each `capture` writes
 * `screenshots/<variant>-<scheme>/<screenName>.png`.
 */
export function captureScreens(
  title: string,
  request: LaunchRequest,
  script: (context: ScreenScript) => Promise<void>,
): void {
  for (const { name, language, viewport, isTextLarge } of VARIANTS) {
    test.describe(name, () => {
      test.use({ locale: language, viewport, deviceScaleFactor: 1.5 });
      test(title, async ({ app, page }) => {
        await app.launchApp({ ...request, state: { ...request.state, isTextLarge } });
        const { t } = createI18n(language);
        const capture = (screenName: string) => saveScreenshots(page, name, screenName);
        await script({ app, page, t, capture });
      });
    });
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
