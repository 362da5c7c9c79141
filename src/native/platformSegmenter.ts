import { randomUUID } from 'expo-crypto';

import { SubjectCutout } from '../../modules/subject-cutout';
import type { PlatformSegmenter } from '../services/segmentation';
import { getErrorCode } from './errorCode';
import { fileStore, prepareTemporaryUri } from './fileStore';

/** Bounds the engines' memory use and the time to encode the mask. */
const MAX_MASK_EDGE_PX = 2048;

export const platformSegmenter: PlatformSegmenter = {
  async segmentSubjects(photoUri) {
    const maskUri = prepareTemporaryUri(`mask-${randomUUID()}.png`);
    try {
      const hasSubject = await SubjectCutout.writeSubjectMask(photoUri, maskUri, MAX_MASK_EDGE_PX);
      return hasSubject ? { status: 'segmented', maskUri } : { status: 'noSubject' };
    } catch (error) {
      await fileStore.deleteFile(maskUri);
      const isUnavailable = getErrorCode(error) === 'ERR_SEGMENTER_UNAVAILABLE';
      return { status: isUnavailable ? 'unavailable' : 'failed' };
    }
  },
};
