import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Subject } from '../../../cutout/subject';
import { radii, THEMES } from '../../../ui/theme';
import { Checkerboard } from '../review/Checkerboard';
import { BrushCanvas } from './BrushCanvas';
import { useBrushGesture, type BrushOptions } from './useBrushGesture';

interface BrushSurfaceProps extends Omit<BrushOptions, 'subjectBounds'> {
  subject: Subject;
  /** Shows the brush's outline in the centre while no finger is down. */
  showsBrushSize: boolean;
}

/** The cutout over the checkerboard. One finger brushes, and two pan and zoom. */
export function BrushSurface({ subject, showsBrushSize, ...options }: BrushSurfaceProps) {
  const { image, stageSize, brush } = options;
  const { t } = useTranslation();
  const { recognizer, gesture, finishedStrokes } = useBrushGesture({
    ...options,
    subjectBounds: subject.bounds,
  });

  const cursorStyle = useAnimatedStyle(() => {
    const { stroke, touches } = gesture.get();
    const { x, y } = stroke ? touches[0] : { x: stageSize.width / 2, y: stageSize.height / 2 };
    const radiusPt = brush.diameterPt / 2;
    return {
      opacity: stroke || showsBrushSize ? 1 : 0,
      transform: [{ translateX: x - radiusPt }, { translateY: y - radiusPt }],
    };
  });

  return (
    <View style={styles.surface}>
      <Checkerboard cellSize={16} />
      <BrushCanvas
        image={image}
        subject={subject}
        gesture={gesture}
        finishedStrokes={finishedStrokes}
        showsPhoto={brush.mode === 'restore'}
      />
      <Animated.View
        style={[styles.cursor, { width: brush.diameterPt, height: brush.diameterPt }, cursorStyle]}
      />
      <GestureDetector gesture={recognizer}>
        <View
          accessible
          role="img"
          aria-label={t('capture.brush.canvas')}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, borderRadius: radii.preview, overflow: 'hidden' },
  // The checkerboard is light in both themes.
  cursor: {
    position: 'absolute',
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: THEMES.light.colors.accent,
    backgroundColor: '#FFFFFF40',
    boxShadow: '0 0 0 1.5px #FFFFFF',
  },
});
