import { LoadingState } from '../../ui/LoadingState';

export function AboutScreen() {
  return <LoadingState />;
}
