import type {
  PlatformSegmentationResult,
  PlatformSegmenter,
} from '../../src/services/segmentation';

export class FakePlatformSegmenter implements PlatformSegmenter {
  result: PlatformSegmentationResult = { status: 'unavailable' };

  async segmentSubjects(): Promise<PlatformSegmentationResult> {
    return this.result;
  }
}
