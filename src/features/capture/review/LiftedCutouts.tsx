import { useMemo } from 'react';
import { useDerivedValue, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import {
  BlurStyle,
  Fill,
  Group,
  Picture,
  Skia,
  type SkImage,
  type SkPicture,
} from 'react-native-skia';

import { createSubjectPath, drawSubject } from '../../../cutout/drawSubject';
import { getEditedBounds } from '../../../cutout/encodeCutout';
import { getRectCenter } from '../../../domain/viewport';
import { createFillPaint } from '../../../rendering/paint';
import { recordPicture } from '../../../rendering/recordPicture';
import { PHOTO_SCRIM_COLOR, PHOTO_SCRIM_OPACITY, PhotoCanvas } from './PhotoCanvas';
import { getIncludedCutouts, type DraftCutout } from './reviewState';
import { useDeferredDisposal } from './uiThread';

const LIFT_SCALE = 0.04;
const GLOWS = [
  { color: '#5B8CFF', sigmaPt: 12 },
  { color: '#FFFFFF', sigmaPt: 3.5 },
];

interface LiftedCutoutsProps {
  image: SkImage;
  /** Points per photo pixel. */
  scale: number;
  cutouts: DraftCutout[];
  /** From 0, the plain photo, to 1, the included cutouts glowing over the dimmed photo. */
  lift: SharedValue<number>;
}

export function LiftedCutouts({ image, scale, cutouts, lift }: LiftedCutoutsProps) {
  const scrimOpacity = useDerivedValue(() => lift.get() * PHOTO_SCRIM_OPACITY);
  return (
    <PhotoCanvas image={image} scale={scale}>
      <Fill color={PHOTO_SCRIM_COLOR} opacity={scrimOpacity} />
      {getIncludedCutouts(cutouts).map((cutout) => (
        <LiftedCutout key={cutout.id} image={image} scale={scale} cutout={cutout} lift={lift} />
      ))}
    </PhotoCanvas>
  );
}

function recordGlowingCutout(image: SkImage, cutout: DraftCutout, scale: number): SkPicture {
  const { subject, strokes } = cutout;
  return recordPicture((canvas, track) => {
    const path = track(createSubjectPath(subject));
    for (const { color, sigmaPt } of GLOWS) {
      const paint = createFillPaint(color, track);
      paint.setMaskFilter(track(Skia.MaskFilter.MakeBlur(BlurStyle.Outer, sigmaPt / scale, true)));
      canvas.drawPath(path, paint);
    }
    canvas.saveLayer(undefined, getEditedBounds(image, subject, strokes.present));
    drawSubject(canvas, image, subject, strokes.present);
    canvas.restore();
  });
}

function LiftedCutout(props: Omit<LiftedCutoutsProps, 'cutouts'> & { cutout: DraftCutout }) {
  const { image, scale, cutout, lift } = props;
  const picture = useMemo(() => recordGlowingCutout(image, cutout, scale), [image, cutout, scale]);
  useDeferredDisposal(picture);
  const liftScale = useReducedMotion() ? 0 : LIFT_SCALE;
  const transform = useDerivedValue(() => [{ scale: 1 + lift.get() * liftScale }]);
  return (
    <Group origin={getRectCenter(cutout.subject.bounds)} transform={transform}>
      <Picture picture={picture} />
    </Group>
  );
}
