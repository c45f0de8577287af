import { useShallow } from 'zustand/react/shallow';

import { summarizeSync, type SyncSummary } from '@/domain/syncSummary';

import { useAccount } from './useAccount';
import { useSyncState } from './useSyncState';

export function useSyncSummary(): SyncSummary {
  const isSignedIn = useAccount().status === 'signedIn';
  return useSyncState(
    useShallow(state =>
      summarizeSync({ ...state, isSignedIn, failedCount: state.failedItems.length }),
    ),
  );
}
