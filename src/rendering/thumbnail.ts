import type { SkImage } from 'react-native-skia';

import { THUMBNAIL_EDGE_PX } from '../domain/sticker';
import { runInDisposalScope } from './disposalScope';
import { encodePng, getImageSize, limitLongEdge, resizeImage } from './skiaImage';

/** Returns the PNG of a sticker's thumbnail. The caller still owns `image`. */
export function encodeThumbnail(image: SkImage): Uint8Array {
  const size = limitLongEdge(getImageSize(image), THUMBNAIL_EDGE_PX);
  return runInDisposalScope((track) => encodePng(track(resizeImage(image, size))));
}
