import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { SkImage } from 'react-native-skia';

import { StickerImage } from '../../../components/StickerImage';
import { drawSubject } from '../../../cutout/drawSubject';
import { getEditedBounds } from '../../../cutout/encodeCutout';
import { convertToDataUri, limitLongEdge, renderImage } from '../../../rendering/skiaImage';
import { Text } from '../../../ui/Text';
import { radii, shadows, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import { Checkerboard } from './Checkerboard';
import { useReview } from './reviewContext';
import { getIncludedCutouts, type DraftCutout } from './reviewState';

const TILE_SIZE = 80;
const TILE_IMAGE_EDGE_PX = 200;

/** Returns a data URI. */
function renderTileImage(image: SkImage, { subject, strokes }: DraftCutout): string {
  const bounds = getEditedBounds(image, subject, strokes.present);
  const size = limitLongEdge(
    { widthPx: bounds.width, heightPx: bounds.height },
    TILE_IMAGE_EDGE_PX,
  );
  const tileImage = renderImage(
    size,
    (canvas) => {
      canvas.scale(size.widthPx / bounds.width, size.heightPx / bounds.height);
      canvas.translate(-bounds.x, -bounds.y);
      drawSubject(canvas, image, subject, strokes.present);
    },
    // The result is small, so uploading the photo to the GPU would cost more than it saves.
    'cpu',
  );
  return convertToDataUri(tileImage);
}

/** The included cutouts as they will be saved. A tap opens the brush on one. */
export function CutoutStrip({ image }: { image: SkImage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, dispatch } = useReview();
  const includedCutouts = getIncludedCutouts(state.cutouts);
  if (includedCutouts.length === 0) {
    return (
      <View style={styles.empty}>
        <Text color="textSecondary" isCentered>
          {t('capture.noneIncluded')}
        </Text>
      </View>
    );
  }
  return (
    <FlatList
      horizontal
      data={includedCutouts}
      initialNumToRender={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
      renderItem={({ item }) => (
        <CutoutTile
          image={image}
          cutout={item}
          label={t('capture.touchUpCutout', { number: state.cutouts.indexOf(item) + 1 })}
          onPress={() =>
            dispatch({ type: 'setTool', tool: { name: 'touchUp', cutoutId: item.id } })
          }
        />
      )}
    />
  );
}

interface CutoutTileProps {
  image: SkImage;
  cutout: DraftCutout;
  label: string;
  onPress: () => void;
}

function CutoutTile({ image, cutout, label, onPress }: CutoutTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const uri = useMemo(() => renderTileImage(image, cutout), [image, cutout]);
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <Checkerboard cellSize={8} />
      <StickerImage uri={uri} style={styles.tileImage} />
      <View style={styles.badge}>
        <EraserIcon size={13} weight="bold" color={colors.accent} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  empty: { minHeight: TILE_SIZE, justifyContent: 'center' },
  list: { marginHorizontal: -spacing.screen },
  listContent: { gap: 10, paddingHorizontal: spacing.screen },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.tile, overflow: 'hidden' },
  tileImage: { flex: 1, margin: spacing.sm },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 5,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
}));
