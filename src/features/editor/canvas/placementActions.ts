import type { Placement } from '../../../domain/placement';
import type { EditorStore } from '../state/editorStore';

/** As a fraction of the board. */
const MOVE_STEP = 0.05;
const ROTATION_STEP_DEGREES = 15;
const SCALE_STEP_RATIO = 1.2;

type Editor = ReturnType<EditorStore['getState']>;

const PLACEMENT_ACTIONS = {
  activate: (editor, { id }) => editor.selectPlacement(id),
  moveLeft: (editor, { id, x }) => editor.transformPlacement(id, { x: x - MOVE_STEP }),
  moveRight: (editor, { id, x }) => editor.transformPlacement(id, { x: x + MOVE_STEP }),
  moveUp: (editor, { id, y }) => editor.transformPlacement(id, { y: y - MOVE_STEP }),
  moveDown: (editor, { id, y }) => editor.transformPlacement(id, { y: y + MOVE_STEP }),
  rotateLeft: (editor, { id, rotation }) =>
    editor.transformPlacement(id, { rotation: rotation - ROTATION_STEP_DEGREES }),
  rotateRight: (editor, { id, rotation }) =>
    editor.transformPlacement(id, { rotation: rotation + ROTATION_STEP_DEGREES }),
  enlarge: (editor, { id, scale }) =>
    editor.transformPlacement(id, { scale: scale * SCALE_STEP_RATIO }),
  shrink: (editor, { id, scale }) =>
    editor.transformPlacement(id, { scale: scale / SCALE_STEP_RATIO }),
  bringForward: (editor, { id }) => editor.reorderPlacement(id, 'forward'),
  sendBackward: (editor, { id }) => editor.reorderPlacement(id, 'backward'),
  lock: (editor, { id }) => editor.setLocked(id, true),
  unlock: (editor, { id }) => editor.setLocked(id, false),
  delete: (editor, { id }) => editor.deletePlacement(id),
} satisfies Record<string, (editor: Editor, placement: Placement) => void>;

type PlacementActionName = keyof typeof PLACEMENT_ACTIONS;

const UNLOCKED_ACTION_NAMES = (Object.keys(PLACEMENT_ACTIONS) as PlacementActionName[]).filter(
  (name) => name !== 'unlock',
);

/** Returns the accessibility actions that `placement` offers. */
export function listActionNames({ locked }: Placement): PlacementActionName[] {
  return locked ? ['activate', 'unlock'] : UNLOCKED_ACTION_NAMES;
}

/** Ignores an `actionName` that `placement` does not offer. */
export function performAction(store: EditorStore, placement: Placement, actionName: string): void {
  const name = listActionNames(placement).find((offeredName) => offeredName === actionName);
  if (name !== undefined) PLACEMENT_ACTIONS[name](store.getState(), placement);
}
