import { noop } from 'es-toolkit';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useTranslation } from 'react-i18next';

import { isTruncatedImage } from '../../../cutout/truncatedImage';
import { useStoreBackgroundPhoto } from '../../../queries/useBoardMutations';
import { EXPORT_EDGE_PX } from '../../../rendering/renderBoardImage';
import { useServices } from '../../../services/useServices';
import { showToast } from '../../../ui/toast';
import { useErrorToast } from '../../../ui/useErrorToast';
import { useExclusiveAction } from '../../../ui/useExclusiveAction';

/** Lets the user pick a photo, copies it into the collection, and passes its path to `onStored`. */
export function useBackgroundPhotoPicker(onStored: (photoPath: string) => void) {
  const { t } = useTranslation();
  const { files, photoPicker, photoNormalizer, openSystemSettings } = useServices();
  const { showError, showStorageError } = useErrorToast();
  const storeBackgroundPhoto = useStoreBackgroundPhoto();

  async function storePhoto(sourceUri: string): Promise<void> {
    if (isTruncatedImage(await files.readBytes(sourceUri)))
      return showError(t('style.photo.unreadable'));
    const result = await photoNormalizer.normalizePhoto(sourceUri, EXPORT_EDGE_PX);
    if (result.status === 'unreadable') return showError(t('style.photo.unreadable'));
    try {
      onStored(await storeBackgroundPhoto.mutateAsync(result.photo.uri));
    } finally {
      await files.deleteFile(result.photo.uri).catch(noop);
    }
  }

  return useExclusiveAction(async () => {
    const result = await photoPicker.pickPhotos(1);
    if (result.status === 'picked') await storePhoto(result.uris[0]).catch(showStorageError);
    if (result.status === 'unreadable') showError(t('style.photo.unreadable'));
    if (result.status === 'denied') {
      showToast({
        message: t('style.photo.denied'),
        icon: WarningCircleIcon,
        action: { label: t('common.openSettings'), onPress: () => void openSystemSettings() },
      });
    }
  });
}
