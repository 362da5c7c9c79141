import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { difference, union, xor } from 'es-toolkit';
import { useLayoutEffect, useMemo, useState } from 'react';

import type { Sticker } from '../../../domain/sticker';
import type { TabParamList } from '../../../navigation/routes';
import { playHaptic } from '../../../ui/haptics';
import { useBackButton } from '../../../ui/useBackButton';

export interface Selection {
  isActive: boolean;
  /** Includes selected stickers that the current search hides. */
  stickers: Sticker[];
  stickerIds: string[];
  startSelection: () => void;
  endSelection: () => void;
  /** Also starts selecting. */
  toggleSticker: (sticker: Sticker) => void;
  addIds: (stickerIds: string[]) => void;
  removeIds: (stickerIds: string[]) => void;
}

/** The Library's multi-select mode. It hides the tab bar, and Android's back button ends it. */
export function useStickerSelection(libraryStickers: Sticker[]): Selection {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const isActive = chosenIds !== null;
  const endSelection = () => setChosenIds(null);

  const selected = useMemo(() => {
    const idSet = new Set(chosenIds);
    const stickers = libraryStickers.filter(({ id }) => idSet.has(id));
    return { stickers, stickerIds: stickers.map(({ id }) => id) };
  }, [libraryStickers, chosenIds]);

  useBackButton(isActive, endSelection);
  useLayoutEffect(() => {
    if (!isActive) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isActive, navigation]);

  return {
    ...selected,
    isActive,
    startSelection: () => setChosenIds([]),
    endSelection,
    toggleSticker: ({ id }) => {
      playHaptic('selection');
      setChosenIds((ids) => xor(ids ?? [], [id]));
    },
    addIds: (stickerIds) => setChosenIds((ids) => union(ids ?? [], stickerIds)),
    removeIds: (stickerIds) => setChosenIds((ids) => difference(ids ?? [], stickerIds)),
  };
}
