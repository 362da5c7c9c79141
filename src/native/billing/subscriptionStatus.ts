import { addMonths } from 'date-fns/addMonths';
import type { ActiveSubscription, Purchase } from 'expo-iap';

import type { SubscriptionStatus } from '../../domain/entitlement';

export const NO_SUBSCRIPTION: SubscriptionStatus = { isPro: false, expiresAt: null };

type AppStoreTerm = Pick<ActiveSubscription, 'expirationDateIOS' | 'renewalInfoIOS'>;

export function getSubscriptionStatus(subscription: ActiveSubscription): SubscriptionStatus {
  // On iOS `isActive` ignores the billing grace period.
  if (typeof subscription.expirationDateIOS === 'number') return getAppStoreStatus(subscription);
  return subscription.isActive ? createPlayStoreStatus() : NO_SUBSCRIPTION;
}

export function getPurchaseStatus(purchase: Purchase): SubscriptionStatus {
  if (purchase.purchaseState !== 'purchased') return NO_SUBSCRIPTION;
  if (!('expirationDateIOS' in purchase)) return createPlayStoreStatus();
  return purchase.revocationDateIOS ? NO_SUBSCRIPTION : getAppStoreStatus(purchase);
}

function getAppStoreStatus({ expirationDateIOS, renewalInfoIOS }: AppStoreTerm) {
  const endMs = Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  if (endMs <= Date.now()) return NO_SUBSCRIPTION;
  return { isPro: true, expiresAt: new Date(endMs).toISOString() };
}

/** Google Play reports no expiry, so one billing period from now is its upper bound. */
function createPlayStoreStatus(): SubscriptionStatus {
  return { isPro: true, expiresAt: addMonths(Date.now(), 1).toISOString() };
}
