import { Mutex, noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { PhotosDeniedSheet } from './PhotosDeniedSheet';
import { PhotoReview } from './review/PhotoReview';
import { usePhotoBatch } from './review/usePhotoBatch';
import { usePhotoPicker } from './usePhotoPicker';

export function CutoutReviewScreen({ navigation, route }: RootScreenProps<'CutoutReview'>) {
  const { photoUris, source } = route.params;
  const { files } = useServices();
  const [photoMutex] = useState(() => new Mutex());
  const { pickPhotos, deniedSheetProps } = usePhotoPicker((pickedUris) =>
    navigation.replace('CutoutReview', { photoUris: pickedUris, source: 'photo' }),
  );
  const batch = usePhotoBatch(route.params, pickPhotos);

  useEffect(() => {
    // Picked files belong to the picker.
    if (source !== 'camera') return;
    return () => photoUris.forEach((uri) => void files.deleteFile(uri).catch(noop));
  }, [files, photoUris, source]);

  return (
    <>
      <PhotoReview key={batch.photoIndex} batch={batch} photoMutex={photoMutex} />
      <PhotosDeniedSheet {...deniedSheetProps} />
    </>
  );
}
