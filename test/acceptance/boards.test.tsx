import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { listBoards } from '../../src/storage/boardRepository';
import type { Storage } from '../../src/storage/storage';
import { createFakeServices } from '../createFakeServices';
import { pressButton, pressControl, renderApp } from '../renderApp';

const ONE_BOARD = { boards: [{ title: 'Trip' }] };

async function readTitles(storage: Storage) {
  return (await listBoards(storage)).map(({ title }) => title);
}

async function chooseMenuItem(boardTitle: string, itemName: string) {
  await userEvent.longPress(await screen.findByRole('button', { name: boardTitle }));
  await pressControl('menuitem', itemName);
}

test('acceptance check 1: a fresh offline install shows the empty state and creates a board', async () => {
  const services = createFakeServices();
  services.billing.connection = 'offline';
  const { storage } = await renderApp({}, services);
  expect(await screen.findByText('No boards yet')).toBeOnTheScreen();

  await pressButton('Create a board');
  await fireEvent.changeText(await screen.findByLabelText('Board title'), ' Laptop lid ');
  await pressControl('radio', 'Story, 9:16');
  await pressButton('Create board');

  expect(await screen.findByRole('button', { name: 'Add sticker' })).toBeOnTheScreen();
  expect(await listBoards(storage)).toMatchObject([{ title: 'Laptop lid', aspect: '9:16' }]);
});

test('a double tap on Create board creates one board', async () => {
  const { storage } = await renderApp();
  await pressButton('New');
  const createButton = await screen.findByRole('button', { name: 'Create board' });

  await fireEvent.press(createButton);
  await fireEvent.press(createButton);

  await screen.findByRole('button', { name: 'Add sticker' });
  expect(await readTitles(storage)).toEqual(['Board 1']);
});

test.each([
  ['a blank title', '   '],
  ['a title of 41 characters', '猫'.repeat(41)],
])('%s cannot be submitted', async (_description, title) => {
  await renderApp();
  await pressButton('New');

  await fireEvent.changeText(await screen.findByLabelText('Board title'), title);

  expect(screen.getByRole('button', { name: 'Create board' })).toBeDisabled();
});

test("Android's back button closes the sheet", async () => {
  const { services } = await renderApp();
  await pressButton('New');
  await screen.findByLabelText('Board title');

  await waitFor(() => expect(services.backButton.pressButton()).toBe(true));

  await waitFor(() => expect(screen.queryByLabelText('Board title')).toBeNull());
});

test("a board's card shows its snapshot", async () => {
  await renderApp(ONE_BOARD);
  const card = await screen.findByRole('button', { name: 'Trip' });

  const findSnapshots = () =>
    card.queryAll(({ props }) => JSON.stringify(props.source ?? '').includes('/snapshots/'));

  await waitFor(() => expect(findSnapshots()).toHaveLength(1));
});

test('a renamed board shows its new title', async () => {
  await renderApp(ONE_BOARD);
  await chooseMenuItem('Trip', 'Rename');

  await fireEvent.changeText(await screen.findByLabelText('Board title'), 'Kyoto');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Kyoto' })).toBeOnTheScreen();
});

test("a duplicate's title is shortened to fit its suffix", async () => {
  await renderApp({ boards: [{ title: 'a'.repeat(40) }] });

  await chooseMenuItem('a'.repeat(40), 'Duplicate');

  expect(await screen.findByRole('button', { name: `${'a'.repeat(35)} copy` })).toBeOnTheScreen();
});

test('confirming the deletion removes the board', async () => {
  const { storage } = await renderApp(ONE_BOARD);
  await chooseMenuItem('Trip', 'Delete');

  await pressButton('Delete board');

  await screen.findByText('No boards yet');
  expect(await readTitles(storage)).toEqual([]);
});

test('declining the deletion keeps the board', async () => {
  const { storage } = await renderApp(ONE_BOARD);
  await chooseMenuItem('Trip', 'Delete');

  await pressButton('Keep it');

  expect(await readTitles(storage)).toEqual(['Trip']);
});

describe('on full storage', () => {
  async function renderOnFullStorage() {
    const { services } = await renderApp(ONE_BOARD);
    const database = await services.openDatabase();
    jest.spyOn(database, 'runStatement').mockRejectedValue(new Error('database or disk is full'));
  }

  test.each([
    ['Rename', 'Save'],
    ['Delete', 'Delete board'],
  ])('%s shows "Not enough storage"', async (menuItem, confirmButton) => {
    await renderOnFullStorage();
    await chooseMenuItem('Trip', menuItem);

    await pressButton(confirmButton);

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });

  test('Duplicate shows "Not enough storage"', async () => {
    await renderOnFullStorage();

    await chooseMenuItem('Trip', 'Duplicate');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });

  test('Create board hides the keyboard, which would cover the message', async () => {
    await renderOnFullStorage();
    await pressButton('New');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Create board');

    await screen.findByText('Not enough storage');
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
