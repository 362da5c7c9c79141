import { PNG } from 'pngjs';

import { buildSticker } from '../../../test/builders';
import { createFakeServices } from '../../../test/createFakeServices';
import { createNoisePng } from '../../../test/exchangeHelpers';
import type { ExchangePackage } from '../../domain/exchangePackage';
import type { Sticker } from '../../domain/sticker';
import { StorageWriteError } from '../../storage/errors';
import { readExchangeFile } from './readExchangeFile';
import { writeExchangeFile } from './writeExchangeFile';

const sticker = buildSticker({
  name: 'Fuji',
  shop: 'Post office',
  memo: 'Private',
  tags: ['Travel'],
});

async function createSender(pngBytes: Uint8Array) {
  const services = createFakeServices();
  await services.files.writeFile(services.files.getDocumentUri(sticker.imagePath), pngBytes);
  return services;
}

async function writePackage(pngBytes: Uint8Array, includesDetails: boolean) {
  const services = await createSender(pngBytes);
  const uri = await writeExchangeFile(services, [sticker], includesDetails);
  return JSON.parse(await services.files.readText(uri)) as ExchangePackage;
}

test('the package has exactly the fields of version 1', async () => {
  expect(await writePackage(createNoisePng(8), true)).toEqual({
    version: 1,
    createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT/),
    stickers: [
      { name: 'Fuji', shop: 'Post office', memo: 'Private', pngBase64: expect.any(String) },
    ],
  });
});

test('without details, shop and memo are empty', async () => {
  const { stickers } = await writePackage(createNoisePng(8), false);

  expect(stickers).toMatchObject([{ name: 'Fuji', shop: '', memo: '' }]);
});

test('a large image is sent at 1024 px', async () => {
  const { stickers } = await writePackage(createNoisePng(1100), true);

  expect(PNG.sync.read(Buffer.from(stickers[0].pngBase64, 'base64')).width).toBe(1024);
});

test('ten incompressible 2048 px stickers make a file under 25 MB that imports', async () => {
  const services = await createSender(createNoisePng(2048));

  const uri = await writeExchangeFile(services, Array<Sticker>(10).fill(sticker), true);

  expect(await services.files.getFileSize(uri)).toBeLessThan(25 * 1024 * 1024);
  const result = await readExchangeFile(services, uri);
  expect(result.status === 'read' && result.stickers.length).toBe(10);
});

test('a failed write rejects with StorageWriteError', async () => {
  const services = await createSender(createNoisePng(8));
  services.files.isFull = true;

  await expect(writeExchangeFile(services, [sticker], true)).rejects.toThrow(StorageWriteError);
});
