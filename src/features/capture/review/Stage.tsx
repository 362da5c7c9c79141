import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SkImage } from 'react-native-skia';

import type { Size } from '../../../domain/placementGeometry';
import { radii, spacing } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/useTheme';

const MIN_STAGE_HEIGHT = 160;

interface StageProps {
  /** If true, the stage has no side margins, like the viewfinder. */
  isFullWidth?: boolean;
  children: (size: Size) => ReactNode;
}

/** Fills the free height of a review view, and renders `children` once it is measured. */
export function Stage({ isFullWidth, children }: StageProps) {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="review-stage"
      style={[styles.stage, !isFullWidth && styles.inset]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can measure zero.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View style={styles.content}>{size && children(size)}</View>
    </View>
  );
}

interface PhotoStageProps {
  image: SkImage | null;
  isFullWidth?: boolean;
  /** `scale` is points per photo pixel. */
  children: (scale: number, image: SkImage) => ReactNode;
}

/** A rounded frame with the aspect of `image`, as large as the stage allows. */
export function PhotoStage({ image, isFullWidth, children }: PhotoStageProps) {
  const styles = useStyles();
  return (
    <Stage isFullWidth={isFullWidth}>
      {(stageSize) => {
        if (image === null) return <View style={[styles.frame, stageSize]} />;
        const scale = Math.min(stageSize.width / image.width(), stageSize.height / image.height());
        const [width, height] = [image.width() * scale, image.height() * scale];
        const borderRadius = Math.min(radii.preview, width / 8, height / 8);
        return (
          <View style={[styles.frame, { width, height, borderRadius }]}>
            {children(scale, image)}
          </View>
        );
      }}
    </Stage>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, minHeight: MIN_STAGE_HEIGHT },
  inset: { marginHorizontal: spacing.lg },
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  frame: { borderRadius: radii.preview, overflow: 'hidden', backgroundColor: colors.surface },
}));
