import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Settings } from '../domain/settings';
import { getSettings, updateSettings } from '../storage/settingsRepository';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

/** The saved settings, available from the first render. */
export function useSettings(): Settings {
  const storage = useStorage();
  const { data } = useQuery({ queryKey: queryKeys.settings, queryFn: () => getSettings(storage) });
  return data ?? storage.initialSettings;
}

export function useUpdateSettings() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(storage, changes),
    onSuccess: (settings) => queryClient.setQueryData(queryKeys.settings, settings),
  });
}
