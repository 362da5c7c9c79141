import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../ui/useTheme';

export const BOX_WIDTH = 300;
export const BOX_HEIGHT = 250;

const CARDBOARD = { inside: '#B98F58', flap: '#D8B27C', front: '#EDCF9F', rim: '#F6DFB5' };

const PATHS = {
  leftFlap: 'M62 98 L20 78 Q15 76 13 81 L3 104 Q1 109 6 111 L42 126 Z',
  rightFlap: 'M238 98 L280 78 Q285 76 287 81 L297 104 Q299 109 294 111 L258 126 Z',
  inside: 'M62 98 H238 L258 126 H42 Z',
  front: 'M42 126 H258 V222 Q258 234 246 234 H54 Q42 234 42 222 Z',
  star: 'M72 22 L83 41 L105 41 L91 58 L97 79 L77 70 L59 83 L61 61 L43 48 L65 43 Z',
  heart: 'M220 82 C186 54 200 24 229 42 C258 30 264 62 220 82 Z',
};

const LAYER_PROPS = {
  'aria-hidden': true,
  width: BOX_WIDTH,
  height: BOX_HEIGHT,
  style: StyleSheet.absoluteFill,
};

/** The layer behind the stickers. `hasOutlines` draws dashed shapes where stickers would be. */
export function BoxBack({ hasOutlines }: { hasOutlines: boolean }) {
  const { colors } = useTheme();
  return (
    <Svg {...LAYER_PROPS}>
      <Path d={PATHS.leftFlap} fill={CARDBOARD.flap} />
      <Path d={PATHS.rightFlap} fill={CARDBOARD.flap} />
      <Path d={PATHS.inside} fill={CARDBOARD.inside} />
      {hasOutlines && (
        <G
          fill={colors.surface}
          stroke={colors.controlBorder}
          strokeWidth={2}
          strokeDasharray="5 6"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={PATHS.star} />
          <Circle cx={150} cy={76} r={35} />
          <Path d={PATHS.heart} />
        </G>
      )}
    </Svg>
  );
}

export function BoxFront() {
  return (
    <Svg {...LAYER_PROPS}>
      <Path d={PATHS.front} fill={CARDBOARD.front} />
      <Rect x={42} y={136} width={216} height={6} fill={CARDBOARD.flap} opacity={0.6} />
      <Rect x={38} y={122} width={224} height={16} rx={5} fill={CARDBOARD.rim} />
    </Svg>
  );
}
