import type { SubscriptionStatus } from '../domain/entitlement';

export interface Product {
  /** The monthly price, localised by the store. */
  displayPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; subscription: SubscriptionStatus }
  | { status: 'cancelled' }
  | { status: 'pending' }
  | { status: 'refused'; message: string };

/** The store's Pro subscription. Methods reject, or never settle, if the store is unreachable. */
export interface Billing {
  fetchProduct(): Promise<Product>;
  /** Queries the current subscription without prompting, and acknowledges outstanding purchases. */
  fetchSubscription(): Promise<SubscriptionStatus>;
  purchaseSubscription(): Promise<PurchaseResult>;
  /** May prompt the user to sign in. */
  restorePurchases(): Promise<SubscriptionStatus>;
  openSubscriptionManagement(): Promise<void>;
  /** Reports purchases that complete later, such as a pending one. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: (subscription: SubscriptionStatus) => void): () => void;
}
