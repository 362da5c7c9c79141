import { useNavigation } from '@react-navigation/native';
import { useState, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';

import { encodeSubject } from '../../../cutout/encodeCutout';
import type { Photo } from '../../../cutout/loadPhoto';
import type { RootNavigation } from '../../../navigation/routes';
import { useCreateStickers } from '../../../queries/useStickerMutations';
import { yieldToEventLoop } from '../../../rendering/renderGate';
import { StorageWriteError } from '../../../storage/errors';
import { useErrorToast } from '../../../ui/useErrorToast';
import { useExclusiveAction } from '../../../ui/useExclusiveAction';
import { getIncludedCutouts, type DraftCutout, type ReviewAction } from './reviewState';
import type { PhotoBatch } from './usePhotoBatch';

/** Leaves out the drafts that are fully erased. */
async function encodeDrafts(photo: Photo, drafts: DraftCutout[]) {
  const encodedDrafts = [];
  for (const { id, subject, strokes } of drafts) {
    // Encoding is synchronous, so the busy state renders between cutouts.
    await yieldToEventLoop();
    const result = encodeSubject(photo.image, subject, strokes.present);
    if (result.status === 'encoded') encodedDrafts.push({ id, cutout: result.cutout });
  }
  return encodedDrafts;
}

/** Saves the included cutouts. Those that fail or exceed the free limit stay in the review. */
export function useSaveCutouts(
  photo: Photo | null,
  cutouts: DraftCutout[],
  batch: PhotoBatch,
  dispatch: Dispatch<ReviewAction>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { showError, showStorageError } = useErrorToast();
  const createStickers = useCreateStickers();
  const [savedCount, setSavedCount] = useState(0);

  const saveIncludedCutouts = async () => {
    if (photo === null || !navigation.isFocused()) return;
    const drafts = await encodeDrafts(photo, getIncludedCutouts(cutouts));
    if (drafts.length === 0) return showError(t('capture.nothingToSave'));

    const { savedStickers, unsavedCount } = await createStickers.mutateAsync(
      drafts.map(({ cutout }) => ({ cutout, source: batch.source })),
    );
    batch.recordSavedStickers(savedStickers.map(({ id }) => id));
    if (unsavedCount === 0) return batch.finishPhoto();

    const cutoutIds = drafts.slice(0, savedStickers.length).map(({ id }) => id);
    dispatch({ type: 'removeCutouts', cutoutIds });
    setSavedCount(savedCount + savedStickers.length);
    navigation.navigate('Paywall', { reason: 'stickerLimit' });
  };

  const [saveCutouts, isSaving] = useExclusiveAction(() =>
    saveIncludedCutouts().catch((error: unknown) =>
      error instanceof StorageWriteError ? showStorageError() : showError(t('capture.saveFailed')),
    ),
  );
  return { saveCutouts, isSaving, savedCount };
}
