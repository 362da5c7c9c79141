import { createStore, type StoreApi } from 'zustand';

import { addPlacements } from '../../../domain/addPlacements';
import { autoArrange } from '../../../domain/autoArrange';
import type { Background } from '../../../domain/background';
import type { Board, BoardContent } from '../../../domain/board';
import {
  createHistory,
  pushState,
  redoStep,
  undoStep,
  type History,
} from '../../../domain/history';
import type { Placement, PlacementTransform } from '../../../domain/placement';
import { constrainTransform } from '../../../domain/placementTransform';
import { reorderPlacement, type StackingDirection } from '../../../domain/stackingOrder';
import type { Sticker } from '../../../domain/sticker';
import type { StickerStyle } from '../../../domain/stickerStyle';
import {
  omitMissingStickers,
  pruneHistory,
  removePlacement,
  updatePlacement,
  updateUnlockedPlacement,
} from './contentEdits';

export interface EditorState {
  /** The library, by id. It has the sticker of every placement in `history`. */
  stickers: Record<string, Sticker>;
  history: History<BoardContent>;
  /** `history` as of the last successful save. */
  savedHistory: History<BoardContent>;
  /** Shown instead of `history.present` while a slider is dragged. It is never saved. */
  preview: BoardContent | null;
  /** A locked placement can be selected too, but then has a lock badge and no handles. */
  selectedId: string | null;
  /** True from a failed save until the next edit. */
  isReverted: boolean;
}

interface EditorActions {
  selectPlacement: (placementId: string | null) => void;
  addSticker: (stickerId: string, placementId: string) => 'added' | 'boardFull';
  transformPlacement: (placementId: string, changes: Partial<PlacementTransform>) => void;
  stylePlacement: (placementId: string, style: StickerStyle) => void;
  setLocked: (placementId: string, locked: boolean) => void;
  reorderPlacement: (placementId: string, direction: StackingDirection) => void;
  deletePlacement: (placementId: string) => void;
  arrangePlacements: (seed: number) => void;
  setBackground: (background: Background) => void;
  previewStyle: (placementId: string, style: StickerStyle) => void;
  cancelPreview: () => void;
  undo: () => void;
  redo: () => void;
  /** Also drops the placements of deleted stickers from the draft and the history. */
  setStickers: (stickers: Record<string, Sticker>) => void;
  markSaved: (history: History<BoardContent>) => void;
  /** Adopts content that was saved outside the editor, as one undo step. */
  adoptSavedContent: (content: BoardContent) => void;
  revertToSaved: () => void;
}

export type EditorStore = StoreApi<EditorState & EditorActions>;

export function createEditorStore(
  { id: boardId, aspect, background, placements }: Board & BoardContent,
  initialStickers: Record<string, Sticker>,
): EditorStore {
  const initialHistory = createHistory(
    omitMissingStickers({ background, placements }, initialStickers),
  );

  return createStore((set, get) => {
    const getPresent = () => get().history.present;
    const getGeometry = () => ({ aspect, stickerSizes: get().stickers });
    const setHistory = (history: History<BoardContent>) => {
      const selection = history.present.placements.find(({ id }) => id === get().selectedId);
      set({ history, preview: null, selectedId: selection?.id ?? null, isReverted: false });
    };
    const commitContent = (content: BoardContent) => setHistory(pushState(get().history, content));
    const commitPlacements = (placements: Placement[]) =>
      commitContent({ ...getPresent(), placements });

    return {
      stickers: initialStickers,
      history: initialHistory,
      savedHistory: initialHistory,
      preview: null,
      selectedId: null,
      isReverted: false,

      selectPlacement: (selectedId) => set({ selectedId }),
      addSticker: (stickerId, id) => {
        const { placements } = getPresent();
        const result = addPlacements(placements, [{ id, boardId, stickerId }], getGeometry());
        if (result.length === placements.length) return 'boardFull';
        commitPlacements(result);
        set({ selectedId: id });
        return 'added';
      },
      transformPlacement: (id, changes) =>
        commitContent(
          updateUnlockedPlacement(getPresent(), id, (placement) =>
            constrainTransform({ ...placement, ...changes }),
          ),
        ),
      stylePlacement: (id, style) => commitContent(updatePlacement(getPresent(), id, style)),
      setLocked: (id, locked) => commitContent(updatePlacement(getPresent(), id, { locked })),
      reorderPlacement: (id, direction) =>
        commitPlacements(reorderPlacement(getPresent().placements, id, direction, getGeometry())),
      deletePlacement: (id) => commitContent(removePlacement(getPresent(), id)),
      arrangePlacements: (seed) =>
        commitPlacements(autoArrange(getPresent().placements, getGeometry(), seed)),
      setBackground: (background) => commitContent({ ...getPresent(), background }),

      previewStyle: (id, style) => set({ preview: updatePlacement(getPresent(), id, style) }),
      cancelPreview: () => set({ preview: null }),
      undo: () => setHistory(undoStep(get().history)),
      redo: () => setHistory(redoStep(get().history)),

      setStickers: (stickers) => {
        setHistory(pruneHistory(get().history, stickers));
        set({ stickers });
      },
      markSaved: (savedHistory) => set({ savedHistory }),
      adoptSavedContent: (content) => {
        commitContent(omitMissingStickers(content, get().stickers));
        set({ savedHistory: get().history });
      },
      revertToSaved: () => {
        const savedHistory = pruneHistory(get().savedHistory, get().stickers);
        set({
          history: savedHistory,
          savedHistory,
          preview: null,
          selectedId: null,
          isReverted: true,
        });
      },
    };
  });
}

/** Returns what the editor shows. */
export function selectContent(state: EditorState): BoardContent {
  return state.preview ?? state.history.present;
}

export function selectSelectedPlacement(state: EditorState): Placement | null {
  return selectContent(state).placements.find(({ id }) => id === state.selectedId) ?? null;
}

export function selectHasUnsavedChanges({ history, savedHistory }: EditorState): boolean {
  return history.present !== savedHistory.present;
}
