import { useTranslation } from 'react-i18next';

import type { Background } from '../../../domain/background';
import { Sheet } from '../../../ui/Sheet';

interface BackgroundSheetProps {
  isOpen: boolean;
  background: Background;
  onPreview: (background: Background) => void;
  onChange: (background: Background) => void;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

export function BackgroundSheet({ isOpen, onClose, onHeightChange }: BackgroundSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...{ isOpen, onClose, onHeightChange }}
      title={t('editor.background')}
      closeAction="done"
      hasScrim={false}
    >
      {null}
    </Sheet>
  );
}
