import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import emptyIllustration from '../../../assets/illustrations/boards-empty.png';
import { CreateBoardSheet } from '../../components/CreateBoardSheet';
import { useBoardLimit } from '../../components/useBoardLimit';
import type { BoardSummary } from '../../domain/savedBoard';
import type { RootNavigation } from '../../navigation/routes';
import { useBoards } from '../../queries/useBoards';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FlashListCell } from '../../ui/FlashListCell';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { spacing } from '../../ui/theme';
import { useTabBarClearance } from '../../ui/useBottomInset';
import { BoardCard, CARD_MARGIN } from './BoardCard';
import { BoardDialogs, type BoardDialog } from './BoardDialogs';

export function BoardsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const paddingBottom = useTabBarClearance();
  const { data: boards } = useBoards();
  const { requestNewBoard } = useBoardLimit();
  const [isCreating, setIsCreating] = useState(false);
  const [dialog, setDialog] = useState<BoardDialog | null>(null);
  const listRef = useRef<FlashListRef<BoardSummary>>(null);
  useScrollToTop(listRef);

  const startCreating = () => requestNewBoard(() => setIsCreating(true));
  const openBoard = ({ id }: BoardSummary) => navigation.navigate('Editor', { boardId: id });

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.tabs.Boards')}>
        <Button
          isCompact
          variant="secondary"
          icon={PlusIcon}
          label={t('boards.new')}
          onPress={startCreating}
        />
      </TabHeader>
      {boards === undefined && <LoadingState />}
      {boards?.length === 0 && (
        <EmptyState
          illustration={emptyIllustration}
          illustrationSize={350}
          title={t('boards.empty.title')}
          message={t('boards.empty.message')}
          paddingBottom={paddingBottom}
        >
          <Button icon={PlusIcon} label={t('boards.empty.action')} onPress={startCreating} />
        </EmptyState>
      )}
      {boards !== undefined && boards.length > 0 && (
        <FlashList
          ref={listRef}
          masonry
          numColumns={2}
          data={boards}
          CellRendererComponent={FlashListCell}
          keyExtractor={({ id }) => id}
          getItemType={({ aspect }) => aspect}
          // An edited board moves to the top; anchoring the scroll position would hide it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.screen - CARD_MARGIN, paddingBottom }}
          renderItem={({ item }) => (
            <BoardCard board={item} onOpen={openBoard} onOpenDialog={setDialog} />
          )}
        />
      )}
      <CreateBoardSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={openBoard}
      />
      <BoardDialogs dialog={dialog} onChange={setDialog} />
    </Screen>
  );
}
