import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Entitlement, SubscriptionStatus } from '../domain/entitlement';
import { getEntitlement, saveEntitlement } from '../storage/entitlementRepository';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

/** The stored entitlement, available from the first render. */
export function useEntitlement(): Entitlement {
  const storage = useStorage();
  const { data } = useQuery({
    queryKey: queryKeys.entitlement,
    queryFn: () => getEntitlement(storage),
  });
  return data ?? storage.initialEntitlement;
}

/** Saves an answer from the store as the entitlement. */
export function useSaveSubscription() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (subscription: SubscriptionStatus) => {
      const entitlement = { ...subscription, lastVerifiedAt: new Date().toISOString() };
      await saveEntitlement(storage, entitlement);
      queryClient.setQueryData(queryKeys.entitlement, entitlement);
    },
  });
}
