import { getRecord, type Journal } from '@/domain/journal';
import { listAllPhotos } from '@/domain/photos';
import { CATALOG_KINDS, type SyncedKind } from '@/domain/records';
import { getRole, isCreatedByUser } from '@/domain/roles';
import type { JournalRepository } from '@/storage/JournalRepository';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import { getRecordsById, type StoredRecordByKind } from '@/storage/storedRecords';

import { saveAccountRecord } from './saveAccountRecord';

const INDEXED_KINDS = [...CATALOG_KINDS, 'attendance', 'collection', 'game'] as const;

type LocalRecord = StoredRecordByKind[SyncedKind];

/** A backup can hold other people's games and photos from their collections. */
function isAnotherUsersRecord(journal: Journal, record: LocalRecord): boolean {
  if (!('createdBy' in record) || isCreatedByUser(journal.profile, record)) {
    return false;
  }
  const game = 'gameId' in record ? getRecord(journal.games, record.gameId) : record;
  return getRole(journal, game.collectionId) !== 'owner';
}

function bindRecord(transaction: JournalTransaction, kind: SyncedKind, record: LocalRecord): void {
  // The server can already have a record only if it came from a backup.
  const restoredAt = transaction.profile.lastRestoredAt;
  const isNew =
    !transaction.findQueueEntry(kind, record.id) &&
    !isAnotherUsersRecord(transaction.journal, record);
  const options = isNew ? { isLocalOnly: restoredAt === null, restoredAt } : {};
  saveAccountRecord(transaction, kind, record, options);
}

/**
 * Binds the journal to `userId` and queues all of it. The binding is stored first, so that no other
 * account can take over a partly assigned journal; the next sign-in finishes an interrupted call.
 */
export async function bindJournal(repository: JournalRepository, userId: string): Promise<void> {
  await repository.runTransaction(transaction =>
    transaction.updateProfile({ accountUserId: userId }),
  );
  await repository.runTransaction(transaction => {
    const { journal } = transaction;
    const hasSynced = journal.syncCursors.size > 0;
    if (hasSynced) {
      return;
    }
    for (const kind of INDEXED_KINDS) {
      getRecordsById(journal, kind).forEach(record => bindRecord(transaction, kind, record));
    }
    listAllPhotos(journal).forEach(photo => bindRecord(transaction, 'photo', photo));
  });
}
