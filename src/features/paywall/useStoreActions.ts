import { useState } from 'react';

import {
  getStoreFailure,
  usePurchaseSubscription,
  useRestorePurchases,
} from '../../queries/useBilling';
import { useExclusiveAction } from '../../ui/useExclusiveAction';

export type StoreNotice =
  | { status: 'cancelled' | 'pending' | 'nothingToRestore' | 'unavailable' | 'notSaved' }
  | { status: 'refused'; message: string };

type StoreAction = 'purchase' | 'restore';

/** Runs one store action at a time. `notice` says why the last one did not grant Pro. */
export function useStoreActions() {
  const { mutateAsync: purchaseSubscription, isPending: isPurchasing } = usePurchaseSubscription();
  const { mutateAsync: restorePurchases, isPending: isRestoring } = useRestorePurchases();
  const [notice, setNotice] = useState<StoreNotice | null>(null);

  async function requestPro(action: StoreAction): Promise<StoreNotice | null> {
    if (action === 'restore') {
      return (await restorePurchases()) ? null : { status: 'nothingToRestore' };
    }
    const result = await purchaseSubscription();
    return result.status === 'purchased' ? null : result;
  }

  const [runAction] = useExclusiveAction(async (action: StoreAction) => {
    setNotice(null);
    try {
      setNotice(await requestPro(action));
    } catch (error) {
      setNotice({ status: getStoreFailure(error) });
    }
  });

  return { runAction, notice, clearNotice: () => setNotice(null), isPurchasing, isRestoring };
}
