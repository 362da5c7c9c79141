import { Asset, MediaLibrary } from 'expo-media-library';

import type { PhotoLibrary } from '../services/photos';

const IS_WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  async savePhoto(uri) {
    const { granted } = await MediaLibrary.requestPermissions(IS_WRITE_ONLY);
    if (!granted) return 'denied';
    // Adding to an album would require read access.
    await Asset.create(uri);
    return 'saved';
  },
};
