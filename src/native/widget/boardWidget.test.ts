import { runInNewContext } from 'node:vm';

import * as composeModifiers from '@expo/ui/jetpack-compose/modifiers';
import * as swiftModifiers from '@expo/ui/swift-ui/modifiers';

import { type BoardWidgetProps, INITIAL_PROPS } from './boardWidgetProps';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/jetpack-compose', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: (_name: string, layout: string) => layout }));

function loadLayout(path: string) {
  return jest.requireActual<{ boardWidget: string }>(path).boardWidget;
}

const createElement = (type: string, props: object) => ({ type, props });
const JSX_GLOBALS = { _jsx: createElement, _jsxs: createElement, _jsxDEV: createElement };

const PLATFORMS = [
  {
    name: 'iOS',
    layout: loadLayout('./boardWidget.tsx'),
    globals: {
      ...swiftModifiers,
      Image: 'Image',
      Text: 'Text',
      VStack: 'VStack',
      ZStack: 'ZStack',
    },
    linkModifier: 'widgetURL',
  },
  {
    name: 'Android',
    layout: loadLayout('./boardWidget.android.tsx'),
    globals: { ...composeModifiers, Box: 'Box', Column: 'Column', Image: 'Image', Text: 'Text' },
    linkModifier: 'openURL',
  },
];

const BOARD_PROPS: BoardWidgetProps = {
  kind: 'board',
  url: 'stickerboard://board/b1',
  label: 'Fruit stand',
  imageUri: 'file:///group/a.jpg',
};

describe.each(PLATFORMS)('$name layout', ({ layout, globals, linkModifier }) => {
  /** Evaluates the serialised function without the app's modules, as the widget runtime does. */
  function renderToJson(props: BoardWidgetProps, colorScheme = 'light') {
    const context = { ...JSX_GLOBALS, ...globals, props, environment: { colorScheme } };
    return JSON.stringify(runInNewContext(`(${layout})(props, environment)`, context));
  }

  test('a board shows its image, labelled with its title', () => {
    const json = renderToJson(BOARD_PROPS);

    expect(json).toContain('"file:///group/a.jpg"');
    expect(json).toContain('"Fruit stand"');
    expect(json).not.toContain('"type":"Text"');
  });

  test('a tap opens the url', () => {
    expect(renderToJson(BOARD_PROPS)).toContain(
      `{"$type":"${linkModifier}","url":"stickerboard://board/b1"}`,
    );
  });

  test('the unset state shows the prompt', () => {
    const json = renderToJson({ ...BOARD_PROPS, kind: 'unset', label: 'ボードを選ぶ' });

    expect(json).toContain('"children":"ボードを選ぶ"');
  });

  test('the initial state needs no image file', () => {
    expect(renderToJson(INITIAL_PROPS)).not.toContain('"type":"Image"');
  });

  test('dark mode has the dark background', () => {
    expect(renderToJson(INITIAL_PROPS, 'dark')).toContain('#171513');
  });
});
