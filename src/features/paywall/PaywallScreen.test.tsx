import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { findPlanCard, openPaywall } from '../../../test/paywallHelpers';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { freezeClock } from '../../../test/storageHelpers';
import { injectWriteFault } from '../../../test/writeFaults';
import { getEntitlement } from '../../storage/entitlementRepository';

const UNAVAILABLE = 'Store unavailable, try again online';

beforeEach(() => freezeClock('2027-01-10T12:00:00Z'));

describe('purchase', () => {
  test('the Paywall shows the store’s price', async () => {
    await openPaywall();

    expect(await screen.findByText('$2.99 a month')).toBeOnTheScreen();
  });

  test('a purchase returns to the previous screen with Pro', async () => {
    await openPaywall();

    await pressButton('Subscribe');

    expect(await findPlanCard('pro')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'Cancelled. You haven’t been charged.'],
    ['refused', 'Your payment method was declined.'],
    ['pending', 'Waiting for approval. Pro starts as soon as the payment goes through.'],
  ] as const)('a %s purchase is explained and grants nothing', async (status, message) => {
    const { services, storage } = await openPaywall();
    services.billing.nextPurchaseStatus = status;

    await pressButton('Subscribe');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await getEntitlement(storage)).toMatchObject({ isPro: false });
  });

  test('a double tap on Subscribe starts one purchase', async () => {
    const { services } = await openPaywall();
    const purchaseSubscription = jest.spyOn(services.billing, 'purchaseSubscription');
    purchaseSubscription.mockReturnValue(new Promise(() => undefined));
    const button = await screen.findByRole('button', { name: 'Subscribe', disabled: false });

    await fireEvent.press(button);
    await fireEvent.press(button);

    await screen.findByRole('button', { name: 'Subscribe', busy: true });
    expect(purchaseSubscription).toHaveBeenCalledTimes(1);
  });

  test('a pending purchase that completes while the Paywall is closed grants Pro', async () => {
    const { services } = await openPaywall();
    services.billing.nextPurchaseStatus = 'pending';
    await pressButton('Subscribe');
    await screen.findByText(/^Waiting for approval/);
    await pressButton('Close');

    await act(async () => services.billing.completePendingPurchase());

    expect(await findPlanCard('pro')).toBeOnTheScreen();
    expect(await screen.findByText('Sticker Board Pro is active')).toBeOnTheScreen();
  });

  test('a purchase that storage cannot save says that it is safe', async () => {
    const { services } = await openPaywall();
    await injectWriteFault(services, 'failure', 0);

    await pressButton('Subscribe');

    expect(await screen.findByText(/^Not enough storage\. Your purchase/)).toBeOnTheScreen();
  });

  test('a subscriber is not offered a second subscription', async () => {
    await renderApp({ isPro: true });
    await openTab('Settings');

    await pressButton(/See benefits$/);

    expect(await screen.findByText('You have Sticker Board Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('restore', () => {
  test('a restored subscription closes the Paywall', async () => {
    const { services } = await openPaywall();
    services.billing.activateSubscription();

    await pressButton('Restore purchases');

    expect(await findPlanCard('pro')).toBeOnTheScreen();
  });

  test('without a subscription, the Paywall says that none was found', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText('No subscription found for this account')).toBeOnTheScreen();
  });
});

describe('unavailable store', () => {
  test('offline, Try again loads the price once the store is reachable', async () => {
    const services = createFakeServices();
    services.billing.connection = 'offline';
    await openPaywall(services);
    await screen.findByText(UNAVAILABLE);
    services.billing.connection = 'online';

    await pressButton('Try again');

    expect(await screen.findByText('$2.99 a month')).toBeOnTheScreen();
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  test('a store that never answers is reported after ten seconds', async () => {
    const services = createFakeServices();
    services.billing.connection = 'unresponsive';
    await openPaywall(services);
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(await screen.findByText(UNAVAILABLE, {}, { timeout: 100 })).toBeOnTheScreen();
  });

  test('a store that stops answering after the price has loaded ends the purchase', async () => {
    const { services } = await openPaywall();
    await screen.findByText('$2.99 a month');
    services.billing.connection = 'unresponsive';

    await pressButton('Subscribe');
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(await screen.findByText(UNAVAILABLE, {}, { timeout: 100 })).toBeOnTheScreen();
  });
});

test('lists the four benefits', async () => {
  await openPaywall();

  for (const benefit of [
    'Unlimited stickers and boards',
    'Every outline and pattern',
    'Your photos as backgrounds',
    'No logo, no ads',
  ]) {
    expect(await screen.findByText(benefit)).toBeOnTheScreen();
  }
});
