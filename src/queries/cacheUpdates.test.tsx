import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { openPopulatedApp } from '../../test/backupHelpers';
import { buildCutout } from '../../test/storageHelpers';
import { listStickers } from '../storage/stickerRepository';
import { createQueryClient } from './queryClient';
import { useDeleteBoard } from './useBoardMutations';
import { useBoards } from './useBoards';
import { useSaveEntitlement } from './useEntitlement';
import { useIsPro } from './useIsPro';
import { useSettings, useUpdateSettings } from './useSettings';
import {
  useCreateStickers,
  useDeleteStickers,
  useUpdateStickerDetails,
} from './useStickerMutations';
import { useStickers } from './useStickers';
import { StorageContext } from './useStorage';

function useCollection() {
  return {
    stickers: useStickers().data!,
    boards: useBoards().data!,
    settings: useSettings(),
    isPro: useIsPro(),
    createStickers: useCreateStickers().mutateAsync,
    updateDetails: useUpdateStickerDetails().mutateAsync,
    deleteStickers: useDeleteStickers().mutateAsync,
    deleteBoard: useDeleteBoard().mutateAsync,
    updateSettings: useUpdateSettings().mutateAsync,
    saveEntitlement: useSaveEntitlement().mutateAsync,
  };
}

async function renderCollection() {
  const app = await openPopulatedApp();
  const queryClient = createQueryClient();
  const { result } = await renderHook(useCollection, {
    wrapper: ({ children }) => (
      <StorageContext value={app.storage}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </StorageContext>
    ),
  });
  await waitFor(() => expect(result.current.boards).toHaveLength(2));
  return { ...app, result };
}

test('created stickers are cached in the order of the database', async () => {
  const { result, storage } = await renderCollection();
  const newSticker = { cutout: buildCutout(), source: 'photo' } as const;

  await act(() => result.current.createStickers([newSticker, newSticker]));

  const expectedStickers = await listStickers(storage);
  await waitFor(() => expect(result.current.stickers).toEqual(expectedStickers));
});

test('an insertion keeps the object identity of the other stickers', async () => {
  const { result } = await renderCollection();
  const [newest] = result.current.stickers;

  await act(() => result.current.createStickers([{ cutout: buildCutout(), source: 'photo' }]));

  await waitFor(() => expect(result.current.stickers[1]).toBe(newest));
});

test('an update replaces only the changed sticker', async () => {
  const { result } = await renderCollection();
  const [changed, untouched] = result.current.stickers;

  await act(() =>
    result.current.updateDetails({ stickerIds: [changed.id], changes: { name: 'Fox' } }),
  );

  await waitFor(() => expect(result.current.stickers[0].name).toBe('Fox'));
  expect(result.current.stickers[1]).toBe(untouched);
});

test('deleting a sticker updates the stickers and the boards', async () => {
  const { result, stickers } = await renderCollection();

  await act(() => result.current.deleteStickers([stickers[0].id]));

  await waitFor(() => expect(result.current.stickers).toEqual([stickers[1]]));
  expect(result.current.boards).toMatchObject([{ placementCount: 0 }, { placementCount: 1 }]);
});

test("deleting the widget's board clears the cached setting", async () => {
  const { result, photoBoard } = await renderCollection();
  await act(() => result.current.updateSettings({ widgetBoardId: photoBoard.id }));
  await waitFor(() => expect(result.current.settings.widgetBoardId).toBe(photoBoard.id));

  await act(() => result.current.deleteBoard(photoBoard.id));

  await waitFor(() => expect(result.current.settings.widgetBoardId).toBeNull());
});

test('saving an active entitlement makes useIsPro true', async () => {
  const { result } = await renderCollection();
  const expiresAt = '2999-01-01T00:00:00.000Z';

  await act(() =>
    result.current.saveEntitlement({ isPro: true, expiresAt, lastVerifiedAt: expiresAt }),
  );

  await waitFor(() => expect(result.current.isPro).toBe(true));
});
