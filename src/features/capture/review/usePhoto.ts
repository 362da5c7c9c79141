import type { Mutex } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { loadPhoto, releasePhoto, type LoadPhotoResult } from '../../../cutout/loadPhoto';
import type { Services } from '../../../services/services';
import { useServices } from '../../../services/useServices';
import { waitForUiThread } from './uiThread';

type PhotoState = LoadPhotoResult | { status: 'loading' };

const LOADING: PhotoState = { status: 'loading' };

/** Acquires `mutex` and, unless aborted meanwhile, loads the photo. The caller releases both. */
async function acquirePhoto(
  services: Services,
  uri: string,
  mutex: Mutex,
  signal: AbortSignal,
): Promise<PhotoState> {
  await mutex.acquire();
  if (signal.aborted) return LOADING;
  return loadPhoto(services, uri);
}

/** Keeps a photo decoded until unmount. It holds `mutex` meanwhile, since a photo takes 64 MiB. */
export function usePhoto(uri: string, mutex: Mutex) {
  const services = useServices();
  const [photoState, setPhotoState] = useState<PhotoState>(LOADING);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const pendingState = acquirePhoto(services, uri, mutex, controller.signal);
    void pendingState.then(setPhotoState);
    return () => {
      controller.abort();
      void Promise.all([pendingState, waitForUiThread()]).then(([state]) => {
        if (state.status === 'loaded') releasePhoto(services, state.photo);
        mutex.release();
      });
    };
  }, [services, uri, mutex, attemptIndex]);

  const reloadPhoto = () => {
    setPhotoState(LOADING);
    setAttemptIndex(attemptIndex + 1);
  };
  return { photoState, reloadPhoto };
}
