import { LoadingState } from '../../ui/LoadingState';

export function PaywallScreen() {
  return <LoadingState />;
}
