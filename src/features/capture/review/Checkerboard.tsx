import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../../ui/useTheme';

/** Fills its parent with the pattern that stands for transparency. */
export function Checkerboard({ cellSize }: { cellSize: number }) {
  const { colors } = useTheme();
  const patternId = useId();
  const tileSize = 2 * cellSize;
  const darkCells = `M0 0H${cellSize}V${tileSize}H${tileSize}V${cellSize}H0Z`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.checkerLight }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
            <Path d={darkCells} fill={colors.checkerDark} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
