import { SubjectCutout } from '../../modules/subject-cutout';
import { disk, resetDisk } from '../../test/library-mocks/expoFileSystem';
import { platformSegmenter } from './platformSegmenter';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../test/library-mocks/expoFileSystem'),
);
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  requireNativeModule: () => ({ writeSubjectMask: jest.fn() }),
}));

const nativeModule = jest.mocked(SubjectCutout);
const PHOTO_URI = 'file:///app/cache/photo.jpg';

beforeEach(resetDisk);

test('the result names the mask file that the engine wrote', async () => {
  nativeModule.writeSubjectMask.mockResolvedValue(true);

  const result = await platformSegmenter.segmentSubjects(PHOTO_URI);

  const maskUri = nativeModule.writeSubjectMask.mock.lastCall?.[1];
  expect(maskUri).toMatch(/^file:\/\/\/app\/cache\/temporary\/mask-.+\.png$/);
  expect(result).toEqual({ status: 'segmented', maskUri });
});

test('a photo without a subject has no mask', async () => {
  nativeModule.writeSubjectMask.mockResolvedValue(false);

  expect(await platformSegmenter.segmentSubjects(PHOTO_URI)).toEqual({ status: 'noSubject' });
});

test.each([
  ['ERR_SEGMENTER_UNAVAILABLE', 'unavailable'],
  ['ERR_SEGMENTATION', 'failed'],
])('error %s is %s', async (code, status) => {
  nativeModule.writeSubjectMask.mockRejectedValue(Object.assign(new Error(code), { code }));

  expect(await platformSegmenter.segmentSubjects(PHOTO_URI)).toEqual({ status });
});

test('a partly written mask is deleted', async () => {
  nativeModule.writeSubjectMask.mockImplementation((_photoUri, maskUri) => {
    disk.files.set(maskUri, Uint8Array.of(1));
    return Promise.reject(new Error('No space left on device'));
  });

  await platformSegmenter.segmentSubjects(PHOTO_URI);

  expect(disk.files.size).toBe(0);
});
