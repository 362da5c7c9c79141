import { expect, test } from './support/fixtures';
import { PreviewApp } from './support/PreviewApp';

test('two stickers travel from one app instance to another', async ({ app, page, browser }) => {
  await app.launchApp({
    seed: {
      imageEdgePx: 300,
      stickers: [{ name: 'Fox', sample: 'fox', shop: '京都駅' }, { name: 'Daisy' }],
    },
  });
  await app.openTab('Exchange');
  await page.getByRole('checkbox', { name: 'Fox' }).click();
  await page.getByRole('checkbox', { name: 'Daisy' }).click();
  const { name, bytes } = await app.downloadFile('Send 2');
  expect(name).toMatch(/\.stickerpack$/);

  const receiverPage = await browser.newPage();
  const receiver = new PreviewApp(receiverPage);
  await receiver.launchApp();
  await receiver.openTab('Exchange');
  await receiver.pickFiles('Open', { name, mimeType: 'application/octet-stream', buffer: bytes });
  await expect(receiverPage.getByTestId('import-card')).toHaveCount(2);
  await receiver.pressButton('Add 2 to my library');

  await expect(receiver.getButton('Daisy')).toBeVisible();
  await receiver.pressButton('Fox');
  await expect(receiverPage.getByRole('textbox', { name: 'Shop' })).toHaveValue('京都駅');
  await receiverPage.close();
});
