import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { NoSearchResults } from '../../components/NoSearchResults';
import { StickerGrid, type StickerGridHandle } from '../../components/StickerGrid';
import { StickerSearchBar } from '../../components/StickerSearchBar';
import { useStickerSearch } from '../../components/useStickerSearch';
import type { Sticker } from '../../domain/sticker';
import { sortStickers } from '../../domain/stickerSort';
import type { RootNavigation } from '../../navigation/routes';
import { AnnouncedText } from '../../ui/AnnouncedText';
import { Button } from '../../ui/Button';
import { TabHeader } from '../../ui/TabHeader';
import { spacing } from '../../ui/theme';
import { useTabBarClearance } from '../../ui/useBottomInset';
import { AdBanner } from './AdBanner';
import { FreeTierCounter } from './FreeTierCounter';
import { SelectAllButton } from './selection/SelectAllButton';
import { SelectionToolbar } from './selection/SelectionToolbar';
import { useStickerSelection, type Selection } from './selection/useStickerSelection';
import { SortButton } from './SortButton';
import { useSortOrder } from './useSortOrder';

/** The Library's content when it has stickers. */
export function StickerBrowser({ stickers }: { stickers: Sticker[] }) {
  const navigation = useNavigation<RootNavigation>();
  const [sortOrder, setSortOrder] = useSortOrder();
  const sortedStickers = useMemo(() => sortStickers(stickers, sortOrder), [stickers, sortOrder]);
  const search = useStickerSearch(sortedStickers);
  const selection = useStickerSelection(stickers);
  const [isAdVisible, setIsAdVisible] = useState(false);
  const tabBarClearance = useTabBarClearance();
  const gridRef = useRef<StickerGridHandle>(null);
  useScrollToTop(gridRef);

  function openSticker({ id }: Sticker) {
    Keyboard.dismiss();
    navigation.navigate('StickerDetail', { stickerId: id });
  }

  return (
    <>
      <LibraryHeader stickerCount={stickers.length} selection={selection} />
      <StickerSearchBar
        search={search}
        trailing={
          selection.isActive ? (
            <SelectAllButton selection={selection} visibleStickers={search.results} />
          ) : (
            <SortButton value={sortOrder} onChange={setSortOrder} />
          )
        }
      />
      <View testID="sticker-grid" style={styles.grid}>
        <StickerGrid
          ref={gridRef}
          stickers={search.results}
          searchWords={search.words}
          scrollResetKey={sortOrder + search.criteriaKey}
          selectedIds={selection.isActive ? selection.stickerIds : undefined}
          onPressSticker={selection.isActive ? selection.toggleSticker : openSticker}
          onLongPressSticker={selection.toggleSticker}
          header={search.isFiltering ? <ResultCount count={search.results.length} /> : undefined}
          emptyState={<NoSearchResults search={search} />}
          paddingBottom={isAdVisible ? spacing.sm : tabBarClearance}
        />
      </View>
      <AdBanner isVisible={isAdVisible} onVisibilityChange={setIsAdVisible} />
      <SelectionToolbar selection={selection} libraryStickers={stickers} />
    </>
  );
}

function LibraryHeader(props: { stickerCount: number; selection: Selection }) {
  const { stickerCount, selection } = props;
  const { t } = useTranslation();
  if (selection.isActive) {
    return (
      <TabHeader title={t('library.selection.title', { count: selection.stickers.length })}>
        <Button
          isCompact
          variant="secondary"
          label={t('common.done')}
          onPress={selection.endSelection}
        />
      </TabHeader>
    );
  }
  return (
    <TabHeader title={t('common.tabs.Library')}>
      <FreeTierCounter stickerCount={stickerCount} />
      <Button
        isCompact
        variant="secondary"
        label={t('library.select')}
        onPress={selection.startSelection}
      />
    </TabHeader>
  );
}

function ResultCount({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <AnnouncedText variant="footnote" color="textSecondary" style={styles.resultCount}>
      {t('common.stickerCount', { count })}
    </AnnouncedText>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  resultCount: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
