import { useMemo } from 'react';
import { useDerivedValue, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import {
  BlurMask,
  Fill,
  Group,
  Path,
  Picture,
  type SkImage,
  type SkPicture,
} from 'react-native-skia';

import { createSubjectPath, drawSubject } from '../../../cutout/drawSubject';
import { getEditedBounds } from '../../../cutout/encodeCutout';
import { getRectCenter } from '../../../domain/viewport';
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

function recordCutout(image: SkImage, { subject, strokes }: DraftCutout): SkPicture {
  return recordPicture((canvas) => {
    canvas.saveLayer(undefined, getEditedBounds(image, subject, strokes.present));
    drawSubject(canvas, image, subject, strokes.present);
    canvas.restore();
  });
}

function LiftedCutout(props: Omit<LiftedCutoutsProps, 'cutouts'> & { cutout: DraftCutout }) {
  const { image, scale, cutout, lift } = props;
  const outline = useMemo(() => createSubjectPath(cutout.subject), [cutout.subject]);
  const picture = useMemo(() => recordCutout(image, cutout), [image, cutout]);
  useDeferredDisposal(outline);
  useDeferredDisposal(picture);
  const liftScale = useReducedMotion() ? 0 : LIFT_SCALE;
  const transform = useDerivedValue(() => [{ scale: 1 + lift.get() * liftScale }]);
  return (
    <Group origin={getRectCenter(cutout.subject.bounds)} transform={transform}>
      {GLOWS.map(({ color, sigmaPt }) => (
        <Path key={color} path={outline} color={color} opacity={lift}>
          <BlurMask blur={sigmaPt / scale} style="outer" respectCTM />
        </Path>
      ))}
      <Picture picture={picture} />
    </Group>
  );
}
