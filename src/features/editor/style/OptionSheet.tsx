import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Sheet } from '../../../ui/Sheet';

/** The rest of the window shows the effect of each choice. */
const MAX_HEIGHT_RATIO = 0.64;

export interface OptionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

export function OptionSheet(props: OptionSheetProps & { title: string; children: ReactNode }) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return <Sheet {...props} closeAction="done" hasScrim={false} maxHeight={maxHeight} />;
}
