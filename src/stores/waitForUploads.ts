import { applyTimeout } from '@/api/applyTimeout';
import type { Journal } from '@/domain/journal';
import type { SyncQueueEntry } from '@/domain/syncRecords';

import type { StoreContext } from './StoreContext';

const UPLOAD_WAIT_TIMEOUT_MS = 60_000;

/**
 * Resolves once each queue entry that passes `isAwaited` has uploaded or failed. Rejects with a
 * `ConnectionError` after `UPLOAD_WAIT_TIMEOUT_MS`.
 */
export function waitForUploads(
  { services, storage }: StoreContext,
  isAwaited: (entry: SyncQueueEntry) => boolean,
): Promise<void> {
  let unsubscribe: () => void;
  const completion = new Promise<void>(resolve => {
    function checkQueue({ syncQueue }: Journal): void {
      if (![...syncQueue.values()].some(entry => entry.errorMessage === null && isAwaited(entry))) {
        resolve();
      }
    }
    unsubscribe = storage.repository.subscribe(checkQueue);
    checkQueue(storage.repository.getJournal());
  });
  return applyTimeout(services.clock, UPLOAD_WAIT_TIMEOUT_MS, completion).finally(() =>
    unsubscribe(),
  );
}
