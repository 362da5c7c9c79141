import { Box, Column, Image, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  openURL,
  paddingAll,
  size,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import { BOARD_WIDGET_NAME, type BoardWidgetProps, INITIAL_PROPS } from './boardWidgetProps';

/**
 * The Android layout. It is serialised and runs in a separate runtime, so it can refer only to its
 * arguments and to `@expo/ui` exports under their own names.
 */
function BoardWidget(props: BoardWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const isDark = environment.colorScheme === 'dark';
  const source = props.imageUri === undefined ? null : { uri: props.imageUri };
  const rootModifiers = [
    fillMaxSize(),
    background(isDark ? '#171513' : '#F6F0E4'),
    cornerRadius(22),
    openURL(props.url),
  ];

  if (props.kind === 'board' && source !== null) {
    // The faded copy fills the margins of a board whose aspect differs from the widget's.
    return (
      <Box contentAlignment="center" modifiers={rootModifiers}>
        <Image source={source} contentScale="crop" alpha={0.25} modifiers={[fillMaxSize()]} />
        <Image
          source={source}
          contentScale="fit"
          contentDescription={props.label}
          modifiers={[fillMaxSize()]}
        />
      </Box>
    );
  }

  return (
    <Box contentAlignment="center" modifiers={rootModifiers}>
      <Column horizontalAlignment="center">
        {source === null ? null : <Image source={source} modifiers={[size(68, 68)]} />}
        <Text
          color={isDark ? '#F7F1E7' : '#201B17'}
          style={{ fontSize: 16, fontWeight: 'bold', textAlign: 'center' }}
          maxLines={2}
          modifiers={[paddingAll(8)]}
        >
          {props.label}
        </Text>
      </Column>
    </Box>
  );
}

export const boardWidget = createWidget(BOARD_WIDGET_NAME, BoardWidget, INITIAL_PROPS);
