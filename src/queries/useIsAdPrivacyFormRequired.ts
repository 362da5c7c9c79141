import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/useServices';
import { queryKeys } from './queryKeys';

/** Read again each time `isVisible` becomes true, since the banner gathers consent when it mounts. */
export function useIsAdPrivacyFormRequired(isVisible: boolean): boolean {
  const { adsAndAnalytics } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.adPrivacyForm,
    queryFn: () => adsAndAnalytics.isAdPrivacyFormRequired(),
    enabled: isVisible,
    staleTime: 0,
  });
  return data ?? false;
}
