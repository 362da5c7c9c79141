import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { hasProAccess } from '../domain/entitlement';
import { useEntitlement } from './useEntitlement';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Also re-evaluated on returning to the foreground, since the grace period may have ended. */
export function useIsPro(): boolean {
  const entitlement = useEntitlement();
  return useSyncExternalStore(subscribeToAppState, () => hasProAccess(entitlement, new Date()));
}
