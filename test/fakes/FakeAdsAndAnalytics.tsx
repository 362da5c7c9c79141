import { View } from 'react-native';

import type { AdsAndAnalytics, AnalyticsEventName } from '../../src/services/adsAndAnalytics';

/** Records what the real implementation would send. */
export class FakeAdsAndAnalytics implements AdsAndAnalytics {
  readonly events: { name: AnalyticsEventName; count?: number }[] = [];
  readonly crashes: unknown[] = [];
  isAnalyticsEnabled = false;
  requiresAdPrivacyForm = false;
  adPrivacyFormOpenCount = 0;

  Banner = () => <View testID="ad-banner" />;

  async isAdPrivacyFormRequired(): Promise<boolean> {
    return this.requiresAdPrivacyForm;
  }

  async showAdPrivacyForm(): Promise<void> {
    this.adPrivacyFormOpenCount++;
  }

  setAnalyticsEnabled(isEnabled: boolean): void {
    this.isAnalyticsEnabled = isEnabled;
  }

  trackEvent(name: AnalyticsEventName, count?: number): void {
    if (this.isAnalyticsEnabled) this.events.push({ name, count });
  }

  reportCrash(error: unknown): void {
    if (this.isAnalyticsEnabled) this.crashes.push(error);
  }
}
