import { useEffect, useLayoutEffect } from 'react';

import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/useServices';

/** Applies the saved analytics setting, and reports the launch if that allows it. */
export function useAnalyticsSync(): void {
  const { adsAndAnalytics } = useServices();
  const { analyticsEnabled } = useSettings();
  // A layout effect runs before any screen's effect can track an event.
  useLayoutEffect(
    () => adsAndAnalytics.setAnalyticsEnabled(analyticsEnabled),
    [adsAndAnalytics, analyticsEnabled],
  );
  useEffect(() => adsAndAnalytics.trackEvent('app_opened'), [adsAndAnalytics]);
}
