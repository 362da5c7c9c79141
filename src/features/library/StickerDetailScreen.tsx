import { useEffect, useState } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { useSticker } from '../../queries/useStickers';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StickerDetail } from './detail/StickerDetail';

export function StickerDetailScreen({ route, navigation }: RootScreenProps<'StickerDetail'>) {
  const { data: savedSticker } = useSticker(route.params.stickerId);
  // A deleted sticker stays on screen while the screen slides out.
  const [sticker, setSticker] = useState(savedSticker);
  if (savedSticker && savedSticker !== sticker) setSticker(savedSticker);

  const isDeleted = savedSticker === null;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (sticker) return <StickerDetail key={sticker.id} sticker={sticker} isDeleted={isDeleted} />;
  return (
    <Screen>
      <ScreenHeader />
      <LoadingState />
    </Screen>
  );
}
