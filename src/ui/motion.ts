import { Easing, FadeIn, ReduceMotion } from 'react-native-reanimated';

// Under Reduce Motion, Reanimated skips to the end of every animation except `CROSS_FADE`.
export const TRANSITION = { duration: 240, easing: Easing.out(Easing.cubic) };
export const CROSS_FADE = { duration: 150, reduceMotion: ReduceMotion.Never };
export const LIFT = { duration: 120 };
export const DROP_SPRING = { damping: 16, stiffness: 260, mass: 1 };
export const SHAKE_STEP = { duration: 55 };
export const SHAKE_DISTANCE_PT = 4;

/** The `entering` form of `CROSS_FADE`. */
export const FADE_IN = FadeIn.duration(CROSS_FADE.duration).reduceMotion(ReduceMotion.Never);
