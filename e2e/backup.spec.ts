import { unzipSync } from 'fflate';

import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

const SEED = {
  stickers: [
    { sample: 'fox', name: 'きつね 🦊', memo: 'a\u0000b "100%"', tags: ['animals'] },
    { sample: 'daisy', name: 'Daisy', acquiredOn: '2026-04-01' },
  ],
  boards: [{ title: 'Trip', placements: [{ stickerIndex: 0, rotation: 12.5 }] }],
};

async function openBackupScreen(app: PreviewApp): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton(/^Back up and restore/);
}

/** Omits snapshots, which either app may not have rendered yet. */
function readBackupContent(bytes: Buffer) {
  const entries = unzipSync(bytes);
  const collection: unknown = JSON.parse(
    Buffer.from(entries['collection.json']).toString(),
    (key, value: unknown) => (key === 'snapshotPath' ? undefined : value),
  );
  const images = Object.entries(entries).filter(([path]) => /^(stickers|thumbnails)\//.test(path));
  return { collection, images: Object.fromEntries(images) };
}

test('a backup moves the collection to an empty app', async ({ app, page }) => {
  await app.launchApp({ seed: SEED });
  await openBackupScreen(app);
  const { name, bytes } = await app.downloadFile('Back up');
  await expect(page.getByRole('heading', { name: 'Backup saved' })).toBeVisible();

  await app.launchApp({ shouldReset: true });
  await openBackupScreen(app);
  await app.pickFiles('Restore', { name, mimeType: 'application/zip', buffer: bytes });
  await expect(page.getByRole('heading', { name: 'Collection restored' })).toBeVisible();

  await app.relaunchApp();
  await expect(app.getButton('Trip')).toBeVisible();
  await openBackupScreen(app);
  const restoredContent = readBackupContent((await app.downloadFile('Back up')).bytes);
  expect(restoredContent).toEqual(readBackupContent(bytes));
  expect(restoredContent.collection).toMatchObject({
    stickers: [{ name: 'きつね 🦊', memo: 'a\u0000b "100%"' }, { name: 'Daisy' }],
  });
});
