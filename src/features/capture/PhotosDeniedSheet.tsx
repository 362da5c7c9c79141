import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function PhotosDeniedSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('capture.photosDenied.title')}>
      <Text color="textSecondary">{t('capture.photosDenied.message')}</Text>
      <Button
        label={t('common.openSettings')}
        icon={GearSixIcon}
        onPress={() => {
          onClose();
          void openSystemSettings();
        }}
      />
    </Sheet>
  );
}
