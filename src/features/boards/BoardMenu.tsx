import { clamp } from 'es-toolkit';
import { BlurView } from 'expo-blur';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BoardThumbnail } from '../../components/BoardThumbnail';
import type { Board } from '../../domain/board';
import { FADE_IN } from '../../ui/motion';
import { Overlay } from '../../ui/OverlayHost';
import { Text } from '../../ui/Text';
import { radii, shadows, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useBackButton } from '../../ui/useBackButton';
import { useBottomInset } from '../../ui/useBottomInset';
import { createThemedStyles, useTheme } from '../../ui/useTheme';

const MENU_ITEMS = [
  { action: 'rename', icon: PencilSimpleIcon, color: 'text' },
  { action: 'duplicate', icon: CopyIcon, color: 'text' },
  { action: 'delete', icon: TrashIcon, color: 'danger' },
] as const;

const MENU_WIDTH = 232;
const ITEM_HEIGHT = 52;

interface BoardMenuProps {
  board: Board;
  /** The frame of the board's thumbnail on the screen. */
  anchor: LayoutRectangle;
  onSelect: (action: (typeof MENU_ITEMS)[number]['action']) => void;
  onClose: () => void;
}

/** Lifts the board above the blurred screen, with its actions below it. */
export function BoardMenu({ board, anchor, onSelect, onClose }: BoardMenuProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const windowSize = useWindowDimensions();
  const minTop = useSafeAreaInsets().top + spacing.lg;
  const contentHeight = anchor.height + spacing.xl + MENU_ITEMS.length * ITEM_HEIGHT;
  const maxTop = windowSize.height - useBottomInset() - contentHeight;
  const isInLeftColumn = anchor.x + anchor.width / 2 < windowSize.width / 2;
  useBackButton(true, onClose);

  return (
    <Overlay isModal>
      <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
        <BlurView intensity={50} tint={colorScheme} style={StyleSheet.absoluteFill} />
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.scrim}
        />
        <View
          style={[
            styles.content,
            {
              top: clamp(anchor.y, minTop, maxTop),
              alignItems: isInLeftColumn ? 'flex-start' : 'flex-end',
            },
          ]}
        >
          <BoardThumbnail
            board={board}
            style={{
              width: anchor.width,
              transform: [{ scale: 1.06 }, { rotate: isInLeftColumn ? '-2deg' : '2deg' }],
            }}
          />
          <View role="menu" style={styles.menu}>
            {MENU_ITEMS.map(({ action, icon: ItemIcon, color }, index) => (
              <Touchable
                key={action}
                role="menuitem"
                label={t(`boards.menu.${action}`)}
                onPress={() => onSelect(action)}
                style={[styles.item, index > 0 && styles.separator]}
              >
                <Text variant="rowTitle" color={color}>
                  {t(`boards.menu.${action}`)}
                </Text>
                <ItemIcon size={22} color={colors[color]} />
              </Touchable>
            ))}
          </View>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.background, opacity: 0.6 },
  content: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    gap: spacing.xl,
    pointerEvents: 'box-none',
  },
  menu: {
    width: MENU_WIDTH,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  item: {
    height: ITEM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
