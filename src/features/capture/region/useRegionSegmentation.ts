import { useEffect, useRef, useState } from 'react';

import type { Photo } from '../../../cutout/loadPhoto';
import { segmentRegion } from '../../../cutout/segmentSubjects';
import type { Rect } from '../../../domain/placementGeometry';
import { useServices } from '../../../services/useServices';
import { playHaptic } from '../../../ui/haptics';
import { useExclusiveAction } from '../../../ui/useExclusiveAction';
import { useReview } from '../review/reviewContext';
import type { SegmentationFailure } from '../review/reviewState';

/** Segments the region that `getBox` returns and adds the result to the review. Unmounting cancels. */
export function useRegionSegmentation(photo: Photo, getBox: () => Rect) {
  const services = useServices();
  const { dispatch } = useReview();
  const [failure, setFailure] = useState<SegmentationFailure | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const [segmentBox, isSegmenting] = useExclusiveAction(async () => {
    setFailure(null);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const result = await segmentRegion(services, photo, getBox(), { signal });
    if (result.status === 'segmented') {
      playHaptic('success');
      dispatch({ type: 'addSubject', subject: result.subjects[0], opensBrush: false });
    } else if (result.status !== 'cancelled') {
      playHaptic('warning');
      setFailure(result.status);
    }
  });
  return { segmentBox, isSegmenting, failure };
}
