import { EXCHANGE_FIXTURE_PATH } from '../test/exchangeHelpers';
import { auditControls } from './support/auditControls';
import { EditorPage } from './support/EditorPage';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

/** Opens every screen, and fails the test for each fault that `auditControls` finds. */
async function auditEveryScreen(app: PreviewApp, isTextLarge: boolean): Promise<void> {
  const { page } = app;

  /** `readyText` is text that shows that the screen has finished loading. */
  async function auditScreen(readyText: string): Promise<void> {
    await page.getByText(readyText, { exact: true }).filter({ visible: true }).first().waitFor();
    expect.soft(await auditControls(page), readyText).toEqual([]);
  }

  async function visitScreen(button: string | RegExp, readyText: string, leaveButton = 'Back') {
    await app.pressButton(button);
    await auditScreen(readyText);
    await app.pressButton(leaveButton);
  }

  await app.launchApp({
    seed: {
      stickers: [{ name: 'Daisy', tags: ['Nature'] }],
      boards: [{ title: 'Trip', placements: [{ stickerIndex: 0 }] }],
    },
    state: { cameraSample: 'desk-multiple', isTextLarge },
  });
  await auditScreen('Trip');
  await visitScreen('New', 'New board', 'Cancel');

  const editor = await EditorPage.openBoard(page, 'Trip');
  await editor.tapPlacement('Daisy');
  await auditScreen('Forward');
  await visitScreen('Style', 'Outline', 'Done');
  await visitScreen('Background', 'Tint', 'Done');
  await visitScreen('Add sticker', 'Capture', 'Done');
  await visitScreen('Export', 'Save to Photos', 'Close');
  await app.pressButton('Back');

  await app.openTab('Library');
  await visitScreen('Select', 'Add to board', 'Done');
  await auditScreen('Nature');
  await visitScreen('Daisy', 'Shop');

  await app.openTab('Exchange');
  await auditScreen('Pick up to 10');
  await app.pickFiles('Open', EXCHANGE_FIXTURE_PATH);
  await auditScreen('Red label');
  await app.pressButton('Close');

  await app.openTab('Settings');
  await auditScreen('Storage used');
  await visitScreen(/^Widget/, 'Board to show');
  await visitScreen(/^Language/, '日本語');
  await visitScreen(/^Back up/, 'Restore');
  await visitScreen(/See Pro/, 'Subscribe', 'Close');
  await app.pressButton(/^About/);
  await auditScreen('Licences');
  await visitScreen('Licences', 'Skia');
  await app.pressButton('Back');

  await app.pressButton('Capture a sticker');
  await auditScreen('Photos');
  await app.pressButton('Take photo');
  await auditScreen('Save 5 stickers');
  await visitScreen('Touch up sticker 1', 'Erase', 'Done');
  await visitScreen('Select area', 'Cut out');
  await app.pressButton('Save 5 stickers');
  await auditScreen('5 stickers saved');
}

test.describe('every control has a role, a label and a 44 pt target within the screen', () => {
  test('at 320 × 568', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await auditEveryScreen(app, false);
  });

  test('at 430 × 932 with 200% text', async ({ app, page }) => {
    await page.setViewportSize({ width: 430, height: 932 });

    await auditEveryScreen(app, true);
  });
});
