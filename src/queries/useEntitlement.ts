import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Entitlement } from '../domain/entitlement';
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

export function useSaveEntitlement() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (entitlement: Entitlement) => saveEntitlement(storage, entitlement),
    onSuccess: (_result, entitlement) =>
      queryClient.setQueryData(queryKeys.entitlement, entitlement),
  });
}
