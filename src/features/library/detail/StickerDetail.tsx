import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { FIELD_KEYBOARD_OFFSET } from '../../../components/details/DetailRow';
import type { Sticker } from '../../../domain/sticker';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { radii, spacing } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/useTheme';
import { DeleteStickersSheet } from '../DeleteStickersSheet';
import { DetailActions } from './DetailActions';
import { DetailsForm } from './DetailsForm';
import { StickerHero } from './StickerHero';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useDetailsDraft } from './useDetailsDraft';

/** The part of the window's height between the header and the form, before scrolling. */
const HERO_HEIGHT_RATIO = 0.27;

export function StickerDetail({ sticker, isDeleted }: { sticker: Sticker; isDeleted: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useDetailsDraft(sticker);
  const editedSticker = { ...sticker, ...draft.details };
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const heroHeight = Math.round(useWindowDimensions().height * HERO_HEIGHT_RATIO);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );

  const deleteButton = (
    <IconButton
      label={t('library.detail.delete')}
      icon={TrashIcon}
      fill="surface"
      color="danger"
      onPress={() => {
        Keyboard.dismiss();
        setIsConfirmingDeletion(true);
      }}
    />
  );
  return (
    <Screen>
      <StickerHero sticker={sticker} height={heroHeight} scrollOffset={scrollOffset} />
      <ScreenHeader buttonFill="surface" trailing={deleteButton} />
      <View style={styles.scrollArea}>
        <KeyboardAwareScrollView
          bottomOffset={FIELD_KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          showsVerticalScrollIndicator={false}
          onScroll={handleScroll}
          contentContainerStyle={[styles.content, { paddingTop: heroHeight }]}
        >
          <View style={styles.card}>
            <DetailsForm sticker={sticker} draft={draft} />
          </View>
        </KeyboardAwareScrollView>
        {!isDeleted && <UnsavedChangesGuard draft={draft} />}
      </View>
      <DetailActions sticker={editedSticker} />
      <DeleteStickersSheet
        stickers={isConfirmingDeletion ? [editedSticker] : []}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

const TOP_CORNERS = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };

const useStyles = createThemedStyles(({ colors }) => ({
  scrollArea: { ...TOP_CORNERS, flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
  card: {
    ...TOP_CORNERS,
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
