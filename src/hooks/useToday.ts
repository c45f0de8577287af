import { useStore } from 'zustand';

import type { IsoDate } from '@/domain/records';

import { useStores } from './useStores';

/** Returns the device's calendar date, and renders again when it changes. */
export function useToday(): IsoDate {
  return useStore(useStores().journalStore, state => state.today);
}
