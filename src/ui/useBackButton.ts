import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/useServices';

/** While `isEnabled` and the screen is focused, Android's back button calls `onPress` and stays. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { subscribeToBackButton } = useServices();
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    return subscribeToBackButton(() => {
      handlePress();
      return true;
    });
  }, [isEnabled, isFocused, subscribeToBackButton]);
}
