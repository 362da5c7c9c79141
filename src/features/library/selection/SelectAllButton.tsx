import { isSubset } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { Sticker } from '../../../domain/sticker';
import { TextButton } from '../../../ui/TextButton';
import type { Selection } from './useStickerSelection';

interface SelectAllButtonProps {
  selection: Selection;
  /** The stickers that the search and the tag filter leave. */
  visibleStickers: Sticker[];
}

export function SelectAllButton({ selection, visibleStickers }: SelectAllButtonProps) {
  const { t } = useTranslation();
  const visibleIds = visibleStickers.map(({ id }) => id);
  const areAllSelected = visibleIds.length > 0 && isSubset(selection.stickerIds, visibleIds);
  return (
    <TextButton
      label={t(areAllSelected ? 'library.selection.deselectAll' : 'library.selection.selectAll')}
      isDisabled={visibleIds.length === 0}
      onPress={() => (areAllSelected ? selection.removeIds : selection.addIds)(visibleIds)}
    />
  );
}
