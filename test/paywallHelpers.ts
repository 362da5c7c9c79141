import { screen } from '@testing-library/react-native';

import { createFakeServices } from './createFakeServices';
import { openTab, pressButton, renderApp } from './renderApp';

export async function openPaywall(services = createFakeServices()) {
  const app = await renderApp({}, services);
  await openTab('Settings');
  await pressButton(/See Pro$/);
  return app;
}

/** Waits for the card in Settings, which is on screen only while the Paywall is closed. */
export function findPlanCard(plan: 'free' | 'pro') {
  return screen.findByRole('button', { name: plan === 'pro' ? /See benefits$/ : /See Pro$/ });
}
