import { createContext } from 'react';

import type { Stores } from '@/stores/createStores';

import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);
StoresContext.displayName = 'StoresContext';

export function useStores(): Stores {
  return useRequiredContext(StoresContext);
}
