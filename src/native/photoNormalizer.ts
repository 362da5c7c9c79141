import { randomUUID } from 'expo-crypto';

import { SubjectCutout } from '../../modules/subject-cutout';
import type { PhotoNormalizer } from '../services/photos';
import { getErrorCode } from './errorCode';
import { prepareTemporaryUri } from './fileStore';

/** Native code converts to sRGB, because Skia's phone surfaces ignore a Display P3 profile. */
export const photoNormalizer: PhotoNormalizer = {
  async normalizePhoto(uri, maxEdgePx) {
    const outputBaseUri = prepareTemporaryUri(`photo-${randomUUID()}`);
    try {
      const photo = await SubjectCutout.normalizePhoto(uri, outputBaseUri, maxEdgePx);
      return { status: 'normalized', photo };
    } catch (error) {
      // A failed write means low storage, not an unreadable photo.
      if (getErrorCode(error) === 'ERR_IMAGE_WRITE') throw error;
      return { status: 'unreadable' };
    }
  },
};
