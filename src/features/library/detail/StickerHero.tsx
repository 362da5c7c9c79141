import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  FadeIn,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { StickerImage } from '../../../components/StickerImage';
import type { Sticker } from '../../../domain/sticker';
import { getStickerLabel } from '../../../i18n/formatting';
import { useStickerHue } from '../../../queries/useStickerHue';
import { useServices } from '../../../services/useServices';
import { MIN_TARGET_SIZE, spacing } from '../../../ui/theme';
import { useTheme } from '../../../ui/useTheme';

const HEADER_HEIGHT = MIN_TARGET_SIZE + 2 * spacing.sm;
/** Keeps the corners of a square sticker clear of the header's buttons. */
const IMAGE_SIDE_MARGIN = 66;
/** The tint continues behind the form, to show at its corners and when it is pulled down. */
const OVERSCROLL_HEIGHT = 120;

/** The saturation and lightness of the tint, in HSL. */
const TINTS = {
  light: { center: '100%, 88%', edge: '94%, 76%' },
  dark: { center: '36%, 29%', edge: '38%, 17%' },
};

interface StickerHeroProps {
  sticker: Sticker;
  /** The space between the header and the form. */
  height: number;
  scrollOffset: SharedValue<number>;
}

/** The sticker on its tint, behind the screen. It shrinks into the header as the form scrolls up. */
export function StickerHero({ sticker, height, scrollOffset }: StickerHeroProps) {
  const { t, i18n } = useTranslation();
  const { files } = useServices();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const hueDegrees = useStickerHue(sticker).data;
  const imageTop = spacing.screen;
  const imageHeight = HEADER_HEIGHT + height - imageTop - spacing.screen;
  const imageWidth = useWindowDimensions().width - 2 * IMAGE_SIDE_MARGIN;

  const imageStyle = useAnimatedStyle(() => {
    const progress = interpolate(scrollOffset.get(), [0, height], [0, 1], 'clamp');
    const scale = interpolate(progress, [0, 1], [1, MIN_TARGET_SIZE / imageHeight]);
    const centerShift = (imageHeight - MIN_TARGET_SIZE) / 2 + imageTop - spacing.sm;
    return { transform: [{ translateY: -progress * centerShift }, { scale }, { rotate: '-3deg' }] };
  });

  return (
    <View
      style={[
        styles.hero,
        { height: top + HEADER_HEIGHT + height + OVERSCROLL_HEIGHT, backgroundColor: colors.fill },
      ]}
    >
      {typeof hueDegrees === 'number' && <Tint hueDegrees={hueDegrees} />}
      <Animated.View
        accessible
        role="img"
        aria-label={getStickerLabel(sticker, t, i18n.language)}
        style={[{ marginTop: top + imageTop }, imageStyle]}
      >
        <StickerImage
          uri={files.getDocumentUri(sticker.imagePath)}
          style={{ width: imageWidth, height: imageHeight }}
        />
      </Animated.View>
    </View>
  );
}

function Tint({ hueDegrees }: { hueDegrees: number }) {
  const { center, edge } = TINTS[useTheme().colorScheme];
  return (
    <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="tint" cx="50%" cy="45%" r="65%">
            <Stop offset="0" stopColor={`hsl(${hueDegrees}, ${center})`} />
            <Stop offset="1" stopColor={`hsl(${hueDegrees}, ${edge})`} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tint)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hero: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center' },
});
