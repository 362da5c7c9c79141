import { LoadingState } from '../../ui/LoadingState';

export function ImportPreviewScreen() {
  return <LoadingState />;
}
