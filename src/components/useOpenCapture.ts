import { useNavigation } from '@react-navigation/native';

import { getRemainingStickerCount } from '../domain/freeTier';
import type { RootNavigation } from '../navigation/routes';
import { useIsPro } from '../queries/useIsPro';
import { useStickers } from '../queries/useStickers';

/** Returns the action of every capture button: open Capture, or the Paywall at the free limit. */
export function useOpenCapture(): () => void {
  const navigation = useNavigation<RootNavigation>();
  const stickerCount = useStickers().data?.length ?? 0;
  const isPro = useIsPro();
  return () => {
    if (getRemainingStickerCount(stickerCount, isPro) > 0) navigation.navigate('Capture');
    else navigation.navigate('Paywall', { reason: 'stickerLimit' });
  };
}
