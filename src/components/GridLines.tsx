import { range } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../ui/useTheme';

const CELL_SIZE = 30;

/** The cutting-mat grid of the Pro surfaces. It fills its parent and is decorative. */
export function GridLines() {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const verticalLines = range(CELL_SIZE / 2, width, CELL_SIZE).map((x) => `M${x} 0V${height}`);
  const horizontalLines = range(CELL_SIZE / 2, height, CELL_SIZE).map((y) => `M0 ${y}H${width}`);
  const path = [...verticalLines, ...horizontalLines].join('');
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={colors.onAccent} strokeOpacity={0.14} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
