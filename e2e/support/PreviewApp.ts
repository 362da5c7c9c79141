import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { PreviewState } from '../../dev/previewState';
import type { LaunchRequest } from '../../dev/startPreview';

type ChosenFiles = Parameters<Page['setInputFiles']>[1];

/** Returns the path of a file under dev/samples, such as `photos/desk-single.jpg`. */
export function getSamplePath(relativePath: string): string {
  return join(__dirname, '../../dev/samples', relativePath);
}

/** Drives the app in one browser page. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async launchApp(request: LaunchRequest = {}, path = '/app'): Promise<void> {
    // Hot reloading would restart the app whenever a source file changes.
    await this.page.routeWebSocket(/./, () => undefined);
    await this.page.goto('/preview.css');
    await this.page.evaluate(
      (json) => sessionStorage.setItem('launchRequest', json),
      JSON.stringify(request),
    );
    await this.page.goto(path);
    await this.waitForApp();
  }

  /** The equivalent of a force-quit and a new launch. */
  async relaunchApp(): Promise<void> {
    await this.page.reload();
    await this.waitForApp();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async updateState(changes: Partial<PreviewState>): Promise<void> {
    await this.page.evaluate((state) => window.preview.updateState(state), changes);
  }

  /** Presses a button that opens the photo or file picker, and chooses `files` there. */
  async pickFiles(buttonName: string | RegExp, files: ChosenFiles): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooser).setFiles(files);
  }

  /** Presses a button that shares a file or saves it to Photos, and returns that file. */
  async downloadFile(buttonName: string | RegExp): Promise<{ name: string; bytes: Buffer }> {
    const pendingDownload = this.page.waitForEvent('download', { timeout: 120_000 });
    await this.pressButton(buttonName);
    const download = await pendingDownload;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  private async waitForApp(): Promise<void> {
    // Seeding thousands of stickers takes minutes, so only the test's own timeout applies.
    await this.page.getByRole('tablist').waitFor({ timeout: 0 });
  }
}
