import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from './toast';

export function useErrorToast() {
  const { t } = useTranslation();
  return useMemo(() => {
    const showError = (message: string) => {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      showToast({ message, icon: WarningCircleIcon, action: { label: t('common.ok') } });
    };
    return { showError, showStorageError: () => showError(t('common.notEnoughStorage')) };
  }, [t]);
}
