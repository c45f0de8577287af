import { getCollectionPath } from '@/domain/cloud/paths';
import type { Journal } from '@/domain/journal';
import { getGamePhotos } from '@/domain/photos';
import type { Game } from '@/domain/records';
import { getRole } from '@/domain/roles';
import { isUnsent } from '@/domain/syncRecords';
import { foldCollection } from '@/storage/foldCollection';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { runLocalTransaction, runRemovalTransaction, type LocalContext } from '../SyncContext';
import { hasUnsentImage } from '../upload/uploadQueue';
import { removeUnusedEmbeddedRecords } from './embeddedRecords';
import { prepareRelocationTarget, type RelocationCause } from './prepareRelocationTarget';
import { removeGame } from './removeGame';
import { relocateGames, type UnsentGame } from './relocateGames';

/** Bounds the disk space that copies take before their originals are removed. */
const GAMES_PER_TRANSACTION = 50;

function listCollectionGames(journal: Journal, collectionId: string): Game[] {
  return [...journal.games.values()].filter(game => game.collectionId === collectionId);
}

function getRelocationCause(
  transaction: JournalTransaction,
  collectionId: string,
): RelocationCause {
  const { journal } = transaction;
  const isRestored =
    getRole(journal, collectionId) === 'owner' ||
    listCollectionGames(journal, collectionId).some(
      game => transaction.findQueueEntry('game', game.id)?.restoredAt,
    );
  return isRestored ? 'restoreRefused' : 'accessEnded';
}

function listUnsentGames(transaction: JournalTransaction, game: Game): UnsentGame[] {
  const photos = getGamePhotos(transaction.journal, game.id);
  if (isUnsent(transaction.findQueueEntry('game', game.id))) {
    return [{ game, photos }];
  }
  const unsentPhotos = photos.filter(photo => {
    const entry = transaction.findQueueEntry('photo', photo.id);
    return entry && (isUnsent(entry) || hasUnsentImage(photo));
  });
  return unsentPhotos.length > 0 ? [{ game, photos: unsentPhotos }] : [];
}

function removeCursors(transaction: JournalTransaction, collectionId: string): void {
  [...transaction.journal.syncCursors.values()]
    .filter(cursor => cursor.id.startsWith(`${getCollectionPath(collectionId)}/`))
    .forEach(cursor => transaction.removeRecord('syncCursor', cursor));
}

function removeEmptyCollection(transaction: JournalTransaction, collectionId: string): void {
  const { collections, participants } = transaction.journal;
  const collection = collections.get(collectionId);
  removeUnusedEmbeddedRecords(transaction);
  [...participants.values()]
    .filter(participant => participant.collectionId === collectionId)
    .forEach(participant => transaction.removeRecord('participant', participant));
  if (collection) {
    transaction.removeRecord('collection', collection);
  }
}

/**
 * Removes a collection that the user cannot access from this device, after relocating its unsent work.
 * The cursors go first and the collection last, so an interrupted removal is repeated or refilled.
 */
export async function removeCollection(context: LocalContext, collectionId: string): Promise<void> {
  const { repository, photoFiles } = context.storage;
  const cause = await runLocalTransaction(context, transaction => {
    removeCursors(transaction, collectionId);
    return getRelocationCause(transaction, collectionId);
  });
  while (repository.getJournal().collections.has(collectionId)) {
    await runRemovalTransaction(context, async transaction => {
      const remainingGames = listCollectionGames(transaction.journal, collectionId);
      if (remainingGames.length === 0) {
        removeEmptyCollection(transaction, collectionId);
      }
      const games = remainingGames.slice(0, GAMES_PER_TRANSACTION);
      const unsentGames = games.flatMap(game => listUnsentGames(transaction, game));
      await relocateGames(transaction, photoFiles, unsentGames, cause);
      return games.flatMap(game => removeGame(transaction, game));
    });
  }
}

/**
 * Gives a new id to a restored collection whose id is another account's. Its games keep their ids, so
 * a later Merge recognizes them, unless it was shared: a participant could then meet each id twice.
 */
export async function reassignCollection(
  context: LocalContext,
  collectionId: string,
): Promise<void> {
  await runLocalTransaction(context, transaction => {
    const source = transaction.findRecord('collection', collectionId);
    if (source?.deletedAt === null && !source.isShared) {
      foldCollection(
        transaction,
        source,
        prepareRelocationTarget(transaction, source, 'restoreRefused'),
      );
    }
  });
  await removeCollection(context, collectionId);
}
