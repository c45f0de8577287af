import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Journal } from '@/domain/journal';
import type { SyncNotice } from '@/domain/syncRecords';
import { listFailedItems, type FailedItem } from '@/sync/listFailedItems';
import type { ConnectionState } from '@/sync/SyncEngine';
import { retryEntry } from '@/sync/upload/failedEntries';

import type { StoreContext } from './StoreContext';

export interface SyncState extends ConnectionState {
  /** The queued changes that have not failed. They also wait while the user is signed out. */
  pendingCount: number;
  failedItems: FailedItem[];
  notices: SyncNotice[];
  retryItems: (itemIds: string[]) => Promise<void>;
  dismissNotice: (noticeId: string) => Promise<void>;
}

export function createSyncStore({ storage }: StoreContext): StoreApi<SyncState> {
  const { repository } = storage;
  const store = createStore<SyncState>(() => ({
    isOnline: true,
    isCurrent: false,
    pendingCount: 0,
    failedItems: [],
    notices: [],
    retryItems: itemIds =>
      repository.runTransaction(transaction => itemIds.forEach(id => retryEntry(transaction, id))),
    dismissNotice: noticeId =>
      repository.runTransaction(transaction => {
        const notice = transaction.findRecord('syncNotice', noticeId);
        if (notice) {
          transaction.removeRecord('syncNotice', notice);
        }
      }),
  }));

  let previousJournal: Journal | undefined;
  repository.subscribe(journal => {
    if (journal.syncQueue !== previousJournal?.syncQueue) {
      const failedItems = listFailedItems(journal);
      store.setState({ failedItems, pendingCount: journal.syncQueue.size - failedItems.length });
    }
    if (journal.syncNotices !== previousJournal?.syncNotices) {
      store.setState({ notices: [...journal.syncNotices.values()] });
    }
    previousJournal = journal;
  });
  return store;
}
