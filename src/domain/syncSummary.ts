import { formatCount } from './text';

export interface SyncFacts {
  isSignedIn: boolean;
  isOnline: boolean;
  /** Whether the device has downloaded everything that the server has. */
  isCurrent: boolean;
  pendingCount: number;
  failedCount: number;
}

export type SyncPhase = 'failed' | 'signedOut' | 'offline' | 'connecting' | 'uploading' | 'synced';

export interface SyncSummary {
  phase: SyncPhase;
  /** Text such as "3 changes waiting to sync", or null if the queue is empty. */
  queueText: string | null;
}

function getSyncPhase(facts: SyncFacts): SyncPhase {
  if (!facts.isSignedIn) {
    return 'signedOut';
  }
  if (!facts.isOnline) {
    return 'offline';
  }
  if (facts.failedCount > 0) {
    return 'failed';
  }
  if (!facts.isCurrent) {
    return 'connecting';
  }
  return facts.pendingCount > 0 ? 'uploading' : 'synced';
}

export function summarizeSync(facts: SyncFacts): SyncSummary {
  const { failedCount, pendingCount } = facts;
  const countTexts = [
    failedCount > 0 && `${formatCount(failedCount, 'change')} couldn’t sync`,
    pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting to sync`,
  ];
  return { phase: getSyncPhase(facts), queueText: countTexts.filter(Boolean).join(', ') || null };
}
