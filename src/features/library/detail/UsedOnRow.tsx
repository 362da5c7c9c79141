import { useNavigation } from '@react-navigation/native';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoardThumbnail } from '../../../components/BoardThumbnail';
import { DetailRow } from '../../../components/details/DetailRow';
import type { RootNavigation } from '../../../navigation/routes';
import { useBoardsUsingStickers } from '../../../queries/useBoards';
import { Text } from '../../../ui/Text';
import { MIN_TARGET_SIZE, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export function UsedOnRow({ stickerId }: { stickerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { data: boards } = useBoardsUsingStickers([stickerId]);
  return (
    <DetailRow icon={BookOpenIcon} label={t('library.detail.usedOn')} hasSeparator={false}>
      <View style={styles.boards}>
        {boards?.length === 0 && <Text color="textSecondary">{t('library.detail.unused')}</Text>}
        {boards?.map((board) => (
          <Touchable
            key={board.id}
            label={t('library.detail.openBoard', { title: board.title })}
            onPress={() => navigation.navigate('Editor', { boardId: board.id }, { pop: true })}
            style={styles.board}
          >
            <BoardThumbnail board={board} borderRadius={spacing.sm} style={styles.thumbnail} />
          </Touchable>
        ))}
      </View>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  boards: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  board: { flexDirection: 'row', paddingTop: spacing.sm, paddingBottom: spacing.md },
  thumbnail: { height: 56 },
});
