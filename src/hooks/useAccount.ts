import { useStore } from 'zustand';

import type { AccountState } from '@/stores/accountStore';

import { useStores } from './useStores';

export function useAccount(): AccountState {
  return useStore(useStores().cloud.accountStore);
}
