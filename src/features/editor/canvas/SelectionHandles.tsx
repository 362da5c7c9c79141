import type { Icon } from 'phosphor-react-native';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowsOutCardinalIcon } from 'phosphor-react-native/src/icons/ArrowsOutCardinal';
import { ArrowsOutSimpleIcon } from 'phosphor-react-native/src/icons/ArrowsOutSimple';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Rect } from '../../../domain/placementGeometry';
import { getHandlePosition, HANDLES, type Handle } from '../../../domain/selectionFrame';
import { radii, shadows } from '../../../ui/theme';
import { MARK_COLORS } from './drawOverlays';
import type { Selection } from './useSelectionFrame';

const BADGE_SIZE = 32;

const HANDLE_ICONS: Record<Handle, Icon> = {
  rotate: ArrowClockwiseIcon,
  scale: ArrowsOutSimpleIcon,
  move: ArrowsOutCardinalIcon,
};

interface SelectionHandlesProps {
  selection: DerivedValue<Selection | null>;
  stage: Rect;
}

/** Only shows the handles: the board's gesture hit-tests them. */
export function SelectionHandles(props: SelectionHandlesProps) {
  return (
    <View aria-hidden style={styles.container}>
      {HANDLES.map((handle) => (
        <CornerBadge key={handle} {...props} handle={handle} isLockBadge={false} />
      ))}
      <CornerBadge {...props} handle="rotate" isLockBadge />
    </View>
  );
}

interface CornerBadgeProps extends SelectionHandlesProps {
  handle: Handle;
  /** The lock badge replaces the handles of a locked sticker. */
  isLockBadge: boolean;
}

function CornerBadge({ selection, stage, handle, isLockBadge }: CornerBadgeProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const current = selection.get();
    if (current === null || current.isLocked !== isLockBadge) return { opacity: 0 };
    const { x, y } = getHandlePosition(handle, current.frame, stage);
    const rotation = handle === 'scale' ? current.frame.rotation + 90 : 0;
    return {
      opacity: current.opacity,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotation}deg` }],
    };
  });
  const BadgeIcon = isLockBadge ? LockKeyIcon : HANDLE_ICONS[handle];
  return (
    <Animated.View
      testID={isLockBadge ? 'lock-badge' : `${handle}-handle`}
      style={[styles.badge, isLockBadge && styles.lockBadge, animatedStyle]}
    >
      <BadgeIcon size={17} weight={isLockBadge ? 'fill' : 'bold'} color={MARK_COLORS.contrast} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    left: -BADGE_SIZE / 2,
    top: -BADGE_SIZE / 2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: MARK_COLORS.contrast,
    backgroundColor: MARK_COLORS.accent,
    boxShadow: shadows.control,
  },
  lockBadge: { backgroundColor: MARK_COLORS.lock },
});
