import { FakeBilling } from '../../test/fakes/FakeBilling';
import { previewState, type PreviewState } from '../previewState';

/** A fake store that follows the preview's controls. */
export class BrowserBilling extends FakeBilling {
  constructor() {
    super();
    this.applyState(previewState.getState());
    previewState.subscribe((state) => this.applyState(state));
  }

  override activateSubscription(): void {
    super.activateSubscription();
    previewState.setState({ isSubscribed: true });
  }

  private applyState({ isOffline, storeAnswer, isSubscribed }: PreviewState): void {
    if (storeAnswer !== 'unresponsive') this.nextPurchaseStatus = storeAnswer;
    const onlineConnection = storeAnswer === 'unresponsive' ? 'unresponsive' : 'online';
    this.connection = isOffline ? 'offline' : onlineConnection;
    if (!isSubscribed) this.subscription = { isPro: false, expiresAt: null };
    else if (!this.subscription.isPro) this.completePendingPurchase();
  }
}
