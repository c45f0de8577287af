import type { SyncedKind } from '@/domain/records';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import type { StoredRecordByKind } from '@/storage/storedRecords';

import { saveAccountRecord } from './account/saveAccountRecord';

/**
 * Stores a record that Replace or Merge inserts, and queues it as an explicit restore. A journal
 * that is not bound has no queue, so its profile keeps the time for the first sign-in.
 */
export function saveRestoredRecord<Kind extends SyncedKind>(
  transaction: JournalTransaction,
  kind: Kind,
  record: StoredRecordByKind[Kind],
): void {
  const { profile, time } = transaction;
  saveAccountRecord(transaction, kind, record, { restoredAt: time, isPurgeRequested: false });
  if (profile.lastRestoredAt !== time) {
    transaction.updateProfile({ lastRestoredAt: time });
  }
}
