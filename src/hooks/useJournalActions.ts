import type { JournalActions } from '@/stores/journalActions';

import { useStores } from './useStores';

export function useJournalActions(): JournalActions {
  return useStores().journalActions;
}
