import { LoadingState } from '../../ui/LoadingState';

export function LanguageScreen() {
  return <LoadingState />;
}
