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
}

export function createJournalStore({ services, storage }: StoreContext): StoreApi<JournalState> {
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
  }));
  storage.repository.subscribe(journal => store.setState({ journal }));
  return store;
}
