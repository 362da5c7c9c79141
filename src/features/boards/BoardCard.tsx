import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoardThumbnail } from '../../components/BoardThumbnail';
import type { BoardSummary } from '../../domain/savedBoard';
import { playHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CONSTRAINED_FONT_SCALE } from '../../ui/typography';
import { useWindowClass } from '../../ui/useWindowClass';
import type { BoardDialog } from './BoardDialogs';
import { formatEditDate } from './formatEditDate';

export const CARD_MARGIN = spacing.sm;

interface BoardCardProps {
  board: BoardSummary;
  onOpen: (board: BoardSummary) => void;
  onOpenDialog: (dialog: BoardDialog) => void;
}

export function BoardCard({ board, onOpen, onOpenDialog }: BoardCardProps) {
  const { t, i18n } = useTranslation();
  const { isNarrow } = useWindowClass();
  const thumbnailRef = useRef<ComponentRef<typeof View>>(null);
  const summary = [
    t('common.stickerCount', { count: board.placementCount }),
    formatEditDate(board.updatedAt, new Date(), t, i18n.language),
  ].join(' · ');

  function openMenu(): void {
    playHaptic('lightImpact');
    thumbnailRef.current?.measure((_left, _top, width, height, x, y) =>
      onOpenDialog({ kind: 'menu', board, anchor: { x, y, width, height } }),
    );
  }

  return (
    <View style={styles.card}>
      <Touchable
        label={board.title}
        accessibilityHint={summary}
        onPress={() => onOpen(board)}
        onLongPress={openMenu}
      >
        <View ref={thumbnailRef} collapsable={false}>
          <BoardThumbnail board={board} style={styles.thumbnail} />
        </View>
        <Text
          variant="cardTitle"
          numberOfLines={isNarrow ? 2 : 1}
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          style={styles.title}
        >
          {board.title}
        </Text>
        <Text
          variant="footnote"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        >
          {summary}
        </Text>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          label={t('boards.menu.label', { title: board.title })}
          icon={DotsThreeIcon}
          fill={null}
          color="textSecondary"
          onPress={openMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_MARGIN, marginTop: spacing.xs, marginBottom: spacing.lg },
  thumbnail: { width: '100%' },
  title: { marginTop: 10, marginRight: spacing.xl },
  menuButton: { position: 'absolute', right: -10, bottom: 7 },
});
