import { SubjectCutout } from '../../modules/subject-cutout';
import { createSegmentationModel } from './segmentationModel';

jest.mock('expo-asset', () => jest.requireActual<object>('../../test/library-mocks/expoAsset'));
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  requireNativeModule: () => ({ loadModel: jest.fn(), computeLogits: jest.fn() }),
}));

const nativeModule = jest.mocked(SubjectCutout);

beforeEach(jest.clearAllMocks);

test('concurrent calls load the bundled model once', async () => {
  const model = createSegmentationModel();

  await Promise.all([model.loadModel(), model.loadModel()]);

  expect(nativeModule.loadModel.mock.calls).toEqual([['file:///app/cache/sticker.onnx']]);
});

test('a failed load is tried again', async () => {
  nativeModule.loadModel.mockRejectedValueOnce(new Error('Cannot create an inference session'));
  const model = createSegmentationModel();

  await expect(model.loadModel()).rejects.toThrow('Cannot create an inference session');
  await expect(model.loadModel()).resolves.toBeUndefined();
});

test('computeLogits loads the model and reads the returned buffer as float32', async () => {
  nativeModule.computeLogits.mockResolvedValue(Float32Array.of(-1.5).buffer);
  const image = Float32Array.of(0, 0.5, 1);

  const logits = await createSegmentationModel().computeLogits(image, 1);

  expect(nativeModule.loadModel.mock.calls).toHaveLength(1);
  expect(nativeModule.computeLogits.mock.calls).toEqual([[image, 1]]);
  expect([...logits]).toEqual([-1.5]);
});
