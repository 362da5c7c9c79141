import { Image, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  blur,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  multilineTextAlignment,
  opacity,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import { BOARD_WIDGET_NAME, type BoardWidgetProps, INITIAL_PROPS } from './boardWidgetProps';

/**
 * The iOS layout. It is serialised and runs in the widget extension, so it can refer only to its
 * arguments and to `@expo/ui` exports under their own names.
 */
function BoardWidget(props: BoardWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const isDark = environment.colorScheme === 'dark';
  const backgroundColor = isDark ? '#171513' : '#F6F0E4';
  const fillWidget = frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity });
  const rootModifiers = [
    fillWidget,
    // iOS 16 has no container background.
    background(backgroundColor),
    containerBackground(backgroundColor, 'widget'),
    widgetURL(props.url),
  ];

  if (props.kind === 'board') {
    // The blurred copy fills the margins of a board whose aspect differs from the widget's.
    return (
      <ZStack modifiers={rootModifiers}>
        <Image
          uiImage={props.imageUri}
          modifiers={[
            resizable(),
            widgetAccentedRenderingMode('fullColor'),
            aspectRatio({ contentMode: 'fill' }),
            fillWidget,
            blur(12),
            opacity(0.6),
            clipped(),
            accessibilityHidden(true),
          ]}
        />
        <Image
          uiImage={props.imageUri}
          modifiers={[
            resizable(),
            widgetAccentedRenderingMode('fullColor'),
            aspectRatio({ contentMode: 'fit' }),
            accessibilityLabel(props.label),
          ]}
        />
      </ZStack>
    );
  }

  return (
    <VStack spacing={10} modifiers={rootModifiers}>
      {props.imageUri === undefined ? null : (
        <Image
          uiImage={props.imageUri}
          modifiers={[
            resizable(),
            widgetAccentedRenderingMode('fullColor'),
            frame({ width: 76, height: 76 }),
            accessibilityHidden(true),
          ]}
        />
      )}
      <Text
        modifiers={[
          font({ textStyle: 'headline', weight: 'bold', design: 'rounded' }),
          foregroundStyle(isDark ? '#F7F1E7' : '#201B17'),
          multilineTextAlignment('center'),
          minimumScaleFactor(0.7),
          padding({ horizontal: 12 }),
        ]}
      >
        {props.label}
      </Text>
    </VStack>
  );
}

export const boardWidget = createWidget(BOARD_WIDGET_NAME, BoardWidget, INITIAL_PROPS);
