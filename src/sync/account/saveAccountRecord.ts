import { getInitialUploadState } from '@/domain/photos';
import type { SyncedKind } from '@/domain/records';
import type { JournalTransaction, QueueOptions } from '@/storage/JournalTransaction';
import type { StoredRecordByKind } from '@/storage/storedRecords';

/**
 * Fills a null owner or creator with the journal's account, and queues the record with its image.
 * Another user's collection, or a copy from their catalog, is only stored.
 */
export function saveAccountRecord<Kind extends SyncedKind>(
  transaction: JournalTransaction,
  kind: Kind,
  source: StoredRecordByKind[Kind],
  options: QueueOptions,
): void {
  const { profile } = transaction;
  const { accountUserId } = profile;
  const record = {
    ...source,
    ...('ownerUserId' in source && { ownerUserId: source.ownerUserId ?? accountUserId }),
    ...('createdBy' in source && { createdBy: source.createdBy ?? accountUserId }),
    ...('uploadState' in source && { uploadState: getInitialUploadState(profile) }),
  };
  if ('isEmbedded' in source || (kind === 'collection' && record.ownerUserId !== accountUserId)) {
    transaction.putRecord(kind, record);
  } else {
    transaction.saveRecord(kind, record, options);
  }
}
