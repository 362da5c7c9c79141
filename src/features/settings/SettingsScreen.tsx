import { LoadingState } from '../../ui/LoadingState';

export function SettingsScreen() {
  return <LoadingState />;
}
