import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { BoardAspect } from '../domain/board';
import { boardTitleSchema } from '../domain/fieldSchemas';
import type { SavedBoard } from '../domain/savedBoard';
import { useCreateBoard } from '../queries/useBoardMutations';
import { useBoards } from '../queries/useBoards';
import { useServices } from '../services/useServices';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useExclusiveAction } from '../ui/useExclusiveAction';
import { AspectPicker, getInitialBackground } from './AspectPicker';
import { BoardTitleField } from './BoardTitleField';
import { useBoardLimit } from './useBoardLimit';

interface CreateBoardSheetProps {
  isOpen: boolean;
  /** Also called just before `onCreated`. */
  onClose: () => void;
  onCreated: (board: SavedBoard) => void;
}

export function CreateBoardSheet(props: CreateBoardSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('boards.newBoard')}>
      <CreateBoardForm {...props} />
    </Sheet>
  );
}

function CreateBoardForm({ onClose, onCreated }: CreateBoardSheetProps) {
  const { t } = useTranslation();
  const { adsAndAnalytics } = useServices();
  const { showCreationError } = useBoardLimit();
  const createBoard = useCreateBoard();
  const boardCount = useBoards().data?.length ?? 0;
  const [title, setTitle] = useState<string>(t('boards.defaultTitle', { number: boardCount + 1 }));
  const [aspect, setAspect] = useState<BoardAspect>('3:4');

  const [submitForm, isSubmitting] = useExclusiveAction(async () => {
    try {
      const background = getInitialBackground(aspect);
      const board = await createBoard.mutateAsync({ title, aspect, background });
      adsAndAnalytics.trackEvent('board_created');
      onClose();
      onCreated(board);
    } catch (error) {
      showCreationError(error);
    }
  });

  return (
    <>
      <BoardTitleField title={title} onChange={setTitle} />
      <AspectPicker value={aspect} onChange={setAspect} />
      <Button
        label={t('boards.createBoard')}
        isDisabled={!v.is(boardTitleSchema, title)}
        isBusy={isSubmitting || createBoard.isSuccess}
        onPress={submitForm}
      />
    </>
  );
}
