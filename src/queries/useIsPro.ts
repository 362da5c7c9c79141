import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { hasProAccess } from '../domain/entitlement';
import { useEntitlement } from './useEntitlement';

const CLOCK_INTERVAL_MS = 60_000;

/** Timers stop in the background, so a change of app state also counts as a tick. */
function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CLOCK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Also re-evaluated as time passes, since the grace period can end while the app runs. */
export function useIsPro(): boolean {
  const entitlement = useEntitlement();
  return useSyncExternalStore(subscribeToClock, () => hasProAccess(entitlement, new Date()));
}
