import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/useServices';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import { useErrorToast } from '../../ui/useErrorToast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';

export function useExportActions() {
  const { t } = useTranslation();
  const { photoLibrary, shareSheet, adsAndAnalytics } = useServices();
  const { showError, showStorageError } = useErrorToast();
  const [isSaveDenied, setIsSaveDenied] = useState(false);

  const [saveToPhotos, isSaving] = useExclusiveAction(async (uri: string) => {
    const result = await photoLibrary.savePhoto(uri).catch(showStorageError);
    setIsSaveDenied(result === 'denied');
    if (result !== 'saved') return;
    playHaptic('success');
    showToast({ message: t('boardExport.saved'), icon: CheckCircleIcon });
    adsAndAnalytics.trackEvent('board_exported');
  });

  const [shareImage] = useExclusiveAction(async (uri: string) => {
    const result = await shareSheet
      .shareFile({ uri, mimeType: 'image/png' })
      .catch(() => showError(t('boardExport.shareFailed')));
    if (result === 'shared') adsAndAnalytics.trackEvent('board_exported');
  });

  return { saveToPhotos, isSaving, isSaveDenied, shareImage };
}
