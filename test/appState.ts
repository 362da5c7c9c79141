import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Moves the app to the foreground or the background. */
export function setAppState(appState: AppStateStatus): Promise<void> {
  return act(async () => [...listeners].forEach((listener) => listener(appState)));
}
