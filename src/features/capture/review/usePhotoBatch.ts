import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { RootNavigation, RootStackParamList } from '../../../navigation/routes';
import { useServices } from '../../../services/useServices';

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
  const { adsAndAnalytics } = useServices();
  const [photoIndex, setPhotoIndex] = useState(0);
  const savedIdsRef = useRef<string[]>([]);
  const remainingPhotoCount = photoUris.length - photoIndex - 1;

  const endReview = (leaveUnsaved: () => void) => {
    // The second tap of a double tap arrives after the route has been removed.
    if (!navigation.isFocused()) return;
    const savedIds = savedIdsRef.current;
    if (savedIds.length === 0) return leaveUnsaved();
    showSavedStickers(navigation, savedIds);
    adsAndAnalytics.trackEvent('stickers_saved', savedIds.length);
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
