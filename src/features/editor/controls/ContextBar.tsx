import { ShuffleIcon } from 'phosphor-react-native/src/icons/Shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../ui/Button';
import { shadows, spacing } from '../../../ui/theme';
import { ITEM_TOOLBAR_HEIGHT, TOOLBAR_GAP } from '../editorLayout';
import { selectSelectedPlacement, type EditorState, type EditorStore } from '../state/editorStore';
import { ItemToolbar } from './ItemToolbar';
import { LockNotice } from './LockNotice';

interface ContextBarProps {
  store: EditorStore;
  /** Shown beside Auto-arrange while nothing is selected. */
  accessory: ReactNode;
  onOpenStyle: () => void;
  onArrange: () => void;
}

function selectCanArrange({ history }: EditorState): boolean {
  return history.present.placements.some(({ locked }) => !locked);
}

/** The row above the main toolbar, whose controls depend on the selection. */
export function ContextBar({ store, accessory, onOpenStyle, onArrange }: ContextBarProps) {
  const { t } = useTranslation();
  const placement = useStore(store, selectSelectedPlacement);
  const stickers = useStore(store, (state) => state.stickers);
  const canArrange = useStore(store, selectCanArrange);
  return (
    <View style={styles.bar}>
      {placement === null && (
        <View style={styles.boardActions}>
          {accessory}
          {canArrange && (
            <Button
              isCompact
              variant="surface"
              label={t('editor.autoArrange')}
              icon={ShuffleIcon}
              onPress={onArrange}
              style={styles.arrange}
            />
          )}
        </View>
      )}
      {placement?.locked === true && (
        <LockNotice
          sticker={stickers[placement.stickerId]}
          onUnlock={() => store.getState().setLocked(placement.id, false)}
        />
      )}
      {placement?.locked === false && (
        <ItemToolbar store={store} placementId={placement.id} onOpenStyle={onOpenStyle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: ITEM_TOOLBAR_HEIGHT, justifyContent: 'flex-end', marginBottom: TOOLBAR_GAP },
  boardActions: {
    minHeight: ITEM_TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  arrange: { flexShrink: 1, boxShadow: shadows.floating },
});
