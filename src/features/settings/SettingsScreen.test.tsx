import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { findPlanCard } from '../../../test/paywallHelpers';
import {
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';
import { injectWriteFault } from '../../../test/writeFaults';

const ANALYTICS_SWITCH = 'Share anonymous usage data';

async function openSettings(...parameters: Parameters<typeof renderApp>) {
  const app = await renderApp(...parameters);
  await openTab('Settings');
  return app;
}

test('Storage used shows the size of the collection', async () => {
  await openSettings({ stickers: 2 });

  expect(await screen.findByText(/^[1-9]\d* KB$/)).toBeOnTheScreen();
});

test('the backup row shows the date of the last backup', async () => {
  await openSettings({ settings: { lastBackupAt: '2027-01-05T12:00:00' } });

  expect(screen.getByText('Last backup 5 January 2027')).toBeOnTheScreen();
});

test('a chosen language applies at once and after a relaunch', async () => {
  const { services } = await openSettings();
  await pressButton('Language, English');

  await pressControl('radio', '日本語');

  expect(await screen.findByRole('heading', { name: '言語' })).toBeOnTheScreen();
  await relaunchApp(services);
  expect(screen.getByRole('tab', { name: '設定' })).toBeOnTheScreen();
});

describe('analytics switch', () => {
  test('disables analytics before the setting has been written', async () => {
    const { services } = await openSettings();
    const database = await services.openDatabase();
    let wasEnabledDuringWrite: boolean | undefined;
    jest.spyOn(database, 'runStatement').mockImplementationOnce(async () => {
      wasEnabledDuringWrite = services.adsAndAnalytics.isAnalyticsEnabled;
    });

    await pressControl('switch', ANALYTICS_SWITCH);

    await waitFor(() => expect(wasEnabledDuringWrite).toBe(false));
  });

  test('returns to the saved setting if the write fails', async () => {
    const { services } = await openSettings({ settings: { analyticsEnabled: false } });
    await injectWriteFault(services, 'failure', 0);

    await pressControl('switch', ANALYTICS_SWITCH);

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
    expect(services.adsAndAnalytics.isAnalyticsEnabled).toBe(false);
  });
});

test('Ad privacy options appears once consent requires it, and opens the form', async () => {
  const { services } = await openSettings();
  expect(screen.queryByRole('button', { name: 'Ad privacy options' })).toBeNull();
  await openTab('Library');
  services.adsAndAnalytics.requiresAdPrivacyForm = true;

  await openTab('Settings');
  await pressButton('Ad privacy options');

  expect(services.adsAndAnalytics.adPrivacyFormOpenCount).toBe(1);
});

describe('subscription', () => {
  test('Restore purchases grants a subscription from the store', async () => {
    const { services } = await openSettings();
    services.billing.activateSubscription();

    await pressButton('Restore purchases');

    expect(await findPlanCard('pro')).toBeOnTheScreen();
  });

  test.each([
    ['online', 'No subscription found for this account'],
    ['offline', 'Store unavailable, try again online'],
  ] as const)('Restore purchases %s says "%s"', async (connection, message) => {
    const { services } = await openSettings();
    services.billing.connection = connection;

    await pressButton('Restore purchases');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('Manage subscription opens the store', async () => {
    const { services } = await openSettings({ isPro: true });

    await pressButton('Manage subscription');

    expect(services.billing.managementOpenCount).toBe(1);
  });
});

describe('About', () => {
  test('opens the configured privacy policy', async () => {
    const { services } = await openSettings();
    await pressButton(/^About/);

    await pressButton('Privacy policy');

    expect(services.links.openedWebPages).toEqual(['https://example.com/privacy']);
  });

  test('omits a legal page that has no URL', async () => {
    const services = createFakeServices();
    Object.assign(services.appInfo, { termsUrl: null });
    await openSettings({}, services);

    await pressButton(/^About/);

    expect(screen.getByRole('button', { name: 'Privacy policy' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Terms of use' })).toBeNull();
  });

  test('leads to the full text of a licence', async () => {
    await openSettings();
    await pressButton(/^About/);
    await pressButton('Licences');

    await pressButton('Figtree, OFL-1.1');

    expect(await screen.findByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
  });
});
