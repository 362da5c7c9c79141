import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Sticker } from '../../../domain/sticker';
import { Button } from '../../../ui/Button';
import { FloatingBar } from '../../../ui/FloatingBar';
import { spacing } from '../../../ui/theme';
import { ToolbarButton } from '../../../ui/ToolbarButton';
import { AddToBoardSheet } from '../AddToBoardSheet';
import { DeleteStickersSheet } from '../DeleteStickersSheet';
import { BulkTagSheet } from './BulkTagSheet';
import type { Selection } from './useStickerSelection';

interface SelectionToolbarProps {
  selection: Selection;
  libraryStickers: Sticker[];
}

/** Replaces the tab bar while selecting. Its sheets stay mounted, so that they can slide out. */
export function SelectionToolbar({ selection, libraryStickers }: SelectionToolbarProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'tag' | 'addToBoard' | null>(null);
  const [stickersToDelete, setStickersToDelete] = useState<Sticker[]>([]);
  const isEmpty = selection.stickers.length === 0;
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      {selection.isActive && (
        <FloatingBar role="toolbar" style={styles.bar}>
          <ToolbarButton
            label={t('common.delete')}
            icon={TrashIcon}
            color="danger"
            isDisabled={isEmpty}
            onPress={() => setStickersToDelete(selection.stickers)}
            style={styles.action}
          />
          <ToolbarButton
            label={t('library.selection.tag')}
            icon={TagIcon}
            isDisabled={isEmpty}
            onPress={() => setOpenSheet('tag')}
            style={styles.action}
          />
          <Button
            label={t('library.addToBoard')}
            icon={PlusIcon}
            isDisabled={isEmpty}
            onPress={() => setOpenSheet('addToBoard')}
            style={styles.primaryAction}
          />
        </FloatingBar>
      )}
      <DeleteStickersSheet
        stickers={stickersToDelete}
        onClose={() => setStickersToDelete([])}
        onDeleted={selection.endSelection}
      />
      <BulkTagSheet
        isOpen={openSheet === 'tag'}
        stickers={selection.stickers}
        libraryStickers={libraryStickers}
        onClose={closeSheet}
        onTagged={selection.endSelection}
      />
      <AddToBoardSheet
        isOpen={openSheet === 'addToBoard'}
        stickerIds={selection.stickerIds}
        onClose={closeSheet}
        onAdded={selection.endSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingVertical: 6, paddingRight: 6 },
  action: { flexGrow: 1, minWidth: 52 },
  primaryAction: { flexShrink: 1, flexGrow: 1, minHeight: 50 },
});
