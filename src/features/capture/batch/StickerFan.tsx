import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { StickerImage } from '../../../components/StickerImage';
import { useStickers } from '../../../queries/useStickers';
import { useServices } from '../../../services/useServices';
import { spacing } from '../../../ui/theme';

const MAX_STICKER_COUNT = 5;
const MAX_SIZE_RATIO = 0.19;
const OVERLAP_RATIO = 0.26;
const TILT_STEP_DEGREES = 8;
const ARC_DROP_PT = 6;
const STAGGER_MS = 60;

/** The first few stickers, overlapping along an arc. It is decorative. */
export function StickerFan({ stickerIds }: { stickerIds: string[] }) {
  const { files } = useServices();
  const { width, height } = useWindowDimensions();
  const shownIds = stickerIds.slice(0, MAX_STICKER_COUNT);
  const stickers = useStickers().data?.filter(({ id }) => shownIds.includes(id)) ?? [];
  const widthInStickers = 1 + (stickers.length - 1) * (1 - OVERLAP_RATIO);
  const size = Math.min((width - 2 * spacing.xl) / widthInStickers, height * MAX_SIZE_RATIO);
  return (
    <View aria-hidden style={styles.fan}>
      {stickers.map(({ id, thumbPath }, index) => {
        const offset = index - (stickers.length - 1) / 2;
        const transform = [
          { translateY: ARC_DROP_PT * offset ** 2 },
          { rotate: `${TILT_STEP_DEGREES * offset}deg` },
        ];
        return (
          <Animated.View
            key={id}
            entering={ZoomIn.delay(index * STAGGER_MS)}
            style={{ marginHorizontal: (-size * OVERLAP_RATIO) / 2 }}
          >
            <StickerImage
              uri={files.getDocumentUri(thumbPath)}
              style={{ width: size, height: size, transform }}
            />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', justifyContent: 'center', paddingBottom: spacing.xl },
});
