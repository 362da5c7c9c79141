import { useTranslation } from 'react-i18next';

import illustration from '../../../assets/illustrations/boards-empty.png';
import type { RootScreenProps } from '../../navigation/routes';
import { useBoard } from '../../queries/useBoards';
import { useStickers } from '../../queries/useStickers';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BoardEditor } from './BoardEditor';

export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>) {
  const { t } = useTranslation();
  const { data: board, error: boardError } = useBoard(route.params.boardId);
  const { data: stickers, error: stickersError } = useStickers();

  if (board && stickers) return <BoardEditor key={board.id} board={board} stickers={stickers} />;
  const error = boardError ?? stickersError;
  if (error !== null) throw error;
  return (
    <Screen background="canvas">
      <ScreenHeader buttonFill="surface" />
      {board === null ? (
        <EmptyState
          illustration={illustration}
          title={t('editor.missingBoard.title')}
          message={t('editor.missingBoard.message')}
        >
          <Button
            label={t('editor.missingBoard.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Boards' })}
          />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
