import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from './theme';
import { useBottomInset } from './useBottomInset';
import { useTheme } from './useTheme';

interface ScreenProps {
  children: ReactNode;
  /** The safe-area edges to pad. A tab screen pads only the top, and scrolls under the tab bar. */
  edges?: ('top' | 'bottom')[];
  background?: ColorName;
}

export function Screen({
  children,
  edges = ['top', 'bottom'],
  background = 'background',
}: ScreenProps) {
  const { colors, colorScheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isFocused = useIsFocused();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors[background],
        paddingTop: edges.includes('top') ? top : 0,
        paddingBottom: edges.includes('bottom') ? bottom : 0,
      }}
    >
      {isFocused && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}
