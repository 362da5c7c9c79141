import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExternalPages } from '../../components/useExternalPages';
import { getStoreFailure, useRestorePurchases } from '../../queries/useBilling';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/toast';
import { useErrorToast } from '../../ui/useErrorToast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';
import { useTheme } from '../../ui/useTheme';
import { ExternalLinkIcon } from './ExternalLinkIcon';

export function SubscriptionRows() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showError } = useErrorToast();
  const { openSubscriptionManagement } = useExternalPages();
  const { mutateAsync: restorePurchases } = useRestorePurchases();

  const [startRestore, isRestoring] = useExclusiveAction(async () => {
    try {
      const isRestored = await restorePurchases();
      if (isRestored) showToast({ message: t('paywall.activated'), icon: SealCheckIcon });
      else showToast({ message: t('paywall.nothingToRestore'), icon: InfoIcon });
    } catch (error) {
      showError(t(`paywall.${getStoreFailure(error)}`));
    }
  });

  return (
    <>
      <ListRow
        icon={ArrowCounterClockwiseIcon}
        title={t(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
        trailing={isRestoring ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
        onPress={startRestore}
      />
      <ListRow
        icon={CreditCardIcon}
        title={t('paywall.manage')}
        trailing={<ExternalLinkIcon />}
        hasSeparator={false}
        onPress={openSubscriptionManagement}
      />
    </>
  );
}
