import { useEffect } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import type { SkPicture } from 'react-native-skia';
import { scheduleOnUI } from 'react-native-worklets';

import { recordPicture } from '../rendering/recordPicture';

function releasePicture(picture: SharedValue<SkPicture>): void {
  'worklet';
  const previous = picture.get();
  picture.set(recordPicture(() => undefined));
  previous.dispose();
}

/** Disposes each replaced picture. Until the next garbage collection it would retain its images. */
export function usePictureDisposal(picture: SharedValue<SkPicture>): void {
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous !== current) previous?.dispose();
    },
  );
  useEffect(() => () => scheduleOnUI(releasePicture, picture), [picture]);
}
