import { LoadingState } from '../../ui/LoadingState';

export function BatchDetailsScreen() {
  return <LoadingState />;
}
