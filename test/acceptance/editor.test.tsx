import { screen } from '@testing-library/react-native';

import {
  getPlacementElement,
  openBoard,
  performGesture,
  readSavedPlacements,
} from '../editorHelpers';
import { pressButton, relaunchApp, renderApp } from '../renderApp';

const CENTER = { x: 0.5, y: 0.5 };

async function openBoardWithDaisy(placement: { rotation?: number; locked?: boolean }) {
  const app = await renderApp({
    stickers: [{ name: 'Daisy' }],
    boards: [{ title: 'Spring', placements: [{ stickerIndex: 0, ...placement }] }],
  });
  await openBoard('Spring');
  return app;
}

/** Selects the centred sticker and turns it a quarter clockwise with two fingers. */
async function rotateDaisy(): Promise<void> {
  await performGesture([CENTER]);
  // prettier-ignore
  await performGesture(
    [{ x: 0.42, y: 0.5 }, { x: 0.58, y: 0.5 }],
    [{ x: 0.5, y: 0.44 }, { x: 0.5, y: 0.56 }],
  );
}

test('acceptance check 4: Undo returns a rotated sticker to its prior angle', async () => {
  await openBoardWithDaisy({ rotation: 10 });
  await rotateDaisy();
  expect(getPlacementElement('Daisy')).toHaveAccessibilityValue({ text: /rotated 100°/ });

  await pressButton('Undo');

  expect(getPlacementElement('Daisy')).toHaveAccessibilityValue({ text: /rotated 10°/ });
});

test('acceptance check 4: the last saved state is shown after a force-quit', async () => {
  const { services } = await openBoardWithDaisy({ rotation: 10 });
  await rotateDaisy();
  await screen.findByText('Saved');

  await relaunchApp(services);
  await openBoard('Spring');

  expect(getPlacementElement('Daisy')).toHaveAccessibilityValue({ text: /rotated 100°/ });
});

test('acceptance check 5: dragging a locked sticker shows the lock toast and moves nothing', async () => {
  const { storage, boards } = await openBoardWithDaisy({ locked: true });

  await performGesture([CENTER], [{ x: 0.8, y: 0.8 }]);

  expect(screen.getByText('Daisy is locked')).toBeOnTheScreen();
  await screen.findByText('Saved');
  expect(await readSavedPlacements(storage, boards[0].id)).toMatchObject([{ x: 0.5, y: 0.5 }]);
});
