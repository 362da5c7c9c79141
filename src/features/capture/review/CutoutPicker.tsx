import { clamp, maxBy } from 'es-toolkit';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { SkImage } from 'react-native-skia';
import { scheduleOnRN } from 'react-native-worklets';

import { isPointInSubject, type Subject } from '../../../cutout/subject';
import type { Point } from '../../../domain/placementGeometry';
import { playHaptic } from '../../../ui/haptics';
import { MIN_TARGET_SIZE, radii, shadows } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import { LiftedCutouts } from './LiftedCutouts';
import { useReview } from './reviewContext';

const BADGE_SIZE = 30;

/** Returns the position, in points, of a target on the top right of the subject's outline. */
function getBadgePosition({ contours, bounds }: Subject, image: SkImage, scale: number) {
  const anchor = maxBy(contours[0], ({ x, y }) => x - y) ?? bounds;
  const getOffset = (anchorPx: number, lengthPx: number) =>
    clamp(anchorPx * scale - MIN_TARGET_SIZE / 2, 0, lengthPx * scale - MIN_TARGET_SIZE);
  return { left: getOffset(anchor.x, image.width()), top: getOffset(anchor.y, image.height()) };
}

/** The photo, on which a tap on a sticker or on its checkbox includes it or leaves it out. */
export function CutoutPicker({ image, scale }: { image: SkImage; scale: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { state, dispatch } = useReview();
  const lift = useSharedValue(1);

  const toggleCutout = (cutoutId: number) => {
    playHaptic('selection');
    dispatch({ type: 'toggleCutout', cutoutId });
  };
  const toggleCutoutAt = (point: Point) => {
    const cutout = state.cutouts.findLast(({ subject }) => isPointInSubject(subject, point));
    if (cutout) toggleCutout(cutout.id);
  };
  const tapGesture = useTapGesture({
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(toggleCutoutAt, { x: x / scale, y: y / scale });
    },
  });

  return (
    <>
      <LiftedCutouts image={image} scale={scale} cutouts={state.cutouts} lift={lift} />
      <GestureDetector gesture={tapGesture}>
        <View testID="cutout-picker" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {state.cutouts.map(({ id, subject, isIncluded }, index) => (
        <Touchable
          key={id}
          role="checkbox"
          label={t('capture.cutoutLabel', { number: index + 1 })}
          aria-checked={isIncluded}
          onPress={() => toggleCutout(id)}
          style={[styles.target, getBadgePosition(subject, image, scale)]}
        >
          <View style={[styles.badge, isIncluded && styles.checkedBadge]}>
            {isIncluded && <CheckIcon size={16} weight="bold" color={colors.onAccent} />}
          </View>
        </Touchable>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.scrim,
    boxShadow: shadows.control,
  },
  checkedBadge: { backgroundColor: colors.accentFill },
}));
