import { Linking, Platform } from 'react-native';

import { disk, File, resetDisk } from '../../test/library-mocks/expoFileSystem';
import { incomingFiles } from './incomingFiles';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../test/library-mocks/expoFileSystem'),
);

const CONTENT_URI = 'content://com.whatsapp.provider.media/item/42';
const CONTAINER_URI = 'file:///private/var/mobile/Containers/Data/Application/1234';
const mockLinking = jest.mocked(Linking);

beforeEach(resetDisk);
afterEach(jest.restoreAllMocks);

test.each([
  [CONTENT_URI, CONTENT_URI],
  ['file:///Inbox/a.stickerpack', 'file:///Inbox/a.stickerpack'],
  ['stickerboard://board/1', null],
  [null, null],
])('a cold start with URL %s has initial file %s', async (url, expected) => {
  mockLinking.getInitialURL.mockResolvedValue(url);

  expect(await incomingFiles.getInitialUri()).toBe(expected);
});

test('a warm start reports files and ignores app links', () => {
  const listener = jest.fn();
  incomingFiles.subscribeToUris(listener);
  const emitUrl = mockLinking.addEventListener.mock.lastCall?.[1];

  emitUrl?.({ url: 'stickerboard://widget' });
  emitUrl?.({ url: CONTENT_URI });

  expect(listener.mock.calls).toEqual([[CONTENT_URI]]);
});

test.each([
  [{ canceled: false, result: { uri: CONTENT_URI } }, CONTENT_URI],
  [{ canceled: true, result: null }, null],
])('picker result %j is %s', async (result, expected) => {
  File.pickFileAsync.mockResolvedValue(result);

  expect(await incomingFiles.pickFile()).toBe(expected);
});

test.each([
  `${CONTAINER_URI}/Documents/Inbox/a.stickerpack`,
  `${CONTAINER_URI}/tmp/org.example.app-Inbox/backup.zip`,
])('releaseFile deletes the iOS copy %s', async (uri) => {
  disk.files.set(uri, Uint8Array.of(1));

  await incomingFiles.releaseFile(uri);

  expect(disk.files.has(uri)).toBe(false);
});

test.each([
  ['ios', `${CONTAINER_URI}/Documents/stickers/a.png`],
  ['ios', 'file:///private/var/mobile/Library/Mobile%20Documents/Documents/Inbox/a.stickerpack'],
  ['android', CONTENT_URI],
] as const)("releaseFile on %s keeps the user's file %s", async (platform, uri) => {
  jest.replaceProperty(Platform, 'OS', platform);
  disk.files.set(uri, Uint8Array.of(1));

  await incomingFiles.releaseFile(uri);

  expect(disk.files.has(uri)).toBe(true);
});
