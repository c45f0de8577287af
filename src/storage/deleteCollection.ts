import { UserFacingError } from '@/domain/errors';
import type { Journal } from '@/domain/journal';
import { LongTask } from '@/domain/LongTask';
import type { Game } from '@/domain/records';
import { canEditGames } from '@/domain/roles';

import { assertNoNewPhotos, downloadGameImages } from './copyGame';
import { deleteGame } from './deleteGame';
import { ensureDefaultCollection } from './ensureDefaultCollection';
import type { JournalStorage } from './JournalStorage';
import type { JournalTransaction } from './JournalTransaction';
import { moveGame } from './moveGame';
import { getOwnedCollection } from './saveCollection';

function listGames(journal: Journal, collectionId: string): Game[] {
  return journal.activeGames.filter(game => game.collectionId === collectionId);
}

/** Call it last, so that an interrupted transaction leaves no game in a deleted collection. */
function markCollectionDeleted(transaction: JournalTransaction, collectionId: string): void {
  const collection = getOwnedCollection(transaction.journal, collectionId);
  const deletedAt = new Date(transaction.time).toISOString();
  transaction.saveRecord('collection', { ...collection, deletedAt });
}

/** Deletes the collection and sends its games to Recently Deleted. */
export function deleteCollection(transaction: JournalTransaction, collectionId: string): void {
  listGames(transaction.journal, collectionId).forEach(game => deleteGame(transaction, game));
  markCollectionDeleted(transaction, collectionId);
}

/**
 * Moves every game of `sourceId` to `targetId`, or to the default collection if that is null, and
 * deletes the source. Nothing changes unless every image that the move needs is on the device.
 */
export async function mergeCollection(
  storage: JournalStorage,
  sourceId: string,
  targetId: string | null,
  task = new LongTask(),
): Promise<void> {
  const downloadTask = task.createSubtask(0, 0.8);
  const moveTask = task.createSubtask(0.8, 1);
  const initialJournal = storage.repository.getJournal();
  await downloadTask.processItems(listGames(initialJournal, sourceId), game =>
    downloadGameImages(storage, game.id),
  );
  await storage.repository.runTransaction(async transaction => {
    const { journal } = transaction;
    const games = listGames(journal, sourceId);
    games.forEach(game => assertNoNewPhotos(initialJournal, journal, game.id));
    if (targetId !== null && !canEditGames(journal, targetId)) {
      throw new UserFacingError('You can no longer add games to the collection you chose.');
    }
    const collectionId = targetId ?? ensureDefaultCollection(transaction).id;
    await moveTask.processItems(games, game =>
      moveGame(transaction, storage.photoFiles, game, collectionId),
    );
    markCollectionDeleted(transaction, sourceId);
  });
}
