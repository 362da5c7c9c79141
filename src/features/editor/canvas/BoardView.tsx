import { memo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { BoardLayout, Viewport } from '../../../domain/viewport';
import type { SceneLoader } from '../../../rendering/sceneLoader';
import { useBoardGesture } from '../gesture/useBoardGesture';
import { useGestureListener } from '../gesture/useGestureListener';
import type { EditorStore } from '../state/editorStore';
import { BoardCanvas } from './BoardCanvas';
import type { BoardValues } from './boardValues';
import { PlacementElements } from './PlacementElements';
import { SelectionHandles } from './SelectionHandles';
import { useSelectionFrame } from './useSelectionFrame';

interface BoardViewProps {
  store: EditorStore;
  values: BoardValues;
  loader: SceneLoader;
  layout: BoardLayout;
  /** The viewport at rest. */
  viewport: Viewport;
  isInteractive: boolean;
  onViewportChange: (viewport: Viewport) => void;
}

/** Fills the screen behind the controls, so touch coordinates are screen points. */
export const BoardView = memo(function BoardView(props: BoardViewProps) {
  const { store, values, loader, layout, viewport, isInteractive } = props;
  const { boardSize, stage } = layout;
  const selection = useSelectionFrame(values, boardSize);
  const gesture = useBoardGesture(
    values,
    layout,
    useGestureListener(store, props.onViewportChange),
  );
  const isSceneComplete = useSyncExternalStore(
    loader.subscribe,
    () => loader.getScene().isComplete,
  );
  return (
    <View
      testID="board"
      aria-busy={!isSceneComplete}
      aria-hidden={!isInteractive}
      style={[styles.board, !isInteractive && styles.inert]}
    >
      <BoardCanvas values={values} selection={selection} boardSize={boardSize} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <PlacementElements store={store} boardSize={boardSize} viewport={viewport} />
        </View>
      </GestureDetector>
      {isInteractive && <SelectionHandles selection={selection} stage={stage} />}
    </View>
  );
});

const styles = StyleSheet.create({
  board: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // On Android, a gesture also receives touches through a transparent view that covers it.
  inert: { pointerEvents: 'none' },
  touchArea: { flex: 1 },
});
