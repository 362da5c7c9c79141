import { addDays } from 'date-fns/addDays';

import type { SubscriptionStatus } from '../../src/domain/entitlement';
import type { Billing, Product, PurchaseResult } from '../../src/services/billing';

export class FakeBilling implements Billing {
  /** `offline` rejects every call; `unresponsive` never settles one. */
  connection: 'online' | 'offline' | 'unresponsive' = 'online';
  nextPurchaseStatus: PurchaseResult['status'] = 'purchased';
  subscription: SubscriptionStatus = { isPro: false, expiresAt: null };
  managementOpenCount = 0;
  private readonly listeners = new Set<(subscription: SubscriptionStatus) => void>();

  async fetchProduct(): Promise<Product> {
    await this.connectToStore();
    return { displayPrice: '$2.99' };
  }

  async fetchSubscription(): Promise<SubscriptionStatus> {
    await this.connectToStore();
    return this.subscription;
  }

  async purchaseSubscription(): Promise<PurchaseResult> {
    await this.connectToStore();
    const status = this.nextPurchaseStatus;
    if (status === 'refused') return { status, message: 'Your payment method was declined.' };
    if (status !== 'purchased') return { status };
    this.activateSubscription();
    return { status, subscription: this.subscription };
  }

  restorePurchases(): Promise<SubscriptionStatus> {
    return this.fetchSubscription();
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.connectToStore();
    this.managementOpenCount++;
  }

  subscribeToPurchases(listener: (subscription: SubscriptionStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Makes the store report a subscription, without notifying the app. */
  activateSubscription(): void {
    this.subscription = { isPro: true, expiresAt: addDays(new Date(), 30).toISOString() };
  }

  completePendingPurchase(): void {
    this.activateSubscription();
    this.listeners.forEach((listener) => listener(this.subscription));
  }

  private async connectToStore(): Promise<void> {
    if (this.connection === 'offline') throw new Error('The store is unreachable');
    if (this.connection === 'unresponsive') await new Promise(() => undefined);
  }
}
