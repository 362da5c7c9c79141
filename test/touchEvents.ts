import { act } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Touch } from '../src/domain/touches';

export type TouchPhase = 'Down' | 'Move' | 'Up' | 'Cancel';

/** Delivers a touch event to a manual gesture, as gesture-handler does. */
export async function fireGestureTouches(
  gestureTestId: string,
  phase: TouchPhase,
  changedTouches: Touch[],
): Promise<void> {
  const { config } = getByGestureTestId(gestureTestId) as unknown as {
    config: Record<string, (event: object) => void>;
  };
  await act(async () => config[`onTouches${phase}`]({ changedTouches }));
}
