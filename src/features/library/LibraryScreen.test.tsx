import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';

import { enterText, listCellLabels, openLibrary } from '../../../test/libraryHelpers';
import {
  openTab,
  pressAndroidBack,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';
import { listDocumentPaths, readPersistentState } from '../../../test/storageHelpers';
import { injectWriteFault } from '../../../test/writeFaults';
import { getBoard, listBoards } from '../../storage/boardRepository';
import { listStickers } from '../../storage/stickerRepository';
import type { Storage } from '../../storage/storage';

const stickers = [
  { name: 'Fox', tags: ['Nature'] },
  { name: 'Owl', tags: ['Nature', 'Night'] },
  { name: 'Cake', memo: 'From the night market' },
];
const boards = [
  { title: 'Forest', placements: [{ stickerIndex: 0 }, { stickerIndex: 1 }, { stickerIndex: 2 }] },
  { title: 'Den', placements: [{ stickerIndex: 0 }, { stickerIndex: 0 }] },
];

async function selectStickers(...names: string[]): Promise<void> {
  await pressButton('Select');
  for (const name of names) await pressControl('checkbox', name);
}

async function waitForSnapshots(storage: Storage): Promise<void> {
  await waitFor(async () =>
    expect((await listBoards(storage)).filter((board) => board.isSnapshotStale)).toEqual([]),
  );
}

async function readTags(storage: Storage) {
  return Object.fromEntries((await listStickers(storage)).map(({ name, tags }) => [name, tags]));
}

describe('browsing', () => {
  test('an empty library invites the first capture', async () => {
    await renderApp();

    await openTab('Library');

    expect(await screen.findByText('Capture your first sticker')).toBeOnTheScreen();
  });

  test('an unnamed sticker is labelled with its shop', async () => {
    await openLibrary({ stickers: [{ shop: 'Zine fair' }] });

    expect(listCellLabels()).toEqual(['Untitled sticker, Zine fair']);
  });

  test('an unnamed sticker without a shop is labelled with its date', async () => {
    await openLibrary({ stickers: [{ acquiredOn: '2026-05-01' }] });

    expect(listCellLabels()).toEqual(['Untitled sticker, 1 May 2026']);
  });

  test('search results show the field that matches', async () => {
    await openLibrary({ stickers });

    await enterText('Search stickers', 'night');

    expect(await screen.findByText('Tag: Night')).toBeOnTheScreen();
    expect(screen.getByText('Memo: …night market')).toBeOnTheScreen();
  });

  test('screen readers announce the number of search results', async () => {
    await openLibrary({ stickers });

    await enterText('Search stickers', 'night');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 stickers');
  });

  test('a tag chip filters the grid', async () => {
    await openLibrary({ stickers });

    await pressControl('checkbox', 'Night');

    expect(listCellLabels()).toEqual(['Owl']);
  });

  test('a search without results in a tag can be widened to all stickers', async () => {
    await openLibrary({ stickers });
    await pressControl('checkbox', 'Nature');
    await enterText('Search stickers', 'cake');
    await screen.findByText('No stickers found');

    await pressButton('Search all stickers');

    expect(listCellLabels()).toEqual(['Cake']);
  });

  test('the sort order survives a relaunch', async () => {
    const { services } = await openLibrary({ stickers });
    await pressButton('Sort by: Newest');
    await pressControl('radio', 'Name');

    await relaunchApp(services);
    await openTab('Library');

    expect(await screen.findByRole('button', { name: 'Sort by: Name' })).toBeOnTheScreen();
  });

  test('the free-tier counter opens the Paywall', async () => {
    await openLibrary({ stickers });

    await pressButton(/^3 of 30/);

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});

describe('the ad banner', () => {
  const queryBanner = () => screen.queryByTestId('ad-banner', { includeHiddenElements: true });

  test('is mounted only while the Library tab is open', async () => {
    await openLibrary({ stickers });
    expect(queryBanner()).not.toBeNull();

    await openTab('Boards');

    expect(queryBanner()).toBeNull();
  });

  test('is not mounted for Pro', async () => {
    await openLibrary({ stickers, isPro: true });

    expect(queryBanner()).toBeNull();
  });
});

describe('selecting', () => {
  test('a long press selects the sticker and replaces the tab bar with the toolbar', async () => {
    await openLibrary({ stickers });

    await userEvent.longPress(screen.getByRole('button', { name: 'Fox' }));

    expect(screen.getByRole('checkbox', { name: 'Fox' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Add to board' })).toBeEnabled();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('the back button ends the selection and restores the tab bar', async () => {
    const { services } = await openLibrary({ stickers });
    await selectStickers('Fox');

    await pressAndroidBack(services);

    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
  });

  test('Select all selects only the stickers that the filter shows', async () => {
    await openLibrary({ stickers });
    await pressControl('checkbox', 'Nature');
    await selectStickers();

    await pressButton('Select all');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('selecting one cell renders no other', async () => {
    const { services, stickers: saved } = await openLibrary({ stickers });
    await selectStickers('Owl');
    // A cell resolves its thumbnail's URI once per render.
    const getDocumentUri = jest.spyOn(services.files, 'getDocumentUri');

    await pressControl('checkbox', 'Fox');

    expect(getDocumentUri.mock.calls).toEqual([[saved[0].thumbPath]]);
  });

  test('the selection follows the sticker when a search reuses its cell', async () => {
    await openLibrary({ stickers });
    await selectStickers('Cake');

    await fireEvent.changeText(screen.getByLabelText('Search stickers'), 'fox');

    expect(screen.getByRole('checkbox', { name: 'Fox' })).not.toBeChecked();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});

describe('bulk tag', () => {
  test('adds a typed tag and removes a shared one', async () => {
    const { storage } = await openLibrary({ stickers });
    await selectStickers('Fox', 'Owl');
    await pressButton('Tag');
    await pressControl('checkbox', 'Nature');
    await enterText('New tag', 'To swap');

    await pressButton('Update tags');

    await screen.findByText('Tags updated on 2 stickers');
    expect(await readTags(storage)).toEqual({
      Fox: ['To swap'],
      Owl: ['Night', 'To swap'],
      Cake: [],
    });
  });

  test('keeps the typed tag if the sheet is dismissed and reopened', async () => {
    await openLibrary({ stickers });
    await selectStickers('Fox');
    await pressButton('Tag');
    await enterText('New tag', 'To swap');

    await pressButton('Dismiss');
    await pressButton('Tag');

    expect(await screen.findByLabelText('New tag')).toHaveDisplayValue('To swap');
  });

  test('keeps the typed tag if the write fails', async () => {
    const { services } = await openLibrary({ stickers });
    await selectStickers('Fox');
    await pressButton('Tag');
    await enterText('New tag', 'To swap');
    await injectWriteFault(services, 'failure', 1);

    await pressButton('Add 1 tag');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByLabelText('New tag')).toHaveDisplayValue('To swap');
  });
});

describe('bulk delete', () => {
  test('warns with the number of distinct boards', async () => {
    await openLibrary({ stickers, boards });
    await selectStickers('Fox', 'Owl');

    await pressButton('Delete');

    expect(await screen.findByText(/removed from 2 boards/)).toBeOnTheScreen();
  });

  test('removes placements and files, and refreshes the snapshots', async () => {
    const app = await openLibrary({ stickers, boards });
    const { storage, services } = app;
    const cake = app.stickers[2];
    await waitForSnapshots(storage);
    const oldSnapshotPaths = (await listBoards(storage)).map(({ snapshotPath }) => snapshotPath);
    await selectStickers('Fox', 'Owl');
    await pressButton('Delete');

    await pressButton('Delete 2 stickers');

    await screen.findByText('2 stickers deleted');
    await waitForSnapshots(storage);
    const snapshotPaths = (await listBoards(storage)).map(({ snapshotPath }) => snapshotPath);
    expect(listCellLabels()).toEqual(['Cake']);
    expect((await getBoard(storage, app.boards[0].id))?.placements).toMatchObject([
      { stickerId: cake.id },
    ]);
    expect(snapshotPaths.filter((path) => oldSnapshotPaths.includes(path))).toEqual([]);
    expect(listDocumentPaths(services.files)).toEqual(
      [...snapshotPaths, cake.imagePath, cake.thumbPath].sort(),
    );
  });

  test('changes nothing if the write fails', async () => {
    const { storage, services } = await openLibrary({ stickers, boards });
    await waitForSnapshots(storage);
    await selectStickers('Fox', 'Owl');
    await pressButton('Delete');
    const stateBefore = await readPersistentState(services);
    const commitWriteIndex = 3;
    await injectWriteFault(services, 'failure', commitWriteIndex);

    await pressButton('Delete 2 stickers');

    await screen.findByText('Not enough storage');
    expect(await readPersistentState(services)).toEqual(stateBefore);
    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });

  test('of every sticker shows the empty state and the tab bar', async () => {
    await openLibrary({ stickers });
    await selectStickers();
    await pressButton('Select all');
    await pressButton('Delete');

    await pressButton('Delete 3 stickers');

    expect(await screen.findByText('Capture your first sticker')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
  });
});

describe('Add to board', () => {
  test('can create the board', async () => {
    const { storage } = await openLibrary({ stickers });
    await selectStickers('Fox', 'Owl');
    await pressButton('Add to board');
    await pressButton('New board');

    await pressButton('Create board');

    await screen.findByText(/^2 stickers added to/);
    expect(await listBoards(storage)).toMatchObject([{ placementCount: 2 }]);
  });

  test("after the Paywall, Android's back button closes the sheet before the selection", async () => {
    const { services } = await openLibrary({ stickers, boards: [...boards, { title: 'Third' }] });
    await selectStickers('Fox');
    await pressButton('Add to board');
    await pressButton('New board');
    await pressButton('Close');

    await pressAndroidBack(services);

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  test('says how many stickers fitted on a nearly full board', async () => {
    const placements = range(199).map(() => ({ stickerIndex: 0, scale: 0.1 }));
    await openLibrary({ stickers, boards: [{ title: 'Crowded', placements }] });
    await selectStickers('Fox', 'Owl');
    await pressButton('Add to board');

    await pressButton('Crowded, 199 stickers');

    expect(await screen.findByText(/^1 of 2 added/)).toBeOnTheScreen();
  });
});
