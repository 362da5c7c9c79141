import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDiscPhoto,
  createMaskingServices,
  openCapture,
  takePhoto,
} from '../../../test/captureHelpers';
import type { FakeServices } from '../../../test/createFakeServices';
import {
  openBoard,
  performAccessibilityAction,
  readSavedPlacements,
} from '../../../test/editorHelpers';
import {
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';
import type { CollectionSeed } from '../../../test/seedCollection';
import { getBoard } from '../../storage/boardRepository';

const SEED: CollectionSeed = {
  stickers: [{ name: 'Daisy' }],
  boards: [{ title: 'Spring', placements: [{ stickerIndex: 0 }] }, { title: 'Summer' }],
};

function deliverUrl({ links }: FakeServices, url: string): Promise<void> {
  return act(async () => links.deliverUrl(url));
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function launchWithWidget() {
  const app = await renderApp(SEED);
  await openTab('Settings');
  await pressButton('Widget, Not set');
  await pressControl('radio', /^Spring/);
  await waitFor(() => expect(app.services.widget.content).toMatchObject({ kind: 'board' }));
  await pressButton('Back');
  await openTab('Boards');
  return app;
}

describe('content', () => {
  test('is written again at launch', async () => {
    const { services, storage, boards } = await launchWithWidget();
    const { snapshotPath } = (await getBoard(storage, boards[0].id))!;
    services.widget.content = null;

    await relaunchApp(services);

    await waitFor(() =>
      expect(services.widget.content).toEqual({
        kind: 'board',
        boardId: boards[0].id,
        title: 'Spring',
        snapshotUri: services.files.getDocumentUri(snapshotPath!),
      }),
    );
  });

  test('follows an edit of its board', async () => {
    const { services } = await launchWithWidget();
    const previousContent = services.widget.content;
    await openBoard('Spring');

    await performAccessibilityAction('Daisy', 'moveRight');

    await waitFor(() => expect(services.widget.content).not.toEqual(previousContent));
    expect(services.widget.content).toMatchObject({ kind: 'board', title: 'Spring' });
  });

  test('follows the deletion of a sticker on its board', async () => {
    const { services } = await launchWithWidget();
    const previousContent = services.widget.content;
    await openTab('Library');
    await pressButton('Daisy');

    await pressButton(/^Delete/);
    await screen.findByText('Delete this sticker?');
    await pressButton('Delete sticker');

    await waitFor(() => expect(services.widget.content).not.toEqual(previousContent));
    expect(services.widget.content).toMatchObject({ kind: 'board', title: 'Spring' });
  });

  test('follows a rename of its board', async () => {
    const { services } = await launchWithWidget();
    await pressButton('More for Spring');
    await pressControl('menuitem', 'Rename');

    await fireEvent.changeText(await screen.findByDisplayValue('Spring'), 'Blossom');
    await pressButton('Save');

    await waitFor(() => expect(services.widget.content).toMatchObject({ title: 'Blossom' }));
  });

  test('follows the language while no board is chosen', async () => {
    const { services } = await renderApp();
    await openTab('Settings');
    await pressButton(/^Language/);

    await pressControl('radio', '日本語');

    await waitFor(() =>
      expect(services.widget.content).toEqual({ kind: 'unset', message: 'ボードを選ぶ' }),
    );
  });
});

describe('links', () => {
  test('a board link opens the editor from a cold start', async () => {
    const { services, boards } = await renderApp(SEED);
    services.links.initialUrl = `stickerboard://board/${boards[1].id}`;

    await relaunchApp(services);

    expect(await findHeading('Summer')).toBeOnTheScreen();
  });

  test('the widget link opens Widget setup, and Back returns to the same tab', async () => {
    const { services } = await renderApp();
    await openTab('Settings');

    await deliverUrl(services, 'stickerboard://widget');
    await findHeading('Board to show');
    await pressButton('Back');

    expect(await findHeading('Settings')).toBeOnTheScreen();
  });

  test('a link to a deleted board explains and opens Widget setup', async () => {
    const { services, boards } = await renderApp(SEED);
    await pressButton('More for Spring');
    await pressControl('menuitem', 'Delete');
    await pressButton('Delete board');

    await deliverUrl(services, `stickerboard://board/${boards[0].id}`);

    expect(await findHeading('Board to show')).toBeOnTheScreen();
    expect(await screen.findByText('That board was deleted. Choose another.')).toBeOnTheScreen();
  });

  test('a link to another board replaces the open editor and saves its pending edit', async () => {
    const { services, storage, boards } = await renderApp(SEED);
    await openBoard('Spring');
    await performAccessibilityAction('Daisy', 'lock');

    await deliverUrl(services, `stickerboard://board/${boards[1].id}`);

    await findHeading('Summer');
    expect(screen.getAllByTestId('board', { includeHiddenElements: true })).toHaveLength(1);
    expect(await readSavedPlacements(storage, boards[0].id)).toMatchObject([{ locked: true }]);
  });

  test('a link to the open board keeps its undo history', async () => {
    const { services, boards } = await renderApp(SEED);
    await openBoard('Spring');
    await performAccessibilityAction('Daisy', 'moveRight');

    await deliverUrl(services, `stickerboard://board/${boards[0].id}`);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  test('a cutout review is still open after leaving the linked board', async () => {
    const { services, boards } = await renderApp(SEED, createMaskingServices());
    await openCapture();
    await takePhoto(services, buildDiscPhoto(1));
    await screen.findByRole('button', { name: 'Save sticker' });

    await deliverUrl(services, `stickerboard://board/${boards[1].id}`);
    await findHeading('Summer');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Save sticker' })).toBeOnTheScreen();
  });
});
