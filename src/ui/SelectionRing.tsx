import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './useTheme';

const RING_WIDTH = 2.5;
const RING_GAP = 2;

/** The space that the ring adds on each side of its content. */
export const RING_INSET = RING_WIDTH + RING_GAP;

interface SelectionRingProps {
  isSelected: boolean;
  /** The corner radius of `children`. */
  contentRadius: number;
  children: ReactNode;
}

export function SelectionRing({ isSelected, contentRadius, children }: SelectionRingProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        padding: RING_GAP,
        borderWidth: RING_WIDTH,
        borderRadius: contentRadius + RING_INSET,
        borderColor: isSelected ? colors.accent : 'transparent',
      }}
    >
      {children}
    </View>
  );
}
