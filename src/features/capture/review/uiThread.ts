import { useEffect } from 'react';
import type { SkPath, SkPicture } from 'react-native-skia';
import { runOnUIAsync } from 'react-native-worklets';

/** Resolves once the UI thread has run what is queued for it. Drawing a disposed object throws. */
export function waitForUiThread(): Promise<void> {
  return runOnUIAsync(() => {
    'worklet';
  });
}

/** Disposes `object`, created on the JavaScript thread, after it is replaced or unmounted. */
export function useDeferredDisposal(object: SkPicture | SkPath): void {
  useEffect(() => () => void waitForUiThread().then(() => object.dispose()), [object]);
}
