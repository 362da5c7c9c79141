import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useOpenCapture } from '../../../components/useOpenCapture';
import { MAX_PLACEMENT_COUNT } from '../../../domain/placement';
import type { Sticker } from '../../../domain/sticker';
import { getStickerLabel } from '../../../i18n/formatting';
import { useServices } from '../../../services/useServices';
import { playHaptic } from '../../../ui/haptics';
import { Sheet } from '../../../ui/Sheet';
import { useErrorToast } from '../../../ui/useErrorToast';
import type { EditorStore } from '../state/editorStore';
import { StickerPicker } from './StickerPicker';

interface AddStickerSheetProps {
  isOpen: boolean;
  store: EditorStore;
  stickers: Sticker[];
  height: number;
  onClose: () => void;
}

/** Stays open, so that several stickers can be added in a row. */
export function AddStickerSheet({
  isOpen,
  store,
  stickers,
  height,
  onClose,
}: AddStickerSheetProps) {
  const { t, i18n } = useTranslation();
  const { createId } = useServices();
  const openCapture = useOpenCapture();
  const { showError } = useErrorToast();

  const addSticker = (sticker: Sticker) => {
    if (store.getState().addSticker(sticker.id, createId()) === 'boardFull') {
      showError(t('editor.boardFull', { maxPlacementCount: MAX_PLACEMENT_COUNT }));
      return;
    }
    // The keyboard pushes the sheet over the board, where the sticker lands.
    Keyboard.dismiss();
    playHaptic('lightImpact');
    const name = getStickerLabel(sticker, t, i18n.language);
    AccessibilityInfo.announceForAccessibility(t('editor.stickerAdded', { name }));
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('editor.addSticker')}
      closeAction="done"
      hasScrim={false}
      height={height}
    >
      <StickerPicker stickers={stickers} onPick={addSticker} onCapture={openCapture} />
    </Sheet>
  );
}
