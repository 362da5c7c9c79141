import { debounce } from 'es-toolkit';
import PQueue from 'p-queue';

import type { BoardContent } from '../../../domain/board';
import type { SavedBoard } from '../../../domain/savedBoard';
import type { RenderGate } from '../../../rendering/renderGate';
import { selectHasUnsavedChanges, type EditorStore } from './editorStore';

const AUTOSAVE_DELAY_MS = 500;

interface AutosaveOptions {
  store: EditorStore;
  /** The `contentRevision` from which `store` was created. */
  initialRevision: number;
  /** Held during a gesture, which postpones a delayed save. */
  gate: RenderGate;
  saveContent: (content: BoardContent) => Promise<SavedBoard | null>;
  onFailure: () => void;
}

/** Keeps the database equal to the store's draft. A failed save reverts the draft. */
export class Autosave {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly saveAfterDelay = debounce(() => {
    void this.options.gate.waitUntilOpen().then(() => this.flush());
  }, AUTOSAVE_DELAY_MS);
  private savedRevision: number;

  constructor(private readonly options: AutosaveOptions) {
    this.savedRevision = options.initialRevision;
  }

  /** Saves after every pause in editing. Returns the function that flushes and stops. */
  start(): () => void {
    const unsubscribe = this.options.store.subscribe((state, previous) => {
      if (state.history.present !== previous.history.present) this.saveAfterDelay();
    });
    return () => {
      unsubscribe();
      void this.flush();
    };
  }

  /** Saves at once. Resolves with false if the save failed. */
  flush(): Promise<boolean> {
    this.saveAfterDelay.cancel();
    return this.queue.add(() => this.saveDraft());
  }

  /** Shows `board` if it was changed outside the editor and the draft has no unsaved change. */
  adoptExternalChange({ background, placements, contentRevision }: SavedBoard): Promise<void> {
    const { store } = this.options;
    // Behind the queue, `savedRevision` includes the editor's own save of this revision.
    return this.queue.add(() => {
      if (contentRevision <= this.savedRevision || selectHasUnsavedChanges(store.getState()))
        return;
      this.savedRevision = contentRevision;
      store.getState().adoptSavedContent({ background, placements });
    });
  }

  private async saveDraft(): Promise<boolean> {
    const { store, saveContent, onFailure } = this.options;
    const state = store.getState();
    if (!selectHasUnsavedChanges(state)) return true;
    try {
      const board = await saveContent(state.history.present);
      if (board !== null) this.savedRevision = board.contentRevision;
      state.markSaved(state.history);
      return true;
    } catch {
      state.revertToSaved();
      onFailure();
      return false;
    }
  }
}
