import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import type { ReactNode } from 'react';

import { buildSolidBackground } from '../../test/builders';
import { createFakeServices } from '../../test/createFakeServices';
import { readPngPixels } from '../../test/renderingHelpers';
import { readSample } from '../../test/samples';
import { seedCollection } from '../../test/seedCollection';
import { ServicesContext } from '../services/useServices';
import { createQueryClient } from './queryClient';
import { useSaveBoardContent } from './useBoardMutations';
import { useBoards } from './useBoards';
import { useRenderGate } from './useRenderGate';
import { useSnapshotRefresh } from './useSnapshotRefresh';
import { StorageContext } from './useStorage';

const RENDER_TIMEOUT = { timeout: 30_000 };

/** Mounts the hook over two red boards. The second contains a sticker. */
async function mountSnapshotRefresh({ isStickerMissing = false } = {}) {
  const services = createFakeServices();
  const { files } = services;
  const background = buildSolidBackground('#FF0000');
  const seed = {
    stickers: 1,
    boards: [
      { title: 'Empty', background },
      { title: 'Daisy', background, placements: [{ stickerIndex: 0 }] },
    ],
  };
  const { storage, boards, stickers } = await seedCollection(services, seed, readSample);
  if (isStickerMissing) await files.deleteFile(files.getDocumentUri(stickers[0].thumbPath));
  const queryClient = createQueryClient();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <StorageContext value={storage}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </StorageContext>
    </ServicesContext>
  );
  const { result } = await renderHook(
    () => {
      useSnapshotRefresh();
      return { boards: useBoards().data, gate: useRenderGate(), save: useSaveBoardContent() };
    },
    { wrapper },
  );
  const listStaleTitles = () =>
    result.current.boards
      ?.filter((board) => board.isSnapshotStale)
      .map(({ title }) => title)
      .sort();
  const waitForStaleTitles = (expectedTitles: string[]) =>
    waitFor(() => expect(listStaleTitles()).toEqual(expectedTitles), RENDER_TIMEOUT);
  const readSnapshot = async (title: string) => {
    const { snapshotPath } = result.current.boards!.find((board) => board.title === title)!;
    return readPngPixels(await files.readBytes(files.getDocumentUri(snapshotPath!)));
  };
  return { result, boards, listStaleTitles, waitForStaleTitles, readSnapshot };
}

test('renders each missing snapshot at 800 px', async () => {
  const { waitForStaleTitles, readSnapshot } = await mountSnapshotRefresh();

  await waitForStaleTitles([]);

  const { width, height, getPixel } = await readSnapshot('Daisy');
  expect([width, height, getPixel(0, 0)]).toEqual([600, 800, [255, 0, 0, 255]]);
  expect(getPixel(300, 400)[1]).toBeGreaterThan(180);
});

test('a snapshot, which the widget shows, has no logo', async () => {
  const { waitForStaleTitles, readSnapshot } = await mountSnapshotRefresh();

  await waitForStaleTitles([]);

  const { data } = await readSnapshot('Empty');
  expect(new Set(data)).toEqual(new Set([255, 0]));
});

test('renders a snapshot again after an edit', async () => {
  const { result, boards, waitForStaleTitles, readSnapshot } = await mountSnapshotRefresh();
  await waitForStaleTitles([]);
  const content = { background: buildSolidBackground('#0000FF'), placements: [] };

  await act(() => result.current.save.mutateAsync({ boardId: boards[0].id, content }));

  await waitFor(
    async () => expect((await readSnapshot('Empty')).getPixel(0, 0)).toEqual([0, 0, 255, 255]),
    RENDER_TIMEOUT,
  );
});

test('waits while the gate is held', async () => {
  const { result, listStaleTitles, waitForStaleTitles } = await mountSnapshotRefresh();
  const releaseGate = result.current.gate.hold();

  await act(() => delay(1000));

  expect(listStaleTitles()).toEqual(['Daisy', 'Empty']);
  releaseGate();
  await waitForStaleTitles([]);
});

test('a board that cannot be rendered does not block the others', async () => {
  const { waitForStaleTitles, readSnapshot } = await mountSnapshotRefresh({
    isStickerMissing: true,
  });

  await waitForStaleTitles(['Daisy']);

  expect((await readSnapshot('Empty')).width).toBe(600);
});
