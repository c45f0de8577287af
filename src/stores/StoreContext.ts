import type { JournalStorage } from '@/storage/JournalStorage';

import type { Services } from './Services';

/** What each store is created from. */
export interface StoreContext {
  services: Services;
  storage: JournalStorage;
}
