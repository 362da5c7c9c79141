import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoardThumbnail } from '../../components/BoardThumbnail';
import type { BoardSummary } from '../../domain/savedBoard';
import { ListRow } from '../../ui/ListRow';
import { SelectionMark } from '../../ui/SelectionMark';
import { spacing } from '../../ui/theme';

const THUMBNAIL_SIZE = 62;

interface WidgetBoardRowProps {
  board: BoardSummary;
  isSelected: boolean;
  hasSeparator: boolean;
  onPress: () => void;
}

export function WidgetBoardRow({ board, ...rowProps }: WidgetBoardRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={board.title}
      subtitle={`${t('common.stickerCount', { count: board.placementCount })} · ${board.aspect}`}
      leading={
        <View style={styles.thumbnailFrame}>
          <BoardThumbnail board={board} borderRadius={spacing.sm} style={styles.thumbnail} />
        </View>
      }
      trailing={<SelectionMark isSelected={rowProps.isSelected} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnailFrame: { width: THUMBNAIL_SIZE, alignItems: 'center' },
  thumbnail: { height: THUMBNAIL_SIZE },
});
