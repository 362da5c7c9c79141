import { SubjectCutout } from '../../modules/subject-cutout';
import { photoNormalizer } from './photoNormalizer';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../test/library-mocks/expoFileSystem'),
);
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  requireNativeModule: () => ({ normalizePhoto: jest.fn() }),
}));

const nativeModule = jest.mocked(SubjectCutout);
const PHOTO_URI = 'file:///tmp/picked.jpg';

function rejectWithCode(code: string) {
  nativeModule.normalizePhoto.mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('the photo is written to the cache within the size limit', async () => {
  const photo = { uri: 'file:///app/cache/photo-1.jpg', widthPx: 4096, heightPx: 3072 };
  nativeModule.normalizePhoto.mockResolvedValue(photo);

  const result = await photoNormalizer.normalizePhoto(PHOTO_URI, 4096);

  expect(result).toEqual({ status: 'normalized', photo });
  expect(nativeModule.normalizePhoto.mock.lastCall).toEqual([
    PHOTO_URI,
    expect.stringMatching(/^file:\/\/\/app\/cache\/temporary\/photo-[\w-]+$/),
    4096,
  ]);
});

test('a file that does not decode is unreadable', async () => {
  rejectWithCode('ERR_PHOTO_UNREADABLE');

  expect(await photoNormalizer.normalizePhoto(PHOTO_URI, 4096)).toEqual({ status: 'unreadable' });
});

test('a failed write rejects', async () => {
  rejectWithCode('ERR_IMAGE_WRITE');

  await expect(photoNormalizer.normalizePhoto(PHOTO_URI, 4096)).rejects.toThrow('ERR_IMAGE_WRITE');
});
