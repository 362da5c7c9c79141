import { screen, waitFor } from '@testing-library/react-native';

import { createAnalyticsClient } from '../../src/native/analyticsClient';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { openTab, pressButton, pressControl, relaunchApp, renderApp } from '../renderApp';

/** Gives `services` a new instance of the phone's analytics client, as each launch does. */
function recordAnalyticsRequests(services: FakeServices) {
  const requests: { url: string; eventName: string }[] = [];
  const client = createAnalyticsClient({
    appKey: 'A-EU-1234567890',
    systemInfo: { osName: 'iOS', osVersion: '19.0', appVersion: '1.0.0', locale: 'en-GB' },
    fetch: async (url, { body }) => {
      const [{ eventName }] = JSON.parse(body as string) as { eventName: string }[];
      requests.push({ url, eventName });
    },
  });
  Object.assign(services.adsAndAnalytics, client);
  return requests;
}

async function buyPro(): Promise<void> {
  await openTab('Settings');
  await pressButton(/See Pro$/);
  await pressButton('Subscribe');
  await screen.findByRole('button', { name: /See benefits$/ });
}

async function switchAnalyticsOff(): Promise<void> {
  await openTab('Settings');
  await pressControl('switch', 'Share anonymous usage data');
  await screen.findByRole('switch', { checked: false });
}

test('acceptance check 10: deleting the widget’s board makes it show "Choose a board"', async () => {
  const { services } = await renderApp({ boards: [{ title: 'Spring' }] });
  await openTab('Settings');
  await pressButton(/^Widget/);
  await pressControl('radio', /^Spring/);
  await waitFor(() => expect(services.widget.content).toMatchObject({ title: 'Spring' }));
  await pressButton('Back');

  await openTab('Boards');
  await pressButton('More for Spring');
  await pressControl('menuitem', 'Delete');
  await pressButton('Delete board');

  await waitFor(() =>
    expect(services.widget.content).toEqual({ kind: 'unset', message: 'Choose a board' }),
  );
});

test('acceptance check 12: with analytics on, using the app sends events', async () => {
  const services = createFakeServices();
  const requests = recordAnalyticsRequests(services);

  await renderApp({}, services);
  await buyPro();

  const url = 'https://eu.aptabase.com/api/v0/events';
  expect(requests).toEqual([
    { url, eventName: 'app_opened' },
    { url, eventName: 'paywall_opened' },
    { url, eventName: 'subscription_purchased' },
  ]);
});

test('acceptance check 12: switching analytics off stops requests at once', async () => {
  const services = createFakeServices();
  const requests = recordAnalyticsRequests(services);
  await renderApp({}, services);

  await switchAnalyticsOff();
  await buyPro();

  expect(requests.map(({ eventName }) => eventName)).toEqual(['app_opened']);
});

test('acceptance check 12: nothing is sent after a launch with analytics off', async () => {
  const { services } = await renderApp();
  await switchAnalyticsOff();
  const requests = recordAnalyticsRequests(services);

  await relaunchApp(services);
  await buyPro();

  expect(requests).toEqual([]);
});
