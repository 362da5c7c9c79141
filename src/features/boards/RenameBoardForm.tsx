import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { BoardTitleField } from '../../components/BoardTitleField';
import type { Board } from '../../domain/board';
import { boardTitleSchema } from '../../domain/fieldSchemas';
import { useRenameBoard } from '../../queries/useBoardMutations';
import { Button } from '../../ui/Button';
import { useErrorToast } from '../../ui/useErrorToast';

export function RenameBoardForm({ board, onRenamed }: { board: Board; onRenamed: () => void }) {
  const { t } = useTranslation();
  const { showStorageError } = useErrorToast();
  const renameBoard = useRenameBoard();
  const [title, setTitle] = useState(board.title);
  const isValid = v.is(boardTitleSchema, title);

  function submitForm(): void {
    if (!isValid) return;
    renameBoard.mutate(
      { boardId: board.id, title },
      { onSuccess: onRenamed, onError: showStorageError },
    );
  }

  return (
    <>
      <BoardTitleField autoFocus title={title} onChange={setTitle} onSubmit={submitForm} />
      <Button
        label={t('boards.saveTitle')}
        isDisabled={!isValid}
        isBusy={renameBoard.isPending}
        onPress={submitForm}
      />
    </>
  );
}
