import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hashText } from '../domain/random';
import type { Sticker } from '../domain/sticker';
import { getStickerLabel } from '../i18n/formatting';
import { useServices } from '../services/useServices';
import { SelectionMark } from '../ui/SelectionMark';
import { radii, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useTheme';
import { SearchCaption } from './SearchCaption';
import { StickerImage } from './StickerImage';

const MAX_TILT_DEGREES = 8;

interface StickerCellProps {
  sticker: Sticker;
  onPress: (sticker: Sticker) => void;
  onLongPress?: (sticker: Sticker) => void;
  /** If defined, the cell is a checkbox. */
  isSelected?: boolean;
  ordinal?: number;
  searchWords?: string[];
}

function getTiltDegrees(stickerId: string): number {
  return (hashText(stickerId) % (2 * MAX_TILT_DEGREES + 1)) - MAX_TILT_DEGREES;
}

/** It holds no state, so a recycled cell shows only what its props say. */
export const StickerCell = memo(function StickerCell(props: StickerCellProps) {
  const { sticker, onPress, onLongPress, isSelected, ordinal, searchWords } = props;
  const { t, i18n } = useTranslation();
  const { files } = useServices();
  const styles = useStyles();
  const isSelectable = isSelected !== undefined;
  const transform = [
    { rotate: `${getTiltDegrees(sticker.id)}deg` },
    { scale: isSelectable ? 0.88 : 1 },
  ];
  return (
    <Touchable
      testID="sticker-cell"
      label={getStickerLabel(sticker, t, i18n.language)}
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(sticker)}
      onLongPress={onLongPress && (() => onLongPress(sticker))}
    >
      <View style={[styles.tile, isSelected && styles.selected]}>
        <StickerImage
          uri={files.getDocumentUri(sticker.thumbPath)}
          style={[styles.image, { transform }]}
        />
        {isSelectable && (
          <SelectionMark
            isSelected={isSelected}
            ordinal={ordinal}
            style={[styles.mark, !isSelected && styles.emptyMark]}
          />
        )}
      </View>
      {searchWords && <SearchCaption sticker={sticker} words={searchWords} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { aspectRatio: 1, margin: spacing.xs, borderRadius: radii.toolbar },
  selected: { backgroundColor: colors.accentSubtle },
  image: { position: 'absolute', inset: 5 },
  mark: { position: 'absolute', top: 2, right: 2 },
  emptyMark: { backgroundColor: colors.background },
}));
