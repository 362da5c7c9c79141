import { openPicker } from 'react-native-image-crop-picker';

import { disk, resetDisk } from '../../test/library-mocks/expoFileSystem';
import { createPhotoPicker } from './photoPicker';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../test/library-mocks/expoFileSystem'),
);
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn() }));

const mockOpenPicker = openPicker as jest.Mock;
const picker = createPhotoPicker('org.example.app');

beforeEach(resetDisk);

test('maxFiles lifts the default limit of five, and no option flattens transparency', async () => {
  mockOpenPicker.mockResolvedValue([]);

  await picker.pickPhotos(30);

  expect(openPicker).toHaveBeenLastCalledWith({ mediaType: 'photo', multiple: true, maxFiles: 30 });
});

test("a single photo's iOS path becomes a file URI", async () => {
  mockOpenPicker.mockResolvedValue({ path: '/tmp/picker/a.jpg' });

  expect(await picker.pickPhotos(1)).toEqual({
    status: 'picked',
    uris: ['file:///tmp/picker/a.jpg'],
  });
});

test("special characters in Android's unescaped path are escaped", async () => {
  mockOpenPicker.mockResolvedValue({ path: 'file:///cache/50% #1.png' });

  expect(await picker.pickPhotos(1)).toMatchObject({ uris: ['file:///cache/50%25%20%231.png'] });
});

test('a selection above maxCount is truncated', async () => {
  mockOpenPicker.mockResolvedValue([{ path: '/a' }, { path: '/b' }, { path: '/c' }]);

  expect(await picker.pickPhotos(2)).toMatchObject({ uris: ['file:///a', 'file:///b'] });
});

test.each([
  'file:///storage/emulated/0/Android/data/org.example.app/files/Pictures/a.jpg',
  'file:///data/user/0/org.example.app/cache/react-native-image-crop-picker/a.jpg',
  'file:///var/mobile/Application/1/tmp/react-native-image-crop-picker/a.jpg',
])("the library's copy at %s moves to the temporary directory", async (path) => {
  disk.files.set(path, Uint8Array.of(1));
  mockOpenPicker.mockResolvedValue({ path });

  const result = await picker.pickPhotos(1);

  const [storedUri] = disk.files.keys();
  expect(storedUri).toMatch(/^file:\/\/\/app\/cache\/temporary\/.*\.jpg$/);
  expect(result).toEqual({ status: 'picked', uris: [storedUri] });
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_NO_IMAGE_DATA_FOUND', 'unreadable'],
])('error %s is %s', async (code, status) => {
  mockOpenPicker.mockRejectedValue(Object.assign(new Error(code), { code }));

  expect(await picker.pickPhotos(30)).toEqual({ status });
});
