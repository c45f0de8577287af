import { createStore, type StoreApi } from 'zustand/vanilla';

import { toIsoDate } from '@/domain/dates';
import { describeError } from '@/domain/errors';
import { createEmptyJournal, createProfile, type Journal } from '@/domain/journal';
import type { IsoDate } from '@/domain/records';

import type { StoreContext } from './StoreContext';

export interface JournalState {
  isLoaded: boolean;
  loadErrorMessage: string | null;
  /** Empty until `isLoaded`; no screen is mounted before then. */
  journal: Journal;
  today: IsoDate;
  loadJournal: () => Promise<void>;
  /** Holds `journal` until `operation` settles, so screens render once for all of its writes. */
  batchUpdates: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export function createJournalStore({ services, storage }: StoreContext): StoreApi<JournalState> {
  let openBatchCount = 0;
  const store = createStore<JournalState>(set => ({
    isLoaded: false,
    loadErrorMessage: null,
    journal: createEmptyJournal(createProfile('')),
    today: toIsoDate(services.clock.getTime()),
    async loadJournal() {
      set({ loadErrorMessage: null });
      try {
        await storage.repository.loadJournal();
        set({ isLoaded: true });
      } catch (error) {
        set({ loadErrorMessage: describeError(error) });
      }
    },
    async batchUpdates(operation) {
      openBatchCount += 1;
      try {
        return await operation();
      } finally {
        openBatchCount -= 1;
        set({ journal: storage.repository.getJournal() });
      }
    },
  }));
  storage.repository.subscribe(journal => {
    if (openBatchCount === 0) {
      store.setState({ journal });
    }
  });
  return store;
}
