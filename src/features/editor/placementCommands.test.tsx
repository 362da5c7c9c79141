import { screen } from '@testing-library/react-native';

import {
  expectDaisyValue,
  getPlacementElement,
  performAccessibilityAction,
  renderEditor,
} from '../../../test/editorHelpers';
import { pressButton } from '../../../test/renderApp';

const FOX_ABOVE_DAISY = [
  { id: 'daisy', stickerIndex: 0 },
  { id: 'fox', stickerIndex: 1 },
];

describe.each([
  ['Forward', 'bringForward', 'Daisy', ['fox', 'daisy']],
  ['Backward', 'sendBackward', 'Fox', ['fox', 'daisy']],
  ['Delete', 'delete', 'Fox', ['daisy']],
])('%s', (buttonName, actionName, stickerName, expectedIds) => {
  const expectedPlacements = expectedIds.map((id) => ({ id }));

  test('works from the toolbar', async () => {
    const { readPlacements } = await renderEditor(FOX_ABOVE_DAISY);
    await performAccessibilityAction(stickerName, 'activate');

    await pressButton(buttonName);

    await screen.findByText('Saved');
    expect(await readPlacements()).toMatchObject(expectedPlacements);
  });

  test('works as an accessibility action', async () => {
    const { readPlacements } = await renderEditor(FOX_ABOVE_DAISY);

    await performAccessibilityAction(stickerName, actionName);

    await screen.findByText('Saved');
    expect(await readPlacements()).toMatchObject(expectedPlacements);
  });
});

test('a sticker keeps its z when the one that it passed is deleted', async () => {
  const { readPlacements } = await renderEditor(FOX_ABOVE_DAISY);
  await performAccessibilityAction('Daisy', 'bringForward');

  await performAccessibilityAction('Fox', 'delete');

  await screen.findByText('Saved');
  expect(await readPlacements()).toMatchObject([{ id: 'daisy', z: 1 }]);
});

test('Lock on the toolbar locks the selected sticker', async () => {
  await renderEditor();
  await performAccessibilityAction('Daisy', 'activate');

  await pressButton('Lock');

  expect(getPlacementElement('Daisy, locked')).toBeOnTheScreen();
});

test('Redo repeats an undone edit', async () => {
  await renderEditor();
  await performAccessibilityAction('Daisy', 'moveRight');
  await pressButton('Undo');

  await pressButton('Redo');

  expectDaisyValue(/^55% across/);
});

test.each([
  [
    ['moveLeft', 'moveDown', 'rotateRight', 'enlarge'],
    /^45% across, 55% down, size 120%, rotated 15°$/,
  ],
  [
    ['moveRight', 'moveUp', 'rotateLeft', 'shrink'],
    /^55% across, 45% down, size 83%, rotated -15°$/,
  ],
])('the accessibility actions %p transform a sticker', async (actionNames, expectedValue) => {
  await renderEditor();

  for (const actionName of actionNames) await performAccessibilityAction('Daisy', actionName);

  expectDaisyValue(expectedValue);
});

test('a locked sticker has only the accessibility actions Select and Unlock', async () => {
  await renderEditor();

  await performAccessibilityAction('Daisy', 'lock');

  expect(getPlacementElement('Daisy, locked').props.accessibilityActions).toEqual([
    { name: 'activate', label: 'Select' },
    { name: 'unlock', label: 'Unlock' },
  ]);
});

test('the Unlock action unlocks a sticker', async () => {
  await renderEditor([{ stickerIndex: 0, locked: true }]);

  await performAccessibilityAction('Daisy, locked', 'unlock');

  expect(getPlacementElement('Daisy')).toBeOnTheScreen();
});
