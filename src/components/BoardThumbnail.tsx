import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ASPECT_RATIOS, type Board } from '../domain/board';
import { useServices } from '../services/useServices';
import { radii, shadows } from '../ui/theme';

interface BoardThumbnailProps {
  board: Board;
  /** Sets the width or the height; the other follows from the board's aspect. */
  style: StyleProp<ViewStyle>;
  borderRadius?: number;
}

/** A board's snapshot, over its background colour until that exists. It is decorative. */
export function BoardThumbnail({ board, style, borderRadius = radii.card }: BoardThumbnailProps) {
  const { files } = useServices();
  const frame = {
    aspectRatio: ASPECT_RATIOS[board.aspect],
    backgroundColor: board.background.color,
    borderRadius,
  };
  return (
    <View style={[styles.card, frame, style]}>
      {board.snapshotPath !== null && (
        <Image
          source={{ uri: files.getDocumentUri(board.snapshotPath) }}
          recyclingKey={board.id}
          alt=""
          cachePolicy="memory"
          // A replaced snapshot is deleted, so loading cannot wait until the screen is visible.
          loading="eager"
          transition={150}
          style={[styles.image, { borderRadius }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.card },
  image: { flex: 1 },
});
