import { useEffect } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { Skia, type SkCanvas, type SkPicture } from 'react-native-skia';
import { scheduleOnUI } from 'react-native-worklets';

import { runInDisposalScope } from '../../../rendering/disposalScope';

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  return runInDisposalScope((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  });
}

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
