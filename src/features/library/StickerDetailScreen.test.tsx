import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../test/appState';
import { enterText, openLibrary, openStickerDetail } from '../../../test/libraryHelpers';
import { openTab, pressButton, pressControl, relaunchApp } from '../../../test/renderApp';
import type { CollectionSeed } from '../../../test/seedCollection';
import { listStickers } from '../../storage/stickerRepository';

const FAMILY_EMOJI = '👨‍👩‍👧';

const fox = { name: 'Fox', acquiredOn: '2026-05-02', tags: ['Nature'] };
const owl = { name: 'Owl', shop: 'Forest Café', tags: ['Night'] };

async function openFox(seed: CollectionSeed = {}) {
  const app = await openLibrary({ stickers: [fox, owl], ...seed });
  await openStickerDetail('Fox');
  const readFox = async () =>
    (await listStickers(app.storage)).find(({ id }) => id === app.stickers[0].id);
  return { ...app, readFox };
}

async function openFoxWithFailedEdit() {
  const app = await openFox();
  const database = await app.services.openDatabase();
  const write = jest.spyOn(database, 'runStatement').mockRejectedValue(new Error('disk is full'));
  await enterText('Memo', 'Bought in the rain');
  await screen.findByText('Not enough storage');
  return { ...app, freeStorage: () => write.mockRestore() };
}

async function leaveToLibrary(buttonName = 'Back'): Promise<void> {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Select' });
}

describe('autosave', () => {
  test('text at each length limit, with emoji, quotes, % and newlines, survives a relaunch', async () => {
    const texts = {
      Name: `"It's" 100% ${FAMILY_EMOJI.repeat(48)}`,
      Shop: `'); -- _%\\ ${'店'.repeat(69)}`,
      Memo: `\n“a”\n\n{{b}} ${FAMILY_EMOJI.repeat(487)}\n`,
    };
    const { services } = await openFox();
    for (const [label, text] of Object.entries(texts)) await enterText(label, text);
    await screen.findByText('Saved');

    await relaunchApp(services);
    await openTab('Library');
    await openStickerDetail(texts.Name);

    for (const [label, text] of Object.entries(texts)) {
      expect(screen.getByLabelText(label).props.value).toBe(text);
    }
    expect(screen.getAllByText(/^(60\/60|80\/80|500\/500)$/)).toHaveLength(3);
  });

  test('text past the limit stays in the field, and the part that fits is saved', async () => {
    const { readFox } = await openFox();

    await enterText('Name', 'あ'.repeat(63));

    await screen.findByText('Saved');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('あ'.repeat(63));
    expect(screen.getByText('Only the first 60 characters are saved.')).toBeOnTheScreen();
    expect((await readFox())?.name).toBe('あ'.repeat(60));
  });

  test('leaving saves the edit before the screen closes', async () => {
    const { readFox } = await openFox();
    const backButton = screen.getByRole('button', { name: 'Back' });
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Red fox');

    await fireEvent.press(backButton);

    expect(await screen.findByRole('button', { name: 'Red fox' })).toBeOnTheScreen();
    expect((await readFox())?.name).toBe('Red fox');
  });

  test('backgrounding saves without waiting for the pause', async () => {
    const { readFox } = await openFox();
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Red fox');

    await setAppState('background');

    expect((await readFox())?.name).toBe('Red fox');
  });
});

describe('a failed save', () => {
  test('keeps the typed text, and Retry saves it', async () => {
    const { readFox, freeStorage } = await openFoxWithFailedEdit();
    freeStorage();

    await pressButton('Retry');

    await screen.findByText('Saved');
    expect((await readFox())?.memo).toBe('Bought in the rain');
  });

  test('asks before leaving, and Keep editing keeps the text', async () => {
    await openFoxWithFailedEdit();
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('Bought in the rain');
  });

  test('can be discarded to leave', async () => {
    const { readFox } = await openFoxWithFailedEdit();
    await pressButton('Back');

    await leaveToLibrary('Discard changes');

    expect((await readFox())?.memo).toBe('');
  });
});

describe('fields', () => {
  test('an earlier shop is suggested for the typed text', async () => {
    const { readFox } = await openFox();
    await userEvent.type(screen.getByLabelText('Shop'), 'cafe', { skipBlur: true });

    await pressButton('Use Forest Café');

    await waitFor(async () => expect((await readFox())?.shop).toBe('Forest Café'));
  });

  test('a date is picked from another year and month', async () => {
    const { readFox } = await openFox();
    await pressButton('Acquired, 2 May 2026');
    await pressButton('Previous year');
    await pressButton('Next month');

    await pressControl('radio', '30 June 2025');

    await waitFor(async () => expect((await readFox())?.acquiredOn).toBe('2025-06-30'));
  });

  test('the date can be removed', async () => {
    const { readFox } = await openFox();
    await pressButton(/^Acquired/);

    await pressButton('Remove date');

    await waitFor(async () => expect((await readFox())?.acquiredOn).toBeNull());
  });

  test('a suggested tag replaces a removed one', async () => {
    const { readFox } = await openFox();
    await pressButton('Nature');
    await pressButton('Remove tag Nature');

    await pressButton('Use Night');

    await waitFor(async () => expect((await readFox())?.tags).toEqual(['Night']));
  });

  test('a tag that is typed but not confirmed is saved on leaving', async () => {
    const { readFox } = await openFox();
    await pressButton('Add a tag');
    await enterText('New tag', 'To');
    await enterText('New tag', 'To swap');

    await leaveToLibrary();

    expect((await readFox())?.tags).toEqual(['Nature', 'To swap']);
  });
});

describe('actions', () => {
  const twice = [{ stickerIndex: 0 }, { stickerIndex: 0 }];

  test('sharing sends the stored PNG under a safe form of the name', async () => {
    const { services, stickers } = await openFox();
    const { files, shareSheet } = services;
    await enterText('Name', '../Red fox?');

    await pressButton('Share as PNG');

    await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
    expect(shareSheet.sharedFiles[0]).toEqual({
      uri: expect.stringMatching(/[^.]\/Red-fox\.png$/),
      mimeType: 'image/png',
      bytes: await files.readBytes(files.getDocumentUri(stickers[0].imagePath)),
    });
  });

  test('a board that the sticker is added to appears under Used on', async () => {
    await openFox({ boards: [{ title: 'Forest' }] });
    await pressButton('Add to board');

    await pressButton('Forest, 0 stickers');

    expect(await screen.findByRole('button', { name: 'Open Forest' })).toBeOnTheScreen();
  });

  test('Delete warns with the number of boards', async () => {
    await openFox({ boards: ['Forest', 'Den'].map((title) => ({ title, placements: twice })) });

    await pressButton('Delete this sticker');

    expect(await screen.findByText(/^Fox is on 2 boards/)).toBeOnTheScreen();
  });

  test('deleting returns to the Library', async () => {
    const { readFox } = await openFox();
    await pressButton('Delete this sticker');

    await leaveToLibrary('Delete sticker');

    expect(await readFox()).toBeUndefined();
  });
});
