import { difference, xor } from 'es-toolkit';
import { useState } from 'react';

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
  const [duplicates] = useState(() => {
    const importedHashes = new Set(libraryStickers.map(({ importSha256 }) => importSha256));
    return receivedStickers.filter(({ importSha256 }) => importedHashes.has(importSha256));
  });
  const [declinedStickers, setDeclinedStickers] = useState(duplicates);
  const [pendingStickers, setPendingStickers] = useState(receivedStickers);

  const acceptedStickers = difference(pendingStickers, declinedStickers);
  const addableStickers = acceptedStickers.slice(0, remainingCount);

  return {
    /** The received stickers that have not been added yet. */
    pendingStickers,
    acceptedStickers,
    /** The leading `acceptedStickers` that fit the free limit. */
    addableStickers,
    isDuplicate: (sticker: ReceivedSticker) => duplicates.includes(sticker),
    getChoice: (sticker: ReceivedSticker): ImportChoice => {
      if (declinedStickers.includes(sticker)) return 'declined';
      return addableStickers.includes(sticker) ? 'accepted' : 'overLimit';
    },
    toggleSticker: (sticker: ReceivedSticker) =>
      setDeclinedStickers(xor(declinedStickers, [sticker])),
    removeStickers: (stickers: ReceivedSticker[]) =>
      setPendingStickers(difference(pendingStickers, stickers)),
  };
}
