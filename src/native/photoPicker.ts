import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { openPicker } from 'react-native-image-crop-picker';

import type { PhotoPicker } from '../services/photos';
import { getErrorCode } from './errorCode';
import { convertPathToUri } from './filePath';
import { fileStore, prepareTemporaryUri } from './fileStore';

export function createPhotoPicker(androidPackageName: string): PhotoPicker {
  // The library never clears its copies, which still have the photos' location data.
  const copyDirectories = [
    `/Android/data/${androidPackageName}/files/Pictures/`,
    '/cache/react-native-image-crop-picker/',
    '/tmp/react-native-image-crop-picker/',
  ];

  async function resolvePhotoUri(path: string): Promise<string> {
    const uri = convertPathToUri(path);
    if (!copyDirectories.some((directory) => path.includes(directory))) return uri;
    const cacheUri = prepareTemporaryUri(`picked-${randomUUID()}${Paths.extname(uri)}`);
    await fileStore.moveFile(uri, cacheUri);
    return cacheUri;
  }

  return {
    async pickPhotos(maxCount) {
      try {
        const paths = await pickPaths(maxCount);
        // Android's fallback document picker ignores `maxFiles`.
        const uris = await Promise.all(paths.map(resolvePhotoUri));
        return { status: 'picked', uris: uris.slice(0, maxCount) };
      } catch (error) {
        const code = getErrorCode(error);
        if (code === 'E_PICKER_CANCELLED') return { status: 'cancelled' };
        return { status: code === 'E_NO_LIBRARY_PERMISSION' ? 'denied' : 'unreadable' };
      }
    },
  };
}

/** Passes no cropping, size or quality option, because each converts a PNG to an opaque JPEG. */
async function pickPaths(maxCount: number): Promise<string[]> {
  const images =
    maxCount === 1
      ? [await openPicker({ mediaType: 'photo' })]
      : await openPicker({ mediaType: 'photo', multiple: true, maxFiles: maxCount });
  return images.map((image) => image.path);
}
