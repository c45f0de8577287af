import { getStoredPhotos } from '@/domain/photos';
import type { Game, Photo } from '@/domain/records';
import { getRole, isCreatedByUser } from '@/domain/roles';
import type { JournalStorage } from '@/storage/JournalStorage';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import { getRecordsById } from '@/storage/storedRecords';

import { removeCollection } from '../local/removeCollection';
import { removeGame } from '../local/removeGame';
import { runRemovalTransaction } from '../SyncContext';

/** Returns the photos of a game that was waiting for the server to purge it. */
function unbindGame(transaction: JournalTransaction, game: Game): readonly Photo[] {
  function getCreator(record: Game | Photo): string | null {
    return isCreatedByUser(transaction.profile, record) ? null : record.createdBy;
  }

  if (transaction.findQueueEntry('game', game.id)?.isPurgeRequested) {
    return removeGame(transaction, game);
  }
  transaction.putRecord('game', { ...game, createdBy: getCreator(game) });
  for (const photo of getStoredPhotos(transaction.journal, game.id)) {
    transaction.putRecord('photo', { ...photo, createdBy: getCreator(photo), uploadState: 'none' });
  }
  return [];
}

/** The server marks each collection deleted before it erases it, without deleting its games. */
function unbindCollections(transaction: JournalTransaction): void {
  const { activeGames, collections } = transaction.journal;
  const activeIds = new Set(activeGames.map(game => game.collectionId));
  for (const collection of collections.values()) {
    const deletedAt = activeIds.has(collection.id) ? null : collection.deletedAt;
    transaction.putRecord('collection', {
      ...collection,
      ownerUserId: null,
      isShared: false,
      deletedAt,
    });
  }
}

/** After account deletion, leaves the user's own collections as they were before the first sign-in. */
export async function unbindJournal(storage: JournalStorage): Promise<void> {
  const initialJournal = storage.repository.getJournal();
  for (const collectionId of initialJournal.collections.keys()) {
    if (getRole(initialJournal, collectionId) !== 'owner') {
      await removeCollection({ storage }, collectionId);
    }
  }
  await runRemovalTransaction({ storage }, transaction => {
    const { journal } = transaction;
    // Without cursors, the next sign-in queues a partly unbound journal again.
    journal.syncCursors.forEach(cursor => transaction.removeRecord('syncCursor', cursor));
    const purgedPhotos = [...journal.games.values()].flatMap(game => unbindGame(transaction, game));
    unbindCollections(transaction);
    for (const kind of ['participant', 'syncQueueEntry'] as const) {
      getRecordsById(journal, kind).forEach(record => transaction.removeRecord(kind, record));
    }
    transaction.updateProfile({
      accountUserId: null,
      notifyOnSharedPhotos: false,
      pushToken: null,
    });
    return purgedPhotos;
  });
}
