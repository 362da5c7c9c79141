import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildSolidBackground } from '../../../test/builders';
import {
  openBoard,
  performAccessibilityAction,
  readSavedPlacements,
} from '../../../test/editorHelpers';
import { findPlanCard } from '../../../test/paywallHelpers';
import {
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';
import { listBoards } from '../../storage/boardRepository';

function buildBoards(count: number) {
  const background = buildSolidBackground('#FFFFFF');
  return range(count).map((index) => ({ title: `Board ${index + 1}`, background }));
}

describe('a free user with 3 boards', () => {
  test('creating a fourth board opens the Paywall with that reason', async () => {
    await renderApp({ boards: buildBoards(3) });
    await screen.findByRole('button', { name: 'Board 1' });

    await pressButton('New');

    expect(await screen.findByText('You’ve reached 3 free boards')).toBeOnTheScreen();
  });

  test('duplicating into a fourth board opens the Paywall and creates nothing', async () => {
    const { storage } = await renderApp({ boards: buildBoards(3) });

    await pressButton('More for Board 1');
    await pressControl('menuitem', 'Duplicate');

    expect(await screen.findByText('You’ve reached 3 free boards')).toBeOnTheScreen();
    expect(await listBoards(storage)).toHaveLength(3);
  });

  test('a fourth board can be created after buying Pro at the limit', async () => {
    const { storage } = await renderApp({ boards: buildBoards(3) });
    await screen.findByRole('button', { name: 'Board 1' });
    await pressButton('New');
    await pressButton('Subscribe');

    await pressButton('New');
    await pressButton('Create board');

    await waitFor(async () => expect(await listBoards(storage)).toHaveLength(4));
  });
});

describe('a lapsed subscriber with 40 stickers and 5 boards', () => {
  async function launchAfterLapse() {
    const placements = [{ stickerIndex: 39, outlineColor: '#B59BFF', outlineWidth: 11 } as const];
    const boards = [...buildBoards(4), { title: 'Fifth', placements }];
    const app = await renderApp({ isPro: true, stickers: 40, boards });
    app.services.billing.subscription = { isPro: false, expiresAt: null };
    await relaunchApp(app.services);
    await openTab('Settings');
    await findPlanCard('free');
    return app;
  }

  test('keeps the whole collection', async () => {
    await launchAfterLapse();

    expect(await screen.findByText('40 of 30 stickers · 5 of 3 boards')).toBeOnTheScreen();
  });

  test('can edit the fifth board, whose Pro outline stays', async () => {
    const { storage, boards } = await launchAfterLapse();
    await openTab('Boards');
    await openBoard('Fifth');

    await performAccessibilityAction('Sticker 40', 'lock');

    await waitFor(async () =>
      expect(await readSavedPlacements(storage, boards[4].id)).toMatchObject([
        { locked: true, outlineColor: '#B59BFF', outlineWidth: 11 },
      ]),
    );
  });

  test.each([
    ['New', 'You’ve reached 3 free boards'],
    ['Capture a sticker', 'You’ve reached 30 free stickers'],
  ])('gets the Paywall from %s', async (buttonName, reason) => {
    await launchAfterLapse();
    await openTab('Boards');

    await pressButton(buttonName);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });
});
