import { LoadingState } from '../../ui/LoadingState';

export function EditorScreen() {
  return <LoadingState />;
}
