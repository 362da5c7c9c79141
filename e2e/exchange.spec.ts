import { expect, test } from './support/fixtures';

test('two stickers travel from one app instance to another', async ({
  app,
  page,
  secondApp: receiver,
}) => {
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

  await receiver.launchApp();
  await receiver.openTab('Exchange');
  await receiver.pickFiles('Open', { name, mimeType: 'application/octet-stream', buffer: bytes });
  await expect(receiver.page.getByTestId('import-card')).toHaveCount(2);
  await receiver.pressButton('Add 2 to my library');

  await expect(receiver.getButton('Daisy')).toBeVisible();
  await receiver.pressButton('Fox');
  await expect(receiver.page.getByRole('textbox', { name: 'Shop' })).toHaveValue('京都駅');
});
