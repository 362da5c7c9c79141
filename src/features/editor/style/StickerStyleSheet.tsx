import { useTranslation } from 'react-i18next';

import type { Sticker } from '../../../domain/sticker';
import type { StickerStyle } from '../../../domain/stickerStyle';
import { Sheet } from '../../../ui/Sheet';

interface StickerStyleSheetProps {
  isOpen: boolean;
  sticker: Sticker;
  stickerStyle: StickerStyle;
  onPreview: (style: StickerStyle) => void;
  onChange: (style: StickerStyle) => void;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

export function StickerStyleSheet({ isOpen, onClose, onHeightChange }: StickerStyleSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...{ isOpen, onClose, onHeightChange }}
      title={t('editor.style')}
      closeAction="done"
      hasScrim={false}
    >
      {null}
    </Sheet>
  );
}
