import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowUUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUUpRight';
import { PaintRollerIcon } from 'phosphor-react-native/src/icons/PaintRoller';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { radii, shadows, spacing } from '../../../ui/theme';
import { ToolbarButton } from '../../../ui/ToolbarButton';
import { Touchable } from '../../../ui/Touchable';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import { useWindowClass } from '../../../ui/useWindowClass';
import { MAIN_TOOLBAR_HEIGHT } from '../editorLayout';
import type { EditorStore } from '../state/editorStore';

interface MainToolbarProps {
  store: EditorStore;
  onAddSticker: () => void;
  onOpenBackground: () => void;
}

export function MainToolbar({ store, onAddSticker, onOpenBackground }: MainToolbarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isNarrow } = useWindowClass();
  const canUndo = useStore(store, (state) => state.history.past.length > 0);
  const canRedo = useStore(store, (state) => state.history.future.length > 0);
  const { undo, redo } = store.getState();
  return (
    <View style={styles.toolbar}>
      <View style={[styles.capsule, styles.history]}>
        <IconButton
          label={t('common.undo')}
          icon={ArrowUUpLeftIcon}
          fill={null}
          isDisabled={!canUndo}
          onPress={undo}
        />
        <IconButton
          label={t('common.redo')}
          icon={ArrowUUpRightIcon}
          fill={null}
          isDisabled={!canRedo}
          onPress={redo}
        />
      </View>
      <Touchable
        label={t('editor.addSticker')}
        onPress={onAddSticker}
        style={[styles.capsule, styles.add]}
      >
        {!isNarrow && <PlusIcon size={18} weight="bold" color={colors.background} />}
        <Text
          variant={isNarrow ? 'label' : 'compactButton'}
          color="background"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.addLabel}
        >
          {t('editor.addSticker')}
        </Text>
      </Touchable>
      <ToolbarButton
        label={t('editor.background')}
        icon={PaintRollerIcon}
        onPress={onOpenBackground}
        style={[styles.capsule, { paddingHorizontal: isNarrow ? spacing.sm : spacing.screen }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    height: MAIN_TOOLBAR_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
  },
  capsule: {
    minWidth: MAIN_TOOLBAR_HEIGHT,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  history: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  add: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.text,
  },
  addLabel: { flexShrink: 1 },
}));
