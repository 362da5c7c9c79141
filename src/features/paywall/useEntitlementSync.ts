import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useSavePurchase, useSubscriptionVerification } from '../../queries/useBilling';
import { useIsPro } from '../../queries/useIsPro';
import { useServices } from '../../services/useServices';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';

/** Verifies at launch and on each return to the foreground, and saves purchases that finish late. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { refetch: verifySubscription } = useSubscriptionVerification();
  const { mutate: savePurchase } = useSavePurchase();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void verifySubscription();
    });
    return () => subscription.remove();
  }, [verifySubscription]);

  // If saving fails, the next verification saves the purchase.
  useEffect(() => billing.subscribeToPurchases(savePurchase), [billing, savePurchase]);

  useProActivationToast();
}

function useProActivationToast(): void {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const wasProRef = useRef(isPro);
  useEffect(() => {
    if (isPro && !wasProRef.current) {
      playHaptic('success');
      showToast({ message: t('paywall.activated'), icon: SealCheckIcon });
    }
    wasProRef.current = isPro;
  }, [isPro, t]);
}
