import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { delay, range } from 'es-toolkit';
import * as ExpoHaptics from 'expo-haptics';

import { setAppState } from '../../../test/appState';
import {
  expectDaisyValue,
  renderEditor,
  fireTouches,
  getPlacementElement,
  openBoard,
  performAccessibilityAction,
  performGesture,
} from '../../../test/editorHelpers';
import { pressButton, renderApp } from '../../../test/renderApp';
import { deleteBoard, listBoards } from '../../storage/boardRepository';

const CENTER = { x: 0.5, y: 0.5 };
const TARGET = { x: 0.7, y: 0.2 };

test('an empty board shows a hint', async () => {
  await renderEditor([]);

  expect(screen.getByText('A fresh page')).toBeOnTheScreen();
});

test('a board that no longer exists says so', async () => {
  const { storage, boards } = await renderApp({ boards: [{ title: 'Spring' }] });
  // Saving the snapshot refreshes the list, which would remove the card.
  await waitFor(async () =>
    expect(await listBoards(storage)).toMatchObject([{ isSnapshotStale: false }]),
  );
  await screen.findByRole('button', { name: 'Spring' });
  await deleteBoard(storage, boards[0].id);

  await pressButton('Spring');

  expect(await screen.findByText('This board is gone')).toBeOnTheScreen();
});

test("VoiceOver's double tap selects a sticker", async () => {
  await renderEditor();

  await fireEvent(getPlacementElement('Daisy'), 'accessibilityTap');

  expect(getPlacementElement('Daisy')).toBeSelected();
});

describe('Add sticker', () => {
  test('adds and selects the sticker that a search found', async () => {
    await renderEditor();
    await pressButton('Add sticker');
    await userEvent.paste(await screen.findByLabelText(/Search/), 'fox');
    await waitFor(() => expect(screen.getAllByTestId('sticker-cell')).toHaveLength(1));

    await userEvent.press(screen.getByTestId('sticker-cell'));
    await pressButton('Done');

    expect(getPlacementElement('Fox')).toBeSelected();
  });

  test('explains that a board with 200 stickers is full', async () => {
    await renderEditor(range(200).map(() => ({ stickerIndex: 0, scale: 0.1 })));
    await pressButton('Add sticker');

    await userEvent.press((await screen.findAllByTestId('sticker-cell'))[0]);

    expect(await screen.findByText(/holds up to 200 stickers/)).toBeOnTheScreen();
  });
});

describe('gestures', () => {
  test('a drag changes the draft only when it ends', async () => {
    await renderEditor();
    await fireTouches('Down', [CENTER]);
    await fireTouches('Move', [TARGET]);
    expectDaisyValue(/^50% across, 50% down/);

    await fireTouches('Up', [TARGET]);

    expectDaisyValue(/^70% across, 20% down/);
  });

  test('a cancelled drag changes nothing', async () => {
    await renderEditor();
    await fireTouches('Down', [CENTER]);
    await fireTouches('Move', [TARGET]);

    await fireTouches('Cancel', [TARGET]);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a cancelled pinch returns to the previous zoom', async () => {
    await renderEditor([]);
    const endPoints = [0.1, 0.9].map((y) => ({ x: 0.5, y }));
    await fireTouches(
      'Down',
      [0.3, 0.7].map((y) => ({ x: 0.5, y })),
    );
    await fireTouches('Move', endPoints);
    await screen.findByRole('button', { name: /^Zoom 200%/ });

    await fireTouches('Cancel', endPoints);

    expect(await screen.findByRole('button', { name: /^Zoom 100%/ })).toBeOnTheScreen();
  });

  test('reaching a centre line gives a haptic', async () => {
    await renderEditor();
    await fireTouches('Down', [CENTER]);
    await fireTouches('Move', [TARGET]);
    const playSelectionHaptic = jest.spyOn(ExpoHaptics, 'selectionAsync').mockClear();

    await fireTouches('Move', [{ ...TARGET, x: 0.505 }]);

    expect(playSelectionHaptic).toHaveBeenCalledTimes(1);
  });

  test('Unlock on the lock toast selects the sticker', async () => {
    await renderEditor([{ stickerIndex: 0, locked: true }]);
    await performGesture([CENTER]);

    await pressButton('Unlock');

    expect(getPlacementElement('Daisy')).toBeSelected();
  });
});

describe('saving', () => {
  test('an edit followed at once by Back is there on reopening', async () => {
    await renderEditor();
    await performGesture([CENTER], [TARGET]);

    await pressButton('Back');
    await openBoard('Spring');

    expectDaisyValue(/^70% across, 20% down/);
  });

  test('Export saves at once', async () => {
    const { readPlacements } = await renderEditor();
    await performGesture([CENTER], [TARGET]);

    await pressButton('Export');

    await screen.findByRole('heading', { name: 'Export' });
    expect((await readPlacements())[0].x).toBeCloseTo(0.7);
  });

  test('waits while a finger is down', async () => {
    const { readPlacements } = await renderEditor();
    await fireTouches('Down', [{ x: 0.1, y: 0.9 }]);

    await performAccessibilityAction('Daisy', 'moveRight');
    await act(() => delay(1000));

    expect(await readPlacements()).toMatchObject([{ x: 0.5 }]);
  });

  test('moving to the background saves at once', async () => {
    const { readPlacements } = await renderEditor();
    await performGesture([CENTER], [TARGET]);

    await setAppState('background');

    expect(await readPlacements()).toMatchObject([{ x: expect.closeTo(0.7) }]);
  });

  test('a failed save shows "Not enough storage" and returns to the saved state', async () => {
    const { services } = await renderEditor();
    const database = await services.openDatabase();
    jest.spyOn(database, 'runStatement').mockRejectedValue(new Error('database or disk is full'));

    await performGesture([CENTER], [TARGET]);

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByText('Last change undone')).toBeOnTheScreen();
    expectDaisyValue(/^50% across, 50% down/);
  });
});

test("Android's back button clears the selection before it leaves", async () => {
  const { services } = await renderEditor();
  await performGesture([CENTER]);

  await act(async () => expect(services.backButton.pressButton()).toBe(true));

  expect(getPlacementElement('Daisy')).not.toBeSelected();
  expect(services.backButton.pressButton()).toBe(false);
});

test('leaving the editor clears its history', async () => {
  await renderEditor();
  await performAccessibilityAction('Daisy', 'moveRight');

  await pressButton('Back');
  await openBoard('Spring');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('the zoom label toggles from fit to 2×', async () => {
  await renderEditor();

  await pressButton('Zoom 100%, zoom in');

  expect(await screen.findByRole('button', { name: 'Zoom 200%, fit to screen' })).toBeOnTheScreen();
});

test('Auto-arrange is one undo step', async () => {
  await renderEditor([{ stickerIndex: 0 }, { stickerIndex: 1 }]);
  await pressButton('Auto-arrange');
  expect(getPlacementElement('Daisy')).not.toHaveAccessibilityValue({ text: /rotated 0°/ });

  await pressButton('Undo');

  expectDaisyValue(/^50% across, 50% down, size 100%, rotated 0°/);
});

test('each tap on Auto-arrange gives another layout', async () => {
  await renderEditor([{ stickerIndex: 0 }, { stickerIndex: 1 }]);
  const readLayout = () =>
    ['Daisy', 'Fox'].map((name) => getPlacementElement(name).props.style as object);
  await pressButton('Auto-arrange');
  const firstLayout = readLayout();

  await pressButton('Auto-arrange');

  expect(readLayout()).not.toEqual(firstLayout);
});
