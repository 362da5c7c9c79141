import { SAMPLE_COLLECTION } from '../../dev/sampleCollection';
import { readSample } from '../../test/samples';
import { captureScreens } from './captureScreens';

const GIFTS = [
  ['summer-mix', 'Summer mix', 'Zine fair, table 12', 'Printed by hand'],
  ['butterfly', 'Butterfly', 'Botanic garden', 'From the night tour'],
  ['limited-edition', 'Limited edition', 'Expo Hall B', 'Only 200 were made'],
  ['toadstool', 'Toadstool', 'Forest Café', 'Came with the soup'],
];

function buildFile(content: string) {
  return {
    name: 'gift.stickerpack',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
}

const giftFile = buildFile(
  JSON.stringify({
    version: 1,
    createdAt: '2027-01-10T00:00:00Z',
    stickers: GIFTS.map(([sample, name, shop, memo]) => ({
      name,
      shop,
      memo,
      pngBase64: Buffer.from(readSample(`stickers/${sample}.png`)).toString('base64'),
    })),
  }),
);

captureScreens(
  'exchange',
  { seed: { ...SAMPLE_COLLECTION, boards: [] } },
  async ({ app, page, t, capture }) => {
    await app.openTab(t('common.tabs.Exchange'));
    for (const index of [0, 1, 4]) await page.getByRole('checkbox').nth(index).click();
    await capture('exchange');

    await app.pickFiles(t('exchange.open'), giftFile);
    await page.getByRole('radio', { name: `${t('exchange.decline')}, Toadstool` }).click();
    await capture('import-preview');
    await app.pressButton(t('exchange.addAll', { addableCount: 3 }));

    await app.openTab(t('common.tabs.Exchange'));
    await app.pickFiles(t('exchange.open'), giftFile);
    await page.getByRole('radio', { name: `${t('exchange.accept')}, Summer mix` }).click();
    await capture('import-limit');
  },
);

captureScreens('exchange, empty and errors', {}, async ({ app, page, t, capture }) => {
  await app.openTab(t('common.tabs.Exchange'));
  await capture('exchange-empty');

  await app.pickFiles(t('exchange.open'), buildFile('{}'));
  await page.getByText(t('exchange.failure.unreadable.title')).waitFor();
  await capture('import-error');
  await app.getButton(t('common.close')).last().click();

  await app.pickFiles(t('exchange.open'), buildFile(' '.repeat(26 * 1024 * 1024)));
  await page.getByText(t('exchange.failure.tooLarge.title')).waitFor();
  await capture('import-too-large');
});
