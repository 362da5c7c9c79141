import { useNavigation } from '@react-navigation/native';
import { randomInt } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SavedBoard } from '../../domain/savedBoard';
import type { Sticker } from '../../domain/sticker';
import type { RootNavigation } from '../../navigation/routes';
import { playHaptic } from '../../ui/haptics';
import { Screen } from '../../ui/Screen';
import { useBackButton } from '../../ui/useBackButton';
import { useBottomInset } from '../../ui/useBottomInset';
import { BoardView } from './canvas/BoardView';
import { useBoardValues } from './canvas/useBoardValues';
import { ContextBar } from './controls/ContextBar';
import { EditorHeader } from './controls/EditorHeader';
import { EmptyBoardHint } from './controls/EmptyBoardHint';
import { MainToolbar } from './controls/MainToolbar';
import { ZoomButton } from './controls/ZoomButton';
import { EditorSheets } from './sheets/EditorSheets';
import { useSheets } from './sheets/useSheets';
import { useEditorSession } from './state/useEditorSession';
import { useEditorLayout } from './useEditorLayout';
import { useFraming } from './useFraming';

const SEED_COUNT = 2 ** 31;

export function BoardEditor({ board, stickers }: { board: SavedBoard; stickers: Sticker[] }) {
  const navigation = useNavigation<RootNavigation>();
  const bottomInset = useBottomInset();
  const { store, autosave } = useEditorSession(board, stickers);
  const layout = useEditorLayout(board.aspect);
  const sheets = useSheets(store, layout.screenSize.height);
  const { framing, setViewport, toggleZoom, resetViewport } = useFraming(
    store,
    layout,
    sheets.current,
  );
  const { values, loader } = useBoardValues({
    board,
    store,
    boardSize: layout.boardSize,
    framing,
    isStyling: sheets.current?.name === 'style',
  });

  const isSheetOpen = sheets.current !== null;
  const hasSelection = useStore(store, (state) => state.selectedId !== null);
  useBackButton(hasSelection && !isSheetOpen, () => store.getState().selectPlacement(null));

  const exportBoard = async () => {
    if (await autosave.flush()) navigation.navigate('Export', { boardId: board.id });
  };
  const arrangeBoard = () => {
    store.getState().arrangePlacements(randomInt(SEED_COUNT));
    resetViewport();
    playHaptic('lightImpact');
  };
  const openAddSheet = () => {
    // The new sticker can land anywhere, so the whole board is shown afterwards too.
    resetViewport();
    sheets.openSheet('add');
  };

  const zoomButton = <ZoomButton viewport={values.viewport} onPress={toggleZoom} />;
  return (
    <Screen background="canvas" edges={[]}>
      <BoardView
        store={store}
        values={values}
        loader={loader}
        layout={layout}
        viewport={framing.viewport}
        isInteractive={!isSheetOpen}
        onViewportChange={setViewport}
      />
      {!isSheetOpen && (
        <View
          style={[styles.controls, { paddingTop: layout.topInset, paddingBottom: bottomInset }]}
        >
          <EditorHeader store={store} title={board.title} onExport={() => void exportBoard()} />
          <EmptyBoardHint store={store} layout={layout} />
          <View style={styles.bottomControls}>
            {!layout.isCompact && zoomButton}
            <ContextBar
              store={store}
              accessory={layout.isCompact && zoomButton}
              onOpenStyle={() => sheets.openSheet('style')}
              onArrange={arrangeBoard}
            />
            <MainToolbar
              store={store}
              onAddSticker={openAddSheet}
              onOpenBackground={() => sheets.openSheet('background')}
            />
          </View>
        </View>
      )}
      <EditorSheets store={store} stickers={stickers} sheets={sheets} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  bottomControls: { pointerEvents: 'box-none' },
});
