import { NO_DELETION } from '@/domain/deletion';
import { createRandomId } from '@/domain/ids';
import { isLocalOnly } from '@/domain/isLocalOnly';
import { getRecord } from '@/domain/journal';
import { getGamePhotos } from '@/domain/photos';
import { canEditGames } from '@/domain/roles';

import { assertNoNewPhotos, copyGame, downloadGameImages } from './copyGame';
import { ensureDefaultCollection } from './ensureDefaultCollection';
import type { JournalStorage } from './JournalStorage';
import { requestPurge } from './purgeRecords';

/**
 * Brings a game back from Recently Deleted and resolves to its id. It goes to the default collection
 * if its own is deleted or read-only; a synced game then gets a new id.
 */
export async function restoreGame(storage: JournalStorage, gameId: string): Promise<string> {
  const initialJournal = storage.repository.getJournal();
  if (!canEditGames(initialJournal, getRecord(initialJournal.games, gameId).collectionId)) {
    await downloadGameImages(storage, gameId);
  }
  return storage.repository.runTransaction(async transaction => {
    const { journal, time } = transaction;
    const game = getRecord(journal.games, gameId);
    const collectionId = canEditGames(journal, game.collectionId)
      ? game.collectionId
      : ensureDefaultCollection(transaction).id;
    if (collectionId === game.collectionId || isLocalOnly(journal, 'game', gameId)) {
      // The clock may have been set back since the deletion.
      const restoredAt = Math.max(time, game.fieldUpdatedAt.deletion);
      const queueOptions = { restoredAt, isPurgeRequested: false };
      transaction.updateRecord('game', game, { ...NO_DELETION, collectionId }, queueOptions);
      return gameId;
    }
    assertNoNewPhotos(initialJournal, journal, gameId);
    const copyId = createRandomId();
    const photos = getGamePhotos(journal, gameId);
    await copyGame(transaction, storage.photoFiles, { game, photos, copyId, collectionId });
    requestPurge(transaction, 'game', game);
    return copyId;
  });
}
