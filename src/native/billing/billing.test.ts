import * as store from '../../../test/library-mocks/expoIap';
import type { Billing } from '../../services/billing';
import { createBilling } from './billing';

jest.mock('expo-iap', () => jest.requireActual<object>('../../../test/library-mocks/expoIap'));

const NO_SUBSCRIPTION = { isPro: false, expiresAt: null };
const YESTERDAY = '2027-01-09T12:00:00.000Z';
const TOMORROW = '2027-01-11T12:00:00.000Z';
const NEXT_MONTH = '2027-02-10T12:00:00.000Z';

let billing: Billing;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T12:00:00Z'));
  store.resetStore();
  billing = createBilling({ productId: 'pro', androidPackageName: 'org.example.app' });
});

function emitOnRequest(event: 'purchase' | 'purchaseError', payload: object) {
  store.requestPurchase.mockImplementation(() => {
    store.storeEvents.emit(event, payload);
    return Promise.resolve([]);
  });
}

describe('connection', () => {
  test('a transaction replayed on connection is finished', async () => {
    const purchase = store.buildAppStorePurchase(YESTERDAY);
    store.initConnection.mockImplementation(() => store.storeEvents.emit('purchase', purchase));

    await billing.fetchProduct();

    expect(store.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  test('a failed connection is tried again', async () => {
    store.initConnection.mockResolvedValueOnce(false);

    await expect(billing.fetchProduct()).rejects.toThrow('initConnection');
    await expect(billing.fetchProduct()).resolves.toEqual({ displayPrice: '¥480' });
  });
});

describe('product', () => {
  test('the product is queried as a subscription', async () => {
    await billing.fetchProduct();

    expect(store.fetchProducts).toHaveBeenCalledWith({ skus: ['pro'], type: 'subs' });
  });

  test('an unknown product rejects', async () => {
    store.fetchProducts.mockResolvedValue([]);

    await expect(billing.fetchProduct()).rejects.toThrow('no subscription "pro"');
  });

  function offerTrialAndBasePlan() {
    const subscriptionOffers = [
      { displayPrice: 'Free', pricingPhasesAndroid: { pricingPhaseList: [{}, {}] } },
      {
        displayPrice: '$2.99',
        offerTokenAndroid: 'base',
        pricingPhasesAndroid: { pricingPhaseList: [{}] },
      },
    ];
    store.fetchProducts.mockResolvedValue([{ displayPrice: 'Free', subscriptionOffers }]);
  }

  test("Google Play shows the base plan's price, not a trial's", async () => {
    offerTrialAndBasePlan();

    expect(await billing.fetchProduct()).toEqual({ displayPrice: '$2.99' });
  });

  test('Google Play sells the base plan, not a trial', async () => {
    offerTrialAndBasePlan();
    emitOnRequest('purchase', store.buildPlayPurchase());

    await billing.purchaseSubscription();

    expect(store.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: 'pro' },
        google: { skus: ['pro'], subscriptionOffers: [{ sku: 'pro', offerToken: 'base' }] },
      },
    });
  });
});

describe('verification', () => {
  test.each([
    ['an App Store term', { isActive: true, expirationDateIOS: Date.parse(TOMORROW) }, TOMORROW],
    [
      'an App Store grace period',
      {
        isActive: false,
        expirationDateIOS: Date.parse(YESTERDAY),
        renewalInfoIOS: { gracePeriodExpirationDate: Date.parse(TOMORROW) },
      },
      TOMORROW,
    ],
    ['a Google Play subscription', { isActive: true }, NEXT_MONTH],
  ])('%s grants Pro', async (_description, subscription, expiresAt) => {
    store.getActiveSubscriptions.mockResolvedValue([subscription]);

    expect(await billing.fetchSubscription()).toEqual({ isPro: true, expiresAt });
  });

  test.each([
    ['an empty answer', []],
    ['an expired term', [{ isActive: false, expirationDateIOS: Date.parse(YESTERDAY) }]],
    ['a pending Google Play subscription', [{ isActive: false }]],
  ])('%s does not grant Pro', async (_description, subscriptions) => {
    store.getActiveSubscriptions.mockResolvedValue(subscriptions);

    expect(await billing.fetchSubscription()).toEqual(NO_SUBSCRIPTION);
  });

  test('a store error rejects and is not a lapse', async () => {
    store.getActiveSubscriptions.mockRejectedValue(new Error('Service unavailable'));

    await expect(billing.fetchSubscription()).rejects.toThrow('Service unavailable');
  });

  test('only paid and unacknowledged purchases are finished', async () => {
    const purchase = store.buildPlayPurchase();
    store.getAvailablePurchases.mockResolvedValue([
      purchase,
      store.buildPlayPurchase({ isAcknowledgedAndroid: true }),
      store.buildPlayPurchase({ purchaseState: 'pending' }),
    ]);

    await billing.fetchSubscription();

    expect(store.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });

  test('verification never prompts for a sign-in', async () => {
    await billing.fetchSubscription();

    expect(store.restorePurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test('a completed purchase grants Pro and is finished', async () => {
    emitOnRequest('purchase', store.buildAppStorePurchase(NEXT_MONTH));

    expect(await billing.purchaseSubscription()).toEqual({
      status: 'purchased',
      subscription: { isPro: true, expiresAt: NEXT_MONTH },
    });
    expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('a failed acknowledgement still grants Pro', async () => {
    store.finishTransaction.mockRejectedValue(new Error('Service unavailable'));
    emitOnRequest('purchase', store.buildPlayPurchase());

    expect(await billing.purchaseSubscription()).toMatchObject({ status: 'purchased' });
  });

  test('a pending Google Play purchase is neither granted nor finished', async () => {
    emitOnRequest('purchase', store.buildPlayPurchase({ purchaseState: 'pending' }));

    expect(await billing.purchaseSubscription()).toEqual({ status: 'pending' });
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test('an expired transaction is not a purchase', async () => {
    emitOnRequest('purchase', store.buildAppStorePurchase(YESTERDAY));

    await expect(billing.purchaseSubscription()).rejects.toThrow('expired or revoked');
  });

  test.each([
    ['user-cancelled', { status: 'cancelled' }],
    ['deferred-payment', { status: 'pending' }],
    ['purchase-error', { status: 'refused', message: 'Card declined' }],
  ])('error %s is %j', async (code, expected) => {
    emitOnRequest('purchaseError', { code, message: 'Card declined' });

    expect(await billing.purchaseSubscription()).toEqual(expected);
  });

  test('a network error rejects', async () => {
    emitOnRequest('purchaseError', { code: 'network-error', message: 'Offline' });

    await expect(billing.purchaseSubscription()).rejects.toMatchObject({ code: 'network-error' });
  });

  test('a rejected request settles without an event and removes its listeners', async () => {
    store.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    expect(await billing.purchaseSubscription()).toEqual({ status: 'cancelled' });
    expect(store.storeEvents.listenerCount('purchaseError')).toBe(0);
  });

  test('an owned subscription counts as purchased', async () => {
    emitOnRequest('purchaseError', { code: 'already-owned' });
    store.getActiveSubscriptions.mockResolvedValue([{ isActive: true }]);

    expect(await billing.purchaseSubscription()).toMatchObject({ status: 'purchased' });
  });
});

describe('later purchases', () => {
  test('a purchase that completes later is reported', () => {
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);

    store.storeEvents.emit('purchase', store.buildPlayPurchase());

    expect(listener.mock.calls).toEqual([[{ isPro: true, expiresAt: NEXT_MONTH }]]);
  });

  test.each([
    ['an expired renewal', store.buildAppStorePurchase(YESTERDAY)],
    ['a refund', store.buildAppStorePurchase(TOMORROW, { revocationDateIOS: 1 })],
    ['another product', store.buildPlayPurchase({ productId: 'other' })],
  ])('%s is not reported', (_description, purchase) => {
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);

    store.storeEvents.emit('purchase', purchase);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('restore and management', () => {
  test('restore queries the subscription after synchronising', async () => {
    store.restorePurchases.mockImplementation(() => {
      store.getActiveSubscriptions.mockResolvedValue([{ isActive: true }]);
      return Promise.resolve();
    });

    expect(await billing.restorePurchases()).toEqual({ isPro: true, expiresAt: NEXT_MONTH });
  });

  test('a cancelled sign-in is not a store failure', async () => {
    store.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

    expect(await billing.restorePurchases()).toEqual(NO_SUBSCRIPTION);
  });

  test("management opens this app's subscription", async () => {
    await billing.openSubscriptionManagement();

    expect(store.deepLinkToSubscriptions).toHaveBeenCalledWith({
      skuAndroid: 'pro',
      packageNameAndroid: 'org.example.app',
    });
  });
});
