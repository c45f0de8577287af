import { DEFAULT_COLLECTION_NAME } from '@/domain/collections';
import type { Collection } from '@/domain/records';

import type { JournalTransaction } from './JournalTransaction';

/**
 * Moves the games of `source`, a default collection that never synced, to `target` and removes it.
 * `target` must already be stored. The move is not stamped, so it cannot win a merge against an edit.
 * Does nothing if `target` is shared, since its participants would see private games.
 */
export function foldCollection(
  transaction: JournalTransaction,
  source: Collection,
  target: Collection,
): void {
  if (target.isShared) {
    return;
  }
  if (target.name === DEFAULT_COLLECTION_NAME) {
    transaction.updateRecord('collection', target, { name: source.name });
  }
  for (const gameId of transaction.journal.games.keys()) {
    const game = transaction.findRecord('game', gameId);
    if (game?.collectionId === source.id) {
      transaction.saveRecord('game', { ...game, collectionId: target.id });
    }
  }
  transaction.removeRecord('collection', source);
}
