import { createContext, use } from 'react';

import type { Storage } from '../storage/storage';

export const StorageContext = createContext<Storage | null>(null);

export function useStorage(): Storage {
  const storage = use(StorageContext);
  if (storage === null) throw new Error('useStorage requires a StorageContext ancestor');
  return storage;
}
