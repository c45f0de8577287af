import type { Collection } from '@/domain/records';
import type { JournalTransaction } from '@/storage/JournalTransaction';

/**
 * Moves the stored games of `source`, a default collection that never synced, to `target`, and
 * removes it. Does nothing if `target` is shared, since its participants would see private games.
 *
 * The move is not stamped, so it cannot override an edit that was made since a backup.
 */
export function foldDefaultCollection(
  transaction: JournalTransaction,
  source: Collection,
  target: Collection,
): void {
  if (target.isShared) {
    return;
  }
  for (const gameId of transaction.journal.games.keys()) {
    const game = transaction.findRecord('game', gameId);
    if (game?.collectionId === source.id) {
      transaction.saveRecord('game', { ...game, collectionId: target.id });
    }
  }
  transaction.removeRecord('collection', source);
}
