import {
  ErrorCode,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';

import type { PurchaseResult } from '../../services/billing';
import { getErrorCode } from '../errorCode';
import { getPurchaseStatus } from './subscriptionStatus';

type PurchaseFlowResult = PurchaseResult | { status: 'alreadyOwned' };

const RESULT_BY_ERROR_CODE: Partial<Record<string, PurchaseFlowResult>> = {
  [ErrorCode.UserCancelled]: { status: 'cancelled' },
  [ErrorCode.DeferredPayment]: { status: 'pending' },
  [ErrorCode.Pending]: { status: 'pending' },
  [ErrorCode.AlreadyOwned]: { status: 'alreadyOwned' },
  [ErrorCode.DuplicatePurchase]: { status: 'alreadyOwned' },
};

const UNREACHABLE_ERROR_CODES: readonly string[] = [
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
];

/** Shows the store's payment sheet. Rejects if the store is unreachable. */
export async function runPurchaseFlow(
  productId: string,
  offerToken: string | null,
): Promise<PurchaseFlowResult> {
  let purchase: Purchase;
  try {
    purchase = await waitForPurchase(productId, offerToken);
  } catch (error) {
    return mapPurchaseError(error);
  }

  if (purchase.purchaseState === 'pending') return { status: 'pending' };
  const subscription = getPurchaseStatus(purchase);
  if (!subscription.isPro) throw new Error(`Transaction ${purchase.id} is expired or revoked`);
  return { status: 'purchased', subscription };
}

/** The outcome arrives through the listeners. `requestPurchase` may reject as well, or instead. */
async function waitForPurchase(sku: string, offerToken: string | null): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener((purchase) => {
          if (purchase.productId === sku) resolve(purchase);
        }),
        purchaseErrorListener(reject),
      );
      const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
      requestPurchase({
        type: 'subs',
        request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
      }).catch(reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

function mapPurchaseError(error: unknown): PurchaseFlowResult {
  const code = getErrorCode(error);
  if (code === null || UNREACHABLE_ERROR_CODES.includes(code)) throw error;
  // Listeners receive plain objects, so `instanceof Error` would not hold.
  return RESULT_BY_ERROR_CODE[code] ?? { status: 'refused', message: (error as Error).message };
}
