import { useNavigation } from '@react-navigation/native';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootNavigation } from '../../navigation/routes';
import { useSavePurchase, useSubscriptionVerification } from '../../queries/useBilling';
import { useIsPro } from '../../queries/useIsPro';
import { useServices } from '../../services/useServices';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import { useAppStateListener } from '../../ui/useAppStateListener';

/** Verifies at launch and on each return to the foreground, and saves purchases that finish late. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const { refetch: verifySubscription } = useSubscriptionVerification();
  const { mutate: savePurchase } = useSavePurchase();

  useAppStateListener((appState) => {
    // The permission prompt and the photo picker also leave the foreground, and capture is offline.
    const isCapturing = navigation.getState().routes.some(({ name }) => name === 'Capture');
    if (appState === 'active' && !isCapturing) void verifySubscription();
  });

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
