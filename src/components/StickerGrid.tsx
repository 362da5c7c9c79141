import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Sticker } from '../domain/sticker';
import { FlashListCell } from '../ui/FlashListCell';
import { spacing } from '../ui/theme';
import { StickerCell } from './StickerCell';

const COLUMN_COUNT = 3;
const LEADING_CELL = 'leadingCell';

type GridItem = Sticker | typeof LEADING_CELL;

export interface StickerGridHandle {
  scrollToTop: () => void;
}

interface StickerGridProps {
  stickers: Sticker[];
  onPressSticker: (sticker: Sticker) => void;
  onLongPressSticker?: (sticker: Sticker) => void;
  /** If defined, the cells are checkboxes. In the order of selection. */
  selectedIds?: readonly string[];
  selectionMark?: 'check' | 'ordinal';
  /** If not empty, each cell shows its name and the field that matches. */
  searchWords?: string[];
  /** The grid returns to the top when this changes. */
  scrollResetKey?: string;
  /** Fills a square before the first sticker. */
  leadingCell?: ReactElement;
  /** Scrolls with the grid, at its full width. */
  header?: ReactElement;
  /** Shown if `stickers` is empty. */
  emptyState?: ReactElement;
  paddingBottom?: number;
  /** In a sheet, pass `useBottomSheetScrollableCreator()`. */
  renderScrollComponent?: FlashListProps<GridItem>['renderScrollComponent'];
  ref?: Ref<StickerGridHandle>;
}

/** A virtualised grid of thumbnails. It fills its parent, which must have a bounded height. */
export function StickerGrid({ ref, ...props }: StickerGridProps) {
  const { stickers, selectedIds, selectionMark, searchWords, leadingCell, scrollResetKey } = props;
  const listRef = useRef<FlashListRef<GridItem>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: true }),
  }));
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const hasLeadingCell = leadingCell !== undefined;
  const items = useMemo<GridItem[]>(
    () => (hasLeadingCell ? [LEADING_CELL, ...stickers] : stickers),
    [hasLeadingCell, stickers],
  );
  const ordinalsById = useMemo(
    () => selectedIds && new Map(selectedIds.map((id, index) => [id, index + 1])),
    [selectedIds],
  );
  // Stable callbacks let the memoised cells skip a render that changes only another cell.
  const handlePress = useLatestCallback(props.onPressSticker);
  const handleLongPress = useLatestCallback((sticker: Sticker) =>
    props.onLongPressSticker?.(sticker),
  );

  const renderItem = ({ item }: { item: GridItem }) =>
    item === LEADING_CELL ? (
      <View style={styles.leadingCell}>{leadingCell}</View>
    ) : (
      <StickerCell
        sticker={item}
        onPress={handlePress}
        onLongPress={props.onLongPressSticker && handleLongPress}
        isSelected={ordinalsById?.has(item.id)}
        ordinal={selectionMark === 'ordinal' ? ordinalsById?.get(item.id) : undefined}
        searchWords={searchWords?.length ? searchWords : undefined}
      />
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={COLUMN_COUNT}
      // After a fast scroll, an unbounded pool keeps dozens of cells mounted off screen.
      maxItemsInRecyclePool={COLUMN_COUNT * 2}
      renderItem={renderItem}
      CellRendererComponent={FlashListCell}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={stickers.length === 0 ? props.emptyState : undefined}
      renderScrollComponent={props.renderScrollComponent}
      // Otherwise a new sticker would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: props.paddingBottom }}
    />
  );
}

function getItemKey(item: GridItem): string {
  return item === LEADING_CELL ? item : item.id;
}

function getItemType(item: GridItem): string {
  return item === LEADING_CELL ? item : 'sticker';
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg },
  leadingCell: { aspectRatio: 1 },
});
