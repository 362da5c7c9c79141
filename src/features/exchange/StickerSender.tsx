import { useScrollToTop } from '@react-navigation/native';
import { compact, xor } from 'es-toolkit';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { NoSearchResults } from '../../components/NoSearchResults';
import { StickerGrid, type StickerGridHandle } from '../../components/StickerGrid';
import { StickerSearchBar } from '../../components/StickerSearchBar';
import { useStickerSearch } from '../../components/useStickerSearch';
import { MAX_EXCHANGE_STICKER_COUNT } from '../../domain/exchangePackage';
import type { Sticker } from '../../domain/sticker';
import { Button } from '../../ui/Button';
import { playHaptic } from '../../ui/haptics';
import { MIN_TARGET_SIZE, shadows, spacing } from '../../ui/theme';
import { useBackButton } from '../../ui/useBackButton';
import { useTabBarClearance } from '../../ui/useBottomInset';
import { useErrorToast } from '../../ui/useErrorToast';
import { useWindowClass } from '../../ui/useWindowClass';
import { SendOptions } from './SendOptions';
import { SendPanel } from './SendPanel';
import { useSendStickers } from './useSendStickers';

/** A smaller library is quicker to scan than to search. */
const MIN_SEARCHABLE_STICKER_COUNT = 31;

export function StickerSender({ stickers }: { stickers: Sticker[] }) {
  const { t } = useTranslation();
  const { showError } = useErrorToast();
  const paddingBottom = useTabBarClearance();
  const search = useStickerSearch(stickers);
  const gridRef = useRef<StickerGridHandle>(null);
  useScrollToTop(gridRef);

  const [pickedIds, setPickedIds] = useState<string[]>([]);
  // A picked sticker may since have been deleted in the Library.
  const selectedStickers = useMemo(
    () => compact(pickedIds.map((pickedId) => stickers.find(({ id }) => id === pickedId))),
    [pickedIds, stickers],
  );
  const selectedIds = selectedStickers.map(({ id }) => id);
  const clearSelection = () => setPickedIds([]);
  const [sendStickers, isSending] = useSendStickers(selectedStickers, clearSelection);
  useBackButton(selectedIds.length > 0, clearSelection);

  function toggleSticker({ id }: Sticker): void {
    const nextIds = xor(selectedIds, [id]);
    if (nextIds.length > MAX_EXCHANGE_STICKER_COUNT) {
      showError(t('exchange.selectionFull', { maxCount: MAX_EXCHANGE_STICKER_COUNT }));
      return;
    }
    playHaptic('selection');
    setPickedIds(nextIds);
  }

  const isPanelFixed = !useWindowClass().isShort;
  const isSearchable = stickers.length >= MIN_SEARCHABLE_STICKER_COUNT || search.isFiltering;
  // The introduction would push the search results behind the keyboard.
  const showsIntroduction = !useKeyboardState(({ isVisible }) => isVisible);
  const selectedCount = selectedIds.length;
  const sendButton = (
    <Button
      isCompact
      icon={PaperPlaneTiltIcon}
      label={selectedCount > 0 ? t('exchange.sendCount', { selectedCount }) : t('exchange.send')}
      isDisabled={selectedCount === 0}
      isBusy={isSending}
      onPress={sendStickers}
      style={isPanelFixed ? styles.panelButton : [styles.floatingButton, { bottom: paddingBottom }]}
    />
  );
  return (
    <>
      {showsIntroduction && isPanelFixed && <SendPanel>{sendButton}</SendPanel>}
      <StickerGrid
        ref={gridRef}
        stickers={search.results}
        searchWords={search.words}
        selectedIds={selectedIds}
        selectionMark="ordinal"
        onPressSticker={toggleSticker}
        paddingBottom={isPanelFixed ? paddingBottom : paddingBottom + MIN_TARGET_SIZE}
        emptyState={<NoSearchResults search={search} />}
        header={
          <>
            {showsIntroduction && !isPanelFixed && <SendPanel />}
            {showsIntroduction && <SendOptions selectedCount={selectedCount} />}
            {isSearchable && <StickerSearchBar search={search} />}
          </>
        }
      />
      {!isPanelFixed && selectedCount > 0 && sendButton}
    </>
  );
}

const styles = StyleSheet.create({
  panelButton: { marginTop: spacing.xs },
  floatingButton: { position: 'absolute', alignSelf: 'center', boxShadow: shadows.card },
});
