import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';

import type { SubscriptionStatus } from '../domain/entitlement';
import type { Billing } from '../services/billing';
import { useServices } from '../services/useServices';
import { StorageWriteError } from '../storage/errors';
import { queryKeys } from './queryKeys';
import { useSaveEntitlement } from './useEntitlement';

const STORE_TIMEOUT_MS = 10_000;
/** Restoring can wait for the user to sign in to the store. */
const RESTORE_TIMEOUT_MS = 60_000;

/** These calls can outlive their screen, and the cache polls a pending mutation every `gcTime`. */
const LONG_MUTATION_OPTIONS = { gcTime: Infinity };

function fetchProduct(billing: Billing) {
  return withTimeout(() => billing.fetchProduct(), STORE_TIMEOUT_MS);
}

/** Returns the cause of a rejected purchase or restore. */
export function getStoreFailure(error: unknown): 'notSaved' | 'unavailable' {
  return error instanceof StorageWriteError ? 'notSaved' : 'unavailable';
}

function useSaveSubscription() {
  const { mutateAsync: saveEntitlement } = useSaveEntitlement();
  return (subscription: SubscriptionStatus) =>
    saveEntitlement({ ...subscription, lastVerifiedAt: new Date().toISOString() });
}

/** The subscription's price, fetched anew for each Paywall. Fails if the store is unavailable. */
export function useProduct() {
  const { billing } = useServices();
  return useQuery({ queryKey: queryKeys.product, queryFn: () => fetchProduct(billing), gcTime: 0 });
}

/** Saves the store's current answer. A failure or a timeout leaves the entitlement unchanged. */
export function useSubscriptionVerification() {
  const { billing } = useServices();
  const saveSubscription = useSaveSubscription();
  return useQuery({
    queryKey: queryKeys.subscriptionVerification,
    queryFn: async ({ signal }) => {
      const subscription = await withTimeout(() => billing.fetchSubscription(), STORE_TIMEOUT_MS);
      // `useSavePurchase` aborts `signal`, because this answer may predate the purchase.
      if (!signal.aborted) await saveSubscription(subscription);
      return subscription;
    },
  });
}

/** Saves a purchased subscription, and discards the answer of any verification in flight. */
export function useSavePurchase() {
  const queryClient = useQueryClient();
  const saveSubscription = useSaveSubscription();
  return useMutation({
    mutationFn: async (subscription: SubscriptionStatus) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.subscriptionVerification });
      await saveSubscription(subscription);
    },
  });
}

/** Shows the store's payment sheet, and saves a purchase even if the caller has unmounted. */
export function usePurchaseSubscription() {
  const { billing, adsAndAnalytics } = useServices();
  const { mutateAsync: savePurchase } = useSavePurchase();
  return useMutation({
    ...LONG_MUTATION_OPTIONS,
    mutationFn: async () => {
      // The payment sheet can stay open for any time, so only this check has a timeout.
      await fetchProduct(billing);
      const result = await billing.purchaseSubscription();
      if (result.status === 'purchased') {
        adsAndAnalytics.trackEvent('subscription_purchased');
        await savePurchase(result.subscription);
      }
      return result;
    },
  });
}

/** Resolves with true if the store has a subscription. */
export function useRestorePurchases() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { mutateAsync: savePurchase } = useSavePurchase();

  // A subscription that arrives after the timeout is still saved. Only a verification revokes one.
  async function restorePurchases(): Promise<boolean> {
    const subscription = await billing.restorePurchases();
    if (subscription.isPro) await savePurchase(subscription);
    else void queryClient.invalidateQueries({ queryKey: queryKeys.subscriptionVerification });
    return subscription.isPro;
  }

  return useMutation({
    ...LONG_MUTATION_OPTIONS,
    mutationFn: () => withTimeout(restorePurchases, RESTORE_TIMEOUT_MS),
  });
}
