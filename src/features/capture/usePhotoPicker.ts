import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/useServices';
import { useErrorToast } from '../../ui/useErrorToast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';

const MAX_PHOTO_COUNT = 30;

/** Render `PhotosDeniedSheet` with `deniedSheetProps` beside the control that picks. */
export function usePhotoPicker(onPick: (photoUris: string[]) => void) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { showError } = useErrorToast();
  const [isDenied, setIsDenied] = useState(false);
  const [pickPhotos] = useExclusiveAction(async () => {
    const result = await photoPicker.pickPhotos(MAX_PHOTO_COUNT);
    if (result.status === 'picked') onPick(result.uris);
    if (result.status === 'denied') setIsDenied(true);
    if (result.status === 'unreadable') showError(t('capture.pickerFailed'));
  });
  return { pickPhotos, deniedSheetProps: { isOpen: isDenied, onClose: () => setIsDenied(false) } };
}
