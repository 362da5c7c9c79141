import { LoadingState } from '../../ui/LoadingState';

export function CaptureScreen() {
  return <LoadingState />;
}
