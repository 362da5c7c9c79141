import { Dimensions, StyleSheet, type TextProps } from 'react-native';

const FONT_SCALE = 2;

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Returns the props of the `Text` or `TextInput` that rendered `element`, if one did. */
function findTextProps(element: HTMLElement): TextProps | undefined {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber).return : null;
  // A fiber whose type is a string is the enclosing element.
  for (; fiber !== null && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier !== undefined) return fiber.memoizedProps;
  }
  return undefined;
}

function scaleText(element: HTMLElement): void {
  const props = findTextProps(element);
  if (props === undefined || props.allowFontScaling === false) return;
  const scale = Math.min(FONT_SCALE, props.maxFontSizeMultiplier ?? FONT_SCALE);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize) element.style.fontSize = `${fontSize * scale}px`;
  if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
}

/** Does what a phone does at 200% text size. react-native-web ignores the font scaling props. */
export function enableLargeText(): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale: FONT_SCALE });
  const scaleAllText = () =>
    document.querySelectorAll<HTMLElement>('[dir], span, input, textarea').forEach(scaleText);
  new MutationObserver(scaleAllText).observe(document.body, { childList: true, subtree: true });
}
