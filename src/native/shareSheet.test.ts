import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../test/library-mocks/expoFileSystem'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const mockShare = jest.mocked(Share);
const FILE = { uri: 'file:///app/cache/a.stickerpack', mimeType: 'application/octet-stream' };

test('a file is shared as one url with an explicit type', async () => {
  mockShare.open.mockResolvedValue({ success: true, message: 'com.example.chat' });

  expect(await shareSheet.shareFile(FILE)).toBe('shared');
  expect(mockShare.open.mock.lastCall).toEqual([
    { url: FILE.uri, type: 'application/octet-stream', failOnCancel: false },
  ]);
});

test('closing the sheet is a dismissal', async () => {
  mockShare.open.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });

  expect(await shareSheet.shareFile(FILE)).toBe('dismissed');
});

test('a file outside the cache is rejected', async () => {
  const file = { ...FILE, uri: 'file:///app/documents/a.png' };

  await expect(shareSheet.shareFile(file)).rejects.toThrow('uri must be in the cache directory');
});
