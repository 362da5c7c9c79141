export const MAX_PHOTO_EDGE_PX = 4096;

export type PickPhotosResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unreadable' };

export interface PhotoPicker {
  /** Resolves with at most `maxCount` files, which the caller must not delete. */
  pickPhotos(maxCount: number): Promise<PickPhotosResult>;
}

/** An upright JPEG, or a PNG if the source can have alpha, in the cache. The caller deletes it. */
export interface NormalizedPhoto {
  uri: string;
  widthPx: number;
  heightPx: number;
}

export type NormalizePhotoResult =
  { status: 'normalized'; photo: NormalizedPhoto } | { status: 'unreadable' };

export interface PhotoNormalizer {
  /**
   * Applies the EXIF orientation, drops metadata and limits the long edge to `maxEdgePx`. Rejects if
   * the result cannot be written.
   */
  normalizePhoto(uri: string, maxEdgePx: number): Promise<NormalizePhotoResult>;
}

export interface PhotoLibrary {
  /** Requests add-only permission if necessary. Rejects if the write fails. */
  savePhoto(uri: string): Promise<'saved' | 'denied'>;
}
