import { renderHook } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { setAppState } from '../../test/appState';
import { yieldToEventLoop } from '../rendering/renderGate';
import { useForegroundGate } from './useForegroundGate';

function getStepStatus(step: Promise<void>): Promise<string> {
  return Promise.race([step.then(() => 'started'), delay(100).then(() => 'waiting')]);
}

test.each(['inactive', 'background'] as const)(
  'no rendering step starts while the app state is %s',
  async (appState) => {
    await renderHook(useForegroundGate);

    await setAppState(appState);

    expect(await getStepStatus(yieldToEventLoop())).toBe('waiting');
  },
);

test('a waiting step starts on return to the foreground', async () => {
  await renderHook(useForegroundGate);
  await setAppState('inactive');
  await setAppState('background');
  const step = yieldToEventLoop();

  await setAppState('active');

  expect(await getStepStatus(step)).toBe('started');
});
