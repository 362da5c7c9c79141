import { useNavigation } from '@react-navigation/native';

import { canCreateBoard } from '../domain/freeTier';
import type { RootNavigation } from '../navigation/routes';
import { useBoards } from '../queries/useBoards';
import { useIsPro } from '../queries/useIsPro';
import { BoardLimitError } from '../storage/errors';
import { useErrorToast } from '../ui/useErrorToast';

export function useBoardLimit() {
  const navigation = useNavigation<RootNavigation>();
  const { showStorageError } = useErrorToast();
  const isBelowLimit = canCreateBoard(useBoards().data?.length ?? 0, useIsPro());
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'boardLimit' });
  return {
    /** Calls `onAllowed` if another board may be created, and opens the Paywall otherwise. */
    requestNewBoard: (onAllowed: () => void) => (isBelowLimit ? onAllowed() : openPaywall()),
    /** Reports a failure to create or duplicate a board. */
    showCreationError: (error: unknown) =>
      error instanceof BoardLimitError ? openPaywall() : showStorageError(),
  };
}
