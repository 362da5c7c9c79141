import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { readSample } from './samples';
import { seedCollection, type CollectionSeed } from './seedCollection';

/**
 * Launches the whole app on a simulated phone that holds `seed`. Pass `services` to configure the
 * fakes first. The returned `storage` is for reading what the app has saved.
 */
export async function renderApp(seed: CollectionSeed = {}, services = createFakeServices()) {
  const collection = await seedCollection(services, seed, readSample);
  if (seed.isPro) services.billing.activateSubscription();
  await launchApp(services);
  return { services, ...collection };
}

/** Quits the app and launches it again with the same database and files. */
export async function relaunchApp(services: FakeServices): Promise<void> {
  await screen.unmount();
  await launchApp(services);
}

async function launchApp(services: FakeServices): Promise<void> {
  await render(<App services={services} />);
  await screen.findAllByRole('button');
}

/** Waits for the enabled control with this role and label, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  // `userEvent.press` holds the control in real time, which a slow render turns into a long press.
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export function pressAndroidBack({ backButton }: FakeServices): Promise<void> {
  return act(async () => void backButton.pressButton());
}
