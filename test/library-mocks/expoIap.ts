import { EventEmitter } from 'node:events';

import type * as ExpoIap from 'expo-iap';

export const { ErrorCode } = jest.requireActual<typeof ExpoIap>('expo-iap');

/** Emits `purchase` and `purchaseError` to the registered listeners. */
export const storeEvents = new EventEmitter();

function addListener(event: string, listener: (payload: unknown) => void) {
  storeEvents.on(event, listener);
  return { remove: () => storeEvents.off(event, listener) };
}

export const purchaseUpdatedListener = (listener: (purchase: unknown) => void) =>
  addListener('purchase', listener);
export const purchaseErrorListener = (listener: (error: unknown) => void) =>
  addListener('purchaseError', listener);

export const initConnection = jest.fn();
export const fetchProducts = jest.fn();
export const requestPurchase = jest.fn();
export const finishTransaction = jest.fn();
export const getAvailablePurchases = jest.fn();
export const getActiveSubscriptions = jest.fn();
export const restorePurchases = jest.fn();
export const deepLinkToSubscriptions = jest.fn();

/** Resets to a reachable App Store that sells `pro` to a user without purchases. */
export function resetStore() {
  storeEvents.removeAllListeners();
  initConnection.mockReset().mockResolvedValue(true);
  fetchProducts.mockReset().mockResolvedValue([{ id: 'pro', displayPrice: '¥480' }]);
  requestPurchase.mockReset().mockResolvedValue([]);
  finishTransaction.mockReset().mockResolvedValue(undefined);
  getAvailablePurchases.mockReset().mockResolvedValue([]);
  getActiveSubscriptions.mockReset().mockResolvedValue([]);
  restorePurchases.mockReset().mockResolvedValue(undefined);
  deepLinkToSubscriptions.mockReset().mockResolvedValue(undefined);
}

export function buildPlayPurchase(fields: Partial<ExpoIap.PurchaseAndroid> = {}) {
  return {
    id: '1',
    productId: 'pro',
    purchaseState: 'purchased',
    isAcknowledgedAndroid: false,
    ...fields,
  };
}

export function buildAppStorePurchase(
  expiresAt: string,
  fields: Partial<ExpoIap.PurchaseIOS> = {},
) {
  return {
    id: '1',
    productId: 'pro',
    purchaseState: 'purchased',
    expirationDateIOS: Date.parse(expiresAt),
    ...fields,
  };
}
