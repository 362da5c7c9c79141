import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  MAX_MEMO_LENGTH,
  MAX_SHOP_LENGTH,
  MAX_STICKER_NAME_LENGTH,
  type Sticker,
  type StickerDetails,
} from '../../../domain/sticker';
import { truncateCharacters } from '../../../domain/text';
import { useUpdateStickerDetails } from '../../../queries/useStickerMutations';
import { useAppStateListener } from '../../../ui/useAppStateListener';

const AUTOSAVE_DELAY_MS = 500;

export interface DetailsDraft {
  /** The fields as typed. Saving never rewrites them. */
  details: StickerDetails;
  status: 'unedited' | 'pending' | 'saved' | 'failed';
  editDetails: (changes: Partial<StickerDetails>) => void;
  /** Resolves with false if the write fails. */
  saveDetails: () => Promise<boolean>;
}

function fitToLimits({ name, shop, acquiredOn, memo, tags }: StickerDetails): StickerDetails {
  return {
    name: truncateCharacters(name.trim(), MAX_STICKER_NAME_LENGTH),
    shop: truncateCharacters(shop.trim(), MAX_SHOP_LENGTH),
    acquiredOn,
    memo: truncateCharacters(memo, MAX_MEMO_LENGTH),
    tags,
  };
}

/** Holds the edits to `sticker`, and saves them after a pause and when the app is backgrounded. */
export function useDetailsDraft(sticker: Sticker): DetailsDraft {
  const { mutateAsync: updateDetails } = useUpdateStickerDetails();
  const [edits, setEdits] = useState<Partial<StickerDetails> | null>(null);
  const [savedEdits, setSavedEdits] = useState(edits);
  const [hasFailed, setHasFailed] = useState(false);
  const details = { ...sticker, ...edits };

  const saveDetails = useLatestCallback(async () => {
    if (edits === savedEdits) return true;
    try {
      await updateDetails({ stickerIds: [sticker.id], changes: fitToLimits(details) });
      setSavedEdits(edits);
      setHasFailed(false);
      return true;
    } catch {
      setHasFailed(true);
      return false;
    }
  });

  useEffect(() => {
    const timeout = setTimeout(() => void saveDetails(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [edits, saveDetails]);

  // Saving on return to the foreground too retries a failed write after the user frees up space.
  useAppStateListener(() => void saveDetails());

  function getStatus(): DetailsDraft['status'] {
    if (edits === null) return 'unedited';
    if (edits === savedEdits) return 'saved';
    return hasFailed ? 'failed' : 'pending';
  }

  return {
    details,
    status: getStatus(),
    editDetails: (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes })),
    saveDetails,
  };
}
