import { LoadingState } from '../../ui/LoadingState';

export function ExportScreen() {
  return <LoadingState />;
}
