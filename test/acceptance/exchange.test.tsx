import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { listStickers } from '../../src/storage/stickerRepository';
import type { Storage } from '../../src/storage/storage';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { buildPackageText, createNoisePng } from '../exchangeHelpers';
import {
  openTab,
  pressAndroidBack,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../renderApp';

const FILE_URI = 'content://com.example.provider/item/42';
const THREE_GIFTS = buildPackageText(range(3).map((seed) => createNoisePng(8, seed)));

async function receiveFile(services: FakeServices, content: string | Uint8Array) {
  await services.files.writeFile(FILE_URI, content);
  await act(() => services.incomingFiles.openFile(FILE_URI));
}

async function readImportedNames(storage: Storage) {
  const stickers = await listStickers(storage);
  return stickers.flatMap(({ source, name }) => (source === 'exchange' ? [name] : [])).sort();
}

test('acceptance check 11: two sent stickers are listed and added on another device', async () => {
  const { services: sender } = await renderApp({
    stickers: [{ name: 'Fox', sample: 'fox', shop: 'Expo' }, { name: 'Daisy' }, { name: 'Unsent' }],
  });
  await openTab('Exchange');
  await pressControl('checkbox', 'Fox');
  await pressControl('checkbox', 'Daisy');
  await pressButton('Send 2');
  await waitFor(() => expect(sender.shareSheet.sharedFiles).toHaveLength(1));
  await screen.unmount();

  const { services: receiver, storage } = await renderApp();
  await receiveFile(receiver, sender.shareSheet.sharedFiles[0].bytes);
  expect(await screen.findAllByTestId('import-card')).toHaveLength(2);
  await pressButton('Add 2 to my library');

  expect(await screen.findByRole('button', { name: 'Fox' })).toBeOnTheScreen();
  expect(await readImportedNames(storage)).toEqual(['Daisy', 'Fox']);
});

test('an eleventh sticker cannot be picked', async () => {
  await renderApp({ stickers: 11 });
  await openTab('Exchange');

  for (const number of range(1, 12)) await pressControl('checkbox', `Sticker ${number}`);

  expect(screen.getByRole('checkbox', { name: 'Sticker 11' })).not.toBeChecked();
});

test("Android's back button clears the picked stickers", async () => {
  const { services } = await renderApp({ stickers: 1 });
  await openTab('Exchange');
  await pressControl('checkbox', 'Sticker 1');

  await pressAndroidBack(services);

  expect(screen.getByRole('checkbox', { name: 'Sticker 1' })).not.toBeChecked();
});

test('the screen says which details are sent', async () => {
  await renderApp({ stickers: 1 });

  await openTab('Exchange');

  expect(await screen.findByText('Sends a copy with its name, shop and memo.')).toBeOnTheScreen();
});

test('the choice to leave out shop and memo is remembered', async () => {
  const { services } = await renderApp({ stickers: [{ name: 'Fox', shop: 'Secret shop' }] });
  await openTab('Exchange');
  await pressControl('switch', 'Include shop and memo');
  await screen.findByText('Sends a copy with its name and nothing else.');

  await relaunchApp(services);
  await openTab('Exchange');
  await pressControl('checkbox', 'Fox');
  await pressButton('Send 1');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  expect(Buffer.from(services.shareSheet.sharedFiles[0].bytes).toString()).not.toContain(
    'Secret shop',
  );
});

test('a content URI without an extension imports from a cold start', async () => {
  const services = createFakeServices();
  await services.files.writeFile(FILE_URI, THREE_GIFTS);
  services.incomingFiles.initialUri = FILE_URI;

  await renderApp({}, services);

  expect(await screen.findByText('3 stickers for you')).toBeOnTheScreen();
});

test('a declined sticker is not added', async () => {
  const { services, storage } = await renderApp();
  await receiveFile(services, THREE_GIFTS);

  await pressControl('radio', 'Decline, Gift 2');
  await pressButton('Add 2 to my library');

  await waitFor(async () => expect(await readImportedNames(storage)).toEqual(['Gift 1', 'Gift 3']));
});

test('a sticker that was imported before is marked and starts as declined', async () => {
  const { services } = await renderApp();
  await receiveFile(services, buildPackageText([createNoisePng(8, 0)]));
  await pressButton('Add 1 to my library');
  await screen.findByRole('button', { name: 'Gift 1' });

  await receiveFile(services, THREE_GIFTS);

  expect(await screen.findByText('Already in your library')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Decline, Gift 1' })).toBeChecked();
});

test('a file that is opened twice is not added twice by default', async () => {
  const { services } = await renderApp();
  await receiveFile(services, THREE_GIFTS);
  await screen.findByText('3 stickers for you');
  await receiveFile(services, THREE_GIFTS);

  await pressButton('Add 3 to my library');

  expect(await screen.findByRole('button', { name: 'Add to my library' })).toBeDisabled();
});

test('a sticker past the free limit can be declined', async () => {
  const { services } = await renderApp({ stickers: 28 });
  await receiveFile(services, THREE_GIFTS);

  await pressControl('radio', 'Decline, Gift 3');

  expect(screen.getByRole('button', { name: 'Add 2 to my library' })).toBeEnabled();
});

test('the import stops at the free limit and continues after a purchase', async () => {
  const { services, storage } = await renderApp({ stickers: 29 });
  await receiveFile(services, THREE_GIFTS);

  await pressButton('Add 1');
  await screen.findByText('Your free library is full');
  expect(await readImportedNames(storage)).toEqual(['Gift 1']);
  await pressButton('Get Pro to keep both');
  await pressButton('Subscribe');
  await pressButton('Add 2 to my library');

  await waitFor(async () =>
    expect(await readImportedNames(storage)).toEqual(['Gift 1', 'Gift 2', 'Gift 3']),
  );
});

test('a failed save keeps the preview and adds nothing', async () => {
  const { services, storage } = await renderApp();
  await receiveFile(services, THREE_GIFTS);
  await screen.findByText('3 stickers for you');
  services.files.isFull = true;

  await pressButton('Add 3 to my library');

  await screen.findByText('Not enough storage');
  expect(screen.getAllByTestId('import-card')).toHaveLength(3);
  expect(await readImportedNames(storage)).toEqual([]);
});

test.each([
  ["This exchange file can't be read", '{"version":2}'],
  ['This file is too large', new Uint8Array(26 * 1024 * 1024)],
])('a refused file from Open shows "%s" and is released on Close', async (message, content) => {
  const { services } = await renderApp();
  await services.files.writeFile(FILE_URI, content);
  services.incomingFiles.pickedUri = FILE_URI;
  await openTab('Exchange');

  await pressButton('Open');
  await screen.findByText(message);
  await userEvent.press(screen.getByText('Close'));

  await waitFor(() => expect(services.incomingFiles.releasedUris).toEqual([FILE_URI]));
});
