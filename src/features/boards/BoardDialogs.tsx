import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutRectangle } from 'react-native';

import { BoardThumbnail } from '../../components/BoardThumbnail';
import { useBoardLimit } from '../../components/useBoardLimit';
import { appendTitleSuffix } from '../../domain/board';
import type { BoardSummary } from '../../domain/savedBoard';
import { useDeleteBoard, useDuplicateBoard } from '../../queries/useBoardMutations';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Sheet } from '../../ui/Sheet';
import { spacing } from '../../ui/theme';
import { useErrorToast } from '../../ui/useErrorToast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';
import { BoardMenu } from './BoardMenu';
import { RenameBoardForm } from './RenameBoardForm';

export type BoardDialog =
  | { kind: 'menu'; board: BoardSummary; anchor: LayoutRectangle }
  | { kind: 'rename' | 'delete'; board: BoardSummary };

interface BoardDialogsProps {
  dialog: BoardDialog | null;
  onChange: (dialog: BoardDialog | null) => void;
}

/** A board's menu and the sheets that it leads to. */
export function BoardDialogs({ dialog, onChange }: BoardDialogsProps) {
  const { t } = useTranslation();
  const { showStorageError } = useErrorToast();
  const { showCreationError } = useBoardLimit();
  const duplicateMutation = useDuplicateBoard();
  const deleteMutation = useDeleteBoard();
  const closeDialog = () => onChange(null);

  const [duplicateBoard] = useExclusiveAction(async (board: BoardSummary) => {
    closeDialog();
    const title = appendTitleSuffix(board.title, t('boards.copySuffix'));
    await duplicateMutation.mutateAsync({ boardId: board.id, title }).catch(showCreationError);
  });

  const [deleteBoard, isDeleting] = useExclusiveAction(async (board: BoardSummary) => {
    await deleteMutation.mutateAsync(board.id).catch(showStorageError);
    closeDialog();
  });

  return (
    <>
      {dialog?.kind === 'menu' && (
        <BoardMenu
          board={dialog.board}
          anchor={dialog.anchor}
          onClose={closeDialog}
          onSelect={(action) =>
            action === 'duplicate'
              ? duplicateBoard(dialog.board)
              : onChange({ kind: action, board: dialog.board })
          }
        />
      )}
      <Sheet
        isOpen={dialog?.kind === 'rename'}
        onClose={closeDialog}
        title={t('boards.renameBoard')}
      >
        {dialog && <RenameBoardForm board={dialog.board} onRenamed={closeDialog} />}
      </Sheet>
      <ConfirmSheet
        isOpen={dialog?.kind === 'delete'}
        illustration={
          dialog && (
            <BoardThumbnail
              board={dialog.board}
              borderRadius={spacing.md}
              style={styles.thumbnail}
            />
          )
        }
        title={t('boards.deletion.title')}
        message={t('boards.deletion.message', { title: dialog?.board.title })}
        confirmLabel={t('boards.deletion.confirm')}
        cancelLabel={t('boards.deletion.cancel')}
        isBusy={isDeleting}
        onConfirm={() => dialog && deleteBoard(dialog.board)}
        onCancel={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 124, marginBottom: spacing.md, transform: [{ rotate: '-5deg' }] },
});
