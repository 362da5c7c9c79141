import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Photo } from '../../../cutout/loadPhoto';
import { AnnouncedText } from '../../../ui/AnnouncedText';
import { playHaptic } from '../../../ui/haptics';
import { CROSS_FADE } from '../../../ui/motion';
import { ProgressBar } from '../../../ui/ProgressBar';
import { TextButton } from '../../../ui/TextButton';
import { spacing } from '../../../ui/theme';
import { ColorSchemeContext } from '../../../ui/useTheme';
import { LiftedCutouts } from './LiftedCutouts';
import { useReview } from './reviewContext';
import { ReviewLayout } from './ReviewLayout';
import { getIncludedCutouts } from './reviewState';
import { PhotoStage } from './Stage';
import { useSegmentation } from './useSegmentation';

const LIFT = { duration: 450, easing: Easing.out(Easing.cubic) };
const LIFT_HOLD_MS = 200;
/** The part of the progress bar that is filled before segmentation reports any progress. */
const INITIAL_FRACTIONS = { loading: 0.08, segmenting: 0.25 };

/** Plays the result animation, then opens the review. Returns the animation's progress. */
function useReveal() {
  const { state, dispatch } = useReview();
  const lift = useSharedValue(0);
  const timing = useReducedMotion() ? CROSS_FADE : LIFT;
  useEffect(() => {
    if (state.phase !== 'revealing') return;
    playHaptic('success');
    lift.set(withTiming(1, timing));
    const timeout = setTimeout(
      () => dispatch({ type: 'finishReveal' }),
      timing.duration + LIFT_HOLD_MS,
    );
    return () => clearTimeout(timeout);
  }, [state.phase, dispatch, lift, timing]);
  return lift;
}

/** Segments `photo`, which is null while it loads, and reveals the result. */
export function ProgressView({ photo }: { photo: Photo | null }) {
  const { t } = useTranslation();
  const { state, dispatch, batchPosition, skipPhoto, returnToCamera } = useReview();
  const progress = useSegmentation(photo, dispatch);
  const lift = useReveal();
  const isRevealing = state.phase === 'revealing';
  const initialFraction = INITIAL_FRACTIONS[photo ? 'segmenting' : 'loading'];
  const fraction = isRevealing ? 1 : initialFraction + (1 - initialFraction) * progress;
  const status = isRevealing
    ? t('capture.lifted', { count: getIncludedCutouts(state.cutouts).length })
    : t('capture.lifting');
  return (
    <ColorSchemeContext value="dark">
      <ReviewLayout
        title={t('capture.title')}
        background="canvas"
        // At the foot, Skip would take the second tap of a double tap on the previous photo's button.
        headerAction={batchPosition && <TextButton label={t('capture.skip')} onPress={skipPhoto} />}
        stage={
          <PhotoStage image={photo?.image ?? null} isFullWidth>
            {(scale, image) => (
              <LiftedCutouts image={image} scale={scale} cutouts={state.cutouts} lift={lift} />
            )}
          </PhotoStage>
        }
      >
        <View style={styles.status}>
          <AnnouncedText variant="heading" isCentered>
            {status}
          </AnnouncedText>
          <ProgressBar label={status} fraction={fraction} style={styles.bar} />
          {!batchPosition && (
            <TextButton
              label={t('common.cancel')}
              variant="compactButton"
              onPress={returnToCamera}
            />
          )}
        </View>
      </ReviewLayout>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  // As high as the shutter bar, so that the photo stays where the viewfinder showed it.
  status: { minHeight: 122, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  bar: { width: 160 },
});
