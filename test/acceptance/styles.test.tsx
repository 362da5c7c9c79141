import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Placement } from '../../src/domain/placement';
import { getBoard } from '../../src/storage/boardRepository';
import { openBoard, performAccessibilityAction, readSavedPlacements } from '../editorHelpers';
import { pressButton, pressControl, relaunchApp, renderApp } from '../renderApp';
import { readSample } from '../samples';

// The filter previews take seconds each on CanvasKit's CPU backend.
jest.setTimeout(300_000);

async function openEditor({
  isPro,
  placement,
}: { isPro?: boolean; placement?: Partial<Placement> } = {}) {
  const { services, storage, boards } = await renderApp({
    isPro,
    stickers: [{ name: 'Daisy' }],
    boards: [{ title: 'Trip', placements: [{ stickerIndex: 0, ...placement }] }],
  });
  await openBoard('Trip');
  return {
    services,
    readPlacement: async () => (await readSavedPlacements(storage, boards[0].id))[0],
    readBackground: async () => (await getBoard(storage, boards[0].id))!.background,
  };
}

async function openStyleSheet() {
  await performAccessibilityAction('Daisy', 'activate');
  await pressButton('Style');
}

test('acceptance check 6: Neon with a white 4 pt outline persists after reopening', async () => {
  const { services } = await openEditor();
  await openStyleSheet();

  await pressControl('radio', 'Neon');
  await pressControl('radio', 'White');
  await pressControl('radio', 'Thin');
  await pressButton('Done');
  await pressButton('Back');
  await relaunchApp(services);
  await openBoard('Trip');
  await openStyleSheet();

  expect(await screen.findByRole('radio', { name: 'Neon' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'White' })).toBeChecked();
  expect(screen.getByText('4 pt')).toBeOnTheScreen();
});

test('a drag of the thickness slider is one undo step', async () => {
  await openEditor({ isPro: true, placement: { outlineColor: '#FFFFFF', outlineWidth: 4 } });
  await openStyleSheet();
  const slider = await screen.findByLabelText('Custom thickness');

  await fireEvent(slider, 'slidingStart', 4);
  for (const width of [5, 7, 9.5]) await fireEvent(slider, 'valueChange', width);
  await fireEvent(slider, 'slidingComplete', 9.5);
  await screen.findByText('9.5 pt');
  await pressButton('Done');
  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('the thickness slider reaches 12 pt', async () => {
  await openEditor({ isPro: true });

  await openStyleSheet();

  expect(await screen.findByLabelText('Custom thickness')).toHaveProp('maximumValue', 12);
});

test.each([
  ['radio', 'Red, Pro'],
  ['button', 'Custom thickness, Pro'],
])('the locked %s "%s" opens the Paywall', async (role, name) => {
  await openEditor();
  await openStyleSheet();

  await pressControl(role, name);

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('a Pro outline survives a lapse when the filter changes', async () => {
  const { readPlacement } = await openEditor({
    placement: { outlineColor: '#F0433A', outlineWidth: 11 },
  });
  await openStyleSheet();

  await pressControl('radio', 'Pastel');

  await waitFor(async () =>
    expect(await readPlacement()).toMatchObject({
      filter: 'pastel',
      outlineColor: '#F0433A',
      outlineWidth: 11,
    }),
  );
});

function listFreeOptions(): string[] {
  const labels = screen.getAllByRole('radio').map(({ props }) => String(props.accessibilityLabel));
  return labels.filter((label) => !label.endsWith(', Pro'));
}

test('every filter, three outline colours and two thicknesses are free', async () => {
  await openEditor();

  await openStyleSheet();

  await screen.findByRole('radio', { name: 'Neon' });
  expect(listFreeOptions()).toEqual([
    ...['None', 'Sparkle', 'Retro', 'Pastel', 'Neon', 'Puffy', 'Wappen'],
    ...['No outline', 'White', 'Black', 'Pink', 'Thin', 'Thick'],
  ]);
});

test('four patterns and every tint are free', async () => {
  await openEditor();

  await pressButton('Background');

  await screen.findByRole('radio', { name: 'Dots' });
  expect(listFreeOptions()).toEqual([
    ...['Colour', 'Pattern', 'Dots', 'Stripes', 'Gradient', 'Grid paper'],
    ...['Cream', 'Pink', 'Butter', 'Mint', 'Sky', 'Navy'],
  ]);
});

test('after a purchase the background sheet is still open and the pattern is unlocked', async () => {
  const { readBackground } = await openEditor();
  await pressButton('Background');

  await pressControl('radio', 'Gingham, Pro');
  await pressButton('Subscribe');
  await pressControl('radio', 'Gingham');

  await waitFor(async () => expect((await readBackground()).patternId).toBe('gingham'));
});

test('a free user who chooses a photo background gets the Paywall', async () => {
  await openEditor();
  await pressButton('Background');

  await pressControl('radio', 'Photo, Pro');
  await pressButton('Unlock with Pro');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

describe('a background photo', () => {
  async function choosePhoto(bytes: Uint8Array) {
    const editor = await openEditor({ isPro: true });
    await editor.services.files.writeFile('file:///picked.jpg', bytes);
    editor.services.photoPicker.result = { status: 'picked', uris: ['file:///picked.jpg'] };
    await pressButton('Background');
    await pressControl('radio', 'Photo');
    await pressButton('Choose a photo');
    return editor;
  }

  test("is copied into the app's storage", async () => {
    const { services, readBackground } = await choosePhoto(readSample('photos/desk-empty.jpg'));

    await waitFor(async () => expect((await readBackground()).kind).toBe('photo'));

    const photoUri = services.files.getDocumentUri((await readBackground()).photoPath!);
    expect(await services.files.getFileSize(photoUri)).toBeGreaterThan(0);
  });

  test('that is not an image gets a message and changes nothing', async () => {
    const { readBackground } = await choosePhoto(new Uint8Array([1, 2, 3]));

    expect(await screen.findByText('This photo can’t be read')).toBeOnTheScreen();
    expect((await readBackground()).kind).toBe('pattern');
  });
});
