import { LoadingState } from '../../ui/LoadingState';

export function StickerDetailScreen() {
  return <LoadingState />;
}
