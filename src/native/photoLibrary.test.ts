import { photoLibrary } from './photoLibrary';

const mockRequestPermissions = jest.fn<unknown, unknown[]>();
const mockCreateAsset = jest.fn<unknown, unknown[]>();

jest.mock('expo-media-library', () => ({
  MediaLibrary: { requestPermissions: (...args: unknown[]) => mockRequestPermissions(...args) },
  Asset: { create: (...args: unknown[]) => mockCreateAsset(...args) },
}));

const EXPORT_URI = 'file:///app/cache/board.png';

beforeEach(() => {
  mockRequestPermissions.mockReset().mockReturnValue(Promise.resolve({ granted: true }));
  mockCreateAsset.mockReset();
});

test('a photo is saved with add-only permission and without an album', async () => {
  expect(await photoLibrary.savePhoto(EXPORT_URI)).toBe('saved');

  expect(mockRequestPermissions).toHaveBeenCalledWith(true);
  expect(mockCreateAsset).toHaveBeenCalledWith(EXPORT_URI);
});

test('nothing is saved without permission', async () => {
  mockRequestPermissions.mockReturnValue(Promise.resolve({ granted: false }));

  expect(await photoLibrary.savePhoto(EXPORT_URI)).toBe('denied');
  expect(mockCreateAsset).not.toHaveBeenCalled();
});

test('a failed write rejects', async () => {
  mockCreateAsset.mockImplementation(() => Promise.reject(new Error('No space left on device')));

  await expect(photoLibrary.savePhoto(EXPORT_URI)).rejects.toThrow('No space left on device');
});
