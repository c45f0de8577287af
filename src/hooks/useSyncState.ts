import { useStore } from 'zustand';

import type { SyncState } from '@/stores/syncStore';

import { useStores } from './useStores';

export function useSyncState<Selection>(selector: (state: SyncState) => Selection): Selection {
  return useStore(useStores().cloud.syncStore, selector);
}
