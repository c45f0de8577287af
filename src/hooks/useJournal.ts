import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Journal } from '@/domain/journal';

import { useStores } from './useStores';

/** Returns the named journal properties, in an object that keeps its identity until one changes. */
export function useJournal<Key extends keyof Journal>(...keys: Key[]): Pick<Journal, Key> {
  return useStore(
    useStores().journalStore,
    useShallow(
      ({ journal }) =>
        Object.fromEntries(keys.map(key => [key, journal[key]])) as Pick<Journal, Key>,
    ),
  );
}
