import { range } from 'es-toolkit';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useOpenCapture } from '../components/useOpenCapture';
import { radii, shadows } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

const BUTTON_SIZE = 72;
const SCALLOP_COUNT = 12;
const SCALLOP_DEPTH = 1.7;
const BORDER_WIDTH = 3.5;

const SCALLOP_POINTS = range(0, 360, 3)
  .map((angleDegrees) => {
    const angleRadians = (angleDegrees * Math.PI) / 180;
    const meanRadius = BUTTON_SIZE / 2 - BORDER_WIDTH / 2 - SCALLOP_DEPTH;
    const radius = meanRadius + SCALLOP_DEPTH * Math.cos(SCALLOP_COUNT * angleRadians);
    return `${BUTTON_SIZE / 2 + radius * Math.cos(angleRadians)},${BUTTON_SIZE / 2 + radius * Math.sin(angleRadians)}`;
  })
  .join(' ');

export function CaptureButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openCapture = useOpenCapture();
  return (
    <Touchable label={t('common.tabs.capture')} onPress={openCapture} style={styles.button}>
      <View style={styles.shadow} />
      <Svg width={BUTTON_SIZE} height={BUTTON_SIZE} style={StyleSheet.absoluteFill}>
        <Polygon
          points={SCALLOP_POINTS}
          fill={colors.accentFill}
          stroke={colors.onAccent}
          strokeWidth={BORDER_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.icon}>
        <CameraIcon size={28} weight="fill" color={colors.onAccent} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginTop: -20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shadow: { position: 'absolute', inset: 4, borderRadius: radii.capsule, boxShadow: shadows.card },
  icon: { transform: [{ rotate: '-8deg' }] },
});
