import { LoadingState } from '../../ui/LoadingState';

export function LicencesScreen() {
  return <LoadingState />;
}
