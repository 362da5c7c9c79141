import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { toSafeFileName } from '../../domain/fileName';
import type { SavedBoard } from '../../domain/savedBoard';
import { queryKeys } from '../../queries/queryKeys';
import { getStickersQuery } from '../../queries/useStickers';
import { useStorage } from '../../queries/useStorage';
import { EXPORT_EDGE_PX, renderBoardImage } from '../../rendering/renderBoardImage';
import { throwWriteError } from '../../storage/errors';
import { createTemporaryUri } from '../../storage/temporaryFiles';

/**
 * Renders `board` to a PNG in the cache. The file outlives the screen, because an app that it is
 * shared with may read it later.
 */
export function useBoardExport(board: SavedBoard, hasLogo: boolean) {
  const storage = useStorage();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: queryKeys.getExportKey(board.id, board.contentRevision, hasLogo),
    gcTime: 0,
    queryFn: async ({ client, signal }) => {
      const stickers = await client.ensureQueryData(getStickersQuery(storage));
      const { pngBytes } = await renderBoardImage(storage.files, {
        aspect: board.aspect,
        content: board,
        stickersById: new Map(stickers.map((sticker) => [sticker.id, sticker])),
        longEdgePx: EXPORT_EDGE_PX,
        hasLogo,
        signal,
        onProgress: setProgress,
      });
      const uri = createTemporaryUri(storage, `${toSafeFileName(board.title, 'board')}.png`);
      await storage.files.writeFile(uri, pngBytes).catch(throwWriteError);
      return uri;
    },
  });
  return {
    fileUri: query.data,
    error: query.error,
    progress,
    retryExport: () => void query.refetch(),
  };
}
