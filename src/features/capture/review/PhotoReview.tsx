import type { Mutex } from 'es-toolkit';
import { useReducer } from 'react';

import type { Photo } from '../../../cutout/loadPhoto';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { BrushView } from '../brush/BrushView';
import { RegionView } from '../region/RegionView';
import { NoSubjectView, SegmentationErrorView, UnusablePhotoView } from './FailureViews';
import { OverviewView } from './OverviewView';
import { ProgressView } from './ProgressView';
import { ReviewContext, useReview } from './reviewContext';
import { INITIAL_REVIEW_STATE, reduceReview } from './reviewState';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { usePhoto } from './usePhoto';
import type { PhotoBatch } from './usePhotoBatch';
import { useSaveCutouts } from './useSaveCutouts';

/** Takes the batch's current photo from decoding to saving. Remount it for each photo. */
export function PhotoReview({ batch, photoMutex }: { batch: PhotoBatch; photoMutex: Mutex }) {
  const { photoIndex, photoCount, remainingPhotoCount } = batch;
  const { photoState, reloadPhoto } = usePhoto(batch.photoUri, photoMutex);
  const photo = photoState.status === 'loaded' ? photoState.photo : null;
  const [state, dispatch] = useReducer(reduceReview, INITIAL_REVIEW_STATE);
  const saving = useSaveCutouts(photo, state.cutouts, batch, dispatch);
  const { confirmLeaving, sheetProps } = useDiscardConfirmation(state.cutouts);

  const review = {
    state,
    dispatch,
    batchPosition: photoCount > 1 ? { number: photoIndex + 1, total: photoCount } : null,
    ...saving,
    skipPhoto: () => confirmLeaving(batch.finishPhoto),
    retakePhoto: () => confirmLeaving(batch.retakePhoto),
    returnToCamera: () => confirmLeaving(batch.returnToCamera, remainingPhotoCount),
    closeCapture: () => confirmLeaving(batch.closeCapture, remainingPhotoCount),
  };
  return (
    <ReviewContext value={review}>
      {photoState.status === 'loading' || photoState.status === 'loaded' ? (
        <CurrentView photo={photo} />
      ) : (
        <UnusablePhotoView reason={photoState.status} onReload={reloadPhoto} />
      )}
      <ConfirmSheet {...sheetProps} />
    </ReviewContext>
  );
}

function CurrentView({ photo }: { photo: Photo | null }) {
  const { phase, cutouts, tool } = useReview().state;
  if (photo === null || phase === 'segmenting' || phase === 'revealing') {
    return <ProgressView photo={photo} />;
  }
  if (tool !== null && tool.name !== 'touchUp')
    return <RegionView photo={photo} mode={tool.name} />;
  if (phase === 'noSubject') return <NoSubjectView photo={photo} />;
  if (phase !== 'reviewing') return <SegmentationErrorView reason={phase} />;

  const brushedCutout =
    cutouts.length === 1 ? cutouts[0] : cutouts.find(({ id }) => id === tool?.cutoutId);
  return brushedCutout ? (
    <BrushView key={brushedCutout.id} photo={photo} cutout={brushedCutout} />
  ) : (
    <OverviewView photo={photo} />
  );
}
