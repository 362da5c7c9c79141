import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getBoard, listBoards } from '../../src/storage/boardRepository';
import { buildSolidBackground } from '../builders';
import { openBoard, performAccessibilityAction } from '../editorHelpers';
import { pressButton, pressControl, renderApp } from '../renderApp';
import { readPngPixels } from '../renderingHelpers';
import type { BoardSeed } from '../seedCollection';

const PRO_OUTLINE = { outlineColor: '#F0433A', outlineWidth: 11 } as const;
const PRO_PATTERN = {
  kind: 'pattern',
  color: '#FFC9D9',
  patternId: 'gingham',
  photoPath: null,
} as const;

/** Launches a free user's app that has a board with Pro styles. */
async function renderLapsedApp(background: BoardSeed['background'] = PRO_PATTERN) {
  const { services, storage } = await renderApp({
    stickers: [{ name: 'Daisy' }],
    boards: [{ title: 'Trip', background, placements: [{ stickerIndex: 0, ...PRO_OUTLINE }] }],
  });
  const readNewestBoard = async () => getBoard(storage, (await listBoards(storage))[0].id);
  return { services, readNewestBoard };
}

test('Pro styles survive a move', async () => {
  const { readNewestBoard } = await renderLapsedApp();
  await openBoard('Trip');

  await performAccessibilityAction('Daisy', 'moveRight');

  await screen.findByText('Saved');
  expect(await readNewestBoard()).toMatchObject({
    background: PRO_PATTERN,
    placements: [{ ...PRO_OUTLINE, x: 0.55 }],
  });
});

test('undo brings a deleted sticker back with its Pro outline', async () => {
  const { readNewestBoard } = await renderLapsedApp();
  await openBoard('Trip');
  await performAccessibilityAction('Daisy', 'delete');
  await screen.findByText('Saved');

  await pressButton('Undo');

  await screen.findByText('Saved');
  expect(await readNewestBoard()).toMatchObject({ placements: [PRO_OUTLINE] });
});

test('a duplicate keeps the Pro styles', async () => {
  const { readNewestBoard } = await renderLapsedApp();
  await userEvent.longPress(await screen.findByRole('button', { name: 'Trip' }));

  await pressControl('menuitem', 'Duplicate');

  await screen.findByRole('button', { name: 'Trip copy' });
  expect(await readNewestBoard()).toMatchObject({
    title: 'Trip copy',
    background: PRO_PATTERN,
    placements: [PRO_OUTLINE],
  });
});

test('an export has the Pro outline', async () => {
  const { services } = await renderLapsedApp(buildSolidBackground('#000000'));
  await openBoard('Trip');
  await pressButton('Export');

  await pressButton('Save to Photos');

  await waitFor(() => expect(services.photoLibrary.savedPhotos).toHaveLength(1));
  const { getPixel } = readPngPixels(services.photoLibrary.savedPhotos[0]);
  const centerRow = Array.from({ length: 1536 }, (_, x) => getPixel(x, 1024));
  expect(centerRow).toContainEqual([0xf0, 0x43, 0x3a, 0xff]);
});
