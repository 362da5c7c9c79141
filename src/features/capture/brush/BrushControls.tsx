import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import { PaintBrushIcon } from 'phosphor-react-native/src/icons/PaintBrush';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Slider } from '../../../ui/Slider';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/useTheme';
import type { Brush } from './brushGesture';

const MIN_DIAMETER_PT = 8;
const MAX_DIAMETER_PT = 72;

export const DEFAULT_BRUSH: Brush = { mode: 'erase', diameterPt: 36 };

interface BrushControlsProps {
  brush: Brush;
  onChange: (brush: Brush) => void;
  onResizingChange: (isResizing: boolean) => void;
}

export function BrushControls({ brush, onChange, onResizingChange }: BrushControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SegmentedControl<Brush['mode']>
        options={[
          { value: 'erase', label: t('capture.brush.erase'), icon: EraserIcon },
          { value: 'restore', label: t('capture.brush.restore'), icon: PaintBrushIcon },
        ]}
        value={brush.mode}
        onChange={(mode) => onChange({ ...brush, mode })}
      />
      <View style={styles.sizeRow}>
        <Text variant="label">{t('capture.brush.size')}</Text>
        <View style={styles.smallDot} />
        <Slider
          label={t('capture.brush.sizeLabel')}
          minimumValue={MIN_DIAMETER_PT}
          maximumValue={MAX_DIAMETER_PT}
          step={2}
          value={DEFAULT_BRUSH.diameterPt}
          onValueChange={(diameterPt) => onChange({ ...brush, diameterPt })}
          onSlidingStart={() => onResizingChange(true)}
          onSlidingComplete={() => onResizingChange(false)}
          style={styles.slider}
        />
        <View style={styles.largeDot} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sizeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  slider: { flex: 1 },
  smallDot: { width: 7, height: 7, borderRadius: radii.capsule, backgroundColor: colors.text },
  largeDot: { width: 20, height: 20, borderRadius: radii.capsule, backgroundColor: colors.text },
}));
