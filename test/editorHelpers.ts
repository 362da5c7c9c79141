import { fireEvent, screen, within } from '@testing-library/react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { Point } from '../src/domain/placementGeometry';
import { computeEditorLayout } from '../src/features/editor/editorLayout';
import { getBoard } from '../src/storage/boardRepository';
import type { Storage } from '../src/storage/storage';
import { spacing } from '../src/ui/theme';
import { pressButton, renderApp } from './renderApp';
import type { BoardSeed } from './seedCollection';
import { fireGestureTouches, type TouchPhase } from './touchEvents';

export async function openBoard(title: string): Promise<void> {
  await pressButton(title);
  await screen.findByTestId('board');
}

export function getPlacementElement(name: string) {
  return within(screen.getByTestId('board')).getByRole('button', { name });
}

export function performAccessibilityAction(name: string, actionName: string): Promise<void> {
  return fireEvent(getPlacementElement(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function readSavedPlacements(storage: Storage, boardId: string) {
  return (await getBoard(storage, boardId))!.placements;
}

/** Converts fractions of an unzoomed 3:4 board to screen points. */
function toTouches(boardPoints: Point[]) {
  const insets = { top: 0, bottom: spacing.md };
  const { stage, boardSize } = computeEditorLayout(initialWindowMetrics!.frame, insets, '3:4');
  return boardPoints.map(({ x, y }, id) => ({
    id,
    x: stage.x + stage.width / 2 + (x - 0.5) * boardSize.width,
    y: stage.y + stage.height / 2 + (y - 0.5) * boardSize.height,
  }));
}

/** `boardPoints` are fractions of the board. */
export function fireTouches(phase: TouchPhase, boardPoints: Point[]): Promise<void> {
  return fireGestureTouches('board-gesture', phase, toTouches(boardPoints));
}

export async function performGesture(startPoints: Point[], endPoints = startPoints): Promise<void> {
  await fireTouches('Down', startPoints);
  await fireTouches('Move', endPoints);
  await fireTouches('Up', endPoints);
}

/** Opens the board "Spring" of a collection with the stickers "Daisy" and "Fox". */
export async function renderEditor(placements: BoardSeed['placements'] = [{ stickerIndex: 0 }]) {
  const { services, storage, boards } = await renderApp({
    stickers: [{ name: 'Daisy' }, { name: 'Fox', sample: 'fox' }],
    boards: [{ title: 'Spring', placements }],
  });
  await openBoard('Spring');
  return { services, readPlacements: () => readSavedPlacements(storage, boards[0].id) };
}

export function expectDaisyValue(text: RegExp): void {
  expect(getPlacementElement('Daisy')).toHaveAccessibilityValue({ text });
}
