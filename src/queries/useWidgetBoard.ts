import type { BoardSummary } from '../domain/savedBoard';
import { useBoards } from './useBoards';
import { useSettings } from './useSettings';

/** Returns the board chosen for the widget: null if there is none, and undefined while loading. */
export function useWidgetBoard(): BoardSummary | null | undefined {
  const { widgetBoardId } = useSettings();
  const { data: boards } = useBoards();
  return boards && (boards.find(({ id }) => id === widgetBoardId) ?? null);
}
