import { useEffect, useState, type Dispatch } from 'react';

import type { Photo } from '../../../cutout/loadPhoto';
import { segmentSubjects } from '../../../cutout/segmentSubjects';
import { useServices } from '../../../services/useServices';
import type { ReviewAction } from './reviewState';

/** Segments `photo` once it is loaded, and cancels on unmount. Returns the progress, 0 to 1. */
export function useSegmentation(photo: Photo | null, dispatch: Dispatch<ReviewAction>): number {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (photo === null) return;
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: setProgress };
    void segmentSubjects(services, photo, options).then((result) => {
      if (result.status === 'segmented') {
        dispatch({ type: 'revealSubjects', subjects: result.subjects });
      } else if (result.status !== 'cancelled') {
        dispatch({ type: 'failSegmentation', failure: result.status });
      }
    });
    return () => controller.abort();
  }, [services, photo, dispatch]);
  return progress;
}
