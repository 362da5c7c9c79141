import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { setAppState } from '../../../test/appState';
import { createFakeServices } from '../../../test/createFakeServices';
import {
  openBoard,
  performAccessibilityAction,
  readSavedPlacements,
} from '../../../test/editorHelpers';
import { findPlanCard, openPaywall } from '../../../test/paywallHelpers';
import {
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';
import { freezeClock, grantPro } from '../../../test/storageHelpers';
import type { SubscriptionStatus } from '../../domain/entitlement';
import { listBoards } from '../../storage/boardRepository';
import { getEntitlement } from '../../storage/entitlementRepository';

const NO_SUBSCRIPTION = { isPro: false, expiresAt: null };

const buildBoards = (count: number) =>
  range(count).map((index) => ({ title: `Board ${index + 1}` }));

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

describe('limits', () => {
  test('creating a fourth board opens the Paywall with that reason', async () => {
    await renderApp({ boards: buildBoards(3) });
    await screen.findByRole('button', { name: 'Board 1' });

    await pressButton('New');

    expect(await screen.findByText('You’ve reached 3 free boards')).toBeOnTheScreen();
  });

  test('duplicating into a fourth board opens the Paywall and creates nothing', async () => {
    const { storage } = await renderApp({ boards: buildBoards(3) });

    await pressButton('More for Board 1');
    await pressControl('menuitem', 'Duplicate');

    expect(await screen.findByText('You’ve reached 3 free boards')).toBeOnTheScreen();
    expect(await listBoards(storage)).toHaveLength(3);
  });

  test('a fourth board can be created after buying Pro at the limit', async () => {
    const { storage } = await renderApp({ boards: buildBoards(3) });
    await screen.findByRole('button', { name: 'Board 1' });
    await pressButton('New');
    await pressButton('Subscribe');

    await pressButton('New');
    await pressButton('Create board');

    await waitFor(async () => expect(await listBoards(storage)).toHaveLength(4));
  });
});

describe('a lapsed subscriber with 40 stickers and 5 boards', () => {
  async function launchAfterLapse() {
    const placements = [{ stickerIndex: 39, outlineColor: '#B59BFF', outlineWidth: 11 } as const];
    const boards = [...buildBoards(4), { title: 'Fifth', placements }];
    const app = await renderApp({ isPro: true, stickers: 40, boards });
    app.services.billing.subscription = NO_SUBSCRIPTION;
    await relaunchApp(app.services);
    await openTab('Settings');
    await findPlanCard('free');
    return app;
  }

  test('keeps the whole collection', async () => {
    await launchAfterLapse();

    expect(await screen.findByText('40 of 30 stickers · 5 of 3 boards')).toBeOnTheScreen();
  });

  test('can edit the fifth board, whose Pro outline stays', async () => {
    const { storage, boards } = await launchAfterLapse();
    await openTab('Boards');
    await openBoard('Fifth');

    await performAccessibilityAction('Sticker 40', 'lock');

    await waitFor(async () =>
      expect(await readSavedPlacements(storage, boards[4].id)).toMatchObject([
        { locked: true, outlineColor: '#B59BFF', outlineWidth: 11 },
      ]),
    );
  });

  test.each([
    ['New', 'You’ve reached 3 free boards'],
    ['Capture a sticker', 'You’ve reached 30 free stickers'],
  ])('gets the Paywall from %s', async (buttonName, reason) => {
    await launchAfterLapse();
    await openTab('Boards');

    await pressButton(buttonName);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });
});
