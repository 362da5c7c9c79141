import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toSafeFileName } from '../../../domain/fileName';
import type { Sticker } from '../../../domain/sticker';
import { useServices } from '../../../services/useServices';
import { createTemporaryUri } from '../../../storage/temporaryFiles';
import { Button } from '../../../ui/Button';
import { radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useErrorToast } from '../../../ui/useErrorToast';
import { useExclusiveAction } from '../../../ui/useExclusiveAction';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import { AddToBoardSheet } from '../AddToBoardSheet';

/** The buttons at the foot of Sticker detail. */
export function DetailActions({ sticker }: { sticker: Sticker }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const shareSticker = useShareSticker(sticker);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.actions}>
      <Touchable label={t('library.detail.share')} onPress={shareSticker} style={styles.share}>
        <ExportIcon size={22} weight="bold" color={colors.text} />
      </Touchable>
      <Button
        label={t('library.addToBoard')}
        icon={PlusIcon}
        onPress={() => setIsPickerOpen(true)}
        style={styles.addToBoard}
      />
      <AddToBoardSheet
        isOpen={isPickerOpen}
        stickerIds={[sticker.id]}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

function useShareSticker({ name, imagePath }: Sticker): () => void {
  const { t } = useTranslation();
  const services = useServices();
  const { showError, showStorageError } = useErrorToast();
  const [shareSticker] = useExclusiveAction(async () => {
    const { files, shareSheet } = services;
    // The copy stays until the next launch: the receiving app may read it after the sheet closes.
    const uri = createTemporaryUri(services, `${toSafeFileName(name, 'sticker')}.png`);
    try {
      await files.copyFile(files.getDocumentUri(imagePath), uri);
    } catch {
      return showStorageError();
    }
    await shareSheet
      .shareFile({ uri, mimeType: 'image/png' })
      .catch(() => showError(t('library.detail.shareFailed')));
  });
  return shareSticker;
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
  share: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.fill,
  },
  addToBoard: { flex: 1 },
}));
