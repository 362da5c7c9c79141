import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useTranslation } from 'react-i18next';

import type { Sticker } from '../../../domain/sticker';
import { getStickerLabel } from '../../../i18n/formatting';
import { Toast } from '../../../ui/toast';
import { useAnnouncement } from '../../../ui/useAnnouncement';

/** The lock toast. It replaces the item toolbar for as long as a locked sticker is selected. */
export function LockNotice({ sticker, onUnlock }: { sticker: Sticker; onUnlock: () => void }) {
  const { t, i18n } = useTranslation();
  const message = t('editor.lockedNotice', { name: getStickerLabel(sticker, t, i18n.language) });
  useAnnouncement(message);
  return (
    <Toast
      message={message}
      icon={LockKeyIcon}
      action={{ label: t('editor.unlock'), onPress: onUnlock }}
    />
  );
}
