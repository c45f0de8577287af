import { formatScoreLine } from '@/domain/gameText';
import type { Journal } from '@/domain/journal';

import { findQueuedRecord, type QueuedRecord } from './upload/uploadQueue';
import { REVERTED_MESSAGE } from './upload/revertUpload';

export interface FailedItem {
  /** The id of the queue entry. */
  id: string;
  label: string;
  errorMessage: string;
  /** Whether the change was undone, so that a retry sends nothing and only removes the item. */
  isReverted: boolean;
}

function formatLabel(journal: Journal, { entry, record }: QueuedRecord): string {
  if ('name' in record) {
    return record.name;
  }
  const game = journal.games.get(entry.gameId ?? entry.recordId);
  const gameLabel = game ? formatScoreLine(journal.teams, game) : 'a game';
  if (entry.kind === 'attendance') {
    return `“I was there” for ${gameLabel}`;
  }
  return entry.kind === 'photo' ? `Photo of ${gameLabel}` : gameLabel;
}

export function listFailedItems(journal: Journal): FailedItem[] {
  const failedItems: FailedItem[] = [];
  for (const entry of journal.syncQueue.values()) {
    const { id, errorMessage } = entry;
    const queued = errorMessage !== null && findQueuedRecord(journal, entry);
    if (queued) {
      const isReverted = errorMessage === REVERTED_MESSAGE;
      failedItems.push({ id, label: formatLabel(journal, queued), errorMessage, isReverted });
    }
  }
  return failedItems;
}
