import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { Canvas, Group, Paint, Picture, Shadow, type SkImage } from 'react-native-skia';

import { usePictureDisposal } from '../../../components/usePictureDisposal';
import { drawBrushStroke, drawSubject } from '../../../cutout/drawSubject';
import type { BrushStroke, Subject } from '../../../cutout/subject';
import { recordPicture } from '../../../rendering/recordPicture';
import { usePhotoPicture } from '../review/PhotoCanvas';
import { useDeferredDisposal } from '../review/uiThread';
import type { BrushGesture } from './brushGesture';

const RESTORABLE_PHOTO_OPACITY = 0.35;

/** The shadow keeps a white edge visible on the light checkerboard. */
const CUTOUT_LAYER_PAINT = (
  <Paint>
    <Shadow dx={0} dy={1.5} blur={2} color="#2A1A0A59" />
  </Paint>
);

interface BrushCanvasProps {
  image: SkImage;
  subject: Subject;
  gesture: SharedValue<BrushGesture>;
  finishedStrokes: SharedValue<BrushStroke[]>;
  /** Shows the photo faintly behind the cutout, as a guide for restoring. */
  showsPhoto: boolean;
}

/** Draws strokes and the viewport from shared values, so brushing never renders it. */
export const BrushCanvas = memo(function BrushCanvas(props: BrushCanvasProps) {
  const { image, subject, gesture, finishedStrokes, showsPhoto } = props;
  const photoPicture = usePhotoPicture(image);
  const subjectPicture = useMemo(
    () => recordPicture((canvas) => drawSubject(canvas, image, subject, [])),
    [image, subject],
  );
  useDeferredDisposal(subjectPicture);

  const finishedPicture = useDerivedValue(() =>
    recordPicture((canvas) => {
      for (const stroke of finishedStrokes.get()) drawBrushStroke(canvas, image, stroke);
    }),
  );
  const livePicture = useDerivedValue(() =>
    recordPicture((canvas) => {
      const { stroke } = gesture.get();
      if (stroke !== null) drawBrushStroke(canvas, image, stroke);
    }),
  );
  usePictureDisposal(finishedPicture);
  usePictureDisposal(livePicture);

  const transform = useDerivedValue(() => {
    const { x, y, zoom } = gesture.get().viewport;
    return [{ translateX: x }, { translateY: y }, { scale: zoom }];
  });

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      {showsPhoto && (
        <Group layer={<Paint opacity={RESTORABLE_PHOTO_OPACITY} />}>
          <Group transform={transform}>
            <Picture picture={photoPicture} />
          </Group>
        </Group>
      )}
      {/* Erasing clears the current layer, which must not hold the faint photo. */}
      <Group layer={CUTOUT_LAYER_PAINT}>
        <Group transform={transform}>
          <Picture picture={subjectPicture} />
          <Picture picture={finishedPicture} />
          <Picture picture={livePicture} />
        </Group>
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
