import { ArrowLineDownIcon } from 'phosphor-react-native/src/icons/ArrowLineDown';
import { ArrowLineUpIcon } from 'phosphor-react-native/src/icons/ArrowLineUp';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { MagicWandIcon } from 'phosphor-react-native/src/icons/MagicWand';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { radii, shadows, spacing } from '../../../ui/theme';
import { ToolbarButton } from '../../../ui/ToolbarButton';
import { createThemedStyles } from '../../../ui/useTheme';
import { ITEM_TOOLBAR_HEIGHT } from '../editorLayout';
import type { EditorStore } from '../state/editorStore';

interface ItemToolbarProps {
  store: EditorStore;
  placementId: string;
  onOpenStyle: () => void;
}

export function ItemToolbar({ store, placementId, onOpenStyle }: ItemToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const placements = useStore(store, (state) => state.history.present.placements);
  const { reorderPlacement, setLocked, deletePlacement } = store.getState();
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        label={t('editor.style')}
        icon={MagicWandIcon}
        color="accent"
        onPress={onOpenStyle}
        style={styles.button}
      />
      <View style={styles.divider} />
      <ToolbarButton
        label={t('editor.forward')}
        icon={ArrowLineUpIcon}
        isDisabled={placements.at(-1)?.id === placementId}
        onPress={() => reorderPlacement(placementId, 'forward')}
        style={styles.button}
      />
      <ToolbarButton
        label={t('editor.backward')}
        icon={ArrowLineDownIcon}
        isDisabled={placements.at(0)?.id === placementId}
        onPress={() => reorderPlacement(placementId, 'backward')}
        style={styles.button}
      />
      <ToolbarButton
        label={t('editor.lock')}
        icon={LockKeyIcon}
        onPress={() => setLocked(placementId, true)}
        style={styles.button}
      />
      <ToolbarButton
        label={t('common.delete')}
        icon={TrashIcon}
        color="danger"
        onPress={() => deletePlacement(placementId)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    height: ITEM_TOOLBAR_HEIGHT,
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.toolbar,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  button: { flex: 1 },
  divider: { width: 1, height: 30, alignSelf: 'center', backgroundColor: colors.border },
}));
