import { useState } from 'react';

import type { StickerSortOrder } from '../../domain/stickerSort';
import { useSettings, useUpdateSettings } from '../../queries/useSettings';

/** The order changes at once, also if storage is too full to remember it for the next launch. */
export function useSortOrder() {
  const [sortOrder, setSortOrder] = useState(useSettings().librarySortOrder);
  const { mutate: updateSettings } = useUpdateSettings();

  function changeSortOrder(librarySortOrder: StickerSortOrder): void {
    setSortOrder(librarySortOrder);
    updateSettings({ librarySortOrder });
  }

  return [sortOrder, changeSortOrder] as const;
}
