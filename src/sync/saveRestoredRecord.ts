import { getInitialUploadState } from '@/domain/photos';
import type { Profile, SyncedKind } from '@/domain/records';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import type { StoredRecordByKind } from '@/storage/storedRecords';

type LocalRecord = StoredRecordByKind[SyncedKind];

/** Fills a null owner or creator with the journal's account, and marks an image for upload. */
export function assignToAccount<R extends LocalRecord>(profile: Profile, record: R): R {
  const { accountUserId } = profile;
  return {
    ...record,
    ...('ownerUserId' in record && { ownerUserId: record.ownerUserId ?? accountUserId }),
    ...('createdBy' in record && { createdBy: record.createdBy ?? accountUserId }),
    ...('uploadState' in record && { uploadState: getInitialUploadState(profile) }),
  };
}

/**
 * Stores a record that Replace or Merge inserts, and queues it as an explicit restore. A journal
 * that is not bound has no queue, so its profile keeps the time for the first sign-in.
 */
export function saveRestoredRecord<Kind extends SyncedKind>(
  transaction: JournalTransaction,
  kind: Kind,
  restoredRecord: StoredRecordByKind[Kind],
): void {
  const { profile, time } = transaction;
  const record = assignToAccount(profile, restoredRecord);
  const isAnotherUsers =
    'isEmbedded' in record ||
    ('ownerUserId' in record && record.ownerUserId !== profile.accountUserId);
  if (isAnotherUsers) {
    transaction.putRecord(kind, record);
  } else {
    transaction.saveRecord(kind, record, { restoredAt: time, isPurgeRequested: false });
  }
  if (profile.lastRestoredAt !== time) {
    transaction.updateProfile({ lastRestoredAt: time });
  }
}
