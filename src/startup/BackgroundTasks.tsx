import { useSnapshotRefresh } from '../queries/useSnapshotRefresh';
import { useLanguageSync } from './useLanguageSync';

/** Hosts the hooks that run for as long as the collection is open. */
export function BackgroundTasks() {
  useLanguageSync();
  useSnapshotRefresh();
  return null;
}
