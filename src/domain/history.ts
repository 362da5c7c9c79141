import { isEqual } from 'es-toolkit';

const MAX_UNDO_STEP_COUNT = 50;

export interface History<State> {
  /** Oldest first. */
  past: State[];
  present: State;
  /** The next state to redo is first. */
  future: State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

/** Records `state` as one undo step, or returns `history` itself if `state` equals the present. */
export function pushState<State>(history: History<State>, state: State): History<State> {
  if (isEqual(state, history.present)) return history;
  const past = [...history.past, history.present].slice(-MAX_UNDO_STEP_COUNT);
  return { past, present: state, future: [] };
}

export function undoStep<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoStep<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}

/** Applies `mapState` to every state, and drops the steps that no longer change anything. */
export function mapHistory<State>(
  history: History<State>,
  mapState: (state: State) => State,
): History<State> {
  const present = mapState(history.present);
  const past = history.past.map(mapState);
  const future = history.future.map(mapState);
  return {
    past: past.filter((state, index) => !isEqual(state, past[index + 1] ?? present)),
    present,
    future: future.filter((state, index) => !isEqual(state, future[index - 1] ?? present)),
  };
}
