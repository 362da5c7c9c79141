import { LoadingState } from '../../ui/LoadingState';

export function BoardsScreen() {
  return <LoadingState />;
}
