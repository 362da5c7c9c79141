import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getIncludedCutouts, hasUnsavedWork, type DraftCutout } from './reviewState';

interface PendingDiscard {
  title: string;
  message: string;
  leave: () => void;
}

/** Render `ConfirmSheet` with `sheetProps`. */
export function useDiscardConfirmation(cutouts: DraftCutout[]) {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingDiscard | null>(null);

  /** Calls `leave` at once if it loses no work and no photos, and otherwise after confirmation. */
  const confirmLeaving = (leave: () => void, droppedPhotoCount = 0) => {
    if (droppedPhotoCount > 0) {
      const message = t('capture.discard.photosMessage', { count: droppedPhotoCount });
      setPending({ title: t('capture.discard.photosTitle'), message, leave });
    } else if (hasUnsavedWork(cutouts)) {
      const count = Math.max(1, getIncludedCutouts(cutouts).length);
      const title = t('capture.discard.cutoutsTitle', { count });
      setPending({ title, message: t('capture.discard.cutoutsMessage'), leave });
    } else {
      leave();
    }
  };

  const sheetProps = {
    isOpen: pending !== null,
    title: pending?.title ?? '',
    message: pending?.message ?? '',
    confirmLabel: t('capture.discard.confirm'),
    cancelLabel: t('capture.discard.cancel'),
    onCancel: () => setPending(null),
    onConfirm: () => {
      setPending(null);
      pending?.leave();
    },
  };
  return { confirmLeaving, sheetProps };
}
