import { useFocusEffect } from '@react-navigation/native';
import { keyBy } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';

import type { SavedBoard } from '../../../domain/savedBoard';
import type { Sticker } from '../../../domain/sticker';
import { useSaveBoardContent } from '../../../queries/useBoardMutations';
import { useRenderGate } from '../../../queries/useRenderGate';
import { useAppStateListener } from '../../../ui/useAppStateListener';
import { useErrorToast } from '../../../ui/useErrorToast';
import { Autosave } from './autosave';
import { createEditorStore } from './editorStore';

const indexStickers = (stickers: Sticker[]) => keyBy(stickers, ({ id }) => id);

/** Creates the store for `board`, and saves it until the editor unmounts. */
export function useEditorSession(board: SavedBoard, stickers: Sticker[]) {
  const gate = useRenderGate();
  const { mutateAsync: saveBoardContent } = useSaveBoardContent();
  const { showStorageError } = useErrorToast();
  const [store] = useState(() => createEditorStore(board, indexStickers(stickers)));
  const [autosave] = useState(
    () =>
      new Autosave({
        store,
        gate,
        initialRevision: board.contentRevision,
        saveContent: (content) => saveBoardContent({ boardId: board.id, content }),
        onFailure: showStorageError,
      }),
  );

  useEffect(() => store.getState().setStickers(indexStickers(stickers)), [store, stickers]);
  useEffect(() => void autosave.adoptExternalChange(board), [autosave, board]);
  useEffect(() => autosave.start(), [autosave]);
  // The editor loses focus on leaving, and when a link or an incoming file covers it.
  useFocusEffect(useCallback(() => () => void autosave.flush(), [autosave]));
  useAppStateListener((appState) => {
    if (appState !== 'active') void autosave.flush();
  });

  return { store, autosave };
}
