import { useEffect } from 'react';
import { AppState } from 'react-native';

import { foregroundGate } from '../rendering/renderGate';

/** Pauses rendering from `inactive` on, so that the step in progress ends before `background`. */
export function useForegroundGate(): void {
  useEffect(() => {
    let releaseGate: (() => void) | undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      releaseGate?.();
      if (appState !== 'active') releaseGate = foregroundGate.hold();
    });
    return () => {
      subscription.remove();
      releaseGate?.();
    };
  }, []);
}
