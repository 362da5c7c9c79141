import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { RootNavigation, RootStackParamList } from '../../../navigation/routes';

/** Capture and the review above it. */
const CAPTURE_ROUTE_COUNT = 2;

export type PhotoBatch = ReturnType<typeof usePhotoBatch>;

/** Removes Capture and the review, so that Back leads to the editor, if open, or to the Library. */
function showSavedStickers(navigation: RootNavigation, stickerIds: string[]): void {
  const isEditorOpen = navigation.getState().routes.some(({ name }) => name === 'Editor');
  if (isEditorOpen) navigation.pop(CAPTURE_ROUTE_COUNT);
  else navigation.popTo('Tabs', { screen: 'Library' });

  if (stickerIds.length === 1) navigation.push('StickerDetail', { stickerId: stickerIds[0] });
  else navigation.push('BatchDetails', { stickerIds });
}

/** Steps through the photos. However the review ends, it shows the stickers saved so far. */
export function usePhotoBatch(
  { photoUris, source }: RootStackParamList['CutoutReview'],
  pickPhotos: () => void,
) {
  const navigation = useNavigation<RootNavigation>();
  const [photoIndex, setPhotoIndex] = useState(0);
  const savedIdsRef = useRef<string[]>([]);
  const remainingPhotoCount = photoUris.length - photoIndex - 1;

  const deferredEndRef = useRef<(() => void) | null>(null);
  useFocusEffect(useCallback(() => deferredEndRef.current?.(), []));

  const endReview = (leaveUnsaved: () => void) => {
    const leaveReview = () => {
      deferredEndRef.current = null;
      if (savedIdsRef.current.length === 0) leaveUnsaved();
      else showSavedStickers(navigation, savedIdsRef.current);
    };
    // A link can cover the review during a save. After a double tap the route never refocuses.
    if (navigation.isFocused()) leaveReview();
    else deferredEndRef.current = leaveReview;
  };
  const returnToCamera = () => endReview(() => navigation.goBack());

  return {
    source,
    photoUri: photoUris[photoIndex],
    photoIndex,
    photoCount: photoUris.length,
    remainingPhotoCount,
    recordSavedStickers: (stickerIds: string[]) => {
      savedIdsRef.current = [...savedIdsRef.current, ...stickerIds];
    },
    finishPhoto: () => (remainingPhotoCount > 0 ? setPhotoIndex(photoIndex + 1) : returnToCamera()),
    retakePhoto: () => (source === 'camera' ? returnToCamera() : endReview(pickPhotos)),
    returnToCamera,
    closeCapture: () => endReview(() => navigation.pop(CAPTURE_ROUTE_COUNT)),
  };
}
