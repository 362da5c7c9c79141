import modelAsset from '../../assets/models/sticker.onnx';
import { SubjectCutout } from '../../modules/subject-cutout';
import type { SegmentationModel } from '../services/segmentation';
import { getAssetFileUri } from './assetFile';
import { runOnceUntilSuccess } from './runOnceUntilSuccess';

export function createSegmentationModel(): SegmentationModel {
  const loadModel = runOnceUntilSuccess(async () => {
    await SubjectCutout.loadModel(await getAssetFileUri(modelAsset));
  });

  return {
    loadModel,
    async computeLogits(image, sizePx) {
      await loadModel();
      return new Float32Array(await SubjectCutout.computeLogits(image, sizePx));
    },
  };
}
