import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/useServices';

/** While `isEnabled` and the screen is focused, Android's back button calls `onPress` and stays. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { subscribeToBackButton } = useServices();
  const navigation = useNavigation();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return;
    return subscribeToBackButton(() => {
      // Subscribing again on focus would put a parent's handler ahead of its open sheet's.
      if (!navigation.isFocused()) return false;
      handlePress();
      return true;
    });
  }, [isEnabled, navigation, subscribeToBackButton]);
}
