import { once } from 'es-toolkit';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';

import type { SubscriptionStatus } from '../../domain/entitlement';
import type { Billing } from '../../services/billing';
import { getErrorCode } from '../errorCode';
import { runOnceUntilSuccess } from '../runOnceUntilSuccess';
import { runPurchaseFlow } from './purchaseFlow';
import { fetchStoreOffer } from './storeOffer';
import { getPurchaseStatus, getSubscriptionStatus, NO_SUBSCRIPTION } from './subscriptionStatus';

interface BillingOptions {
  productId: string;
  androidPackageName: string;
}

export function createBilling({ productId, androidPackageName }: BillingOptions): Billing {
  const startFinishingPurchases = once(() =>
    purchaseUpdatedListener((purchase) => void finishPurchase(purchase)),
  );

  const connectToStore = runOnceUntilSuccess(async () => {
    // StoreKit replays unfinished transactions on connection, so the listener comes first.
    startFinishingPurchases();
    if (!(await initConnection())) throw new Error('initConnection returned false');
  });

  async function fetchSubscription(): Promise<SubscriptionStatus> {
    await connectToStore();
    const purchases = await getAvailablePurchases();
    await Promise.all(purchases.map(finishPurchase));
    const subscriptions = await getActiveSubscriptions([productId]);
    return subscriptions.map(getSubscriptionStatus).find(({ isPro }) => isPro) ?? NO_SUBSCRIPTION;
  }

  return {
    fetchSubscription,

    async fetchProduct() {
      await connectToStore();
      const { displayPrice } = await fetchStoreOffer(productId);
      return { displayPrice };
    },

    async purchaseSubscription() {
      await connectToStore();
      const { offerToken } = await fetchStoreOffer(productId);
      const result = await runPurchaseFlow(productId, offerToken);
      if (result.status !== 'alreadyOwned') return result;
      // Google Play also reports a purchase that awaits payment as owned.
      const subscription = await fetchSubscription();
      return subscription.isPro ? { status: 'purchased', subscription } : { status: 'pending' };
    },

    async restorePurchases() {
      await connectToStore();
      await restorePurchases().catch((error: unknown) => {
        if (getErrorCode(error) !== ErrorCode.UserCancelled) throw error;
      });
      return fetchSubscription();
    },

    async openSubscriptionManagement() {
      await deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: androidPackageName,
      });
    },

    subscribeToPurchases(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        const status = getPurchaseStatus(purchase);
        // A replayed earlier renewal is expired, but does not mean that the subscription lapsed.
        if (purchase.productId === productId && status.isPro) listener(status);
      });
      return () => subscription.remove();
    },
  };
}

/**
 * Google Play refunds a purchase that stays unacknowledged for three days. A failure is ignored,
 * because the user has paid and the next `fetchSubscription` tries again.
 */
async function finishPurchase(purchase: Purchase): Promise<void> {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (purchase.purchaseState !== 'purchased' || isAcknowledged) return;
  await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}
