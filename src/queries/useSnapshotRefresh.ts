import { useQueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { renderBoardImage, SNAPSHOT_EDGE_PX } from '../rendering/renderBoardImage';
import { useServices } from '../services/useServices';
import { getBoard } from '../storage/boardRepository';
import { useSaveSnapshot } from './useBoardMutations';
import { useBoards } from './useBoards';
import { useRenderGate } from './useRenderGate';
import { getStickersQuery } from './useStickers';
import { useStorage } from './useStorage';

/** A further edit within this time replaces the pending snapshot before any work is done. */
const IDLE_DELAY_MS = 300;

/** Renders missing and stale snapshots one at a time, most recently edited board first. */
export function useSnapshotRefresh(): void {
  const { files } = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();
  const gate = useRenderGate();
  const { mutateAsync: saveSnapshot } = useSaveSnapshot();
  // A board that fails, as on full storage, is retried after its next edit or the next launch.
  const [failedRevisions, setFailedRevisions] = useState<Record<string, number>>({});
  const staleBoard = useBoards().data?.find(
    (board) => board.isSnapshotStale && failedRevisions[board.id] !== board.contentRevision,
  );
  const boardId = staleBoard?.id;
  const staleRevision = staleBoard?.contentRevision;

  useEffect(() => {
    if (boardId === undefined || staleRevision === undefined) return;
    const abortController = new AbortController();
    const { signal } = abortController;

    const refreshSnapshot = async () => {
      await delay(IDLE_DELAY_MS, { signal });
      await gate.waitUntilOpen();
      const board = await getBoard(storage, boardId);
      if (board === null) return;
      const stickers = await queryClient.ensureQueryData(getStickersQuery(storage));
      const { pngBytes } = await renderBoardImage(files, {
        aspect: board.aspect,
        content: board,
        stickersById: new Map(stickers.map((sticker) => [sticker.id, sticker])),
        longEdgePx: SNAPSHOT_EDGE_PX,
        hasLogo: false,
        signal,
        gate,
      });
      await gate.waitUntilOpen();
      await saveSnapshot({ boardId, contentRevision: board.contentRevision, pngBytes });
    };

    refreshSnapshot().catch(() => {
      if (signal.aborted) return;
      setFailedRevisions((revisions) => ({ ...revisions, [boardId]: staleRevision }));
    });
    return () => abortController.abort();
  }, [boardId, staleRevision, files, gate, queryClient, saveSnapshot, storage]);
}
