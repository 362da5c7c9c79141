import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { intersection, range } from 'es-toolkit';

import { enterText, listCellLabels, openLibrary } from '../../../test/libraryHelpers';
import { pressAndroidBack, pressButton, pressControl } from '../../../test/renderApp';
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

  async function deleteFoxAndOwl() {
    const app = await openLibrary({ stickers, boards });
    const listSnapshotPaths = async () => {
      await waitForSnapshots(app.storage);
      return (await listBoards(app.storage)).map(({ snapshotPath }) => snapshotPath);
    };
    const oldSnapshotPaths = await listSnapshotPaths();
    await selectStickers('Fox', 'Owl');
    await pressButton('Delete');
    await pressButton('Delete 2 stickers');
    await screen.findByText('2 stickers deleted');
    return { ...app, oldSnapshotPaths, snapshotPaths: await listSnapshotPaths() };
  }

  test('removes the cells', async () => {
    await deleteFoxAndOwl();

    expect(listCellLabels()).toEqual(['Cake']);
  });

  test('removes the placements', async () => {
    const app = await deleteFoxAndOwl();

    expect((await getBoard(app.storage, app.boards[0].id))?.placements).toMatchObject([
      { stickerId: app.stickers[2].id },
    ]);
  });

  test('removes the files', async () => {
    const { services, snapshotPaths, stickers: saved } = await deleteFoxAndOwl();

    expect(listDocumentPaths(services.files)).toEqual(
      [...snapshotPaths, saved[2].imagePath, saved[2].thumbPath].sort(),
    );
  });

  test('refreshes the snapshots', async () => {
    const { snapshotPaths, oldSnapshotPaths } = await deleteFoxAndOwl();

    expect(intersection(snapshotPaths, oldSnapshotPaths)).toEqual([]);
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
