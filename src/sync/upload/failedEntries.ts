import { findPhoto } from '@/domain/photos';
import type { UploadState } from '@/domain/records';
import type { SyncQueueEntry } from '@/domain/syncRecords';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { findQueuedRecord, findSentEntry, hasUnsentImage, type Upload } from './uploadQueue';

/** Does nothing unless `entry` is for a photo whose image is unsent. */
export function setUploadState(
  transaction: JournalTransaction,
  entry: SyncQueueEntry,
  uploadState: UploadState,
): void {
  const photo = entry.gameId && findPhoto(transaction.journal, entry.gameId, entry.recordId);
  if (photo && hasUnsentImage(photo)) {
    transaction.putRecord('photo', { ...photo, uploadState });
  }
}

/** Keeps the record as it is, and stops sending it until it is retried or edited. */
export function markFailed(
  transaction: JournalTransaction,
  upload: Upload,
  errorMessage: string,
): void {
  const entry = findSentEntry(transaction, upload);
  if (entry) {
    transaction.putRecord('syncQueueEntry', { ...entry, errorMessage });
    setUploadState(transaction, entry, 'failed');
  }
}

export function retryEntry(transaction: JournalTransaction, entryId: string): void {
  const entry = transaction.findRecord('syncQueueEntry', entryId);
  if (entry?.errorMessage) {
    transaction.putRecord('syncQueueEntry', { ...entry, errorMessage: null });
    setUploadState(transaction, entry, 'pending');
  }
}

/** Retries each failed image, and drops any entry that an interrupted write left without a record. */
export function prepareQueue(transaction: JournalTransaction): void {
  for (const entry of transaction.journal.syncQueue.values()) {
    const record = findQueuedRecord(transaction.journal, entry)?.record;
    if (!record) {
      transaction.removeRecord('syncQueueEntry', entry);
    } else if ('uploadState' in record && record.uploadState === 'failed') {
      retryEntry(transaction, entry.id);
    }
  }
}
