import { LoadingState } from '../../ui/LoadingState';

export function WidgetSetupScreen() {
  return <LoadingState />;
}
