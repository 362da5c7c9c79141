import { Skia, type SkCanvas, type SkPicture } from 'react-native-skia';

import { runInDisposalScope, type TrackObject } from './disposalScope';

/** Objects passed to `track` are disposed; the picture retains them. The caller disposes it. */
export function recordPicture(draw: (canvas: SkCanvas, track: TrackObject) => void): SkPicture {
  'worklet';
  return runInDisposalScope((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording(), track);
    return recorder.finishRecordingAsPicture();
  });
}
