import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';

import { BoardPicker } from '../../components/BoardPicker';
import type { Board } from '../../domain/board';
import { MAX_PLACEMENT_COUNT } from '../../domain/placement';
import type { RootNavigation } from '../../navigation/routes';
import { useAddStickersToBoard } from '../../queries/useAddStickersToBoard';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import { useErrorToast } from '../../ui/useErrorToast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';

interface AddToBoardSheetProps {
  isOpen: boolean;
  stickerIds: string[];
  onClose: () => void;
  /** Called if at least one sticker was added. */
  onAdded?: () => void;
}

export function AddToBoardSheet({ isOpen, stickerIds, onClose, onAdded }: AddToBoardSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { showError, showStorageError } = useErrorToast();
  const { mutateAsync: addStickersToBoard } = useAddStickersToBoard();
  const limit = MAX_PLACEMENT_COUNT;

  function reportAdded({ id: boardId, title }: Board, addedCount: number) {
    const stickerCount = stickerIds.length;
    playHaptic('success');
    showToast({
      icon: CheckCircleIcon,
      message:
        addedCount < stickerCount
          ? t('library.boardPicker.partlyAdded', { addedCount, stickerCount, limit })
          : t('library.boardPicker.added', { count: addedCount, title }),
      action: {
        label: t('library.boardPicker.open'),
        onPress: () => navigation.navigate('Editor', { boardId }, { pop: true }),
      },
    });
    onAdded?.();
  }

  const [addToBoard] = useExclusiveAction(async (board: Board) => {
    try {
      const result = await addStickersToBoard({ boardId: board.id, stickerIds });
      if (result.status === 'boardMissing') showError(t('library.boardPicker.missing'));
      else if (result.addedCount === 0) showError(t('library.boardPicker.full', { limit }));
      else reportAdded(board, result.addedCount);
    } catch {
      showStorageError();
    }
  });

  return (
    <BoardPicker
      isOpen={isOpen}
      title={t('library.addToBoard')}
      onClose={onClose}
      onPick={addToBoard}
    />
  );
}
