/** The equivalent of es-toolkit's `clamp`, which a worklet cannot call. */
export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
