import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { MAX_SHOP_LENGTH, type StickerDetails } from '../../../domain/sticker';
import { truncateCharacters } from '../../../domain/text';
import { useUpdateStickerDetails } from '../../../queries/useStickerMutations';
import { useBackButton } from '../../../ui/useBackButton';
import { useErrorToast } from '../../../ui/useErrorToast';
import { useGoBack } from '../../../ui/useGoBack';

type BatchDetails = Pick<StickerDetails, 'shop' | 'acquiredOn' | 'tags'>;

const EMPTY_DETAILS: BatchDetails = { shop: '', acquiredOn: null, tags: [] };

/** The state of the batch form. Leaving with unsaved input asks first, and a failed save keeps it. */
export function useBatchDetails(stickerIds: string[]) {
  const closeForm = useGoBack();
  const { showStorageError } = useErrorToast();
  const updateStickerDetails = useUpdateStickerDetails();
  const [details, setDetails] = useState(EMPTY_DETAILS);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasInput = !isEqual(details, EMPTY_DETAILS);

  const requestClose = () => {
    Keyboard.dismiss();
    if (hasInput) setIsConfirmingDiscard(true);
    else closeForm();
  };
  useBackButton(true, requestClose);

  const saveDetails = () => {
    Keyboard.dismiss();
    if (!hasInput) return closeForm();
    const changes = { ...details, shop: truncateCharacters(details.shop.trim(), MAX_SHOP_LENGTH) };
    updateStickerDetails.mutate(
      { stickerIds, changes },
      { onSuccess: closeForm, onError: showStorageError },
    );
  };

  return {
    details,
    editDetails: (changes: Partial<BatchDetails>) =>
      setDetails((current) => ({ ...current, ...changes })),
    saveDetails,
    isSaving: updateStickerDetails.isPending,
    requestClose,
    discardSheetProps: {
      isOpen: isConfirmingDiscard,
      onConfirm: closeForm,
      onCancel: () => setIsConfirmingDiscard(false),
    },
  };
}
