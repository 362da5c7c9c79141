import { difference } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { getRemainingStickerCount } from '../../domain/freeTier';
import type { Sticker } from '../../domain/sticker';
import { useIsPro } from '../../queries/useIsPro';
import type { ReceivedSticker } from './readExchangeFile';

/** `overLimit` is accepted, but past the free limit. */
export type ImportChoice = 'accepted' | 'declined' | 'overLimit';

export function useImportSelection(
  receivedStickers: ReceivedSticker[],
  libraryStickers: Sticker[],
) {
  const remainingCount = getRemainingStickerCount(libraryStickers.length, useIsPro());
  // The library can gain these stickers meanwhile, if the same file is opened twice.
  const importedHashes = useMemo(
    () => new Set(libraryStickers.map(({ importSha256 }) => importSha256)),
    [libraryStickers],
  );
  const [explicitChoices, setExplicitChoices] = useState(new Map<ReceivedSticker, boolean>());
  const [pendingStickers, setPendingStickers] = useState(receivedStickers);

  const isDuplicate = (sticker: ReceivedSticker) => importedHashes.has(sticker.importSha256);
  const isAccepted = (sticker: ReceivedSticker) =>
    explicitChoices.get(sticker) ?? !isDuplicate(sticker);
  const acceptedStickers = pendingStickers.filter(isAccepted);
  const addableStickers = acceptedStickers.slice(0, remainingCount);

  return {
    /** The received stickers that have not been added yet. */
    pendingStickers,
    acceptedStickers,
    /** The leading `acceptedStickers` that fit the free limit. */
    addableStickers,
    isDuplicate,
    getChoice: (sticker: ReceivedSticker): ImportChoice => {
      if (!isAccepted(sticker)) return 'declined';
      return addableStickers.includes(sticker) ? 'accepted' : 'overLimit';
    },
    toggleSticker: (sticker: ReceivedSticker) =>
      setExplicitChoices(new Map(explicitChoices).set(sticker, !isAccepted(sticker))),
    removeStickers: (stickers: ReceivedSticker[]) =>
      setPendingStickers(difference(pendingStickers, stickers)),
  };
}
