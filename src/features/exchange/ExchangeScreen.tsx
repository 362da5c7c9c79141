import { LoadingState } from '../../ui/LoadingState';

export function ExchangeScreen() {
  return <LoadingState />;
}
