import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { captureScreens } from './captureScreens';

const SAMPLES = ['fuji-stamp', 'admit-one', 'cherries', 'good-days', 'daisy'];
const SEED = {
  stickers: SAMPLES.map((sample) => ({ sample })),
  boards: [{ title: 'Japan' }],
  imageEdgePx: 256,
};

const BACKUP_BYTES = readFileSync(join(__dirname, '../../test/fixtures/backup-v1.zip'));

const FILES_BY_SCREEN = {
  'restore-truncated': BACKUP_BYTES.subarray(0, 1000),
  'restore-not-backup': zipSync({ 'notes.txt': strToU8('notes') }),
  'restore-newer': zipSync({
    'manifest.json': strToU8('{"format":"sticker-board-backup","version":2}'),
  }),
  'restore-damaged': zipSync({ ...unzipSync(BACKUP_BYTES), 'collection.json': strToU8('{}') }),
  'restore-done': BACKUP_BYTES,
  'restore-unchanged': BACKUP_BYTES,
};

captureScreens('backup, empty', {}, async ({ app, t, capture }) => {
  await app.openTab(t('common.tabs.Settings'));
  await app.pressButton(new RegExp(`^${t('settings.backup')}`));
  await capture('backup-empty');
});

captureScreens('backup', { seed: SEED }, async ({ app, page, t, capture }) => {
  async function captureResult(screenName: string) {
    const leaveButton = app.getButton(t('common.done')).or(app.getButton(t('common.close')));
    await leaveButton.waitFor();
    await capture(screenName);
    await leaveButton.click();
  }

  await app.openTab(t('common.tabs.Settings'));
  await app.pressButton(new RegExp(`^${t('settings.backup')}`));
  await app.downloadFile(t('backup.backUp'));
  await captureResult('backup-saved');
  await capture('backup');

  for (const [screenName, bytes] of Object.entries(FILES_BY_SCREEN)) {
    const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) };
    await app.pickFiles(t('backup.restore'), file);
    await captureResult(screenName);
  }

  await page.evaluate(() => {
    window.preview.services.shareSheet.shareFile = () => Promise.reject(new Error('Dismissed'));
  });
  await app.pressButton(t('backup.backUp'));
  await captureResult('backup-not-saved');

  await app.updateState({ isStorageFull: true });
  await app.pressButton(t('backup.backUp'));
  await captureResult('backup-storage-full');
  await app.updateState({ isStorageFull: false });

  await page.evaluate(() => {
    window.preview.services.archiver.createArchive = (_directoryUri, _archiveUri, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await app.pressButton(t('backup.backUp'));
  await page.getByText('60%').waitFor();
  await capture('backup-progress');
  await app.pressButton(t('common.cancel'));
  await page.getByText(t('backup.cancelled')).waitFor();
  await capture('backup-cancelled');
});
