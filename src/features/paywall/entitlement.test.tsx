import { act, screen } from '@testing-library/react-native';

import { setAppState } from '../../../test/appState';
import { createFakeServices } from '../../../test/createFakeServices';
import { findPlanCard, openPaywall } from '../../../test/paywallHelpers';
import { openTab, pressButton, relaunchApp, renderApp } from '../../../test/renderApp';
import { freezeClock, grantPro } from '../../../test/storageHelpers';
import type { SubscriptionStatus } from '../../domain/entitlement';
import { getEntitlement } from '../../storage/entitlementRepository';

const NO_SUBSCRIPTION = { isPro: false, expiresAt: null };

beforeEach(() => freezeClock('2027-01-10T12:00:00Z'));

describe('verification', () => {
  test('a subscription in the store is found at launch', async () => {
    const services = createFakeServices();
    services.billing.activateSubscription();

    await renderApp({}, services);
    await openTab('Settings');

    expect(await findPlanCard('pro')).toBeOnTheScreen();
  });

  test('a lapse is found on returning to the foreground', async () => {
    const { services } = await renderApp({ isPro: true });
    await openTab('Settings');
    services.billing.subscription = NO_SUBSCRIPTION;

    await setAppState('active');

    expect(await findPlanCard('free')).toBeOnTheScreen();
  });

  test.each(['offline', 'unresponsive'] as const)('an %s store is no lapse', async (connection) => {
    const services = createFakeServices();
    services.billing.connection = connection;
    await renderApp({ isPro: true }, services);

    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await openTab('Settings');

    expect(await findPlanCard('pro')).toBeOnTheScreen();
  });

  test('an answer that predates a purchase does not revoke it', async () => {
    const services = createFakeServices();
    let answerVerification: (subscription: SubscriptionStatus) => void;
    services.billing.fetchSubscription = () =>
      new Promise((resolve) => (answerVerification = resolve));
    const { storage } = await openPaywall(services);
    await pressButton('Subscribe');
    await findPlanCard('pro');

    await act(async () => answerVerification(NO_SUBSCRIPTION));

    expect(await getEntitlement(storage)).toMatchObject({ isPro: true });
  });
});

describe('offline grace period', () => {
  /** The subscription expired on 2027-01-10 at 12:00 UTC. */
  async function launchOfflineAt(isoTime: string): Promise<void> {
    jest.setSystemTime(new Date(isoTime));
    const services = createFakeServices();
    services.billing.connection = 'offline';
    const { storage } = await renderApp({}, services);
    await grantPro(storage, '2027-01-10T12:00:00.000Z');
    await relaunchApp(services);
    await openTab('Settings');
    await screen.findByText('Go online soon to keep Pro');
  }

  test.each([
    ['2027-01-13T11:59:59.999Z', 'Sticker Board Pro'],
    ['2027-01-13T12:00:00.000Z', 'Room for every sticker'],
  ])('on returning to the foreground at %s, Settings shows "%s"', async (isoTime, title) => {
    await launchOfflineAt('2027-01-12T12:00:00Z');

    jest.setSystemTime(new Date(isoTime));
    await setAppState('active');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('Pro ends while the app stays open', async () => {
    await launchOfflineAt('2027-01-13T11:59:00Z');

    await act(() => jest.advanceTimersByTimeAsync(120_000));

    expect(screen.getByText('Room for every sticker')).toBeOnTheScreen();
  });
});
