import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Sticker } from '../../../domain/sticker';
import { getStickerLabel } from '../../../i18n/formatting';
import { Toast } from '../../../ui/toast';

/** The lock toast. It replaces the item toolbar for as long as a locked sticker is selected. */
export function LockNotice({ sticker, onUnlock }: { sticker: Sticker; onUnlock: () => void }) {
  const { t, i18n } = useTranslation();
  const message = t('editor.lockedNotice', { name: getStickerLabel(sticker, t, i18n.language) });
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Toast
      message={message}
      icon={LockKeyIcon}
      action={{ label: t('editor.unlock'), onPress: onUnlock }}
    />
  );
}
