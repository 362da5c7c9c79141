import { screen } from '@testing-library/react-native';

import {
  createBackupBytes,
  openPopulatedApp,
  PICKED_BACKUP_URI,
} from '../../../test/backupHelpers';
import type { FakeServices } from '../../../test/createFakeServices';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import type { CollectionSeed } from '../../../test/seedCollection';
import { listCachePaths } from '../../../test/storageHelpers';
import { getSettings } from '../../storage/settingsRepository';

async function openBackupScreen(seed: CollectionSeed = {}) {
  const app = await renderApp(seed);
  await openTab('Settings');
  await pressButton(/^Back up and restore/);
  await screen.findByText('Restoring deletes nothing');
  return app;
}

async function restoreFile(services: FakeServices, bytes: Uint8Array) {
  await services.files.writeFile(PICKED_BACKUP_URI, bytes);
  services.incomingFiles.pickedUri = PICKED_BACKUP_URI;
  await pressButton('Restore');
}

test('Back up shares one ZIP file and records the date', async () => {
  const { services, storage } = await openBackupScreen({ stickers: 2 });

  await pressButton('Back up');

  await screen.findByText('Backup saved');
  expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  expect(await getSettings(storage)).toMatchObject({ lastBackupAt: expect.any(String) });
});

test('a dismissed share sheet records no date and leaves no file', async () => {
  const { services, storage } = await openBackupScreen({ stickers: 1 });
  services.shareSheet.result = 'dismissed';

  await pressButton('Back up');

  await screen.findByText('Backup not saved');
  expect(await getSettings(storage)).toMatchObject({ lastBackupAt: null });
  expect(listCachePaths(services.files)).toEqual([]);
});

test.each(['Cancel', 'Back'])('%s stops a running backup and keeps the screen', async (label) => {
  const { services } = await openBackupScreen({ stickers: 1 });
  jest
    .spyOn(services.archiver, 'createArchive')
    .mockImplementation(
      (_directoryUri, _archiveUri, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await pressButton('Back up');
  await screen.findByText('60%');

  await pressButton(label);

  expect(await screen.findByText('Keep it all safe')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('Restore shows the restored collection without a relaunch', async () => {
  const bytes = await createBackupBytes(await openPopulatedApp());
  const { services } = await openBackupScreen();

  await restoreFile(services, bytes);

  await screen.findByText('Collection restored');
  expect(screen.getByText('2 stickers')).toBeOnTheScreen();
  expect(screen.getByText('2 boards')).toBeOnTheScreen();
});

test('a truncated backup names the cause and is released', async () => {
  const bytes = await createBackupBytes(await openPopulatedApp());
  const { services } = await openBackupScreen();

  await restoreFile(services, bytes.slice(0, 500));

  await screen.findByText('This file is incomplete or isn’t a backup');
  expect(services.incomingFiles.releasedUris).toEqual([PICKED_BACKUP_URI]);
});
