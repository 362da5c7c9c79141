import type { ComponentType } from 'react';

export type AnalyticsEventName =
  | 'app_opened'
  | 'board_created'
  | 'board_exported'
  | 'exchange_sent'
  | 'exchange_imported'
  | 'backup_created'
  | 'backup_restored'
  | 'paywall_opened'
  | 'subscription_purchased';

/** No method throws or rejects: a failed request is dropped, never queued. */
export interface AdsAndAnalytics {
  /** Gathers consent and requests an ad on mount. Has no height until an ad has loaded. */
  Banner: ComponentType;
  /** Returns true if the user must be offered a way to change their ad consent. */
  isAdPrivacyFormRequired(): Promise<boolean>;
  showAdPrivacyForm(): Promise<void>;
  /** Analytics starts disabled. Disabling it aborts requests in flight and stops crash reports. */
  setAnalyticsEnabled(isEnabled: boolean): void;
  /** Events carry only a fixed name and a count, so they cannot contain user text. */
  trackEvent(name: AnalyticsEventName, count?: number): void;
  /** Sends the error's type only; its message may contain user text. */
  reportCrash(error: unknown): void;
}
