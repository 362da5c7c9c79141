import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { AppState } from 'react-native';

import { useAppStateListener } from '../../../ui/useAppStateListener';

/** Returns false while another screen covers this one or the app is in the background. */
export function useIsCameraActive(): boolean {
  const isFocused = useIsFocused();
  const [appState, setAppState] = useState(AppState.currentState);
  useAppStateListener(setAppState);
  return isFocused && appState !== 'background';
}
