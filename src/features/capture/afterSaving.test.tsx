import { screen, userEvent } from '@testing-library/react-native';

import {
  buildDiscPhoto,
  createMaskingServices,
  readStickers,
  reviewDiscs,
  saveSticker,
  takePhoto,
} from '../../../test/captureHelpers';
import type { FakeServices } from '../../../test/createFakeServices';
import { getPlacementElement } from '../../../test/editorHelpers';
import { pressAndroidBack, pressButton, renderApp } from '../../../test/renderApp';
import { toCalendarDate } from '../../domain/calendar';

let services: FakeServices;
beforeEach(() => {
  services = createMaskingServices();
});

describe('the batch form', () => {
  async function typeShop() {
    await reviewDiscs(services, 2, { stickers: [{ name: 'Older' }] });
    await pressButton('Save 2 stickers');
    await userEvent.paste(await screen.findByLabelText('Shop'), 'Expo Hall B');
  }

  test('applies its details to the saved stickers only, then shows the Library', async () => {
    await typeShop();
    await pressButton('Add a tag');
    await userEvent.paste(screen.getByLabelText('New tag'), 'Expo');

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Library', selected: true })).toBeOnTheScreen();
    expect(await readStickers(services)).toMatchObject([
      { shop: 'Expo Hall B', tags: ['Expo'] },
      { shop: 'Expo Hall B', tags: ['Expo'] },
      { name: 'Older', shop: '', tags: [] },
    ]);
  });

  test('applies its date', async () => {
    await typeShop();
    await pressButton(/^Acquired/);
    await pressButton('Today');

    await pressButton('Done');

    await screen.findByRole('tab', { name: 'Library', selected: true });
    const acquiredOn = toCalendarDate(new Date());
    expect(await readStickers(services)).toMatchObject([
      { acquiredOn },
      { acquiredOn },
      { acquiredOn: null },
    ]);
  });

  test('asks before Android back discards typed text', async () => {
    await typeShop();

    await pressAndroidBack(services);

    expect(await screen.findByText('Discard these details?')).toBeOnTheScreen();
  });
});

describe('a capture that began in the editor', () => {
  async function captureFromEditor() {
    await renderApp({ stickers: 1, boards: [{ title: 'Trip' }] }, services);
    await pressButton(/^Trip/);
    await pressButton('Add sticker');
    await pressButton('Capture');
    await takePhoto(services, buildDiscPhoto(1));
    await saveSticker(services);
  }

  async function addToTrip() {
    await pressButton('Add to board');
    await pressButton(/^Trip,/);
    await screen.findByText(/added to/i);
  }

  test('returns to the editor from Sticker detail', async () => {
    await captureFromEditor();

    await pressButton('Back');

    expect(await screen.findByTestId('board', { includeHiddenElements: true })).toBeTruthy();
    expect(screen.queryByText('Check the cutout', { includeHiddenElements: true })).toBeNull();
  });

  test('Add to board reaches the open editor as one undo step', async () => {
    await captureFromEditor();
    await addToTrip();
    await pressButton('Back');
    await pressButton('Done');
    expect(getPlacementElement('Untitled sticker')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('A fresh page')).toBeOnTheScreen();
  });

  test("deleting the sticker removes it from the open editor's draft and history", async () => {
    await captureFromEditor();
    await addToTrip();

    await pressButton('Delete this sticker');
    await pressButton('Delete sticker');

    await pressButton('Done');
    expect(screen.getByText('A fresh page')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});
