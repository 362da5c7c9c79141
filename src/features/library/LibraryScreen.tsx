import { LoadingState } from '../../ui/LoadingState';

export function LibraryScreen() {
  return <LoadingState />;
}
