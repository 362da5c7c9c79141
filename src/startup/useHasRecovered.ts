import { createContext, use } from 'react';

export const HasRecoveredContext = createContext(false);

/** Returns true once the app has been remounted after a render error. */
export function useHasRecovered(): boolean {
  return use(HasRecoveredContext);
}
