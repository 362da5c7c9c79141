import { LoadingState } from '../../ui/LoadingState';

export function CutoutReviewScreen() {
  return <LoadingState />;
}
