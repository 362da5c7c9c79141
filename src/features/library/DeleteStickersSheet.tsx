import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BoardThumbnail } from '../../components/BoardThumbnail';
import { StickerImage } from '../../components/StickerImage';
import type { Board } from '../../domain/board';
import type { Sticker } from '../../domain/sticker';
import { useBoardsUsingStickers } from '../../queries/useBoards';
import { useDeleteStickers } from '../../queries/useStickerMutations';
import { useServices } from '../../services/useServices';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { radii, spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useErrorToast } from '../../ui/useErrorToast';
import { useExclusiveAction } from '../../ui/useExclusiveAction';

const MAX_PICTURE_COUNT = 3;
const PICTURE_HEIGHT_RATIO = 0.135;
const FAN_STEP_DEGREES = 11;

interface DeleteStickersSheetProps {
  /** The sheet is open while this is not empty. */
  stickers: Sticker[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteStickersSheet({ stickers, onClose, onDeleted }: DeleteStickersSheetProps) {
  const { t } = useTranslation();
  const { showStorageError } = useErrorToast();
  const { mutateAsync: deleteStickers } = useDeleteStickers();
  const stickerIds = stickers.map(({ id }) => id);
  const { data: boards, isPending } = useBoardsUsingStickers(stickerIds);
  const count = stickers.length;

  const [confirmDeletion, isDeleting] = useExclusiveAction(async () => {
    try {
      await deleteStickers(stickerIds);
      showToast({ icon: TrashIcon, message: t('library.delete.deleted', { count }) });
      onDeleted?.();
    } catch {
      showStorageError();
    }
    onClose();
  });

  function getMessage(): string {
    if (boards === undefined) return t('library.delete.usageUnknown');
    if (boards.length === 0) return t('library.delete.unused', { count });
    if (count !== 1) return t('library.delete.multipleUsed', { count: boards.length });
    const name = stickers[0].name || t('common.untitledSticker');
    return t('library.delete.singleUsed', { name, count: boards.length });
  }

  return (
    <ConfirmSheet
      // Waiting for the board count keeps the warning from changing while it is read.
      isOpen={count > 0 && !isPending}
      illustration={<AffectedThumbnails stickers={stickers} boards={boards ?? []} />}
      title={t('library.delete.title', { count })}
      message={getMessage()}
      confirmLabel={t('library.delete.confirm', { count })}
      cancelLabel={t('library.delete.cancel', { count })}
      isBusy={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

/** Fans out the boards that will change or, if there are none, the stickers themselves. */
function AffectedThumbnails({ stickers, boards }: { stickers: Sticker[]; boards: Board[] }) {
  const { files } = useServices();
  const height = useWindowDimensions().height * PICTURE_HEIGHT_RATIO;
  const pictures =
    boards.length > 0
      ? boards
          .slice(0, MAX_PICTURE_COUNT)
          .map((board) => (
            <BoardThumbnail
              key={board.id}
              board={board}
              borderRadius={radii.board}
              style={{ height }}
            />
          ))
      : stickers
          .slice(0, MAX_PICTURE_COUNT)
          .map(({ id, thumbPath }) => (
            <StickerImage
              key={id}
              uri={files.getDocumentUri(thumbPath)}
              style={{ width: height, height }}
            />
          ));
  const middleIndex = (pictures.length - 1) / 2;
  return (
    <View aria-hidden style={styles.fan}>
      {pictures.map((picture, index) => {
        const rotate = `${(index - middleIndex) * FAN_STEP_DEGREES}deg`;
        return (
          <View key={picture.key} style={[styles.picture, { transform: [{ rotate }] }]}>
            {picture}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', marginBottom: spacing.lg },
  picture: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
