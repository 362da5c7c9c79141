import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import emptyIllustration from '../../../../assets/illustrations/library-empty.png';
import { NoSearchResults } from '../../../components/NoSearchResults';
import { StickerGrid } from '../../../components/StickerGrid';
import { StickerSearchBar } from '../../../components/StickerSearchBar';
import { useStickerSearch } from '../../../components/useStickerSearch';
import type { Sticker } from '../../../domain/sticker';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useBottomInset } from '../../../ui/useBottomInset';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import { useWindowClass } from '../../../ui/useWindowClass';

interface StickerPickerProps {
  stickers: Sticker[];
  onPick: (sticker: Sticker) => void;
  onCapture: () => void;
}

/** The searchable library, for the inside of a sheet. */
export function StickerPicker({ stickers, onPick, onCapture }: StickerPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { isShort } = useWindowClass();
  const search = useStickerSearch(stickers);
  const renderScrollComponent = useBottomSheetScrollableCreator();

  if (stickers.length === 0) {
    return (
      <EmptyState
        illustration={emptyIllustration}
        illustrationSize={isShort ? 56 : 140}
        title={t('library.empty.title')}
        message={t('library.empty.message')}
        paddingBottom={bottomInset}
      >
        <Button label={t('library.empty.action')} icon={CameraIcon} onPress={onCapture} />
      </EmptyState>
    );
  }
  return (
    <>
      <StickerSearchBar search={search} />
      <View style={styles.grid}>
        <StickerGrid
          stickers={search.results}
          onPressSticker={onPick}
          searchWords={search.words}
          scrollResetKey={search.criteriaKey}
          leadingCell={search.isFiltering ? undefined : <CaptureCell onPress={onCapture} />}
          emptyState={<NoSearchResults search={search} />}
          paddingBottom={bottomInset}
          renderScrollComponent={renderScrollComponent}
        />
      </View>
    </>
  );
}

function CaptureCell({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable label={t('editor.capture')} onPress={onPress} style={styles.captureCell}>
      <View style={styles.captureCircle}>
        <CameraIcon size={26} weight="fill" color={colors.accent} />
      </View>
      <Text variant="caption" color="accent">
        {t('editor.capture')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flex: 1 },
  captureCell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  captureCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accentSubtle,
  },
}));
