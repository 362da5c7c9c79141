import { useAnalyticsSync } from '../features/settings/useAnalyticsSync';
import { useWidgetSync } from '../features/widget/useWidgetSync';
import { useSnapshotRefresh } from '../queries/useSnapshotRefresh';
import { useForegroundGate } from './useForegroundGate';
import { useLanguageSync } from './useLanguageSync';

/** Hosts the hooks that run for as long as the collection is open. */
export function BackgroundTasks() {
  useForegroundGate();
  useLanguageSync();
  useAnalyticsSync();
  useSnapshotRefresh();
  useWidgetSync();
  return null;
}
