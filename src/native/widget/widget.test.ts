import { disk, resetDisk } from '../../../test/library-mocks/expoFileSystem';
import { fileStore } from '../fileStore';
import type { BoardWidgetProps } from './boardWidgetProps';
import { widget } from './widget';

const mockUpdateSnapshot = jest.fn<undefined, [BoardWidgetProps]>();

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../test/library-mocks/expoFileSystem'),
);
jest.mock('expo-asset', () => jest.requireActual<object>('../../../test/library-mocks/expoAsset'));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group/ExpoWidgets/',
  createWidget: () => ({ updateSnapshot: (props: BoardWidgetProps) => mockUpdateSnapshot(props) }),
}));

const BOARD = {
  kind: 'board',
  boardId: 'b1',
  title: 'Fruit stand',
  snapshotUri: 'file:///app/documents/snapshot.jpg',
} as const;

function getShownImageUri() {
  return mockUpdateSnapshot.mock.lastCall?.[0].imageUri ?? '';
}

function listContainerUris() {
  return [...disk.files.keys()].filter((uri) => uri.startsWith('file:///group/ExpoWidgets/'));
}

beforeEach(async () => {
  resetDisk();
  await fileStore.writeFile(BOARD.snapshotUri, 'snapshot');
});

test('a board is shown from a copy in the shared container and links to its editor', async () => {
  await widget.updateWidget(BOARD);

  expect(mockUpdateSnapshot).toHaveBeenLastCalledWith({
    kind: 'board',
    url: 'stickerboard://board/b1',
    label: 'Fruit stand',
    imageUri: listContainerUris()[0],
  });
  expect(await fileStore.readText(getShownImageUri())).toBe('snapshot');
});

test('the unset state shows the logo and the prompt, and links to Widget setup', async () => {
  await widget.updateWidget({ kind: 'unset', message: 'Choose a board' });

  expect(mockUpdateSnapshot.mock.lastCall).toMatchObject([
    { kind: 'unset', url: 'stickerboard://widget', label: 'Choose a board' },
  ]);
  expect(await fileStore.readText(getShownImageUri())).toBe('widget-logo.png');
});

test('overlapping updates leave only the image of the last one', async () => {
  await Promise.all([
    widget.updateWidget(BOARD),
    widget.updateWidget({ kind: 'unset', message: 'Choose a board' }),
  ]);

  expect(listContainerUris()).toEqual([getShownImageUri()]);
  expect(await fileStore.readText(getShownImageUri())).toBe('widget-logo.png');
});

test('a failed copy keeps the previous content', async () => {
  await widget.updateWidget(BOARD);

  const update = widget.updateWidget({ ...BOARD, snapshotUri: 'file:///app/missing.jpg' });

  await expect(update).rejects.toThrow('not found');
  expect(await fileStore.readText(getShownImageUri())).toBe('snapshot');
});
